import { expect, test } from 'vitest';
import { OUTING_TEXTS } from '../../src/outings/text.ts';

test.each([
  [{ kind: 'hunt', game: 'hare', huntName: null }, ''],
  [{ kind: 'training', game: 'hare', huntName: null }, 'Training'],
  [{ kind: 'formal_hunt', game: 'hare', huntName: 'Rallye' }, 'Formal hunt · Rallye'],
  [{ kind: 'formal_hunt', game: null, huntName: 'Rallye' }, 'Rallye'],
] as const)('formatKind(%o) adds "%s" to the title', (outing, expectedText) => {
  expect(OUTING_TEXTS.en.formatKind(outing)).toBe(expectedText);
});
