import { beforeAll, describe, expect, test } from 'vitest';
import { loadGazetteer } from '../../adapters/gazetteer/load.ts';
import { createMeet } from '../support/meets.ts';
import { createOuting } from '../support/outings.ts';
import { createTeam } from '../support/teams.ts';
import { setUpTestApi } from '../support/test-api.ts';

const RAIN = { tempC: 4, condition: 'rain', windKph: 12, source: 'open-meteo' } as const;

const api = setUpTestApi({ ports: { weatherSource: { getWeather: async () => RAIN } } });

beforeAll(async () => {
  await loadGazetteer(api.db);
});

describe.each([
  { commune: 'Valgorge', isEstimated: true },
  { commune: 'Les Vans', isEstimated: false },
])('in $commune', ({ commune, isEstimated }) => {
  async function findPosition() {
    const user = await api.createUser();
    const [{ lat, lon }] = (await user.ok.get(`/places?q=${commune}`)).items;
    return { user, lat, lon };
  }

  test('the weather is marked as approximate only if the position is estimated', async () => {
    const { user, lat, lon } = await findPosition();
    const { id } = await createOuting(user, { placeName: commune, lat, lon });

    await api.runJobs();

    const { weather } = await user.ok.get(`/outings/${id}`);
    expect(weather).toEqual(isEstimated ? { ...RAIN, approximate: true } : RAIN);
  });

  test('the calendar file of a meet in a wood omits only an estimated position', async () => {
    const { user, lat, lon } = await findPosition();
    const team = await createTeam(user);
    const { id } = await createMeet(user, team.id, { placeName: 'La Combe', commune, lat, lon });

    const calendarFile = String(await user.ok.get(`/meets/${id}/calendar`));

    expect(calendarFile.includes('GEO:')).toBe(!isEstimated);
  });
});
