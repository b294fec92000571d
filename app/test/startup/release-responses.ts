import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { getSeason } from '@kennel/domain/season';
import { createErrorResponse, type StubResponses } from '../support/stub-api.ts';

const SAMPLE_FILE = join(__dirname, '../../../server/test/releases/samples/1.0.0.json.gz');

const { recordedAt, snapshot } = JSON.parse(gunzipSync(readFileSync(SAMPLE_FILE)).toString());
const { responses } = snapshot;

function findItem(path: string, predicate = (_item) => true) {
  return responses[path].items.find(predicate);
}

const male = findItem('/dogs', ({ name }) => name === 'Tambour').id;
const female = findItem('/dogs', ({ name }) => name === 'Sonate').id;
const team = findItem('/teams').id;
const ancestor = findItem('/ancestors');

export const RECORDED_AT: string = recordedAt;

export const SAMPLE_ACCOUNT = responses['/me'];

/** The values of `:name` in the paths of the screen visits. */
export const SAMPLE_IDS = {
  male,
  female,
  team,
  season: getSeason(recordedAt.slice(0, 10)),
  ancestor: ancestor.id,
  outing: findItem('/outings', ({ isAuthor }) => isAuthor).id,
  likedOuting: findItem('/feed', ({ isAuthor, likeCount }) => !isAuthor && likeCount > 1).id,
  hunter: findItem('/me/relations/followers').id,
  meet: findItem(`/teams/${team}/meets`).id,
  group: findItem('/dog-groups').id,
  result: findItem(`/dogs/${male}/results`).id,
  vaccine: findItem('/care-reminders', ({ type }) => type === 'vaccine').id,
  whelping: responses[`/dogs/${female}/breeding`].events.find(({ kind }) => kind === 'whelping').id,
};

/** What a released server responded for the sample account, by stub route. */
export const RELEASE_RESPONSES: StubResponses = {
  // The sample did not record these two routes.
  'GET /ancestors/:id': ancestor,
  'GET /ancestors/:id/pedigree': responses[`/dogs/${male}/pedigree`],
  'GET /:path{.+}': ({ params }) =>
    responses[`/${params.path}`] ?? createErrorResponse(404, 'not_found'),
};
