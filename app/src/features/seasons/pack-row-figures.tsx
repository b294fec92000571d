import { formatMeanScore } from '@kennel/domain/seasons/format';
import type { DogFigures } from '@kennel/domain/seasons/views';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/i18n/use-format.ts';
import { Badge } from '@/ui/badge.tsx';
import { Column } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';

/** A larger count would take its width from the dog's name. */
const MAX_COUNT_FONT_SCALE = 1.15;

export function PackRowFigures({ figures }: { figures: DogFigures }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Column style={styles.figures}>
      <Text variant="heading">{formatMeanScore(format, figures.meanScore)}</Text>
      <Text variant="caption" maxFontSizeMultiplier={MAX_COUNT_FONT_SCALE}>
        {t('seasons.outingCount', { count: figures.outingCount })}
      </Text>
    </Column>
  );
}

export function BestDogBadge({ figures }: { figures: DogFigures }): ReactNode {
  const { t } = useTranslation();
  if (figures.bestDogCount === 0) return null;
  return <Badge tone="gold" label={t('seasons.bestDogCount', { times: figures.bestDogCount })} />;
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-end' } });
