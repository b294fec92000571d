import { randomUUID } from 'node:crypto';
import { addDays } from '@kennel/domain/calendar';
import type { ResultInput } from '@kennel/domain/results/schemas';
import { saveResult } from '../../src/features/results/service.ts';
import type { SampleContext } from './context.ts';
import { findSampleDogId } from './dogs.ts';

const RESULTS: (Omit<ResultInput, 'date'> & { dogName: string; daysAgo: number })[] = [
  {
    dogName: 'Tambour',
    daysAgo: 300,
    kind: 'hunt_trial',
    event: 'Brevet sur sanglier de Villefort',
    points: 165,
    placing: 1,
    grade: 'Excellent',
    judgeNotes: 'Rapproche avec méthode sur une voie de la nuit. Très belle tenue au ferme.',
  },
  {
    dogName: 'Tambour',
    daysAgo: 580,
    kind: 'conformation',
    event: 'Exposition régionale de Valence',
    grade: 'Très bon',
    judgeNotes: 'Bon type, poil dur, dos un peu long.',
  },
  {
    dogName: 'Tzigane',
    daysAgo: 320,
    kind: 'competition',
    event: 'Concours sur lièvre',
    placing: 3,
  },
];

export async function addSampleResults({ caller, today }: SampleContext): Promise<void> {
  for (const { dogName, daysAgo, ...result } of RESULTS) {
    const dogId = await findSampleDogId(caller, dogName);
    await saveResult(caller, dogId, randomUUID(), { ...result, date: addDays(today, -daysAgo) });
  }
}
