import { randomUUID } from 'node:crypto';
import { savePlace } from '../../src/features/places/saved-places.ts';
import type { SampleContext } from './context.ts';

export async function addSamplePlaces({ caller }: SampleContext): Promise<void> {
  await savePlace(caller, randomUUID(), {
    name: 'Païolive',
    commune: 'Les Vans',
    department: '07',
    lat: 44.4039,
    lon: 4.1316,
  });
}
