import { isUpcoming } from '@kennel/domain/meets/state';
import type { MeetSummary } from '@kennel/domain/meets/views';
import { mdiChevronRight } from '@mdi/js';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '@/lib/use-today.ts';
import { Card } from '@/ui/card.tsx';
import { DateTile } from '@/ui/date-tile.tsx';
import { Icon } from '@/ui/icon.tsx';
import { Column, Row } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { spacing } from '@/ui/theme.ts';
import { MeetBadge } from './meet-badge.tsx';
import { useMeetLabels } from './use-meet-labels.ts';

export const MeetCard = memo(function MeetCard({ meet }: { meet: MeetSummary }): ReactNode {
  const { t } = useTranslation();
  const { title, schedule } = useMeetLabels(meet);
  const today = useToday();
  const counts = [
    t('meets.hunterCount', { count: meet.hunterCount }),
    meet.dogCount > 0 && t('dogs.dogCount', { count: meet.dogCount }),
  ];
  return (
    <Card onPress={() => router.navigate(`/meets/${meet.id}`)} style={styles.card}>
      <Row gap="md">
        <DateTile day={meet.date} tone={isUpcoming(meet, today) ? 'primary' : 'neutral'} />
        <Column fill style={styles.lines}>
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption">{schedule}</Text>
          {meet.status !== 'cancelled' && meet.hunterCount > 0 && (
            <Text variant="caption">{counts.filter(Boolean).join(' · ')}</Text>
          )}
          <MeetBadge meet={meet} />
        </Column>
        <Icon path={mdiChevronRight} color="outline" />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  lines: { gap: 2 },
});
