import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { LIMITS } from '@kennel/domain/limits';
import { beforeAll, expect, test } from 'vitest';
import { createPhoto } from '../support/media-files.ts';
import { setUpTestApi, type TestUser } from '../support/test-api.ts';
import { importFile, previewFile } from '../support/transfer.ts';

const HEADER = 'Nom;Sexe;Date de naissance;Spécialité';
const ROWS = 'Cœur d’Or;F;03/04/2021;Lièvre, renard\nNéron;M;;';
const CLEAN_FILE = `${HEADER}\n${ROWS}\n`;

const api = setUpTestApi();
let user: TestUser;

beforeAll(async () => {
  user = await api.createUser();
});

async function previewRows(file: Buffer | string, query?: string) {
  return (await previewFile(user, file, query)).rows;
}

test.each(
  Object.entries({
    'UTF-8': CLEAN_FILE,
    'UTF-8 and a byte order mark': `\ufeff${CLEAN_FILE}`,
    'Windows-1252': Buffer.from(CLEAN_FILE.replace('œ', '\x9c').replace('’', '\x92'), 'latin1'),
    'UTF-16': Buffer.from(`\ufeff${CLEAN_FILE.replaceAll(';', '\t')}`, 'utf16le'),
    'decomposed accents': CLEAN_FILE.normalize('NFD'),
    'commas followed by spaces': CLEAN_FILE.replace(/Lièvre.*/, '"$&"').replaceAll(';', ', '),
    'a sep= line': `sep=|\r\n${CLEAN_FILE.replaceAll(';', '|')}`,
    'mixed line ends': `${HEADER}\r${ROWS}\r\n`,
    'a title': `Meute, saison 2026\n\n${CLEAN_FILE}`,
    'empty rows and columns': CLEAN_FILE.replace(/.+/g, ';$&;;\n;;;\n '),
    'a total and a note': `${CLEAN_FILE}Total;2\nMis à jour le 3 janvier 2027`,
    'a repeated header': `${HEADER}\n${ROWS.replace('\n', `\n${HEADER}\n`)}`,
    'a header sorted among the rows': ROWS.replace('\n', `\n${HEADER}\n`),
    'stray and no-break spaces': CLEAN_FILE.replaceAll(' ', '\u00a0').replaceAll(';', ' ; '),
    'marks for unknown values': CLEAN_FILE.replace('M;;', '♂;?;-'),
    'English headings in another order':
      'DOB,QUARRY,gender,Dog name\n3 Apr 21,"Lièvre, renard",chienne,Cœur d’Or\n,,Mâle,Néron',
  }),
)('a file with %s gives the same dogs', async (_description, file) => {
  expect(await previewRows(file)).toMatchObject([
    {
      dog: { name: 'Cœur d’Or', sex: 'f', birthDate: '2021-04-03', specialty: 'Lièvre, renard' },
      errors: [],
    },
    { dog: { name: 'Néron', sex: 'm', birthDate: null, specialty: null }, errors: [] },
  ]);
});

