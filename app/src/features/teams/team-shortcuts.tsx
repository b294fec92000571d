import type { TeamSummary } from '@kennel/domain/teams/views';
import { mdiAccountPlusOutline, mdiDog } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMe } from '@/lib/use-me.ts';
import { Button } from '@/ui/button.tsx';
import { Row } from '@/ui/layout.tsx';
import { spacing } from '@/ui/theme.ts';
import { InviteSheet } from './invite-sheet.tsx';
import { ShareDogsSheet } from './share-dogs-sheet.tsx';

export function TeamShortcuts({ team }: { team: TeamSummary }): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useMe().id === team.adminId;
  const [openSheet, setOpenSheet] = useState<'invite' | 'share' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Row wrap>
      {isAdmin && (
        <Button
          variant="tonal"
          icon={mdiAccountPlusOutline}
          label={t('teams.invite.action')}
          onPress={() => setOpenSheet('invite')}
          style={styles.button}
        />
      )}
      <Button
        variant="tonal"
        icon={mdiDog}
        label={t('teams.sharing.action')}
        onPress={() => setOpenSheet('share')}
        style={styles.button}
      />
      {openSheet === 'invite' && <InviteSheet teamId={team.id} onClose={closeSheet} />}
      {openSheet === 'share' && <ShareDogsSheet team={team} onClose={closeSheet} />}
    </Row>
  );
}

// The padding keeps both French labels on one line at 360 px.
const styles = StyleSheet.create({
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.md },
});
