import type { OutingContent } from '@kennel/domain/outings/content';
import type { ReactNode } from 'react';
import { Screen } from '@/ui/screen.tsx';
import { ScrollBody } from '@/ui/scroll-body.tsx';
import type { StoredDraft } from '../drafts/draft.ts';
import { QueueBanner } from '../drafts/queue-banner.tsx';
import { getDiscardTarget, useDiscardAction } from '../drafts/use-discard-action.ts';
import { useDraftView } from '../drafts/use-draft-view.ts';
import { OutingCards } from './outing-cards.tsx';
import { OutingHeader } from './outing-header.tsx';
import { RefusalBanner } from './refusal-banner.tsx';

interface Props {
  draft: StoredDraft;
  submission: OutingContent;
}

export function QueuedOuting({ draft, submission }: Props): ReactNode {
  const outing = useDraftView({ ...draft, content: submission }, 'author');
  const discardAction = useDiscardAction(draft.outingId, getDiscardTarget(draft));
  return (
    <Screen header={<OutingHeader isQueued outing={outing} overflowActions={[discardAction]} />}>
      <ScrollBody>
        {draft.refusal ? <RefusalBanner draft={draft} localCopy={outing} /> : <QueueBanner />}
        <OutingCards outing={outing} />
      </ScrollBody>
    </Screen>
  );
}
