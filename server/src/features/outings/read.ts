import type { OutingView } from '@kennel/domain/outings/views';
import { requireOuting } from '../../access/outings.ts';
import { prepareQuery } from '../../db/prepared-query.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import type { Caller } from '../../services.ts';
import { type OutingDetailRow, selectOutingDetails } from './select.ts';
import { toOutingView } from './views.ts';

/** Matches no account, so it owns no dog and belongs to no team. */
const OUTSIDER_ID = '00000000-0000-0000-0000-000000000000';

const loadDetails = prepareQuery(
  ['viewerId', 'audienceId', 'outingId'],
  (db, { viewerId, audienceId, outingId }) =>
    selectOutingDetails(db, viewerId, audienceId).where('outings.id', '=', outingId),
);

async function requireDetails(
  { db, viewerId }: Caller,
  outingId: string,
  audienceId = viewerId,
): Promise<OutingDetailRow> {
  const [outing] = await loadDetails(db, { viewerId, audienceId, outingId });
  if (!outing) throw createNotFoundError();
  return outing;
}

export async function getOuting(caller: Caller, outingId: string): Promise<OutingView> {
  return toOutingView(caller, await requireDetails(caller, outingId));
}

/** Returns the caller's outing as its widest audience gets it: outsiders, or else the team. */
export async function previewOuting(caller: Caller, outingId: string): Promise<OutingView> {
  const { db, viewerId } = caller;
  const { visibility } = await requireOuting(db, viewerId, outingId, 'edit');
  const audienceId = visibility === 'private' ? viewerId : OUTSIDER_ID;
  const outing = await requireDetails(caller, outingId, audienceId);
  return toOutingView(caller, outing, { isAuthor: false });
}
