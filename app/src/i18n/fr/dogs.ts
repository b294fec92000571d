import type { dogs as english } from '../en/dogs.ts';

export const dogs: typeof english = {};
