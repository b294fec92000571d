import { waitFor } from '@testing-library/react-native';
import { Hono } from 'hono';

export interface RecordedRequest {
  /** Such as `PUT /dogs/:id`. */
  route: string;
  params: Record<string, string>;
  query: Record<string, string>;
  authorization?: string;
  body: unknown;
}

/**
 * By route: a JSON body, `null` for a 204, or a function that returns either or a `Response`.
 * A function that throws is a lost response.
 */
export type StubResponses = Record<string, object | null | ((request: RecordedRequest) => unknown)>;

export function createPage(...items: object[]) {
  return { items, next: null };
}

export function createErrorResponse(status: number, code: string, details: object = {}) {
  return Response.json({ code, message: code, ...details }, { status });
}

export function createFieldErrorResponse(status: number, field: string, code: string) {
  return createErrorResponse(status, code, { fields: { [field]: { code } } });
}

/** An API for the device's `fetch`. Tests can change `responses`; any other route gets a 404. */
export function createStubApi(responses: StubResponses) {
  const requests: RecordedRequest[] = [];

  async function fetch(url: string, { method, headers, body, signal }: RequestInit) {
    const app = new Hono().basePath('/api/v1');
    for (const [route, response] of Object.entries(responses)) {
      const [routeMethod, path] = route.split(' ');
      app.on(routeMethod, path, async (c) => {
        const request = {
          route,
          params: c.req.param(),
          query: c.req.query(),
          authorization: c.req.header('Authorization'),
          body: typeof body === 'string' ? JSON.parse(body) : body,
        };
        requests.push(request);
        const result = typeof response === 'function' ? await response(request) : response;
        if (result instanceof Response) return result;
        return result ? c.json(result) : c.body(null, 204);
      });
    }
    app.all('*', () => createErrorResponse(404, 'not_found'));
    app.onError((error) => Promise.reject(error));
    const abortRejection = new Promise<never>((_resolve, reject) =>
      signal?.addEventListener('abort', reject),
    );
    return Promise.race([app.request(url, { method, headers }), abortRejection]);
  }

  function getRequests(route: string) {
    return requests.filter((request) => request.route === route);
  }

  /** Waits until `route` has had exactly `requestCount` requests, and returns the last. */
  async function waitForRequest(route: string, requestCount = 1) {
    await waitFor(() => expect(getRequests(route)).toHaveLength(requestCount));
    return getRequests(route)[requestCount - 1];
  }

  return { responses, fetch, getRequests, waitForRequest };
}
