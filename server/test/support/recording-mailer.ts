import type { Mail, Mailer } from '../../src/ports.ts';

export class RecordingMailer implements Mailer {
  private readonly sentMails: Mail[] = [];

  async sendMail(mail: Mail) {
    this.sentMails.push(mail);
  }

  getMailsTo(address: string) {
    return this.sentMails.filter((mail) => mail.to === address);
  }

  getLastCode(address: string) {
    return this.getMailsTo(address).at(-1)?.text.match(/\d{6}/)?.[0];
  }
}
