import type { places as english } from '../en/places.ts';

export const places: typeof english = {};
