import { createTransport } from 'nodemailer';
import type { Mailer } from '../src/ports.ts';

interface SmtpOptions {
  /** `smtp://` or `smtps://`, with the credentials and any Nodemailer option as a query parameter. */
  url: string;
  from: string;
  timeoutMs?: number;
}

export function createSmtpMailer({ url, from, timeoutMs = 30_000 }: SmtpOptions): Mailer {
  // By default a silent server would hold a worker for ten minutes.
  const transport = createTransport({
    url,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async sendMail({ to, subject, text }) {
      // As an object, the address is never parsed into a list of recipients.
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
