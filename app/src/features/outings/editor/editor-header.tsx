import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/ui/header.tsx';
import { IconButton } from '@/ui/icon-button.tsx';
import { useDraft, useHasWriteError } from '../drafts/outbox-context.ts';
import { getDiscardTarget, useDiscardAction } from '../drafts/use-discard-action.ts';
import type { EditorProps } from './editor-store.ts';

export function EditorHeader({ editor }: EditorProps): ReactNode {
  const { t } = useTranslation();
  const initialDraft = editor.getInitialState().draft;
  const { outingId } = initialDraft;
  const isStored = useDraft(outingId, (draft) => draft !== undefined);
  const hasWriteError = useHasWriteError();
  const target = useDraft(outingId, (draft) => getDiscardTarget(draft ?? initialDraft));
  const { icon, label, onPress } = useDiscardAction(outingId, target);

  return (
    <Header
      leading="close"
      title={t(`outings.editor.titles.${target}`)}
      subtitle={isStored && !hasWriteError ? t('outings.editor.draftKept') : undefined}
      actions={
        (isStored || target === 'report') && (
          <IconButton icon={icon} label={label} onPress={onPress} />
        )
      }
    />
  );
}
