import { KNOWN_SPECIES } from '@kennel/domain/outings/game';
import { mdiMagnify } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '@/ui/chip-row.tsx';
import { Chip } from '@/ui/chip.tsx';
import { useOutingText } from '../use-outing-text.ts';
import { updateContent, useContentField, type EditorProps } from './editor-store.ts';
import { KindChip } from './kind-chip.tsx';
import { SpeciesSheet } from './species-sheet.tsx';
import { useSuggestions } from './use-suggestions.ts';

const CHIP_COUNT = 3;

export function GameChips({ editor }: EditorProps): ReactNode {
  const { t } = useTranslation();
  const { getSpeciesLabel } = useOutingText();
  const { games } = useSuggestions();
  const game = useContentField(editor, 'game');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const usualGames = [...new Set([...games, ...KNOWN_SPECIES])].slice(0, CHIP_COUNT);
  const shownGames =
    game === null || usualGames.includes(game) ? usualGames : [game, ...usualGames.slice(0, -1)];

  function selectGame(species: string | null): void {
    const bag = editor.getState().draft.content.bag.filter((item) => item.count > 0);
    updateContent(editor, { game: species, bag });
  }

  return (
    <>
      <ChipRow scroll role="group" aria-label={t('outings.fields.game')}>
        <KindChip editor={editor} />
        {/* Before the suggestions, so that it stays in view on a narrow screen. */}
        <Chip
          icon={mdiMagnify}
          aria-label={t('outings.editor.otherGame')}
          onPress={() => setIsSheetOpen(true)}
        />
        {shownGames.map((species) => (
          <Chip
            key={species}
            role="radio"
            label={getSpeciesLabel(species)}
            selected={species === game}
            onPress={() => selectGame(species === game ? null : species)}
          />
        ))}
      </ChipRow>
      {isSheetOpen && (
        <SpeciesSheet
          title={t('outings.fields.game')}
          onSelect={selectGame}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
