import { LIMITS } from '@kennel/domain/limits';
import type { BagItem } from '@kennel/domain/outings/schemas';
import { mdiPlus } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/ui/button.tsx';
import { Card } from '@/ui/card.tsx';
import { Column, Row } from '@/ui/layout.tsx';
import { Stepper } from '@/ui/stepper.tsx';
import { Text } from '@/ui/text.tsx';
import { spacing } from '@/ui/theme.ts';
import { useOutingText } from '../use-outing-text.ts';
import { updateContent, useContentField, type EditorProps } from './editor-store.ts';
import { SpeciesSheet } from './species-sheet.tsx';

interface CountRowProps {
  caption?: string;
  label: string;
  count: number;
  onChange: (count: number) => void;
}

function CountRow({ caption, label, count, onChange }: CountRowProps): ReactNode {
  return (
    <Row style={styles.row}>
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
  const game = useContentField(editor, 'game');
  const bag = useContentField(editor, 'bag');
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

  return (
    <Card aria-label={t('outings.fields.bag')} style={styles.card}>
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
      <Row wrap style={styles.actions}>
        <Button
          variant="text"
          icon={mdiPlus}
          label={t(rows.length > 0 ? 'outings.editor.species' : 'outings.fields.bag')}
          aria-label={t('outings.editor.addToBag')}
          disabled={rows.length >= LIMITS.bagRows}
          onPress={() => setIsAddingSpecies(true)}
          style={styles.action}
        />
        {animalsStarted === null && (
          <Button
            variant="text"
            icon={mdiPlus}
            label={t('outings.fields.animalsStarted')}
            onPress={() => updateContent(editor, { animalsStarted: 1 })}
            style={styles.action}
          />
        )}
      </Row>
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
  card: { padding: 0, gap: 0 },
  row: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  actions: { gap: 0 },
  action: { paddingHorizontal: spacing.sm, gap: spacing.xs },
});
