import type { Day } from '../calendar.ts';
import { getCurrentStatus } from '../dogs/status.ts';
import { readCellText } from './cell-text.ts';
import { type DateOrder, parseDate } from './dates.ts';
import { getCell, type Layout } from './dog-rows.ts';
import { IMPORT_FIELDS, type ImportField } from './fields.ts';
import type { RowError, RowErrorCode } from './row-errors.ts';
import type { SheetRow } from './sheet.ts';
import { parseParent, parseSex, parseStatus, removeChipFormatting } from './values.ts';
import type { DogRow, ImportedDog } from './views.ts';

interface ReadContext extends Layout {
  dateOrder: DateOrder;
  today: Day;
}

const FORMULA_ERROR = /^#(N\/A|#+|[A-Z/\d]+[!?])$/;
const EXPONENT_NOTATION = /^\d([.,]\d+)?E\+\d+$/i;
const DATE_CELL = /^(19|20)\d\d-\d\d-\d\d$/;

function readDog(row: SheetRow, { columns, dateOrder, today }: ReadContext): ImportedDog {
  const readText = (field: ImportField): string | null =>
    readCellText(getCell(row, columns, field));
  const readDate = (field: ImportField): Day | null =>
    parseDate(readText(field) ?? '', dateOrder, today);

  const restingUntil = readDate('restingUntil');
  const status = parseStatus(readText('status') ?? '') ?? (restingUntil ? 'resting' : 'hunting');
  return {
    name: readText('name'),
    sex: parseSex(readText('sex') ?? ''),
    breed: readText('breed'),
    birthDate: readDate('birthDate'),
    specialty: readText('specialty'),
    studbookNo: readText('studbookNo'),
    chip: removeChipFormatting(readText('chip') ?? '') || null,
    tattoo: readText('tattoo'),
    sire: parseParent(readText('sire')),
    dam: parseParent(readText('dam')),
    reference: readText('reference'),
    ...getCurrentStatus({ status, restingUntil }, today),
  };
}

/** Finds the problems that the dog's schema cannot see, or would describe less precisely. */
function findCellError(
  field: ImportField,
  cell: string,
  dog: ImportedDog,
  { dateOrder, today }: ReadContext,
): RowErrorCode | null {
  if (FORMULA_ERROR.test(cell)) return 'formula_error';
  const text = readCellText(cell);
  if (text === null) return null;
  switch (field) {
    case 'sex':
      return dog.sex ? null : 'invalid_sex';
    case 'status':
      return parseStatus(text) ? null : 'invalid_status';
    case 'chip':
      return EXPONENT_NOTATION.test(text) && /E/i.test(dog.chip ?? '') ? 'chip_rounded' : null;
    case 'studbookNo':
    case 'tattoo':
      return EXPONENT_NOTATION.test(cell) || DATE_CELL.test(cell) ? 'value_converted' : null;
    case 'birthDate':
    case 'restingUntil': {
      // Not `dog[field]`, which is also null for a rest that is over.
      const day = parseDate(text, dateOrder, today);
      if (!day) return parseDate(text, 'monthFirst', today) ? 'mixed_date_order' : 'invalid_date';
      return field === 'birthDate' && day > today ? 'date_in_future' : null;
    }
    default:
      return null;
  }
}

/** Leaves the schema to `listRowErrors`: loading arktype would delay the start of a worker thread. */
export function readRow(row: SheetRow, context: ReadContext): DogRow {
  const { header, columns } = context;
  const dog = readDog(row, context);
  const errors = IMPORT_FIELDS.flatMap((field): RowError[] => {
    const cell = getCell(row, columns, field).trim();
    const code = findCellError(field, cell, dog, context);
    return code ? [{ code, field, value: readCellText(cell) ?? cell }] : [];
  });
  // An unquoted delimiter in a value has moved the following values to other columns.
  if (header && row.cells.length > header.width && !columns[row.cells.length - 1]) {
    errors.push({ code: 'extra_cells', field: null, value: row.cells.at(-1) ?? null });
  }
  return { line: row.line, dog, errors };
}
