// The simulated phone's disk: the app container's directories and the free space that every capability shares.
import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const DEFAULT_FREE_BYTES = 32 * 1024 ** 3;

export function createDisk(rootDirectory) {
  let containerDirectory = path.resolve(rootDirectory, 'container');
  let freeByteCount = DEFAULT_FREE_BYTES;
  let isFull = false;

  const getUri = (...segments) => pathToFileURL(path.join(containerDirectory, ...segments)).href;

  /** Converts a file URI to a path. Like an app's sandbox, it refuses everything outside the container. */
  function getPath(uri) {
    const filePath = path.resolve(fileURLToPath(uri));
    if (!filePath.startsWith(containerDirectory + path.sep)) {
      throw new Error(`EACCES: permission denied, ${uri} is outside the app container`);
    }
    return filePath;
  }

  function assertNotFull() {
    if (isFull) throw new Error('ENOSPC: no space left on device');
  }

  return {
    getPath,
    assertNotFull,
    getDocumentUri: (relativePath) => getUri('documents', relativePath),
    getCacheUri: (relativePath) => getUri('cache', relativePath),
    createCacheUri: (extension) => getUri('cache', 'system', `${randomUUID()}${extension}`),
    getFreeByteCount: () => (isFull ? 0 : freeByteCount),

    /** Checks that `uri` can be written, creates its parent directory and returns its path. */
    async prepareWrite(uri) {
      assertNotFull();
      const filePath = getPath(uri);
      await mkdir(path.dirname(filePath), { recursive: true });
      return filePath;
    },

    controls: {
      setDiskFull(isDiskFull) {
        isFull = isDiskFull;
      },
      setFreeByteCount(byteCount) {
        freeByteCount = byteCount;
      },
      purgeCache: () => rm(path.join(containerDirectory, 'cache'), { recursive: true, force: true }),

      /** Renames the container, as iOS does in an app update, so that every absolute URI from before is invalid. */
      async moveDocumentsDirectory() {
        const movedDirectory = path.resolve(rootDirectory, `container-${randomUUID()}`);
        await mkdir(containerDirectory, { recursive: true });
        await rename(containerDirectory, movedDirectory);
        containerDirectory = movedDirectory;
      },
    },
  };
}
