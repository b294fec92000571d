import { type } from 'arktype';
import { rejectWith } from '../validation.ts';
import { type ColumnFields, IMPORT_FIELDS } from './fields.ts';

/** One field per column, with nothing for a column to leave out: `name,sex,,breed`. */
const columnsSchema = type('string <= 2000')
  .pipe((text) => text.split(','), type.enumerated('', ...IMPORT_FIELDS).array())
  .pipe((names): ColumnFields => names.map((name) => name || null))
  .narrow(
    (fields, context) =>
      fields.every((field, index) => field === null || fields.indexOf(field) === index) ||
      rejectWith(context, 'invalid'),
  );

/** The user's corrections to how a file is read. The preview and the import take the same. */
export const importOptionsSchema = type({
  '+': 'delete',
  'sheetIndex?': type(/^\d{1,3}$/).pipe((text) => Number(text)),
  'columns?': columnsSchema,
  'excludedLines?': type(/^\d{1,7}(,\d{1,7})*$/).pipe((text) => text.split(',').map(Number)),
});
export type ImportOptions = typeof importOptionsSchema.infer;

export const exportOptionsSchema = type({ '+': 'delete', 'media?': "'include' | 'omit'" });
export type ExportOptions = typeof exportOptionsSchema.infer;
