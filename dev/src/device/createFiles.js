import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

async function resolveUnlessMissing(operation, fallback) {
  try {
    return await operation;
  } catch (error) {
    if (error.code === 'ENOENT') return fallback;
    throw error;
  }
}

export function createFiles(disk) {
  return {
    getDocumentUri: disk.getDocumentUri,
    getCacheUri: disk.getCacheUri,
    exists: async (uri) => existsSync(disk.getPath(uri)),
    getByteCount: async (uri) => (await stat(disk.getPath(uri))).size,
    readBytes: async (uri) => new Uint8Array(await readFile(disk.getPath(uri))),
    readBase64: async (uri) => readFile(disk.getPath(uri), 'base64'),
    copy: async (fromUri, toUri) => copyFile(disk.getPath(fromUri), await disk.prepareWrite(toUri)),
    remove: async (uri) => rm(disk.getPath(uri), { force: true }),
    removeDirectory: async (uri) => rm(disk.getPath(uri), { recursive: true, force: true, maxRetries: 3 }),
    getFreeByteCount: async () => disk.getFreeByteCount(),

    async writeBytes(uri, bytes) {
      const temporaryPath = await disk.prepareWrite(disk.createCacheUri('.tmp'));
      await writeFile(temporaryPath, bytes);
      await rename(temporaryPath, await disk.prepareWrite(uri));
    },

    // A rename within one volume allocates no blocks, so it succeeds on a full disk.
    async move(fromUri, toUri) {
      const destinationPath = disk.getPath(toUri);
      await mkdir(path.dirname(destinationPath), { recursive: true });
      await rename(disk.getPath(fromUri), destinationPath);
    },

    async listFiles(directoryUri) {
      const directory = disk.getPath(directoryUri);
      const files = [];
      for (const name of await resolveUnlessMissing(readdir(directory), [])) {
        const stats = await resolveUnlessMissing(stat(path.join(directory, name)), null);
        if (stats?.isFile()) files.push({ name, byteCount: stats.size });
      }
      return files;
    },

    // There is no backup here, but iOS rejects the call for a missing file.
    async excludeFromBackup(uri) {
      await stat(disk.getPath(uri));
    },
  };
}
