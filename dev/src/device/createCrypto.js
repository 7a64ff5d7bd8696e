import { createHash, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

export function hashContent(content) {
  return createHash('sha256').update(content).digest('hex');
}

export function createCrypto(disk) {
  return {
    createUuid: () => randomUUID(),
    hashFile: async (uri) => hashContent(await readFile(disk.getPath(uri))),
    hashText: async (text) => hashContent(text),
  };
}
