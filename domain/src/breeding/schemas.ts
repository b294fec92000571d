import { type } from 'arktype';
import { dogInputSchema } from '../dogs/schemas.ts';
import { daySchema, uuidSchema } from '../fields.ts';
import { LIMITS } from '../limits.ts';
import { rejectWith } from '../validation.ts';
import { EVENT_KINDS } from './events.ts';

export const breedingEventParamSchema = type({ id: uuidSchema, eventId: uuidSchema });

export const plannedMatingParamSchema = type({ id: uuidSchema, sireId: uuidSchema });

const puppySchema = dogInputSchema
  .pick('name', 'sex')
  .merge({ id: uuidSchema })
  .onUndeclaredKey('delete');
export type Puppy = typeof puppySchema.infer;

export const breedingEventInputSchema = type({
  '+': 'delete',
  kind: type.enumerated(...EVENT_KINDS),
  date: daySchema,
  /** One of the owner's dogs or ancestors. A new whelping defaults to the sire of its matings. */
  'sireId?': uuidSchema.or('null'),
  /** Dogs to add to the litter of a whelping. One that is already in it is left unchanged. */
  'puppies?': puppySchema.array().atMostLength(LIMITS.puppiesPerLitter),
}).narrow(({ kind, sireId, puppies = [] }, context) => {
  if (kind === 'heat' && sireId) return rejectWith(context, 'invalid', ['sireId']);
  const hasDistinctIds = new Set(puppies.map(({ id }) => id)).size === puppies.length;
  const isLitterValid = kind === 'whelping' ? hasDistinctIds : puppies.length === 0;
  return isLitterValid || rejectWith(context, 'invalid', ['puppies']);
});
export type BreedingEventInput = typeof breedingEventInputSchema.infer;

export const breedingSettingsInputSchema = type({
  '+': 'delete',
  'isMuted?': 'boolean',
  /** The owner confirms that no heat was missed before this day. */
  'heatsCheckedUntil?': daySchema.or('null'),
});
export type BreedingSettingsInput = typeof breedingSettingsInputSchema.infer;
