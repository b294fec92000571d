import { kebabCase } from 'es-toolkit';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createFullAccount } from '../removal/account-fixture.ts';
import { createCareEntry } from '../support/care.ts';
import { createDog, insertDogs } from '../support/dogs.ts';
import { PDF } from '../support/media-files.ts';
import { uploadMedia } from '../support/media.ts';
import { createOuting, updateOuting } from '../support/outings.ts';
import { fillSlot } from '../support/pedigree.ts';
import { addComment } from '../support/social.ts';
import { setUpTestApi, type TestUser } from '../support/test-api.ts';
import { exportFiles, importFile } from '../support/transfer.ts';

const CHIP = '250269812345678';

const UNEXPORTED_TABLES = {
  reference: ['communes', 'commune_keys', 'kysely_migration', 'kysely_migration_lock'],
  credentials: ['sessions', 'verification_codes', 'devices', 'rate_limits'],
  derived: ['user_search_keys', 'reminders', 'outing_tombstones'],
};

const api = setUpTestApi();

async function exportText(user: TestUser, path: string) {
  return String((await exportFiles(user))[path]);
}

test("every table is exported, or listed as holding no record of the user's", async () => {
  const { user } = await createFullAccount(api);
  const files = await exportFiles(user);
  const { rows: tables } = await sql<{ name: string }>`
    select tablename as name from pg_tables where schemaname = 'public'`.execute(api.db);

  function isExported(table: string) {
    const file = files[`json/${table === 'users' ? 'account' : kebabCase(table)}.json`];
    return file && Object.keys(JSON.parse(String(file))).length > 0;
  }

  const unexportedTables = tables.map(({ name }) => name).filter((name) => !isExported(name));
  expect(unexportedTables.sort()).toEqual(Object.values(UNEXPORTED_TABLES).flat().sort());
});

test('the export holds no password hash', async () => {
  const files = await exportFiles(await api.createUser());

  expect(Object.values(files).join()).not.toContain('$argon2');
});

async function createEdgeCasePack(user: TestUser) {
  const [elder, twin, otherTwin, formula, puppy] = await Promise.all([
    createDog(user, { birthDate: '2015-04-03', status: 'dead', studbookNo: '12/5' }),
    createDog(user, { breed: 'Inconnue' }),
    createDog(user, { breed: 'Inconnue' }),
    createDog(user, { name: '=1+1', sex: 'f', birthDate: '2024-01-02', status: 'rehomed' }),
    createDog(user, { name: 'Cœur "d’Or"; 2', birthDate: '2021-04-03', specialty: '-' }),
    createDog(user, { name: 'Total', chip: '056000000000000', tattoo: '012345' }),
    createDog(user, { name: '?', status: 'resting', restingUntil: '2027-03-04', tattoo: '2E+12' }),
  ]);
  await fillSlot(user, puppy.id, 1, { dogId: elder.id });
  await fillSlot(user, puppy.id, 2, { dogId: formula.id });
  await fillSlot(user, twin.id, 1, { dogId: otherTwin.id });
  await fillSlot(user, twin.id, 2, { name: 'X' });
  await fillSlot(user, elder.id, 1, { name: 'Tambour' });
  await fillSlot(user, elder.id, 2, { name: 'Sonate #2' });
}

/** Returns each dog with its sire and dam, without ids. */
async function describePack(user: TestUser) {
  const { rows } = await sql`
    with described as (
      select ancestors.id, dog_id, sire_id, dam_id, jsonb_build_array(
        ancestors.name, to_jsonb(dogs) - array['id', 'owner_id', 'created_at']) as details
      from ancestors left join dogs on dogs.id = dog_id where ancestors.owner_id = ${user.id})
    select dog.details, sire.details as sire, dam.details as dam
    from described dog
    left join described sire on sire.id = dog.sire_id
    left join described dam on dam.id = dog.dam_id
    where dog.dog_id is not null order by 1, 2, 3`.execute(api.db);
  return rows;
}

test.each([
  ['en', 'dogs.csv'],
  ['fr', 'chiens.csv'],
])('in %s, %s gives the same pack in a new account', async (language, path) => {
  const [owner, newOwner] = await Promise.all([api.createUser({ language }), api.createUser()]);
  await createEdgeCasePack(owner);
  const { body } = await importFile(newOwner, await exportText(owner, path));

  expect(body).toEqual({ importedCount: 7, skippedCount: 0 });
  expect(await describePack(newOwner)).toEqual(await describePack(owner));
});

test('a spreadsheet runs no name as a formula, and converts no chip or tattoo', async () => {
  const user = await api.createUser();
  await createDog(user, { name: '=1+1', chip: CHIP, tattoo: '012345' });
  const [, line] = (await exportText(user, 'dogs.csv')).split('\r\n');

  expect(line).toBe(`'=1+1;Male;;;;;"=""${CHIP}""";"=""012345""";;;Hunting;;`);
});

test('a CSV has the byte order mark, semicolons and decimal commas of a French Excel', async () => {
  const user = await api.createUser({ language: 'fr' });
  await createCareEntry(user, { type: 'food', quantityKg: 28.5 });
  const [header, line] = (await exportText(user, 'soins.csv')).split('\r\n');

  expect(header).toMatch(/^\ufeffFait le;Type de soin;/);
  expect(line).toBe('2026-10-08;Alimentation;;;;;"28,5";;;');
});

test('a table longer than one batch is exported whole', async () => {
  const user = await api.createUser();
  await insertDogs(api, user.id, 1000);

  expect(JSON.parse(await exportText(user, 'json/dogs.json'))).toHaveLength(1000);
});

test("a comment on an outing that turned private is exported without the outing's id", async () => {
  const [author, user] = await Promise.all([api.createUser(), api.createUser()]);
  const outing = await createOuting(author, { visibility: 'public' });
  await addComment(user, outing.id, 'Bravo');
  await updateOuting(author, outing.id, { visibility: 'private' });

  expect(JSON.parse(await exportText(user, 'json/comments.json'))).toMatchObject([
    { text: 'Bravo', outingId: null },
  ]);
});

async function createUserWithCertificate() {
  const user = await api.createUser();
  const { id: dogId } = await createDog(user, { name: '../Cœur d’Or' });
  const { id } = await uploadMedia(api, user, { dogId, kind: 'certificate' }, PDF);
  return { user, path: `media/dogs/coeur-d-or-${id}.pdf` };
}

test('a media file is at the safe path that its record gives', async () => {
  const { user, path } = await createUserWithCertificate();
  const files = await exportFiles(user);

  expect(JSON.parse(String(files['json/media.json']))).toMatchObject([{ path }]);
  expect(files[path]).toEqual(PDF);
});

test('the media can be left out', async () => {
  const { user, path } = await createUserWithCertificate();

  expect(Object.keys(await exportFiles(user, 'media=omit'))).not.toContain(path);
});

test('the summary gives the size of the media', async () => {
  const { user } = await createUserWithCertificate();

  expect(await user.ok.get('/export/summary')).toEqual({ mediaCount: 1, mediaBytes: PDF.length });
});
