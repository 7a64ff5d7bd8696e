import { existsSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../paths.js';

/** Adds the variables of the repository's .env file, if it exists. Variables that are already set keep their values. */
export function loadEnvFile() {
  const envFilePath = path.join(ROOT_DIRECTORY, '.env');
  if (existsSync(envFilePath)) process.loadEnvFile(envFilePath);
}
