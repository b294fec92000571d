import { randomUUID } from 'node:crypto';
import type { Language } from '@kennel/domain/language';
import type { PlannedRow } from '@kennel/domain/transfer/duplicates';
import { type ImportPlan, planImport } from '@kennel/domain/transfer/plan';
import type { DogTable } from '@kennel/domain/transfer/read-table';
import { formatRowError } from '@kennel/domain/transfer/row-errors';
import type { ImportOptions } from '@kennel/domain/transfer/schemas';
import type { ImportPreview, ImportResult, PreviewRow } from '@kennel/domain/transfer/views';
import { partition } from 'es-toolkit';
import { runWithAccountLock } from '../../../db/locks.ts';
import { ApiError } from '../../../http/api-error.ts';
import type { Caller } from '../../../services.ts';
import { insertDogs } from '../../dogs/insert-dogs.ts';
import { insertAncestors, linkParents } from '../../pedigree/graph.ts';
import { loadStoredDogs } from '../stored-dogs.ts';
import { parseDogFile } from './parse-file.ts';

function toPreviewRow(row: PlannedRow, language: Language): PreviewRow {
  const { line, dog, duplicateOf, newAncestors } = row;
  const errors = row.errors.map((error) => ({
    ...error,
    message: formatRowError(error, line, language),
  }));
  return { line, dog, errors, duplicateOf, newAncestors };
}

async function createPlan(caller: Caller, table: DogTable): Promise<ImportPlan> {
  const storedDogs = await loadStoredDogs(caller);
  const [pack, plainAncestors] = partition(storedDogs, ({ dogId }) => dogId !== null);
  return planImport(table, { pack, plainAncestors }, randomUUID);
}

export async function previewImport(
  caller: Caller,
  bytes: Uint8Array,
  options: ImportOptions,
): Promise<ImportPreview> {
  const table = await parseDogFile(caller, bytes, options);
  const { rows } = await createPlan(caller, table);
  return { ...table, rows: rows.map((row) => toPreviewRow(row, caller.language)) };
}

function requireValidRows({ language }: Caller, { rows }: ImportPlan): void {
  const invalidRows = rows.filter(({ errors }) => errors.length > 0);
  if (invalidRows.length === 0) return;
  const message = `Nothing was imported: ${invalidRows.length} of ${rows.length} rows have errors.`;
  throw new ApiError(422, 'import_has_errors', message, {
    rows: invalidRows.map((row) => toPreviewRow(row, language)),
  });
}

async function writePlan(caller: Caller, { dogs, ancestors, links }: ImportPlan): Promise<void> {
  if (dogs.length === 0) return;
  const dogColumns = dogs.map(({ row, sire, dam, reference, ...columns }) => columns);
  await insertDogs(caller, dogColumns);
  await insertAncestors(caller, ancestors);
  const linksWithParent = links.filter(({ sireId, damId }) => sireId ?? damId);
  await linkParents(caller, linksWithParent);
}

/** All or nothing. A retry finds every dog already in the pack, and so writes nothing. */
export async function importDogs(
  caller: Caller,
  bytes: Uint8Array,
  options: ImportOptions,
): Promise<ImportResult> {
  const table = await parseDogFile(caller, bytes, options);
  // The pack is read under the lock, so that a concurrent retry sees this import's dogs.
  return runWithAccountLock(caller, async (transaction) => {
    const plan = await createPlan(transaction, table);
    requireValidRows(transaction, plan);
    await writePlan(transaction, plan);
    return { importedCount: plan.dogs.length, skippedCount: plan.rows.length - plan.dogs.length };
  });
}
