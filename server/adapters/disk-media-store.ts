import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, rmdir, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import type { MediaStore } from '../src/ports.ts';

function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}

async function listFileNames(directory: string): Promise<string[]> {
  try {
    return await readdir(directory);
  } catch (error) {
    if (hasErrorCode(error, 'ENOENT')) return [];
    throw error;
  }
}

/** Keeps files under `rootDirectory`, which every API and worker process must share. */
export function createDiskMediaStore(rootDirectory: string): MediaStore {
  // Directory names hold user and outing ids, which must not outlive their records.
  async function removeEmptyParents(key: string): Promise<void> {
    for (let parent = dirname(key); parent !== '.'; parent = dirname(parent)) {
      try {
        await rmdir(join(rootDirectory, parent));
      } catch (error) {
        if (!hasErrorCode(error, 'ENOTEMPTY', 'EEXIST', 'ENOENT')) throw error;
      }
    }
  }

  return {
    async saveFile(key, content) {
      const path = join(rootDirectory, key);
      const partialPath = `${path}.${randomUUID()}.partial`;
      await mkdir(dirname(path), { recursive: true });
      try {
        await writeFile(partialPath, content, { flush: true });
        await rename(partialPath, path);
      } finally {
        await rm(partialPath, { force: true });
      }
    },

    async readFile(key, range) {
      const file = await open(join(rootDirectory, key));
      return file.createReadStream(range);
    },

    async deleteFile(key) {
      const directory = join(rootDirectory, dirname(key));
      const fileName = basename(key);
      for (const name of await listFileNames(directory)) {
        // The prefix matches partial files left by a process that was killed while saving.
        if (name === fileName || name.startsWith(`${fileName}.`)) {
          await rm(join(directory, name), { force: true });
        }
      }
      await removeEmptyParents(key);
    },
  };
}
