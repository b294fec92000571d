import { randomUUID } from 'node:crypto';
import type { EventKind } from '@kennel/domain/breeding/events';
import { addDays } from '@kennel/domain/calendar';
import { saveBreedingEvent } from '../../src/features/breeding/edit-breeding.ts';
import type { SampleContext } from './context.ts';
import { findSampleDogId } from './dogs.ts';

const EVENTS: [dogName: string, kind: EventKind, daysAgo: number, sireName?: string][] = [
  ['Sonate', 'heat', 425],
  ['Sonate', 'mating', 413, 'Ravageot'],
  ['Sonate', 'whelping', 351, 'Ravageot'],
  ['Sonate', 'heat', 232],
  ['Sonate', 'heat', 51],
  ['Sonate', 'mating', 39, 'Tambour'],
  ['Tempête', 'heat', 194],
  ['Tempête', 'heat', 6],
];

export async function addSampleBreeding({ caller, today }: SampleContext): Promise<void> {
  for (const [dogName, kind, daysAgo, sireName] of EVENTS) {
    const dogId = await findSampleDogId(caller, dogName);
    const sireId = sireName ? await findSampleDogId(caller, sireName) : null;
    const date = addDays(today, -daysAgo);
    await saveBreedingEvent(caller, dogId, randomUUID(), { kind, date, sireId });
  }
}
