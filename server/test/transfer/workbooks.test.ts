import { MEGABYTE } from '@kennel/domain/limits';
import { beforeAll, expect, test } from 'vitest';
import writeXlsxFile, { type Cell, type Row } from 'write-excel-file/node';
import {
  packWorkbook,
  unpackWorkbook,
} from '../../src/features/transfer/spreadsheet/workbook-archive.ts';
import { setUpTestApi, type TestUser } from '../support/test-api.ts';
import { importFile, previewFile } from '../support/transfer.ts';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const DATE_CELL = { value: new Date('2021-04-03'), format: 'mm/dd/yyyy' };
const ONE_DOG = [
  ['Nom', 'Sexe'],
  ['Néron', 'M'],
];

const api = setUpTestApi();
let user: TestUser;

beforeAll(async () => {
  user = await api.createUser();
});

function createWorkbook(rows: Row[] = ONE_DOG) {
  return writeXlsxFile(rows).toBuffer();
}

function createWorkbookWithCell(heading: string, cell: Cell) {
  return createWorkbook(ONE_DOG.map((row, index) => [...row, index === 0 ? heading : cell]));
}

async function editPart(workbook: Buffer, path: string, pattern: RegExp, replacement: string) {
  const parts = await unpackWorkbook(workbook);
  const xml = parts.get(path) ?? '';
  expect(xml).toMatch(pattern);
  return packWorkbook(parts.set(path, xml.replace(pattern, replacement)), { compress: true });
}

async function createWorkbookEndingWith(rowsXml: string) {
  return editPart(await createWorkbook(), SHEET_PATH, /(?=<\/sheetData>)/, rowsXml);
}

test.each<[string, string, Cell, object]>([
  ['a date', 'Naissance', DATE_CELL, { birthDate: '2021-04-03' }],
  ['a number', 'Puce', 250269812345670, { chip: '250269812345670' }],
  ['text', 'Tatouage', '012345', { tattoo: '012345' }],
  ['a zero-padded number', 'Tatouage', { value: 12345, format: '000000' }, { tattoo: '012345' }],
])('a cell with %s under %s reads as displayed', async (_description, heading, cell, dog) => {
  const { rows } = await previewFile(user, await createWorkbookWithCell(heading, cell));

  expect(rows).toMatchObject([{ dog, errors: [] }]);
});

test('a numeric chip that lost its digits in a CSV is reported as rounded', async () => {
  const { rows } = await previewFile(user, await createWorkbookWithCell('Puce', 2.50269e14));

  expect(rows[0]?.errors).toMatchObject([{ code: 'chip_rounded', value: '2.50269E+14' }]);
});

test('an error cell is reported rather than read as empty', async () => {
  const workbook = await createWorkbookWithCell('Race', 1);
  const errorCell = '<c r="C2" t="e"><v>#N/A</v></c>';
  const file = await editPart(workbook, SHEET_PATH, /<c r="C2".*?<\/c>/, errorCell);

  expect((await previewFile(user, file)).rows[0]?.errors).toMatchObject([{ value: '#N/A' }]);
});

test('the 1904 date system is read as LibreOffice declares it', async () => {
  const workbook = await createWorkbookWithCell('Naissance', DATE_CELL);
  const properties = '<workbookPr date1904="true"';
  const file = await editPart(workbook, 'xl/workbook.xml', /<workbookPr/, properties);

  expect((await previewFile(user, file)).rows[0]?.dog.birthDate).toBe('2025-04-04');
});

test('a cell merged over a litter applies to each puppy', async () => {
  const workbook = await createWorkbook([
    ['Nom', 'Sexe', 'Père'],
    ['Ulysse', 'M', { value: 'Néron', rowSpan: 2, alignVertical: 'center' }],
    ['Ursule', 'F', null],
    ['Vénus', 'F', { alignVertical: 'center' }],
  ]);
  const { rows } = await previewFile(user, workbook);

  expect(rows.map(({ dog }) => dog.sire)).toEqual(['Néron', 'Néron', null]);
});

function createThreeSheets() {
  return writeXlsxFile([
    { sheet: 'Notes', data: [['Saison 2026']] },
    { sheet: 'Mâles', data: ONE_DOG },
    { sheet: 'Lices', data: ONE_DOG.with(1, ['Vénus', 'F']) },
  ]).toBuffer();
}

test('the dogs are found on the second sheet', async () => {
  expect(await previewFile(user, await createThreeSheets())).toMatchObject({
    sheetNames: ['Notes', 'Mâles', 'Lices'],
    sheetIndex: 1,
    rows: [{ dog: { name: 'Néron' } }],
  });
});

test('another sheet can be chosen', async () => {
  const { rows } = await previewFile(user, await createThreeSheets(), 'sheetIndex=2');

  expect(rows).toMatchObject([{ dog: { name: 'Vénus' } }]);
});

test.each(['fr', 'en'])('every heading of the %s template is recognised', async (language) => {
  const template = await (await api.createUser({ language })).ok.get('/imports/dogs/template');
  const { columns } = await previewFile(user, template, 'sheetIndex=0');

  expect(columns.map(({ field }) => field).join()).toBe(
    'name,sex,breed,birthDate,specialty,studbookNo,chip,tattoo,sire,dam,status',
  );
});

test('formatting down to the last cell of the sheet is accepted', async () => {
  const file = await createWorkbookEndingWith('<row r="1048576"><c r="XFD1048576" s="0"/></row>');

  expect((await previewFile(user, file)).rows).toHaveLength(1);
});

test.each([
  ['a value in the last cell', '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'],
  ['a row past the last', "<row r = '4000000000'/>"],
  ['20 MB of compressed padding', ' '.repeat(20 * MEGABYTE)],
])('a small workbook with %s is refused', async (_description, rowsXml) => {
  const response = await importFile(user, await createWorkbookEndingWith(rowsXml));

  expect(response).toMatchObject({ status: 413, body: { code: 'import_too_many_cells' } });
});

test('a workbook that understates the size of a sheet is refused', async () => {
  const file = await createWorkbookEndingWith(' '.repeat(20 * MEGABYTE));
  // In a central directory record, the uncompressed size starts 22 bytes before the path.
  file.writeUInt32LE(1000, file.lastIndexOf(SHEET_PATH) - 22);

  expect((await importFile(user, file)).body.code).toBe('import_unreadable');
});

test('half of a workbook is refused', async () => {
  const file = await createWorkbook();
  const response = await importFile(user, file.subarray(0, file.length / 2));

  expect(response).toMatchObject({ status: 415, body: { code: 'import_unreadable' } });
});
