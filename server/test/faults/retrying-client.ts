import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { addDays, getToday } from '@kennel/domain/calendar';
import { range } from 'es-toolkit';
import { createDog } from '../support/dogs.ts';
import { registerDevice } from '../support/notifications.ts';
import { LES_VANS } from '../support/outings.ts';
import { signUp } from './accounts.ts';

const DOG_COUNT = 5;
const RETRY_DELAY_MS = 50;
export const NO_RESPONSE = { status: 0, body: null };

/** A hunter's phone: it makes each record's id, and repeats the request until it is acknowledged. */
export async function createRetryingClient(getOrigin: () => string) {
  const api = await signUp(getOrigin);
  const today = getToday(new Date(), (await api.ok.get('/me')).timeZone);
  const dogs = await Promise.all(range(DOG_COUNT).map(() => createDog(api)));
  await registerDevice(api);
  const outingsById = new Map<string, object>();
  const careEntryIds: string[] = [];
  const retriedStatuses: number[] = [];

  async function putUntilAcknowledged(path: string, record: object) {
    for (;;) {
      const { status, body } = await api.put(path, record).catch(() => NO_RESPONSE);
      if (status === 200) return;
      if (status !== NO_RESPONSE.status && status < 500) {
        throw new Error(`PUT ${path} returned ${status}: ${JSON.stringify(body)}`);
      }
      retriedStatuses.push(status);
      await setTimeout(RETRY_DELAY_MS);
    }
  }

  async function saveOuting() {
    const id = randomUUID();
    const outing = {
      ...LES_VANS,
      date: today,
      story: `Outing ${id}`,
      dogs: dogs.map((dog, index) => ({ dogId: dog.id, score: (outingsById.size + index) % 6 })),
      bag: [
        { species: 'wild_boar', count: outingsById.size },
        { species: 'fox', count: 1 },
      ],
    };
    await putUntilAcknowledged(`/outings/${id}`, outing);
    outingsById.set(id, outing);
  }

  /** A vet visit, since it replaces no earlier reminder. */
  async function saveCareDueToday() {
    const id = randomUUID();
    await putUntilAcknowledged(`/care/${id}`, {
      type: 'vet',
      dogIds: dogs.map((dog) => dog.id),
      doneOn: addDays(today, -30),
      nextOn: today,
    });
    careEntryIds.push(id);
  }

  return { api, outingsById, careEntryIds, retriedStatuses, saveOuting, saveCareDueToday };
}

export type RetryingClient = Awaited<ReturnType<typeof createRetryingClient>>;
