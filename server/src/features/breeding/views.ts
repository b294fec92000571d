import { findMissedHeat, getHeatStarts, predictNextHeat } from '@kennel/domain/breeding/heats';
import { computePeriods, getAlerts } from '@kennel/domain/breeding/periods';
import type { BreedingEventView, BreedingView } from '@kennel/domain/breeding/views';
import type { Selectable } from 'kysely';
import type { BreedingSettings } from '../../db/schema.ts';

export function toBreedingView(
  events: BreedingEventView[],
  settings: Selectable<BreedingSettings> | undefined,
): BreedingView {
  const periods = computePeriods(events);
  const heatStarts = getHeatStarts(events);
  return {
    events,
    bands: periods.map(({ kind, from, to }) => ({ kind, from, to })),
    alerts: getAlerts(periods),
    nextHeat: predictNextHeat(heatStarts),
    missedHeat: findMissedHeat(heatStarts, settings?.heatsCheckedUntil ?? null),
    isMuted: settings?.isMuted ?? false,
  };
}
