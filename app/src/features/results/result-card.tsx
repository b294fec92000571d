import type { ResultView } from '@kennel/domain/results/views';
import { mdiBugle, mdiDogSide, mdiPodium, mdiTrophy } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format.ts';
import { Badge } from '@/ui/badge.tsx';
import { Card } from '@/ui/card.tsx';
import { IconDisc } from '@/ui/icon-disc.tsx';
import { Column, Row } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';

const KIND_ICONS = { hunt_trial: mdiBugle, conformation: mdiDogSide, competition: mdiPodium };

interface Props {
  result: ResultView;
  onPress: () => void;
}

export function ResultCard({ result, onPress }: Props): ReactNode {
  const { kind, date, event, points, placing, grade, judgeNotes } = result;
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const isWin = placing === 1;
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <IconDisc icon={KIND_ICONS[kind]} tone={isWin ? 'gold' : 'primary'} />
        <Column fill>
          <Text variant="strong">{event}</Text>
          <Text variant="caption">{`${t(`results.kinds.${kind}`)} · ${formatDay(date)}`}</Text>
        </Column>
      </Row>
      {(placing ?? points ?? grade) !== null && (
        <Row wrap>
          {placing !== null && (
            <Badge
              tone={isWin ? 'gold' : 'primary'}
              icon={isWin ? mdiTrophy : undefined}
              label={t('results.placing', { count: placing, ordinal: true })}
            />
          )}
          {points !== null && (
            <Badge tone="primary" label={t('results.points', { count: points })} />
          )}
          {grade !== null && <Badge tone="info" label={grade} />}
        </Row>
      )}
      {judgeNotes !== null && <Text numberOfLines={6}>{judgeNotes}</Text>}
    </Card>
  );
}
