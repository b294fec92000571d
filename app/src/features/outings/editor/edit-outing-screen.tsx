import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/device-context.ts';
import { QueryView } from '@/ui/query-view.tsx';
import { createEditDraft } from '../drafts/draft.ts';
import { useOutbox } from '../drafts/outbox-context.ts';
import { useOutingQuery } from '../queries.ts';
import { OutingEditor } from './outing-editor.tsx';

function EditorLoader({ outingId }: { outingId: string }): ReactNode {
  const { t } = useTranslation();
  const { createUuid } = useDevice();
  const { drafts } = useOutbox();
  const [localDraft] = useState(() => drafts.get(outingId));
  const query = useOutingQuery(outingId, { enabled: !localDraft });

  if (localDraft) return <OutingEditor getInitialDraft={() => localDraft} />;
  return (
    <QueryView query={query} screenTitle={t('outings.editor.titles.changes')}>
      {(outing) =>
        outing.isAuthor ? (
          <OutingEditor getInitialDraft={() => createEditDraft(outing, createUuid)} />
        ) : (
          <Redirect href={`/outings/${outingId}`} />
        )
      }
    </QueryView>
  );
}

/** Edits the phone's draft of the outing if there is one, and otherwise the server's copy. */
export function EditOutingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditorLoader key={id} outingId={id} />;
}
