import { addMinutes } from 'date-fns/addMinutes';
import { chunk, differenceWith } from 'es-toolkit';
import { type Database, runInTransaction } from '../../db/database.ts';
import { enqueueJob, enqueueJobs, type Job } from '../../jobs/job.ts';
import type { PushOutcome } from '../../ports.ts';
import type { Services } from '../../services.ts';
import { type Delivery, isSameDelivery, loadPushes } from './load-pushes.ts';
import { queueMails } from './mail-delivery.ts';

// One request to the push service, so that retrying a failed job repeats no accepted push.
const PUSHES_PER_JOB = 100;
const RECEIPT_DELAY_MINUTES = 15;
// With the delay doubling from one minute, the last follow-up runs within a receipt's 24 hours.
const MAX_FOLLOW_UPS = 10;

interface Batch<Item> {
  deliveries: Item[];
  /** The resends and receipt checks that preceded this job. */
  followUpCount: number;
}

type DeliveryResult = Delivery & PushOutcome;

function pairOutcomes(deliveries: Delivery[], outcomes: PushOutcome[]): DeliveryResult[] {
  return deliveries.flatMap(({ notificationId, deviceId }, index) => {
    const outcome = outcomes[index];
    return outcome ? [{ notificationId, deviceId, ...outcome }] : [];
  });
}

/** A reminder that lost its last device goes by mail. */
async function deleteUnregisteredDevices(
  { db, clock }: Services,
  deliveries: Delivery[],
): Promise<void> {
  if (deliveries.length === 0) return;
  const deviceIds = deliveries.map((delivery) => delivery.deviceId);
  await db.deleteFrom('devices').where('id', 'in', deviceIds).execute();
  await queueMails(db, getNotificationIds(deliveries), clock.now());
}

function getNotificationIds(deliveries: Delivery[]): string[] {
  return deliveries.map((delivery) => delivery.notificationId);
}

async function handleResults(
  services: Services,
  results: DeliveryResult[],
  followUpCount: number,
): Promise<void> {
  const { db, clock, logger } = services;

  async function queueFollowUp<Item>(
    job: Job<Batch<Item>>,
    deliveries: Item[],
    minDelayMinutes: number,
  ): Promise<void> {
    if (deliveries.length === 0 || followUpCount >= MAX_FOLLOW_UPS) return;
    const runAt = addMinutes(clock.now(), Math.max(minDelayMinutes, 2 ** followUpCount));
    await enqueueJob(db, job, { deliveries, followUpCount: followUpCount + 1 }, { runAt });
  }

  const unregistered = results.filter((result) => result.status === 'unregistered');
  const retryable = results.filter((result) => result.status === 'retryable');
  const pending = results.filter((result) => result.status === 'pending');
  const failed = results.filter((result) => result.status === 'failed');

  await deleteUnregisteredDevices(services, unregistered);
  await queueFollowUp(sendPushesJob, retryable, 0);
  await queueFollowUp(checkReceiptsJob, pending, RECEIPT_DELAY_MINUTES);
  for (const { reason } of failed) logger.error({ reason }, 'push rejected');
}

export const sendPushesJob: Job<Batch<Delivery>> = {
  name: 'send-pushes',
  outsideService: 'push',
  async run(services, { deliveries, followUpCount }) {
    const pushes = await loadPushes(services.db, deliveries);
    const outcomes = await services.notifier.sendPushes(pushes);
    const unsent = differenceWith(deliveries, pushes, isSameDelivery);
    await runInTransaction(services, async (transaction) => {
      // Covers a user who signed out of their only device after the push was queued.
      await queueMails(transaction.db, getNotificationIds(unsent), transaction.clock.now());
      await handleResults(transaction, pairOutcomes(pushes, outcomes), followUpCount);
    });
  },
};

export const checkReceiptsJob: Job<Batch<Delivery & { receiptId: string }>> = {
  name: 'check-push-receipts',
  outsideService: 'push',
  async run(services, { deliveries, followUpCount }) {
    const receiptIds = deliveries.map((delivery) => delivery.receiptId);
    const outcomes = await services.notifier.getReceipts(receiptIds);
    await runInTransaction(services, (transaction) =>
      handleResults(transaction, pairOutcomes(deliveries, outcomes), followUpCount),
    );
  },
};

/** Queues each notification for every device of its user. */
export async function queuePushes(
  db: Database,
  notificationIds: string[],
  runAt: Date,
): Promise<void> {
  if (notificationIds.length === 0) return;
  const deliveries = await db
    .selectFrom('notifications')
    .innerJoin('devices', 'devices.userId', 'notifications.userId')
    .select(['notifications.id as notificationId', 'devices.id as deviceId'])
    .where('notifications.id', 'in', notificationIds)
    .execute();
  const batches = chunk(deliveries, PUSHES_PER_JOB).map((batch) => ({
    deliveries: batch,
    followUpCount: 0,
  }));
  await enqueueJobs(db, sendPushesJob, batches, runAt);
}
