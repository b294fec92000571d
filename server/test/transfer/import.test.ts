import type { OwnDogView } from '@kennel/domain/dogs/views';
import { LIMITS } from '@kennel/domain/limits';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { createDog } from '../support/dogs.ts';
import { createAncestor, getSlotNames } from '../support/pedigree.ts';
import { setUpTestApi, type TestUser } from '../support/test-api.ts';
import { importFile, previewFile } from '../support/transfer.ts';

const CHIP = '250269812345678';

const api = setUpTestApi();
let user: TestUser;

beforeEach(async () => {
  user = await api.createUser();
});

function createFile(...lines: string[]) {
  return ['Nom;Sexe;Naissance;Père;Mère;Puce;Race', ...lines].join('\n');
}

async function listPack(): Promise<OwnDogView[]> {
  return (await user.ok.get('/dogs')).items;
}

function getAncestor(name: string) {
  return api.db
    .selectFrom('ancestors')
    .selectAll()
    .where('ownerId', '=', user.id)
    .where('name', '=', name)
    .executeTakeFirstOrThrow();
}

async function listErrorCodes(...lines: string[]) {
  const { rows } = await previewFile(user, createFile(...lines));
  return rows.flatMap(({ errors }) => errors.map(({ code }) => code));
}

test('a preview writes nothing', async () => {
  await previewFile(user, createFile('Néron;M'));

  expect(await listPack()).toEqual([]);
});

test('an import creates the dogs as read', async () => {
  const { body } = await importFile(user, createFile(`Néron;M;03/04/2021;;;${CHIP};Beagle`));

  expect(body).toEqual({ importedCount: 1, skippedCount: 0 });
  expect(await listPack()).toMatchObject([
    { name: 'Néron', sex: 'm', birthDate: '2021-04-03', chip: CHIP, breed: 'Beagle' },
  ]);
});

test('one row with an error stops the whole import', async () => {
  const response = await importFile(user, createFile('Néron;M', 'Vénus;X'));

  expect(response).toMatchObject({ status: 422, body: { rows: [{ line: 3 }] } });
  expect(await listPack()).toEqual([]);
});

test('an excluded line does not stop the import', async () => {
  await importFile(user, createFile('Néron;M', 'Vénus;X'), 'excludedLines=3');

  expect(await listPack()).toMatchObject([{ name: 'Néron' }]);
});

test('a refusal after the dogs are inserted leaves none of them', async () => {
  await sql`
    insert into ancestors (id, owner_id, name, sex)
    select gen_random_uuid(), ${user.id}, number, 'm'
    from generate_series(1, ${LIMITS.ancestorsPerAccount}::integer) number`.execute(api.db);
  const { body } = await importFile(user, createFile('Ulysse;M;;Néron'));

  expect(body.code).toBe('too_many_ancestors');
  expect(await listPack()).toEqual([]);
});

test('concurrent retries import each dog once', async () => {
  const file = createFile('Néron;M', `Vénus;F;;Tambour;;${CHIP}`);
  const responses = await Promise.all([1, 2, 3].map(() => importFile(user, file)));

  expect(responses.map(({ body }) => body.importedCount).sort()).toEqual([0, 0, 2]);
  expect(await listPack()).toHaveLength(2);
});

test.each([
  ['chip', `Tambour;M;;;;${CHIP};Beagle`],
  ['name, sex and birth date', 'NERON;M;03/04/2021;;;;Beagle'],
])('a dog with the same %s is skipped, not overwritten', async (_description, line) => {
  const dog = await createDog(user, { name: 'Néron', birthDate: '2021-04-03', chip: CHIP });
  const { body } = await importFile(user, createFile(line));

  expect(body).toEqual({ importedCount: 0, skippedCount: 1 });
  expect(await listPack()).toEqual([dog]);
});

test.each([
  ['birth date', 'Néron;M;03/04/2015'],
  ['chip', 'Néron;M;;;;250269812345679'],
])('a namesake with another %s is a new dog', async (_description, line) => {
  await createDog(user, { name: 'Néron', chip: CHIP });

  expect((await importFile(user, createFile(line))).body.importedCount).toBe(1);
});

