import { type } from 'arktype';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createNullableTextSchema,
  createTextSchema,
  daySchema,
  timeSchema,
} from '../src/fields.ts';
import { parseDecimal } from '../src/numbers.ts';
import { matchesSearch } from '../src/text.ts';
import { validateInput } from '../src/validation.ts';

const schema = type({
  '+': 'delete',
  name: createTextSchema(8),
  'notes?': createNullableTextSchema(5),
  'date?': daySchema.or('null'),
  'time?': timeSchema,
  'rows?': type({ count: '0 <= number.integer <= 9 | null' }).array().atMostLength(2),
});

test.each([
  [{ name: undefined }, 'name', { code: 'required' }],
  [{ name: '  ' }, 'name', { code: 'required' }],
  [{ name: 'Carillonneur' }, 'name', { code: 'too_long', limit: 8 }],
  [{ name: 'a\0b' }, 'name', { code: 'invalid_characters' }],
  [{ name: 'a\ud83d' }, 'name', { code: 'invalid_characters' }],
  [{ name: 4 }, 'name', { code: 'invalid' }],
  [{ notes: 'abcdef' }, 'notes', { code: 'too_long', limit: 5 }],
  [{ date: '2027' }, 'date', { code: 'invalid_date' }],
  [{ time: '24:00' }, 'time', { code: 'invalid_time' }],
  [{ rows: [{ count: 10 }] }, 'rows.0.count', { code: 'too_large', limit: 9 }],
  [{ rows: [{ count: -1 }] }, 'rows.0.count', { code: 'too_small', limit: 0 }],
  [{ rows: [{ count: 1.5 }] }, 'rows.0.count', { code: 'not_an_integer' }],
  [{ rows: [{ count: NaN }] }, 'rows.0.count', { code: 'not_a_number' }],
  [{ rows: Array(3).fill({ count: 1 }) }, 'rows', { code: 'too_many', limit: 2 }],
])('%j is rejected at %s with %j', (input, path, error) => {
  expect(validateInput(schema, { name: 'Sonate', ...input })).toEqual({
    ok: false,
    fields: { [path]: error },
  });
});

test('text is trimmed, and blank optional text becomes null', () => {
  expect(schema({ name: ' Io 🐕 ', notes: ' ' })).toEqual({ name: 'Io 🐕', notes: null });
});

test('an undeclared key is dropped', () => {
  expect(schema({ name: 'Io', ownerId: 'other' })).toEqual({ name: 'Io' });
});

test('a decimal comma and a decimal point give the same number', () => {
  fc.assert(
    fc.property(fc.nat(1_000_000), fc.constantFrom(',', '.'), (cents, separator) => {
      expect(parseDecimal((cents / 100).toFixed(2).replace('.', separator))).toBe(cents / 100);
    }),
  );
});

test.each(['1e3', '0x10', '1,2,3', '12 kg'])('%s is not a decimal', (text) => {
  expect(parseDecimal(text)).toBeNaN();
});

test('search ignores case, accents, ligatures and apostrophes', () => {
  expect(["COEUR D'OR", 'cœur', 'venus'].map((query) => matchesSearch('Cœur d’Ôr', query))).toEqual(
    [true, true, false],
  );
});
