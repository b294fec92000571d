import { type } from 'arktype';
import {
  createNullableTextSchema,
  createTextSchema,
  daySchema,
  timeSchema,
  uuidSchema,
} from '../fields.ts';
import { LIMITS } from '../limits.ts';
import { pageQuerySchema } from '../paging.ts';
import { hasPairedCoordinates, locationFields } from '../places/schemas.ts';
import { rejectWith } from '../validation.ts';

export const MEET_ANSWERS = ['yes', 'maybe', 'no'] as const;
export type MeetAnswer = (typeof MEET_ANSWERS)[number];

export const MEET_PERIODS = ['upcoming', 'past'] as const;
export type MeetPeriod = (typeof MEET_PERIODS)[number];

export const meetSchema = type({
  '+': 'delete',
  teamId: uuidSchema,
  date: daySchema,
  'time?': timeSchema.or('null'),
  placeName: createTextSchema(LIMITS.nameLength),
  ...locationFields,
  'note?': createNullableTextSchema(LIMITS.notesLength),
}).narrow(
  (meet, context) => hasPairedCoordinates(meet) || rejectWith(context, 'required', ['lon']),
);
export type MeetInput = typeof meetSchema.infer;

export const meetReplySchema = type({
  '+': 'delete',
  answer: type.enumerated(...MEET_ANSWERS),
  'dogIds?': uuidSchema.array().atMostLength(LIMITS.dogsPerOuting),
});
export type MeetReplyInput = typeof meetReplySchema.infer;

export const meetListQuerySchema = pageQuerySchema.merge({
  '+': 'delete',
  'period?': type.enumerated(...MEET_PERIODS),
});
export type MeetListQuery = typeof meetListQuerySchema.infer;
