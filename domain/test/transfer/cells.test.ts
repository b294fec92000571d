import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../../src/calendar.ts';
import { formatDayInStyle } from '../../src/day-styles.ts';
import { escapeCellText, readCellText } from '../../src/transfer/cell-text.ts';
import { parseDate } from '../../src/transfer/dates.ts';
import { recognizeHeading } from '../../src/transfer/headings.ts';
import { parseSex } from '../../src/transfer/values.ts';

const TODAY = '2027-01-08';

const textArbitrary = fc
  .string({ unit: fc.constantFrom(...'=+-@\'" ?#;0éA\u00a0', 'n/a') })
  .map((text) => text.trim())
  .filter((text) => text !== '');

test('an escaped cell reads back as the same text', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => readCellText(escapeCellText(text)) === text),
    { numRuns: 2000 },
  );
});

test('an escaped cell is never a formula other than one quoted string', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => /^([^=+\-@]|="([^"]|"")*"$)/.test(escapeCellText(text))),
    { numRuns: 2000 },
  );
});

test('an escaped name is not a ditto mark', () => {
  expect(escapeCellText('Idem')).toBe('="Idem"');
});

test.each(['', '-', '—', '?', 'N/A', 'n.c.', 'Inconnue'])('%j is an unknown value', (cell) => {
  expect(readCellText(cell)).toBeNull();
});

test.each([
  '2021-04-03',
  '2021/4/3',
  '03/04/2021',
  '3/4/21',
  '03.04.2021',
  '03-04-2021',
  '03042021',
  '20210403',
  '3 avril 2021',
  '03-avr.-21',
  'samedi 3 avril 2021',
  'April 3rd, 2021',
  '03/04/2021 00:00',
  '2021-04-03T00:00:00.000Z',
  '44289',
])('%s is 3 April 2021', (text) => {
  expect(parseDate(text, 'dayFirst', TODAY)).toBe('2021-04-03');
});

test.each([
  '2021',
  '04/2021',
  'avr-21',
  '31/04/2021',
  '3 jui 2021',
  '3/4/202',
  'vers 3/4/2021',
  '4 ans',
  '40421',
  '1905-07-13',
  '2021-04-02T22:00:00Z',
])('%s is not taken for a date', (text) => {
  expect(parseDate(text, 'dayFirst', TODAY)).toBeNull();
});

test('a date with its month spelt out reads the same in either order and language', () => {
  fc.assert(
    fc.property(
      fc.nat(9000).map((dayCount) => addDays('2000-01-01', dayCount)),
      fc.constantFrom('fr-FR', 'en-GB', 'en-US'),
      fc.constantFrom('short', 'long', 'weekday'),
      fc.constantFrom('dayFirst', 'monthFirst'),
      (day, locale, style, order) =>
        parseDate(formatDayInStyle(locale, day, style, true), order, TODAY) === day,
    ),
    { numRuns: 1000 },
  );
});

test.each(['M', 'Mâle', 'MALE', 'chien', '♂', '♂️ mâle', 'Mâle castré'])('%s is male', (text) => {
  expect(parseSex(text)).toBe('m');
});

test.each(['f', 'Femelle', 'chienne', 'Lice', 'bitch', '♀'])('%s is female', (text) => {
  expect(parseSex(text)).toBe('f');
});

test.each(['', 'M/F', 'chiot', '1'])('%j is no sex', (text) => {
  expect(parseSex(text)).toBeNull();
});

test.each([
  ['NOM DU CHIEN', 'name'],
  ['Né(e) le', 'birthDate'],
  ['birth_date', 'birthDate'],
  ['Nº de puce (15 chiffres)', 'chip'],
  ['studbookNo', 'studbookNo'],
  ['Nom du père', 'sire'],
  ['N° LOF du père', null],
  ['Nom du propriétaire', null],
  ['N°', null],
])('the heading %s names the field %s', (heading, field) => {
  expect(recognizeHeading(heading)).toBe(field);
});
