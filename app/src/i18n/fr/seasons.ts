import type { seasons as english } from '../en/seasons.ts';

export const seasons: typeof english = {};
