import type { DogView } from '@kennel/domain/dogs/views';
import { LIMITS } from '@kennel/domain/limits';
import { memo, useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GroupChips } from '@/features/dogs/group-chips.tsx';
import { usePackQuery } from '@/features/dogs/queries.ts';
import { ChipRow } from '@/ui/chip-row.tsx';
import { Field } from '@/ui/form/field.tsx';
import { Column } from '@/ui/layout.tsx';
import { QueryFallback } from '@/ui/query-view.tsx';
import { Text } from '@/ui/text.tsx';
import { spacing } from '@/ui/theme.ts';
import { useDogsById } from '../dogs-by-id.ts';
import { getBulkScoreTargets, scoreInBulk, selectDogs } from './dog-actions.ts';
import { getTickedDogIds, useEditorState, type EditorProps } from './editor-store.ts';
import { ScoreKeys } from './score-keys.tsx';

const BulkScore = memo(function BulkScore({ editor }: EditorProps): ReactNode {
  const { t } = useTranslation();
  const { coversAllDogs, sharedScore } = useEditorState(editor, (state) => {
    const targets = getBulkScoreTargets(state);
    const firstScore = targets[0]?.score ?? null;
    return {
      coversAllDogs: targets.length === state.draft.content.dogs.length,
      sharedScore: targets.every((dog) => dog.score === firstScore) ? firstScore : null,
    };
  });
  const changeScore = useCallback((score: number | null) => scoreInBulk(editor, score), [editor]);
  const label = t(coversAllDogs ? 'outings.editor.scoreAll' : 'outings.editor.scoreOthers');
  return (
    <Field label={label}>
      <ScoreKeys label={label} score={sharedScore} onChange={changeScore} />
    </Field>
  );
});

/** The count of ticked dogs, and the shortcuts that tick or score many of `dogs` at once. */
export const ChecklistHeader = memo(function ChecklistHeader({
  editor,
  dogs,
}: EditorProps & { dogs: DogView[] }): ReactNode {
  const { t } = useTranslation();
  const packQuery = usePackQuery();
  const dogsById = useDogsById();
  const tickedIds = useEditorState(editor, ({ draft }) => getTickedDogIds(draft.content));
  const count = tickedIds.length;
  const availableDogs = dogs.filter((dog) => dog.isAvailable);

  return (
    <Column gap="sm" style={styles.header}>
      <Text variant="heading" role="heading" aria-level={2}>
        {count > 0 ? t('dogs.dogCount', { count }) : t('outings.fields.dogs')}
      </Text>
      {count > LIMITS.dogsPerOuting && (
        <Text variant="caption" color="error" role="alert">
          {t('errors.too_many', { limit: LIMITS.dogsPerOuting })}
        </Text>
      )}
      {!packQuery.data && <QueryFallback query={packQuery} />}
      {packQuery.data && dogs.length + count === 0 && (
        <Text variant="caption">{t('outings.editor.noDogs')}</Text>
      )}
      {availableDogs.length > 1 && (
        <ChipRow scroll>
          <GroupChips
            dogs={availableDogs}
            value={tickedIds}
            onChange={(dogIds) => selectDogs(editor, dogIds, dogsById)}
          />
        </ChipRow>
      )}
      {count > 1 && <BulkScore editor={editor} />}
    </Column>
  );
});

const styles = StyleSheet.create({ header: { padding: spacing.md, overflow: 'hidden' } });
