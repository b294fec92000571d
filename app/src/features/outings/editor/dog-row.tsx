import { mdiCheckboxBlankOutline, mdiCheckboxMarked, mdiTrophy } from '@mdi/js';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { StatusBadge } from '@/features/dogs/status-badge.tsx';
import { Icon } from '@/ui/icon.tsx';
import { Column, Row } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { spacing, TOUCH_TARGET, useAppTheme } from '@/ui/theme.ts';
import { Touchable } from '@/ui/touchable.tsx';
import type { DogsById } from '../dogs-by-id.ts';
import { predictBestDogId } from '../drafts/draft-best-dog.ts';
import { getDogIdentity } from '../drafts/draft.ts';
import { useOutingText } from '../use-outing-text.ts';
import { scoreDog, toggleDog, typeScore } from './dog-actions.ts';
import { useEditorState, type EditorProps } from './editor-store.ts';
import { ScoreKeys } from './score-keys.tsx';

interface Props extends EditorProps {
  dogId: string;
  dogsById: DogsById;
}

export const DogRow = memo(function DogRow({ editor, dogId, dogsById }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { getDogLabel } = useOutingText();
  const dog = dogsById.get(dogId);
  const { name, isTicked, score, invalidText, isBest } = useEditorState(editor, (state) => {
    const { content, base } = state.draft;
    const entry = content.dogs.find((tickedDog) => tickedDog.dogId === dogId);
    return {
      name: dog?.name ?? getDogLabel(getDogIdentity(state.draft, dogId)),
      isTicked: entry !== undefined,
      score: entry?.score ?? null,
      invalidText: state.invalidScoreTexts[dogId],
      isBest: entry !== undefined && predictBestDogId(content, base, dogsById) === dogId,
    };
  });
  const isInvalid = invalidText !== undefined;
  const scoreLabel = t('outings.editor.scoreOf', { name });
  const inputColors = {
    color: isInvalid ? colors.error : colors.onSurface,
    borderColor: isInvalid ? colors.error : colors.outline,
  };

  return (
    <View style={styles.row}>
      <Row>
        <Touchable
          role="checkbox"
          aria-checked={isTicked}
          onPress={() => toggleDog(editor, dogId, dogsById)}
          style={styles.checkbox}
        >
          <Icon
            path={isTicked ? mdiCheckboxMarked : mdiCheckboxBlankOutline}
            color={isTicked ? 'primary' : 'outline'}
          />
          <Row wrap fill style={styles.identity}>
            <Text variant="strong" style={styles.name}>
              {name}
            </Text>
            {isBest && (
              <Icon
                path={mdiTrophy}
                size={20}
                color="onGoldContainer"
                label={t('outings.bestDog')}
              />
            )}
            {dog && !dog.isAvailable && <StatusBadge dog={dog} />}
          </Row>
        </Touchable>
        {isTicked && (
          <TextInput
            // A recycled row must not carry the focus over to another dog.
            key={dogId}
            aria-label={scoreLabel}
            aria-invalid={isInvalid}
            inputMode="numeric"
            maxLength={3}
            selectTextOnFocus
            value={invalidText ?? String(score ?? '')}
            onChangeText={(text) => typeScore(editor, dogId, text.trim())}
            style={[styles.input, inputColors]}
          />
        )}
      </Row>
      {isTicked && (
        <Column gap="sm" style={styles.score}>
          {isInvalid && (
            <Text variant="caption" color="error" role="alert" style={styles.error}>
              {t('errors.invalid_score')}
            </Text>
          )}
          <ScoreKeys
            label={scoreLabel}
            score={score}
            onChange={(nextScore) => scoreDog(editor, dogId, nextScore)}
          />
        </Column>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md },
  checkbox: { flex: 1, minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  identity: { rowGap: 0, paddingVertical: spacing.xs },
  name: { flexShrink: 1 },
  input: {
    width: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    borderBottomWidth: 1,
    textAlign: 'center',
    fontSize: 16,
    fontWeight: '600',
  },
  score: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  error: { textAlign: 'right' },
});
