import { RELATION_KINDS } from '@kennel/domain/social/schemas';
import { uniq } from 'es-toolkit';
import type { Role } from '../scenario/roles.ts';
import type { Scenario } from '../scenario/scenario.ts';
import { expandCollection, type RouteCase, UNUSED_ID } from './route-case.ts';

export interface ApiRequest {
  method: string;
  path: string;
  query?: Record<string, string>;
  body?: object;
}

const NO_CREDENTIALS = {
  email: 'nobody@example.org',
  password: 'no password',
  refreshToken: 'none',
};

/** Lists the ids of the owner's records, those of the caller's own, and an unused id. */
function listIds({ targets }: Scenario, role: Role, collection: string) {
  const ids = targets
    .filter((target) => target.collection === collection && ['owner', role].includes(target.holder))
    .map((target) => target.id);
  if (ids.length === 0)
    throw new Error(`No value for "${collection}": add a target, or an entry in listValues.`);
  return [...ids, UNUSED_ID];
}

function listValues(scenario: Scenario, role: Role, collection: string) {
  const { owner } = scenario.users;
  const user = role === 'signed out' ? NO_CREDENTIALS : scenario.users[role];
  const userIds = uniq([...listIds(scenario, role, 'hunters'), scenario.users.teammate.id]);
  const values: Record<string, readonly string[]> = {
    aptitudes: ['2026'],
    pedigree: ['1'],
    relations: RELATION_KINDS,
    followers: [owner.id, scenario.users['pending follower'].id, UNUSED_ID],
    hunters: userIds,
    members: userIds,
    handles: [owner.handle, scenario.users.follower.handle],
    'own-email': [user.email],
    'own-password': [user.password],
    'own-refresh-token': [user.refreshToken],
  };
  return values[collection] ?? listIds(scenario, role, collection);
}

/** Returns one request for each combination of the values of the case's placeholders. */
export function expandRequests(
  scenario: Scenario,
  role: Role,
  route: string,
  { params, query, body }: RouteCase,
) {
  function expandTemplate(template: string): ApiRequest[] {
    const collection = /<([\w-]+)>/.exec(template)?.[1];
    if (!collection) return [JSON.parse(template)];
    return listValues(scenario, role, collection).flatMap((value) =>
      expandTemplate(template.replace(expandCollection(collection), value)),
    );
  }

  const [method, pattern = ''] = route.split(' ');
  const path = pattern.replace(
    /([\w-]+)\/:(\w+)/g,
    (_match, collection, name) => `${collection}/${params?.[name] ?? expandCollection(collection)}`,
  );
  return expandTemplate(JSON.stringify({ method, path, query, body }));
}
