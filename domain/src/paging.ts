import { type } from 'arktype';

export const PAGE_SIZE = 50;

export interface Page<Item> {
  items: Item[];
  /** The `cursor` of the following page, or null on the last one. */
  next: string | null;
}

export const pageQuerySchema = type({ '+': 'delete', 'cursor?': 'string <= 1000' });
export type PageQuery = typeof pageQuerySchema.infer;
