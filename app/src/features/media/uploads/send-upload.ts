import type { ErrorBody, FieldError } from '@kennel/domain/errors';
import type { Device } from '@/device/device.ts';
import type { FileUpload } from '@/device/file-upload.ts';
import { ApiError } from '@/lib/api-error.ts';
import { readJson, type ApiClient } from '@/lib/api.ts';
import type { PendingUpload } from './pending-upload.ts';

// Any other error, such as an expired upload URL, can pass with a new attempt.
const REFUSAL_STATUSES = [413, 415, 422];

export type SendOutcome =
  { status: 'done' } | { status: 'failed' } | { status: 'refused'; refusal: FieldError };

interface SendContext extends Pick<FileUpload, 'signal' | 'onProgress'> {
  api: ApiClient;
  device: Device;
}

async function transferFile(
  { api, device, signal, onProgress }: SendContext,
  { id, parent, kind, bytes }: PendingUpload,
): Promise<SendOutcome> {
  const parentField = parent.type === 'outing' ? { outingId: parent.id } : { dogId: parent.id };
  const ticket = await readJson(
    api.media[':id'].$put({ param: { id }, json: { ...parentField, kind, bytes } }),
  );
  if (ticket.isUploaded) return { status: 'done' };
  if (!(await device.getUploadFileUri(id)))
    return { status: 'refused', refusal: { code: 'file_damaged' } };

  const url = device.getServerUrl() + ticket.uploadUrl;
  const { status, body } = await device.sendUploadFile({ uploadId: id, url, signal, onProgress });
  if (status === 204) return { status: 'done' };
  if (!REFUSAL_STATUSES.includes(status)) return { status: 'failed' };
  return { status: 'refused', refusal: parseRefusal(body) };
}

function parseRefusal(body: string): FieldError {
  try {
    const { code, limit } = JSON.parse(body) as ErrorBody;
    return { code, limit };
  } catch {
    // A reverse proxy refused the body, and would do so on every automatic retry.
    return { code: 'service_unavailable' };
  }
}

/** Makes one attempt to bring the server in line with `upload`. It never rejects. */
export async function sendUpload(
  context: SendContext,
  upload: PendingUpload,
): Promise<SendOutcome> {
  try {
    if (upload.status !== 'cancelled') return await transferFile(context, upload);
    await context.api.media[':id'].$delete({ param: { id: upload.id } });
    return { status: 'done' };
  } catch (error) {
    if (!(error instanceof ApiError) || error.code === 'offline') return { status: 'failed' };
    // The outing or dog was deleted, or the cancelled file never arrived.
    if (error.status === 404) return { status: 'done' };
    if (!REFUSAL_STATUSES.includes(error.status)) return { status: 'failed' };
    return { status: 'refused', refusal: { code: error.code, limit: error.body.limit } };
  }
}
