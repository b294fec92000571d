import type { RollEntry } from '@kennel/domain/meets/views';
import { mdiPaw } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/lib/use-me.ts';
import { Avatar } from '@/ui/avatar.tsx';
import { Icon } from '@/ui/icon.tsx';
import { Column, Row } from '@/ui/layout.tsx';
import { ListRow } from '@/ui/list-row.tsx';
import { RowGroup } from '@/ui/row-group.tsx';
import { SectionTitle } from '@/ui/section-title.tsx';
import { Text } from '@/ui/text.tsx';

const ROLL_SECTIONS = ['yes', 'maybe', 'unanswered', 'no'] as const;

/** The team's members by answer, each with the dogs that they announced. */
export function RollList({ roll }: { roll: RollEntry[] }): ReactNode {
  const { t } = useTranslation();
  return ROLL_SECTIONS.map((section) => {
    const entries = roll.filter(({ answer }) => (answer ?? 'unanswered') === section);
    if (entries.length === 0) return null;
    return (
      <Column key={section} gap="sm">
        <SectionTitle title={`${t(`meets.roll.${section}`)} · ${entries.length}`} />
        <RowGroup>
          {entries.map((entry) => (
            <RollRow key={entry.user.id} entry={entry} />
          ))}
        </RowGroup>
      </Column>
    );
  });
}

function RollRow({ entry: { user, dogs } }: { entry: RollEntry }): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const dogCount = dogs.length > 0 && (
    <Row gap="xs" aria-hidden>
      <Text variant="heading">{dogs.length}</Text>
      <Icon path={mdiPaw} size={16} color="onSurfaceVariant" />
    </Row>
  );
  return (
    <ListRow
      leading={<Avatar name={user.displayName} size={40} />}
      title={user.displayName}
      titleSuffix={user.id === me.id ? t('teams.you') : undefined}
      subtitle={dogs.map((dog) => dog.name).join(', ')}
      trailing={dogCount}
      onPress={() => router.navigate(`/hunters/${user.id}`)}
    />
  );
}
