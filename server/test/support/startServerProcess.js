import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { findSignInCode } from './signInCodes.js';
import { startSmtpServer } from './startSmtpServer.js';
import { TEST_CONFIG } from './startTestServer.js';

export const MAIN_PATH = fileURLToPath(new URL('../../src/main.js', import.meta.url));

/**
 * Runs the production entry point in a child process, with its own SMTP server. Given a test server as the first
 * argument, the process is a second replica of it.
 *
 * @param {object} variables Further environment variables.
 */
export async function startServerProcess({ databaseUrl, storageDirectory }, variables = {}) {
  const messages = [];
  const smtpServer = await startSmtpServer((message) => messages.push(message));
  const environment = {
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '4',
    STORAGE_DIRECTORY: storageDirectory,
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'Workmark <no-reply@workmark.example>',
    AUTH_SECRET: TEST_CONFIG.authSecret,
    PUBLIC_URL: TEST_CONFIG.publicUrl,
    PORT: '0',
    ...variables,
  };
  const child = spawn(process.execPath, [MAIN_PATH], { env: environment, stdio: ['ignore', 'pipe', 'inherit'] });
  const exit = once(child, 'close').finally(smtpServer.close);

  const logLines = [];
  const url = await new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      logLines.push(line);
      const match = /Server listening at (http:[^"]+)/.exec(line);
      if (match) resolve(match[1]);
    });
    exit.then(([exitCode]) => reject(new Error(`the server exited with code ${exitCode} before it listened`)));
  });

  return {
    url,
    environment,
    logLines,
    messages,
    getSignInCode: (email) => findSignInCode(messages, email),
    /** Resolves to the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}
