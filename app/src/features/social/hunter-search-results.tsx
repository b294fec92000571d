import { LIMITS } from '@kennel/domain/limits';
import type { HunterView } from '@kennel/domain/social/views';
import { mdiAccountQuestionOutline, mdiAccountSearchOutline } from '@mdi/js';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/ui/empty-state.tsx';
import { Column } from '@/ui/layout.tsx';
import { List } from '@/ui/list.tsx';
import { QueryView } from '@/ui/query-view.tsx';
import { useHunterSearchQuery } from './hunter-queries.ts';

interface Props {
  text: string;
  renderHunter: (hunter: HunterView) => ReactElement;
}

function MatchList({ text, renderHunter }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryView query={useHunterSearchQuery(text)}>
      {(hunters) => (
        <List
          items={hunters}
          getKey={(hunter) => hunter.id}
          renderItem={renderHunter}
          empty={
            <EmptyState
              tone="neutral"
              icon={mdiAccountQuestionOutline}
              title={t('social.search.emptyTitle')}
              message={t('social.search.emptyMessage')}
            />
          }
        />
      )}
    </QueryView>
  );
}

/** The hunters whose name or handle matches `text`, or a prompt until it has been typed. */
export function HunterSearchResults({ text, renderHunter }: Props): ReactNode {
  const { t } = useTranslation();
  const searchText = text.trim().slice(0, LIMITS.nameLength);
  if (searchText) return <MatchList text={searchText} renderHunter={renderHunter} />;
  return (
    <Column>
      <EmptyState
        icon={mdiAccountSearchOutline}
        title={t('social.search.promptTitle')}
        message={t('social.search.promptMessage')}
      />
    </Column>
  );
}
