import { crc32 } from 'node:zlib';
import { configure, ZipWriter } from '@zip.js/zip.js';
import { ApiError } from '../errors.js';

// An entry's CRC precedes its bytes, so a file is held in memory up to this size, and read twice above it.
export const MAX_BUFFERED_BYTES = 8 * 1024 * 1024;

// `maxWorkers` counts the entries being written in the whole process. At its default, two slow clients stall the rest.
configure({ useWebWorkers: false, maxWorkers: Number.MAX_SAFE_INTEGER, chunkSize: 4 * 1024 * 1024 });

// JPEGs and PDFs are compressed already. `passThrough` takes the CRC from zlib, which is seven times as fast.
const ENTRY_OPTIONS = { passThrough: true, compressionMethod: 0, dataDescriptor: false };

/**
 * Writes a ZIP archive to the HTTP `response`. Rejects when a file cannot be read or the client disconnects.
 *
 * @param {({ path: string, text: string } | { path: string, remoteKey: string })[]} entries
 */
export async function writeZip(entries, openBlob, response) {
  const writer = new ZipWriter(createSink(response));

  /** Resolves to `{ byteCount, checksum, chunks }`, where `chunks` is an array or an async iterable. */
  async function readContent({ text, remoteKey }, buffer) {
    if (!remoteKey) return describeBytes(Buffer.from(text));
    const { stream, byteCount, readInto } = await openBlob(remoteKey);
    if (byteCount > MAX_BUFFERED_BYTES) {
      return {
        byteCount,
        checksum: await stream.reduce((checksum, chunk) => crc32(chunk, checksum), 0),
        chunks: readChunks(remoteKey),
      };
    }
    const readByteCount = await (readInto ? readInto(buffer) : copyStream(stream, buffer));
    if (readByteCount !== byteCount) throw new Error(`read ${readByteCount} of ${byteCount} bytes of ${remoteKey}`);
    return describeBytes(buffer.subarray(0, byteCount));
  }

  async function* readChunks(remoteKey) {
    yield* (await openBlob(remoteKey)).stream;
  }

  function addEntry({ path }, { byteCount, checksum, chunks }) {
    const reader = { readable: ReadableStream.from(chunks), size: byteCount };
    return writer.add(path, reader, { ...ENTRY_OPTIONS, uncompressedSize: byteCount, crc32: checksum });
  }

  // One buffer is sent while the other is filled. A new buffer for each file makes garbage collection the main cost.
  const buffers = [Buffer.allocUnsafe(MAX_BUFFERED_BYTES), Buffer.allocUnsafe(MAX_BUFFERED_BYTES)];
  const readEntry = (index) => index < entries.length && readContent(entries[index], buffers[index % 2]);
  let content = await readEntry(0);
  for (const [index, entry] of entries.entries()) {
    [content] = await Promise.all([readEntry(index + 1), addEntry(entry, content)]);
  }
  await writer.close();
}

/** A write completes only once the socket has taken its bytes, so their buffer can then be reused. */
function createSink(response) {
  // The callback of a write may never run once the client has disconnected.
  const closure = new Promise((resolve) => response.once('close', resolve));
  return new WritableStream({
    async write(chunk) {
      await Promise.race([new Promise((resolve) => response.write(chunk, resolve)), closure]);
      if (response.destroyed) throw new ApiError('invalid_request', 'the client disconnected during the download');
    },
    close: () => response.end(),
  });
}

async function copyStream(stream, buffer) {
  let offset = 0;
  for await (const chunk of stream) offset += chunk.copy(buffer, offset);
  return offset;
}

function describeBytes(bytes) {
  return { byteCount: bytes.length, checksum: crc32(bytes), chunks: [bytes] };
}
