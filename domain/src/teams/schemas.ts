import { type } from 'arktype';
import { handleSchema } from '../accounts/schemas.ts';
import { nameSchema, uuidSchema } from '../fields.ts';
import { LIMITS } from '../limits.ts';

export const teamInputSchema = type({ '+': 'delete', name: nameSchema });
export type TeamInput = typeof teamInputSchema.infer;

export const invitationInputSchema = type({ '+': 'delete', handle: handleSchema });
export type InvitationInput = typeof invitationInputSchema.infer;

export const handOverInputSchema = type({ '+': 'delete', userId: uuidSchema });

export const sharedDogsInputSchema = type({
  '+': 'delete',
  dogIds: uuidSchema.array().atMostLength(LIMITS.dogsPerAccount),
});

export const memberParamSchema = type({ id: uuidSchema, userId: uuidSchema });

export const shareParamSchema = type({ id: uuidSchema, dogId: uuidSchema });
