import type { RollEntry } from '@kennel/domain/meets/views';
import { mdiPaw } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMe } from '@/lib/use-me.ts';
import { Avatar } from '@/ui/avatar.tsx';
import { CardRow } from '@/ui/card-row.tsx';
import { Icon } from '@/ui/icon.tsx';
import { Column, Row } from '@/ui/layout.tsx';
import { ListRow } from '@/ui/list-row.tsx';
import { List } from '@/ui/list.tsx';
import { SectionTitle } from '@/ui/section-title.tsx';
import { Text } from '@/ui/text.tsx';
import { spacing } from '@/ui/theme.ts';

const ROLL_SECTIONS = ['yes', 'maybe', 'unanswered', 'no'] as const;

interface RollItem {
  entry: RollEntry;
  section: (typeof ROLL_SECTIONS)[number];
  indexInSection: number;
  sectionSize: number;
}

function toRollItems(roll: RollEntry[]): RollItem[] {
  return ROLL_SECTIONS.flatMap((section) => {
    const entries = roll.filter(({ answer }) => (answer ?? 'unanswered') === section);
    return entries.map((entry, indexInSection) => ({
      entry,
      section,
      indexInSection,
      sectionSize: entries.length,
    }));
  });
}

interface Props {
  roll: RollEntry[];
  header: ReactNode;
  onRefresh: () => Promise<unknown>;
}

/** The team's members by answer, each with the dogs that they announced. */
export function RollList({ roll, header, onRefresh }: Props): ReactNode {
  return (
    <List
      variant="plain"
      items={toRollItems(roll)}
      getKey={({ entry }) => entry.user.id}
      renderItem={(item) => <RollRow {...item} />}
      header={header}
      onRefresh={onRefresh}
    />
  );
}

function RollRow({
  entry: { user, dogs },
  section,
  indexInSection,
  sectionSize,
}: RollItem): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const isFirst = indexInSection === 0;
  const isLast = indexInSection === sectionSize - 1;
  const dogCount = dogs.length > 0 && (
    <Row gap="xs" aria-hidden>
      <Text variant="heading">{dogs.length}</Text>
      <Icon path={mdiPaw} size={16} color="onSurfaceVariant" />
    </Row>
  );
  return (
    <Column gap="sm" style={isLast && styles.sectionEnd}>
      {isFirst && <SectionTitle title={`${t(`meets.roll.${section}`)} · ${sectionSize}`} />}
      <CardRow isFirst={isFirst} isLast={isLast}>
        <ListRow
          leading={<Avatar name={user.displayName} size={40} />}
          title={user.displayName}
          titleSuffix={user.id === me.id ? t('teams.you') : undefined}
          subtitle={dogs.map((dog) => dog.name).join(', ')}
          trailing={dogCount}
          onPress={() => router.navigate(`/hunters/${user.id}`)}
        />
      </CardRow>
    </Column>
  );
}

const styles = StyleSheet.create({ sectionEnd: { paddingBottom: spacing.md } });
