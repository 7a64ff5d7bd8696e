// Lets another command find a running `npm run dev`, whose ports may differ from the defaults.
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { findSignInCode } from '@workmark/server/test/support/signInCodes.js';
import { DATA_DIRECTORY } from '../paths.js';

const ADDRESS_FILE_PATH = path.join(DATA_DIRECTORY, 'addresses.json');

export function publishAddresses({ apiUrl, previewUrl }) {
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  writeFileSync(ADDRESS_FILE_PATH, JSON.stringify({ apiUrl, previewUrl }));
  process.once('exit', () => rmSync(ADDRESS_FILE_PATH, { force: true }));
}

/** Returns `{ apiUrl, getSignInCode(email) }` of the running environment, or null when there is none. */
export async function findRunningEnvironment() {
  if (!existsSync(ADDRESS_FILE_PATH)) return null;
  const { apiUrl, previewUrl } = JSON.parse(readFileSync(ADDRESS_FILE_PATH, 'utf8'));
  const mailUrl = `${previewUrl}/__dev/mail`;
  // Unlike the API, the mailbox answers whichever server fault is switched on.
  const mailResponse = await fetch(mailUrl).catch(() => null);
  if (!mailResponse?.ok) return null;

  async function getSignInCode(email) {
    const response = await fetch(mailUrl);
    const newestFirstMessages = await response.json();
    return findSignInCode(newestFirstMessages.reverse(), email);
  }

  return { apiUrl, getSignInCode };
}
