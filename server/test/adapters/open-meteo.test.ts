import { createServer, type ServerResponse } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { createOpenMeteoSource } from '../../adapters/open-meteo.ts';
import { listenOnLoopback } from '../support/listen.ts';

const query = {
  lat: 44.40512,
  lon: 4.13178,
  from: new Date('2027-01-05T08:00Z'),
  to: new Date('2027-01-05T10:00Z'),
};
const hourly = {
  time: ['07', '08', '09', '10', '11'].map((hour) => `2027-01-05T${hour}:00`),
  temperature_2m: [-20, 1, null, 4, 30],
  weather_code: [95, 61, 63, 3, 95],
  wind_speed_10m: [90, 10, 12, 17, 90],
};

async function startService(respond: (response: ServerResponse) => void, options = {}) {
  const requests: Record<string, string>[] = [];
  const server = createServer((request, response) => {
    const url = new URL(String(request.url), 'http://127.0.0.1');
    requests.push({ path: url.pathname, ...Object.fromEntries(url.searchParams) });
    respond(response);
  });
  onTestFinished(() => server.close().closeAllConnections());
  const baseUrl = `http://127.0.0.1:${await listenOnLoopback(server)}`;
  return { requests, source: createOpenMeteoSource({ baseUrl, ...options }) };
}

const respondWithHours =
  (overrides = {}) =>
  (response: ServerResponse) =>
    response.end(JSON.stringify({ hourly: { ...hourly, ...overrides } }));

test('the weather summarises the hours of the outing and skips null values', async () => {
  const { source } = await startService(respondWithHours());

  expect(await source.getWeather(query)).toEqual({
    tempC: 2.5,
    windKph: 13,
    condition: 'rain',
    source: 'open-meteo',
  });
});

test('an outing between two full hours takes the nearest one', async () => {
  const { source } = await startService(respondWithHours());

  const weather = await source.getWeather({
    ...query,
    from: new Date('2027-01-05T10:05Z'),
    to: new Date('2027-01-05T10:20Z'),
  });

  expect(weather).toMatchObject({ tempC: 4, condition: 'overcast' });
});

test('the request is in GMT, with coordinates rounded to two decimals', async () => {
  const { source, requests } = await startService(respondWithHours(), { apiKey: 'key' });

  await source.getWeather({ ...query, from: new Date('2027-01-04T23:00Z') });

  expect(requests).toMatchObject([
    {
      path: '/v1/forecast',
      latitude: '44.41',
      longitude: '4.13',
      start_date: '2027-01-04',
      end_date: '2027-01-05',
      timezone: 'GMT',
      apikey: 'key',
    },
  ]);
});

test('hours with only null values are an error', async () => {
  const { source } = await startService(
    respondWithHours({ temperature_2m: [1, null, null, null, 1] }),
  );

  await expect(source.getWeather(query)).rejects.toThrow('no temperature_2m');
});

test.each([400, 429, 503])('status %i is an error', async (status) => {
  const { source } = await startService((response) =>
    response.writeHead(status).end('{"error":true}'),
  );

  await expect(source.getWeather(query)).rejects.toThrow(`status ${status}`);
});

test('a service that never responds times out', async () => {
  const { source } = await startService(() => {}, { timeoutMs: 50 });

  await expect(source.getWeather(query)).rejects.toMatchObject({ name: 'TimeoutError' });
});
