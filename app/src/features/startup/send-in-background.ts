import { onlineManager } from '@tanstack/react-query';
import type { Device } from '@/device/device.ts';
import { loadSignedInServices } from './account-services.ts';

/** Makes one attempt to send what is queued, with the services of the running app if there is one. */
export async function sendInBackground(device: Device): Promise<void> {
  const services = await loadSignedInServices(device);
  if (!services) return;

  // The system found a network, which a suspended app may not have been told yet.
  onlineManager.setOnline(true);
  for (const sender of services.senders) await sender.run();
  await services.cacheWriter.flush();
}
