import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useAppServices } from './app-services.ts';
import { persistQueries, restoreQueries } from './query-persistence.ts';
import { QueryProvider } from './query-provider.tsx';
import { SessionContext, useSession } from './session-context.ts';
import type { Session } from './session.ts';
import { MeContext, useMeQuery } from './use-me.ts';
import { TodayContext, useCurrentDay } from './use-today.ts';

interface Props {
  children: ReactNode;
}

function OfflineCacheGate({ children }: Props): ReactNode {
  const queryClient = useQueryClient();
  const { database, sessionManager } = useAppServices();
  const { accountId } = useSession();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    // An unreadable cache must not lock the user out: the queries then load from the API.
    void restoreQueries(queryClient, database, accountId).finally(() => setIsRestored(true));
    const stopPersisting = persistQueries(queryClient, database, accountId);
    // Sign-out clears the stored queries before React unmounts this, so writing must stop at once.
    const unsubscribeFromSession = sessionManager.store.subscribe(stopPersisting);
    return () => {
      unsubscribeFromSession();
      stopPersisting();
    };
  }, [queryClient, database, sessionManager, accountId]);

  return isRestored ? children : null;
}

function MeProvider({ children }: Props): ReactNode {
  const me = useMeQuery().data;
  const today = useCurrentDay(me?.timeZone);
  return (
    <MeContext value={me}>
      <TodayContext value={today}>{children}</TodayContext>
    </MeContext>
  );
}

/** Provides the account's API client, its own query cache, the account itself and its date. */
export function SessionProvider({ session, children }: Props & { session: Session }): ReactNode {
  return (
    <SessionContext key={session.accountId} value={session}>
      <QueryProvider>
        <OfflineCacheGate>
          <MeProvider>{children}</MeProvider>
        </OfflineCacheGate>
      </QueryProvider>
    </SessionContext>
  );
}
