import { useEffect, useState, type ReactNode } from 'react';
import { DeviceContext } from '@/device/device-context.ts';
import type { Device } from '@/device/device.ts';
import {
  AppServicesContext,
  loadAppServices,
  useDatabaseLock,
  type AppServices,
} from '@/lib/app-services.ts';
import { QueryProvider } from '@/lib/query-provider.tsx';
import { UiProvider } from '@/ui/ui-provider.tsx';
import { OtherTabScreen } from './other-tab-screen.tsx';

type StartupState =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; services: AppServices };

function useStartup(device: Device): StartupState {
  const [state, setState] = useState<StartupState>({ status: 'loading' });

  useEffect(() => {
    loadAppServices(device)
      .then((services) => setState({ status: 'ready', services }))
      .catch((error: unknown) => setState({ status: 'failed', error }));
  }, [device]);

  return state;
}

export function AppProviders(props: { device: Device; children: ReactNode }): ReactNode {
  const startup = useStartup(props.device);
  const { takeOver } = useDatabaseLock();
  if (startup.status === 'failed') throw startup.error;

  return (
    <DeviceContext value={props.device}>
      <QueryProvider>
        <UiProvider>
          {startup.status === 'loading' && takeOver && <OtherTabScreen onTakeOver={takeOver} />}
          {startup.status === 'ready' && (
            <AppServicesContext value={startup.services}>{props.children}</AppServicesContext>
          )}
        </UiProvider>
      </QueryProvider>
    </DeviceContext>
  );
}
