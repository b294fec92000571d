import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { EditMeetScreen, NewMeetScreen } from '@/features/meets/editor-screens.tsx';
import { MeetScreen } from '@/features/meets/meet-screen.tsx';
import { TeamScreen } from '@/features/teams/team-screen.tsx';
import { TeamTabScreen } from '@/features/teams/team-tab-screen.tsx';
import { pressButton } from '../support/actions.ts';
import { renderScreen } from '../support/render-screen.tsx';
import {
  createErrorResponse,
  createPage,
  type StubResponses,
  type RecordedRequest,
} from '../support/stub-api.ts';
import { TEST_ACCOUNT } from '../support/test-account.ts';
import { DOG, MEET, TEAM, TEAMMATE } from './fixtures.ts';

async function renderInTeam(element: ReactElement, responses: StubResponses = {}, params = {}) {
  const view = await renderScreen(element, {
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

  async function waitForRequest(route: string) {
    await waitFor(() => expect(view.api.getRequests(route)).toHaveLength(1));
    return view.api.getRequests(route)[0];
  }

  return { ...view, waitForRequest };
}

function renderMeet(fields: object, responses: StubResponses = {}) {
  return renderInTeam(
    <MeetScreen />,
    { 'GET /meets/:id': { ...MEET, ...fields }, ...responses },
    { id: MEET.id },
  );
}

describe('Team tab', () => {
  test('a user with no team is told the handle to be invited by', async () => {
    await renderInTeam(<TeamTabScreen />, { 'GET /teams': createPage() });

    expect(await screen.findByText(/your handle: @hunter/)).toBeOnTheScreen();
  });

  test('accepting an invitation shows the meets of that team', async () => {
    const { api } = await renderInTeam(<TeamTabScreen />, {
      'GET /teams': createPage(),
      'GET /team-invitations': createPage({ teamId: TEAM.id, teamName: TEAM.name }),
      'PUT /teams/:id/membership': () => {
        api.responses['GET /teams'] = createPage(TEAM);
      },
    });

    await pressButton('Join');

    expect(await screen.findByText('Awaiting your answer')).toBeOnTheScreen();
  });

  test('with several teams, a meet is planned for the chosen one', async () => {
    const otherTeam = { ...TEAM, id: 'other', name: 'Mercoire' };
    const { getPath } = await renderInTeam(<TeamTabScreen />, {
      'GET /teams': createPage(TEAM, otherTeam),
    });

    fireEvent.press(await screen.findByRole('radio', { name: 'Mercoire' }));
    await pressButton('Plan a meet');

    expect(getPath()).toBe('/meets/new?teamId=other');
  });
});

describe('team screen', () => {
  test('an unknown handle is reported by its field, which keeps the text', async () => {
    const fields = { handle: { code: 'unknown_handle' } };
    await renderInTeam(
      <TeamScreen />,
      {
        'POST /teams/:id/invitations': () => createErrorResponse(404, 'unknown_handle', { fields }),
      },
      { id: TEAM.id },
    );

    await pressButton('Invite a hunter');
    fireEvent.changeText(await screen.findByLabelText('Handle'), 'nobody');
    await pressButton('Send the invitation');

    expect(await screen.findByText(/No hunter has this handle/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Handle')).toHaveDisplayValue('nobody');
  });

  test('the admin removes a member after confirming', async () => {
    const route = 'DELETE /teams/:id/members/:userId';
    const { waitForRequest } = await renderInTeam(
      <TeamScreen />,
      { [route]: null },
      { id: TEAM.id },
    );

    await pressButton('Actions for Chassezac');
    await pressButton('Remove from the team');
    await pressButton('Remove');

    expect((await waitForRequest(route))?.params.userId).toBe(TEAMMATE.id);
  });

  test('an owner allows naming their shared dogs outside the team', async () => {
    const { waitForRequest } = await renderInTeam(
      <TeamScreen />,
      {
        'GET /dogs': createPage({ ...DOG, teamIds: [TEAM.id] }),
        'PATCH /me': { ...TEST_ACCOUNT, allowsDogNaming: true },
      },
      { id: TEAM.id, tab: 'dogs' },
    );

    fireEvent(await screen.findByLabelText('Name my dogs outside the team'), 'valueChange', true);

    expect((await waitForRequest('PATCH /me'))?.body).toEqual({ allowsDogNaming: true });
  });
});

describe('meet editor', () => {
  const route = 'PUT /meets/:id';
  const { placeName, commune, department, lat, lon } = MEET;
  const place = { placeName, commune, department, lat, lon };

  test('a recent place brings its commune and coordinates', async () => {
    const { waitForRequest } = await renderInTeam(
      <NewMeetScreen />,
      { [route]: MEET },
      { teamId: TEAM.id },
    );

    fireEvent.press(await screen.findByRole('radio', { name: 'Sun 10 Jan' }));
    fireEvent.press(await screen.findByRole('radio', { name: 'Païolive' }));
    await pressButton('Save and tell the team');

    expect((await waitForRequest(route))?.body).toEqual({
      teamId: TEAM.id,
      date: '2027-01-10',
      ...place,
      note: null,
    });
  });

  test('editing the note keeps the other fields', async () => {
    const { waitForRequest } = await renderInTeam(
      <EditMeetScreen />,
      { [route]: MEET },
      { id: MEET.id },
    );

    fireEvent.changeText(await screen.findByLabelText('Note'), 'At the bridge');
    await pressButton('Save and tell the team');

    expect((await waitForRequest(route))?.body).toEqual({
      teamId: TEAM.id,
      date: MEET.date,
      time: MEET.time,
      ...place,
      note: 'At the bridge',
    });
  });
});

describe('meet screen', () => {
  test('a reply says which dogs it will share', async () => {
    await renderMeet({});

    await pressButton('I’m coming');

    expect(await screen.findByText(/Tambour will be shared with Tanargue/)).toBeOnTheScreen();
  });

  test('an offline reply says that it needs the connection, and keeps its dogs', async () => {
    const { setOnline } = await renderMeet({});
    await pressButton('I’m coming');
    await screen.findByRole('checkbox', { name: 'Tambour' });

    await setOnline(false);
    await pressButton('Confirm with 1 dog');

    expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Tambour' })).toBeChecked();
  });

  test.each([
    ['before its day', {}],
    ['to a member', { date: '2027-01-08', viewerIsAdmin: false }],
    ['once cancelled', { date: '2027-01-08', status: 'cancelled' }],
  ])('a meet offers no conversion %s', async (_case, fields) => {
    await renderMeet(fields);

    await screen.findByText('Volcan');

    expect(screen.queryByRole('button', { name: 'Convert to report' })).toBeNull();
  });

  test('"Finish the report" opens the draft in the outing editor', async () => {
    const { getPath } = await renderMeet({
      status: 'converted',
      hasDraftReport: true,
      outingId: 'draft',
    });

    await pressButton('Finish the report');

    expect(getPath()).toBe('/outings/draft/edit');
  });

  test("the phone's calendar form opens with the meet's place and time", async () => {
    const { device } = await renderMeet({});

    await pressButton('Add to my calendar');

    await waitFor(() =>
      expect(device.openCalendarForm).toHaveBeenCalledWith(
        expect.objectContaining({
          location: 'Païolive, Les Vans (07)',
          interval: { start: new Date('2027-01-09T07:30Z'), end: new Date('2027-01-09T11:30Z') },
        }),
      ),
    );
  });
});
