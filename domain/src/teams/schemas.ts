import { type } from 'arktype';
import { handleSchema } from '../accounts/schemas.ts';
import { createTextSchema, uuidSchema } from '../fields.ts';
import { LIMITS } from '../limits.ts';

export const teamSchema = type({ '+': 'delete', name: createTextSchema(LIMITS.nameLength) });
export type TeamInput = typeof teamSchema.infer;

export const invitationSchema = type({ '+': 'delete', handle: handleSchema });
export type InvitationInput = typeof invitationSchema.infer;

export const handOverSchema = type({ '+': 'delete', userId: uuidSchema });

export const sharedDogsSchema = type({
  '+': 'delete',
  dogIds: uuidSchema.array().atMostLength(LIMITS.dogsPerAccount),
});

export const memberParamSchema = type({ id: uuidSchema, userId: uuidSchema });

export const shareParamSchema = type({ id: uuidSchema, dogId: uuidSchema });
