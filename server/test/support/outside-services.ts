import { createServer } from 'node:http';
import { buffer, text } from 'node:stream/consumers';
import { noop, range } from 'es-toolkit';
import { SMTPServer } from 'smtp-server';
import { createExpoNotifier } from '../../adapters/expo-notifier.ts';
import { createOpenMeteoSource } from '../../adapters/open-meteo.ts';
import { createS3MediaStore } from '../../adapters/s3-media-store.ts';
import { createSmtpMailer } from '../../adapters/smtp-mailer.ts';
import { startExpoPushServer } from './expo-push-server.ts';
import { startFaultProxy } from './fault-proxy.ts';
import { listenOnLoopback } from './listen.ts';

// Longer than any test, so that a call to a hanging service never ends by itself.
const ADAPTER_TIMEOUT_MS = 3_600_000;

function createWeatherServer() {
  return createServer((request, response) => {
    const { searchParams } = new URL(String(request.url), 'http://127.0.0.1');
    const hours = range(24).map((hour) => String(hour).padStart(2, '0'));
    const hourly = {
      time: hours.map((hour) => `${searchParams.get('start_date')}T${hour}:00`),
      temperature_2m: hours.map(() => 4),
      weather_code: hours.map(() => 45),
      wind_speed_10m: hours.map(() => 12),
    };
    response.end(JSON.stringify({ hourly }));
  });
}

function createBucketServer(files: Map<string, Buffer>) {
  return createServer(async (request, response) => {
    const key = String(request.url);
    const body = await buffer(request).catch(() => null);
    if (body === null) return void response.destroy();
    if (request.method === 'PUT') files.set(key, body);
    if (request.method === 'DELETE') files.delete(key);
    response.end(request.method === 'GET' ? files.get(key) : undefined);
  });
}

/** Records every mail. A refusal quotes the recipient and the subject, as real servers can. */
function createMailServer(mailsByRecipient: Map<string, string>, refusedRecipients: Set<string>) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, callback) {
      const recipient = String(envelope.rcptTo[0]?.address);
      const source = await text(stream).catch(() => null);
      if (source === null) return callback(new Error('The connection was cut.'));
      mailsByRecipient.set(recipient, source);
      const refusal = new Error(`<${recipient}> refused ${/^Subject: .*/m.exec(source)}`);
      callback(refusedRecipients.has(recipient) ? refusal : null);
    },
  });
  // Emitted when a test cuts a connection.
  smtpServer.on('error', noop);
  return smtpServer.server;
}

function startProxy(port: number) {
  return startFaultProxy({ host: '127.0.0.1', port });
}

/** Loopback weather, mail, push and S3 servers, each behind a fault proxy. */
export async function startOutsideServices() {
  const storedFiles = new Map<string, Buffer>();
  const mailsByRecipient = new Map<string, string>();
  const refusedRecipients = new Set<string>();
  const weatherServer = createWeatherServer();
  const bucketServer = createBucketServer(storedFiles);
  const mailServer = createMailServer(mailsByRecipient, refusedRecipients);
  const pushServer = await startExpoPushServer();

  const proxies = {
    weather: await startProxy(await listenOnLoopback(weatherServer)),
    mediaStore: await startProxy(await listenOnLoopback(bucketServer)),
    mail: await startProxy(await listenOnLoopback(mailServer)),
    push: await startProxy(Number(new URL(pushServer.origin).port)),
  };
  const urls = {
    weather: `http://127.0.0.1:${proxies.weather.port}`,
    mediaStore: `http://127.0.0.1:${proxies.mediaStore.port}`,
    mail: `smtp://127.0.0.1:${proxies.mail.port}`,
    push: `http://127.0.0.1:${proxies.push.port}`,
  };

  function stop() {
    for (const proxy of Object.values(proxies)) proxy.stop();
    for (const server of [weatherServer, bucketServer, mailServer]) server.close();
    pushServer.stop();
  }

  return { proxies, urls, storedFiles, mailsByRecipient, refusedRecipients, pushServer, stop };
}

type OutsideServices = Awaited<ReturnType<typeof startOutsideServices>>;

/** The production adapters, connected to the loopback servers. */
export function createAdapters({ urls }: OutsideServices) {
  const timeoutMs = ADAPTER_TIMEOUT_MS;
  const s3Credentials = { region: 'test', accessKeyId: 'test', secretAccessKey: 'test' };
  return {
    weatherSource: createOpenMeteoSource({ baseUrl: urls.weather, timeoutMs }),
    mediaStore: createS3MediaStore({ bucketUrl: urls.mediaStore, ...s3Credentials, timeoutMs }),
    mailer: createSmtpMailer({ url: urls.mail, from: 'club@example.org', timeoutMs }),
    notifier: createExpoNotifier({ origin: urls.push, timeoutMs }),
  };
}
