import { type } from 'arktype';
import { daySchema, nameSchema, nullableNameSchema, uuidSchema } from '../fields.ts';
import { LIMITS } from '../limits.ts';
import { rejectWith } from '../validation.ts';
import { FIRST_RATED_SEASON, MAX_RATING } from './aptitudes.ts';
import { DOG_STATUSES } from './status.ts';

const sexSchema = type("'m' | 'f'");
export type Sex = typeof sexSchema.infer;

const chipSchema = type('string | null')
  .pipe((text) => text?.replace(/\s/g, '') || null)
  .narrow(
    (chip, context) =>
      chip === null || /^\d{15}$/.test(chip) || rejectWith(context, 'invalid_chip'),
  );

export const dogInputSchema = type({
  '+': 'delete',
  name: nameSchema,
  sex: sexSchema,
  'breed?': nullableNameSchema,
  'birthDate?': daySchema.or('null'),
  'specialty?': nullableNameSchema,
  'studbookNo?': nullableNameSchema,
  'chip?': chipSchema,
  'tattoo?': nullableNameSchema,
  'status?': type.enumerated(...DOG_STATUSES),
  'restingUntil?': daySchema.or('null'),
});
export type DogInput = typeof dogInputSchema.infer;

const ratingSchema = type('number.integer').atLeast(0).atMost(MAX_RATING).or('null');

export const ratingsInputSchema = type({
  '+': 'delete',
  'speed?': ratingSchema,
  'closeWork?': ratingSchema,
  'bay?': ratingSchema,
  'trailing?': ratingSchema,
  'starter?': ratingSchema,
  'stamina?': ratingSchema,
});
export type RatingsInput = typeof ratingsInputSchema.infer;

export const dogSeasonParamSchema = type({
  id: uuidSchema,
  season: type(/^\d{4}$/).pipe((text) => Number(text), type.number.atLeast(FIRST_RATED_SEASON)),
});

export const dogGroupInputSchema = type({
  '+': 'delete',
  name: nameSchema,
  'dogIds?': uuidSchema.array().atMostLength(LIMITS.dogsPerAccount),
});
export type DogGroupInput = typeof dogGroupInputSchema.infer;
