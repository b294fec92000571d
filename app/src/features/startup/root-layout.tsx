import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { device } from '@/device/device.ts';
import { ToastHost } from '@/device/toast-host.tsx';
import { AppProviders } from './app-providers.tsx';

export function RootLayout(): ReactNode {
  return (
    <>
      <AppProviders device={device}>
        <Stack screenOptions={{ headerShown: false }} />
      </AppProviders>
      <ToastHost />
    </>
  );
}
