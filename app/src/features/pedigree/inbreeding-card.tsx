import type { InbreedingView } from '@kennel/domain/pedigree/views';
import { mdiRepeat } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/i18n/use-format.ts';
import { Badge } from '@/ui/badge.tsx';
import { Card } from '@/ui/card.tsx';
import { Column, Row } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';

interface Props {
  title: string;
  summary: InbreedingView;
}

export function InbreedingCard({ title, summary }: Props): ReactNode {
  const { inbreeding, generationCount, completeGenerationCount, commonAncestorNames } = summary;
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const generations = [
    t('pedigree.generationsKnown', { count: generationCount }),
    t('pedigree.generationsComplete', { count: completeGenerationCount }),
  ];
  return (
    <Card aria-label={title}>
      <Column>
        <Row wrap style={styles.headline}>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text variant="title">{formatPercent(inbreeding)}</Text>
        </Row>
        <Text variant="caption">{generations.join(', ')}</Text>
      </Column>
      {commonAncestorNames.length > 0 && (
        <Row wrap gap="xs">
          <Text variant="caption">{t('pedigree.commonAncestors')}</Text>
          {commonAncestorNames.map((name, index) => (
            <Badge key={index} tone="gold" icon={mdiRepeat} label={name} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ headline: { justifyContent: 'space-between', rowGap: 0 } });
