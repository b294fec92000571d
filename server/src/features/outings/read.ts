import type { OutingView } from '@kennel/domain/outings/views';
import { requireOuting } from '../../access/outings.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import type { Caller } from '../../services.ts';
import { selectOutingDetails } from './select.ts';
import { toOutingView } from './views.ts';

/** Matches no account, so it owns no dog and belongs to no team. */
const OUTSIDER_ID = '00000000-0000-0000-0000-000000000000';

export async function getOuting(caller: Caller, outingId: string): Promise<OutingView> {
  const outing = await selectOutingDetails(caller.db, caller.viewerId)
    .where('outings.id', '=', outingId)
    .executeTakeFirstOrThrow(createNotFoundError);
  return toOutingView(caller, outing);
}

/** Returns the caller's outing as its widest audience gets it: outsiders, or else the team. */
export async function previewOuting(caller: Caller, outingId: string): Promise<OutingView> {
  const { db, viewerId } = caller;
  const { visibility } = await requireOuting(db, viewerId, outingId, 'edit');
  const audienceId = visibility === 'private' ? viewerId : OUTSIDER_ID;
  const outing = await selectOutingDetails(db, viewerId, audienceId)
    .where('outings.id', '=', outingId)
    .executeTakeFirstOrThrow(createNotFoundError);
  return toOutingView(caller, outing, { isAuthor: false });
}
