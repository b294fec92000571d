import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { InboxBell } from '@/features/notifications/inbox-bell.tsx';
import { TeamScreen } from '@/features/teams/team-screen.tsx';
import { TeamTabScreen } from '@/features/teams/team-tab-screen.tsx';
import { advanceTime, fillField, pressButton, pressByRole, setSwitch } from '../support/actions.ts';
import {
  createErrorResponse,
  createFieldErrorResponse,
  createPage,
  type StubResponses,
} from '../support/stub-api.ts';
import { TEST_ACCOUNT } from '../support/test-account.ts';
import { DOG, renderInTeam, TEAM, TEAMMATE } from './fixtures.ts';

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

  test('declining an invitation removes it from the unread count', async () => {
    const tabWithBell = (
      <>
        <InboxBell />
        <TeamTabScreen />
      </>
    );
    const { api } = await renderInTeam(tabWithBell, {
      'GET /teams': createPage(),
      'GET /team-invitations': createPage({ teamId: TEAM.id, teamName: TEAM.name }),
      'GET /notifications/unread': { count: 1 },
      'DELETE /teams/:id/members/:userId': () => {
        api.responses['GET /notifications/unread'] = { count: 0 };
      },
    });
    await screen.findByLabelText('Notifications, 1 unread');

    await pressButton('Decline');
    await screen.findByText('Decline this invitation?');
    await pressButton('Decline');

    expect(await screen.findByLabelText('Notifications')).toBeOnTheScreen();
  });

  test('with several teams, a meet is planned for the chosen one', async () => {
    const otherTeam = { ...TEAM, id: 'other', name: 'Mercoire' };
    const { getPath } = await renderInTeam(<TeamTabScreen />, {
      'GET /teams': createPage(TEAM, otherTeam),
    });

    await pressByRole('radio', 'Mercoire');
    await pressButton('Plan a meet');

    expect(getPath()).toBe('/meets/new?teamId=other');
  });
});

describe('team screen', () => {
  test('a member can block a teammate without opening a profile', async () => {
    const { api } = await renderInTeam(
      <TeamScreen />,
      { 'GET /teams/:id': { ...TEAM, adminId: TEAMMATE.id }, 'PUT /hunters/:id/block': null },
      { id: TEAM.id },
    );

    await pressButton('Actions for Chassezac');
    await pressButton('Block');
    await pressButton('Block');

    expect((await api.waitForRequest('PUT /hunters/:id/block')).params.id).toBe(TEAMMATE.id);
  });

  const INVITATION_ROUTE = 'POST /teams/:id/invitations';
  const invitee = { id: 'invitee', handle: 'chastanier07', displayName: 'Chastanier' };

  async function searchForInvitees(responses: StubResponses = {}) {
    const view = await renderInTeam(
      <TeamScreen />,
      { 'GET /hunters': createPage(TEAMMATE, invitee), ...responses },
      { id: TEAM.id },
    );
    await pressButton('Invite a hunter');
    await fillField('Name or handle', 'chas');
    return view;
  }

  test('a hunter found by name is invited by handle', async () => {
    const { api } = await searchForInvitees({ [INVITATION_ROUTE]: null });

    await pressButton('Invite Chastanier');

    expect((await api.waitForRequest(INVITATION_ROUTE)).body).toEqual({ handle: 'chastanier07' });
  });

  test('a member cannot be invited again', async () => {
    await searchForInvitees();

    await screen.findByText('Already a member');

    expect(screen.queryByRole('button', { name: 'Invite Chassezac' })).toBeNull();
  });

  test('a refused invitation says why', async () => {
    const { device } = await searchForInvitees({
      [INVITATION_ROUTE]: () => createFieldErrorResponse(404, 'handle', 'unknown_handle'),
    });

    await pressButton('Invite Chastanier');

    await waitFor(() =>
      expect(device.showToast).toHaveBeenCalledWith(
        expect.stringMatching(/^No hunter has this handle/),
        'error',
      ),
    );
  });

  test('the admin removes a member after confirming', async () => {
    const route = 'DELETE /teams/:id/members/:userId';
    const { api } = await renderInTeam(<TeamScreen />, { [route]: null }, { id: TEAM.id });

    await pressButton('Actions for Chassezac');
    await pressButton('Remove from the team');
    await pressButton('Remove');

    expect((await api.waitForRequest(route)).params.userId).toBe(TEAMMATE.id);
  });

  async function deleteTeam(response: () => unknown) {
    const view = await renderInTeam(
      <TeamScreen />,
      { 'DELETE /teams/:id': response },
      { id: TEAM.id },
    );
    await pressButton('More actions');
    await pressButton('Delete the team');
    await pressButton('Delete');
    return view;
  }

  test('deleting a team that is already deleted leaves its screen', async () => {
    const { getPath } = await deleteTeam(() => createErrorResponse(404, 'not_found'));

    await waitFor(() => expect(getPath()).toBe('/'));
  });

  test('a slow deletion does not close a screen that was opened meanwhile', async () => {
    const { getPath } = await deleteTeam(() => new Promise((resolve) => setTimeout(resolve, 5000)));
    await pressButton('Back');
    await act(async () => router.navigate('/outings/new'));

    await advanceTime(5000);

    expect(getPath()).toBe('/outings/new');
  });

  test('an owner allows naming their shared dogs outside the team', async () => {
    const { api } = await renderInTeam(
      <TeamScreen />,
      {
        'GET /dogs': createPage({ ...DOG, teamIds: [TEAM.id] }),
        'PATCH /me': { ...TEST_ACCOUNT, allowsDogNaming: true },
      },
      { id: TEAM.id, tab: 'dogs' },
    );

    await setSwitch('Name my dogs outside the team', true);

    expect((await api.waitForRequest('PATCH /me')).body).toEqual({ allowsDogNaming: true });
  });
});
