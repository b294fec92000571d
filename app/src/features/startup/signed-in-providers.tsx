import type { ReactNode } from 'react';
import { SessionProvider } from '@/lib/session-provider.tsx';
import type { Session } from '@/lib/session.ts';
import { UiProvider } from '@/ui/ui-provider.tsx';

/** Sheets render in the nearest `UiProvider`, so this one sits inside the account's contexts. */
export function SignedInProviders(props: { session: Session; children: ReactNode }): ReactNode {
  return (
    <SessionProvider session={props.session}>
      <UiProvider>{props.children}</UiProvider>
    </SessionProvider>
  );
}
