import { randomUUID } from 'node:crypto';
import {
  type FileHandle,
  mkdir,
  open,
  readdir,
  rename,
  rm,
  rmdir,
  writeFile,
} from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { Readable } from 'node:stream';
import pLimit from 'p-limit';
import type { ByteRange, MediaStore } from '../src/ports.ts';

const CHUNK_BYTES = 64 * 1024;

// A call to a hanging volume blocks one of Node's four pool threads, which password hashing
// and name resolution also need. These limits leave one thread free.
const limitReads = pLimit(2);
const limitWrites = pLimit(1);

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

/** Like `file.createReadStream`, within the limit on reads. */
function createFileStream(file: FileHandle, { start, end }: ByteRange): Readable {
  let position = start;

  async function readChunk(): Promise<Buffer | null> {
    const buffer = Buffer.alloc(Math.min(CHUNK_BYTES, end + 1 - position));
    const { bytesRead } = await file.read({ buffer, position });
    position += bytesRead;
    return bytesRead === 0 ? null : buffer.subarray(0, bytesRead);
  }

  return new Readable({
    read() {
      limitReads(readChunk).then(
        (chunk) => this.push(chunk),
        (error: Error) => this.destroy(error),
      );
    },
    destroy(error, callback) {
      limitReads(() => file.close()).then(() => callback(error), callback);
    },
  });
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

  // Without this, a power cut can undo the rename or the creation of a directory.
  async function syncParents(key: string): Promise<void> {
    // Windows cannot sync a directory.
    if (process.platform === 'win32') return;
    for (let child = key; child !== '.'; child = dirname(child)) {
      const directory = await open(join(rootDirectory, dirname(child)));
      await directory.sync().finally(() => directory.close());
    }
  }

  async function saveFile(key: string, content: Readable): Promise<void> {
    const path = join(rootDirectory, key);
    const partialPath = `${path}.${randomUUID()}.partial`;
    await mkdir(dirname(path), { recursive: true });
    try {
      await writeFile(partialPath, content, { flush: true });
      await rename(partialPath, path);
      await syncParents(key);
    } finally {
      await rm(partialPath, { force: true });
    }
  }

  async function deleteFile(key: string): Promise<void> {
    const directory = join(rootDirectory, dirname(key));
    const fileName = basename(key);
    for (const name of await listFileNames(directory)) {
      // The prefix matches partial files left by a process that was killed while saving.
      if (name === fileName || name.startsWith(`${fileName}.`)) {
        await rm(join(directory, name), { force: true });
      }
    }
    await removeEmptyParents(key);
  }

  return {
    saveFile: (key, content) => limitWrites(saveFile, key, content),
    deleteFile: (key) => limitWrites(deleteFile, key),
    async readFile(key, range = { start: 0, end: Infinity }) {
      return createFileStream(await limitReads(open, join(rootDirectory, key)), range);
    },
  };
}
