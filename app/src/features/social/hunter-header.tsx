import type { HunterView } from '@kennel/domain/social/views';
import { mdiAccountRemoveOutline, mdiFlagOutline } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/device-context.ts';
import type { Action } from '@/ui/action-sheet.tsx';
import { Avatar } from '@/ui/avatar.tsx';
import { Badge } from '@/ui/badge.tsx';
import { HeroHeader } from '@/ui/hero-header.tsx';
import { useGoBack } from '@/ui/use-go-back.ts';
import { RELATION_ICONS } from './relation-icons.ts';
import { ReportSheet } from './report-sheet.tsx';
import { useHunterActions } from './use-hunter-actions.ts';

export function HunterHeader({ hunter, isOwn }: { hunter: HunterView; isOwn: boolean }): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { showToast } = useDevice();
  const { changeRelation } = useHunterActions(hunter);
  const [isReporting, setIsReporting] = useState(false);
  const isFollower = hunter.incomingFollow === 'approved';

  function handleBlocked(): void {
    showToast(t('social.block.blocked', { name: hunter.displayName }));
    goBack();
  }

  const removeAction: Action = {
    icon: mdiAccountRemoveOutline,
    label: t('social.follow.removeFollower'),
    onPress: () => changeRelation('removeFollower'),
  };
  const actions: Action[] = [
    ...(isFollower ? [removeAction] : []),
    { icon: mdiFlagOutline, label: t('social.report.action'), onPress: () => setIsReporting(true) },
    {
      icon: RELATION_ICONS.blocked,
      label: t('social.block.block'),
      onPress: () => changeRelation('block', handleBlocked),
      destructive: true,
    },
  ];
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
      {isReporting && (
        <ReportSheet subject="hunter" subjectId={hunter.id} onClose={() => setIsReporting(false)} />
      )}
    </>
  );
}
