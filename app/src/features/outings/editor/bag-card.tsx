import { LIMITS } from '@kennel/domain/limits';
import type { BagItem } from '@kennel/domain/outings/schemas';
import { mdiPaw, mdiPlus } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDeferredStore } from '@/lib/use-deferred-store.ts';
import type { Action } from '@/ui/action-sheet.tsx';
import { Button } from '@/ui/button.tsx';
import { Card } from '@/ui/card.tsx';
import { Column, Row } from '@/ui/layout.tsx';
import { OverflowMenu } from '@/ui/overflow-menu.tsx';
import { Stepper } from '@/ui/stepper.tsx';
import { Text } from '@/ui/text.tsx';
import { spacing } from '@/ui/theme.ts';
import { useOutingText } from '../use-outing-text.ts';
import {
  updateContent,
  useContentField,
  useEditorState,
  type EditorProps,
} from './editor-store.ts';
import { SpeciesSheet } from './species-sheet.tsx';

interface CountRowProps {
  caption?: string;
  label: string;
  count: number;
  onChange: (count: number) => void;
}

function CountRow({ caption, label, count, onChange }: CountRowProps): ReactNode {
  return (
    <Row>
      <Column fill>
        {caption ? <Text variant="caption">{caption}</Text> : null}
        <Text variant="strong">{label}</Text>
      </Column>
      <Stepper label={label} value={count} max={LIMITS.bagCount} onChange={onChange} />
    </Row>
  );
}

function hasSpecies(bag: BagItem[], species: string): boolean {
  return bag.some((item) => item.species === species);
}

export function BagCard({ editor }: EditorProps): ReactNode {
  const { t } = useTranslation();
  const { getSpeciesLabel } = useOutingText();
  const game = useDeferredStore(editor, ({ draft }) => draft.content.game);
  const bag = useEditorState(editor, ({ draft }) => draft.content.bag);
  const animalsStarted = useContentField(editor, 'animalsStarted');
  const [isAddingSpecies, setIsAddingSpecies] = useState(false);
  // The day's game always has a row, so that one animal is one tap.
  const rows = game === null || hasSpecies(bag, game) ? bag : [{ species: game, count: 0 }, ...bag];

  function setCount(row: BagItem, count: number): void {
    updateContent(editor, { bag: rows.map((item) => (item === row ? { ...item, count } : item)) });
  }

  function addAnimal(species: string): void {
    const row = rows.find((item) => item.species === species);
    if (row) setCount(row, Math.min(row.count + 1, LIMITS.bagCount));
    else updateContent(editor, { bag: [...rows, { species, count: 1 }] });
  }

  const addSpecies: Action = {
    icon: mdiPlus,
    label: t('outings.editor.addToBag'),
    onPress: () => setIsAddingSpecies(true),
  };
  const countStarted: Action = {
    icon: mdiPaw,
    label: t('outings.editor.countStarted'),
    onPress: () => updateContent(editor, { animalsStarted: 1 }),
  };
  const actions = [
    ...(rows.length < LIMITS.bagRows ? [addSpecies] : []),
    ...(animalsStarted === null ? [countStarted] : []),
  ];

  return (
    <Card aria-label={t('outings.fields.bag')} style={styles.card}>
      <Column fill gap="xs">
        {rows.length === 0 && <Button variant="text" {...addSpecies} style={styles.addButton} />}
        {rows.map((row, index) => (
          <CountRow
            key={index}
            caption={t('outings.fields.bag')}
            label={getSpeciesLabel(row.species)}
            count={row.count}
            onChange={(count) => setCount(row, count)}
          />
        ))}
        {animalsStarted !== null && (
          <CountRow
            label={t('outings.fields.animalsStarted')}
            count={animalsStarted}
            onChange={(count) => updateContent(editor, { animalsStarted: count })}
          />
        )}
      </Column>
      <OverflowMenu title={t('outings.fields.bag')} actions={actions} />
      {isAddingSpecies && (
        <SpeciesSheet
          title={t('outings.editor.addToBag')}
          onSelect={addAnimal}
          onClose={() => setIsAddingSpecies(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: spacing.xs, paddingLeft: spacing.md },
  addButton: { justifyContent: 'flex-start', paddingHorizontal: 0 },
});
