import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { PassThrough, Readable, Writable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { LIMITS } from '@workmark/domain';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { MAX_BUFFERED_BYTES, writeZip } from '../src/exports/writeZip.js';
import { runConcurrently } from './support/concurrency.js';
import { readArchive } from './support/readArchive.js';

const ENTRIES = [{ path: '1.pdf', remoteKey: 'reports/1.pdf' }];
const CHUNK = randomBytes(1024 * 1024);
const SMALL_FILE_CHUNKS = [CHUNK];
const LARGE_FILE_CHUNKS = Array(MAX_BUFFERED_BYTES / CHUNK.length + 1).fill(CHUNK);
const LARGEST_PDF_CHUNKS = Array(LIMITS.pdfBytes / CHUNK.length).fill(CHUNK);

/** Returns the `archive` of one file, and the `blobStreams` that it has opened so far. */
function createArchive(chunks) {
  const blobStreams = [];
  async function openBlob() {
    const stream = Readable.from(chunks, { objectMode: false });
    blobStreams.push(stream);
    return { stream, byteCount: chunks.length * chunks[0].length };
  }
  const archive = new PassThrough();
  writeZip(ENTRIES, openBlob, archive).catch((error) => archive.destroy(error));
  onTestFinished(() => archive.destroy());
  return { archive, blobStreams };
}

describe('writeZip', () => {
  it('stores a file that is too large to hold in memory', async () => {
    const { archive } = createArchive(LARGE_FILE_CHUNKS);

    const files = await readArchive(await buffer(archive));

    expect(Buffer.compare(files['1.pdf'], Buffer.concat(LARGE_FILE_CHUNKS))).toBe(0);
  });

  it('writes an archive while the clients of 50 others read nothing', async () => {
    // zip.js starts a queued entry after a timeout, which would hide the wait.
    vi.useFakeTimers({ toFake: ['setTimeout'] });
    onTestFinished(() => vi.useRealTimers());
    await runConcurrently(50, () => once(createArchive(SMALL_FILE_CHUNKS).archive, 'readable'));

    const files = await readArchive(await buffer(createArchive(SMALL_FILE_CHUNKS).archive));

    expect(Object.keys(files)).toEqual(['1.pdf']);
  });

  it('closes the file that it is sending when the client disconnects', async () => {
    const { archive, blobStreams } = createArchive(LARGEST_PDF_CHUNKS);
    const stalledClient = archive.pipe(new Writable({ write: vi.fn() }));
    await expect.poll(() => stalledClient.writableNeedDrain).toBe(true);

    archive.destroy();

    await expect.poll(() => blobStreams.at(-1).destroyed).toBe(true);
    expect(blobStreams.at(-1).readableEnded).toBe(false);
  });
});
