import { RELATION_KINDS, type RelationKind } from '@kennel/domain/social/schemas';
import type { HunterView } from '@kennel/domain/social/views';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/lib/use-me.ts';
import { EmptyState } from '@/ui/empty-state.tsx';
import { Header } from '@/ui/header.tsx';
import { PagedList } from '@/ui/paged-list.tsx';
import { Screen } from '@/ui/screen.tsx';
import { FollowButton } from './follow-button.tsx';
import { useRelationsQuery } from './hunter-queries.ts';
import { HunterRow } from './hunter-row.tsx';
import { RelationButton } from './relation-button.tsx';
import { RELATION_ICONS } from './relation-icons.ts';
import { RequestButtons } from './request-buttons.tsx';

export function RelationsScreen(): ReactNode {
  const params = useLocalSearchParams<{ kind: string }>();
  const kind = RELATION_KINDS.find((candidate) => candidate === params.kind);
  return kind ? <RelationList kind={kind} /> : <Redirect href="/settings" />;
}

function RelationList({ kind }: { kind: RelationKind }): ReactNode {
  const { t } = useTranslation();
  const { handle } = useMe();
  const query = useRelationsQuery(kind);
  const searchAction = {
    label: t('social.search.title'),
    onPress: () => router.navigate('/hunters'),
  };

  return (
    <Screen header={<Header title={t(`social.relations.${kind}.title`)} />}>
      <PagedList
        query={query}
        getKey={(hunter) => hunter.id}
        renderItem={(hunter) => <RelationRow kind={kind} hunter={hunter} />}
        empty={
          <EmptyState
            icon={RELATION_ICONS[kind]}
            title={t(`social.relations.${kind}.emptyTitle`)}
            message={t(`social.relations.${kind}.emptyMessage`, { handle })}
            action={kind === 'following' ? searchAction : undefined}
          />
        }
      />
    </Screen>
  );
}

function RelationRow({ kind, hunter }: { kind: RelationKind; hunter: HunterView }): ReactNode {
  const { t } = useTranslation();
  switch (kind) {
    case 'requests':
      return <HunterRow isActionWide hunter={hunter} action={<RequestButtons hunter={hunter} />} />;
    case 'followers':
      return (
        <HunterRow
          hunter={hunter}
          action={
            <RelationButton hunter={hunter} change="removeFollower" label={t('common.remove')} />
          }
        />
      );
    case 'following':
      return <HunterRow hunter={hunter} action={<FollowButton hunter={hunter} />} />;
    case 'blocked':
      return (
        <HunterRow
          hunter={hunter}
          opensProfile={false}
          action={
            <RelationButton hunter={hunter} change="unblock" label={t('social.block.unblock')} />
          }
        />
      );
  }
}
