import { focusManager } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { AppState, Text } from 'react-native';
import { NewOutingScreen } from '@/features/outings/editor/new-outing-screen.tsx';
import { OutingsScreen } from '@/features/outings/list/outings-screen.tsx';
import { loadSignedInServices } from '@/features/startup/account-services.ts';
import { AppProviders } from '@/features/startup/app-providers.tsx';
import { sendInBackground } from '@/features/startup/send-in-background.ts';
import { loadAppServices } from '@/lib/app-services.ts';
import { useOptionalSession } from '@/lib/session-context.ts';
import { PICKED_PHOTO, pickFromLibrary, TICKET } from '../media/fixtures.tsx';
import { acceptSave, SAVE_ROUTE } from '../outings/fixtures.ts';
import { advanceTime, fillField, pressButton } from '../support/actions.ts';
import { renderScreen } from '../support/render-screen.tsx';
import { createErrorResponse, createPage } from '../support/stub-api.ts';
import { createTokens } from '../support/test-account.ts';
import { createTestDevice } from '../support/test-device.ts';

const REFRESH_ROUTE = 'POST /auth/refresh';

const responses = {
  'GET /dogs': createPage(),
  'GET /outings': createPage(),
  [SAVE_ROUTE]: (request) => ({ ...acceptSave(request), game: 'hare', placeName: 'Les Vans' }),
  'PUT /media/:id': TICKET,
};

/** Leaves the app open, with an outing and its photo queued. */
async function saveOutingOffline() {
  const view = await renderScreen(
    <>
      <OutingsScreen />
      <NewOutingScreen />
    </>,
    { api: responses, device: { pickMedia: async () => [PICKED_PHOTO] } },
  );
  await pickFromLibrary();
  await screen.findByText('Will be sent with the outing');
  await view.setOnline(false);
  await pressButton('Save');
  await advanceTime(0);
  return view;
}

/** Kills the app after an offline save, and returns a new process that has a network and no screen. */
async function startHeadlessProcess() {
  const { device, unmount } = await saveOutingOffline();
  unmount();
  jest.clearAllTimers();
  const { openDatabase, getUploadFileUri } = device;
  return createTestDevice({ ...responses }, { openDatabase, getUploadFileUri });
}

function lockKeyStore(device) {
  const spy = jest.spyOn(device, 'decryptText').mockRejectedValue(new Error('Key store locked'));
  return () => spy.mockRestore();
}

beforeEach(() => {
  AppState.currentState = 'active';
});

describe('the task is', () => {
  test('enabled by an outing saved offline', async () => {
    const { device } = await saveOutingOffline();

    expect(device.setBackgroundTaskEnabled).toHaveBeenLastCalledWith(true);
  });

  test('not enabled by a draft that is not saved', async () => {
    const { device } = await renderScreen(<NewOutingScreen />, { api: responses });

    await fillField('Story', 'Voie froide');
    await screen.findByText('Draft kept');

    expect(device.setBackgroundTaskEnabled).not.toHaveBeenCalledWith(true);
  });

  test('disabled once everything is sent', async () => {
    const { device } = await startHeadlessProcess();

    await sendInBackground(device);

    expect(jest.mocked(device.setBackgroundTaskEnabled).mock.calls).toEqual([[true], [false]]);
  });

  test('still enabled after a photo has failed', async () => {
    const { device } = await startHeadlessProcess();
    jest.mocked(device.sendUploadFile).mockRejectedValue(new Error('Connection lost'));

    await sendInBackground(device);

    expect(device.sendUploadFile).toHaveBeenCalled();
    expect(device.setBackgroundTaskEnabled).toHaveBeenLastCalledWith(true);
  });

  test('still enabled while a discarded outing is to be deleted from the server', async () => {
    const { device } = await saveOutingOffline();
    const { outbox } = await loadSignedInServices(device);
    const [{ outingId }] = outbox.drafts.state.getState();

    await act(() => outbox.discardDraft(outingId));
    await advanceTime(0);

    expect(device.setBackgroundTaskEnabled).toHaveBeenLastCalledWith(true);
  });

  test('not disabled at start-up before the outbox has looked for pending deletions', async () => {
    const { device: previousDevice, unmount } = await renderScreen(<Text />);
    unmount();
    const { device } = await createTestDevice({}, { openDatabase: previousDevice.openDatabase });

    expect(await loadSignedInServices(device)).not.toBeNull();
    await advanceTime(0);

    expect(device.setBackgroundTaskEnabled).not.toHaveBeenCalled();
  });

  test('disabled by sign-out', async () => {
    const { device } = await saveOutingOffline();
    const { sessionManager } = await loadAppServices(device);

    await act(() => sessionManager.store.getState().session.end());

    expect(device.setBackgroundTaskEnabled).toHaveBeenLastCalledWith(false);
  });
});

