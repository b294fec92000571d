import { randomUUID } from 'node:crypto';
import type { TestApi, TestUser } from '../../support/test-api.ts';
import type { MarkerSet } from './markers.ts';
import type { Audience, UserRole } from './roles.ts';

/** A record that requests will name. */
interface Target {
  /** The path segment that precedes its id, such as `dogs`. */
  collection: string;
  id: string;
  holder: UserRole;
}

export interface Scenario {
  api: TestApi;
  users: Record<UserRole, TestUser>;
  markers: MarkerSet;
  targets: Target[];
}

/** Makes the id of a record of the owner a marker and a target. It defaults to a new id. */
export function addTarget(
  { markers, targets }: Scenario,
  collection: string,
  label: string,
  audience: Audience,
  id: string = randomUUID(),
) {
  targets.push({ collection, id, holder: 'owner' });
  return markers.add(`${label}: id`, audience, id);
}
