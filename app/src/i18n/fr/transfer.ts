import type { transfer as english } from '../en/transfer.ts';

export const transfer: typeof english = {};
