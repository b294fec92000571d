import type { TeamMemberView } from '@kennel/domain/teams/views';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useModerationActions } from '@/features/social/use-moderation-actions.tsx';
import type { Action } from '@/ui/action-sheet.tsx';
import { OverflowMenu } from '@/ui/overflow-menu.tsx';

interface Props {
  member: TeamMemberView;
  adminActions: Action[];
}

/** Offers "Report" and "Block" too, since a member who has blocked the user has no profile to open. */
export function MemberMenu({ member, adminActions }: Props): ReactNode {
  const { t } = useTranslation();
  const { actions, reportSheet } = useModerationActions(member);
  return (
    <>
      <OverflowMenu
        title={member.displayName}
        label={t('teams.memberActions', { name: member.displayName })}
        actions={[...adminActions, ...actions]}
      />
      {reportSheet}
    </>
  );
}
