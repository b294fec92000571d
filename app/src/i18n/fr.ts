import { accounts } from './fr/accounts.ts';
import { breeding } from './fr/breeding.ts';
import { care } from './fr/care.ts';
import { common } from './fr/common.ts';
import { dogs } from './fr/dogs.ts';
import { errors } from './fr/errors.ts';
import { media } from './fr/media.ts';
import { meets } from './fr/meets.ts';
import { notifications } from './fr/notifications.ts';
import { outings } from './fr/outings.ts';
import { pedigree } from './fr/pedigree.ts';
import { places } from './fr/places.ts';
import { results } from './fr/results.ts';
import { seasons } from './fr/seasons.ts';
import { social } from './fr/social.ts';
import { teams } from './fr/teams.ts';
import { transfer } from './fr/transfer.ts';

export const fr = {
  accounts,
  breeding,
  care,
  common,
  dogs,
  errors,
  media,
  meets,
  notifications,
  outings,
  pedigree,
  places,
  results,
  seasons,
  social,
  teams,
  transfer,
};
