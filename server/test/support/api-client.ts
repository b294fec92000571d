/** A client for `/api/v1` that sends JSON or a Buffer. Each call resolves to `{status, headers, body}`. */
export function createApiClient(
  getOrigin: () => string,
  getAccessToken?: () => string | Promise<string>,
) {
  async function request(method: string, path: string, body?: unknown) {
    const headers = new Headers();
    if (getAccessToken) headers.set('Authorization', `Bearer ${await getAccessToken()}`);
    const isFile = Buffer.isBuffer(body);
    if (body !== undefined && !isFile) headers.set('Content-Type', 'application/json');
    const response = await fetch(`${getOrigin()}/api/v1${path}`, {
      method,
      headers,
      body: isFile ? new Uint8Array(body) : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  /** Resolves to the body, and rejects unless the status is 2xx. */
  async function requestOk(method: string, path: string, body?: unknown) {
    const response = await request(method, path, body);
    if (response.status >= 300) {
      throw new Error(
        `${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`,
      );
    }
    return response.body;
  }

  return { ...bindMethods(request), ok: bindMethods(requestOk), request };
}

function bindMethods<Result>(send: (method: string, path: string, body?: unknown) => Result) {
  return {
    get: (path: string) => send('GET', path),
    put: (path: string, body?: unknown) => send('PUT', path, body),
    post: (path: string, body?: unknown) => send('POST', path, body),
    patch: (path: string, body?: unknown) => send('PATCH', path, body),
    delete: (path: string) => send('DELETE', path),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
