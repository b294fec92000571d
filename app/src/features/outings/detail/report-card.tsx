import { countMinutesBetween } from '@kennel/domain/clock-time';
import type { OutingView } from '@kennel/domain/outings/views';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { MediaGallery } from '@/features/media/media-gallery.tsx';
import { useFormat } from '@/i18n/use-format.ts';
import { Card } from '@/ui/card.tsx';
import { Figure } from '@/ui/figure.tsx';
import { Row } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { useOutingText } from '../use-outing-text.ts';

interface Props {
  outing: OutingView;
  canDeleteMedia: boolean;
}

/** The day's figures, its photos and its story, which comes last since it can fill many screens. */
export function ReportCard({ outing, canDeleteMedia }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const { getSpeciesNoun } = useOutingText();
  const { animalsStarted = null, bag = [], start, end, media, story } = outing;

  const figures = bag.map((item) => ({ value: String(item.count), label: getSpeciesNoun(item) }));
  if (animalsStarted !== null) {
    const label = t('outings.detail.started', { count: animalsStarted });
    figures.unshift({ value: String(animalsStarted), label });
  }
  if (start && end && end > start) {
    const value = formatDuration(countMinutesBetween(start, end));
    figures.push({ value, label: t('outings.detail.inTheField') });
  }
  if (figures.length === 0 && media.length === 0 && !story) return null;
  const figureStyle = figures.length === 4 ? styles.halfRow : styles.thirdRow;

  return (
    <Card aria-label={t('outings.detail.report')}>
      {figures.length > 0 && (
        <Row wrap style={styles.figures}>
          {figures.map((figure, index) => (
            <Row key={index} style={figureStyle}>
              <Figure {...figure} />
            </Row>
          ))}
        </Row>
      )}
      <MediaGallery media={media} canDelete={canDeleteMedia} />
      {figures.length > 0 && media.length === 0 && story ? <Divider /> : null}
      {story ? <Text selectable>{story}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start' },
  halfRow: { flexGrow: 1, flexBasis: '40%' },
  thirdRow: { flexGrow: 1, flexBasis: '28%' },
});
