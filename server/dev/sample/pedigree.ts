import { setSlot } from '../../src/features/pedigree/edit-slots.ts';
import type { SampleContext } from './context.ts';
import { createStudbookNumber, findSampleDogId } from './dogs.ts';

/** Tambour's slots from 2 on. */
const ANCESTOR_NAMES = [
  'Nuance de la Combe',
  'Hardi du Bois Noir',
  'Idylle des Garrigues',
  'Javelot de la Combe',
  'Harmonie',
  'Clairon du Bois Noir',
  'Diane du Serre Long',
  'Éclair des Garrigues',
  'Fanfare du Val Profond',
  'Fracas',
  'Gavotte de la Combe',
];

/** Tambour and Tempête are half siblings by Mistral. */
export async function addSamplePedigrees({ caller }: SampleContext): Promise<void> {
  const sireId = await findSampleDogId(caller, 'Mistral');
  const maleId = await findSampleDogId(caller, 'Tambour');
  const femaleId = await findSampleDogId(caller, 'Tempête');
  for (const id of [maleId, femaleId]) await setSlot(caller, { id, slot: 1 }, { dogId: sireId });
  await setSlot(caller, { id: femaleId, slot: 2 }, { name: 'Ombrelle du Val Profond' });
  for (const [index, name] of ANCESTOR_NAMES.entries()) {
    const studbookNo = createStudbookNumber();
    await setSlot(caller, { id: maleId, slot: index + 2 }, { name, studbookNo });
  }
}
