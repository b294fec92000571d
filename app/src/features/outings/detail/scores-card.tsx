import { compareByRank } from '@kennel/domain/outings/best-dog';
import { MAX_SCORE } from '@kennel/domain/outings/score';
import type { OutingDogView } from '@kennel/domain/outings/views';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/button.tsx';
import { Card } from '@/ui/card.tsx';
import { Column, Row } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { radius, spacing, TOUCH_TARGET, useAppTheme } from '@/ui/theme.ts';
import { Touchable } from '@/ui/touchable.tsx';
import { useDogsById } from '../dogs-by-id.ts';
import { useOutingText } from '../use-outing-text.ts';
import { OutingDogAvatar } from './outing-dog-avatar.tsx';

const COLLAPSED_DOG_COUNT = 12;

function ScoreBar({ score, isBest }: { score: number; isBest: boolean }): ReactNode {
  const { colors } = useAppTheme();
  const backgroundColor = isBest ? colors.gold : colors.primary;
  return (
    <View style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
      <View style={[styles.bar, { flex: score / MAX_SCORE, backgroundColor }]} />
    </View>
  );
}

function ScoreRow({ dog, isLink }: { dog: OutingDogView; isLink: boolean }): ReactNode {
  const { t } = useTranslation();
  const name = useOutingText().getDogLabel(dog);
  const { breed, score, isBest } = dog;
  const label =
    score === null
      ? t('outings.detail.unscoredDog', { name })
      : t('outings.detail.scoredDog', { name, score });
  const content = (
    <Row gap="md" style={styles.row}>
      <OutingDogAvatar dog={dog} size={32} />
      <Column fill>
        <Text>{name}</Text>
        {breed ? (
          <Text variant="small" numberOfLines={1}>
            {breed}
          </Text>
        ) : null}
      </Column>
      {score !== null && <ScoreBar score={score} isBest={isBest} />}
      <Text variant="strong" style={styles.score}>
        {score ?? '–'}
      </Text>
    </Row>
  );

  return isLink ? (
    <Touchable role="link" aria-label={label} onPress={() => router.navigate(`/dogs/${dog.dogId}`)}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label}>
      {content}
    </View>
  );
}

interface Props {
  dogs: OutingDogView[];
  /** Whether a dog of the viewer's pack opens its profile. */
  hasLinks: boolean;
}

export function ScoresCard({ dogs, hasLinks }: Props): ReactNode {
  const { t } = useTranslation();
  const dogsById = useDogsById();
  const [isExpanded, setIsExpanded] = useState(false);
  const rankedDogs = [...dogs].sort(compareByRank);
  const shownDogs = isExpanded ? rankedDogs : rankedDogs.slice(0, COLLAPSED_DOG_COUNT);
  return (
    <Card aria-label={t('outings.fields.dogs')} style={styles.card}>
      {shownDogs.map((dog, index) => (
        <ScoreRow
          key={dog.dogId ?? index}
          dog={dog}
          isLink={hasLinks && dog.dogId !== null && dogsById.has(dog.dogId)}
        />
      ))}
      {shownDogs.length < dogs.length && (
        <Button
          variant="text"
          label={t('outings.detail.showAllDogs', { count: dogs.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.sm },
  row: { minHeight: TOUCH_TARGET, paddingVertical: spacing.xs },
  track: { width: '30%', flexDirection: 'row', height: 10, borderRadius: radius.full },
  bar: { borderRadius: radius.full },
  score: { minWidth: spacing.md, textAlign: 'right' },
});
