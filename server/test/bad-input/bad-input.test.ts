import { isErrorCode } from '@kennel/domain/errors';
import { asyncNoop, uniq } from 'es-toolkit';
import { generateSpecs } from 'hono-openapi';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { api as apiRoutes } from '../../src/api.ts';
import { openRollbackDatabase } from '../privacy/harness/rollback-database.ts';
import { createScenario } from '../privacy/scenario/create-scenario.ts';
import type { Scenario } from '../privacy/scenario/scenario.ts';
import { setUpTestApi } from '../support/test-api.ts';
import { type RawRequest, sendRawRequest } from './raw-request.ts';
import { listFieldVariants, listRequestVariants, type Operation } from './requests.ts';
import { findValidRequests } from './valid-requests.ts';

const ROUTES = uniq(
  apiRoutes.routes
    // Middleware is registered under this method.
    .filter(({ method }) => method !== 'ALL')
    .map(({ method, path }) => `${method} ${path}`),
);
const { paths } = await generateSpecs(apiRoutes);

const api = setUpTestApi();
let scenario: Scenario;
let database: Awaited<ReturnType<typeof openRollbackDatabase>>;

beforeAll(async () => {
  scenario = await createScenario(api);
  database = await openRollbackDatabase(api.databaseUrl);
  api.services.db = database.db;
  // A 429 would hide the route's own response.
  api.services.rateLimiter = { countRequest: asyncNoop, resetCount: asyncNoop };
});
afterAll(() => database.close());

function getOperation(route: string) {
  const [method = '', path = ''] = route.split(' ');
  const operations = paths[path.replace(/:(\w+)/g, '{$1}')] as Record<string, Operation>;
  const operation = operations?.[method.toLowerCase()];
  if (!operation) throw new Error(`${route} is not in the OpenAPI document.`);
  return operation;
}

function sendAndRollBack(request: RawRequest) {
  return database.runAndRollBack(() => sendRawRequest(api.origin, request));
}

function isCodedClientError({ status, text }: { status: number; text: string }) {
  return status >= 400 && status < 500 && isErrorCode(JSON.parse(text || '{}').code);
}

test.each(ROUTES)(
  '%s refuses invalid input with a code, and survives extreme input',
  async (route) => {
    const operation = getOperation(route);
    const validRequests = await findValidRequests(scenario, route, sendAndRollBack);
    const variants = validRequests.flatMap((request, index) =>
      index === 0
        ? listRequestVariants(route, operation, request)
        : listFieldVariants(operation, request),
    );

    const failures: string[] = [];
    for (const { label, value: request, isInvalid } of variants) {
      const response = await sendAndRollBack(request);
      const isExpectedSuccess = response.status < 300 && !isInvalid;
      if (!isExpectedSuccess && !isCodedClientError(response)) {
        failures.push(`${label} returned ${response.status} ${response.text.slice(0, 80)}`);
      }
    }

    expect(failures).toEqual([]);
  },
);
