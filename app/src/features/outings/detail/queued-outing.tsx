import type { OutingContent } from '@kennel/domain/outings/content';
import type { ReactNode } from 'react';
import type { StoredDraft } from '../drafts/draft.ts';
import { QueueBanner } from '../drafts/queue-banner.tsx';
import { getDiscardTarget, useDiscardAction } from '../drafts/use-discard-action.ts';
import { useDraftView } from '../drafts/use-draft-view.ts';
import { OutingCards } from './outing-cards.tsx';
import { OutingLayout } from './outing-layout.tsx';
import { RefusalBanner } from './refusal-banner.tsx';

interface Props {
  draft: StoredDraft;
  submission: OutingContent;
}

export function QueuedOuting({ draft, submission }: Props): ReactNode {
  const outing = useDraftView({ ...draft, content: submission }, 'author');
  const discardAction = useDiscardAction(draft.outingId, getDiscardTarget(draft));
  return (
    <OutingLayout isQueued outing={outing} overflowActions={[discardAction]}>
      {draft.refusal ? <RefusalBanner draft={draft} localCopy={outing} /> : <QueueBanner />}
      <OutingCards outing={outing} />
    </OutingLayout>
  );
}
