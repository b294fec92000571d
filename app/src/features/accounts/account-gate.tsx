import { use, type ReactNode } from 'react';
import { MeContext, useMeQuery } from '@/lib/use-me.ts';
import { QueryFallback } from '@/ui/query-view.tsx';
import { Screen } from '@/ui/screen.tsx';
import { OnboardingScreen } from './onboarding-screen.tsx';
import { useAccountLanguageSync } from './use-account-language-sync.ts';

function AccountFallback(): ReactNode {
  return (
    <Screen>
      <QueryFallback query={useMeQuery()} />
    </Screen>
  );
}

/** Shows onboarding in place of the requested screen, which then opens at the same address. */
export function AccountGate({ children }: { children: ReactNode }): ReactNode {
  const me = use(MeContext);
  useAccountLanguageSync(me?.language);

  if (!me) return <AccountFallback />;
  if (me.handle === null || me.displayName === null) return <OnboardingScreen />;
  return children;
}
