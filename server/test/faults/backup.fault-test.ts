import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { listReadablePaths, takeApiSnapshot } from '../releases/api-snapshot.ts';
import { startSampleServer } from '../releases/sample-server.ts';
import { findNoonTimeZone } from '../support/noon-time-zone.ts';
import { signIn } from './accounts.ts';
import { createInstallation } from './installation.ts';

const manual = await readFile(new URL('../../../docs/operations.md', import.meta.url), 'utf8');

/** Runs the first shell block under `heading` in the operator's manual. */
async function runDocumentedCommands(heading: string, variables: NodeJS.ProcessEnv) {
  const section = manual.split(`\n${heading}\n`)[1] ?? '';
  const commands = /```sh\n(.+?)```/s.exec(section)?.[1];
  if (!commands) throw new Error(`docs/operations.md has no shell block under "${heading}".`);
  await promisify(execFile)('sh', ['-ec', commands], { env: { ...process.env, ...variables } });
}

test('the documented backup, restored elsewhere, gives the same responses and media', async () => {
  const source = await startSampleServer({ timeZone: findNoonTimeZone() });
  onTestFinished(source.stop);
  const target = await createInstallation();
  onTestFinished(target.remove);
  const sourceSettings = {
    DATABASE_URL: source.databaseUrl,
    MEDIA_DIRECTORY: source.mediaDirectory,
  };
  const backupSettings = { BACKUP_DIRECTORY: join(target.directory, 'backup') };
  const paths = [...(await listReadablePaths(source.db, source.user)), '/places?q=vans'];

  async function startAndReadServer(settings: NodeJS.ProcessEnv) {
    const { origin } = await target.startServer({ ...settings, ROLE: 'api' });
    return takeApiSnapshot(origin, await signIn(origin, source.user), paths);
  }
  const expected = await startAndReadServer(sourceSettings);

  await runDocumentedCommands('### Backup', { ...sourceSettings, ...backupSettings });
  await runDocumentedCommands('### Restore', { ...target.settings, ...backupSettings });

  expect(Object.keys(expected.mediaHashes)).toHaveLength(4);
  expect(await startAndReadServer(target.settings)).toEqual(expected);
});
