import type { QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { Device } from '@/device/device.ts';
import { loadUploads } from '@/features/media/uploads/load-uploads.ts';
import type { UploadQueue } from '@/features/media/uploads/upload-queue.ts';
import { loadDraftStore } from '@/features/outings/drafts/draft-store.ts';
import type { Outbox } from '@/features/outings/drafts/outbox.ts';
import { startOutbox } from '@/features/outings/drafts/start-outbox.ts';
import { getErrorMessage } from '@/i18n/error-message.ts';
import { loadAppServices, type AppServices } from '@/lib/app-services.ts';
import { createLocalCollection } from '@/lib/local-collection.ts';
import { memoizeLoad } from '@/lib/memoize-load.ts';
import { createQueryClient } from '@/lib/query-client.ts';
import { persistQueries, restoreQueries, type CacheWriter } from '@/lib/query-persistence.ts';
import type { RetryLoop } from '@/lib/retry-loop.ts';
import type { SenderContext } from '@/lib/sender-context.ts';
import type { Session } from '@/lib/session.ts';
import { scheduleBackgroundTask } from './schedule-background-task.ts';

/** What the screens and the background task share, from sign-in to the end of the session. */
export interface AccountServices {
  session: Session;
  queryClient: QueryClient;
  cacheWriter: CacheWriter;
  outbox: Outbox;
  uploadQueue: UploadQueue;
  /** In sending order: an outing's files wait for the outing. */
  senders: RetryLoop[];
}

async function createAccountServices(
  session: Session,
  { database, sessionManager }: AppServices,
  device: Device,
): Promise<AccountServices> {
  const { accountId, api } = session;
  const queryClient = createQueryClient((error) =>
    device.showToast(getErrorMessage(error), 'error'),
  );
  const context: SenderContext = {
    api,
    device,
    queryClient,
    getCollection: (name) => createLocalCollection(database, accountId, name),
    showToast(...parameters) {
      if (AppState.currentState !== 'background') device.showToast(...parameters);
    },
  };

  const [{ uploadQueue, uploadSender }, drafts] = await Promise.all([
    loadUploads(context),
    loadDraftStore(context.getCollection('outing-drafts')),
    // An unreadable cache must not lock the user out: the queries then load from the API.
    restoreQueries(queryClient, database, accountId).catch(() => undefined),
  ]);
  const outbox = startOutbox(context, drafts, uploadQueue);
  const senders = [outbox.sender, uploadSender];
  const cacheWriter = persistQueries(queryClient, database, accountId);
  const cancelBackgroundTask = scheduleBackgroundTask(outbox, uploadQueue, device);

  // The next change is the end of this session. Writing stops before sign-out clears the cache.
  const unsubscribe = sessionManager.store.subscribe(() => {
    unsubscribe();
    cacheWriter.stop();
    senders.forEach((sender) => sender.stop());
    cancelBackgroundTask();
  });

  return { session, queryClient, cacheWriter, outbox, uploadQueue, senders };
}

export const loadAccountServices = memoizeLoad(createAccountServices);

/** Resolves to the services of the account that is signed in on this device, or to null. */
export async function loadSignedInServices(device: Device): Promise<AccountServices | null> {
  const appServices = await loadAppServices(device);
  await appServices.sessionManager.restoreSession();
  const { session } = appServices.sessionManager.store.getState();
  return session && loadAccountServices(session, appServices, device);
}
