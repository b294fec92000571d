import { BYTE_ORDER_MARK, type CsvValue, formatCsvRows } from '../spreadsheet/write-csv.ts';

export type CsvColumn<Row> = [heading: string, getValue: (row: Row) => CsvValue];

export async function* formatCsvTable<Row>(
  batches: AsyncIterable<Row[]> | Row[][],
  columns: CsvColumn<NoInfer<Row>>[],
): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + formatCsvRows([columns.map(([heading]) => heading)]);
  for await (const rows of batches) {
    yield formatCsvRows(rows.map((row) => columns.map(([, getValue]) => getValue(row))));
  }
}