test.each(['text/csv', 'application/json', 'application/x-www-form-urlencoded'])(
  'a file sent as %s is read',
  async (contentType) => {
    const response = await fetch(`${api.origin}/api/v1/imports/dogs/preview`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${await user.getAccessToken()}`,
        'Content-Type': contentType,
      },
      body: CLEAN_FILE,
    });

    expect(await response.json()).toHaveProperty('rows.length', 2);
  },
);

test('a chip that Excel rounded is an error that says so', async () => {
  const [row] = await previewRows('Nom;Sexe;Puce\n\nNéron;M;2,50269E+14');

  expect(row?.errors.map(({ message }) => message)).toEqual([
    'Line 3. Excel rounded the chip number to “2,50269E+14”. Format the column as Text and type the 15 digits again.',
  ]);
});

test('a tattoo keeps its leading zero', async () => {
  const [row] = await previewRows('Nom;Sexe;Tatouage\nNéron;M;012345');

  expect(row).toMatchObject({ dog: { tattoo: '012345' }, errors: [] });
});

test.each([
  [';M', 'name', 'required'],
  ['Tambour du Val de la Roche', 'sex', 'required'],
  [`${'a'.repeat(81)};M`, 'name', 'too_long'],
  ['Néron;X', 'sex', 'invalid_sex'],
  ['Race;Sexe', 'sex', 'invalid_sex'],
  ['Néron;M;2021', 'birthDate', 'invalid_date'],
  ['Néron;M;03/04/2031', 'birthDate', 'date_in_future'],
  ['Néron;M;;25026981234567', 'chip', 'invalid_chip'],
  ['Néron;M;;;2,00E+123', 'tattoo', 'value_converted'],
  ['Néron;M;;;#REF!', 'tattoo', 'formula_error'],
  ['Néron;M;;;;chiot', 'status', 'invalid_status'],
  ['Néron;M;;;;;Beagle', null, 'extra_cells'],
])('the row %s has an error on %s: %s', async (line, field, code) => {
  const rows = await previewRows(`Nom;Sexe;Naissance;Puce;Tatouage;Statut\n${line}`);

  expect(rows).toMatchObject([{ line: 2, errors: [{ field, code }] }]);
});

test.each([
  ['Au repos;08/01/2027', 'resting', '2027-01-08'],
  [';08/01/2027', 'resting', '2027-01-08'],
  ['Au repos;07/01/2027', 'hunting', null],
  ['Mort;25/02/2027', 'dead', null],
])('on 8 January, the status and rest %s are read as %s', async (cells, status, restingUntil) => {
  const rows = await previewRows(`Nom;Sexe;Statut;Fin du repos\nNéron;M;${cells}`);

  expect(rows).toMatchObject([{ dog: { status, restingUntil }, errors: [] }]);
});

test('dates are month-first when the file shows it', async () => {
  const preview = await previewFile(user, 'Name,Sex,Born\nA,M,3/4/2021\nB,F,12/25/2020');

  expect(preview.dateOrder).toBe('monthFirst');
  expect(preview.rows.map(({ dog }) => dog.birthDate)).toEqual(['2021-03-04', '2020-12-25']);
});

test('a month-first date among day-first ones is an error', async () => {
  const rows = await previewRows('Name,Sex,Born\nA,M,25/04/2021\nB,F,12/25/2020');

  expect(rows).toMatchObject([{ errors: [] }, { errors: [{ code: 'mixed_date_order' }] }]);
});

test('the preview lists every line that it does not read as a dog', async () => {
  const { ignoredRows } = await previewFile(user, `Meute\n${CLEAN_FILE}Total;2`);

  expect(ignoredRows).toEqual([
    { line: 1, text: 'Meute' },
    { line: 5, text: 'Total · 2' },
  ]);
});

test('two headings for one field leave the choice to the user', async () => {
  const { columns } = await previewFile(user, 'Nom;Chien;Sexe\nRallye du Val;Néron;M');

  expect(columns).toEqual([
    { heading: 'Nom', example: 'Rallye du Val', field: null },
    { heading: 'Chien', example: 'Néron', field: null },
    { heading: 'Sexe', example: 'M', field: 'sex' },
  ]);
});

test.each([
  ['unknown headings', 'Toutou;Robe;S\nNéron;fauve;chien'],
  ['no headings', 'Néron;fauve;chien'],
])('the columns of a file with %s can be assigned', async (_description, file) => {
  expect(await previewRows(file, 'columns=name,,sex')).toMatchObject([
    { dog: { name: 'Néron', sex: 'm', breed: null }, errors: [] },
  ]);
});

test('a name, a sex and a date are read without headings', async () => {
  expect(await previewRows('Cœur d’Or;F;03/04/2021')).toMatchObject([
    { dog: { name: 'Cœur d’Or', sex: 'f', birthDate: '2021-04-03' }, errors: [] },
  ]);
});

test('without headings, two columns of text leave the choice of the name to the user', async () => {
  const { columns } = await previewFile(user, 'Néron;fauve;chien');

  expect(columns).toMatchObject([{ field: null }, { field: null }, { field: 'sex' }]);
});

test.each(['name,name', 'name,colour'])('the assignment %s is refused', async (columns) => {
  expect((await importFile(user, CLEAN_FILE, `columns=${columns}`)).status).toBe(400);
});

test.each([
  ['no bytes', '', { code: 'import_empty' }],
  ['headings only', HEADER, { code: 'import_empty' }],
  ['an unclosed quote', `${HEADER}\n"${ROWS}`, { code: 'import_unbalanced_quote', line: 2 }],
  ['2,001 dogs', HEADER + '\nA;M'.repeat(2001), { code: 'too_many_dogs', limit: 2000 }],
  ['a million rows', HEADER + '\nA;M'.repeat(1e6), { code: 'import_too_many_cells' }],
  ['a million columns', 'a;'.repeat(1e6), { code: 'import_too_many_cells' }],
])('a file with %s is refused', async (_description, file, expectedBody) => {
  expect((await importFile(user, file)).body).toMatchObject(expectedBody);
});

test('a photo is refused as unreadable', async () => {
  expect((await importFile(user, await createPhoto())).body.code).toBe('import_unreadable');
});

test('a file over 5 MB is refused before its body is sent', async () => {
  const upload = request(`${api.origin}/api/v1/imports/dogs/preview`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${await user.getAccessToken()}`,
      'Content-Length': LIMITS.importBytes + 1,
    },
  });
  upload.flushHeaders();
  const [response] = await once(upload, 'response');

  expect(await json(response)).toMatchObject({ code: 'import_too_large', limit: 5 });
  upload.destroy();
});
