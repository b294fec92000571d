import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { setUpTestApi } from '../support/test-api.ts';

const webDirectory = mkdtempSync(join(tmpdir(), 'kennel-web-'));
mkdirSync(join(webDirectory, 'assets'));
writeFileSync(join(webDirectory, 'index.html'), '<title>App</title>');
writeFileSync(join(webDirectory, 'assets/font.1a2b.ttf'), 'font');
afterAll(() => rmSync(webDirectory, { recursive: true }));

const api = setUpTestApi({ settings: { webDirectory } });
const fetchPath = (path: string) => fetch(`${api.origin}${path}`);

test('a deep link gets the app', async () => {
  expect(await (await fetchPath('/outings/123')).text()).toBe('<title>App</title>');
});

test('a missing script gets 404 rather than the app', async () => {
  expect((await fetchPath('/_expo/static/missing.js')).status).toBe(404);
});

test.each([
  ['/', 'no-cache'],
  ['/assets/font.1a2b.ttf', 'public, max-age=31536000, immutable'],
  ['/assets/missing.ttf', 'no-cache'],
])('%s is cached as "%s"', async (path, expected) => {
  expect((await fetchPath(path)).headers.get('Cache-Control')).toBe(expected);
});

test("a user's data is never stored by a cache", async () => {
  const user = await api.createUser();

  expect((await user.get('/me')).headers.get('Cache-Control')).toBe('no-store');
});

test('the page may run only its own scripts', async () => {
  const policy = (await fetchPath('/')).headers.get('Content-Security-Policy');

  expect(policy?.split('; ')).toContain("script-src 'self' 'wasm-unsafe-eval'");
});

test('a large JSON response is compressed', async () => {
  expect((await fetchPath('/api/openapi.json')).headers.get('Content-Encoding')).toBe('gzip');
});

test.each(['identity', 'br, gzip;q=0'])(
  'a client that accepts "%s" gets no gzip',
  async (value) => {
    const response = await fetch(`${api.origin}/api/openapi.json`, {
      headers: { 'Accept-Encoding': value },
    });

    expect(response.headers.get('Content-Encoding')).toBeNull();
  },
);

test('a small JSON response is not compressed', async () => {
  expect((await fetchPath('/api/health')).headers.get('Content-Encoding')).toBeNull();
});

test.each(['/api/health', '/api/v1/me'])(
  'another origin may read the response of %s',
  async (path) => {
    expect((await fetchPath(path)).headers.get('Access-Control-Allow-Origin')).toBe('*');
  },
);

test('another origin may send a bearer token', async () => {
  const preflight = await fetch(`${api.origin}/api/v1/me`, {
    method: 'OPTIONS',
    headers: { 'Access-Control-Request-Headers': 'authorization' },
  });

  expect(preflight.headers.get('Access-Control-Allow-Headers')).toBe('authorization');
});
