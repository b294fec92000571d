import type { ImportPreview, PreviewRow } from '@kennel/domain/transfer/views';

export const ROW_GROUP_NAMES = ['invalid', 'new', 'skipped', 'ignored'] as const;
export type RowGroupName = (typeof ROW_GROUP_NAMES)[number];

type ListedRow = PreviewRow | ImportPreview['ignoredRows'][number];

export function groupRows({ rows, ignoredRows }: ImportPreview): Record<RowGroupName, ListedRow[]> {
  const validRows = rows.filter(({ errors }) => errors.length === 0);
  return {
    invalid: rows.filter(({ errors }) => errors.length > 0),
    new: validRows.filter(({ duplicateOf }) => !duplicateOf),
    skipped: validRows.filter(({ duplicateOf }) => duplicateOf),
    ignored: ignoredRows,
  };
}

/** Returns 0 while a row has an error, since the import is all or nothing. */
export function countImportableDogs(preview: ImportPreview): number {
  const groups = groupRows(preview);
  return groups.invalid.length > 0 ? 0 : groups.new.length;
}
