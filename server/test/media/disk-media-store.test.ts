import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createDiskMediaStore } from '../../adapters/disk-media-store.ts';
import { saveText, testMediaStoreContract } from './media-store-contract.ts';

let rootDirectory: string;

beforeEach(async () => {
  rootDirectory = await mkdtemp(join(tmpdir(), 'kennel-disk-store-'));
});
afterEach(() => rm(rootDirectory, { recursive: true }));

testMediaStoreContract(() => createDiskMediaStore(rootDirectory));

test("deleting a user's last file leaves no directory named after them", async () => {
  const store = createDiskMediaStore(rootDirectory);
  await store.deleteFile(await saveText(store, 'content'));

  expect(await readdir(rootDirectory)).toEqual([]);
});

test('deleting a key also removes the partial file of a killed process', async () => {
  const store = createDiskMediaStore(rootDirectory);
  const key = await saveText(store, 'content');
  await writeFile(join(rootDirectory, `${key}.interrupted.partial`), 'cont');
  await store.deleteFile(key);

  expect(await readdir(rootDirectory)).toEqual([]);
});
