import { difference, range } from 'es-toolkit';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, inject, test, vi } from 'vitest';
import { announceRemindersJob } from '../../src/features/notifications/announce-reminders.ts';
import { enqueueJob } from '../../src/jobs/job.ts';
import { retryFailedJobs } from '../support/retry-jobs.ts';
import { startCluster } from './cluster.ts';
import { createInstallation } from './installation.ts';
import { listQueuedReminders, startReminderAudit } from './reminder-audit.ts';
import { createRetryingClient, NO_RESPONSE, type RetryingClient } from './retrying-client.ts';

const CLIENT_COUNT = 20;
const OUTINGS_PER_FAULT = 100;
const OUTING_COUNT = inject('outingCount');

const installation = await createInstallation();
const { db, outside } = installation;
let cluster: Awaited<ReturnType<typeof startCluster>>;
let clients: RetryingClient[];

/** Every client saves outings and one due reminder. `injectFault` starts halfway through. */
async function runRound(injectFault: () => Promise<void>) {
  const outingsPerClient = OUTINGS_PER_FAULT / CLIENT_COUNT;
  let savedCount = 0;
  let recovery: Promise<void> | undefined;

  async function runClient(client: RetryingClient, clientIndex: number) {
    for (const outingIndex of range(outingsPerClient)) {
      if (outingIndex === clientIndex % outingsPerClient) {
        await client.saveCareDueToday();
        // The schedule's runs are five minutes apart. These overlap each other and the fault.
        await enqueueJob(db, announceRemindersJob, {});
      }
      await client.saveOuting();
      savedCount += 1;
      if (savedCount === OUTINGS_PER_FAULT / 2) recovery = injectFault();
    }
  }

  await Promise.all(clients.map(runClient));
  await recovery;
}

async function expectNoUnfinishedJob() {
  await retryFailedJobs(db);
  const { rows } = await sql`
    select task_identifier from graphile_worker.jobs
    where run_at <= now() or attempts > 0`.execute(db);
  expect(rows).toEqual([]);
}

beforeAll(async () => {
  cluster = await startCluster(installation);
  await startReminderAudit(db);
  clients = await Promise.all(
    range(CLIENT_COUNT).map(() => createRetryingClient(cluster.getOrigin)),
  );

  const cycleCount = OUTING_COUNT / OUTINGS_PER_FAULT / cluster.faults.length;
  for (const fault of range(cycleCount).flatMap(() => cluster.faults)) await runRound(fault);
  await vi.waitFor(expectNoUnfinishedJob, { timeout: 120_000, interval: 200 });
});

afterAll(async () => {
  await installation.remove();
  cluster.stop();
});

test('the faults reach the clients as lost responses and 503s, never as 500s', () => {
  const statuses = clients.flatMap((client) => client.retriedStatuses);

  expect(statuses).toContain(NO_RESPONSE.status);
  expect(difference(statuses, [NO_RESPONSE.status, 503])).toEqual([]);
});

test(`each of the ${OUTING_COUNT} acknowledged outings exists exactly once`, async () => {
  const outings = await db.selectFrom('outings').select('id').execute();

  const acknowledgedIds = clients.flatMap((client) => [...client.outingsById.keys()]);
  expect(acknowledgedIds).toHaveLength(OUTING_COUNT);
  expect(outings.map(({ id }) => id).sort()).toEqual(acknowledgedIds.sort());
});

test('every outing is whole, at its first revision, and has its weather', async () => {
  async function checkOutings({ api, outingsById }: RetryingClient) {
    for (const [id, outing] of outingsById) {
      expect(await api.ok.get(`/outings/${id}`)).toMatchObject({
        ...outing,
        revision: 1,
        bestDogId: expect.any(String),
        weather: { source: 'open-meteo' },
      });
    }
  }

  await Promise.all(clients.map(checkOutings));
});

test('every due reminder is queued exactly once', async () => {
  const queuedReminders = await listQueuedReminders(db);

  expect(queuedReminders.map(({ careEntryId }) => careEntryId).sort()).toEqual(
    clients.flatMap((client) => client.careEntryIds).sort(),
  );
});

test('every queued reminder reaches the push service', async () => {
  const queuedIds = (await listQueuedReminders(db)).map(({ notificationId }) => notificationId);

  const pushedIds = outside.pushServer.acceptedMessages.map(({ data }) => data.notificationId);
  expect(difference(queuedIds, pushedIds)).toEqual([]);
});

test('no server exits by itself', async () => {
  const exits = await installation.killServers();

  expect(exits.filter(({ signal }) => signal !== 'SIGKILL')).toEqual([]);
});
