// Streams request bodies into staged files, and blobs into responses.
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
export async function useStaging(blobs, callback) {
  const stagedFiles = [];
  try {
    return await callback(async (stream, maxBytes) => {
      const file = await blobs.stageFile(readChunks(stream, maxBytes));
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
  return useStaging(request.server.services.blobs, (stageStream) => callback(() => stageStream(request.raw, maxBytes)));
}

export function sendBlob(reply, { stream, byteCount, contentType }) {
  return reply.type(contentType).header('content-length', byteCount).send(stream);
}

/** Classifies a failure to read a body, such as a disconnect or malformed multipart data, as the client's. */
export function toBodyError(error) {
  if (error instanceof ApiError) return error;
  return new ApiError('invalid_request', `the request body cannot be read: ${error.message}`, { cause: error });
}

async function* readChunks(stream, maxBytes) {
  let byteCount = 0;
  try {
    // Destroying the request would close the socket before the error response is sent.
    for await (const chunk of stream.iterator({ destroyOnReturn: false })) {
      byteCount += chunk.length;
      if (byteCount > maxBytes) throw new ApiError('too_large', `the file exceeds the limit of ${maxBytes} bytes`);
      yield chunk;
    }
  } catch (error) {
    throw toBodyError(error);
  }
}
