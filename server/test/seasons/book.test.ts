import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { createDog } from '../support/dogs.ts';
import { createPhoto } from '../support/media-files.ts';
import { uploadMedia } from '../support/media.ts';
import { createOuting, LES_VANS } from '../support/outings.ts';
import { countPdfImages, readPdfText, readPdfTextItems } from '../support/pdf.ts';
import { createTeamWithDog } from '../support/team-fixtures.ts';
import { unshareDog } from '../support/teams.ts';
import { setUpTestApi, type TestUser } from '../support/test-api.ts';

const BOOK_PATH = '/seasons/2026/book';

const api = setUpTestApi();

async function readBook(user: TestUser, query = '') {
  return readPdfText(await user.ok.get(BOOK_PATH + query));
}

async function createHunterWithOuting(profile?: object) {
  const user = await api.createUser({ timeZone: 'Europe/Paris', ...profile });
  const dog = await createDog(user, { chip: '250269812345678', tattoo: '2ABC123' });
  const outing = await createOuting(user, {
    ...LES_VANS,
    game: 'hare',
    start: '08:30',
    end: '13:00',
    bag: [{ species: 'hare', count: 2 }],
    dogs: [{ dogId: dog.id, score: 4 }],
    story: 'Cold line from the chestnut wood.',
    privateNotes: 'Park by the chapel.',
  });
  await user.ok.put(`/outings/${outing.id}/weather`, {
    tempC: -1.5,
    condition: 'fog',
    windKph: 12,
  });
  return { user, outingId: String(outing.id) };
}

async function printStory(story: string) {
  const user = await api.createUser();
  await createOuting(user, { story });
  return user.ok.get(BOOK_PATH);
}

test('the book holds the summary, then the pack, then each outing', async () => {
  const { user } = await createHunterWithOuting();

  expect(await readBook(user)).toMatch(
    /Month by month.*Les Vans \(07\) 2 hares.*Tambour 1 4\.0.*Hare at Les Vans.*Fog, -1\.5 °C.*Sunrise 08:1\d.*Cold line/,
  );
});

test("the book is in the account's language, unless another is asked for", async () => {
  const { user } = await createHunterWithOuting({ language: 'fr' });

  expect(await readBook(user)).toMatch(/Vendredi 8 janvier.*Brouillard, -1,5 °C.*2 lièvres/);
  expect(await readBook(user, '?language=en')).toContain('Friday 8 January');
});

test('outings are printed once each, oldest first', async () => {
  const user = await api.createUser();
  const days = Array.from({ length: 20 }, (_, index) => `2026-11-${index + 10}`);
  for (const date of days.toReversed()) await createOuting(user, { date, story: `[${date}]` });

  expect((await readBook(user)).match(/2026-11-\d\d/g)).toEqual(days);
});

test('a season with no outing gives a book that says so', async () => {
  expect(await readBook(await api.createUser())).toContain('No outing this season');
});

describe('private fields', () => {
  const privateTexts = {
    chip: '250 269 812 345 678',
    tattoo: '2ABC123',
    privateNotes: 'by the chapel',
  };

  test.each([
    ['', []],
    ['?chip=false&tattoo=false&privateNotes=false', []],
    ['?chip=true', [privateTexts.chip]],
    ['?tattoo=true', [privateTexts.tattoo]],
    ['?privateNotes=true', [privateTexts.privateNotes]],
  ])('the query "%s" prints %j', async (query, expected) => {
    const { user } = await createHunterWithOuting();

    const text = await readBook(user, query);

    expect(Object.values(privateTexts).filter((value) => text.includes(value))).toEqual(expected);
  });

  test("a former dog is not named in the book of the outing's author", async () => {
    const { author, owner, teamId, dogId } = await createTeamWithDog(api);
    await createOuting(author, { teamId, dogs: [{ dogId, score: 5 }] });
    const { name } = await owner.ok.get(`/dogs/${dogId}`);
    await unshareDog(owner, teamId, dogId);

    const text = await readBook(author);

    expect(text).toContain('5 former dog');
    expect(text).not.toContain(name);
  });

  test("a teammate's book is the same whatever the hidden place and bag", async () => {
    const { author, owner, teamId } = await createTeamWithDog(api);
    async function readBookWith(fields: object) {
      const outing = await createOuting(author, {
        teamId,
        hidePlace: true,
        hideBag: true,
        ...fields,
      });
      await api.runJobs();
      const text = await readBook(owner, `?teamId=${teamId}`);
      await author.ok.delete(`/outings/${outing.id}`);
      return text;
    }

    const expected = await readBookWith({});

    expect(expected).toContain('Friday 8 January');
    expect(
      await readBookWith({ ...LES_VANS, bag: [{ species: 'fox', count: 1 }], animalsStarted: 4 }),
    ).toBe(expected);
  });
});

describe('text', () => {
  test.each(['Łowca Şimşek Őrző', 'Λαγωνικό', 'Гончая', 'Chó săn Phú Quốc', '🐗🏆'])(
    '%s is printed with its own glyphs',
    async (story) => {
      expect(await readPdfText(await printStory(story))).toContain(story);
    },
  );

  test.each([
    ['words', 'qqqq '.repeat(2000)],
    ['one word', 'q'.repeat(10_000)],
    ['words and emoji', 'qq🐗 '.repeat(2000)],
    ['blank lines', `q${'\n'.repeat(9998)}q`],
  ])(
    'a story of 10,000 characters of %s is printed whole, inside the margins',
    async (_, story) => {
      const pages = await readPdfTextItems(await printStory(story));

      const storyItems = pages.flat().filter(({ str }) => str.includes('q'));
      const overflowingItems = storyItems.filter(({ x, y, width }) => x + width > 550 || y < 55);
      expect(storyItems.flatMap(({ str }) => str.match(/q/g))).toEqual(story.match(/q/g));
      expect(overflowingItems).toEqual([]);
      expect(pages.length).toBeLessThan(6);
    },
  );
});

describe('photos', () => {
  test.each([1, 3])('an outing with %i photos has them all printed', async (photoCount) => {
    const { user, outingId } = await createHunterWithOuting();
    for (let index = 0; index < photoCount; index++) {
      await uploadMedia(api, user, { kind: 'photo', outingId }, await createPhoto());
    }

    expect(countPdfImages(await user.ok.get(BOOK_PATH))).toBe(photoCount);
  });

  test('a photo that cannot be read leaves a frame that says so', async () => {
    const { user, outingId } = await createHunterWithOuting();
    await uploadMedia(api, user, { kind: 'photo', outingId }, await createPhoto());
    await rm(join(api.mediaDirectory, 'users', user.id), { recursive: true });

    expect(await readBook(user)).toContain('Photo unavailable');
  });
});
