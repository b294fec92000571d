import { matchesSearch } from '@kennel/domain/text';
import { mdiChevronDown } from '@mdi/js';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '@/ui/bottom-sheet.tsx';
import { CheckRow } from '@/ui/check-row.tsx';
import type { Option } from '@/ui/chip-group.tsx';
import { Chip } from '@/ui/chip.tsx';
import { List } from '@/ui/list.tsx';
import { RowGroup } from '@/ui/row-group.tsx';
import { SearchField } from '@/ui/search-field.tsx';

const MAX_UNSEARCHED_OPTION_COUNT = 12;

type Choice = Option<string | undefined>;

interface Props {
  label: string;
  /** The choice that turns the filter off. */
  allLabel: string;
  options: Option<string>[];
  /** Undefined when the filter is off. */
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

function getChoiceKey(choice: Choice): string {
  return choice.value ?? '';
}

function FilterSheet(props: Props & { onClose: () => void }): ReactNode {
  const { label, allLabel, options, value, onChange, onClose } = props;
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const choices = [
    { value: undefined, label: allLabel },
    ...options.filter((option) => matchesSearch(option.label, search)),
  ];

  function renderChoice(choice: Choice): ReactElement {
    return (
      <CheckRow
        role="radio"
        title={choice.label}
        checked={choice.value === value}
        onPress={() => {
          onClose();
          onChange(choice.value);
        }}
      />
    );
  }

  if (options.length <= MAX_UNSEARCHED_OPTION_COUNT) {
    return (
      <BottomSheet visible title={label} onClose={onClose}>
        <RowGroup>
          {choices.map((choice) => (
            <Fragment key={getChoiceKey(choice)}>{renderChoice(choice)}</Fragment>
          ))}
        </RowGroup>
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      visible
      layout="list"
      title={label}
      onClose={onClose}
      controls={<SearchField label={t('common.search')} onChangeText={setSearch} />}
    >
      <List items={choices} getKey={getChoiceKey} renderItem={renderChoice} />
    </BottomSheet>
  );
}

export function FilterChip(props: Props): ReactNode {
  const { label, allLabel, options, value } = props;
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (options.length === 0 && value === undefined) return null;

  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Chip
        icon={mdiChevronDown}
        label={selectedLabel ?? label}
        aria-label={t('common.form.fieldValue', { label, value: selectedLabel ?? allLabel })}
        selected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <FilterSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
