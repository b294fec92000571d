// Stores a sample of the current version, which every later version must be able to open.
import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import packageJson from '../../../package.json' with { type: 'json' };
import { listStoredKeys } from '../support/media.ts';
import type { TestServer } from '../support/test-server.ts';
import { listReadablePaths, takeApiSnapshot } from './api-snapshot.ts';
import { writeSample } from './release-sample.ts';
import { startSampleServer } from './sample-server.ts';

// Meta-commands that only psql runs, and a setting that PostgreSQL lacks before version 17.
const UNPORTABLE_LINE = /^(\\(un)?restrict|SET transaction_timeout) .*$/gm;

async function dumpDatabase(databaseUrl: string) {
  const { stdout } = await promisify(execFile)(
    'pg_dump',
    ['--no-owner', '--no-privileges', '--rows-per-insert=1000', databaseUrl],
    { maxBuffer: Infinity },
  );
  return stdout.replace(UNPORTABLE_LINE, '');
}

async function readMediaFiles(server: TestServer, userId: string) {
  const files: Record<string, string> = {};
  for (const key of await listStoredKeys(server, userId)) {
    files[key] = await readFile(join(server.mediaDirectory, key), 'base64');
  }
  return files;
}

const server = await startSampleServer();
try {
  const { db, user, origin } = server;
  const path = await writeSample(packageJson.version, {
    recordedAt: server.clock.now().toISOString(),
    databaseDump: await dumpDatabase(server.databaseUrl),
    mediaFiles: await readMediaFiles(server, user.id),
    userId: user.id,
    snapshot: await takeApiSnapshot(origin, user, await listReadablePaths(db, user)),
  });
  console.log(`Wrote ${path}`);
} finally {
  await server.stop();
}
