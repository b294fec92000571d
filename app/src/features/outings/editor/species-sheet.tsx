import { LIMITS } from '@kennel/domain/limits';
import { KNOWN_SPECIES } from '@kennel/domain/outings/game';
import { normalizeSearchText } from '@kennel/domain/text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '@/ui/bottom-sheet.tsx';
import { Button } from '@/ui/button.tsx';
import { ChipRow } from '@/ui/chip-row.tsx';
import { Chip } from '@/ui/chip.tsx';
import { TextBox } from '@/ui/form/text-box.tsx';
import { useOutingText } from '../use-outing-text.ts';
import { useSuggestions } from './use-suggestions.ts';

interface Props {
  title: string;
  onSelect: (species: string) => void;
  onClose: () => void;
}

function SpeciesInput({ onSubmit }: { onSubmit: (name: string) => void }): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const name = text.trim();

  function submitName(): void {
    if (name !== '') onSubmit(name);
  }

  return (
    <>
      <TextBox
        label={t('outings.editor.otherSpecies')}
        value={text}
        maxLength={LIMITS.nameLength}
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={submitName}
      />
      <Button variant="main" label={t('common.add')} disabled={name === ''} onPress={submitName} />
    </>
  );
}

export function SpeciesSheet({ title, onSelect, onClose }: Props): ReactNode {
  const { getSpeciesLabel } = useOutingText();
  const offeredSpecies = [...new Set([...KNOWN_SPECIES, ...useSuggestions().games])];

  function selectSpecies(species: string): void {
    onClose();
    onSelect(species);
  }

  // One species has one stored value, so that filters and totals do not split it.
  function selectTypedName(name: string): void {
    const match = offeredSpecies.find(
      (species) => normalizeSearchText(getSpeciesLabel(species)) === normalizeSearchText(name),
    );
    selectSpecies(match ?? name);
  }

  return (
    <BottomSheet
      visible
      title={title}
      onClose={onClose}
      footer={<SpeciesInput onSubmit={selectTypedName} />}
    >
      <ChipRow>
        {offeredSpecies.map((species) => (
          <Chip
            key={species}
            label={getSpeciesLabel(species)}
            onPress={() => selectSpecies(species)}
          />
        ))}
      </ChipRow>
    </BottomSheet>
  );
}
