import type { HunterView } from '@kennel/domain/social/views';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RelationButton } from './relation-button.tsx';

/** The compact button of a list row: it shows the state of the follow, and toggles it. */
export function FollowButton({ hunter }: { hunter: HunterView }): ReactNode {
  const { t } = useTranslation();
  const status = hunter.outgoingFollow;
  return (
    <RelationButton
      hunter={hunter}
      change={status ? 'unfollow' : 'follow'}
      variant={status ? 'outlined' : 'primary'}
      label={t(`social.follow.${status ?? 'follow'}`)}
    />
  );
}
