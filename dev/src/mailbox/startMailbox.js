// Keeps the latest messages that the server sends, for the preview's panel, the terminal and the browser tests.
import { randomUUID } from 'node:crypto';
import { findSignInCode, parseSignInCode } from '@workmark/server/test/support/signInCodes.js';
import { startSmtpServer } from '@workmark/server/test/support/startSmtpServer.js';

const MAX_MESSAGE_COUNT = 200;

export async function startMailbox({ onMessage } = {}) {
  let messages = [];

  const smtpServer = await startSmtpServer((mail) => {
    const signInCode = parseSignInCode(mail.subject);
    const message = { ...mail, id: randomUUID(), signInCode, receivedAt: new Date().toISOString() };
    messages = [...messages, message].slice(-MAX_MESSAGE_COUNT);
    onMessage?.(message);
  });

  return {
    smtpUrl: smtpServer.url,
    /** Newest first. */
    listMessages: () => messages.toReversed(),
    getSignInCode: (email) => findSignInCode(messages, email),
    close: smtpServer.close,
  };
}
