// An SMTP server on the loopback interface that keeps every message and delivers none.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { callbackify } from 'node:util';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const MAX_MESSAGE_COUNT = 200;

async function parseMessage(stream, envelope) {
  const { subject = '', text = '', html } = await simpleParser(stream);
  return {
    id: randomUUID(),
    to: envelope.rcptTo[0].address.toLowerCase(),
    subject,
    text,
    html: html || null,
    signInCode: /^(\d{6}) .*sign-in code/.exec(subject)?.[1] ?? null,
    receivedAt: new Date().toISOString(),
  };
}

/** @param messages newest first */
export function findSignInCode(messages, email) {
  return messages.find(({ to, signInCode }) => signInCode && to === email.trim().toLowerCase())?.signInCode ?? null;
}

export async function startMailbox({ onMessage } = {}) {
  let messages = [];

  async function storeMessage(stream, session) {
    const message = await parseMessage(stream, session.envelope);
    messages = [message, ...messages].slice(0, MAX_MESSAGE_COUNT);
    onMessage?.(message);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: callbackify(storeMessage),
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  smtpServer.on('error', (error) => console.error(`SMTP connection failed: ${error.message}`));

  return {
    smtpUrl: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    /** Newest first. */
    listMessages: () => messages,
    getSignInCode: (email) => findSignInCode(messages, email),
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
