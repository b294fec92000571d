import { type } from 'arktype';
import {
  createNullableTextSchema,
  daySchema,
  nameSchema,
  nullableNameSchema,
  uuidSchema,
} from '../fields.ts';
import { LIMITS } from '../limits.ts';

export const RESULT_KINDS = ['hunt_trial', 'conformation', 'competition'] as const;

export const resultParamSchema = type({ id: uuidSchema, resultId: uuidSchema });

export const resultInputSchema = type({
  '+': 'delete',
  kind: type.enumerated(...RESULT_KINDS),
  date: daySchema,
  event: nameSchema,
  'points?': '0 <= number.integer <= 9999 | null',
  'placing?': '1 <= number.integer <= 999 | null',
  'grade?': nullableNameSchema,
  'judgeNotes?': createNullableTextSchema(LIMITS.notesLength),
});
export type ResultInput = typeof resultInputSchema.infer;
