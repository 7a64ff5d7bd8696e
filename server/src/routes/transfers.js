// Streams request bodies into staged files, and blobs into responses.
import { sanitiseBaseName } from '@workmark/domain';
import contentDisposition from 'content-disposition';
import { ApiError } from '../errors.js';

/** Leaves every request body in the plugin's scope unread, whatever its content type. */
export function acceptRawBodies(app) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (request, payload, done) => done(null));
}

/** Refuses a body by its declared length, before any of it is read. */
export function requireContentLengthWithin(request, maxBytes) {
  const contentLength = Number(request.headers['content-length']);
  if (contentLength > maxBytes) {
    throw new ApiError('too_large', `Content-Length is ${contentLength}, the limit is ${maxBytes} bytes`);
  }
}

/** Runs `callback(stageStream)`, then deletes what `stageStream(stream, maxBytes)` staged and nothing stored. */
export async function runWithStaging(blobs, callback) {
  const stagedFiles = [];
  try {
    return await callback(async (stream, maxBytes) => {
      const file = await blobs.stageFile(stream, maxBytes);
      stagedFiles.push(file);
      return file;
    });
  } finally {
    await Promise.all(stagedFiles.map(blobs.discardFile));
  }
}

/** Runs `callback(receiveFile)`, where `receiveFile()` stages the raw body of `request`. */
export function receiveRawUpload(request, maxBytes, callback) {
  requireContentLengthWithin(request, maxBytes);
  return runWithStaging(request.server.services.blobs, (stageStream) =>
    callback(() => stageStream(request.raw, maxBytes)),
  );
}

/** @param {{ type: 'inline' | 'attachment', baseName: string, extension: string }} name `baseName` may be user text. */
export function setFileName(reply, { type, baseName, extension }) {
  const fileName = `${sanitiseBaseName(baseName)}.${extension}`;
  return reply.header('content-disposition', contentDisposition(fileName, { type, fallback: `download.${extension}` }));
}

export function sendBlob(reply, { stream, byteCount, contentType }) {
  return reply.type(contentType).header('content-length', byteCount).send(stream);
}
