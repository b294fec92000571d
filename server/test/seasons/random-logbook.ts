import fc from 'fast-check';
import { createDog } from '../support/dogs.ts';
import { answerMeet, convertMeet, createMeet } from '../support/meets.ts';
import { createOuting } from '../support/outings.ts';
import { addMember, createTeam, removeMember, shareDog, unshareDog } from '../support/teams.ts';
import type { TestApi } from '../support/test-api.ts';

export const HUNTERS = ['admin', 'member', 'former member'] as const;
export type Hunter = (typeof HUNTERS)[number];

/** In name order. Every dog is shared while the outings are logged; `isShared` is the final state. */
export const DOGS = [
  { name: 'Fanfare', owner: 'admin', isShared: true },
  { name: 'Mistral', owner: 'member', isShared: false },
  { name: 'Ravageot', owner: 'former member', isShared: false },
  { name: 'Sonate', owner: 'member', isShared: true },
  { name: 'Tambour', owner: 'admin', isShared: false },
] as const;
export type Dog = (typeof DOGS)[number];

const OUTING_COUNT = 45;

// Few days, so that several outings share one. They include both ends of each season.
const DAYS = [
  '2025-06-30',
  '2025-07-01',
  '2025-11-15',
  '2026-06-30',
  '2026-07-01',
  '2026-09-13',
  '2026-10-31',
  '2026-11-01',
  '2026-12-31',
  '2027-01-08',
];

const speciesArbitrary = fc.constantFrom('wild_boar', 'hare', 'Bécasse');

const outingArbitrary = fc.record({
  author: fc.constantFrom(...HUNTERS),
  isSigned: fc.constantFrom(true, true, false),
  date: fc.constantFrom(...DAYS),
  times: fc.constantFrom(
    { start: '08:30', end: '13:00', minuteCount: 270 },
    { start: '13:45', end: '14:05', minuteCount: 20 },
    { start: '09:00', end: null, minuteCount: 0 },
  ),
  placeName: fc.constantFrom('Banne', 'Les Vans', 'Valgorge', null),
  game: fc.option(speciesArbitrary),
  bag: fc.uniqueArray(fc.record({ species: speciesArbitrary, count: fc.nat(3) }), {
    selector: ({ species }) => species,
  }),
  animalsStarted: fc.option(fc.nat(5)),
  visibility: fc.constantFrom('private', 'private', 'public'),
  hidePlace: fc.boolean(),
  hideBag: fc.boolean(),
  selections: fc.uniqueArray(
    fc.record({ dog: fc.constantFrom(...DOGS), score: fc.option(fc.nat(5)) }),
    {
      selector: ({ dog }) => dog.name,
    },
  ),
});

/** Logs random outings of a team through the API, adds a draft, then ends a membership and shares. */
export async function createRandomLogbook(api: TestApi, seed: number) {
  const admin = await api.createUser();
  const users = { admin, member: await api.createUser(), 'former member': await api.createUser() };
  const { id: teamId } = await createTeam(admin);
  await addMember(admin, teamId, users.member);
  await addMember(admin, teamId, users['former member']);
  const dogIds = {} as Record<Dog['name'], string>;
  for (const { name, owner } of DOGS) {
    dogIds[name] = (await createDog(users[owner], { name })).id;
    await shareDog(users[owner], teamId, dogIds[name]);
  }

  const outings = [];
  for (const plan of fc.sample(outingArbitrary, { seed, numRuns: OUTING_COUNT, unbiased: true })) {
    const selections = plan.selections.filter(
      ({ dog }) => plan.isSigned || dog.owner === plan.author,
    );
    const { id, bestDogId } = await createOuting(users[plan.author], {
      ...plan,
      ...plan.times,
      teamId: plan.isSigned ? teamId : null,
      dogs: selections.map(({ dog, score }) => ({ dogId: dogIds[dog.name], score })),
    });
    const bestDog = DOGS.find(({ name }) => dogIds[name] === bestDogId);
    outings.push({ ...plan, id: String(id), selections, bestDog });
  }

  const meet = await createMeet(admin, teamId);
  await answerMeet(users.member, meet.id, 'yes', [{ id: dogIds.Sonate }]);
  await answerMeet(admin, meet.id, 'yes', [{ id: dogIds.Fanfare }]);
  await convertMeet(admin, meet.id);
  for (const { name, owner, isShared } of DOGS) {
    if (!isShared) await unshareDog(users[owner], teamId, dogIds[name]);
  }
  await removeMember(admin, teamId, users['former member']);

  outings.sort((first, second) => first.date.localeCompare(second.date));
  return { users, teamId, dogIds, outings };
}

export type Logbook = Awaited<ReturnType<typeof createRandomLogbook>>;
export type LoggedOuting = Logbook['outings'][number];
