import { mdiPencilOutline } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/device-context.ts';
import { useFormat } from '@/i18n/use-format.ts';
import { useToday } from '@/lib/use-today.ts';
import { Banner } from '@/ui/banner.tsx';
import { createNewDraft } from '../drafts/draft.ts';
import { useOutbox } from '../drafts/outbox-context.ts';
import { OutingEditor } from './outing-editor.tsx';

/** Resumes the latest unfinished outing, if there is one. Starting a new one keeps it in the list. */
export function NewOutingScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { createUuid } = useDevice();
  const today = useToday();
  const { drafts } = useOutbox();
  const [unfinishedDraft] = useState(() =>
    drafts.state.getState().findLast(({ base, submission }) => !base && !submission),
  );
  const [draft, setDraft] = useState(() => unfinishedDraft ?? createNewDraft(today, createUuid));

  const notice = draft === unfinishedDraft && (
    <Banner
      tone="neutral"
      icon={mdiPencilOutline}
      message={t('outings.editor.resumed', { day: formatDay(draft.content.date) })}
      action={{
        label: t('outings.editor.startAfresh'),
        onPress: () => setDraft(createNewDraft(today, createUuid)),
      }}
    />
  );
  return <OutingEditor key={draft.outingId} getInitialDraft={() => draft} notice={notice} />;
}
