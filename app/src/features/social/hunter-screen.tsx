import type { HunterView } from '@kennel/domain/social/views';
import { mdiAccountPlusOutline, mdiBugle } from '@mdi/js';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/lib/use-me.ts';
import { Card } from '@/ui/card.tsx';
import { EmptyState } from '@/ui/empty-state.tsx';
import { PagedList } from '@/ui/paged-list.tsx';
import { QueryView } from '@/ui/query-view.tsx';
import { Screen } from '@/ui/screen.tsx';
import { Text } from '@/ui/text.tsx';
import { FeedCard } from './feed-card.tsx';
import { useHunterOutingsQuery } from './feed-queries.ts';
import { HunterHeader } from './hunter-header.tsx';
import { useHunterQuery } from './hunter-queries.ts';
import { RelationButton } from './relation-button.tsx';
import { RequestButtons } from './request-buttons.tsx';

export function HunterScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryView query={useHunterQuery(id)} screenTitle={t('social.hunter.title')}>
      {(hunter) => <HunterProfile hunter={hunter} />}
    </QueryView>
  );
}

function HunterProfile({ hunter }: { hunter: HunterView }): ReactNode {
  const { t } = useTranslation();
  const isOwn = useMe().id === hunter.id;
  const outingsQuery = useHunterOutingsQuery(hunter.id);
  const name = hunter.displayName;
  const relation = isOwn ? 'own' : (hunter.outgoingFollow ?? 'none');

  const requestCard = hunter.incomingFollow === 'pending' && (
    <Card>
      <Text variant="strong">{t('social.hunter.asksToFollow', { name })}</Text>
      <RequestButtons hunter={hunter} />
    </Card>
  );

  return (
    <Screen
      header={<HunterHeader hunter={hunter} isOwn={isOwn} />}
      footer={!isOwn && <FollowAction hunter={hunter} />}
    >
      <PagedList
        variant="cards"
        query={outingsQuery}
        header={requestCard}
        getKey={(outing) => outing.id}
        renderItem={(outing) => <FeedCard outing={outing} showsAuthor={false} />}
        empty={
          <EmptyState
            icon={mdiBugle}
            title={t('social.hunter.emptyTitle')}
            message={t(`social.hunter.emptyMessages.${relation}`, { name })}
          />
        }
      />
    </Screen>
  );
}

function FollowAction({ hunter }: { hunter: HunterView }): ReactNode {
  const { t } = useTranslation();
  if (hunter.outgoingFollow) {
    const labelKey = hunter.outgoingFollow === 'pending' ? 'withdraw' : 'unfollow';
    return (
      <RelationButton hunter={hunter} change="unfollow" label={t(`social.follow.${labelKey}`)} />
    );
  }
  return (
    <RelationButton
      hunter={hunter}
      change="follow"
      variant="main"
      icon={mdiAccountPlusOutline}
      label={t('social.follow.follow')}
    />
  );
}
