import type { NotificationView } from '@kennel/domain/notifications/views';
import { waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { InboxBell } from '@/features/notifications/inbox-bell.tsx';
import { InboxScreen } from '@/features/notifications/inbox-screen.tsx';
import { NotificationSettingsScreen } from '@/features/notifications/notification-settings-screen.tsx';
import { PushConnection } from '@/features/notifications/push-connection.tsx';
import { pressButton, setSwitch } from '../support/actions.ts';
import { renderScreen } from '../support/render-screen.tsx';
import { createPage } from '../support/stub-api.ts';
import { TEST_ACCOUNT } from '../support/test-account.ts';
import { createPushService, PUSH_TOKEN } from '../support/test-push.ts';

const READ_ROUTE = 'PUT /notifications/:id/read';

const comment: NotificationView = {
  id: 'notification',
  event: 'comment',
  title: 'New comment',
  body: 'Huntsman: Bravo',
  path: '/outings/1',
  sentAt: '2027-01-08T10:00:00Z',
  isRead: false,
};

function renderWithInbox(element: ReactElement, push = createPushService('granted')) {
  return renderScreen(element, {
    device: { push },
    api: {
      'GET /notifications': createPage(comment),
      'GET /notifications/unread': { count: 2 },
      [READ_ROUTE]: null,
      'PATCH /me': TEST_ACCOUNT,
      'PUT /me/device': null,
      'DELETE /me/device': null,
    },
  });
}

test('the bell names the unread count and opens the inbox', async () => {
  const { getPath } = await renderWithInbox(<InboxBell />);

  await pressButton('Notifications, 2 unread');

  expect(getPath()).toBe('/inbox');
});

test('opening the inbox marks what it shows as read', async () => {
  const { api } = await renderWithInbox(<InboxScreen />);

  expect(await api.waitForRequest(READ_ROUTE)).toMatchObject({
    params: { id: comment.id },
    body: { includesOlder: true },
  });
});

test("a comment opens its outing's comments", async () => {
  const { getPath } = await renderWithInbox(<InboxScreen />);

  await pressButton(/Huntsman: Bravo/);

  expect(getPath()).toBe('/outings/1?section=comments');
});

test('a phone with the permission registers its token', async () => {
  const { api } = await renderWithInbox(<PushConnection />);

  expect(await api.waitForRequest('PUT /me/device')).toMatchObject({
    body: { pushToken: PUSH_TOKEN },
  });
});

test('a phone without the permission unregisters its token', async () => {
  const { api } = await renderWithInbox(<PushConnection />, createPushService('denied'));

  await api.waitForRequest('DELETE /me/device');

  expect(api.getRequests('PUT /me/device')).toEqual([]);
});

test('the push that started the app opens its screen', async () => {
  const push = createPushService('granted', { notificationId: comment.id, path: comment.path });

  const { getPath } = await renderWithInbox(<PushConnection />, push);

  await waitFor(() => expect(getPath()).toBe(comment.path));
});

test('the settings turn off pushes for comments and followers', async () => {
  const { api } = await renderWithInbox(<NotificationSettingsScreen />);

  await setSwitch('Comments and followers', false);

  expect(await api.waitForRequest('PATCH /me')).toMatchObject({
    body: { allowsSocialPush: false },
  });
});
