import { uniq } from 'es-toolkit';
import { beforeAll, describe, expect, test } from 'vitest';
import { api as apiRoutes } from '../../src/api.ts';
import { setUpTestApi } from '../support/test-api.ts';
import { callEveryRoute, type Exchange } from './harness/call-routes.ts';
import {
  findExistenceLeaks,
  findForbiddenWrites,
  findLeaks,
  findUnseenMarkers,
} from './harness/find-violations.ts';
import { ROUTE_CASES } from './routes/all-routes.ts';
import { createScenario } from './scenario/create-scenario.ts';
import { type Role, USER_ROLES } from './scenario/roles.ts';
import type { Scenario } from './scenario/scenario.ts';

const OTHER_ROLES: Role[] = [...USER_ROLES.filter((role) => role !== 'owner'), 'signed out'];

const api = setUpTestApi();
let scenario: Scenario;
let exchanges: Exchange[];

beforeAll(async () => {
  scenario = await createScenario(api);
});

test('every route of the server has a case in privacy/routes', () => {
  const routes = apiRoutes.routes
    .map(({ method, path }) => `${method} ${path}`)
    // Middleware is registered under this pattern.
    .filter((route) => route !== 'ALL /*');

  expect(Object.keys(ROUTE_CASES).sort()).toEqual(uniq(routes).sort());
});

describe('the owner', () => {
  beforeAll(async () => {
    exchanges = await callEveryRoute(scenario, 'owner');
  });

  test('succeeds with every case, so no case is refused for being malformed', () => {
    const acceptedCases = new Set(
      exchanges.filter(({ response }) => response.status < 300).map(({ routeCase }) => routeCase),
    );
    const refusals = exchanges.filter(
      ({ routeCase }) => !acceptedCases.has(routeCase) && !routeCase.isRefusedToOwner,
    );

    expect(uniq(refusals.map(({ route, response }) => `${route} ${response.text}`))).toEqual([]);
  });

  test('gets each of their markers', () => {
    expect(findUnseenMarkers(scenario, 'owner', exchanges)).toEqual([]);
  });

  test("gets none of a teammate's private markers", () => {
    expect(findLeaks(scenario, 'owner', exchanges)).toEqual([]);
  });
});

describe.each(OTHER_ROLES)('%s', (role) => {
  beforeAll(async () => {
    exchanges = await callEveryRoute(scenario, role);
  });

  test('gets the markers shared with them, and no other', () => {
    expect(findLeaks(scenario, role, exchanges)).toEqual([]);
    expect(findUnseenMarkers(scenario, role, exchanges)).toEqual([]);
  });

  test("changes no other user's record", () => {
    expect(findForbiddenWrites(scenario, role, exchanges)).toEqual([]);
  });

  test('cannot tell a hidden record from a missing one', () => {
    expect(findExistenceLeaks(scenario, role, exchanges)).toEqual([]);
  });
});
