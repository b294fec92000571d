import { LIMITS } from '@kennel/domain/limits';
import type { DogTable } from '@kennel/domain/transfer/read-table';
import type { ImportOptions } from '@kennel/domain/transfer/schemas';
import { ApiError } from '../../../http/api-error.ts';
import type { Caller } from '../../../services.ts';
import { createWorkerTask } from '../../../worker-task.ts';
import type { SpreadsheetProblem } from '../spreadsheet/spreadsheet-error.ts';
import type { TableRequest, TableResult } from './table-worker.ts';

function toApiError(problem: SpreadsheetProblem): ApiError {
  switch (problem.kind) {
    case 'unreadable': {
      const message = 'The file is damaged or in another format. Save it as .xlsx or CSV.';
      return new ApiError(415, 'import_unreadable', message);
    }
    case 'too_large': {
      const message = 'The file has too many rows or columns. Copy the dogs to a new file.';
      return new ApiError(413, 'import_too_many_cells', message);
    }
    case 'unbalanced_quote': {
      const { line } = problem;
      const message = `Line ${line} has a misplaced quotation mark ("). Remove it.`;
      return new ApiError(422, 'import_unbalanced_quote', message, { line });
    }
  }
}

const parseTable = createWorkerTask<TableRequest, TableResult>({
  moduleUrl: new URL('table-worker', import.meta.url),
  timeoutMs: 60_000,
  // Long enough for the import to reuse the thread of its preview.
  idleTimeoutMs: 120_000,
  createLimitError: () => toApiError({ kind: 'too_large' }),
});

/** Reads the file in a worker thread, so that other requests are not delayed. */
export async function parseDogFile(
  { today }: Caller,
  bytes: Uint8Array,
  options: ImportOptions,
): Promise<DogTable> {
  const result = await parseTable({ bytes, options, today });
  if ('problem' in result) throw toApiError(result.problem);

  const rowCount = result.table.rows.length;
  if (rowCount === 0 && Object.keys(options).length === 0) {
    const message = 'The file has no dogs. It needs a row of headings, then one row per dog.';
    throw new ApiError(422, 'import_empty', message);
  }
  const limit = LIMITS.dogsPerAccount;
  if (rowCount > limit) {
    const message = `The file has ${rowCount} dogs, and an account holds at most ${limit}.`;
    throw new ApiError(413, 'too_many_dogs', message, { limit });
  }
  return result.table;
}
