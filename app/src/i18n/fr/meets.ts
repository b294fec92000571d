import type { meets as english } from '../en/meets.ts';

export const meets: typeof english = {};
