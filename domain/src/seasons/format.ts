import type { NumberFormat } from '../number-format.ts';
import type { PlaceTotals } from './views.ts';

/** "4.6", or a dash when nothing was scored. */
export function formatMeanScore({ formatNumber }: NumberFormat, meanScore: number | null): string {
  return meanScore === null ? '–' : formatNumber(meanScore, 1);
}

/** "Païolive (Les Vans, 07)" */
export function formatPlace({ name, commune, department }: PlaceTotals): string {
  const location = [commune !== name && commune, department].filter(Boolean).join(', ');
  return location ? `${name} (${location})` : name;
}
