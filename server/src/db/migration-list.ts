import { accountsMigration } from './migrations/0001-accounts.ts';
import { placesMigration } from './migrations/0002-places.ts';
import { dogsMigration } from './migrations/0003-dogs.ts';
import { teamsMigration } from './migrations/0004-teams.ts';
import { outingsMigration } from './migrations/0005-outings.ts';
import { mediaMigration } from './migrations/0006-media.ts';
import { meetsMigration } from './migrations/0007-meets.ts';
import { socialMigration } from './migrations/0008-social.ts';
import { notificationsMigration } from './migrations/0009-notifications.ts';
import { pedigreeMigration } from './migrations/0010-pedigree.ts';
import { resultsMigration } from './migrations/0011-results.ts';
import { careMigration } from './migrations/0012-care.ts';
import { breedingMigration } from './migrations/0013-breeding.ts';

/** Applied in name order. A released migration is never edited: add another. */
export const MIGRATIONS: Record<string, string> = {
  '0001-accounts': accountsMigration,
  '0002-places': placesMigration,
  '0003-dogs': dogsMigration,
  '0004-teams': teamsMigration,
  '0005-outings': outingsMigration,
  '0006-media': mediaMigration,
  '0007-meets': meetsMigration,
  '0008-social': socialMigration,
  '0009-notifications': notificationsMigration,
  '0010-pedigree': pedigreeMigration,
  '0011-results': resultsMigration,
  '0012-care': careMigration,
  '0013-breeding': breedingMigration,
};
