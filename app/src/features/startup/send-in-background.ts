import { onlineManager } from '@tanstack/react-query';
import type { Device } from '@/device/device.ts';
import { loadAppServices } from '@/lib/app-services.ts';
import { loadAccountServices } from './account-services.ts';

/** Makes one attempt to send what is queued, with the services of the running app if there is one. */
export async function sendInBackground(device: Device): Promise<void> {
  const appServices = await loadAppServices(device);
  await appServices.sessionManager.restoreSession();
  const { session } = appServices.sessionManager.store.getState();
  if (!session) return;

  const { senders, cacheWriter } = await loadAccountServices(session, appServices, device);
  // The system found a network, which a suspended app may not have been told yet.
  onlineManager.setOnline(true);
  for (const sender of senders) await sender.run();
  await cacheWriter.flush();
}
