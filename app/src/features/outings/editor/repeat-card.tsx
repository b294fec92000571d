import type { OutingContent } from '@kennel/domain/outings/content';
import { toPlace, toPlaceFields } from '@kennel/domain/outings/recent-values';
import { mdiHistory } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTeamsQuery } from '@/features/teams/queries.ts';
import { Card } from '@/ui/card.tsx';
import { Icon } from '@/ui/icon.tsx';
import { Column, Row } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { spacing } from '@/ui/theme.ts';
import { useDogsById } from '../dogs-by-id.ts';
import { useOutingText } from '../use-outing-text.ts';
import { isSelectable, selectDogs, signAsTeam } from './dog-actions.ts';
import { getSelectedDogIds, updateContent, type EditorProps } from './editor-store.ts';
import { useSuggestions } from './use-suggestions.ts';

/** "Same as last time". It never copies the visibility, the bag, the scores or any text. */
export function RepeatCard({ editor }: EditorProps): ReactNode {
  const { t } = useTranslation();
  const { getSpeciesNoun } = useOutingText();
  const { lastContent } = useSuggestions();
  const dogsById = useDogsById();
  const team = useTeamsQuery().data?.find(({ id }) => id === lastContent?.teamId);
  if (!lastContent) return null;

  const dogIds = getSelectedDogIds(lastContent).filter((dogId) => {
    const dog = dogsById.get(dogId);
    return dog?.isAvailable && isSelectable(dog, team?.id ?? null);
  });
  const summary = [
    lastContent.placeName,
    lastContent.game && getSpeciesNoun({ species: lastContent.game, count: 1 }),
    dogIds.length > 0 && t('dogs.dogCount', { count: dogIds.length }),
    lastContent.huntName,
    team?.name,
  ].filter(Boolean);
  if (summary.length === 0) return null;

  function repeatOuting(last: OutingContent): void {
    if (team) signAsTeam(editor, team.id, dogsById);
    const { content } = editor.getState().draft;
    updateContent(editor, {
      ...toPlaceFields(toPlace(last) ?? toPlace(content)),
      game: last.game ?? content.game,
      kind: last.kind,
      huntName: last.huntName,
      hidePlace: last.hidePlace || content.hidePlace,
      hideBag: last.hideBag || content.hideBag,
      ...(!content.start && !content.end && { start: last.start, end: last.end }),
    });
    selectDogs(editor, [...new Set([...getSelectedDogIds(content), ...dogIds])], dogsById);
    editor.setState({ isSelectionCollapsed: dogIds.length > 1 });
  }

  return (
    <Card tone="primary" onPress={() => repeatOuting(lastContent)} style={styles.card}>
      <Row gap="md">
        <Icon path={mdiHistory} color="onPrimaryContainer" />
        <Column fill>
          <Text variant="strong">{t('outings.editor.sameAsLastTime')}</Text>
          <Text variant="caption" numberOfLines={1}>
            {summary.join(' · ')}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: spacing.md, paddingVertical: 6 } });
