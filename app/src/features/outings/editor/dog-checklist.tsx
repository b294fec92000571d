import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDeferredStore } from '@/lib/use-deferred-store.ts';
import { CardRow } from '@/ui/card-row.tsx';
import { List } from '@/ui/list.tsx';
import { Text } from '@/ui/text.tsx';
import { spacing } from '@/ui/theme.ts';
import { useDogsById } from '../dogs-by-id.ts';
import { ChecklistHeader } from './checklist-header.tsx';
import { buildChecklistItems, type ChecklistItem } from './checklist-items.ts';
import { isSelectable } from './dog-actions.ts';
import { DogRow } from './dog-row.tsx';
import { getSelectedDogIds, type EditorProps } from './editor-store.ts';

// An item, because FlashList mounts a whole screen of rows below a list header of any height.
const FIELDS_ITEM = { type: 'fields', key: 'fields' } as const;
const HEADER_ITEM = { type: 'header', key: 'header' } as const;
// Selecting a group renders every mounted row again, so few are kept mounted off screen.
const DRAW_DISTANCE = 150;

interface Props extends EditorProps {
  /** The rest of the form, which scrolls with the virtualised rows. */
  fieldsAbove: ReactNode;
  fieldsBelow: ReactNode;
}

/** The rows are reordered after the paint that answers the tap. */
export function DogChecklist({ editor, fieldsAbove, fieldsBelow }: Props): ReactNode {
  const { t } = useTranslation();
  const dogsById = useDogsById();
  const teamId = useDeferredStore(editor, ({ draft }) => draft.content.teamId);
  const leadingDogIds = useDeferredStore(editor, (state) => state.leadingDogIds);
  const unlistedDogIds = useDeferredStore(editor, ({ draft: { content } }) =>
    getSelectedDogIds(content).filter((dogId) => {
      const dog = dogsById.get(dogId);
      return !dog || !isSelectable(dog, content.teamId);
    }),
  );
  const dogs = useMemo(
    () => [...dogsById.values()].filter((dog) => isSelectable(dog, teamId)),
    [dogsById, teamId],
  );
  const checklistItems = useMemo(
    () => buildChecklistItems(dogs, leadingDogIds, unlistedDogIds),
    [dogs, leadingDogIds, unlistedDogIds],
  );
  // Not memoized: given the same array, FlashList keeps the indices of an abandoned render.
  const items = [FIELDS_ITEM, HEADER_ITEM, ...checklistItems];

  function renderRow(item: ChecklistItem | typeof HEADER_ITEM): ReactElement {
    if (item.type === 'header') return <ChecklistHeader editor={editor} dogs={dogs} />;
    if (item.type === 'dog')
      return <DogRow editor={editor} dogId={item.dogId} dogsById={dogsById} />;
    return (
      <Text variant="label" color="primary" role="heading" aria-level={3} style={styles.owner}>
        {item.ownerName ?? t('outings.editor.myDogs')}
      </Text>
    );
  }

  function renderItem(item: (typeof items)[number]): ReactElement {
    if (item.type === 'fields') return <View style={styles.fields}>{fieldsAbove}</View>;
    return (
      <CardRow isFirst={item === HEADER_ITEM} isLast={item === items.at(-1)}>
        {renderRow(item)}
      </CardRow>
    );
  }

  return (
    <List
      variant="plain"
      items={items}
      getKey={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      drawDistance={DRAW_DISTANCE}
      footer={fieldsBelow}
    />
  );
}

const styles = StyleSheet.create({
  fields: { paddingBottom: spacing.md },
  owner: { paddingHorizontal: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
