import type { InvitationView } from '@kennel/domain/teams/views';
import { mdiEmailOpenOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button.tsx';
import { Card } from '@/ui/card.tsx';
import { Icon } from '@/ui/icon.tsx';
import { Column, Row } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { useConfirm } from '@/ui/use-confirm.tsx';
import { useAcceptInvitationMutation, useLeaveTeamMutation } from './mutations.ts';

interface Props {
  invitation: InvitationView;
  onAccepted: (teamId: string) => void;
}

export function InvitationCard({ invitation: { teamId, teamName }, onAccepted }: Props): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const acceptMutation = useAcceptInvitationMutation(teamId, () => onAccepted(teamId));
  const declineMutation = useLeaveTeamMutation(teamId);

  async function declineInvitation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('teams.invitation.declineTitle'),
      message: teamName,
      confirmLabel: t('teams.invitation.decline'),
      destructive: true,
    });
    if (isConfirmed) declineMutation.mutate();
  }

  return (
    <Card tone="gold" aria-label={teamName}>
      <Row gap="md">
        <Column fill>
          <Text variant="caption" color="onGoldContainer">
            {t('teams.invitation.title')}
          </Text>
          <Text variant="heading">{teamName}</Text>
        </Column>
        <Icon path={mdiEmailOpenOutline} size={28} color="onGoldContainer" />
      </Row>
      <Row>
        <Column fill>
          <Button
            label={t('teams.invitation.decline')}
            loading={declineMutation.isPending}
            disabled={acceptMutation.isPending}
            onPress={declineInvitation}
          />
        </Column>
        <Column fill>
          <Button
            variant="primary"
            label={t('teams.invitation.accept')}
            loading={acceptMutation.isPending}
            disabled={declineMutation.isPending}
            onPress={acceptMutation.mutate}
          />
        </Column>
      </Row>
    </Card>
  );
}
