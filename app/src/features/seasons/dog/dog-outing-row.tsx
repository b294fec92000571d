import type { DogOutingView } from '@kennel/domain/seasons/views';
import { mdiTrophy } from '@mdi/js';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutingText } from '@/features/outings/use-outing-text.ts';
import { Badge } from '@/ui/badge.tsx';
import { DateTile } from '@/ui/date-tile.tsx';
import { ListRow } from '@/ui/list-row.tsx';
import { Text } from '@/ui/text.tsx';

function Score({ score }: { score: number | null }): ReactNode {
  const { t } = useTranslation();
  if (score === null) return <Text variant="caption">{t('seasons.dog.unscored')}</Text>;
  return <Text variant="heading">{score}</Text>;
}

export const DogOutingRow = memo(function DogOutingRow({
  dogOuting: { date, score, outing },
}: {
  dogOuting: DogOutingView;
}): ReactNode {
  const { t } = useTranslation();
  const { getTitle } = useOutingText();
  if (!outing) {
    return (
      <ListRow
        leading={<DateTile day={date} tone="neutral" />}
        title={t('seasons.dog.hiddenOuting')}
        subtitle={t('seasons.dog.hiddenOutingHint')}
        trailing={<Score score={score} />}
      />
    );
  }
  return (
    <ListRow
      leading={<DateTile day={date} />}
      title={getTitle(outing)}
      trailing={<Score score={score} />}
      onPress={() => router.navigate(`/outings/${outing.id}`)}
    >
      {outing.isBestDog && <Badge tone="gold" icon={mdiTrophy} label={t('outings.bestDog')} />}
    </ListRow>
  );
});
