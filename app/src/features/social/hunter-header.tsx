import type { HunterView } from '@kennel/domain/social/views';
import { mdiAccountRemoveOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/ui/action-sheet.tsx';
import { Avatar } from '@/ui/avatar.tsx';
import { Badge } from '@/ui/badge.tsx';
import { HeroHeader } from '@/ui/hero-header.tsx';
import { useGoBack } from '@/ui/use-go-back.ts';
import { useHunterActions } from './use-hunter-actions.ts';
import { useModerationActions } from './use-moderation-actions.tsx';

export function HunterHeader({ hunter, isOwn }: { hunter: HunterView; isOwn: boolean }): ReactNode {
  const { t } = useTranslation();
  const { changeRelation } = useHunterActions(hunter);
  const moderation = useModerationActions(hunter, useGoBack());
  const isFollower = hunter.incomingFollow === 'approved';

  const removeAction: Action = {
    icon: mdiAccountRemoveOutline,
    label: t('social.follow.removeFollower'),
    onPress: () => changeRelation('removeFollower'),
  };
  const actions = [...(isFollower ? [removeAction] : []), ...moderation.actions];
  const badgeLabels = [
    isOwn && t('social.hunter.you'),
    hunter.outgoingFollow && t(`social.follow.${hunter.outgoingFollow}`),
    isFollower && t('social.hunter.followsYou'),
  ];
  const badges = badgeLabels.flatMap((label) =>
    label ? <Badge key={label} tone="hero" label={label} /> : [],
  );

  return (
    <>
      <HeroHeader
        title={hunter.displayName}
        subtitle={`@${hunter.handle}`}
        avatar={<Avatar name={hunter.displayName} size={72} ringed />}
        badges={badges.length > 0 && badges}
        overflowActions={isOwn ? [] : actions}
      />
      {moderation.reportSheet}
    </>
  );
}
