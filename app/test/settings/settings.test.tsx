import { readFileSync } from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import { AccountDeletionScreen } from '@/features/settings/account-deletion-screen.tsx';
import { SettingsScreen } from '@/features/settings/settings-screen.tsx';
import { createTokenStore } from '@/lib/token-store.ts';
import { fillField, pressButton, pressByRole } from '../support/actions.ts';
import { renderScreen } from '../support/render-screen.tsx';
import { createErrorResponse, createFieldErrorResponse } from '../support/stub-api.ts';
import { openTestDatabase } from '../support/test-database.ts';

const PASSWORD = 'chestnut wood at dawn';

test('an unconfirmed address is shown in a notice', async () => {
  const { getPath } = await renderScreen(<SettingsScreen />, { me: { emailConfirmed: false } });
  await screen.findByText(/Is hunter@example.org your address/);

  await pressButton('Confirm');

  expect(getPath()).toBe('/settings/confirm-email');
});

test('a change made offline says that it needs the connection', async () => {
  const { device, setOnline } = await renderScreen(<SettingsScreen />);
  await setOnline(false);
  await pressButton(/Time zone/);

  await pressByRole('radio', 'Martinique');

  await waitFor(() =>
    expect(device.showToast).toHaveBeenCalledWith(
      expect.stringContaining('needs a connection'),
      'error',
    ),
  );
});

test('a wrong password does not delete the account', async () => {
  const { database, device } = await renderScreen(<AccountDeletionScreen />, {
    api: { 'POST /me/deletion': () => createFieldErrorResponse(403, 'password', 'wrong_password') },
  });
  await fillField('Password', PASSWORD);
  await pressButton('Delete my account');

  await pressButton('Delete');

  expect(await screen.findByText('Wrong password.')).toBeOnTheScreen();
  expect(await createTokenStore(database, device).read()).not.toBeNull();
});

describe('a phone with an outing queued by release 1.0.0', () => {
  async function renderWithQueuedOuting(element, responses = {}) {
    const database = await openTestDatabase();
    await database.execAsync(readFileSync(`${__dirname}/local-store-1.0.0.sql`, 'utf8'));
    return renderScreen(element, {
      device: { openDatabase: async () => database },
      api: {
        'PUT /outings/:id': () => createErrorResponse(503, 'service_unavailable'),
        ...responses,
      },
    });
  }

  test('the outing is sent after the migrations', async () => {
    const { api } = await renderWithQueuedOuting(<SettingsScreen />);

    await waitFor(() =>
      expect(api.getRequests('PUT /outings/:id')[0]?.body).toMatchObject({
        date: '2027-01-07',
        placeName: 'Les Vans',
        bag: [{ species: 'wild_boar', count: 1 }],
        dogs: [{ score: 5 }],
        story: 'Tambour a tenu le ferme.',
        visibility: 'private',
      }),
    );
  });

  test('sign-out warns of the unsent outing', async () => {
    await renderWithQueuedOuting(<SettingsScreen />);

    await pressButton('Sign out');

    expect(await screen.findByText(/1 outing has not been sent/)).toBeOnTheScreen();
  });

  test('deleting the account leaves nothing of it on the phone', async () => {
    const { database, device } = await renderWithQueuedOuting(<AccountDeletionScreen />, {
      'POST /me/deletion': null,
    });
    await fillField('Password', PASSWORD);
    await pressButton('Delete my account');

    await pressButton('Delete');

    await waitFor(() => expect(device.showToast).toHaveBeenCalledWith('Account deleted'));
    expect(await database.getAllAsync('SELECT * FROM entries', [])).toEqual([]);
    expect(await database.getAllAsync('SELECT * FROM session', [])).toEqual([]);
  });
});
