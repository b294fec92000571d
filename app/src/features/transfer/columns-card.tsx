import { getFieldLabel, IMPORT_FIELDS } from '@kennel/domain/transfer/fields';
import type { ColumnFields, ImportField } from '@kennel/domain/transfer/fields';
import type { ColumnView } from '@kennel/domain/transfer/views';
import { mdiTableCheck, mdiTableQuestion } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/use-language.ts';
import { Badge } from '@/ui/badge.tsx';
import { BottomSheet } from '@/ui/bottom-sheet.tsx';
import { Button } from '@/ui/button.tsx';
import { ChipGroup } from '@/ui/chip-group.tsx';
import { IconDisc } from '@/ui/icon-disc.tsx';
import { ListRow } from '@/ui/list-row.tsx';
import { List } from '@/ui/list.tsx';
import { RowGroup } from '@/ui/row-group.tsx';
import { Text } from '@/ui/text.tsx';

const MAX_LISTED_NAMES = 6;
const CHOICES = [...IMPORT_FIELDS, 'none'] as const;

interface Props {
  columns: ColumnView[];
  fields: ColumnFields;
  onChange: (fields: ColumnFields) => void;
}

/** Says which columns are left out, and opens the sheets that assign a field to each. */
export function ColumnsCard({ columns, fields, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const [editedIndex, setEditedIndex] = useState<number>();

  const filledColumns = columns.flatMap(({ heading, example }, index) => {
    const name = heading ?? t('transfer.columns.numbered', { number: index + 1 });
    const hint = t('transfer.columns.example', { value: example });
    return example === null ? [] : { index, name, hint, field: fields[index] };
  });
  const unassignedColumns = filledColumns.filter(({ field }) => !field);
  const listedNames = unassignedColumns.slice(0, MAX_LISTED_NAMES).map(({ name }) => name);
  const names = listedNames.join(', ') + (unassignedColumns.length > MAX_LISTED_NAMES ? '…' : '');
  const editedColumn = filledColumns.find(({ index }) => index === editedIndex);

  function getChoiceLabel(choice: ImportField | 'none'): string {
    return choice === 'none' ? t('transfer.columns.unassigned') : getFieldLabel(choice, language);
  }

  function assignField(columnIndex: number, choice: ImportField | 'none'): void {
    // A field has one column, so the column that had it is left out.
    const nextFields = fields.map((field) => (field === choice ? null : field));
    nextFields[columnIndex] = choice === 'none' ? null : choice;
    onChange(nextFields);
    setEditedIndex(undefined);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          title={t('transfer.columns.title')}
          subtitle={t(`transfer.columns.${names ? 'unassignedList' : 'allAssigned'}`, { names })}
          leading={
            names ? (
              <IconDisc icon={mdiTableQuestion} tone="gold" />
            ) : (
              <IconDisc icon={mdiTableCheck} />
            )
          }
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {editedColumn ? (
        <BottomSheet
          visible
          title={t('transfer.columns.question', { name: editedColumn.name })}
          onClose={() => setEditedIndex(undefined)}
        >
          <Text color="onSurfaceVariant">{editedColumn.hint}</Text>
          <ChipGroup
            label={editedColumn.name}
            options={CHOICES.map((value) => ({ value, label: getChoiceLabel(value) }))}
            value={editedColumn.field ?? 'none'}
            onChange={(choice) => assignField(editedColumn.index, choice)}
          />
        </BottomSheet>
      ) : (
        <BottomSheet
          visible={isOpen}
          layout="list"
          title={t('transfer.columns.title')}
          onClose={() => setIsOpen(false)}
          footer={
            <Button variant="main" label={t('common.done')} onPress={() => setIsOpen(false)} />
          }
        >
          <List
            items={[...unassignedColumns, ...filledColumns.filter(({ field }) => field)]}
            getKey={({ index }) => String(index)}
            renderItem={({ index, name, hint, field }) => (
              <ListRow title={name} subtitle={hint} onPress={() => setEditedIndex(index)}>
                <Badge label={getChoiceLabel(field ?? 'none')} tone={field ? 'primary' : 'gold'} />
              </ListRow>
            )}
          />
        </BottomSheet>
      )}
    </>
  );
}
