import type { Weather, WeatherCondition } from '@kennel/domain/weather';
import { type } from 'arktype';
import { mean, round } from 'es-toolkit';
import { LoggableError } from '../src/logger.ts';
import type { WeatherQuery, WeatherSource } from '../src/ports.ts';

interface OpenMeteoOptions {
  baseUrl: string;
  /** For the paid host. */
  apiKey?: string;
  timeoutMs?: number;
}

const HALF_HOUR_MS = 30 * 60_000;

/** WMO weather codes, from the mildest condition to the most severe. */
const CONDITION_CODES: [WeatherCondition, number[]][] = [
  ['clear', [0, 1]],
  ['partly_cloudy', [2]],
  ['overcast', [3]],
  ['fog', [45, 48]],
  ['drizzle', [51, 53, 55]],
  ['showers', [80, 81, 82]],
  ['rain', [61, 63, 65]],
  ['freezing_rain', [56, 57, 66, 67]],
  ['snow', [71, 73, 75, 77, 85, 86]],
  ['thunderstorm', [95, 96, 99]],
];

const responseSchema = type({
  hourly: {
    time: 'string[]',
    temperature_2m: '(number | null)[]',
    weather_code: '(number | null)[]',
    wind_speed_10m: '(number | null)[]',
  },
});
type HourlyData = typeof responseSchema.infer.hourly;

/** Returns the most frequent condition, and the more severe of equally frequent ones. */
function findPrevailingCondition(codes: number[]): WeatherCondition {
  const { condition, hourCount } = CONDITION_CODES.map(([condition, conditionCodes]) => ({
    condition,
    hourCount: codes.filter((code) => conditionCodes.includes(code)).length,
  })).reduce((prevailing, candidate) =>
    candidate.hourCount >= prevailing.hourCount ? candidate : prevailing,
  );
  if (hourCount === 0)
    throw new LoggableError(`Open-Meteo returned unknown weather codes: ${codes.join(', ')}.`);
  return condition;
}

function summarizeHours(hourly: HourlyData, { from, to }: WeatherQuery): Weather {
  const hours = hourly.time.map((time) => new Date(`${time}Z`));
  const indexes = hours.flatMap((hour, index) => (from <= hour && hour <= to ? index : []));

  function listValues(variable: Exclude<keyof HourlyData, 'time'>): number[] {
    const values = indexes.flatMap((index) => hourly[variable][index] ?? []);
    if (values.length === 0)
      throw new LoggableError(`Open-Meteo returned no ${variable} for the requested hours.`);
    return values;
  }

  return {
    tempC: round(mean(listValues('temperature_2m')), 1),
    windKph: round(mean(listValues('wind_speed_10m')), 1),
    condition: findPrevailingCondition(listValues('weather_code')),
    source: 'open-meteo',
  };
}

function createSearchParams(
  { lat, lon, from, to }: WeatherQuery,
  apiKey?: string,
): URLSearchParams {
  return new URLSearchParams({
    // The service logs coordinates, so they are rounded to about a kilometre.
    latitude: lat.toFixed(2),
    longitude: lon.toFixed(2),
    start_date: from.toISOString().slice(0, 10),
    end_date: to.toISOString().slice(0, 10),
    // With a named zone the service applies today's offset to every date.
    timezone: 'GMT',
    hourly: 'temperature_2m,weather_code,wind_speed_10m',
    ...(apiKey && { apikey: apiKey }),
  });
}

export function createOpenMeteoSource({
  baseUrl,
  apiKey,
  timeoutMs = 10_000,
}: OpenMeteoOptions): WeatherSource {
  return {
    async getWeather(query) {
      // Widened to the nearest full hours, so that a short outing still covers one sample.
      const from = new Date(query.from.getTime() - HALF_HOUR_MS);
      const to = new Date(query.to.getTime() + HALF_HOUR_MS);
      const widenedQuery = { ...query, from, to };

      const url = new URL(`/v1/forecast?${createSearchParams(widenedQuery, apiKey)}`, baseUrl);
      const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
      if (!response.ok) {
        await response.body?.cancel();
        throw new LoggableError(`Open-Meteo responded with status ${response.status}.`);
      }
      return summarizeHours(responseSchema.assert(await response.json()).hourly, widenedQuery);
    },
  };
}
