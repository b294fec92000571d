import { createDiskMediaStore } from '../adapters/disk-media-store.ts';
import { createExpoNotifier } from '../adapters/expo-notifier.ts';
import { createGazetteer } from '../adapters/gazetteer/search.ts';
import { createOpenMeteoSource } from '../adapters/open-meteo.ts';
import { createS3MediaStore } from '../adapters/s3-media-store.ts';
import { createSmtpMailer } from '../adapters/smtp-mailer.ts';
import { systemClock } from '../adapters/system-clock.ts';
import type { Database } from '../src/db/database.ts';
import type { MediaStore, Ports } from '../src/ports.ts';
import type { Environment } from './environment.ts';

function createMediaStore(environment: Environment): MediaStore {
  if (!('S3_BUCKET_URL' in environment)) return createDiskMediaStore(environment.MEDIA_DIRECTORY);
  return createS3MediaStore({
    bucketUrl: environment.S3_BUCKET_URL,
    region: environment.S3_REGION,
    accessKeyId: environment.S3_ACCESS_KEY_ID,
    secretAccessKey: environment.S3_SECRET_ACCESS_KEY,
  });
}

export function createPorts(environment: Environment, db: Database): Ports {
  return {
    clock: systemClock,
    mailer: createSmtpMailer({ url: environment.SMTP_URL, from: environment.MAIL_FROM }),
    mediaStore: createMediaStore(environment),
    notifier: createExpoNotifier({
      accessToken: environment.EXPO_ACCESS_TOKEN,
      origin: environment.EXPO_PUSH_URL,
    }),
    placeIndex: createGazetteer(db),
    weatherSource: createOpenMeteoSource({
      baseUrl: environment.OPEN_METEO_URL,
      apiKey: environment.OPEN_METEO_API_KEY,
    }),
  };
}
