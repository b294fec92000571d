import type { DogView } from '@kennel/domain/dogs/views';
import type { MeetView } from '@kennel/domain/meets/views';
import type { TeamView } from '@kennel/domain/teams/views';
import type { ReactElement } from 'react';
import { renderScreen } from '../support/render-screen.tsx';
import { createPage, type RecordedRequest, type StubResponses } from '../support/stub-api.ts';
import { TEST_ACCOUNT } from '../support/test-account.ts';

const ME = { id: TEST_ACCOUNT.id, handle: 'hunter', displayName: 'Hunter' };

export const TEAMMATE = {
  id: '00000000-0000-4000-8000-000000000002',
  handle: 'chassezac',
  displayName: 'Chassezac',
};

export const TEAM: TeamView = {
  id: '00000000-0000-4000-8000-000000000010',
  name: 'Tanargue',
  adminId: ME.id,
  members: [
    { ...ME, status: 'active' },
    { ...TEAMMATE, status: 'active' },
  ],
};

export const DOG = {
  id: '00000000-0000-4000-8000-000000000020',
  ownerId: ME.id,
  name: 'Tambour',
  sex: 'm',
  birthDate: null,
  isOwn: true,
  isAvailable: true,
  status: 'hunting',
  teamIds: [] as string[],
} as DogView;

export const MEET: MeetView = {
  id: '00000000-0000-4000-8000-000000000030',
  teamId: TEAM.id,
  teamName: TEAM.name,
  status: 'planned',
  date: '2027-01-09',
  time: '08:30',
  startsAt: '2027-01-09T07:30:00.000Z',
  placeName: 'Païolive',
  commune: 'Les Vans',
  department: '07',
  lat: 44.405,
  lon: 4.132,
  note: null,
  outingId: null,
  hasDraftReport: false,
  viewerIsAdmin: true,
  viewerCanManage: true,
  viewerAnswer: null,
  hunterCount: 1,
  dogCount: 1,
  roll: [
    { user: ME, answer: null, dogs: [] },
    { user: TEAMMATE, answer: 'yes', dogs: [{ id: 'volcan', name: 'Volcan' }] },
  ],
  usualDogIds: [DOG.id],
};

export function renderInTeam(element: ReactElement, responses: StubResponses = {}, params = {}) {
  return renderScreen(element, {
    params,
    api: {
      'GET /teams': createPage(TEAM),
      'GET /teams/:id': TEAM,
      'GET /teams/:id/meets': ({ query }: RecordedRequest) =>
        query.period === 'upcoming' ? createPage(MEET) : createPage(),
      'GET /team-invitations': createPage(),
      'GET /meets/:id': MEET,
      'GET /dogs': createPage(DOG),
      'GET /dog-groups': createPage(),
      ...responses,
    },
  });
}
