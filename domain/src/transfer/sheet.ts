export interface SheetRow {
  /** From 1, as a spreadsheet numbers it. */
  line: number;
  /** Ends with the last cell that is not blank. */
  cells: string[];
  /** The number of cells in the file, trailing blank ones included. */
  width: number;
}

export interface Sheet {
  name: string;
  /** Blank rows are omitted. */
  rows: SheetRow[];
}

export function isFilled(cell: string): boolean {
  return cell.trim() !== '';
}

/** Returns null for a blank row. */
export function toSheetRow(line: number, cells: string[]): SheetRow | null {
  const cellCount = cells.findLastIndex(isFilled) + 1;
  return cellCount === 0 ? null : { line, cells: cells.slice(0, cellCount), width: cells.length };
}
