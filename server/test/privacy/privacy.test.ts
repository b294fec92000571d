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

  test.each([
    [
      'GET /seasons/:season/book',
      'public outing',
      ['placeName', 'commune', 'species', 'privateNotes'],
    ],
    ['GET /seasons/:season/book', 'private dog', ['name', 'chip', 'tattoo']],
    ['GET /dogs/:id/sheet', 'shared dog', ['name', 'chip', 'tattoo']],
    ['GET /dogs/:id/sheet', 'care', ['product', 'batch', 'notes']],
  ])(
    'finds markers in the PDF of %s (%s), so a leak there would be found',
    (route, record, fields) => {
      const pdfExchanges = exchanges.filter((exchange) => exchange.route === route);
      const unseenLabels = findUnseenMarkers(scenario, 'owner', pdfExchanges);
      const seenLabels = scenario.markers
        .listAllowed('owner')
        .map(({ label }) => label)
        .filter((label) => !unseenLabels.includes(label));

      expect(seenLabels).toEqual(
        expect.arrayContaining(fields.map((field) => `${record}: ${field}`)),
      );
    },
  );

  test('finds in their export every marker that only they may see', () => {
    const exports = exchanges.filter(({ route }) => route === 'GET /export');
    const unseenLabels = findUnseenMarkers(scenario, 'owner', exports);
    const privateLabels = scenario.markers
      .listAllowed('owner')
      .filter(({ audience }) => audience.length === 1)
      .map(({ label }) => label)
      // Sun times are computed, not stored, and a cost is stored in cents.
      .filter((label) => !/: (sunrise|sunset|cost)$/.test(label));

    expect(privateLabels).not.toEqual([]);
    expect(privateLabels.filter((label) => unseenLabels.includes(label))).toEqual([]);
  });

  test("gets none of a teammate's private markers", () => {
    expect(findLeaks(scenario, 'owner', exchanges)).toEqual([]);
  });
});

describe.each(OTHER_ROLES)('%s', (role) => {
  beforeAll(async () => {
    exchanges = await callEveryRoute(scenario, role);
  });

  test('gets no marker that is not shared with them', () => {
    expect(findLeaks(scenario, role, exchanges)).toEqual([]);
  });

  test('gets every marker shared with them', () => {
    expect(findUnseenMarkers(scenario, role, exchanges)).toEqual([]);
  });

  test("changes no other user's record", () => {
    expect(findForbiddenWrites(scenario, role, exchanges)).toEqual([]);
  });

  test('cannot tell a hidden record from a missing one', () => {
    expect(findExistenceLeaks(scenario, role, exchanges)).toEqual([]);
  });
});
