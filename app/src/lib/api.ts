import type { Api } from '@kennel/server';
import { hc } from 'hono/client';
import { createOfflineError } from './api-error.ts';
import type { SendRequest } from './http.ts';

export type ApiClient = ReturnType<typeof hc<Api>>;

interface JsonResponse {
  status: number;
  json(): Promise<unknown>;
}

type SuccessBody<Response extends JsonResponse> = Response extends { ok: false }
  ? never
  : Awaited<ReturnType<Response['json']>>;

export function createApiClient(serverUrl: string, sendRequest: SendRequest): ApiClient {
  // Hono's client always calls `fetch` with a URL string and an init object.
  return hc<Api>(`${serverUrl}/api/v1`, { fetch: sendRequest as typeof fetch });
}

/** Resolves to the typed body of an API call, or rejects with an `ApiError`. */
export async function readJson<Response extends JsonResponse>(
  call: Promise<Response>,
): Promise<SuccessBody<Response>> {
  const response = await call;
  if (response.status === 204) return null as SuccessBody<Response>;
  try {
    return (await response.json()) as SuccessBody<Response>;
  } catch {
    // The connection dropped or timed out in the middle of the body.
    throw createOfflineError();
  }
}
