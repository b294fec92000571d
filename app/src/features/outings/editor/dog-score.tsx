import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { ErrorText } from '@/ui/error-text.tsx';
import { spacing, TITLE_FONT, TOUCH_TARGET, useAppTheme } from '@/ui/theme.ts';
import { scoreDog, typeScore } from './dog-actions.ts';
import { useDogRowState, type EditorProps } from './editor-store.ts';
import { ScoreKeys } from './score-keys.tsx';

interface Props extends EditorProps {
  dogId: string;
  name: string;
}

/** For a wrapping row: the input ends the dog's line, and the keys take the next one. */
export const DogScore = memo(function DogScore({ editor, dogId, name }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { score, invalidText } = useDogRowState(editor, dogId, ({ draft, invalidScoreTexts }) => ({
    score: draft.content.dogs.find((dog) => dog.dogId === dogId)?.score ?? null,
    invalidText: invalidScoreTexts[dogId],
  }));
  const isInvalid = invalidText !== undefined;
  const label = t('outings.editor.scoreOf', { name });

  return (
    <>
      <View>
        <TextInput
          // A recycled row must not carry the focus over to another dog.
          key={dogId}
          aria-label={label}
          aria-invalid={isInvalid}
          inputMode="numeric"
          maxLength={3}
          selectTextOnFocus
          value={invalidText ?? String(score ?? '')}
          onChangeText={(text) => typeScore(editor, dogId, text.trim())}
          style={[styles.input, { color: isInvalid ? colors.error : colors.onSurface }]}
        />
        <View
          style={[styles.underline, { borderColor: isInvalid ? colors.error : colors.outline }]}
        />
      </View>
      <View style={styles.keys}>
        {isInvalid && <ErrorText message={t('errors.invalid_score')} style={styles.error} />}
        <ScoreKeys
          label={label}
          score={score}
          onChange={(nextScore) => scoreDog(editor, dogId, nextScore)}
        />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  input: {
    width: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    textAlign: 'center',
    fontFamily: TITLE_FONT,
    fontSize: 18,
  },
  // Drawn inside the touch target, whose own edge touches the keys.
  underline: { position: 'absolute', left: 6, right: 6, bottom: 9, borderBottomWidth: 1 },
  keys: {
    width: '100%',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  error: { textAlign: 'right' },
});
