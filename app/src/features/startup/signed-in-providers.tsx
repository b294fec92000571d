import { PHOTO_SIZES } from '@kennel/domain/media/photo-sizes';
import { IsRestoringProvider, QueryClientProvider } from '@tanstack/react-query';
import { useDeferredValue, useEffect, useState, type ReactNode } from 'react';
import { useDevice } from '@/device/device-context.ts';
import { UploadQueueContext } from '@/features/media/uploads/use-upload-queue.ts';
import { OutboxContext } from '@/features/outings/drafts/outbox-context.ts';
import { useAppServices } from '@/lib/app-services.ts';
import { MeProvider } from '@/lib/me-provider.tsx';
import { RefetchOnNavigation } from '@/lib/refetch-on-navigation.tsx';
import { runOnReconnect } from '@/lib/run-on-reconnect.ts';
import { SessionContext } from '@/lib/session-context.ts';
import type { Session } from '@/lib/session.ts';
import { OverlayBackground } from '@/ui/overlay-background.tsx';
import { ConfirmProvider } from '@/ui/use-confirm.tsx';
import { loadAccountServices, type AccountServices } from './account-services.ts';

function useAccountServices(session: Session): AccountServices | null {
  const device = useDevice();
  const appServices = useAppServices();
  const [services, setServices] = useState<AccountServices | null>(null);
  const [loadError, setLoadError] = useState<unknown>(null);

  useEffect(() => {
    loadAccountServices(session, appServices, device).then(setServices, setLoadError);
  }, [session, appServices, device]);

  useEffect(() => {
    if (!services) return undefined;
    for (const size of PHOTO_SIZES) void device.trimPhotoCache(size);
    const unsubscribers = services.senders.map(runOnReconnect);
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [services, device]);

  if (loadError) throw loadError;
  return services?.session === session ? services : null;
}

/** Keeps the queries of `children` from fetching until their cached data has been painted. */
function CachedDataFirst({ children }: { children: ReactNode }): ReactNode {
  const isFirstRender = useDeferredValue(false, true);
  return <IsRestoringProvider value={isFirstRender}>{children}</IsRestoringProvider>;
}

/** Sheets render in `ConfirmProvider`, so it sits inside the account's contexts. */
export function SignedInProviders(props: { session: Session; children: ReactNode }): ReactNode {
  const services = useAccountServices(props.session);
  if (!services) return null;
  return (
    <SessionContext value={services.session}>
      <QueryClientProvider client={services.queryClient}>
        <CachedDataFirst>
          <MeProvider>
            <RefetchOnNavigation />
            <UploadQueueContext value={services.uploadQueue}>
              <OutboxContext value={services.outbox}>
                <ConfirmProvider>
                  <OverlayBackground>{props.children}</OverlayBackground>
                </ConfirmProvider>
              </OutboxContext>
            </UploadQueueContext>
          </MeProvider>
        </CachedDataFirst>
      </QueryClientProvider>
    </SessionContext>
  );
}
