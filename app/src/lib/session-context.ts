import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { ApiClient } from './api.ts';
import { useAppServices } from './app-services.ts';
import type { Session } from './session.ts';

export const SessionContext = createContext<Session | null>(null);

/** The current session, on screens that are also reachable signed out. */
export function useOptionalSession(): Session | null {
  return useStore(useAppServices().sessionManager.store, (state) => state.session);
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires a signed-in route');
  return session;
}

export function useApi(): ApiClient {
  return useSession().api;
}
