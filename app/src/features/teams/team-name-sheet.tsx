import { teamInputSchema, type TeamInput } from '@kennel/domain/teams/schemas';
import type { TeamSummary } from '@kennel/domain/teams/views';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordId } from '@/lib/use-record-id.ts';
import { FormSheet } from '@/ui/form/form-sheet.tsx';
import { TextField } from '@/ui/form/text-field.tsx';
import { useSchemaForm } from '@/ui/form/use-schema-form.ts';
import { useSaveTeamMutation } from './mutations.ts';

interface Props {
  /** The team to rename. Without it, the sheet creates one. */
  team?: TeamSummary;
  onSaved?: (teamId: string) => void;
  onClose: () => void;
}

export function TeamNameSheet({ team, onSaved, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const teamId = useRecordId(team?.id);
  const form = useSchemaForm(teamInputSchema, { name: team?.name ?? '' });
  const saveMutation = useSaveTeamMutation(teamId);

  async function saveTeam(input: TeamInput): Promise<void> {
    await saveMutation.mutateAsync(input);
    onSaved?.(teamId);
  }

  return (
    <FormSheet
      title={t(team ? 'teams.rename' : 'teams.newTeam')}
      submitLabel={t(team ? 'common.save' : 'teams.createSubmit')}
      form={form}
      onSubmit={saveTeam}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('teams.name')}
        hint={team ? undefined : t('teams.createHint')}
        autoCapitalize="words"
        autoFocus
      />
    </FormSheet>
  );
}
