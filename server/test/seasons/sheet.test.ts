import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { createCareEntry } from '../support/care.ts';
import { createDog } from '../support/dogs.ts';
import { createPhoto } from '../support/media-files.ts';
import { uploadMedia } from '../support/media.ts';
import { countPdfImages, readPdfText, readPdfTextItems } from '../support/pdf.ts';
import { createAncestor, fillSlot } from '../support/pedigree.ts';
import { createTeamWithDog } from '../support/team-fixtures.ts';
import { setUpTestApi, type TestUser } from '../support/test-api.ts';

const CHIP = '250 269 812 345 678';
const TATTOO = '2ABC123';
const NOTES = ['Lost the line twice.', 'Bit the vet.'];

const api = setUpTestApi();
let owner: TestUser;
let dogId: string;

beforeAll(async () => {
  owner = await api.createUser();
  dogId = (await createDog(owner, { studbookNo: '24817/3104', chip: CHIP, tattoo: TATTOO })).id;
  const { id: ancestorId } = await createAncestor(owner);
  await fillSlot(owner, dogId, 3, { ancestorId });
  await fillSlot(owner, dogId, 5, { ancestorId });
  await owner.ok.put(`/dogs/${dogId}/results/${randomUUID()}`, {
    kind: 'hunt_trial',
    date: '2026-02-14',
    event: 'Brevet de Lozère',
    points: 0,
    judgeNotes: NOTES[0],
  });
  await createCareEntry(owner, {
    type: 'vaccine',
    dogIds: [dogId],
    product: 'CHPPiL',
    notes: NOTES[1],
  });
  await createCareEntry(owner, { dogIds: [(await createDog(owner)).id], product: 'Milbémycine' });
  await uploadMedia(api, owner, { kind: 'photo', dogId }, await createPhoto());
});

async function readSheet(query = '') {
  return readPdfText(await owner.ok.get(`/dogs/${dogId}/sheet${query}`));
}

test.each([
  [
    'en',
    /24817\/3104.*Néron.*Inbreeding: 12\.5%.*Brevet de Lozère Hunting trial – 0.*8 Oct 2026 Vaccine CHPPiL/,
  ],
  ['fr', /N° LOF.*Néron.*Consanguinité : 12,5 %.*14 févr\. 2026.*Brevet de chasse.*Vaccin CHPPiL/],
])('the sheet in "%s" holds the pedigree, results and care', async (language, expected) => {
  expect(await readSheet(`?language=${language}`)).toMatch(expected);
});

test('the sheet names the ancestors that are on both sides', async () => {
  expect(await readSheet()).toContain('On both sides: Néron');
});

test('the sheet says which sections are empty', async () => {
  const { id } = await createDog(owner);
  await createCareEntry(owner, { dogIds: [id] });

  expect(await readPdfText(await owner.ok.get(`/dogs/${id}/sheet`))).toContain(
    'Nothing recorded under: Pedigree, Results Care',
  );
});

test('a pedigree of parents alone leaves room for 15 care entries on the first page', async () => {
  const { id } = await createDog(owner);
  await fillSlot(owner, id, 1, { name: 'Jupiter' });
  await Promise.all(Array.from({ length: 15 }, () => createCareEntry(owner, { dogIds: [id] })));

  expect(await readPdfTextItems(await owner.ok.get(`/dogs/${id}/sheet`))).toHaveLength(1);
});

test("the sheet holds the dog's photo", async () => {
  expect(countPdfImages(await owner.ok.get(`/dogs/${dogId}/sheet`))).toBe(1);
});

test("the sheet leaves out another dog's care", async () => {
  expect(await readSheet()).not.toContain('Milbémycine');
});

test.each([
  ['', []],
  ['?chip=true', [CHIP]],
  ['?tattoo=true', [TATTOO]],
  ['?privateNotes=true', NOTES],
])('of the private fields, the query "%s" prints %j', async (query, expected) => {
  const text = await readSheet(query);

  expect([CHIP, TATTOO, ...NOTES].filter((value) => text.includes(value))).toEqual(expected);
});

test('a teammate gets no sheet of a shared dog', async () => {
  const team = await createTeamWithDog(api);

  expect((await team.author.get(`/dogs/${team.dogId}/sheet`)).status).toBe(404);
});
