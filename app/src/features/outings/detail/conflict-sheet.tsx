import type { OutingView } from '@kennel/domain/outings/views';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '@/ui/bottom-sheet.tsx';
import { Button } from '@/ui/button.tsx';
import { ChipGroup } from '@/ui/chip-group.tsx';
import { toContent, toDraftBase, type StoredDraft } from '../drafts/draft.ts';
import { useOutbox } from '../drafts/outbox-context.ts';
import { cacheOuting } from '../query-cache.ts';
import { ConflictSummary } from './conflict-summary.tsx';
import { OutingPreview } from './outing-preview.tsx';

const SOURCES = ['local', 'server'] as const;

type Source = (typeof SOURCES)[number];

interface Props {
  draft: StoredDraft;
  copies: Record<Source, OutingView>;
  onClose: () => void;
}

export function ConflictSheet({ draft, copies, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const queryClient = useQueryClient();
  const [source, setSource] = useState<Source>('local');

  function keepSelectedCopy(): Promise<void> {
    onClose();
    if (source === 'local') {
      return outbox.resubmitDraft({ ...draft, base: toDraftBase(copies.server) });
    }
    cacheOuting(queryClient, copies.server);
    return outbox.discardDraft(draft.outingId);
  }

  return (
    <BottomSheet
      visible
      title={t('outings.conflict.title')}
      onClose={onClose}
      footer={
        <>
          <ChipGroup
            label={t('outings.conflict.title')}
            options={SOURCES.map((value) => ({ value, label: t(`outings.conflict.${value}`) }))}
            value={source}
            onChange={setSource}
          />
          <Button variant="main" label={t('outings.conflict.keep')} onPress={keepSelectedCopy} />
        </>
      }
    >
      <ConflictSummary local={toContent(copies.local)} server={toContent(copies.server)} />
      <OutingPreview outing={copies[source]} />
    </BottomSheet>
  );
}