test("another user's dog is neither a duplicate nor a parent", async () => {
  await createDog(await api.createUser(), { name: 'Néron', chip: CHIP });
  const { rows } = await previewFile(user, createFile(`Ulysse;M;;Néron;;${CHIP}`));

  expect(rows).toMatchObject([{ errors: [], duplicateOf: null, newAncestors: ['sire'] }]);
});

test('a repeated line is skipped', async () => {
  const { rows } = await previewFile(user, createFile('Néron;M', 'NÉRON;Mâle'));

  expect(rows.map(({ duplicateOf }) => duplicateOf)).toEqual([null, { name: 'Néron', line: 2 }]);
});

test('parents are linked by name from later rows, the pack and known ancestors', async () => {
  await createDog(user, { name: 'Vénus', sex: 'f' });
  await createAncestor(user, { name: 'Sonate', sex: 'f' });
  await importFile(user, createFile('Ulysse;M;;NERON;venus', 'Néron;M;;Tambour;sonate'));

  expect(await getSlotNames(user, (await getAncestor('Ulysse')).id)).toEqual({
    1: 'Néron',
    2: 'Vénus',
    3: 'Tambour',
    4: 'Sonate',
  });
});

test('an unknown sire becomes one plain ancestor for all his puppies', async () => {
  await importFile(user, createFile('Ulysse;M;;Néron', 'Ursule;F;;neron'));
  const sire = await getAncestor('Néron');

  expect(sire.dogId).toBeNull();
  expect((await getAncestor('Ursule')).sireId).toBe(sire.id);
});

test.each(['X', 'Père inconnu', 'inconnu(e)'])('the sire %j is no ancestor', async (mark) => {
  await importFile(user, createFile(`Ulysse;M;;${mark}`));

  expect((await getAncestor('Ulysse')).sireId).toBeNull();
});

test.each(['idem', 'Id.', '""""'])('the ditto mark %s repeats the cell above', async (mark) => {
  const file = createFile(
    'Ulysse;M;03/04/2023;Néron',
    `Ursule;F;${mark};${mark}`,
    `Uranie;${mark};${mark};${mark}`,
  );

  const { rows } = await previewFile(user, file);

  expect(rows[2]?.dog).toMatchObject({ sex: 'f', birthDate: '2023-04-03', sire: 'Néron' });
});

test('a dog named Idem keeps its name', async () => {
  const { rows } = await previewFile(user, createFile('Igor;M', 'Idem;M'));

  expect(rows[1]?.dog.name).toBe('Idem');
});

test('a skipped row stands for the stored dog as a parent', async () => {
  const sire = await createDog(user, { name: 'Néron du Val', chip: CHIP });
  await importFile(user, createFile(`Néron;M;;;;${CHIP}`, 'Ulysse;M;;Néron'));

  expect((await getAncestor('Ulysse')).sireId).toBe(sire.id);
});

test('a birth year in brackets chooses between namesakes', async () => {
  const sire = await createDog(user, { name: 'Néron', birthDate: '2015-02-01' });
  await importFile(user, createFile('Néron;M;01/02/2019', 'Ulysse;M;;Néron (2015)'));

  expect((await getAncestor('Ulysse')).sireId).toBe(sire.id);
});

test.each([
  ['duplicate_chip', [`Néron;M;;;;${CHIP}`, `Vénus;F;;;;${CHIP}`]],
  ['duplicate_dog', ['Néron;M;;;;;Beagle', 'Néron;M;;;;;Billy']],
  ['ambiguous_parent', ['Néron;M;01/02/2015', 'Néron;M;01/02/2019', 'Ulysse;M;;Néron']],
  ['parent_wrong_sex', ['Vénus;F', 'Ulysse;M;;Vénus']],
  ['parent_younger', ['Néron;M;01/02/2024', 'Ulysse;M;01/02/2019;Néron']],
  ['pedigree_loop', ['Néron;M;;Néron']],
  ['too_long', [`Néron;M;;${'a'.repeat(81)}`]],
])('%s is the only error of %j', async (code, lines) => {
  expect(await listErrorCodes(...lines)).toEqual([code]);
});

test("two dogs that are each other's sire have an error, and their descendants none", async () => {
  const codes = await listErrorCodes('A;M;;B', 'B;M;;A', 'C;M;;B', 'D;M;;C');

  expect(codes).toEqual(['pedigree_loop', 'pedigree_loop']);
});
