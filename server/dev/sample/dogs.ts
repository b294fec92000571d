import { randomInt, randomUUID } from 'node:crypto';
import { addDays, addMonths, type Day } from '@kennel/domain/calendar';
import { APTITUDES } from '@kennel/domain/dogs/aptitudes';
import type { DogInput, Sex } from '@kennel/domain/dogs/schemas';
import { getSeason } from '@kennel/domain/season';
import { saveRatings } from '../../src/features/dogs/aptitudes.ts';
import { saveGroup } from '../../src/features/dogs/groups.ts';
import { saveDog } from '../../src/features/dogs/save-dog.ts';
import type { Caller } from '../../src/services.ts';
import type { SampleContext } from './context.ts';

/** `ratings` are this season's, in the order of `APTITUDES`. */
type SampleDog = [name: string, sex: Sex, breed: string, ageInMonths: number, ratings: number[]];

const BOAR_PACK: SampleDog[] = [
  ['Tambour', 'm', 'Griffon nivernais', 57, [4, 3, 5, 4, 3, 5]],
  ['Sonate', 'f', 'Ariégeois', 68, [4, 5, 2, 4, 4, 4]],
  ['Vénus', 'f', 'Porcelaine', 32, [5, 2, 1, 3, 3, 3]],
  ['Ravageot', 'm', 'Petit bleu de Gascogne', 79, [2, 5, 4, 4, 5, 3]],
  ['Tempête', 'f', 'Griffon nivernais', 57, [3, 3, 4, 3, 4, 4]],
  ['Sirocco', 'm', 'Griffon bleu de Gascogne', 64, [3, 4, 4, 3, 3, 4]],
  ['Uranie', 'f', 'Gascon saintongeois', 43, [4, 3, 2, 4, 2, 3]],
  ['Vacarme', 'm', 'Briquet griffon vendéen', 30, [4, 2, 3, 2, 3, 4]],
];
const HARE_PACK: SampleDog[] = [
  ['Tzigane', 'f', 'Beagle', 53, [3, 5, 0, 4, 4, 3]],
  ['Utopie', 'f', 'Beagle', 41, [3, 4, 0, 3, 5, 3]],
  ['Aubade', 'f', 'Porcelaine', 19, [4, 2, 0, 2, 2, 2]],
];
const RESTING_DOG: SampleDog = ['Ulysse', 'm', 'Gascon saintongeois', 43, [4, 3, 4, 4, 3, 4]];
const RETIRED_DOG: SampleDog = ['Mistral', 'm', 'Griffon nivernais', 126, [1, 5, 4, 4, 4, 1]];
const NEIGHBOUR_PACKS: SampleDog[][] = [
  [
    ['Sultan', 'm', 'Griffon fauve de Bretagne', 66, [3, 4, 5, 3, 4, 4]],
    ['Tosca', 'f', 'Griffon fauve de Bretagne', 54, [4, 3, 3, 4, 3, 3]],
  ],
  [
    ['Rumba', 'f', 'Ariégeois', 77, [3, 5, 2, 5, 4, 3]],
    ['Volcan', 'm', 'Ariégeois', 31, [5, 2, 3, 3, 2, 4]],
  ],
  [
    ['Uhlan', 'm', 'Poitevin', 44, [5, 3, 3, 5, 3, 5]],
    ['Valse', 'f', 'Poitevin', 33, [5, 2, 2, 4, 3, 4]],
  ],
];

const RATED_SEASON_COUNT = 3;

export function createStudbookNumber(): string {
  return `${randomInt(10_000, 40_000)}/${randomInt(1_000, 6_000)}`;
}

/** Prefers the newest dog of that name, since the account may already have a namesake. */
export async function findSampleDogId({ db, viewerId }: Caller, name: string): Promise<string> {
  const { id } = await db
    .selectFrom('dogs')
    .select('id')
    .where('ownerId', '=', viewerId)
    .where('name', '=', name)
    .orderBy('createdAt', 'desc')
    .executeTakeFirstOrThrow();
  return id;
}

async function addDog(
  owner: Caller,
  today: Day,
  [name, sex, breed, ageInMonths, ratings]: SampleDog,
  fields: Partial<DogInput> = {},
): Promise<string> {
  const dogId = randomUUID();
  await saveDog(owner, dogId, {
    name,
    sex,
    breed,
    birthDate: addMonths(today, -ageInMonths),
    studbookNo: createStudbookNumber(),
    // 999 is the ISO 11784 code of test transponders, so this is no real dog's chip.
    chip: `999${randomInt(1e11, 1e12)}`,
    ...fields,
  });

  const seasonCount = Math.min(RATED_SEASON_COUNT, Math.floor(ageInMonths / 12));
  for (let seasonOffset = 0; seasonOffset < seasonCount; seasonOffset++) {
    const seasonRatings = ratings.map((rating, index) => [
      APTITUDES[index],
      Math.max(0, rating - seasonOffset),
    ]);
    await saveRatings(
      owner,
      dogId,
      getSeason(today) - seasonOffset,
      Object.fromEntries(seasonRatings),
    );
  }
  return dogId;
}

export async function addSampleDogs({ caller, neighbours, today }: SampleContext): Promise<void> {
  const groups = [
    { name: 'Meute à sanglier', specialty: 'Sanglier', dogs: BOAR_PACK },
    { name: 'Meute à lièvre', specialty: 'Lièvre', dogs: HARE_PACK },
  ];
  for (const { name, specialty, dogs } of groups) {
    const dogIds: string[] = [];
    for (const dog of dogs) dogIds.push(await addDog(caller, today, dog, { specialty }));
    await saveGroup(caller, randomUUID(), { name, dogIds });
  }
  await addDog(caller, today, RESTING_DOG, { status: 'resting', restingUntil: addDays(today, 12) });
  await addDog(caller, today, RETIRED_DOG, { status: 'retired' });

  for (const [index, neighbour] of neighbours.entries()) {
    for (const dog of NEIGHBOUR_PACKS[index] ?? []) await addDog(neighbour, today, dog);
  }
}
