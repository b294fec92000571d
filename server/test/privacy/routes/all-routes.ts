import type { RouteCases } from '../harness/route-case.ts';
import { accountCases } from './accounts.ts';
import { breedingCases } from './breeding.ts';
import { careCases } from './care.ts';
import { dogCases } from './dogs.ts';
import { mediaCases } from './media.ts';
import { meetCases } from './meets.ts';
import { notificationCases } from './notifications.ts';
import { outingCases } from './outings.ts';
import { pedigreeCases } from './pedigree.ts';
import { placeCases } from './places.ts';
import { removalCases } from './removal.ts';
import { resultCases } from './results.ts';
import { seasonCases } from './seasons.ts';
import { socialCases } from './social.ts';
import { teamCases } from './teams.ts';
import { transferCases } from './transfer.ts';

export const ROUTE_CASES: RouteCases = {
  ...accountCases,
  ...placeCases,
  ...notificationCases,
  ...mediaCases,
  ...dogCases,
  ...pedigreeCases,
  ...resultCases,
  ...careCases,
  ...breedingCases,
  ...teamCases,
  ...outingCases,
  ...meetCases,
  ...socialCases,
  ...seasonCases,
  ...transferCases,
  ...removalCases,
};
