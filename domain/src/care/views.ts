import type { Day } from '../calendar.ts';
import type { CareType } from './care-types.ts';

/** The last use of a product, or of a type with no product. */
export interface CareSuggestionView {
  type: CareType;
  product: string | null;
  doneOn: Day;
  nextOn: Day | null;
}

export interface Reminder {
  /** `nextOn`, unless the reminder was postponed. */
  dueOn: Day;
  /** The dogs for which it is still open, or null for the kennel. */
  dogIds: string[] | null;
}

export interface CareEntryView extends CareSuggestionView {
  id: string;
  /** Null for the kennel. */
  dogIds: string[] | null;
  batch: string | null;
  /** In euros, for the whole entry. */
  cost: number | null;
  quantityKg: number | null;
  restingUntil: Day | null;
  notes: string | null;
  /** Null when none was set, or when it was dismissed or replaced. */
  reminder: Reminder | null;
}

export interface CareReminderView extends CareEntryView {
  reminder: Reminder;
}

export function hasReminder(entry: CareEntryView): entry is CareReminderView {
  return entry.reminder !== null;
}
