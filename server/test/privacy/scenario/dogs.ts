import { TEST_DAY } from '../../support/outings.ts';
import { shareDog } from '../../support/teams.ts';
import { seedCertificate, seedPhoto } from './media.ts';
import { type Audience, OWNER, PUBLIC, TEAM } from './roles.ts';
import { addTarget, type Scenario } from './scenario.ts';

interface DogAudiences {
  /** Who sees the name, the breed and the photo. */
  identity: Audience;
  /** Who sees the other details and the pedigree. */
  profile: Audience;
}

async function seedDog(
  scenario: Scenario,
  label: string,
  { identity, profile }: DogAudiences,
  fields: object = {},
) {
  const { markers } = scenario;
  const { owner } = scenario.users;
  const dogId = addTarget(scenario, 'dogs', label, identity);
  await owner.ok.put(`/dogs/${dogId}`, {
    sex: 'm',
    ...markers.createFields(label, identity, ['name', 'breed']),
    ...markers.createFields(label, profile, ['specialty', 'studbookNo']),
    ...markers.createFields(label, OWNER, ['tattoo']),
    chip: markers.createChip(label, OWNER),
    ...fields,
  });
  const sire = markers.createFields(`${label}: sire`, profile, ['name', 'studbookNo']);
  await owner.ok.put(`/dogs/${dogId}/pedigree/1`, sire);
  await seedPhoto(scenario, label, identity, { dogId });
  return dogId;
}

/** These go on the shared dog, whose profile is the nearest that anyone else gets to them. */
async function seedOwnerOnlyRecords(scenario: Scenario, dogId: string, sireId: string) {
  const { markers } = scenario;
  const { owner } = scenario.users;
  const addOwnerTarget = (collection: string) => addTarget(scenario, collection, collection, OWNER);

  await seedCertificate(scenario, dogId);
  await owner.ok.put(`/dog-groups/${addOwnerTarget('dog-groups')}`, {
    dogIds: [dogId],
    ...markers.createFields('group', OWNER, ['name']),
  });
  await owner.ok.put(`/dogs/${dogId}/results/${addOwnerTarget('results')}`, {
    kind: 'hunt_trial',
    date: markers.add('result: date', OWNER, '2024-02-17'),
    ...markers.addShortField('result', OWNER, 'points', 8317),
    ...markers.addShortField('result', OWNER, 'placing', 913),
    ...markers.createFields('result', OWNER, ['event', 'grade', 'judgeNotes']),
  });
  await owner.ok.put(`/care/${addOwnerTarget('care')}`, {
    type: 'vaccine',
    dogIds: [dogId],
    doneOn: markers.add('care: doneOn', OWNER, '2024-03-19'),
    nextOn: TEST_DAY,
    cost: markers.add('care: cost', OWNER, 71829.37),
    ...markers.createFields('care', OWNER, ['product', 'batch', 'notes']),
  });
  await owner.ok.put(`/dogs/${dogId}/breeding/${addOwnerTarget('breeding')}`, {
    kind: 'mating',
    date: markers.add('mating: date', OWNER, '2026-12-11'),
    sireId,
  });
  const { slots } = await owner.ok.get(`/dogs/${dogId}/pedigree`);
  addTarget(scenario, 'ancestors', 'ancestor', OWNER, slots[0].ancestorId);
  // A dog is also an ancestor under the same id, which its teammates know.
  scenario.targets.push({ collection: 'ancestors', id: dogId, holder: 'owner' });
}

async function seedKennelCare(scenario: Scenario) {
  const { markers } = scenario;
  await scenario.users.owner.ok.put(`/care/${addTarget(scenario, 'care', 'kennel care', OWNER)}`, {
    type: 'food',
    doneOn: TEST_DAY,
    quantityKg: markers.add('kennel care: quantityKg', OWNER, 61739.25),
    ...markers.createFields('kennel care', OWNER, ['product', 'notes']),
  });
}

export async function seedDogs(scenario: Scenario, teamId: string) {
  const { markers } = scenario;
  const { owner } = scenario.users;
  const privateDogId = await seedDog(scenario, 'private dog', { identity: OWNER, profile: OWNER });
  const publishedDogId = await seedDog(scenario, 'dog of a public outing', {
    identity: PUBLIC,
    profile: OWNER,
  });
  const sharedDogId = await seedDog(
    scenario,
    'shared dog',
    { identity: TEAM, profile: TEAM },
    {
      sex: 'f',
      birthDate: markers.add('shared dog: birthDate', TEAM, '2019-04-23'),
      status: 'resting',
      restingUntil: markers.add('shared dog: restingUntil', OWNER, '2027-09-13'),
    },
  );
  await shareDog(owner, teamId, sharedDogId);
  await seedOwnerOnlyRecords(scenario, sharedDogId, privateDogId);
  await seedKennelCare(scenario);

  const ratings = markers.addShortField('dog of a public outing', OWNER, 'speed', 4);
  await owner.ok.put(`/dogs/${publishedDogId}/aptitudes/2026`, ratings);
  return { privateDogId, publishedDogId };
}
