import { UNUSED_ID } from '../privacy/harness/route-case.ts';
import { TEST_DAY } from '../support/outings.ts';
import { createVariants, nestVariants } from './values.ts';

const INSTANT = `${TEST_DAY}T12:00:00.000Z`;
const INVALID_INSTANT = '2027-13-45T25:00:00.000Z';
const INVALID_DAY = '2027-02-30';

const INVALID_SORT_KEYS = [null, 1, '\0', [], {}, ['\0', UNUSED_ID], [TEST_DAY, '\0', UNUSED_ID]];

// A cursor is opaque to the OpenAPI document, so each list gets the sort key shapes of all lists.
const SORT_KEYS = [
  UNUSED_ID,
  [TEST_DAY, UNUSED_ID],
  [TEST_DAY, 'text'],
  [INVALID_DAY, UNUSED_ID],
  [INSTANT, UNUSED_ID],
  [INVALID_INSTANT, UNUSED_ID],
  [TEST_DAY, null, UNUSED_ID],
  [TEST_DAY, INSTANT, UNUSED_ID],
  [TEST_DAY, INVALID_INSTANT, UNUSED_ID],
  [INVALID_DAY, INSTANT, UNUSED_ID],
  { date: INVALID_DAY, id: UNUSED_ID },
];

export const CURSOR_VARIANTS = nestVariants(
  'sort key',
  createVariants<unknown>(INVALID_SORT_KEYS, SORT_KEYS),
  (sortKey) => Buffer.from(JSON.stringify(sortKey)).toString('base64url'),
);
