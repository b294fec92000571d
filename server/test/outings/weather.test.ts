import { beforeEach, expect, test, vi } from 'vitest';
import { createLogger } from '../../src/logger.ts';
import { createOuting, LES_VANS, updateOuting } from '../support/outings.ts';
import { setUpTestApi } from '../support/test-api.ts';

const RAIN = { tempC: 4, condition: 'rain', windKph: 12, source: 'open-meteo' };
const CORRECTION = { tempC: -2.5, condition: 'snow', windKph: 30 };
const NO_COORDINATES = { lat: null, lon: null };

const getWeather = vi.fn();
const api = setUpTestApi({
  ports: { weatherSource: { getWeather } },
  logger: createLogger('silent'),
});

beforeEach(() => {
  getWeather.mockReset().mockResolvedValue(RAIN);
  // No job of one test is left for the next.
  return async () => {
    getWeather.mockResolvedValue(RAIN);
    await api.runJobs();
  };
});

async function createLocatedOuting(fields: object = {}) {
  const user = await api.createUser({ timeZone: 'Europe/Paris' });
  const outing = await createOuting(user, { ...LES_VANS, ...fields });
  return {
    outing,
    getOuting: () => user.ok.get(`/outings/${outing.id}`),
    editOuting: (changes: object) => updateOuting(user, outing.id, changes),
    correctWeather: () => user.ok.put(`/outings/${outing.id}/weather`, CORRECTION),
  };
}

test('saving does not wait for the weather service', async () => {
  const { outing } = await createLocatedOuting();

  expect(outing).toMatchObject({ status: 'weatherPending', weather: null });
  expect(getWeather).not.toHaveBeenCalled();
});

test('the job fills in the weather without changing the revision', async () => {
  const { getOuting } = await createLocatedOuting();

  await api.runJobs();

  expect(await getOuting()).toMatchObject({ status: 'saved', weather: RAIN, revision: 1 });
});

test("the weather is asked for the hours of the outing, in the author's time zone", async () => {
  await createLocatedOuting({ start: '08:30', end: '13:00' });

  await api.runJobs();

  expect(getWeather).toHaveBeenCalledExactlyOnceWith({
    lat: LES_VANS.lat,
    lon: LES_VANS.lon,
    from: new Date('2027-01-08T07:30:00Z'),
    to: new Date('2027-01-08T12:00:00Z'),
  });
});

test('a failed fetch leaves the outing pending until a retry succeeds', async () => {
  const { getOuting } = await createLocatedOuting();
  getWeather.mockRejectedValueOnce(new Error('HTTP 503'));

  await api.runJobs();
  expect((await getOuting()).status).toBe('weatherPending');

  await api.runJobs();
  expect(await getOuting()).toMatchObject({ status: 'saved', weather: RAIN });
});

test('retries end once the outing is more than 5 days old', async () => {
  const { getOuting } = await createLocatedOuting();
  getWeather.mockRejectedValue(new Error('HTTP 503'));
  await api.runJobs();

  api.clock.setTime('2027-01-14T12:00:00Z');
  await api.runJobs();

  expect(await getOuting()).toMatchObject({ status: 'saved', weather: null });
});

test.each([
  ['2027-01-03', 'weatherPending'],
  ['2027-01-02', 'saved'],
])('on 8 January, an outing of %s is %s', async (date, expectedStatus) => {
  expect((await createLocatedOuting({ date })).outing.status).toBe(expectedStatus);
});

test('sunrise and sunset are given past the 5-day limit', async () => {
  const { outing } = await createLocatedOuting({ date: '2024-11-09', lat: 48.8566, lon: 2.3522 });

  expect(outing.daylight).toEqual({
    sunrise: expect.stringMatching(/^2024-11-09T06:5\d:\d\d\+00:00$/),
    sunset: expect.stringMatching(/^2024-11-09T16:1\d:\d\d\+00:00$/),
  });
});

test('a place without coordinates has neither weather nor sun times', async () => {
  const { outing } = await createLocatedOuting(NO_COORDINATES);

  expect(outing).toMatchObject({ status: 'saved', weather: null, daylight: null });
});

test('an edit of anything but the date, times or place keeps the weather', async () => {
  const { editOuting } = await createLocatedOuting();
  await api.runJobs();

  expect(await editOuting({ game: 'fox' })).toMatchObject({ status: 'saved', weather: RAIN });
});

test.each([{ date: '2027-01-07' }, { start: '09:00' }, { end: '15:00' }, { lat: 45 }, { lon: 3 }])(
  'an edit of %j asks for the weather again',
  async (changes) => {
    const { editOuting } = await createLocatedOuting();
    await api.runJobs();

    expect(await editOuting(changes)).toMatchObject({ status: 'weatherPending', weather: null });
  },
);

test('a result for a place that changed during the fetch is discarded', async () => {
  const { getOuting, editOuting } = await createLocatedOuting();
  getWeather.mockImplementationOnce(async () => {
    await editOuting({ lat: 50.6, lon: 3.1 });
    return { ...RAIN, condition: 'clear' };
  });

  await api.runJobs();

  expect((await getOuting()).weather).toEqual(RAIN);
});

test('the author can correct the weather without changing the revision', async () => {
  const { correctWeather } = await createLocatedOuting();
  await api.runJobs();

  const weather = { ...CORRECTION, source: 'manual' };
  expect(await correctWeather()).toMatchObject({ weather, revision: 1 });
});

test('a correction made during the fetch is kept', async () => {
  const { getOuting, correctWeather } = await createLocatedOuting();
  getWeather.mockImplementationOnce(async () => {
    await correctWeather();
    return RAIN;
  });

  await api.runJobs();

  expect((await getOuting()).weather).toMatchObject(CORRECTION);
});

test('adding the coordinates of a typed place asks for the weather', async () => {
  const { editOuting } = await createLocatedOuting(NO_COORDINATES);

  expect((await editOuting(LES_VANS)).status).toBe('weatherPending');
});

test.each(['les vans', null])(
  'adding coordinates to the place %j keeps the weather entered by hand',
  async (placeName) => {
    const outing = await createLocatedOuting({ ...NO_COORDINATES, placeName, date: '2026-12-01' });
    await outing.correctWeather();

    expect((await outing.editOuting(LES_VANS)).weather).toMatchObject(CORRECTION);
  },
);

test('another typed place drops the weather', async () => {
  const { editOuting, correctWeather } = await createLocatedOuting(NO_COORDINATES);
  await correctWeather();

  expect((await editOuting({ placeName: 'Saint-Hubert' })).weather).toBeNull();
});
