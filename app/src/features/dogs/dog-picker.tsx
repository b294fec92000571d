import type { DogView } from '@kennel/domain/dogs/views';
import { mdiFormatListChecks } from '@mdi/js';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '@/ui/chip-row.tsx';
import { Chip } from '@/ui/chip.tsx';
import { Field, type FieldHandle } from '@/ui/form/field.tsx';
import { QueryView } from '@/ui/query-view.tsx';
import { Text } from '@/ui/text.tsx';
import { DogChecklistSheet } from './dog-checklist-sheet.tsx';
import { toggleDogs, type DogSelection } from './dog-selection.ts';
import { GroupChips } from './group-chips.tsx';
import { isGone } from './pack-filters.ts';
import { usePackQuery } from './queries.ts';

/** A larger pack is selected in a searchable sheet instead of one chip per dog. */
const MAX_DOG_CHIP_COUNT = 12;

interface Props extends DogSelection {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<FieldHandle>;
  /** Narrows the dogs offered, which are the user's own that are not gone. */
  filter?: (dog: DogView) => boolean;
}

/** A form field that selects any number of the user's dogs: all, by group, or one by one. */
export function DogPicker({ label, hint, error, ref, filter, value, onChange }: Props): ReactNode {
  // A dog that was selected before it left stays listed, so that it can be deselected.
  const [initialIds] = useState(() => new Set(value));

  function isOffered(dog: DogView): boolean {
    return initialIds.has(dog.id) || (dog.isOwn && !isGone(dog) && (filter?.(dog) ?? true));
  }

  return (
    <Field ref={ref} label={label} hint={hint} error={error}>
      <QueryView query={usePackQuery()}>
        {(pack) => (
          <DogChoices
            label={label}
            dogs={pack.filter(isOffered)}
            value={value}
            onChange={onChange}
          />
        )}
      </QueryView>
    </Field>
  );
}

function DogChoices({
  label,
  dogs,
  value,
  onChange,
}: DogSelection & { label: string; dogs: DogView[] }): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (dogs.length === 0) return <Text variant="caption">{t('dogs.picker.empty')}</Text>;

  const selectedIds = new Set(value);
  const selectedNames = dogs.filter(({ id }) => selectedIds.has(id)).map(({ name }) => name);
  const isLargePack = dogs.length > MAX_DOG_CHIP_COUNT;
  return (
    <>
      <ChipRow role="group" aria-label={label}>
        <GroupChips dogs={dogs} value={value} onChange={onChange} />
        {isLargePack ? (
          <Chip
            icon={mdiFormatListChecks}
            label={t('dogs.picker.choose')}
            onPress={() => setIsSheetOpen(true)}
          />
        ) : (
          dogs.map(({ id, name }) => (
            <Chip
              key={id}
              role="checkbox"
              label={name}
              selected={selectedIds.has(id)}
              onPress={() => onChange(toggleDogs(value, [id]))}
            />
          ))
        )}
      </ChipRow>
      {isLargePack && selectedNames.length > 0 && (
        <Text variant="caption" numberOfLines={2}>
          <Text variant="label">{t('dogs.dogCount', { count: selectedNames.length })}</Text>
          {` · ${selectedNames.join(', ')}`}
        </Text>
      )}
      {isSheetOpen && (
        <DogChecklistSheet
          dogs={dogs}
          value={value}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
