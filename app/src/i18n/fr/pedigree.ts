import type { pedigree as english } from '../en/pedigree.ts';

export const pedigree: typeof english = {};
