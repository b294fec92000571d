import type { DogView } from '@kennel/domain/dogs/views';
import { LIMITS } from '@kennel/domain/limits';
import { mdiChevronDown } from '@mdi/js';
import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GroupChips } from '@/features/dogs/group-chips.tsx';
import { isReadyToHunt } from '@/features/dogs/pack-filters.ts';
import { usePackQuery } from '@/features/dogs/queries.ts';
import { useDeferredStore } from '@/lib/use-deferred-store.ts';
import { useToday } from '@/lib/use-today.ts';
import { ChipRow } from '@/ui/chip-row.tsx';
import { ErrorText } from '@/ui/error-text.tsx';
import { IconButton } from '@/ui/icon-button.tsx';
import { Column, Row } from '@/ui/layout.tsx';
import { QueryFallback } from '@/ui/query-view.tsx';
import { Text } from '@/ui/text.tsx';
import { spacing, TOUCH_TARGET } from '@/ui/theme.ts';
import { useDogsById } from '../dogs-by-id.ts';
import { getBulkScoreTargets, scoreInBulk, selectDogs } from './dog-actions.ts';
import { getSelectedDogIds, useEditorState, type EditorProps } from './editor-store.ts';
import { ScoreKeys } from './score-keys.tsx';
import { TeamSignature } from './team-signature.tsx';

interface Props extends EditorProps {
  dogs: DogView[];
}

const Title = memo(function Title({ editor }: EditorProps): ReactNode {
  const { t } = useTranslation();
  const count = useDeferredStore(editor, ({ draft }) => draft.content.dogs.length);
  const isCollapsed = useEditorState(editor, (state) => state.isSelectionCollapsed);
  return (
    <Row style={styles.title}>
      <Text variant="heading" role="heading" aria-level={2}>
        {count > 0 ? t('dogs.dogCount', { count }) : t('outings.fields.dogs')}
      </Text>
      {isCollapsed && (
        <IconButton
          icon={mdiChevronDown}
          label={t('outings.editor.showSelection')}
          onPress={() => editor.setState({ isSelectionCollapsed: false })}
        />
      )}
    </Row>
  );
});

/** The keys are shown before any dog is selected, so that a selection moves no row under the thumb. */
const TitleWithBulkScore = memo(function TitleWithBulkScore({ editor }: EditorProps): ReactNode {
  const { t } = useTranslation();
  const sharedScore = useEditorState(editor, (state) => {
    const [first, ...others] = getBulkScoreTargets(state);
    return first && others.every((dog) => dog.score === first.score) ? first.score : null;
  });
  const { hasDogs, coversAllDogs } = useDeferredStore(editor, (state) => ({
    hasDogs: state.draft.content.dogs.length > 0,
    coversAllDogs: getBulkScoreTargets(state).length === state.draft.content.dogs.length,
  }));
  const label = t(coversAllDogs ? 'outings.editor.scoreAll' : 'outings.editor.scoreOthers');
  return (
    <Column>
      <Row>
        <Title editor={editor} />
        <Text variant="caption" style={styles.bulkLabel}>
          {label}
        </Text>
      </Row>
      <ScoreKeys
        label={label}
        score={sharedScore}
        disabled={!hasDogs}
        onChange={(score) => scoreInBulk(editor, score)}
      />
    </Column>
  );
});

const SelectionChips = memo(function SelectionChips({ editor, dogs }: Props): ReactNode {
  const dogsById = useDogsById();
  const selectedIds = useEditorState(editor, ({ draft }) => getSelectedDogIds(draft.content));
  const today = useToday();
  const readyDogs = useMemo(() => dogs.filter((dog) => isReadyToHunt(dog, today)), [dogs, today]);
  if (readyDogs.length < 2) return null;
  return (
    <ChipRow scroll>
      <GroupChips
        dogs={readyDogs}
        value={selectedIds}
        onChange={(dogIds) => selectDogs(editor, dogIds, dogsById)}
      />
    </ChipRow>
  );
});

/** The count of selected dogs, and the shortcuts that select or score many of `dogs` at once. */
export const ChecklistHeader = memo(function ChecklistHeader({ editor, dogs }: Props): ReactNode {
  const { t } = useTranslation();
  const packQuery = usePackQuery();
  const count = useDeferredStore(editor, ({ draft }) => draft.content.dogs.length);
  const isCollapsed = useEditorState(editor, (state) => state.isSelectionCollapsed);

  return (
    <Column gap="sm" style={styles.header}>
      {Math.max(dogs.length, count) > 1 ? (
        <TitleWithBulkScore editor={editor} />
      ) : (
        <Title editor={editor} />
      )}
      {count > LIMITS.dogsPerOuting && (
        <ErrorText message={t('errors.too_many', { limit: LIMITS.dogsPerOuting })} />
      )}
      {!packQuery.data && <QueryFallback query={packQuery} />}
      {packQuery.data && dogs.length + count === 0 && (
        <Text variant="caption">{t('outings.editor.noDogs')}</Text>
      )}
      <Column gap="sm" style={isCollapsed && styles.hidden}>
        <SelectionChips editor={editor} dogs={dogs} />
        <TeamSignature editor={editor} />
      </Column>
    </Column>
  );
});

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm, overflow: 'hidden' },
  title: { minHeight: TOUCH_TARGET, gap: 0 },
  hidden: { display: 'none' },
  bulkLabel: { flex: 1, textAlign: 'right' },
});
