import { focusManager } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { create } from 'zustand';
import type { LocalDatabase } from '@/device/database.ts';
import type { Device } from '@/device/device.ts';
import { createDeferredDatabase } from './deferred-database.ts';
import {
  applyLanguagePreference,
  createLanguageStore,
  type LanguageStore,
} from './language-preference.ts';
import { migrateLocalDatabase } from './local-schema.ts';
import { memoizeLoad } from './memoize-load.ts';
import { connectQueryManagers } from './query-client.ts';
import { createSessionManager, type SessionManager } from './session.ts';

export interface AppServices {
  database: LocalDatabase;
  sessionManager: SessionManager;
  languageStore: LanguageStore;
}

export const AppServicesContext = createContext<AppServices | null>(null);

/** `takeOver` is set once another browser tab is found to have the database open. */
export const useDatabaseLock = create<{ takeOver?: () => void }>(() => ({}));

async function prepareDatabase(database: LocalDatabase, device: Device): Promise<LocalDatabase> {
  if (await device.shouldDeferDatabase()) return createDeferredDatabase(database);
  await migrateLocalDatabase(database);
  return database;
}

async function createAppServices(device: Device): Promise<AppServices> {
  // The stored preference is in the database, which may stay locked or fail to open.
  applyLanguagePreference('device', device);
  const unmigratedDatabase = await device.openDatabase((takeOver) =>
    useDatabaseLock.setState({ takeOver }),
  );
  device.registerServiceWorker();
  connectQueryManagers(device);
  const database = await prepareDatabase(unmigratedDatabase, device);
  const sessionManager = await createSessionManager(database, device);
  focusManager.subscribe(() => void sessionManager.restoreSession());
  return { database, sessionManager, languageStore: await createLanguageStore(database, device) };
}

/**
 * Reads only the device, so the app starts without a network. The screens and the background task
 * share the result: two copies of a session would revoke each other's refresh token.
 */
export const loadAppServices = memoizeLoad(createAppServices);

export function useAppServices(): AppServices {
  const services = use(AppServicesContext);
  if (!services) throw new Error('useAppServices requires an AppServicesContext provider');
  return services;
}
