import { accounts } from './en/accounts.ts';
import { breeding } from './en/breeding.ts';
import { care } from './en/care.ts';
import { common } from './en/common.ts';
import { dogs } from './en/dogs.ts';
import { errors } from './en/errors.ts';
import { media } from './en/media.ts';
import { meets } from './en/meets.ts';
import { notifications } from './en/notifications.ts';
import { outings } from './en/outings.ts';
import { pedigree } from './en/pedigree.ts';
import { places } from './en/places.ts';
import { results } from './en/results.ts';
import { seasons } from './en/seasons.ts';
import { social } from './en/social.ts';
import { teams } from './en/teams.ts';
import { transfer } from './en/transfer.ts';

export const en = {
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
