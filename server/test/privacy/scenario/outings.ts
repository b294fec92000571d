import { answerMeet, convertMeet } from '../../support/meets.ts';
import { createDog } from '../../support/dogs.ts';
import { createOuting, TEST_DAY, updateOuting } from '../../support/outings.ts';
import { addComment } from '../../support/social.ts';
import { shareDog } from '../../support/teams.ts';
import { seedPhoto } from './media.ts';
import { type Audience, FOLLOWERS, OWNER, PUBLIC, TEAM, type UserRole } from './roles.ts';
import { addTarget, type Scenario } from './scenario.ts';

interface OutingOptions {
  /** The draft to complete, instead of a new outing. */
  draftId?: string;
  /** Sets `hidePlace` and `hideBag`. */
  hidesDetails?: boolean;
  fields: object;
}

async function seedOuting(
  scenario: Scenario,
  label: string,
  audience: Audience,
  { draftId, hidesDetails = false, fields }: OutingOptions,
) {
  const { markers } = scenario;
  const { owner } = scenario.users;
  const detailAudience = hidesDetails ? OWNER : audience;
  const outingId = draftId ?? (await createOuting(owner)).id;
  addTarget(scenario, 'outings', label, audience, outingId);

  const { daylight } = await updateOuting(owner, outingId, {
    ...markers.createFields(label, audience, ['game', 'story']),
    ...markers.createFields(label, OWNER, ['privateNotes']),
    ...markers.createFields(label, detailAudience, ['placeName']),
    ...markers.createLocation(label, detailAudience),
    bag: [
      {
        ...markers.createFields(label, detailAudience, ['species']),
        ...markers.addShortField(label, detailAudience, 'count', 500 + scenario.targets.length),
      },
    ],
    hidePlace: hidesDetails,
    hideBag: hidesDetails,
    ...fields,
  });
  markers.add(`${label}: sunrise`, detailAudience, daylight.sunrise);
  markers.add(`${label}: sunset`, detailAudience, daylight.sunset);
  await seedPhoto(scenario, label, audience, { outingId });
  await owner.ok.put(`/outings/${outingId}/like`);
  const comment = await addComment(
    owner,
    outingId,
    markers.createText(`${label}: comment`, audience),
  );
  return { outingId, commentId: comment.id };
}

async function seedMeet(
  scenario: Scenario,
  label: string,
  placeAudience: Audience,
  fields: object,
) {
  const { markers } = scenario;
  const { owner } = scenario.users;
  const meetId = addTarget(scenario, 'meets', label, TEAM);
  await owner.ok.put(`/meets/${meetId}`, {
    date: TEST_DAY,
    ...markers.createFields(label, placeAudience, ['placeName', 'note']),
    ...markers.createLocation(label, placeAudience),
    ...fields,
  });
  await answerMeet(owner, meetId, 'yes');
  return meetId;
}

async function seedMemberDog(
  { users, markers }: Scenario,
  role: UserRole,
  audience: Audience,
  teamId: string,
) {
  const label = `dog of the ${role}`;
  const dog = await createDog(users[role], {
    ...markers.createFields(label, audience, ['name', 'breed']),
    chip: markers.createChip(label, [role]),
  });
  await shareDog(users[role], teamId, dog.id);
  return dog.id;
}

/** The public report of a meet, with its place and bag hidden, and dogs of three owners. */
async function seedPublicOuting(scenario: Scenario, teamId: string, ownDogId: string) {
  const { markers, users } = scenario;
  const label = 'public outing';
  const meetId = await seedMeet(scenario, 'meet with a hidden place', OWNER, { teamId });
  const dogIds = [
    await seedMemberDog(scenario, 'teammate', TEAM, teamId),
    await seedMemberDog(scenario, 'removed member', ['removed member'], teamId),
    ownDogId,
  ];
  const { outingId, commentId } = await seedOuting(scenario, label, PUBLIC, {
    draftId: await convertMeet(users.owner, meetId),
    hidesDetails: true,
    fields: {
      visibility: 'public',
      dogs: dogIds.map((dogId, index) => ({ dogId, score: 5 - index })),
      ...markers.addShortField(label, OWNER, 'animalsStarted', 917),
    },
  });
  addTarget(scenario, 'comments', `${label}: comment`, PUBLIC, commentId);
  await users.owner.ok.put(`/outings/${outingId}/weather`, {
    condition: markers.add(`${label}: condition`, OWNER, 'thunderstorm'),
    ...markers.addShortField(label, OWNER, 'tempC', -47),
    ...markers.addShortField(label, OWNER, 'windKph', 287),
  });
}

export async function seedOutings(
  scenario: Scenario,
  teamId: string,
  { privateDogId, publishedDogId }: { privateDogId: string; publishedDogId: string },
) {
  const { markers, users } = scenario;
  await seedPublicOuting(scenario, teamId, publishedDogId);
  await seedOuting(scenario, 'team outing', TEAM, { fields: { teamId } });
  await seedOuting(scenario, 'followers outing', FOLLOWERS, {
    fields: {
      visibility: 'followers',
      kind: 'followed_hunt',
      ...markers.createFields('followers outing', FOLLOWERS, ['huntName']),
    },
  });

  // It was public, and had a like from a stranger.
  const { outingId, commentId } = await seedOuting(scenario, 'private outing', OWNER, {
    fields: { visibility: 'public', dogs: [{ dogId: privateDogId, score: 5 }] },
  });
  await users.stranger.ok.put(`/outings/${outingId}/like`);
  await updateOuting(users.owner, outingId, { visibility: 'private' });
  addTarget(scenario, 'comments', 'private outing: comment', OWNER, commentId);

  const date = markers.add('planned meet: date', TEAM, '2027-02-21');
  await seedMeet(scenario, 'planned meet', TEAM, { teamId, date });
  await seedMeet(scenario, 'meet to convert', TEAM, { teamId });
  const meetId = await seedMeet(scenario, 'meet with a draft', TEAM, { teamId });
  addTarget(scenario, 'outings', 'draft outing', OWNER, await convertMeet(users.owner, meetId));
}
