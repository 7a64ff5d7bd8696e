import { Readable } from 'node:stream';
import { crc32 } from 'node:zlib';
import { configure, ZipWriter } from '@zip.js/zip.js';

// `maxWorkers` counts the entries being written in the whole process. At its default, two slow clients stall the rest.
configure({ useWebWorkers: false, maxWorkers: Number.MAX_SAFE_INTEGER, chunkSize: 4 * 1024 * 1024 });

// JPEGs and PDFs are compressed already. `passThrough` takes the CRC from zlib, which is seven times as fast.
const ENTRY_OPTIONS = { passThrough: true, compressionMethod: 0, dataDescriptor: false };
// An entry's CRC precedes its bytes, so a file is held in memory up to this size, and read twice above it.
export const MAX_BUFFERED_BYTES = 12 * 1024 * 1024;

/**
 * Streams a ZIP archive. A failure destroys the stream, and destroying the stream stops the reads.
 *
 * @param {({ path: string, text: string } | { path: string, remoteKey: string })[]} entries
 */
export function createZipStream(entries, openBlob) {
  const { readable, writable } = new TransformStream();
  const writer = new ZipWriter(writable);

  /** Resolves to `{ byteCount, checksum, chunks }`, where `chunks` is an array or an async iterable. */
  async function readContent({ text, remoteKey }) {
    if (!remoteKey) return { byteCount: Buffer.byteLength(text), checksum: crc32(text), chunks: [Buffer.from(text)] };
    const { stream, byteCount } = await openBlob(remoteKey);
    if (byteCount > MAX_BUFFERED_BYTES) {
      return { byteCount, checksum: await computeCrc(stream), chunks: readChunks(remoteKey) };
    }
    const chunks = await stream.toArray();
    return { byteCount, checksum: await computeCrc(chunks), chunks };
  }

  async function* readChunks(remoteKey) {
    yield* (await openBlob(remoteKey)).stream;
  }

  function addEntry({ path }, { byteCount, checksum, chunks }) {
    const reader = { readable: ReadableStream.from(chunks), size: byteCount };
    return writer.add(path, reader, { ...ENTRY_OPTIONS, uncompressedSize: byteCount, crc32: checksum });
  }

  /** Reads each file while the previous one is being sent. */
  async function writeArchive() {
    let content = await readContent(entries[0]);
    for (const [index, entry] of entries.entries()) {
      const nextEntry = entries[index + 1];
      [content] = await Promise.all([nextEntry && readContent(nextEntry), addEntry(entry, content)]);
    }
    await writer.close();
  }

  const output = Readable.fromWeb(readable);
  writeArchive().catch((error) => output.destroy(error));
  return output;
}

async function computeCrc(chunks) {
  let checksum = 0;
  for await (const chunk of chunks) checksum = crc32(chunk, checksum);
  return checksum;
}
