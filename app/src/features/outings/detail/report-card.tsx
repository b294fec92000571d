import { countMinutesBetween } from '@kennel/domain/clock-time';
import type { OutingView } from '@kennel/domain/outings/views';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { useFormat } from '@/i18n/use-format.ts';
import { Card } from '@/ui/card.tsx';
import { Figure } from '@/ui/figure.tsx';
import { Row } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { useOutingText } from '../use-outing-text.ts';

/** The day's figures and its story. */
export function ReportCard({ outing }: { outing: OutingView }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const { getSpeciesNoun } = useOutingText();
  const { animalsStarted = null, bag = [], start, end, story } = outing;

  const figures = bag.map((item) => ({ value: String(item.count), label: getSpeciesNoun(item) }));
  if (animalsStarted !== null) {
    const label = t('outings.detail.started', { count: animalsStarted });
    figures.unshift({ value: String(animalsStarted), label });
  }
  if (start && end && end > start) {
    const value = formatDuration(countMinutesBetween(start, end));
    figures.push({ value, label: t('outings.detail.inTheField') });
  }
  if (figures.length === 0 && !story) return null;

  return (
    <Card aria-label={t('outings.detail.report')}>
      {figures.length > 0 && (
        <Row wrap style={styles.figures}>
          {figures.map((figure, index) => (
            <Row key={index} style={styles.figure}>
              <Figure {...figure} />
            </Row>
          ))}
        </Row>
      )}
      {figures.length > 0 && story ? <Divider /> : null}
      {story ? <Text selectable>{story}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start' },
  figure: { flexGrow: 1, flexBasis: '28%' },
});
