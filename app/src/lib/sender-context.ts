import type { QueryClient } from '@tanstack/react-query';
import type { Device } from '@/device/device.ts';
import type { ApiClient } from './api.ts';
import type { LocalCollection } from './local-collection.ts';

/** What the outbox and the upload queue need from an account. They also run with no screen. */
export interface SenderContext {
  api: ApiClient;
  device: Device;
  queryClient: QueryClient;
  /** The account's values under `name`. They survive restarts and sign-out. */
  getCollection: <Value>(name: string) => LocalCollection<Value>;
  /** Does nothing in the background, where Android would show the toast over another app. */
  showToast: Device['showToast'];
}
