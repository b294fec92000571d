import type { CareReminderView } from '@kennel/domain/care/views';
import type { OwnDogView } from '@kennel/domain/dogs/views';
import type { NotificationView, PushData } from '@kennel/domain/notifications/views';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import type { PushPermission, PushService } from '@/device/push.ts';
import { CareScreen } from '@/features/care/care-screen.tsx';
import { DogCareTab } from '@/features/care/dog-care-tab.tsx';
import {
  EditCareScreen,
  NewCareScreen,
  RepeatCareScreen,
} from '@/features/care/editor-screens.tsx';
import { InboxBell } from '@/features/notifications/inbox-bell.tsx';
import { InboxScreen } from '@/features/notifications/inbox-screen.tsx';
import { NotificationSettingsScreen } from '@/features/notifications/notification-settings-screen.tsx';
import { PushConnection } from '@/features/notifications/push-connection.tsx';
import { lightTheme } from '@/ui/theme.ts';
import { pressButton, pressByRole } from '../support/actions.ts';
import { renderScreen } from '../support/render-screen.tsx';
import { createPage } from '../support/stub-api.ts';
import { TEST_ACCOUNT } from '../support/test-account.ts';

const SAVE_ROUTE = 'PUT /care/:id';
const READ_ROUTE = 'PUT /notifications/:id/read';
const PUSH_TOKEN = 'ExponentPushToken[phone]';
const SONATE_ID = '00000000-0000-4000-8000-000000000001';
const ULYSSE_ID = '00000000-0000-4000-8000-000000000002';

const sonate = { id: SONATE_ID, name: 'Sonate', isOwn: true, status: 'hunting' } as OwnDogView;
const ulysse = { ...sonate, id: ULYSSE_ID, name: 'Ulysse' };

const dewormer: CareReminderView = {
  id: '00000000-0000-4000-8000-000000000003',
  type: 'deworm',
  doneOn: '2026-10-05',
  nextOn: '2027-01-05',
  dogIds: [SONATE_ID, ULYSSE_ID],
  product: 'Milbemax',
  batch: '0042A',
  cost: 18,
  quantityKg: null,
  restingUntil: null,
  notes: null,
  reminder: { dueOn: '2027-01-05', dogIds: [SONATE_ID, ULYSSE_ID] },
};

const comment: NotificationView = {
  id: 'notification',
  event: 'comment',
  title: 'New comment',
  body: 'Huntsman: Bravo',
  path: '/outings/1',
  sentAt: '2027-01-08T10:00:00Z',
  isRead: false,
};

function createPushService(permission: PushPermission, launchPush?: PushData): PushService {
  return {
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => 'granted'),
    getToken: async () => PUSH_TOKEN,
    subscribe({ onOpen }) {
      if (launchPush) onOpen(launchPush);
      return () => undefined;
    },
  };
}

function renderWithCare(element: ReactElement, push = createPushService('granted')) {
  return renderScreen(element, {
    params: { id: dewormer.id },
    device: { push },
    api: {
      'GET /dogs': createPage(sonate, ulysse),
      'GET /care-reminders': createPage(dewormer),
      'GET /care-suggestions': createPage({ ...dewormer, nextOn: '2026-11-16' }),
      'GET /kennel/care': createPage({ ...dewormer, type: 'food', product: null, quantityKg: 120 }),
      'GET /dogs/:id/care': createPage(dewormer),
      'GET /care/:id': dewormer,
      [SAVE_ROUTE]: ({ body }) => ({ ...dewormer, reminder: body.nextOn && dewormer.reminder }),
      'DELETE /care/:id': null,
      'PUT /care/:id/reminder': dewormer,
      'GET /notifications': createPage(comment),
      'GET /notifications/unread': { count: 2 },
      [READ_ROUTE]: null,
      'PATCH /me': TEST_ACCOUNT,
      'PUT /me/device': null,
      'DELETE /me/device': null,
    },
  });
}

async function waitForRequest({ api }: Awaited<ReturnType<typeof renderScreen>>, route: string) {
  await waitFor(() => expect(api.getRequests(route)).toHaveLength(1));
  return api.getRequests(route)[0];
}

describe('the Care tab', () => {
  test('shows an overdue reminder in red', async () => {
    await renderWithCare(<CareScreen />);

    expect(await screen.findByText('3 days late')).toHaveStyle({ color: lightTheme.colors.error });
  });

  test('puts off an overdue reminder counting from today', async () => {
    const view = await renderWithCare(<CareScreen />);

    await pressButton(/Sonate, Ulysse/);
    await pressByRole('radio', '+1 week');

    expect(await waitForRequest(view, 'PUT /care/:id/reminder')).toMatchObject({
      body: { dueOn: '2027-01-15' },
    });
  });

  test('leads from a dog to its log', async () => {
    const { getPath } = await renderWithCare(<CareScreen />);

    await pressByRole('radio', 'By dog');
    await pressButton(/Ulysse/);

    expect(getPath()).toBe(`/dogs/${ULYSSE_ID}?tab=care`);
  });

  test('shows the quantity of food in the kennel log', async () => {
    await renderWithCare(<CareScreen />);

    await pressByRole('radio', 'Kennel');

    expect(await screen.findByText('Food · 120 kg')).toBeOnTheScreen();
  });

  test("offers the phone's settings when notifications are denied", async () => {
    const { device } = await renderWithCare(<CareScreen />, createPushService('denied'));

    await pressButton('Open settings');

    expect(device.openSystemSettings).toHaveBeenCalled();
  });
});

