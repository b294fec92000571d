import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/ui/header.tsx';
import { Screen } from '@/ui/screen.tsx';
import { SearchField } from '@/ui/search-field.tsx';
import { FollowButton } from './follow-button.tsx';
import { HunterRow } from './hunter-row.tsx';
import { HunterSearchResults } from './hunter-search-results.tsx';

export function HunterSearchScreen(): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');

  return (
    <Screen
      header={
        <Header title={t('social.search.title')}>
          <SearchField autoFocus label={t('social.search.label')} onChangeText={setText} />
        </Header>
      }
    >
      <HunterSearchResults
        text={text}
        renderHunter={(hunter) => (
          <HunterRow hunter={hunter} action={<FollowButton hunter={hunter} />} />
        )}
      />
    </Screen>
  );
}
