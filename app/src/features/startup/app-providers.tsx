import { useEffect, useState, type ReactNode } from 'react';
import { DeviceContext } from '@/device/device-context.ts';
import type { Device } from '@/device/device.ts';
import { AppServicesContext, loadAppServices, type AppServices } from '@/lib/app-services.ts';
import { applyLanguagePreference } from '@/lib/language-preference.ts';
import { QueryProvider } from '@/lib/query-provider.tsx';
import { UiProvider } from '@/ui/ui-provider.tsx';
import { OtherTabScreen } from './other-tab-screen.tsx';

type StartupState =
  | { status: 'loading' }
  | { status: 'blocked'; takeOver: () => void }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; services: AppServices };

function useStartup(device: Device): StartupState {
  const [state, setState] = useState<StartupState>({ status: 'loading' });

  useEffect(() => {
    // The stored preference is in the database, which may stay locked or fail to open.
    applyLanguagePreference('device', device);
    loadAppServices(device, (takeOver) => setState({ status: 'blocked', takeOver }))
      .then((services) => setState({ status: 'ready', services }))
      .catch((error: unknown) => setState({ status: 'failed', error }));
  }, [device]);

  return state;
}

export function AppProviders(props: { device: Device; children: ReactNode }): ReactNode {
  const startup = useStartup(props.device);
  if (startup.status === 'failed') throw startup.error;

  return (
    <DeviceContext value={props.device}>
      <QueryProvider>
        <UiProvider>
          {startup.status === 'blocked' && <OtherTabScreen onTakeOver={startup.takeOver} />}
          {startup.status === 'ready' && (
            <AppServicesContext value={startup.services}>{props.children}</AppServicesContext>
          )}
        </UiProvider>
      </QueryProvider>
    </DeviceContext>
  );
}
