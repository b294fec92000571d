import { invitationInputSchema, type InvitationInput } from '@kennel/domain/teams/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/device-context.ts';
import { FormSheet } from '@/ui/form/form-sheet.tsx';
import { TextField } from '@/ui/form/text-field.tsx';
import { useSchemaForm } from '@/ui/form/use-schema-form.ts';
import { useInviteMutation } from './mutations.ts';

interface Props {
  teamId: string;
  onClose: () => void;
}

export function InviteSheet({ teamId, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useDevice();
  const form = useSchemaForm(invitationInputSchema, { handle: '' });
  const inviteMutation = useInviteMutation(teamId);

  async function sendInvitation(input: InvitationInput): Promise<void> {
    await inviteMutation.mutateAsync(input);
    showToast(t('teams.invite.sent', { handle: input.handle }));
  }

  return (
    <FormSheet
      title={t('teams.invite.title')}
      submitLabel={t('teams.invite.submit')}
      form={form}
      onSubmit={sendInvitation}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="handle"
        label={t('teams.invite.handle')}
        hint={t('teams.invite.hint')}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
    </FormSheet>
  );
}
