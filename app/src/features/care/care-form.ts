import type { Day } from '@kennel/domain/calendar';
import type { CareType } from '@kennel/domain/care/care-types';
import { addInterval, getInterval } from '@kennel/domain/care/intervals';
import type { CareInput } from '@kennel/domain/care/schemas';
import type { CareEntryView } from '@kennel/domain/care/views';
import type { SchemaForm } from '@/ui/form/use-schema-form.ts';

export type CareForm = SchemaForm<CareInput, CareInput>;

export function isKennelType(type: CareType): boolean {
  return type === 'disinfection' || type === 'food';
}

export function getNewValues(dogIds: string[] | null, today: Day): CareInput {
  return {
    type: dogIds ? 'deworm' : 'disinfection',
    dogIds,
    doneOn: today,
    nextOn: null,
    product: '',
    batch: '',
    cost: null,
    quantityKg: null,
    restingUntil: null,
    notes: '',
  };
}

export function getEditValues({ id, reminder, ...values }: CareEntryView): CareInput {
  return values;
}

/** The same care today, with the same interval. Batch, cost and notes belong to one occasion. */
export function getRepeatValues(entry: CareEntryView, today: Day, dogId?: string): CareInput {
  const interval = getInterval(entry.doneOn, entry.nextOn);
  return {
    ...getNewValues(dogId ? [dogId] : (entry.reminder ?? entry).dogIds, today),
    type: entry.type,
    product: entry.product,
    quantityKg: entry.quantityKg,
    nextOn: interval && addInterval(today, interval),
    repeatedEntryId: entry.id,
  };
}
