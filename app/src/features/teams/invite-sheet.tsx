import type { UserSummary } from '@kennel/domain/accounts/views';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HunterRow } from '@/features/social/hunter-row.tsx';
import { HunterSearchResults } from '@/features/social/hunter-search-results.tsx';
import { Badge } from '@/ui/badge.tsx';
import { BottomSheet } from '@/ui/bottom-sheet.tsx';
import { Button } from '@/ui/button.tsx';
import { SearchField } from '@/ui/search-field.tsx';
import { useInviteMutation } from './mutations.ts';
import { useTeamQuery } from './queries.ts';

function InviteeRow({ teamId, hunter }: { teamId: string; hunter: UserSummary }): ReactNode {
  const { t } = useTranslation();
  const status = useTeamQuery(teamId).data?.members.find(({ id }) => id === hunter.id)?.status;
  const inviteMutation = useInviteMutation(teamId);
  const badges = {
    active: <Badge tone="primary" label={t('teams.invite.member')} />,
    invited: <Badge tone="gold" label={t('teams.invited')} />,
  };
  const inviteButton = (
    <Button
      variant="primary"
      label={t('teams.invite.action')}
      aria-label={t('teams.invite.actionFor', { name: hunter.displayName })}
      loading={inviteMutation.isPending}
      onPress={() => inviteMutation.mutate({ handle: hunter.handle })}
    />
  );
  return (
    <HunterRow
      hunter={hunter}
      opensProfile={false}
      badge={status && badges[status]}
      action={!status && inviteButton}
    />
  );
}

interface Props {
  teamId: string;
  onClose: () => void;
}

/** Stays open after an invitation, so that a whole team is invited in one visit. */
export function InviteSheet({ teamId, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  return (
    <BottomSheet
      visible
      layout="list"
      title={t('teams.invite.title')}
      onClose={onClose}
      controls={<SearchField autoFocus label={t('social.search.label')} onChangeText={setText} />}
    >
      <HunterSearchResults
        text={text}
        // Keyed, so that a recycled row does not inherit a pending invitation.
        renderHunter={(hunter) => <InviteeRow key={hunter.id} teamId={teamId} hunter={hunter} />}
      />
    </BottomSheet>
  );
}
