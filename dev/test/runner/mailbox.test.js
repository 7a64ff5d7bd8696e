import { createSmtpMailer } from '@workmark/server';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { startMailbox } from '../../src/mailbox/startMailbox.js';

let mailbox;

function sendMail(to, subject) {
  return createSmtpMailer({ url: mailbox.smtpUrl, from: 'hello@workmark.example' }).sendMail({
    to,
    subject,
    text: subject,
  });
}

beforeEach(async () => {
  mailbox = await startMailbox();
});

afterEach(() => mailbox.close());

it('returns the newest sign-in code of the given address', async () => {
  await sendMail('sam@acme.example', '111111 is your Workmark sign-in code');
  await sendMail('sam@acme.example', '222222 is your Workmark sign-in code');
  await sendMail('tom@acme.example', '333333 is your Workmark sign-in code');

  expect(mailbox.getSignInCode('Sam@Acme.example')).toBe('222222');
});

it('finds no sign-in code in an invite whose subject has six digits', async () => {
  await sendMail('tom@acme.example', '247365 Plumbing invited you to Workmark');

  expect(mailbox.getSignInCode('tom@acme.example')).toBeNull();
});
