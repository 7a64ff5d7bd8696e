import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { computeSha256 } from '@workmark/server/src/computeSha256.js';

export function createCrypto(disk) {
  return {
    createUuid: () => randomUUID(),
    hashFile: async (uri) => computeSha256(await readFile(disk.getPath(uri))),
    hashText: async (text) => computeSha256(text),
  };
}
