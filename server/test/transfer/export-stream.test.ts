import { once } from 'node:events';
import { PassThrough, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { afterEach, beforeAll, expect, test, vi } from 'vitest';
import { createZipStream } from '../../src/features/transfer/export/zip-stream.ts';
import { createLogger } from '../../src/logger.ts';
import { createDog } from '../support/dogs.ts';
import { PDF } from '../support/media-files.ts';
import { uploadMedia } from '../support/media.ts';
import { setUpTestApi, type TestUser } from '../support/test-api.ts';
import { unzipArchive } from '../support/transfer.ts';

const api = setUpTestApi({ logger: createLogger('silent') });
let user: TestUser;

beforeAll(async () => {
  user = await api.createUser();
  await uploadMedia(api, user, { dogId: (await createDog(user)).id, kind: 'certificate' }, PDF);
});

afterEach(() => {
  vi.restoreAllMocks();
});

async function* readThenFail() {
  yield PDF.subarray(0, 10);
  throw new Error('The connection to the store was reset.');
}

test.each([
  ['cannot open a file', () => Promise.reject(new Error('The store is unavailable.'))],
  ['fails in the middle of a file', async () => Readable.from(readThenFail())],
  ['returns a shortened file', async () => Readable.from([PDF.subarray(1)])],
])('the download fails when the store %s', async (_description, readFile) => {
  vi.spyOn(api.services.mediaStore, 'readFile').mockImplementation(readFile);

  await expect(user.get('/export')).rejects.toThrow(/terminated|fetch failed/);
});

test('the file being read is closed when the client leaves', async () => {
  const stalledFile = new PassThrough();
  vi.spyOn(api.services.mediaStore, 'readFile').mockResolvedValue(stalledFile);
  const controller = new AbortController();
  stalledFile.once('resume', () => controller.abort());
  const closing = once(stalledFile, 'close');

  const download = fetch(`${api.origin}/api/v1/export`, {
    headers: { Authorization: `Bearer ${await user.getAccessToken()}` },
    signal: controller.signal,
  }).then((response) => response.arrayBuffer());

  await expect(download).rejects.toThrow('aborted');
  await expect(closing).resolves.toEqual([]);
});

test.each([1, 250, 400])('the stated size is exact for %i entries', async (entryCount) => {
  const entries = Array.from({ length: entryCount }, (_, index) => ({
    path: String(index).padEnd(150, 'x'),
    byteCount: PDF.length,
    openContent: async () => Readable.from([PDF]),
  }));
  const { content, byteCount } = createZipStream(entries, new Date());
  const bytes = await buffer(content);

  expect(bytes.length).toBe(byteCount);
  expect(Object.keys(await unzipArchive(bytes))).toHaveLength(entryCount);
});
