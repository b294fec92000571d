import { getToday, isTimeZone, toDay, type Day } from '@kennel/domain/calendar';
import { focusManager } from '@tanstack/react-query';
import { createContext, use, useSyncExternalStore } from 'react';

const CLOCK_POLL_INTERVAL_MS = 60_000;

export const TodayContext = createContext<Day | undefined>(undefined);

/** Today in the user's time zone. It changes at midnight. */
export function useToday(): Day {
  const today = use(TodayContext);
  if (!today) throw new Error('useToday requires a signed-in route');
  return today;
}

function subscribeToClock(listener: () => void): () => void {
  const interval = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
  // Timers stop while the app is in the background.
  const unsubscribeFromFocus = focusManager.subscribe(listener);
  return () => {
    clearInterval(interval);
    unsubscribeFromFocus();
  };
}

/** The account's zone may come from another device, under a name that this one does not know. */
function getCurrentDay(timeZone: string): Day {
  return isTimeZone(timeZone) ? getToday(new Date(), timeZone) : toDay(new Date());
}

/** The value of `TodayContext`: one timer serves every row that shows a date. */
export function useCurrentDay(timeZone: string | undefined): Day | undefined {
  return useSyncExternalStore(subscribeToClock, () => timeZone && getCurrentDay(timeZone));
}
