import { type } from 'arktype';
import {
  createNullableTextSchema,
  daySchema,
  nameSchema,
  nullableNameSchema,
  seasonSchema,
  timeSchema,
  uuidSchema,
} from '../fields.ts';
import { LIMITS } from '../limits.ts';
import { pageQuerySchema } from '../paging.ts';
import { locationFields } from '../places/schemas.ts';
import { rejectWith } from '../validation.ts';
import { WEATHER_CONDITIONS } from '../weather.ts';
import { isScore } from './score.ts';

export const OUTING_KINDS = ['hunt', 'formal_hunt', 'training', 'followed_hunt'] as const;
export type OutingKind = (typeof OUTING_KINDS)[number];

export const VISIBILITIES = ['private', 'followers', 'public'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

const animalCountSchema = type('number.integer').atLeast(0).atMost(LIMITS.bagCount);

const scoreSchema = type('number | null').narrow(
  (score, context) => score === null || isScore(score) || rejectWith(context, 'invalid_score'),
);

const scoredDogSchema = type({
  '+': 'delete',
  dogId: uuidSchema,
  score: scoreSchema.default(null),
});
/** A null `score` is an unscored dog, which is not 0. */
export type ScoredDog = typeof scoredDogSchema.infer;

const bagItemSchema = type({ '+': 'delete', species: nameSchema, count: animalCountSchema });
export type BagItem = typeof bagItemSchema.infer;

/** A field left out is unchanged. `findContentErrors` holds the rules that span several fields. */
export const outingInputSchema = type({
  '+': 'delete',
  'revision?': 'number.integer | null',
  'draftId?': uuidSchema.or('null'),
  'date?': daySchema,
  'start?': timeSchema.or('null'),
  'end?': timeSchema.or('null'),
  'kind?': type.enumerated(...OUTING_KINDS),
  'huntName?': nullableNameSchema,
  'placeName?': nullableNameSchema,
  ...locationFields,
  'game?': nullableNameSchema,
  'bag?': bagItemSchema.array().atMostLength(LIMITS.bagRows).or('null'),
  'animalsStarted?': animalCountSchema.or('null'),
  'dogs?': scoredDogSchema.array().atMostLength(LIMITS.dogsPerOuting).or('null'),
  'story?': createNullableTextSchema(LIMITS.storyLength),
  'privateNotes?': createNullableTextSchema(LIMITS.storyLength),
  'teamId?': uuidSchema.or('null'),
  'visibility?': type.enumerated(...VISIBILITIES),
  'hidePlace?': 'boolean',
  'hideBag?': 'boolean',
});
export type OutingInput = typeof outingInputSchema.infer;

export const outingListQuerySchema = pageQuerySchema.merge({
  '+': 'delete',
  'dogId?': uuidSchema,
  'game?': nameSchema,
  'season?': seasonSchema,
});
export type OutingListQuery = typeof outingListQuerySchema.infer;

export const weatherInputSchema = type({
  '+': 'delete',
  tempC: '-60 <= number <= 60',
  condition: type.enumerated(...WEATHER_CONDITIONS),
  windKph: '0 <= number <= 300',
});
export type WeatherInput = typeof weatherInputSchema.infer;
