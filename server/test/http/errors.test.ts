import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { setUpTestApi } from '../support/test-api.ts';

describe('request handling', () => {
  const api = setUpTestApi();

  async function postSignIn(body: string | ReadableStream, contentType = 'application/json') {
    const response = await fetch(`${api.origin}/api/v1/auth/sign-in`, {
      method: 'POST',
      headers: { 'Content-Type': contentType },
      body,
      duplex: 'half',
    });
    return { status: response.status, ...(await response.json()) };
  }

  test('malformed JSON gets 400', async () => {
    expect(await postSignIn('{"email":')).toMatchObject({ status: 400, code: 'invalid_request' });
  });

  test('a body that is not JSON gets 415', async () => {
    expect(await postSignIn('email=a', 'text/plain')).toMatchObject({ status: 415 });
  });

  test('a JSON body over 1 MB gets 413 with the limit', async () => {
    const body = JSON.stringify({ email: 'a'.repeat(1024 * 1024) });

    expect(await postSignIn(body)).toMatchObject({
      status: 413,
      code: 'body_too_large',
      limit: 1_048_576,
    });
  });

  test('a JSON body over 1 MB gets 413 without Content-Length too', async () => {
    const body = new Blob([JSON.stringify({ email: 'a'.repeat(1024 * 1024) })]).stream();

    expect(await postSignIn(body)).toMatchObject({ status: 413, code: 'body_too_large' });
  });

  test('reading a truncated id gets 404', async () => {
    const user = await api.createUser();

    expect((await user.get('/outings/4dd3f14d-b0ce')).body.code).toBe('not_found');
  });

  test('a URL over 16 KB gets 431 with a code', async () => {
    expect(await api.anonymous.get(`/places?q=${'a'.repeat(20_000)}`)).toMatchObject({
      status: 431,
      body: { code: 'invalid_request' },
    });
  });

  test('an unknown route gets 404', async () => {
    const user = await api.createUser();

    expect(await user.get('/unknown')).toMatchObject({
      status: 404,
      body: { message: 'Not available' },
    });
  });

  test('the OpenAPI document describes request bodies', async () => {
    const document = await (await fetch(`${api.origin}/api/openapi.json`)).json();

    const { schema } =
      document.paths['/api/v1/auth/sign-up'].post.requestBody.content['application/json'];
    expect(schema.required).toEqual(['email', 'password']);
  });

  test('the OpenAPI document describes the body of a 400', async () => {
    const { paths, components } = await (await fetch(`${api.origin}/api/openapi.json`)).json();
    const { body } = await api.anonymous.post('/auth/sign-up', {});

    const { schema } =
      paths['/api/v1/auth/sign-up'].post.responses[400].content['application/json'];
    expect(schema.$ref).toBe('#/components/schemas/ErrorBody');
    expect(Object.keys(components.schemas.ErrorBody.properties)).toEqual(Object.keys(body));
  });

  test('a query may run for 10 seconds', async () => {
    const { rows } = await sql`show statement_timeout`.execute(api.db);

    expect(rows).toEqual([{ statementTimeout: '10s' }]);
  });
});

describe('with a short query timeout', () => {
  const api = setUpTestApi({ queryTimeoutMs: 300 });

  test('a query that times out gets 503', async () => {
    const response = await api.db.transaction().execute(async (transaction) => {
      await sql`set local statement_timeout = 0; lock table users`.execute(transaction);
      return api.anonymous.post('/auth/password-reset/code', { email: 'a@example.org' });
    });

    expect(response).toMatchObject({ status: 503, body: { code: 'service_unavailable' } });
  });
});