test('"Done" on a profile applies to that dog alone', async () => {
  const { getPath } = await renderWithCare(<DogCareTab dog={sonate} />);

  await pressButton(/^Done/);

  expect(getPath()).toBe(`/care/${dewormer.id}/repeat?dogId=${SONATE_ID}`);
});

describe('the care form', () => {
  test('repeats a care today with its product and interval, but not its batch', async () => {
    const view = await renderWithCare(<RepeatCareScreen />);

    await pressButton('Save');

    expect((await waitForRequest(view, SAVE_ROUTE))?.body).toMatchObject({
      repeatedEntryId: dewormer.id,
      dogIds: dewormer.dogIds,
      product: 'Milbemax',
      doneOn: '2027-01-08',
      nextOn: '2027-04-08',
      batch: null,
    });
  });

  test('moves the reminder with the day of the care', async () => {
    await renderWithCare(<NewCareScreen />);

    await pressByRole('radio', '+6 weeks (last time)');
    await pressByRole('radio', 'Yesterday');

    expect(await screen.findByText(/^Reminder on .* 18 February/)).toBeOnTheScreen();
  });

  test('says which reminder it replaces, and for which dog', async () => {
    await renderWithCare(<NewCareScreen />);

    await pressByRole('checkbox', 'Sonate');

    expect(await screen.findByText('5 January · Sonate')).toBeOnTheScreen();
  });

  test('asks for a dog when none is selected', async () => {
    await renderWithCare(<NewCareScreen />);

    await pressButton('Save');

    expect(await screen.findByText('Tick at least one dog.')).toBeOnTheScreen();
  });

  test('logs food for the kennel', async () => {
    const view = await renderWithCare(<NewCareScreen />);

    await pressByRole('radio', 'Food');
    fireEvent.changeText(await screen.findByLabelText('Quantity (kg)'), '12,5');
    await pressButton('Save');

    expect(await waitForRequest(view, SAVE_ROUTE)).toMatchObject({
      body: { type: 'food', dogIds: null, quantityKg: 12.5 },
    });
  });

  test('deletes an entry after asking, naming how many dogs lose it', async () => {
    const view = await renderWithCare(<EditCareScreen />);

    await pressButton('Delete');
    const dialog = await screen.findByLabelText('Delete this care for all 2 dogs?');
    fireEvent.press(within(dialog).getByRole('button', { name: 'Delete' }));

    expect(await waitForRequest(view, 'DELETE /care/:id')).toMatchObject({
      params: { id: dewormer.id },
    });
  });

  test.each([
    ['+1 month', 1],
    ['Today', 0],
  ])('after choosing only %s, asks %i time for the permission', async (chip, promptCount) => {
    const push = createPushService('askable');
    const { getPath } = await renderWithCare(<NewCareScreen />, push);

    await pressByRole('checkbox', 'Sonate');
    await pressByRole('radio', chip);
    await pressButton('Save');

    await waitFor(() => expect(getPath()).toBe('/'));
    expect(push.requestPermission).toHaveBeenCalledTimes(promptCount);
  });
});

describe('notifications', () => {
  test('the bell names the unread count and opens the inbox', async () => {
    const { getPath } = await renderWithCare(<InboxBell />);

    await pressButton('Notifications, 2 unread');

    expect(getPath()).toBe('/inbox');
  });

  test('opening the inbox marks what it shows as read', async () => {
    const view = await renderWithCare(<InboxScreen />);

    expect(await waitForRequest(view, READ_ROUTE)).toMatchObject({
      params: { id: comment.id },
      body: { includesOlder: true },
    });
  });

  test('a phone with the permission registers its token', async () => {
    const view = await renderWithCare(<PushConnection />);

    expect(await waitForRequest(view, 'PUT /me/device')).toMatchObject({
      body: { pushToken: PUSH_TOKEN },
    });
  });

  test('a phone without the permission withdraws its token', async () => {
    const view = await renderWithCare(<PushConnection />, createPushService('denied'));

    await waitForRequest(view, 'DELETE /me/device');

    expect(view.api.getRequests('PUT /me/device')).toEqual([]);
  });

  test('the push that started the app opens its screen', async () => {
    const push = createPushService('granted', { notificationId: comment.id, path: comment.path });

    const { getPath } = await renderWithCare(<PushConnection />, push);

    await waitFor(() => expect(getPath()).toBe(comment.path));
  });

  test('the settings turn off pushes for comments and followers', async () => {
    const view = await renderWithCare(<NotificationSettingsScreen />);

    fireEvent(await screen.findByLabelText('Comments and followers'), 'valueChange', false);

    expect(await waitForRequest(view, 'PATCH /me')).toMatchObject({
      body: { allowsSocialPush: false },
    });
  });
});
