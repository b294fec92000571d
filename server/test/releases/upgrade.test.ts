import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase, runStatement } from '../../dev/local-database.ts';
import { migrateDatabase } from '../../src/db/migrate.ts';
import { startSession } from '../../src/features/accounts/sessions.ts';
import { createLogger } from '../../src/logger.ts';
import { createApiClient } from '../support/api-client.ts';
import { startTestServer } from '../support/test-server.ts';
import { type ApiSnapshot, takeApiSnapshot } from './api-snapshot.ts';
import { listSampleVersions, readSample, type ReleaseSample } from './release-sample.ts';

async function startUpgradedServer({ databaseDump, mediaFiles, recordedAt }: ReleaseSample) {
  const databaseUrl = await createTemporaryDatabase();
  await runStatement(databaseUrl, databaseDump);
  await migrateDatabase(databaseUrl, createLogger('error'));

  const server = await startTestServer(databaseUrl);
  server.clock.setTime(recordedAt);
  for (const [key, content] of Object.entries(mediaFiles)) {
    const path = join(server.mediaDirectory, key);
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, content, 'base64');
  }
  return server;
}

describe.each(await listSampleVersions())('the data of release %s, once migrated', (version) => {
  let expected: ApiSnapshot;
  let actual: ApiSnapshot;

  beforeAll(async () => {
    const sample = await readSample(version);
    const server = await startUpgradedServer(sample);
    const { accessToken } = await startSession(server.services, sample.userId);
    const client = createApiClient(
      () => server.origin,
      () => accessToken,
    );
    expected = sample.snapshot;
    actual = await takeApiSnapshot(server.origin, client, Object.keys(expected.responses));

    return async () => {
      await server.stop();
      await dropDatabase(server.databaseUrl);
    };
  });

  test('gives the same API responses, new fields aside', () => {
    expect(Object.keys(expected.responses)).toContain('/outings');
    expect(actual.responses).toMatchObject(expected.responses);
  });

  test('gives the same media', () => {
    expect(expected.mediaHashes).not.toEqual({});
    expect(actual.mediaHashes).toEqual(expected.mediaHashes);
  });
});
