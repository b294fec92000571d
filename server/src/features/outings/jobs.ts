import { getToday } from '@kennel/domain/calendar';
import { canGetWeather, getWeatherHours } from '@kennel/domain/outings/weather-rules';
import type { Weather } from '@kennel/domain/weather';
import { toInstant } from '@kennel/domain/zoned-time';
import type { Selectable } from 'kysely';
import type { Outings } from '../../db/schema.ts';
import type { Job } from '../../jobs/job.ts';
import type { Services } from '../../services.ts';
import { hasEstimatedPosition } from '../places/estimated-position.ts';

async function fetchWeather(
  { weatherSource, clock }: Services,
  { date, startTime, endTime, timeZone, lat, lon }: Selectable<Outings>,
): Promise<Weather | null> {
  const today = getToday(clock.now(), timeZone);
  if (lat === null || lon === null || !canGetWeather({ date, lat }, today)) return null;
  const { from, to } = getWeatherHours(startTime, endTime);
  return weatherSource.getWeather({
    lat,
    lon,
    from: toInstant(date, from, timeZone),
    to: toInstant(date, to, timeZone),
  });
}

export const fetchWeatherJob: Job<{ outingId: string }> = {
  name: 'fetch-weather',
  outsideService: 'weather',
  // Spans about ten days, so that a last attempt finds the outing too old and ends `weatherPending`.
  maxAttempts: 50,
  async run(services, { outingId }) {
    const { db } = services;
    const outing = await db
      .selectFrom('outings')
      .selectAll()
      .where('id', '=', outingId)
      .where('status', '=', 'weatherPending')
      .executeTakeFirst();
    if (!outing) return;

    let weather = await fetchWeather(services, outing);
    if (weather?.source === 'open-meteo' && (await hasEstimatedPosition(services, outing))) {
      weather = { ...weather, approximate: true };
    }
    // Matches no row if the outing was edited, or its weather corrected, during the fetch.
    await db
      .updateTable('outings')
      .set({ status: 'saved', weather: weather && JSON.stringify(weather) })
      .where('id', '=', outingId)
      .where('status', '=', 'weatherPending')
      .where('date', '=', outing.date)
      .where('startTime', 'is not distinct from', outing.startTime)
      .where('endTime', 'is not distinct from', outing.endTime)
      .where('lat', '=', outing.lat)
      .where('lon', '=', outing.lon)
      .execute();
  },
};

export const outingJobs: Job[] = [fetchWeatherJob];
