import { type } from 'arktype';
import { uuidSchema } from '../fields.ts';
import { rejectWith } from '../validation.ts';

export const mediaInputSchema = type({
  '+': 'delete',
  kind: "'photo' | 'video' | 'certificate'",
  bytes: 'number.integer >= 1',
  'outingId?': uuidSchema,
  'dogId?': uuidSchema,
}).narrow(({ kind, outingId, dogId }, context) => {
  if (outingId && dogId) return rejectWith(context, 'invalid', ['dogId']);
  if (kind === 'certificate' && !dogId) return rejectWith(context, 'required', ['dogId']);
  if (!outingId && (kind === 'video' || !dogId))
    return rejectWith(context, 'required', ['outingId']);
  return true;
});
export type MediaInput = typeof mediaInputSchema.infer;

export type MediaKind = MediaInput['kind'];
