import { once } from 'node:events';
import { callbackify } from 'node:util';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** An SMTP server on a free loopback port. It calls `onMessage({ to, from, subject, text, html })` and delivers nothing. */
export async function startSmtpServer(onMessage) {
  async function receiveMessage(stream, { envelope }) {
    const { from, subject = '', text = '', html } = await simpleParser(stream);
    const to = envelope.rcptTo[0].address.toLowerCase();
    onMessage({ to, from: from.value[0].address, subject, text, html: html || null });
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: callbackify(receiveMessage),
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  smtpServer.on('error', (error) => console.error(`SMTP connection failed: ${error.message}`));

  return {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
