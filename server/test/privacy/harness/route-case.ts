import type { Caller } from '../../../src/services.ts';
import type { Audience } from '../scenario/roles.ts';

/**
 * How to call a route. A path parameter takes every value of the collection named by the segment
 * before it, so `{}` is a complete case for a route that needs no body or query.
 */
export interface RouteCase {
  body?: object;
  query?: Record<string, string>;
  /** Fixes path parameters, to cut the number of combinations. */
  params?: Record<string, string>;
  /** Sent instead of a JSON body. */
  file?: Buffer;
  /** For a route that a signature authorises: returns the URL, validly signed for `caller`. */
  signUrl?: (caller: Caller, path: string) => string;
  /** Turns a response that is neither JSON nor text into text in which markers can be found. */
  decode?: (bytes: Buffer) => string | Promise<string>;
  /** Set for a GET that opens a transaction, which must nest inside the test's. */
  opensTransaction?: boolean;
  /** By table, the roles that may write rows linking their own records to another user's. */
  links?: Record<string, Audience>;
  /** Set when the ids in the body name records to create. */
  createsBodyIds?: boolean;
  /** Unless this is set, the owner must succeed with the case, which proves that it is well formed. */
  isRefusedToOwner?: boolean;
}

/** Keyed by method and path, as in the server's route table. */
export type RouteCases = Record<string, RouteCase | RouteCase[]>;

/** No record has this id. */
export const UNUSED_ID = '00000000-0000-4000-8000-000000000000';

/** A placeholder in a body or query: the request is sent with each value of `collection`. */
export function expandCollection(collection: string) {
  return `<${collection}>`;
}
