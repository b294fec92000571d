import { formatChip } from '@kennel/domain/dogs/chip';
import { getFieldLabel, type ImportField, type ParentField } from '@kennel/domain/transfer/fields';
import type { PreviewRow } from '@kennel/domain/transfer/views';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SEX_SYMBOLS } from '@/features/dogs/dog-labels.ts';
import { useFormat } from '@/i18n/use-format.ts';
import { useLanguage } from '@/i18n/use-language.ts';
import { Badge } from '@/ui/badge.tsx';
import { Button } from '@/ui/button.tsx';
import { Column } from '@/ui/layout.tsx';
import { ListRow } from '@/ui/list-row.tsx';
import { Text } from '@/ui/text.tsx';
import { spacing } from '@/ui/theme.ts';

interface Props {
  row: PreviewRow;
  onExclude: (line: number) => void;
}

/** One "Label: value" line for each valid value that the row's title and subtitle do not show. */
function useDetailLines({ dog, errors, newAncestors }: PreviewRow): string[] {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const language = useLanguage();
  const formatParent = (field: ParentField): string | null =>
    newAncestors.includes(field)
      ? t('transfer.preview.newAncestor', { name: dog[field] })
      : dog[field];
  const status = t(`dogs.statuses.${dog.sex ?? 'm'}.${dog.status}`);

  const details: [ImportField, string | null][] = [
    ['studbookNo', dog.studbookNo],
    ['chip', dog.chip && formatChip(dog.chip)],
    ['tattoo', dog.tattoo],
    ['sire', formatParent('sire')],
    ['dam', formatParent('dam')],
    ['status', dog.status === 'hunting' ? null : status],
    ['restingUntil', dog.restingUntil && formatDay(dog.restingUntil, 'full')],
  ];
  return details
    .filter(([field, value]) => value && errors.every((error) => error.field !== field))
    .map(([field, value]) =>
      t('transfer.preview.detail', { label: getFieldLabel(field, language), value }),
    );
}

export const PreviewDogRow = memo(function PreviewDogRow({ row, onExclude }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const detailLines = useDetailLines(row);
  const { line, dog, errors, duplicateOf } = row;
  const birthDate = dog.birthDate && formatDay(dog.birthDate, 'full');

  return (
    <ListRow
      title={dog.name ?? t('transfer.line', { line })}
      titleSuffix={dog.sex ? `${SEX_SYMBOLS[dog.sex]}\u00A0${t(`dogs.sexes.${dog.sex}`)}` : ''}
      subtitle={[birthDate, dog.breed, dog.specialty].filter(Boolean).join(' · ')}
    >
      {detailLines.length > 0 && <Text variant="caption">{detailLines.join('\n')}</Text>}
      {duplicateOf && (
        <Column style={styles.outcome}>
          <Badge
            label={t(`transfer.preview.${duplicateOf.line ? 'inFile' : 'inPack'}`, duplicateOf)}
          />
        </Column>
      )}
      {errors.length > 0 && (
        <Column gap="sm" style={styles.outcome}>
          {errors.map(({ field, code, message }) => (
            <Text key={`${field} ${code}`} variant="caption" color="error">
              {message}
            </Text>
          ))}
          <Button label={t('transfer.preview.exclude', { line })} onPress={() => onExclude(line)} />
        </Column>
      )}
    </ListRow>
  );
});

const styles = StyleSheet.create({ outcome: { paddingTop: spacing.xs } });
