import { mdiAlertCircleOutline, mdiCloudUploadOutline, mdiPencilOutline } from '@mdi/js';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeferredStore } from '@/lib/use-deferred-store.ts';
import { Badge } from '@/ui/badge.tsx';
import { DateTile } from '@/ui/date-tile.tsx';
import { ListRow } from '@/ui/list-row.tsx';
import { RowGroup } from '@/ui/row-group.tsx';
import type { StoredDraft } from '../drafts/draft.ts';
import { useOutbox } from '../drafts/outbox-context.ts';
import { QueueBanner } from '../drafts/queue-banner.tsx';
import { useRefusalMessage } from '../drafts/use-refusal-message.ts';
import { useOutingText } from '../use-outing-text.ts';

const STATE_BADGES = {
  refused: { tone: 'danger', icon: mdiAlertCircleOutline },
  queued: { tone: 'info', icon: mdiCloudUploadOutline },
  edited: { tone: 'neutral', icon: mdiPencilOutline },
  unfinished: { tone: 'neutral', icon: mdiPencilOutline },
} as const;

function getDraftState({ refusal, submission, base }: StoredDraft): keyof typeof STATE_BADGES {
  if (refusal) return 'refused';
  if (submission) return 'queued';
  return base ? 'edited' : 'unfinished';
}

const DraftRow = memo(function DraftRow({ draft }: { draft: StoredDraft }): ReactNode {
  const { t } = useTranslation();
  const { getTitle } = useOutingText();
  const getRefusalMessage = useRefusalMessage();
  const state = getDraftState(draft);
  const content = draft.submission ?? draft.content;
  return (
    <ListRow
      leading={<DateTile day={content.date} />}
      title={getTitle(content)}
      subtitle={getRefusalMessage(draft)}
      onPress={() =>
        router.navigate(`/outings/${draft.outingId}${draft.submission ? '' : '/edit'}`)
      }
    >
      <Badge {...STATE_BADGES[state]} label={t(`outings.drafts.states.${state}`)} />
    </ListRow>
  );
});

/** The outings that exist only on this phone, newest first. */
export function DraftRows(): ReactNode {
  // The editor changes a draft on every tap; this list, hidden behind it, can follow later.
  const drafts = useDeferredStore(useOutbox().drafts.state, (state) => state);
  return (
    <>
      {drafts.some((draft) => getDraftState(draft) === 'queued') && <QueueBanner />}
      <RowGroup>
        {drafts.map((draft) => <DraftRow key={draft.outingId} draft={draft} />).reverse()}
      </RowGroup>
    </>
  );
}
