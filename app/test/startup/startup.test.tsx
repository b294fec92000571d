import { render, screen, waitFor } from '@testing-library/react-native';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { loadSignedInServices } from '@/features/startup/account-services.ts';
import { AppProviders } from '@/features/startup/app-providers.tsx';
import { CrashScreen } from '@/features/startup/crash-screen.tsx';
import { HomeRedirect } from '@/features/startup/home-redirect.tsx';
import { NotFoundScreen } from '@/features/startup/not-found-screen.tsx';
import { OfflineDataLoader } from '@/features/startup/offline-data-loader.tsx';
import { OtherTabScreen } from '@/features/startup/other-tab-screen.tsx';
import { toReturnPath } from '@/features/startup/return-path.ts';
import { loadAppServices } from '@/lib/app-services.ts';
import { createOutingView } from '../outings/fixtures.ts';
import { advanceTime, pressButton } from '../support/actions.ts';
import { createDogView } from '../support/dog-views.ts';
import { renderScreen } from '../support/render-screen.tsx';
import { createPage } from '../support/stub-api.ts';
import { createTestDevice } from '../support/test-device.ts';

test('the crash screen offers a restart', async () => {
  await renderScreen(<CrashScreen />, { me: null });

  expect(await screen.findByRole('button', { name: /Restart/ })).toBeOnTheScreen();
});

test.each([
  ['outings and no dog', [], createOutingView(), '/outings'],
  ['outings and a dog', [createDogView({ name: 'Sonate' })], createOutingView(), '/pack'],
  ['an empty logbook', [], null, '/pack'],
])('a hunter with %s starts on the expected tab', async (_case, dogs, lastOuting, expectedPath) => {
  const { database, unmount } = await renderScreen(<OfflineDataLoader />, {
    api: { 'GET /dogs': createPage(...dogs), 'GET /outing-suggestions': { lastOuting } },
  });
  await advanceTime(1000);
  unmount();

  const { getPath } = await renderScreen(<HomeRedirect />, {
    device: { openDatabase: async () => database },
  });

  await waitFor(() => expect(getPath()).toBe(expectedPath));
});

test('a second tab can take over the database', async () => {
  const takeOver = jest.fn();
  await renderScreen(<OtherTabScreen onTakeOver={takeOver} />, { me: null });

  await pressButton('Use here');

  expect(takeOver).toHaveBeenCalledTimes(1);
});

test('an unknown path links to the pack', async () => {
  const { getPath } = await renderScreen(<NotFoundScreen />, { me: null });

  await pressButton('Go to the pack');

  expect(getPath()).toBe('/pack');
});

test.each(['https://example.org/', '//example.org', '/\\example.org', undefined])(
  'the return path %s is replaced by the pack',
  (next) => expect(toReturnPath(next)).toBe('/pack'),
);

describe('when the services load before the first render', () => {
  function CloseLabel() {
    return <Text>{useTranslation().t('common.close')}</Text>;
  }

  function renderProviders(device) {
    render(
      <AppProviders device={device}>
        <CloseLabel />
      </AppProviders>,
    );
  }

  test("the stored language overrides the phone's", async () => {
    const { device: previousDevice } = await createTestDevice({});
    const { languageStore } = await loadAppServices(previousDevice);
    await languageStore.getState().setPreference('fr');
    const device = { ...previousDevice, getLanguageCodes: () => ['en'] };
    await loadSignedInServices(device);

    renderProviders(device);

    expect(await screen.findByText('Fermer')).toBeOnTheScreen();
  });

  test('a failed load is repeated', async () => {
    const { device } = await createTestDevice({}, { getLanguageCodes: () => ['en'] });
    jest.spyOn(device, 'openDatabase').mockRejectedValueOnce(new Error('Database locked'));
    await expect(loadSignedInServices(device)).rejects.toThrow('Database locked');

    renderProviders(device);

    expect(await screen.findByText('Close')).toBeOnTheScreen();
  });
});
