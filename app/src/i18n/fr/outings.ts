import type { outings as english } from '../en/outings.ts';

export const outings: typeof english = {};
