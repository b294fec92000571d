import {
  applyChanges,
  createEmptyContent,
  type OutingContent,
} from '@kennel/domain/outings/content';
import type { Caller } from '../../services.ts';
import { writeOuting } from './store.ts';

/** Creates an outing that only its author sees until it is saved. Call it in a transaction. */
export function createDraftOuting(
  caller: Caller,
  newOutingId: string,
  fields: Partial<OutingContent> & Pick<OutingContent, 'date'>,
): Promise<void> {
  const content = applyChanges(createEmptyContent(fields.date), fields);
  return writeOuting(caller, newOutingId, content, { status: 'draft' });
}
