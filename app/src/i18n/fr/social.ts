import type { social as english } from '../en/social.ts';

export const social: typeof english = {};
