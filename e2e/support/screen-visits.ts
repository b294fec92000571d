import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

/**
 * For each route file of `app/src/app`: the paths that open it, each with a text that shows once it
 * is filled with the sample data. `:name` stands for an id. The axe test and Jest both visit them.
 */
export type ScreenVisits = Record<string, Record<string, string>>;

export const SIGNED_OUT_VISITS: ScreenVisits = {
  '+not-found': { '/no-such-page': 'Go to the pack' },
  credits: { '/credits': 'GeoNames' },
  privacy: { '/privacy': 'contact@example.org' },
  'reset-password': { '/reset-password': 'Send the code' },
  'sign-in': { '/sign-in': 'Create an account' },
  'sign-up': { '/sign-up': 'At least 10 characters' },
};

export const SIGNED_IN_VISITS: ScreenVisits = {
  'ancestors/[id]': { '/ancestors/:ancestor': 'Dam’s dam' },
  care: {
    '/care': '3 days late',
    '/care?view=byDog': 'Aubade',
    '/care?view=kennel': 'Disinfection',
  },
  'care/[id]/edit': { '/care/:vaccine/edit': 'Batch number' },
  'care/[id]/repeat': { '/care/:vaccine/repeat': 'Replaces' },
  'care/new': { '/care/new': 'Choose dogs' },
  'dog-groups/[id]': { '/dog-groups/:group': 'Meute à sanglier' },
  'dog-groups/index': { '/dog-groups': '8 dogs' },
  'dogs/[id]/breeding/[eventId]': { '/dogs/:female/breeding/:whelping': 'Ravageot' },
  'dogs/[id]/breeding/new': { '/dogs/:female/breeding/new': 'What happened' },
  'dogs/[id]/edit': { '/dogs/:male/edit': 'Rehomed' },
  'dogs/[id]/index': {
    '/dogs/:male?tab=details': 'Meute à sanglier',
    '/dogs/:male?tab=outings': 'Scores',
    '/dogs/:male?tab=aptitudes': 'Close work',
    '/dogs/:male?tab=pedigree': 'Mistral',
    '/dogs/:male?tab=results': '165 points',
    '/dogs/:male?tab=care': 'Drontal',
    '/dogs/:female?tab=breeding': 'Whelping in',
  },
  'dogs/[id]/planned-mating': { '/dogs/:female/planned-mating': 'First cousins' },
  'dogs/[id]/results/[resultId]': { '/dogs/:male/results/:result': 'Placing' },
  'dogs/[id]/results/new': { '/dogs/:male/results/new': 'New result' },
  'dogs/import': { '/dogs/import': 'Choose a file' },
  'dogs/new': { '/dogs/new': 'Porcelaine' },
  feed: { '/feed': 'Équipage de Mercoire' },
  'hunters/[id]': { '/hunters/:hunter': '2 dogs' },
  'hunters/index': { '/hunters': 'Who are you looking for?' },
  inbox: { '/inbox': 'liked your outing' },
  index: { '/': 'Aubade' },
  'meets/[id]/edit': { '/meets/:meet/edit': '08:00' },
  'meets/[id]/index': { '/meets/:meet': 'Chenil du Chassezac' },
  'meets/new': { '/meets/new?teamId=:team': 'Banne' },
  outings: { '/outings': 'Wild boar at' },
  'outings/[id]/edit': { '/outings/:outing/edit': 'Sign as team' },
  'outings/[id]/index': { '/outings/:likedOuting': 'Rallye du Tanargue' },
  'outings/[id]/likes': { '/outings/:likedOuting/likes': '@' },
  'outings/new': { '/outings/new': 'Same as last time' },
  pack: { '/pack': 'Porcelaine' },
  'relations/[kind]': {
    '/relations/requests': '@mercoire',
    '/relations/followers': '@tanargue',
    '/relations/following': '@chassezac',
    '/relations/blocked': 'Nobody is blocked',
  },
  rules: { '/rules': 'contact@example.org' },
  'seasons/index': {
    '/seasons?season=:season': 'Month by month',
    '/seasons?season=:season&tab=pack': 'Tambour',
  },
  'settings/confirm-email': { '/settings/confirm-email': 'Send a new code' },
  'settings/delete-account': { '/settings/delete-account': 'Delete my account' },
  'settings/email': { '/settings/email': 'New e-mail' },
  'settings/export': { '/settings/export': 'Every record, as JSON' },
  'settings/index': { '/settings': 'Time zone' },
  'settings/notifications': { '/settings/notifications': 'Care and breeding' },
  'settings/password': { '/settings/password': 'Current password' },
  'settings/places': { '/settings/places': 'Païolive' },
  'settings/profile': { '/settings/profile': 'Display name' },
  team: { '/team': 'Banne' },
  'teams/[id]': { '/teams/:team': '@tanargue', '/teams/:team?tab=dogs': 'Ravageot' },
};

/** The screens of routes render these, so the visits above open them too. */
const NESTED_SCREENS = ['credentials-screen', 'outing-detail-screen'];

export function listVisits(visits: ScreenVisits, ids: Record<string, string | number> = {}) {
  return Object.entries(visits).flatMap(([routeName, textsByTemplate]) =>
    Object.entries(textsByTemplate).map(([template, expectedText]) => {
      const path = template.replace(/:(\w+)/g, (_match, name: string) => String(ids[name]));
      return { routeName, template, path, expectedText };
    }),
  );
}

function listFiles(directory: string, namePattern: RegExp) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter((file) =>
    namePattern.test(file),
  );
}

/**
 * Lists what the visits above do not open: routes, such as `dogs/new`, and the screen files that no
 * route exports, such as `crash-screen`.
 */
export function listUnvisitedScreens(sourceDirectory: string) {
  const routesDirectory = join(sourceDirectory, 'app');
  const routeFiles = listFiles(routesDirectory, /(?<!_layout)\.tsx$/);
  const routeSources = routeFiles.map((file) => readFileSync(join(routesDirectory, file), 'utf8'));
  const routeNames = routeFiles.map((file) => file.replace(/\(.+?\)\/|\.tsx$/g, ''));
  const unroutedNames = listFiles(join(sourceDirectory, 'features'), /-screens?\.tsx$/)
    .filter((file) => !routeSources.some((source) => source.includes(file)))
    .map((file) => basename(file, '.tsx'));
  const visitedNames = Object.keys({ ...SIGNED_OUT_VISITS, ...SIGNED_IN_VISITS });
  return [...routeNames, ...unroutedNames]
    .filter((name) => !visitedNames.includes(name) && !NESTED_SCREENS.includes(name))
    .sort();
}
