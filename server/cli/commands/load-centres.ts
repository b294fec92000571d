import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import type { SheetRow } from '@kennel/domain/transfer/sheet';
import { sql } from 'kysely';
import type { Database } from '../../src/db/database.ts';
import { readCsv } from '../../src/features/transfer/spreadsheet/read-csv.ts';
import { SpreadsheetError } from '../../src/features/transfer/spreadsheet/spreadsheet-error.ts';
import { type Centre, type Commune, readCentres } from '../centres/read-centres.ts';
import { type Command, CommandError } from '../command.ts';

async function readRows(path: string): Promise<SheetRow[]> {
  const bytes = await readFile(path).catch(({ code }: NodeJS.ErrnoException) => {
    throw new CommandError(`Cannot read ${resolve(path)}: ${code}.`);
  });
  try {
    return readCsv(bytes);
  } catch (error) {
    if (!(error instanceof SpreadsheetError)) throw error;
    throw new CommandError(
      error.problem.kind === 'unbalanced_quote'
        ? `Line ${error.problem.line}: a quotation mark is not closed.`
        : `${path} is not a CSV file.`,
    );
  }
}

async function loadCommunesByCode(db: Database): Promise<Map<string, Commune>> {
  const communes = await db
    .selectFrom('communes')
    .select(['inseeCode', 'name', 'lat', 'lon'])
    .where('parentName', 'is', null)
    .execute();
  return new Map(communes.map((commune) => [commune.inseeCode, commune]));
}

/** A merged village has its parent's code. It moves only if it has no position of its own. */
async function saveCentres(db: Database, centres: Centre[]): Promise<void> {
  await sql`
    update communes set lat = centre.lat, lon = centre.lon, approximate = parent_name is not null
    from json_to_recordset(${JSON.stringify(centres)}) as centre (code text, lat float8, lon float8)
    where insee_code = centre.code and (parent_name is null or approximate)`.execute(db);
  await sql`
    update commune_keys set lat = communes.lat, lon = communes.lon from communes
    where id = commune_id
      and (commune_keys.lat, commune_keys.lon) is distinct from (communes.lat, communes.lon)`.execute(
    db,
  );
}

export const loadCentresCommand: Command = {
  name: 'load-centres',
  argumentNames: ['CSV file'],
  summary: 'Load exact commune centres: INSEE code, latitude, longitude',
  async run({ db }, path) {
    const centres = readCentres(await readRows(path), await loadCommunesByCode(db));
    await db.transaction().execute((transaction) => saveCentres(transaction, centres));
    return [`Centres loaded: ${centres.length}`];
  },
};
