import type { Device } from '@/device/device.ts';
import { ApiError, createOfflineError, type ApiErrorBody } from './api-error.ts';

// Longer than the server's 10 s query limit, so that its 503 arrives before the client gives up.
const BASE_TIMEOUT_MS = 20_000;
const MIN_UPLOAD_BYTES_PER_MS = 10;

export type SendRequest = (url: string, init: RequestInit) => Promise<Response>;

async function readApiError(response: Response): Promise<ApiError> {
  const body = (await response.json().catch(() => null)) as Partial<ApiErrorBody> | null;
  if (typeof body?.code === 'string') return new ApiError(response.status, body as ApiErrorBody);

  // A proxy or a captive portal responded, so the status says nothing about the token or the record.
  return new ApiError(503, {
    code: 'service_unavailable',
    message: `HTTP status ${response.status} without an API error body`,
  });
}

/** A large body, such as an imported file, gets the time that it takes on a slow connection. */
function getTimeoutMs({ body }: RequestInit): number {
  const bodyLength = typeof body === 'string' || body instanceof Uint8Array ? body.length : 0;
  return BASE_TIMEOUT_MS + Math.ceil(bodyLength / MIN_UPLOAD_BYTES_PER_MS);
}

/** A captive portal or a proxy's maintenance page can respond with status 200 too. */
function isApiSuccess({ ok, status, headers }: Response): boolean {
  const isJson = headers.get('Content-Type')?.startsWith('application/json') ?? false;
  return status === 204 || (ok && isJson);
}

/** Wraps `fetch` so that a request times out and every failure rejects with an `ApiError`. */
export function createRequestSender(fetch: Device['fetch']): SendRequest {
  return async (url, init) => {
    const timeoutSignal = AbortSignal.timeout(getTimeoutMs(init));
    const signal = init.signal ? AbortSignal.any([init.signal, timeoutSignal]) : timeoutSignal;
    const response = await fetch(url, { ...init, signal }).catch(() => {
      throw createOfflineError();
    });
    if (!isApiSuccess(response)) throw await readApiError(response);
    return response;
  };
}
