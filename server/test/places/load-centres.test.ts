import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeEach, expect, test } from 'vitest';
import { runCommand } from '../../cli/run-command.ts';
import { setUpTestApi } from '../support/test-api.ts';

const COMMUNES = [
  { inseeCode: '07334', name: 'Les Vans', lat: 44, lon: 4 },
  { inseeCode: '07334', name: 'Naves', parentName: 'Les Vans', lat: 44, lon: 4 },
  {
    inseeCode: '07334',
    name: 'Brahic',
    parentName: 'Les Vans',
    lat: 44.3,
    lon: 4.1,
    approximate: false,
  },
  { inseeCode: '2B020', name: 'Aregno', lat: 42, lon: 9 },
  { inseeCode: '29019', name: 'Brest', lat: 48, lon: -4 },
];
const EXPECTED_POSITIONS = {
  'Les Vans': { lat: 44.39, lon: 4.11, approximate: false },
  Brest: { lat: 48.4, lon: -4.5, approximate: false },
};

const api = setUpTestApi();

beforeEach(async () => {
  const defaults = {
    department: '',
    departmentName: '',
    postcodes: [],
    population: 0,
    approximate: true,
  };
  await api.db.deleteFrom('communes').execute();
  await api.db
    .insertInto('communes')
    .values(COMMUNES.map((commune, id) => ({ id, ...defaults, ...commune })))
    .execute();
});

async function loadCentres(content: string | Buffer) {
  const path = join(api.mediaDirectory, 'centres.csv');
  await writeFile(path, content);
  return runCommand(['load-centres', path], () => api);
}

async function getPositions() {
  const communes = await api.db.selectFrom('communes').selectAll().execute();
  return Object.fromEntries(
    communes.map(({ name, lat, lon, approximate }) => [name, { lat, lon, approximate }]),
  );
}

test.each([
  ['English headings', 'insee,lat,lon\n07334,44.39,4.11\n29019,48.4,-4.5\n'],
  ['no headings', '07334,44.39,4.11\n29019,48.4,-4.5'],
  ['semicolons and decimal commas', '07334;44,39;4,11\r\n29019;48,4;-4,5\r\n;;\r\n'],
  ['quoted decimal commas', '07334,"44,39","4,11"\n29019,"48,4","-4,5"'],
  ['exponents', '07334,4.439e1,4.11\n29019,48.4,-4.5E+00'],
  ['a lost leading zero', '7334,44.39,4.11\n29019,48.4,-4.5'],
  ['a title and no headings', 'Centres 2026;;\n07334;44,39;4,11\n29019;48,4;-4,5'],
  [
    'a title and French headings in another order',
    'Codes INSEE\n\nLongitude;Code postal;Code INSEE;Latitude\n4,11;7140;7334;44,39\n-4,5;29200;29019;48,4',
  ],
  ['headings sorted below the data', '07334,4.11,44.39\n29019,-4.5,48.4\ninsee,lon,lat'],
  ['a repeated line', '07334,44.39,4.11\n07334,44.39,4.11\n29019,48.4,-4.5'],
  ['UTF-16 and tabs', Buffer.from('\ufeff07334\t44,39\t4,11\n29019\t48,4\t-4,5', 'utf16le')],
])('a file with %s gives exact centres', async (_form, content) => {
  expect(await loadCentres(content)).toEqual(['Centres loaded: 2']);
  expect(await getPositions()).toMatchObject(EXPECTED_POSITIONS);
});

test('a Corsican code is read in either case', async () => {
  await loadCentres('2b020,42.58,8.89');

  expect((await getPositions()).Aregno).toEqual({ lat: 42.58, lon: 8.89, approximate: false });
});

test('an approximate merged village follows its parent and stays approximate', async () => {
  await loadCentres('07334,44.39,4.11');

  expect((await getPositions()).Naves).toEqual({ lat: 44.39, lon: 4.11, approximate: true });
});

test('a merged village keeps a position of its own', async () => {
  await loadCentres('07334,44.39,4.11');

  expect((await getPositions()).Brahic).toEqual({ lat: 44.3, lon: 4.1, approximate: false });
});

test.each([
  ['07140,44.39,4.11', 'no commune has the INSEE code "07140"'],
  ['07334,44.39', 'the longitude "" is not in decimal degrees'],
  ['07334,44°23,4.11', 'the latitude "44°23" is not in decimal degrees'],
  ['07334,6367000,789000', 'the latitude "6367000" is not in decimal degrees'],
  ['07334,4.11,44.39', 'the point is over 200 km from Les Vans'],
  ['07334,44,39,4,11', 'expected 3 columns, found 5'],
  ['29019,48.5,-4.5', 'an earlier line gives 29019 another centre'],
  ['07334,"44.39,4.11', 'a quotation mark is not closed'],
])('the line %s is named, and nothing is loaded', async (invalidLine, expectedProblem) => {
  const initialPositions = await getPositions();

  await expect(loadCentres(`29019,48.4,-4.5\n\n${invalidLine}`)).rejects.toThrow(
    `Line 3: ${expectedProblem}`,
  );
  expect(await getPositions()).toEqual(initialPositions);
});

test('unknown headings are refused rather than guessed', async () => {
  await expect(loadCentres('id,y,x\n07334,44.39,4.11')).rejects.toThrow('Line 1:');
});

test('two latitude columns are refused', async () => {
  await expect(loadCentres('insee,latitude_mairie,latitude_centre,lon')).rejects.toThrow(
    'Line 1: keep only one latitude column.',
  );
});

test('an empty file is refused', async () => {
  await expect(loadCentres('')).rejects.toThrow('Nothing was loaded.');
});

test('a missing file is named', async () => {
  const path = join(api.mediaDirectory, 'missing.csv');

  await expect(runCommand(['load-centres', path], () => api)).rejects.toThrow(
    `Cannot read ${path}: ENOENT.`,
  );
});
