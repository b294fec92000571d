import { randomUUID } from 'node:crypto';
import { addDays, addMonths } from '@kennel/domain/calendar';
import type { CareInput } from '@kennel/domain/care/schemas';
import { saveEntry } from '../../src/features/care/save-entry.ts';
import type { SampleContext } from './context.ts';

export async function addSampleCare({ caller, today }: SampleContext): Promise<void> {
  const dogs = await caller.db
    .selectFrom('dogs')
    .select(['id', 'name'])
    .where('ownerId', '=', caller.viewerId)
    .execute();
  const packIds = dogs.map(({ id }) => id);

  function getDogIds(...names: string[]): string[] {
    return dogs.filter(({ name }) => names.includes(name)).map(({ id }) => id);
  }

  function getDates(
    daysUntilDue: number,
    intervalMonths: number,
  ): Pick<CareInput, 'doneOn' | 'nextOn'> {
    const doneOn = addMonths(addDays(today, daysUntilDue), -intervalMonths);
    return { doneOn, nextOn: addMonths(doneOn, intervalMonths) };
  }

  const entries: CareInput[] = [
    { type: 'deworm', dogIds: packIds, product: 'Drontal', cost: 96, ...getDates(-92, 3) },
    { type: 'deworm', dogIds: packIds, product: 'Milbemax', cost: 104, ...getDates(0, 3) },
    { type: 'vaccine', dogIds: packIds, product: 'CHPPiL', batch: 'A214C01', ...getDates(140, 12) },
    { type: 'vaccine', dogIds: getDogIds('Ulysse'), product: 'Rage', ...getDates(-3, 12) },
    { type: 'antiparasitic', dogIds: getDogIds('Sonate', 'Vénus'), ...getDates(38, 3) },
    { type: 'disinfection', ...getDates(2, 1) },
    { type: 'food', quantityKg: 120, cost: 186, ...getDates(-6, 1) },
    { type: 'food', quantityKg: 120, cost: 192, ...getDates(25, 1) },
    {
      type: 'vet',
      dogIds: getDogIds('Ulysse'),
      doneOn: addDays(today, -2),
      nextOn: addDays(today, 10),
      restingUntil: addDays(today, 12),
      product: 'Suture',
      cost: 85,
      notes: 'Décousu à l’épaule, six points. Fils à retirer dans douze jours.',
    },
  ];
  for (const entry of entries) await saveEntry(caller, randomUUID(), entry);
}
