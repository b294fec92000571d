import type { Day } from '../calendar.ts';
import type { Sex } from '../dogs/schemas.ts';
import type { StatusFields } from '../dogs/status.ts';
import type { DateOrder } from './dates.ts';
import type { ImportField, ParentField } from './fields.ts';
import type { RowError } from './row-errors.ts';

/** A row as read. A value that is missing or cannot be read is null. */
export interface ImportedDog extends StatusFields {
  name: string | null;
  sex: Sex | null;
  breed: string | null;
  birthDate: Day | null;
  specialty: string | null;
  studbookNo: string | null;
  chip: string | null;
  tattoo: string | null;
  sire: string | null;
  dam: string | null;
  /** Tells namesakes apart within a file: the sire `Tambour #2` is the Tambour with reference 2. */
  reference: string | null;
}

export interface DogRow {
  line: number;
  dog: ImportedDog;
  errors: RowError[];
}

export interface PreviewRow extends DogRow {
  /** Each message is in the account's language. */
  errors: (RowError & { message: string })[];
  /** Set for a skipped row. `line` is null when the same dog is already in the pack. */
  duplicateOf: { name: string; line: number | null } | null;
  /** The parents found neither in the file nor in the account, which become plain ancestors. */
  newAncestors: ParentField[];
}

export interface ColumnView {
  heading: string | null;
  /** The first value below the heading. */
  example: string | null;
  field: ImportField | null;
}

export interface TableView {
  /** The sheets that are not empty. */
  sheetNames: string[];
  sheetIndex: number;
  columns: ColumnView[];
  /** Titles, totals, notes and excluded lines. */
  ignoredRows: { line: number; text: string }[];
  dateOrder: DateOrder;
}

export interface ImportPreview extends TableView {
  rows: PreviewRow[];
}

export interface ImportResult {
  importedCount: number;
  skippedCount: number;
}

export interface ExportSummary {
  mediaCount: number;
  mediaBytes: number;
}
