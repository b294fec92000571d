import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import type { MediaStore } from '../../src/ports.ts';

export function createKey() {
  return `users/${randomUUID()}/outings/${randomUUID()}/${randomUUID()}`;
}

export async function saveText(store: MediaStore, content: string, key = createKey()) {
  await store.saveFile(key, Readable.from(Buffer.from(content)), content.length);
  return key;
}

async function* failAfterFirstChunk() {
  yield Buffer.alloc(100_000);
  throw new Error('The source failed.');
}

/** Declares the tests that every implementation of `MediaStore` must pass. */
export function testMediaStoreContract(getStore: () => MediaStore) {
  test('a file of many chunks is read back unchanged', async () => {
    const chunks = Array.from({ length: 48 }, () => randomBytes(65_536));
    const content = Buffer.concat(chunks);
    const key = createKey();
    await getStore().saveFile(key, Readable.from(chunks), content.length);

    expect((await buffer(await getStore().readFile(key))).equals(content)).toBe(true);
  });

  test.each([
    [0, 1, '01'],
    [3, 3, '3'],
    [7, 9, '789'],
  ])('the range %i to %i includes both ends', async (start, end, expected) => {
    const key = await saveText(getStore(), '0123456789');

    expect(await text(await getStore().readFile(key, { start, end }))).toBe(expected);
  });

  test('saving again replaces the content', async () => {
    const key = await saveText(getStore(), 'first version');
    await saveText(getStore(), 'second', key);

    expect(await text(await getStore().readFile(key))).toBe('second');
  });

  test('reading a missing key rejects', async () => {
    await expect(getStore().readFile(createKey())).rejects.toThrow(/ENOENT|NoSuchKey/);
  });

  test('a save whose content fails leaves no file', async () => {
    const key = createKey();

    await expect(
      getStore().saveFile(key, Readable.from(failAfterFirstChunk()), 200_000),
    ).rejects.toThrow();
    await expect(getStore().readFile(key)).rejects.toThrow(/ENOENT|NoSuchKey/);
  });

  test('a deleted file cannot be read', async () => {
    const key = await saveText(getStore(), 'content');
    await getStore().deleteFile(key);

    await expect(getStore().readFile(key)).rejects.toThrow(/ENOENT|NoSuchKey/);
  });

  test('deleting a key leaves a longer key that starts with it', async () => {
    const key = await saveText(getStore(), 'display');
    await saveText(getStore(), 'thumbnail', `${key}-thumbnail`);
    await getStore().deleteFile(key);

    expect(await text(await getStore().readFile(`${key}-thumbnail`))).toBe('thumbnail');
  });

  test('deleting a missing key succeeds', async () => {
    await expect(getStore().deleteFile(createKey())).resolves.toBeUndefined();
  });
}
