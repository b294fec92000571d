import type { Caller } from '../../../src/services.ts';
import { TEST_DAY } from '../../support/outings.ts';
import type { Role } from '../scenario/roles.ts';
import type { Scenario } from '../scenario/scenario.ts';
import type { ApiRequest } from './expand-requests.ts';
import type { RouteCase } from './route-case.ts';

export interface ApiResponse {
  status: number;
  headers: Record<string, string>;
  text: string;
}

async function readText(response: Response, { decode }: RouteCase) {
  const contentType = response.headers.get('Content-Type') ?? 'text/plain';
  if (/^(text\/|application\/json)/.test(contentType)) return response.text();
  // A marker in compressed bytes would otherwise go unnoticed.
  if (!decode) throw new Error(`${response.url} returns ${contentType}: its case needs decode.`);
  return decode(Buffer.from(await response.arrayBuffer()));
}

export async function getCredentials({ api, users }: Scenario, role: Role) {
  if (role === 'signed out') return { headers: {} };
  const { id, refreshToken, getAccessToken } = users[role];
  const { sessionId } = api.services.tokenSigner.verifyRefreshToken(refreshToken);
  const caller: Caller = {
    ...api.services,
    viewerId: id,
    sessionId,
    language: 'en',
    timeZone: 'UTC',
    today: TEST_DAY,
  };
  return { caller, headers: { Authorization: `Bearer ${await getAccessToken()}` } };
}

export async function createSender(scenario: Scenario, role: Role) {
  const { caller, headers } = await getCredentials(scenario, role);

  return async (request: ApiRequest, routeCase: RouteCase): Promise<ApiResponse> => {
    const { method, path, query, body } = request;
    const signedUrl = caller && routeCase.signUrl?.(caller, path);
    const url = signedUrl ?? `/api/v1${path}?${new URLSearchParams(query)}`;
    const response = await fetch(new URL(url, scenario.api.origin), {
      method,
      headers: { ...headers, ...(body && { 'Content-Type': 'application/json' }) },
      body: routeCase.file ?? JSON.stringify(body),
    });
    const text = await readText(response, routeCase);
    // Such a request has not tested the route's access rule.
    if (response.status === 429 || response.status >= 500) {
      throw new Error(`${JSON.stringify(request)} returned ${response.status}: ${text}`);
    }
    return { status: response.status, headers: Object.fromEntries(response.headers), text };
  };
}
