import type { ReactNode } from 'react';
import { MediaProvider } from '@/features/media/media-provider.tsx';
import { OutboxProvider } from '@/features/outings/drafts/outbox-provider.tsx';
import { RefetchOnNavigation } from '@/lib/refetch-on-navigation.tsx';
import { SessionProvider } from '@/lib/session-provider.tsx';
import type { Session } from '@/lib/session.ts';
import { OverlayBackground } from '@/ui/overlay-background.tsx';
import { ConfirmProvider } from '@/ui/use-confirm.tsx';

/** Sheets render in `ConfirmProvider`, so it sits inside the account's contexts. */
export function SignedInProviders(props: { session: Session; children: ReactNode }): ReactNode {
  return (
    <SessionProvider session={props.session}>
      <RefetchOnNavigation />
      <MediaProvider>
        <OutboxProvider>
          <ConfirmProvider>
            <OverlayBackground>{props.children}</OverlayBackground>
          </ConfirmProvider>
        </OutboxProvider>
      </MediaProvider>
    </SessionProvider>
  );
}
