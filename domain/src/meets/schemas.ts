import { type } from 'arktype';
import {
  createNullableTextSchema,
  daySchema,
  nameSchema,
  timeSchema,
  uuidSchema,
} from '../fields.ts';
import { LIMITS } from '../limits.ts';
import { pageQuerySchema } from '../paging.ts';
import { hasPairedCoordinates, locationFields } from '../places/schemas.ts';
import { rejectWith } from '../validation.ts';

const MEET_ANSWERS = ['yes', 'maybe', 'no'] as const;
export type MeetAnswer = (typeof MEET_ANSWERS)[number];

export const MEET_PERIODS = ['upcoming', 'past'] as const;
export type MeetPeriod = (typeof MEET_PERIODS)[number];

export const meetInputSchema = type({
  '+': 'delete',
  teamId: uuidSchema,
  date: daySchema,
  'time?': timeSchema.or('null'),
  placeName: nameSchema,
  ...locationFields,
  'note?': createNullableTextSchema(LIMITS.notesLength),
}).narrow(
  (meet, context) => hasPairedCoordinates(meet) || rejectWith(context, 'required', ['lon']),
);
export type MeetInput = typeof meetInputSchema.infer;

export const meetReplyInputSchema = type({
  '+': 'delete',
  answer: type.enumerated(...MEET_ANSWERS),
  'dogIds?': uuidSchema.array().atMostLength(LIMITS.dogsPerOuting),
});
export type MeetReplyInput = typeof meetReplyInputSchema.infer;

export const meetListQuerySchema = pageQuerySchema.merge({
  '+': 'delete',
  'period?': type.enumerated(...MEET_PERIODS),
});
export type MeetListQuery = typeof meetListQuerySchema.infer;
