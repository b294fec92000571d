import { memo, useDeferredValue, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { List } from '@/ui/list.tsx';
import { Text } from '@/ui/text.tsx';
import { spacing } from '@/ui/theme.ts';
import { useDogsById } from '../dogs-by-id.ts';
import { ChecklistHeader } from './checklist-header.tsx';
import { buildChecklistItems, type ChecklistItem } from './checklist-items.ts';
import { isSelectable } from './dog-actions.ts';
import { DogRow } from './dog-row.tsx';
import { getSelectedDogIds, useContentField, useEditorState } from './editor-store.ts';
import type { EditorProps } from './editor-store.ts';

const HEADER_ITEM = { type: 'header', key: 'header' } as const;
// Selecting a group renders every mounted row again, so few are kept mounted off screen.
const DRAW_DISTANCE = 150;

interface Props extends EditorProps {
  /** The rest of the form, which scrolls with the virtualised rows. */
  fieldsAbove: ReactNode;
  fieldsBelow: ReactNode;
}

interface RowsProps extends Props {
  teamId: string | null;
  leadingDogIds: readonly string[];
  unlistedDogIds: readonly string[];
}

/** The rows are reordered after the paint that answers the tap. */
export function DogChecklist(props: Props): ReactNode {
  const { editor } = props;
  const dogsById = useDogsById();
  const teamId = useContentField(editor, 'teamId');
  const leadingDogIds = useEditorState(editor, (state) => state.leadingDogIds);
  const unlistedDogIds = useEditorState(editor, ({ draft: { content } }) =>
    getSelectedDogIds(content).filter((dogId) => {
      const dog = dogsById.get(dogId);
      return !dog || !isSelectable(dog, content.teamId);
    }),
  );
  return (
    <ChecklistRows
      {...props}
      teamId={useDeferredValue(teamId)}
      leadingDogIds={useDeferredValue(leadingDogIds)}
      unlistedDogIds={useDeferredValue(unlistedDogIds)}
    />
  );
}

const ChecklistRows = memo(function ChecklistRows(props: RowsProps): ReactNode {
  const { editor, teamId, leadingDogIds, unlistedDogIds, fieldsAbove, fieldsBelow } = props;
  const { t } = useTranslation();
  const dogsById = useDogsById();
  const dogs = useMemo(
    () => [...dogsById.values()].filter((dog) => isSelectable(dog, teamId)),
    [dogsById, teamId],
  );
  const items = useMemo(
    () => [HEADER_ITEM, ...buildChecklistItems(dogs, leadingDogIds, unlistedDogIds)],
    [dogs, leadingDogIds, unlistedDogIds],
  );

  function renderItem(item: ChecklistItem | typeof HEADER_ITEM): ReactElement {
    if (item.type === 'header') return <ChecklistHeader editor={editor} dogs={dogs} />;
    if (item.type === 'dog')
      return <DogRow editor={editor} dogId={item.dogId} dogsById={dogsById} />;
    return (
      <Text variant="label" color="primary" role="heading" aria-level={3} style={styles.owner}>
        {item.ownerName ?? t('outings.editor.myDogs')}
      </Text>
    );
  }

  return (
    <List
      items={items}
      getKey={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      drawDistance={DRAW_DISTANCE}
      header={fieldsAbove}
      footer={fieldsBelow}
    />
  );
});

const styles = StyleSheet.create({
  owner: { paddingHorizontal: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
