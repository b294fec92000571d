import { createServer, type RequestListener } from 'node:http';
import { expect, inject, onTestFinished, test } from 'vitest';
import { createS3MediaStore } from '../../adapters/s3-media-store.ts';
import { createAuthor } from '../media/create-author.ts';
import { createKey, saveText, testMediaStoreContract } from '../media/media-store-contract.ts';
import { listenOnLoopback } from '../support/listen.ts';
import { createPhoto, readFixture } from '../support/media-files.ts';
import { fetchSignedUrl } from '../support/media.ts';
import { setUpTestApi } from '../support/test-api.ts';
// Production loads this too, and it replaces the dispatcher of the global fetch.
import 'expo-server-sdk';

const options = inject('s3Options');
const store = createS3MediaStore(options);
const api = setUpTestApi({ ports: { mediaStore: store } });

async function startFaultyService(listener: RequestListener) {
  const server = createServer(listener);
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${await listenOnLoopback(server)}/media`;
}

testMediaStoreContract(() => store);

test('a wrong secret key is reported with the code that the service gave', async () => {
  const misconfiguredStore = createS3MediaStore({ ...options, secretAccessKey: 'wrong' });

  await expect(saveText(misconfiguredStore, 'content')).rejects.toThrow('SignatureDoesNotMatch');
});

test('a service that never responds times out', async () => {
  const bucketUrl = await startFaultyService((request) => request.resume());
  const hangingStore = createS3MediaStore({ ...options, bucketUrl, timeoutMs: 20 });

  await expect(saveText(hangingStore, 'content')).rejects.toThrow('timed out after 20 ms');
});

test('a service that ignores a range is an error, not the wrong bytes', async () => {
  const bucketUrl = await startFaultyService((_request, response) => response.end('0123456789'));
  const faultyStore = createS3MediaStore({ ...options, bucketUrl });

  await expect(faultyStore.readFile(createKey(), { start: 2, end: 3 })).rejects.toThrow('range');
});

test('the API serves a range of a video from S3 with status 206', async () => {
  const author = await createAuthor(api);
  const { url } = await author.uploadFile('video', readFixture('portrait.mp4'));
  const { status, bytes } = await fetchSignedUrl(api, url, { headers: { Range: 'bytes=4-7' } });

  expect([status, bytes.toString()]).toEqual([206, 'ftyp']);
});

test('deleting an outing removes its objects from S3', async () => {
  // Jobs run on the test clock, and S3 refuses a signature dated far from its own time.
  api.clock.setTime(new Date());
  const author = await createAuthor(api);
  const { id } = await author.uploadFile('photo', await createPhoto());
  const key = `users/${author.id}/outings/${author.outingId}/${id}`;
  (await store.readFile(key)).destroy();
  await author.ok.delete(`/outings/${author.outingId}`);
  await api.runJobs();

  await expect(store.readFile(key)).rejects.toThrow('NoSuchKey');
});
