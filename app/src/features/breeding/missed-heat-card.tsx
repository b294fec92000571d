import { addDays, countDaysBetween, type DayRange } from '@kennel/domain/calendar';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/i18n/use-format.ts';
import { Button } from '@/ui/button.tsx';
import { Card } from '@/ui/card.tsx';
import { Row } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { useBreedingSettingsMutation } from './queries.ts';

interface Props {
  dogId: string;
  interval: DayRange;
}

export function MissedHeatCard({ dogId, interval: { from, to } }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const settingsMutation = useBreedingSettingsMutation(dogId);
  const dayCount = countDaysBetween(from, to);
  const midpoint = addDays(from, Math.round(dayCount / 2));
  return (
    <Card tone="gold">
      <Text variant="heading" role="heading" aria-level={2}>
        {t('breeding.missedHeat.title')}
      </Text>
      <Text>
        {t('breeding.missedHeat.message', {
          dayCount,
          from: formatDay(from, 'full'),
          to: formatDay(to, 'full'),
        })}
      </Text>
      <Row wrap>
        <Button
          variant="primary"
          label={t('breeding.missedHeat.yes')}
          onPress={() => router.navigate(`/dogs/${dogId}/breeding/new?kind=heat&date=${midpoint}`)}
          style={styles.answer}
        />
        <Button
          label={t('breeding.missedHeat.no')}
          loading={settingsMutation.isPending}
          onPress={() => settingsMutation.mutate({ heatsCheckedUntil: to })}
          style={styles.answer}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ answer: { flexGrow: 1, maxWidth: '100%' } });
