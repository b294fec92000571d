import { type } from 'arktype';

export const deviceInputSchema = type({
  '+': 'delete',
  pushToken: /^Expo(nent)?PushToken\[[\w-]{1,200}\]$/,
});

export const readInputSchema = type({ '+': 'delete', 'includesOlder?': 'boolean' });
export type ReadInput = typeof readInputSchema.infer;
