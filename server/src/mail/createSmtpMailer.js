import nodemailer from 'nodemailer';
import { ApiError } from '../errors.js';

// Below the app's 30 s request timeout, so that the user learns the cause.
const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer({ url, from }) {
  const transport = nodemailer.createTransport({
    url,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail({ to, subject, text, html }) {
      try {
        await transport.sendMail({ from, to, subject, text, html, headers: { 'Auto-Submitted': 'auto-generated' } });
      } catch (error) {
        throw new ApiError('mail_unavailable', 'the SMTP server did not accept the message', { cause: error });
      }
    },
  };
}
