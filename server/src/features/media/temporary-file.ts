import { randomUUID } from 'node:crypto';
import { type FileHandle, open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The file is unlinked while still empty, so its content disappears even if the process is killed. */
export async function withTemporaryFile(work: (file: FileHandle) => Promise<void>): Promise<void> {
  const path = join(tmpdir(), `kennel-upload-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  try {
    await unlink(path);
    await work(file);
  } finally {
    await file.close();
  }
}
