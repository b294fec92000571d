import { execFileSync } from 'node:child_process';
import { closeSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { createOuting, LES_VANS } from '../support/outings.ts';
import { setUpTestApi } from '../support/test-api.ts';

const api = setUpTestApi();

/** Opening a FIFO blocks a thread until a writer arrives, as a call to a hanging mount does. */
function startHangingReads(readCount: number) {
  const path = join(api.mediaDirectory, 'fifo');
  execFileSync('mkfifo', [path]);
  const reads = range(readCount).map(() => api.services.mediaStore.readFile('fifo'));
  onTestFinished(async () => {
    const writer = openSync(path, 'r+');
    for (const content of await Promise.all(reads)) content.destroy();
    closeSync(writer);
  });
}

test.skipIf(process.platform === 'win32')(
  'a user signs in and saves an outing while the media volume hangs',
  async () => {
    const { email, password } = await api.createUser();
    startHangingReads(20);

    const { accessToken } = await api.anonymous.ok.post('/auth/sign-in', { email, password });

    expect(await createOuting(api.createClient(accessToken), LES_VANS)).toMatchObject(LES_VANS);
  },
);
