import { addSampleBreeding } from './breeding.ts';
import { addSampleCare } from './care.ts';
import type { SampleContext } from './context.ts';
import { addSampleDogs } from './dogs.ts';
import { addSampleOutings } from './outings.ts';
import { addSamplePedigrees } from './pedigree.ts';
import { addSamplePlaces } from './places.ts';
import { addSampleResults } from './results.ts';
import { addSampleSocial } from './social.ts';
import { addSampleTeam } from './teams.ts';

/** Adds everything except media. Each step reads the rows of the earlier ones. */
export async function addSampleRecords(context: SampleContext): Promise<void> {
  await addSamplePlaces(context);
  await addSampleDogs(context);
  await addSamplePedigrees(context);
  await addSampleResults(context);
  await addSampleBreeding(context);
  await addSampleCare(context);
  await addSampleTeam(context);
  await addSampleOutings(context);
  await addSampleSocial(context);
}
