import { createRequire } from 'node:module';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'app');
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview');
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.data');
export const HEIC_FIXTURE_PATH = path.join(ROOT_DIRECTORY, 'dev/test/fixtures/boiler.heic');

export function getPackageDirectory(packageName) {
  return path.dirname(createRequire(import.meta.url).resolve(`${packageName}/package.json`));
}
