import type { OutingContent } from '@kennel/domain/outings/content';
import type { WeatherInput } from '@kennel/domain/outings/schemas';
import { canGetWeather } from '@kennel/domain/outings/weather-rules';
import { requireOuting } from '../../access/outings.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { enqueueJob } from '../../jobs/job.ts';
import type { Caller } from '../../services.ts';
import { fetchWeatherJob } from './jobs.ts';

/** Queues the weather job. Returns false for an outing that is too old or has no coordinates. */
export async function requestWeather(
  { db, today }: Caller,
  outingId: string,
  content: OutingContent,
): Promise<boolean> {
  if (!canGetWeather(content, today)) return false;
  await enqueueJob(db, fetchWeatherJob, { outingId }, { jobKey: `weather:${outingId}` });
  return true;
}

/** Ends `weatherPending`, so that a running job discards its result. The revision is unchanged. */
export async function correctWeather(
  { db, viewerId }: Caller,
  outingId: string,
  input: WeatherInput,
): Promise<void> {
  const { status } = await requireOuting(db, viewerId, outingId, 'edit');
  if (status === 'draft') throw createNotFoundError();
  await db
    .updateTable('outings')
    .set({ status: 'saved', weather: JSON.stringify({ ...input, source: 'manual' }) })
    .where('id', '=', outingId)
    .execute();
}
