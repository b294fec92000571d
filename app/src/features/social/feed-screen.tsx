import { FEED_SCOPES, type FeedScope } from '@kennel/domain/social/schemas';
import { mdiAccountSearchOutline, mdiNewspaperVariantOutline } from '@mdi/js';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefetchOnFocus } from '@/lib/use-refetch-on-focus.ts';
import { Banner } from '@/ui/banner.tsx';
import { ChipGroup } from '@/ui/chip-group.tsx';
import { EmptyState } from '@/ui/empty-state.tsx';
import { IconButton } from '@/ui/icon-button.tsx';
import { PagedList } from '@/ui/paged-list.tsx';
import { Screen } from '@/ui/screen.tsx';
import { TabHeader } from '@/ui/tab-header.tsx';
import { FeedCard } from './feed-card.tsx';
import { FEED_KEY, useFeedQuery } from './feed-queries.ts';
import { HUNTERS_KEY, useRelationCountsQuery } from './hunter-queries.ts';
import { RELATION_ICONS } from './relation-icons.ts';

export function FeedScreen(): ReactNode {
  const { t } = useTranslation();
  const [scope, setScope] = useState<FeedScope>('all');
  const query = useFeedQuery(scope);
  const requestCount = useRelationCountsQuery().data?.requests ?? 0;
  useRefetchOnFocus(FEED_KEY);
  useRefetchOnFocus(HUNTERS_KEY);

  const searchAction = {
    icon: mdiAccountSearchOutline,
    label: t('social.search.title'),
    onPress: () => router.navigate('/hunters'),
  };
  const requestBanner = requestCount > 0 && (
    <Banner
      tone="primary"
      icon={RELATION_ICONS.requests}
      message={t('social.feed.requests', { count: requestCount })}
      action={{
        label: t('social.feed.answerRequests'),
        onPress: () => router.navigate('/relations/requests'),
      }}
    />
  );

  return (
    <Screen
      header={
        <TabHeader title={t('common.tabs.feed')} actions={<IconButton {...searchAction} />}>
          <ChipGroup
            scroll
            label={t('social.feed.scope')}
            options={FEED_SCOPES.map((value) => ({
              value,
              label: t(`social.feed.scopes.${value}`),
            }))}
            value={scope}
            onChange={setScope}
          />
        </TabHeader>
      }
    >
      <PagedList
        key={scope}
        variant="cards"
        query={query}
        header={requestBanner}
        getKey={(outing) => outing.id}
        getItemType={(outing) => (outing.media.length > 0 ? 'media' : 'text')}
        renderItem={(outing) => <FeedCard outing={outing} showsAuthor />}
        empty={
          <EmptyState
            icon={mdiNewspaperVariantOutline}
            title={t(`social.feed.empty.${scope}.title`)}
            message={t(`social.feed.empty.${scope}.message`)}
            action={searchAction}
          />
        }
      />
    </Screen>
  );
}
