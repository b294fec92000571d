import { LIMITS } from '@kennel/domain/limits';
import { mdiAccountQuestionOutline, mdiAccountSearchOutline } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/ui/empty-state.tsx';
import { Header } from '@/ui/header.tsx';
import { List } from '@/ui/list.tsx';
import { QueryView } from '@/ui/query-view.tsx';
import { Screen } from '@/ui/screen.tsx';
import { ScrollBody } from '@/ui/scroll-body.tsx';
import { SearchField } from '@/ui/search-field.tsx';
import { FollowButton } from './follow-button.tsx';
import { useHunterSearchQuery } from './hunter-queries.ts';
import { HunterRow } from './hunter-row.tsx';

export function HunterSearchScreen(): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchText = text.trim().slice(0, LIMITS.nameLength);

  return (
    <Screen
      header={
        <Header title={t('social.search.title')}>
          <SearchField autoFocus label={t('social.search.label')} onChangeText={setText} />
        </Header>
      }
    >
      {searchText ? (
        <SearchResults text={searchText} />
      ) : (
        <ScrollBody>
          <EmptyState
            icon={mdiAccountSearchOutline}
            title={t('social.search.promptTitle')}
            message={t('social.search.promptMessage')}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}

function SearchResults({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const query = useHunterSearchQuery(text);

  return (
    <QueryView query={query}>
      {(hunters) => (
        <List
          items={hunters}
          getKey={(hunter) => hunter.id}
          renderItem={(hunter) => (
            <HunterRow hunter={hunter} action={<FollowButton hunter={hunter} />} />
          )}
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
