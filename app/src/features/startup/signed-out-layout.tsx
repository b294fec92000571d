import { Redirect, Stack, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useOptionalSession } from '@/lib/session-context.ts';
import { toReturnPath } from './return-path.ts';

export function SignedOutLayout(): ReactNode {
  const session = useOptionalSession();
  // Read once, so that it survives a detour through sign-up or the password reset.
  const [returnPath] = useState(toReturnPath(useLocalSearchParams().next));

  if (session) return <Redirect href={returnPath} />;
  return <Stack screenOptions={{ headerShown: false }} />;
}
