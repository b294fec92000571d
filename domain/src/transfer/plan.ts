import type { Sex } from '../dogs/schemas.ts';
import type { ParentLinks } from '../pedigree/lineage.ts';
import { ancestorInputSchema } from '../pedigree/schemas.ts';
import { validateInput } from '../validation.ts';
import { markDuplicates, type NewDog, type PlannedRow } from './duplicates.ts';
import { PARENT_FIELDS, type ParentField } from './fields.ts';
import { DogIndex, getNameKey, type KnownDog } from './known-dogs.ts';
import { findLoopMembers } from './loops.ts';
import { matchParent } from './parents.ts';
import type { DogTable } from './read-table.ts';
import { type RowErrorCode, toRowErrorCode } from './row-errors.ts';
import { listRowErrors } from './validate-row.ts';

interface StoredDogs {
  pack: KnownDog[];
  plainAncestors: KnownDog[];
}

type NewAncestor = Pick<KnownDog, 'id' | 'name' | 'sex'>;

/** It may be written only if no row has an error. */
export interface ImportPlan {
  rows: PlannedRow[];
  dogs: NewDog[];
  ancestors: NewAncestor[];
  links: ParentLinks[];
}

const PARENT_SEXES: Record<ParentField, Sex> = { sire: 'm', dam: 'f' };

function addParentError(child: NewDog, field: ParentField, code: RowErrorCode): null {
  child.row.errors.push({ code, field, value: child[field] });
  return null;
}

/** The import gives no parent to a stored dog, so a loop consists of new dogs only. */
function markLoops(links: (ParentLinks & { child: NewDog })[]): void {
  const loopLinks = findLoopMembers(links);
  for (const link of loopLinks.values()) {
    const loopFields = PARENT_FIELDS.filter((field) => loopLinks.has(link[`${field}Id`] ?? ''));
    loopFields.forEach((field) => addParentError(link.child, field, 'pedigree_loop'));
  }
}

/** Decides which rows become dogs, and links each to its sire and dam. */
export function planImport(
  table: DogTable,
  { pack, plainAncestors }: StoredDogs,
  createId: () => string,
): ImportPlan {
  const rows = table.rows.map((row): PlannedRow => ({
    ...row,
    errors: listRowErrors(row),
    duplicateOf: null,
    newAncestors: [],
  }));
  const { newDogs, aliases } = markDuplicates(rows, pack, createId);
  const knownDogs = new DogIndex([...pack, ...plainAncestors, ...aliases, ...newDogs]);
  const hasReferences = table.columns.some(({ field }) => field === 'reference');
  const ancestorsByKey = new Map<string, NewAncestor>();

  function resolveParentId(child: NewDog, field: ParentField): string | null {
    const text = child[field];
    if (text === null) return null;
    const sex = PARENT_SEXES[field];
    const match = matchParent(knownDogs, { text, sex, child, hasReferences });
    if (match.kind === 'known') return match.id;
    if (match.kind === 'error') return addParentError(child, field, match.code);

    const validation = validateInput(ancestorInputSchema, { name: match.name, sex });
    const nameError = validation.ok ? undefined : validation.fields.name;
    if (nameError) return addParentError(child, field, toRowErrorCode(nameError));

    const key = JSON.stringify([sex, getNameKey(match.name), match.reference]);
    const ancestor = ancestorsByKey.get(key) ?? { id: createId(), name: match.name, sex };
    ancestorsByKey.set(key, ancestor);
    child.row.newAncestors.push(field);
    return ancestor.id;
  }

  const links = newDogs.map((child) => ({
    id: child.id,
    sireId: resolveParentId(child, 'sire'),
    damId: resolveParentId(child, 'dam'),
    child,
  }));
  markLoops(links);
  return { rows, dogs: newDogs, ancestors: [...ancestorsByKey.values()], links };
}
