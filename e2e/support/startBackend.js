import { createSmtpMailer } from '@workmark/server';
import { startTestServer } from '@workmark/server/test/support/startTestServer.js';
import { startMailbox } from '../../dev/src/mailbox/startMailbox.js';
import { createCompany } from './createCompany.js';
import { signInOverApi } from './signInOverApi.js';

/** The real server on a temporary database, sending its mail by SMTP to `mailbox`. */
export async function startBackend() {
  const mailbox = await startMailbox();
  const mailer = createSmtpMailer({ url: mailbox.smtpUrl, from: 'Workmark <hello@workmark.example>' });
  const server = await startTestServer({ mailer });
  const signIn = (user) => signInOverApi({ apiUrl: server.url, mailbox }, user);

  return {
    server,
    mailbox,
    signIn,
    createCompany: (records) => createCompany(signIn, records),
    async close() {
      await server.close();
      await mailbox.close();
    },
  };
}
