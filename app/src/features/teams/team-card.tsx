import type { TeamSummary } from '@kennel/domain/teams/views';
import { mdiChevronRight } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/ui/avatar.tsx';
import { Card } from '@/ui/card.tsx';
import { Icon } from '@/ui/icon.tsx';
import { Column, Row } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { useAppTheme } from '@/ui/theme.ts';
import { useTeamQuery } from './queries.ts';
import { getActiveMembers, useTeamSummary } from './team-summary.ts';

const MAX_AVATAR_COUNT = 8;
const AVATAR_SIZE = 36;

export function TeamCard({ team }: { team: TeamSummary }): ReactNode {
  const { colors } = useAppTheme();
  const details = useTeamQuery(team.id).data;
  const summary = useTeamSummary(details);
  const visibleMembers = getActiveMembers(details).slice(0, MAX_AVATAR_COUNT);
  return (
    <Card
      onPress={() => router.navigate(`/teams/${team.id}`)}
      style={{ backgroundColor: colors.hero, borderColor: colors.hero }}
    >
      <Column>
        <Text variant="heading" color="onHero">
          {team.name}
        </Text>
        <Text color="onHeroVariant">{summary}</Text>
      </Column>
      <Row>
        <View style={styles.avatars}>
          {visibleMembers.map((member) => (
            <View key={member.id} style={styles.avatar}>
              <Avatar name={member.displayName} size={AVATAR_SIZE} ringed />
            </View>
          ))}
        </View>
        <Icon path={mdiChevronRight} color="onHeroVariant" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  avatars: { flex: 1, flexDirection: 'row', height: AVATAR_SIZE },
  avatar: { marginRight: -6 },
});
