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

/** Opens `element` at `/screen`, above `/`, in the real router and providers. Timers are fake. */
export async function renderScreen(element: ReactElement, options: RenderOptions = {}) {
  const { me, params, now = DEFAULT_TIME } = options;
  const isSignedIn = me !== null;
  const { api, device, setOnline } = await createTestDevice(
    { 'GET /me': { ...TEST_ACCOUNT, ...me }, ...options.api },
    { getLanguageCodes: () => [me?.language ?? 'en'], ...options.device },
  );
  const database = await device.openDatabase(jest.fn());
  await migrateLocalDatabase(database);
  if (isSignedIn) await createTokenStore(database, device).write(createTokens(me?.id));

  const stack = <Stack screenOptions={{ headerShown: false }} />;
  const renderIndex = jest.fn(() => null);
  jest.useFakeTimers({ now: new Date(now) });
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
