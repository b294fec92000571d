import { createHash } from 'node:crypto';
import { toDay } from '@kennel/domain/calendar';
import { getSeason } from '@kennel/domain/season';
import { RELATION_KINDS } from '@kennel/domain/social/schemas';
import { uniq } from 'es-toolkit';
import { api as apiRoutes } from '../../src/api.ts';
import type { Database } from '../../src/db/database.ts';
import type { ApiClient } from '../support/api-client.ts';
import { fetchSignedUrl } from '../support/media.ts';

const SIGNED_URL = /([^"]+\/file)\?[^"]*signature=[^"]+/g;
const MAX_OUTING_COUNT = 8;

/** Keyed by the parameter and the path segment before it. */
async function loadParameterValues(db: Database): Promise<Record<string, readonly string[]>> {
  const listIds = async (query: { execute(): Promise<{ id: string }[]> }) =>
    (await query.execute()).map(({ id }) => id);
  return {
    'care/:id': await listIds(db.selectFrom('careEntries').select('id')),
    'dogs/:id': await listIds(db.selectFrom('dogs').select('id')),
    'hunters/:id': await listIds(db.selectFrom('users').select('id')),
    'meets/:id': await listIds(db.selectFrom('meets').select('id')),
    'outings/:id': await listIds(
      db.selectFrom('outings').select('id').orderBy('date', 'desc').limit(MAX_OUTING_COUNT),
    ),
    'teams/:id': await listIds(db.selectFrom('teams').select('id')),
    'relations/:kind': RELATION_KINDS,
    'seasons/:season': [String(getSeason(toDay(new Date())))],
  };
}

/** Fills the server's GET routes with stored ids, and keeps the paths that give `client` JSON. */
export async function listReadablePaths(db: Database, client: ApiClient) {
  const parameterValues = await loadParameterValues(db);

  function expandPath(path: string): string[] {
    const [key, collection] = /([\w-]+)\/:\w+/.exec(path) ?? [];
    if (!key) return [path];
    const values = parameterValues[key] ?? [];
    return values.flatMap((value) => expandPath(path.replace(key, `${collection}/${value}`)));
  }

  const routes = apiRoutes.routes.filter(({ method }) => method === 'GET');
  const readablePaths: string[] = [];
  for (const routePath of uniq(routes.map((route) => route.path))) {
    for (const path of expandPath(routePath)) {
      const { status, body } = await client.get(path);
      if (Buffer.isBuffer(body)) break;
      if (status === 200) readablePaths.push(path);
    }
  }
  return readablePaths;
}

/** Reads every path, without the signatures of media URLs, and hashes the files behind those URLs. */
export async function takeApiSnapshot(origin: string, client: ApiClient, paths: string[]) {
  const responses: Record<string, object> = {};
  const mediaHashes: Record<string, string> = {};
  for (const path of paths) {
    const json = JSON.stringify(await client.ok.get(path));
    responses[path] = JSON.parse(json.replace(SIGNED_URL, '$1'));
    for (const [url, filePath = ''] of json.matchAll(SIGNED_URL)) {
      mediaHashes[filePath] ??= await hashFile(origin, url);
    }
  }
  return { responses, mediaHashes };
}

async function hashFile(origin: string, url: string) {
  const { status, bytes } = await fetchSignedUrl({ origin }, url);
  if (status !== 200) throw new Error(`${url} returned ${status}.`);
  return createHash('sha256').update(bytes).digest('hex');
}

export type ApiSnapshot = Awaited<ReturnType<typeof takeApiSnapshot>>;
