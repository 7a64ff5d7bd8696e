import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../paths.js';

const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache');

/** Returns the path of a generated file in the repository's cache. Several processes may ask for it at once. */
export async function getCachedFile(relativePath, createBytes) {
  const filePath = path.join(CACHE_DIRECTORY, relativePath);
  if (existsSync(filePath)) return filePath;

  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(temporaryPath, await createBytes());
  await rename(temporaryPath, filePath);
  return filePath;
}
