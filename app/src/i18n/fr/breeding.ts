import type { breeding as english } from '../en/breeding.ts';

export const breeding: typeof english = {};
