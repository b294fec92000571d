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
  /** An own dog or an ancestor. A heat ignores it; a new whelping defaults to that of its matings. */
  'sireId?': uuidSchema.or('null'),
  /** Dogs to add to a whelping's litter, unless they are in it. Other kinds ignore them. */
  'puppies?': puppySchema.array().atMostLength(LIMITS.puppiesPerLitter),
}).narrow(({ puppies = [] }, context) => {
  const hasDistinctIds = new Set(puppies.map(({ id }) => id)).size === puppies.length;
  return hasDistinctIds || rejectWith(context, 'invalid', ['puppies']);
});
export type BreedingEventInput = typeof breedingEventInputSchema.infer;

export const breedingSettingsInputSchema = type({
  '+': 'delete',
  'isMuted?': 'boolean',
  /** The owner confirms that no heat was missed before this day. */
  'heatsCheckedUntil?': daySchema.or('null'),
});
export type BreedingSettingsInput = typeof breedingSettingsInputSchema.infer;
