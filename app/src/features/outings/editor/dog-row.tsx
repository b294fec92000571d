import { mdiCheckboxBlankOutline, mdiCheckboxMarked, mdiTrophy } from '@mdi/js';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StatusBadge } from '@/features/dogs/status-badge.tsx';
import { Icon } from '@/ui/icon.tsx';
import { Row } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { spacing, TOUCH_TARGET } from '@/ui/theme.ts';
import { Touchable } from '@/ui/touchable.tsx';
import type { DogsById } from '../dogs-by-id.ts';
import { predictBestDogId } from '../drafts/draft-best-dog.ts';
import { getDogIdentity } from '../drafts/draft.ts';
import { useOutingText } from '../use-outing-text.ts';
import { setDogSelected } from './dog-actions.ts';
import { DogScore } from './dog-score.tsx';
import { useDogRowState, type EditorProps } from './editor-store.ts';

interface Props extends EditorProps {
  dogId: string;
  dogsById: DogsById;
}

export const DogRow = memo(function DogRow({ editor, dogId, dogsById }: Props): ReactNode {
  const { t } = useTranslation();
  const { getDogLabel } = useOutingText();
  const dog = dogsById.get(dogId);
  const { name, isSelected, isBest } = useDogRowState(editor, dogId, ({ draft }) => ({
    name: dog?.name ?? getDogLabel(getDogIdentity(draft, dogId)),
    isSelected: draft.content.dogs.some((selectedDog) => selectedDog.dogId === dogId),
    isBest: predictBestDogId(draft.content, draft.base, dogsById) === dogId,
  }));

  return (
    <Row wrap style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => setDogSelected(editor, dogId, !isSelected, dogsById)}
        style={styles.checkbox}
      >
        <Icon
          path={isSelected ? mdiCheckboxMarked : mdiCheckboxBlankOutline}
          color={isSelected ? 'primary' : 'outline'}
        />
        <Row wrap fill style={styles.identity}>
          <Text variant="strong" style={styles.name}>
            {name}
          </Text>
          {isBest && (
            <Icon path={mdiTrophy} size={20} color="onGoldContainer" label={t('outings.bestDog')} />
          )}
          {dog && !dog.isAvailable && <StatusBadge dog={dog} />}
        </Row>
      </Touchable>
      {isSelected && <DogScore editor={editor} dogId={dogId} name={name} />}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { gap: 0, paddingHorizontal: spacing.md },
  checkbox: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  identity: { rowGap: 0, paddingVertical: spacing.xs },
  name: { flexShrink: 1 },
});
