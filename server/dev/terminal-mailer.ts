import type { Mailer } from '../src/ports.ts';

export const terminalMailer: Mailer = {
  async sendMail({ to, subject, text }) {
    console.log(`\nMail to ${to}: ${subject}\n${text}\n`);
  },
};
