import { DOG_LABELS } from '@kennel/domain/dogs/labels';
import { getCurrentStatus } from '@kennel/domain/dogs/status';
import { findMember } from '@kennel/domain/pedigree/lineage';
import { sortByName } from '@kennel/domain/text';
import { getFieldLabel, IMPORT_FIELDS, type ImportField } from '@kennel/domain/transfer/fields';
import { assignReferences } from '@kennel/domain/transfer/references';
import type { Caller } from '../../../services.ts';
import type { CsvValue } from '../spreadsheet/write-csv.ts';
import { loadStoredDogs } from '../stored-dogs.ts';
import { type CsvColumn, formatCsvTable } from './csv-table.ts';

type DogValues = Record<ImportField, CsvValue>;

/** Writes the pack with the columns that the import reads. */
export async function* formatDogsCsv(caller: Caller): AsyncGenerator<string> {
  const { db, viewerId, language, today } = caller;
  const labels = DOG_LABELS[language];
  const storedDogs = await loadStoredDogs(caller);
  const lineage = new Map(storedDogs.map((dog) => [dog.id, dog]));
  const references = assignReferences(storedDogs);

  function formatParent(parentId: string | null | undefined): string | undefined {
    const name = findMember(lineage, parentId)?.name;
    const reference = findMember(references, parentId);
    return reference ? `${name} #${reference}` : name;
  }

  const dogs = await db.selectFrom('dogs').selectAll().where('ownerId', '=', viewerId).execute();
  const rows = sortByName(dogs).map((dog): DogValues => {
    const { status, restingUntil } = getCurrentStatus(dog, today);
    return {
      ...dog,
      sex: labels.sexes[dog.sex],
      birthDate: { temporal: dog.birthDate },
      sire: formatParent(lineage.get(dog.id)?.sireId),
      dam: formatParent(lineage.get(dog.id)?.damId),
      status: labels.statuses[dog.sex][status],
      restingUntil: { temporal: restingUntil },
      reference: references.get(dog.id),
    };
  });
  const columns = IMPORT_FIELDS.map((field): CsvColumn<DogValues> => [
    getFieldLabel(field, language),
    (row) => row[field],
  ]);
  yield* formatCsvTable([rows], columns);
}
