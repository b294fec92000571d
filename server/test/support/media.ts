import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join, relative } from 'node:path';
import type { MediaInput } from '@kennel/domain/media/schemas';
import type { ApiClient } from './api-client.ts';
import type { TestServer } from './test-server.ts';

type Server = Pick<TestServer, 'origin'>;
type Target = Omit<MediaInput, 'bytes'>;

export async function fetchSignedUrl({ origin }: Server, url: string, init?: RequestInit) {
  const response = await fetch(new URL(url, origin), init);
  const bytes = Buffer.from(await response.arrayBuffer());
  const error = response.ok ? null : JSON.parse(bytes.toString());
  return { status: response.status, headers: response.headers, bytes, error };
}

export function sendFile(server: Server, uploadUrl: string, file: Buffer) {
  return fetchSignedUrl(server, uploadUrl, { method: 'PUT', body: file });
}

export async function reserveMedia(user: ApiClient, target: Target, bytes: number) {
  const id = randomUUID();
  const { uploadUrl } = await user.ok.put(`/media/${id}`, { ...target, bytes });
  return { id, uploadUrl: String(uploadUrl) };
}

/** Resolves to the upload's response, whether or not the file was accepted. */
export async function attemptUpload(server: Server, user: ApiClient, target: Target, file: Buffer) {
  const reservation = await reserveMedia(user, target, file.length);
  return { ...reservation, ...(await sendFile(server, reservation.uploadUrl, file)) };
}

/** Resolves to the media's id and the uploader's download URL, and rejects if the file is refused. */
export async function uploadMedia(
  server: Server,
  user: ApiClient,
  target: Target,
  file: Buffer,
): Promise<{ id: string; url: string }> {
  const { id, error } = await attemptUpload(server, user, target, file);
  if (error) throw new Error(`The upload was refused: ${JSON.stringify(error)}`);
  return user.ok.get(`/media/${id}`);
}

/** Lists the keys of a user's files in the test server's store. */
export async function listStoredKeys({ mediaDirectory }: TestServer, userId: string) {
  const entries = await readdir(mediaDirectory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => relative(mediaDirectory, join(entry.parentPath, entry.name)))
    .filter((key) => key.startsWith(`users/${userId}/`))
    .sort();
}
