import { randomUUID } from 'node:crypto';
import { addDays } from '@kennel/domain/calendar';
import type { MeetAnswer, MeetInput } from '@kennel/domain/meets/schemas';
import { saveMeet } from '../../src/features/meets/planning.ts';
import { getMeet } from '../../src/features/meets/read.ts';
import { saveReply } from '../../src/features/meets/replies.ts';
import { shareDogs } from '../../src/features/teams/dog-shares.ts';
import { acceptInvitation, inviteMember } from '../../src/features/teams/invitations.ts';
import { saveTeam } from '../../src/features/teams/service.ts';
import { getAccount } from '../../src/features/accounts/profile.ts';
import type { Caller } from '../../src/services.ts';
import type { SampleContext } from './context.ts';

async function shareBoarHounds(owner: Caller, teamId: string): Promise<void> {
  const dogs = await owner.db
    .selectFrom('dogs')
    .select('id')
    .where('ownerId', '=', owner.viewerId)
    .where('status', '=', 'hunting')
    .where('specialty', 'is distinct from', 'Lièvre')
    .execute();
  const dogIds = dogs.map((dog) => dog.id);
  await shareDogs(owner, teamId, dogIds);
}

async function addMeet(
  planner: Caller,
  meet: MeetInput,
  replies: [member: Caller, answer: MeetAnswer][],
): Promise<void> {
  const meetId = randomUUID();
  await saveMeet(planner, meetId, meet);
  for (const [member, answer] of replies) {
    const { usualDogIds } = await getMeet(member, meetId);
    await saveReply(member, meetId, { answer, dogIds: usualDogIds });
  }
}

/** Leaves one meet to convert today, and one to answer. */
export async function addSampleTeam({ caller, neighbours, today }: SampleContext): Promise<void> {
  const teamId = randomUUID();
  await saveTeam(caller, teamId, { name: 'Équipe de Païolive' });
  for (const neighbour of neighbours) {
    await inviteMember(caller, teamId, (await getAccount(neighbour)).handle ?? '');
    await acceptInvitation(neighbour, teamId);
  }
  for (const member of [caller, ...neighbours]) await shareBoarHounds(member, teamId);

  const [first, second, third] = neighbours;
  const todaysMeet = {
    teamId,
    date: today,
    time: '08:00',
    placeName: 'Païolive',
    commune: 'Les Vans',
    department: '07',
    lat: 44.4039,
    lon: 4.1316,
    note: 'Rond à la cabane. Pensez aux gilets de protection et aux colliers de repérage.',
  };
  await addMeet(caller, todaysMeet, [
    [caller, 'yes'],
    [first, 'yes'],
    [second, 'yes'],
    [third, 'no'],
  ]);

  const nextMeet = {
    teamId,
    date: addDays(today, 7),
    time: '08:30',
    placeName: 'Banne',
    department: '07',
    lat: 44.365,
    lon: 4.157,
  };
  await addMeet(first, nextMeet, [
    [first, 'yes'],
    [third, 'maybe'],
  ]);
}
