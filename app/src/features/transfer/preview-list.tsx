import { REQUIRED_FIELDS } from '@kennel/domain/transfer/fields';
import type { ImportOptions } from '@kennel/domain/transfer/schemas';
import type { ImportPreview } from '@kennel/domain/transfer/views';
import { useCallback, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/ui/banner.tsx';
import { ChipGroup } from '@/ui/chip-group.tsx';
import { Column } from '@/ui/layout.tsx';
import { ListRow } from '@/ui/list-row.tsx';
import { List } from '@/ui/list.tsx';
import { Text } from '@/ui/text.tsx';
import { ColumnsCard } from './columns-card.tsx';
import { PreviewDogRow } from './preview-dog-row.tsx';
import { PreviewStatus } from './preview-status.tsx';
import { groupRows, ROW_GROUP_NAMES, type RowGroupName } from './row-groups.ts';

interface Props {
  preview: ImportPreview;
  options: ImportOptions;
  onChange: Dispatch<SetStateAction<ImportOptions>>;
}

export function PreviewList({ preview, options, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [selectedGroupName, setSelectedGroupName] = useState<RowGroupName>();
  const excludeLine = useCallback(
    (line: number) =>
      onChange((current) => ({
        ...current,
        excludedLines: [...new Set(current.excludedLines).add(line)],
      })),
    [onChange],
  );

  const missingField = REQUIRED_FIELDS.find((field) =>
    preview.columns.every((column) => column.field !== field),
  );
  const groups = groupRows(preview);
  // With a column missing, every row would show the same error.
  const groupNames = missingField ? [] : ROW_GROUP_NAMES.filter((name) => groups[name].length > 0);
  const groupName = groupNames.find((name) => name === selectedGroupName) ?? groupNames[0];

  const header = (
    <>
      {preview.sheetNames.length > 1 && (
        <Column gap="xs">
          <Text variant="caption">{t('transfer.preview.sheetHint')}</Text>
          <ChipGroup
            scroll
            label={t('transfer.preview.sheet')}
            options={preview.sheetNames.map((label, value) => ({ value, label }))}
            value={options.sheetIndex ?? preview.sheetIndex}
            onChange={(sheetIndex) => onChange({ sheetIndex })}
          />
        </Column>
      )}
      <PreviewStatus
        missingField={missingField}
        invalidCount={groups.invalid.length}
        newCount={groups.new.length}
      />
      {preview.dateOrder === 'monthFirst' && <Banner message={t('transfer.preview.monthFirst')} />}
      {options.excludedLines && (
        <Banner
          message={t('transfer.preview.excluded', { count: options.excludedLines.length })}
          action={{
            label: t('transfer.preview.restore'),
            onPress: () => onChange({ ...options, excludedLines: undefined }),
          }}
        />
      )}
      <ColumnsCard
        columns={preview.columns}
        fields={options.columns ?? preview.columns.map(({ field }) => field)}
        onChange={(columns) => onChange({ ...options, columns })}
      />
      {groupName && (
        <ChipGroup
          label={t('transfer.preview.filterLabel')}
          options={groupNames.map((value) => ({
            value,
            label: t(`transfer.preview.filters.${value}`, { count: groups[value].length }),
          }))}
          value={groupName}
          onChange={setSelectedGroupName}
        />
      )}
    </>
  );

  return (
    <List
      items={groupName ? groups[groupName] : []}
      getKey={({ line }) => String(line)}
      header={header}
      renderItem={(row) =>
        'dog' in row ? (
          <PreviewDogRow row={row} onExclude={excludeLine} />
        ) : (
          <ListRow title={t('transfer.line', { line: row.line })} subtitle={row.text} />
        )
      }
    />
  );
}
