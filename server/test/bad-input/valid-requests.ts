import { uniqBy } from 'es-toolkit';
import { expandRequests } from '../privacy/harness/expand-requests.ts';
import type { RouteCase } from '../privacy/harness/route-case.ts';
import { getCredentials } from '../privacy/harness/send-request.ts';
import { ROUTE_CASES } from '../privacy/routes/all-routes.ts';
import type { Scenario } from '../privacy/scenario/scenario.ts';
import type { RawRequest } from './raw-request.ts';

type SendRequest = (request: RawRequest) => Promise<{ status: number }>;

async function listCandidates(scenario: Scenario, route: string, routeCase: RouteCase) {
  const { caller, headers } = await getCredentials(scenario, 'owner');
  return expandRequests(scenario, 'owner', route, routeCase).map(
    ({ method, path, query, body }): RawRequest => {
      const signedUrl = caller && routeCase.signUrl?.(caller, path);
      return {
        method,
        path,
        query: signedUrl?.split('?')[1] ?? new URLSearchParams(query).toString(),
        headers: { ...headers, ...(body && { 'Content-Type': 'application/json' }) },
        body: routeCase.file ?? JSON.stringify(body),
      };
    },
  );
}

async function findValidRequest(
  scenario: Scenario,
  route: string,
  routeCase: RouteCase,
  sendRequest: SendRequest,
) {
  for (const request of await listCandidates(scenario, route, routeCase)) {
    if (routeCase.isRefusedToOwner || (await sendRequest(request)).status < 300) return request;
  }
  throw new Error(`${route} accepts no request of the case ${JSON.stringify(routeCase)}.`);
}

/** Finds a request on the owner's records for each body shape among the route's privacy cases. */
export async function findValidRequests(
  scenario: Scenario,
  route: string,
  sendRequest: SendRequest,
) {
  const routeCases = [ROUTE_CASES[route] ?? {}].flat();
  const requests: RawRequest[] = [];
  for (const routeCase of uniqBy(routeCases, ({ body = {} }) => Object.keys(body).join())) {
    requests.push(await findValidRequest(scenario, route, routeCase, sendRequest));
  }
  return requests;
}
