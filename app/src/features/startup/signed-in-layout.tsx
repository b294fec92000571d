import { Redirect, Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { AccountGate } from '@/features/accounts/account-gate.tsx';
import { PushConnection } from '@/features/notifications/push-connection.tsx';
import { useOptionalSession } from '@/lib/session-context.ts';
import { OfflineDataLoader } from './offline-data-loader.tsx';
import { useCurrentPath } from './return-path.ts';
import { SignedInProviders } from './signed-in-providers.tsx';

function DeepLinkRedirect(): ReactNode {
  const [next] = useState(useCurrentPath());
  return <Redirect href={{ pathname: '/sign-in', params: next === '/' ? {} : { next } }} />;
}

export function SignedInLayout(): ReactNode {
  const session = useOptionalSession();
  const [wasSignedIn] = useState(session !== null);

  // After a sign-out, the next user must not start on the previous user's screen.
  if (!session) return wasSignedIn ? <Redirect href="/sign-in" /> : <DeepLinkRedirect />;
  return (
    <SignedInProviders session={session}>
      <AccountGate>
        <OfflineDataLoader />
        <Stack screenOptions={{ headerShown: false }} />
        <PushConnection />
      </AccountGate>
    </SignedInProviders>
  );
}
