import { text } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from '../../adapters/smtp-mailer.ts';
import { listenOnLoopback } from '../support/listen.ts';

const MAIL = { to: 'hunter@example.org', subject: 'Soins à faire', text: 'Désinfection du chenil' };
const PASSWORD = 'p@ss/word';

async function startSmtpServer(options: SMTPServerOptions = {}, timeoutMs?: number) {
  const messages: { recipients: string[]; source: string }[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth({ username, password }, _session, callback) {
      callback(password === PASSWORD ? null : new Error('Invalid password'), { user: username });
    },
    async onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      messages.push({ recipients, source: await text(stream) });
      callback();
    },
    ...options,
  });
  const port = await listenOnLoopback(smtpServer.server);
  onTestFinished(() => new Promise<void>((resolve) => smtpServer.close(resolve)));

  const url = `smtp://club:${encodeURIComponent(PASSWORD)}@127.0.0.1:${port}`;
  return {
    messages,
    mailer: createSmtpMailer({ url, from: 'Club <club@example.org>', timeoutMs }),
  };
}

test('a mail reaches its recipient from the configured sender', async () => {
  const { mailer, messages } = await startSmtpServer();

  await mailer.sendMail(MAIL);

  expect(messages).toEqual([
    { recipients: [MAIL.to], source: expect.stringContaining('From: Club <club@example.org>') },
  ]);
});

test('accents are encoded as UTF-8', async () => {
  const { mailer, messages } = await startSmtpServer();

  await mailer.sendMail(MAIL);

  expect(messages[0]?.source).toContain('Subject: =?UTF-8?Q?Soins_=C3=A0_faire?=');
  expect(messages[0]?.source).toContain('D=C3=A9sinfection du chenil');
});

test('a line break in the subject adds no header', async () => {
  const { mailer, messages } = await startSmtpServer();

  await mailer.sendMail({ ...MAIL, subject: 'Care due\r\nCc: other@example.org' });

  expect(messages).toEqual([{ recipients: [MAIL.to], source: expect.not.stringMatching(/^Cc:/m) }]);
});

test('a refusal rejects, so that the job is retried', async () => {
  const { mailer } = await startSmtpServer({
    onRcptTo: (_address, _session, callback) =>
      callback(Object.assign(new Error('Try later'), { responseCode: 451 })),
  });

  await expect(mailer.sendMail(MAIL)).rejects.toMatchObject({ responseCode: 451 });
});

test('a server that stops responding times out', async () => {
  const { mailer } = await startSmtpServer({ onMailFrom: () => undefined }, 300);

  await expect(mailer.sendMail(MAIL)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});
