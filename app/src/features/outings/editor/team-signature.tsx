import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTeamsQuery } from '@/features/teams/queries.ts';
import { ChipGroup } from '@/ui/chip-group.tsx';
import { SwitchRow } from '@/ui/switch-row.tsx';
import { spacing } from '@/ui/theme.ts';
import { useConfirm } from '@/ui/use-confirm.tsx';
import { useDogsById } from '../dogs-by-id.ts';
import { findDogsOutsideTeam, signAsTeam } from './dog-actions.ts';
import { useContentField, type EditorProps } from './editor-store.ts';

export const TeamSignature = memo(function TeamSignature({ editor }: EditorProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const teams = useTeamsQuery().data ?? [];
  const dogsById = useDogsById();
  const teamId = useContentField(editor, 'teamId');
  if (teams.length === 0 && teamId === null) return null;
  const team = teamId === null ? teams[0] : teams.find(({ id }) => id === teamId);

  async function changeTeam(nextTeamId: string | null): Promise<void> {
    const count = findDogsOutsideTeam(editor, nextTeamId, dogsById).length;
    const question = {
      title: t('outings.editor.untickTitle', { count }),
      message: t('outings.editor.untickMessage'),
      confirmLabel: t('outings.editor.untick'),
    };
    if (count === 0 || (await confirm(question))) signAsTeam(editor, nextTeamId, dogsById);
  }

  return (
    <>
      <View style={styles.switchRow}>
        <SwitchRow
          label={t('outings.editor.signAsTeam')}
          hint={team && t('outings.editor.signedHint', { team: team.name })}
          value={teamId !== null}
          onChange={(isSigned) => void changeTeam(isSigned ? (team?.id ?? null) : null)}
        />
      </View>
      {teamId !== null && teams.some(({ id }) => id !== teamId) && (
        <ChipGroup
          scroll
          label={t('common.tabs.team')}
          options={teams.map(({ id, name }) => ({ value: id, label: name }))}
          value={teamId}
          onChange={(nextTeamId) => void changeTeam(nextTeamId)}
        />
      )}
    </>
  );
});

// Cancels the row's own padding, which the checklist's header already has.
const styles = StyleSheet.create({
  switchRow: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
});
