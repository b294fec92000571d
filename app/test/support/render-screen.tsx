import { join } from 'node:path';
import type { AccountView } from '@kennel/domain/accounts/views';
import { act, waitFor } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement, ReactNode } from 'react';
import type { Device } from '@/device/device.ts';
import { AccountGate } from '@/features/accounts/account-gate.tsx';
import { AppProviders } from '@/features/startup/app-providers.tsx';
import { SignedInProviders } from '@/features/startup/signed-in-providers.tsx';
import { migrateLocalDatabase } from '@/lib/local-schema.ts';
import { useOptionalSession } from '@/lib/session-context.ts';
import { createTokenStore } from '@/lib/token-store.ts';
import type { StubResponses } from './stub-api.ts';
import { createTokens, TEST_ACCOUNT } from './test-account.ts';
import { createTestDevice } from './test-device.ts';

/** 13:00 in Paris, in season 2026. */
const DEFAULT_TIME = '2027-01-08T12:00:00Z';

export const SOURCE_DIRECTORY = join(__dirname, '../../src');

const stack = <Stack screenOptions={{ headerShown: false }} />;

interface RenderOptions {
  api?: StubResponses;
  device?: Partial<Device>;
  /** Fields of the signed-in account, or `null` to start signed out. */
  me?: Partial<AccountView> | null;
  /** What `useLocalSearchParams` returns. */
  params?: Record<string, string>;
  now?: string;
}

function SignedIn({ children }: { children: ReactNode }) {
  const session = useOptionalSession();
  return (
    session && (
      <SignedInProviders session={session}>
        <AccountGate>{children}</AccountGate>
      </SignedInProviders>
    )
  );
}

async function prepareDevice(options: RenderOptions) {
  const { me, now = DEFAULT_TIME } = options;
  const { api, device, setOnline } = await createTestDevice(
    { 'GET /me': { ...TEST_ACCOUNT, ...me }, ...options.api },
    { getLanguageCodes: () => [me?.language ?? 'en'], ...options.device },
  );
  const database = await device.openDatabase(jest.fn());
  await migrateLocalDatabase(database);
  if (me !== null) await createTokenStore(database, device).write(createTokens(me?.id));
  jest.useFakeTimers({ now: new Date(now) });
  return { api, database, device, setOnline };
}

/** Starts the app's own routes at `path`. Only the root layout is replaced, to hand in the device. */
export async function renderApp(path: string, options: RenderOptions) {
  const { device } = await prepareDevice(options);
  const overrides = { _layout: () => <AppProviders device={device}>{stack}</AppProviders> };
  renderRouter({ appDir: join(SOURCE_DIRECTORY, 'app'), overrides }, { initialUrl: path });
}

/** Opens `element` at `/screen`, above `/`, in the real router and providers. Timers are fake. */
export async function renderScreen(element: ReactElement, options: RenderOptions = {}) {
  const { me, params } = options;
  const isSignedIn = me !== null;
  const { api, database, device, setOnline } = await prepareDevice(options);

  const renderIndex = jest.fn(() => null);
  const view = renderRouter({
    _layout: () => (
      <AppProviders device={device}>
        {isSignedIn ? <SignedIn>{stack}</SignedIn> : stack}
      </AppProviders>
    ),
    index: renderIndex,
    screen: () => element,
    '[...path]': () => null,
  });
  await waitFor(() => expect(renderIndex).toHaveBeenCalled());
  await act(async () => router.push({ pathname: '/screen', params }));

  return {
    api,
    database,
    device,
    getPath: () => view.getPathnameWithParams(),
    setOnline: (isOnline: boolean) => act(async () => setOnline(isOnline)),
    unmount: view.unmount,
  };
}
