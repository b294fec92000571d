import { randomUUID } from 'node:crypto';
import { type FileHandle, open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The file is unlinked while still empty, so its content disappears even if the process is killed. */
export async function openTemporaryFile(): Promise<FileHandle> {
  const path = join(tmpdir(), `kennel-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  await unlink(path);
  return file;
}

export async function withTemporaryFile(work: (file: FileHandle) => Promise<void>): Promise<void> {
  const file = await openTemporaryFile();
  try {
    await work(file);
  } finally {
    await file.close();
  }
}
