import { PassThrough } from 'node:stream';
import { promisify } from 'node:util';
import { crc32 } from 'node:zlib';
import { configure, Uint8ArrayReader, ZipWriter } from '@zip.js/zip.js';

configure({ useWebWorkers: false, chunkSize: 4 * 1024 * 1024 });

// JPEGs and PDFs are compressed already. `passThrough` takes the CRC from zlib, which is seven times as fast.
const ENTRY_OPTIONS = { passThrough: true, compressionMethod: 0, dataDescriptor: false };

/**
 * Streams a ZIP archive, holding at most two of its files in memory. A failure destroys the stream.
 *
 * @param {({ path: string, text: string } | { path: string, remoteKey: string })[]} entries
 */
export function createZipStream(entries, openBlob) {
  const output = new PassThrough();

  async function readEntry({ text, remoteKey }) {
    if (!remoteKey) return Buffer.from(text);
    const { stream } = await openBlob(remoteKey);
    return Buffer.concat(await stream.toArray());
  }

  async function writeArchive() {
    const writeChunk = promisify(output.write).bind(output);
    const writer = new ZipWriter(new WritableStream({ write: (chunk) => writeChunk(chunk) }));
    const addEntry = ({ path }, bytes) =>
      writer.add(path, new Uint8ArrayReader(bytes), {
        ...ENTRY_OPTIONS,
        uncompressedSize: bytes.length,
        crc32: crc32(bytes),
      });

    let bytes = await readEntry(entries[0]);
    for (const [index, entry] of entries.entries()) {
      const nextEntry = entries[index + 1];
      [bytes] = await Promise.all([nextEntry && readEntry(nextEntry), addEntry(entry, bytes)]);
    }
    await writer.close();
    output.end();
  }

  writeArchive().catch((error) => output.destroy(error));
  return output;
}
