import type { OutingContent } from '@kennel/domain/outings/content';
import type { OutingView } from '@kennel/domain/outings/views';
import { readJson, type ApiClient } from '@/lib/api.ts';
import { toDraftBase, type Draft } from './draft.ts';
import { toRefusal, type Refusal } from './refusal.ts';

type SendResult = { outing: OutingView } | { refusal: Refusal };

/** Rejects only when sending `submission` again later can succeed. */
export async function sendSubmission(
  api: ApiClient,
  draft: Draft,
  submission: OutingContent,
): Promise<SendResult> {
  const { outingId, draftId, base } = draft;
  const json = { ...submission, draftId, revision: base?.revision };
  try {
    return { outing: await readJson(api.outings[':id'].$put({ param: { id: outingId }, json })) };
  } catch (error) {
    const refusal = toRefusal(error, submission);
    if (!refusal) throw error;
    // The newer revision is an earlier submission of this draft, whose response was lost.
    if (refusal.reason === 'conflict' && refusal.serverCopy.draftId === draftId) {
      return sendSubmission(api, { ...draft, base: toDraftBase(refusal.serverCopy) }, submission);
    }
    return { refusal };
  }
}
