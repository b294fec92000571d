import { listPlaceKeys } from '@kennel/domain/places/search-key';
import { chunk } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../../src/db/database.ts';
import { lockKey } from '../../src/db/locks.ts';
import { type GazetteerEntry, readGazetteerFile } from './gazetteer-file.ts';

// Bounds the memory that one statement takes.
const BATCH_SIZE = 5_000;

async function insertCommunes(
  db: Database,
  communes: (GazetteerEntry & { id: number })[],
): Promise<void> {
  await sql`
    insert into communes
    select * from json_to_recordset(${JSON.stringify(communes)}) as commune (
      id integer, "inseeCode" text, name text, "parentName" text, department text, "departmentName" text,
      postcodes text[], population integer, lat float8, lon float8, approximate boolean
    )`.execute(db);

  const keys = communes.flatMap(({ id, name, postcodes }) => {
    const postcodeKeys = postcodes.map((searchKey) => ({ searchKey, isNameStart: true }));
    return [...listPlaceKeys(name), ...postcodeKeys].map((key) => ({ ...key, id }));
  });
  await sql`
    insert into commune_keys
    select commune_key.*, population, lat, lon from json_to_recordset(${JSON.stringify(keys)})
      as commune_key ("searchKey" text, id integer, "isNameStart" boolean)
      join communes using (id)`.execute(db);
}

/** Fills the commune tables if they are empty. Safe to call from several processes at once. */
export function loadGazetteer(db: Database): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await sql`set local statement_timeout = 0`.execute(transaction);
    await lockKey(transaction, 'gazetteer');
    if (await transaction.selectFrom('communes').select('id').limit(1).executeTakeFirst()) return;

    const communes = (await readGazetteerFile()).map((entry, id) => ({ ...entry, id }));
    for (const batch of chunk(communes, BATCH_SIZE)) await insertCommunes(transaction, batch);
    await sql`analyze communes, commune_keys`.execute(transaction);
  });
}
