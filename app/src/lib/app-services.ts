import { createContext, use } from 'react';
import type { LocalDatabase } from '@/device/database.ts';
import type { Device } from '@/device/device.ts';
import { createDeferredDatabase } from './deferred-database.ts';
import { createLanguageStore, type LanguageStore } from './language-preference.ts';
import { migrateLocalDatabase } from './local-schema.ts';
import { connectQueryManagers } from './query-client.ts';
import { createSessionManager, type SessionManager } from './session.ts';

export interface AppServices {
  database: LocalDatabase;
  sessionManager: SessionManager;
  languageStore: LanguageStore;
}

export const AppServicesContext = createContext<AppServices | null>(null);

async function prepareDatabase(database: LocalDatabase, device: Device): Promise<LocalDatabase> {
  if (await device.shouldDeferDatabase()) return createDeferredDatabase(database);
  await migrateLocalDatabase(database);
  return database;
}

/** Reads only the device, so the app starts without a network. */
export async function createAppServices(
  unmigratedDatabase: LocalDatabase,
  device: Device,
): Promise<AppServices> {
  device.registerServiceWorker();
  connectQueryManagers(device);
  const database = await prepareDatabase(unmigratedDatabase, device);
  return {
    database,
    sessionManager: await createSessionManager(database, device),
    languageStore: await createLanguageStore(database, device),
  };
}

export function useAppServices(): AppServices {
  const services = use(AppServicesContext);
  if (!services) throw new Error('useAppServices requires an AppServicesContext provider');
  return services;
}
