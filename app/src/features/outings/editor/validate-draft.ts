import type { FieldError } from '@kennel/domain/errors';
import { applyChanges, findContentErrors } from '@kennel/domain/outings/content';
import { outingInputSchema } from '@kennel/domain/outings/schemas';
import { validateInput } from '@kennel/domain/validation';
import type { Draft } from '../drafts/draft.ts';
import type { EditorState } from './editor-store.ts';

/** Applies the server's rules before a draft is queued, since the server may be hours away. */
export function validateDraft({
  draft,
  invalidScoreTexts,
}: EditorState): { draft: Draft } | { error: FieldError } {
  if (Object.keys(invalidScoreTexts).length > 0) return { error: { code: 'invalid_score' } };

  const [contentError] = Object.values(findContentErrors(draft.content));
  if (contentError) return { error: contentError };

  const bag = draft.content.bag.filter((item) => item.count > 0);
  const result = validateInput(outingInputSchema, { ...draft.content, bag });
  if (!result.ok) return { error: Object.values(result.fields)[0] ?? { code: 'invalid' } };
  return { draft: { ...draft, content: applyChanges(draft.content, result.value) } };
}