describe('with the app killed', () => {
  test('a run sends the outing and its photo', async () => {
    const { api, device } = await startHeadlessProcess();

    await sendInBackground(device);

    expect(api.getRequests(SAVE_ROUTE)).toHaveLength(1);
    expect(device.sendUploadFile).toHaveBeenCalledTimes(1);
  });

  test('the sent outing is in the list when the app next opens offline', async () => {
    const { device } = await startHeadlessProcess();
    await sendInBackground(device);

    const fetch = () => Promise.reject(new TypeError('Network request failed'));
    await renderScreen(<OutingsScreen />, { device: { openDatabase: device.openDatabase, fetch } });

    expect(await screen.findByText('Hare at Les Vans')).toBeOnTheScreen();
  });

  test('a locked key store only postpones the sending', async () => {
    const { api, device } = await startHeadlessProcess();
    const unlockKeyStore = lockKeyStore(device);
    await sendInBackground(device);
    expect(api.getRequests(SAVE_ROUTE)).toHaveLength(0);

    unlockKeyStore();
    await sendInBackground(device);

    expect(api.getRequests(SAVE_ROUTE)).toHaveLength(1);
  });

  test('the app opens signed in after a run with a locked key store', async () => {
    function SessionStatus() {
      return <Text>{useOptionalSession() ? 'Signed in' : 'Signed out'}</Text>;
    }
    const { device } = await startHeadlessProcess();
    const unlockKeyStore = lockKeyStore(device);
    await sendInBackground(device);

    unlockKeyStore();
    focusManager.onFocus();
    render(
      <AppProviders device={device}>
        <SessionStatus />
      </AppProviders>,
    );

    expect(await screen.findByText('Signed in')).toBeOnTheScreen();
  });
});

describe('with the app suspended', () => {
  test('a run sends the photo before the app is told of the network', async () => {
    const { api, device } = await saveOutingOffline();
    jest.mocked(device.fetch).mockImplementation(api.fetch);

    await act(() => sendInBackground(device));

    expect(device.sendUploadFile).toHaveBeenCalledTimes(1);
  });

  test('a run and a reconnection together send everything once', async () => {
    const { api, device } = await saveOutingOffline();
    jest.mocked(device.fetch).mockImplementation(api.fetch);

    await act(() => Promise.all([sendInBackground(device), focusManager.onFocus()]));

    expect(api.getRequests(SAVE_ROUTE)).toHaveLength(1);
    expect(device.sendUploadFile).toHaveBeenCalledTimes(1);
  });

  test('the screens use the tokens that a run has rotated', async () => {
    const { api, device } = await saveOutingOffline();
    const rotatedTokens = createTokens();
    api.responses[REFRESH_ROUTE] = rotatedTokens;
    api.responses[SAVE_ROUTE] = jest
      .fn(acceptSave)
      .mockReturnValueOnce(createErrorResponse(401, 'unauthorized'));
    jest.mocked(device.fetch).mockImplementation(api.fetch);

    await act(() => sendInBackground(device));

    expect(api.getRequests('GET /me').at(-1).authorization).toBe(
      `Bearer ${rotatedTokens.accessToken}`,
    );
  });

  test('a run shows no toast', async () => {
    const { api, device } = await saveOutingOffline();
    jest.mocked(device.fetch).mockImplementation(api.fetch);
    AppState.currentState = 'background';

    await act(() => sendInBackground(device));

    expect(api.getRequests(SAVE_ROUTE)).toHaveLength(1);
    expect(device.showToast).not.toHaveBeenCalled();
  });
});
