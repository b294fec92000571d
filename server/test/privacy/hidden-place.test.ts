import { uniqBy } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';
import { createOuting, LES_VANS } from '../support/outings.ts';
import { setUpTestApi } from '../support/test-api.ts';
import { callEveryRoute } from './harness/call-routes.ts';
import { createScenario } from './scenario/create-scenario.ts';
import type { Scenario } from './scenario/scenario.ts';

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const CALENDAR_TIMESTAMP = /DTSTAMP:\w+/;

const api = setUpTestApi();
let scenario: Scenario;

beforeAll(async () => {
  scenario = await createScenario(api);
});

/** Resolves to all that a stranger receives while an outing at the hidden `place` exists. */
async function recordResponses(place: object) {
  const { owner } = scenario.users;
  const fields = { visibility: 'public', hidePlace: true, start: '08:30', end: '13:00', ...place };
  const { id } = await createOuting(owner, fields);
  await api.runJobs();

  const target = { collection: 'outings', id, holder: 'owner' } as const;
  const ownerTargets = scenario.targets.filter(({ holder }) => holder === 'owner');
  const targets = uniqBy([target, ...ownerTargets], ({ collection }) => collection);
  // Every read, and every write that names the outing.
  const exchanges = await callEveryRoute(
    { ...scenario, targets },
    'stranger',
    (request) => request.method === 'GET' || JSON.stringify(request).includes(id),
  );
  await owner.ok.delete(`/outings/${id}`);
  return exchanges.map(({ route, response }) =>
    `${route} ${response.status} ${response.text}`

      .replace(UUID, 'id')
      .replace(CALENDAR_TIMESTAMP, 'timestamp'),
  );
}

test('outings that differ only by a hidden place are the same to a stranger on every route', async () => {
  // Later than the scenario's outings, so that the order of the feed does not depend on ids.
  api.clock.advanceMinutes(1);
  const expected = await recordResponses(LES_VANS);
  expect(expected).toContainEqual(expect.stringMatching(/^GET \/outings\/:id 200 .*"08:30"/));

  const overseasCommune = { placeName: 'Cilaos', department: '974', lat: -21.136, lon: 55.472 };
  expect(await recordResponses(overseasCommune)).toEqual(expected);
  expect(await recordResponses({ placeName: 'A wood without coordinates' })).toEqual(expected);
});
