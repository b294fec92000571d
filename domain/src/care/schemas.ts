import { type } from 'arktype';
import { createNullableTextSchema, daySchema, nullableNameSchema, uuidSchema } from '../fields.ts';
import { LIMITS } from '../limits.ts';
import { CARE_TYPES } from './care-types.ts';

const MAX_AMOUNT = 1_000_000;

const amountSchema = type.number.atLeast(0).atMost(MAX_AMOUNT).or('null');
const nullableDaySchema = daySchema.or('null');

export const careInputSchema = type({
  '+': 'delete',
  type: type.enumerated(...CARE_TYPES),
  doneOn: daySchema,
  /** Null for the kennel. */
  'dogIds?': uuidSchema.array().atLeastLength(1).atMostLength(LIMITS.dogsPerAccount).or('null'),
  'nextOn?': nullableDaySchema,
  'product?': nullableNameSchema,
  'batch?': nullableNameSchema,
  'cost?': amountSchema,
  'quantityKg?': amountSchema,
  'restingUntil?': nullableDaySchema,
  'notes?': createNullableTextSchema(LIMITS.notesLength),
  /** The entry whose reminder this one marks as done. */
  'repeatedEntryId?': uuidSchema.or('null'),
});
export type CareInput = typeof careInputSchema.infer;

/** `dogId` is a shorthand for `dogIds` with one dog. */
export const careRequestSchema = careInputSchema
  .merge({ 'dogId?': uuidSchema.or('null') })
  .onUndeclaredKey('delete');

export const reminderInputSchema = type({ '+': 'delete', dueOn: daySchema });
