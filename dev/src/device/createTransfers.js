// Streamed file uploads and downloads. Both resolve for every HTTP status and reject on a network failure or an abort.
import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { sendRequest } from './httpRequests.js';

/** Returns the request's content type, and the text before and after the file's bytes. */
function buildEnvelope({ multipart, contentType = 'application/octet-stream', fileName }) {
  if (!multipart) return { contentType, prefix: '', suffix: '' };

  const boundary = randomUUID();
  const startPart = (name) => `--${boundary}\r\nContent-Disposition: form-data; name="${name}"`;
  const parameterParts = Object.entries(multipart.parameters ?? {}).map(([name, value]) => {
    if (typeof value !== 'string') throw new TypeError(`multipart parameter ${name} must be a string`);
    return `${startPart(name)}\r\n\r\n${value}\r\n`;
  });
  const fileHeader = `${startPart(multipart.fieldName)}; filename="${fileName}"\r\nContent-Type: ${contentType}\r\n\r\n`;
  return {
    contentType: `multipart/form-data; boundary=${boundary}`,
    prefix: parameterParts.join('') + fileHeader,
    suffix: `\r\n--${boundary}--\r\n`,
  };
}

/** @param waitForLink resolves once the link has had the time to carry the given number of bytes */
export function createTransfers(disk, waitForLink) {
  async function* reportProgress(chunks, totalBytes, onProgress) {
    let transferredBytes = 0;
    for await (const chunk of chunks) {
      await waitForLink(chunk.length);
      yield chunk;
      transferredBytes += chunk.length;
      onProgress?.({ transferredBytes, totalBytes });
    }
  }

  return {
    async upload({ url, method, uri, headers, contentType, multipart, signal, onProgress }) {
      const filePath = disk.getPath(uri);
      const { size } = await stat(filePath);
      const envelope = buildEnvelope({ multipart, contentType, fileName: path.basename(filePath) });
      const requestHeaders = {
        ...headers,
        'Content-Type': envelope.contentType,
        'Content-Length': size + Buffer.byteLength(envelope.prefix + envelope.suffix),
      };

      async function* readBody() {
        if (envelope.prefix) yield envelope.prefix;
        yield* reportProgress(createReadStream(filePath), size, onProgress);
        if (envelope.suffix) yield envelope.suffix;
      }

      const response = await sendRequest(url, { method, headers: requestHeaders, signal }, readBody());
      return { status: response.statusCode, body: await text(response) };
    },

    // Like Android, a failed download leaves its partial file at `uri`.
    async download({ url, uri, headers, signal, onProgress }) {
      const filePath = await disk.prepareWrite(uri);
      const response = await sendRequest(url, { headers, signal }, []);
      if (response.statusCode >= 300) {
        response.resume();
        return { status: response.statusCode };
      }

      const totalBytes = Number(response.headers['content-length']) || null;
      await pipeline(reportProgress(response, totalBytes, onProgress), createWriteStream(filePath), { signal });
      return { status: response.statusCode };
    },
  };
}
