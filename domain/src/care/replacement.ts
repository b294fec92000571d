import { normalizeSearchText } from '../text.ts';
import type { CareInput } from './schemas.ts';
import type { CareReminderView } from './views.ts';

/**
 * For each dog, only the latest entry of a series keeps its reminder.
 * A vet visit is in no series, and neither is a vaccine that names no product.
 */
export function getSeriesKey({
  type,
  product,
}: Pick<CareInput, 'type' | 'product'>): string | null {
  if (type === 'vet') return null;
  if (type !== 'vaccine') return type;
  const productKey = normalizeSearchText(product ?? '').replace(/ /g, '');
  return productKey === '' ? null : `${type}:${productKey}`;
}

/** The open reminders that saving `input` would close, for at least one of their dogs. */
export function findReplacedReminders(
  reminders: CareReminderView[],
  input: CareInput,
): CareReminderView[] {
  const seriesKey = getSeriesKey(input);
  const targetIds = new Set(input.dogIds ?? [null]);
  return reminders.filter((entry) => {
    const isRepeated = entry.id === input.repeatedEntryId && entry.type === input.type;
    const isEarlierInSeries =
      seriesKey !== null && getSeriesKey(entry) === seriesKey && entry.doneOn <= input.doneOn;
    const sharesTarget = (entry.reminder.dogIds ?? [null]).some((id) => targetIds.has(id));
    return (isRepeated || isEarlierInSeries) && sharesTarget;
  });
}
