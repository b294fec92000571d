import type { ReactNode } from 'react';
import { MeContext, useMeQuery } from './use-me.ts';
import { TodayContext, useCurrentDay } from './use-today.ts';

/** Provides the signed-in account, and the date in its time zone. */
export function MeProvider({ children }: { children: ReactNode }): ReactNode {
  const me = useMeQuery().data;
  const today = useCurrentDay(me?.timeZone);
  return (
    <MeContext value={me}>
      <TodayContext value={today}>{children}</TodayContext>
    </MeContext>
  );
}
