import { randomInt, randomUUID } from 'node:crypto';
import { createFemale } from '../support/breeding.ts';
import { createCareEntry } from '../support/care.ts';
import { createDog } from '../support/dogs.ts';
import { createPhoto, PDF, readFixture } from '../support/media-files.ts';
import { uploadMedia } from '../support/media.ts';
import { answerMeet, createMeet } from '../support/meets.ts';
import { registerDevice } from '../support/notifications.ts';
import { createOuting, LES_VANS, TEST_DAY } from '../support/outings.ts';
import { fillSlot } from '../support/pedigree.ts';
import { addComment, addFollower, blockHunter } from '../support/social.ts';
import { addMember, createTeam } from '../support/teams.ts';
import type { TestApi, TestUser } from '../support/test-api.ts';

async function addKennel(api: TestApi, user: TestUser, marker: string) {
  const chip = `999${randomInt(1e11, 1e12)}`;
  const { id: dogId } = await createDog(user, { name: marker, chip, tattoo: marker });
  await user.ok.put(`/dogs/${dogId}/aptitudes/2026`, { stamina: 4 });
  await user.ok.put(`/dog-groups/${randomUUID()}`, { name: marker, dogIds: [dogId] });
  await user.ok.put(`/dogs/${dogId}/results/${randomUUID()}`, {
    kind: 'hunt_trial',
    date: TEST_DAY,
    event: marker,
  });
  await fillSlot(user, dogId, 1, { name: marker });
  await createCareEntry(user, { dogIds: [dogId], nextOn: '2027-04-08', notes: marker });
  await uploadMedia(api, user, { dogId, kind: 'photo' }, await createPhoto());
  await uploadMedia(api, user, { dogId, kind: 'certificate' }, PDF);

  const female = await createFemale(user, { name: marker });
  await female.recordEvent('mating', '2026-11-06', { sireId: dogId });
  await female.recordEvent('whelping', TEST_DAY, {
    puppies: [{ id: randomUUID(), name: marker, sex: 'f' }],
  });
  await user.ok.patch(female.path, { isMuted: true });
  return { dogId, chip };
}

async function addLogbook(api: TestApi, user: TestUser, marker: string, fields: object) {
  await user.ok.put(`/saved-places/${randomUUID()}`, { name: marker });
  await user.ok.delete(`/outings/${(await createOuting(user)).id}`);
  const { id: outingId } = await createOuting(user, {
    ...LES_VANS,
    story: marker,
    bag: [{ species: marker, count: 1 }],
    visibility: 'public',
    ...fields,
  });
  await uploadMedia(api, user, { outingId, kind: 'video' }, readFixture('portrait.mp4'));
  return String(outingId);
}

async function addReactions(user: TestUser, author: TestUser, outingId: string, text: string) {
  await addFollower(author, user);
  await user.ok.put(`/outings/${outingId}/like`);
  const comment = await addComment(user, outingId, text);
  await author.ok.post('/reports', { subject: 'comment', subjectId: comment.id, reason: 'spam' });
}

/** Creates a team admin with data in every feature, and leaves the resulting jobs in the queue. */
export async function createFullAccount(api: TestApi) {
  const marker = randomUUID().replaceAll('-', '');
  const user = await api.createUser({ displayName: marker });
  const [teammate, blocked] = await Promise.all([api.createUser(), api.createUser()]);
  const pushToken = await registerDevice(user);
  await user.ok.post('/me/email/code');
  await blockHunter(user, blocked);

  const { dogId, chip } = await addKennel(api, user, marker);
  const { id: teamId } = await createTeam(user);
  await addMember(user, teamId, teammate);
  const meet = await createMeet(user, teamId, { note: marker });
  await answerMeet(user, meet.id, 'yes', [{ id: dogId }]);

  const teamOuting = { teamId, dogs: [{ dogId, score: 5 }] };
  const outingId = await addLogbook(api, user, marker, teamOuting);
  const { id: teammateOutingId } = await createOuting(teammate, {
    ...teamOuting,
    visibility: 'public',
  });
  await addReactions(user, teammate, teammateOutingId, marker);
  await addReactions(teammate, user, outingId, 'Bravo');

  const personalData = [marker, user.email, user.handle, chip, pushToken];
  return { user, teammate, blocked, dogId, chip, outingId, teammateOutingId, personalData };
}

export function deleteAccount(user: TestUser) {
  return user.ok.post('/me/deletion', { password: user.password });
}
