import type { CareEntryView } from '@kennel/domain/care/views';
import type { Selectable } from 'kysely';
import type { CareEntries } from '../../db/schema.ts';

/** A null element stands for the kennel. */
export type TargetIds = (string | null)[];

export interface CareEntryRow extends Selectable<CareEntries> {
  targetIds: TargetIds;
  openTargetIds: TargetIds;
}

export const CENTS_PER_EURO = 100;

export function toEuros(cents: number | null): number | null {
  return cents === null ? null : cents / CENTS_PER_EURO;
}

function toDogIds(targetIds: TargetIds): string[] | null {
  return targetIds.every((id) => id !== null) ? targetIds : null;
}

export function toCareEntryView(row: CareEntryRow): CareEntryView {
  const { dueOn, openTargetIds } = row;
  return {
    id: row.id,
    type: row.type,
    doneOn: row.doneOn,
    nextOn: row.nextOn,
    dogIds: toDogIds(row.targetIds),
    product: row.product,
    batch: row.batch,
    cost: toEuros(row.costCents),
    quantityKg: row.quantityKg,
    restingUntil: row.restingUntil,
    notes: row.notes,
    reminder: dueOn && openTargetIds.length > 0 ? { dueOn, dogIds: toDogIds(openTargetIds) } : null,
  };
}
