import { useTranslation } from 'react-i18next';
import { getFieldErrorMessage } from '@/i18n/error-message.ts';
import { useOutingText } from '../use-outing-text.ts';
import { getDogIdentity, type StoredDraft } from './draft.ts';

/** Returns a function that says why the server refused a draft, or null if it did not. */
export function useRefusalMessage(): (draft: StoredDraft | undefined) => string | null {
  const { t } = useTranslation();
  const { getDogLabel } = useOutingText();

  return (draft) => {
    if (!draft?.refusal) return null;
    const { refusal } = draft;
    if (refusal.reason === 'conflict') return t('errors.outing_conflict');
    if (refusal.reason === 'deleted') return t('outings.refusal.deleted');
    if (refusal.reason === 'invalid') return getFieldErrorMessage(refusal.error);

    const names = refusal.dogIds.map((dogId) => getDogLabel(getDogIdentity(draft, dogId)));
    const sentences = [
      refusal.includesTeam && t('errors.team_unavailable'),
      names.length > 0 &&
        t('outings.refusal.dogs', { count: names.length, names: names.join(', ') }),
    ];
    return sentences.filter(Boolean).join(' ');
  };
}
