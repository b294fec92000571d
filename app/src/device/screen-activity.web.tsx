import { useIsFocused } from 'expo-router';
import { Activity, type ReactNode } from 'react';

/**
 * Pauses the effects of `children` while their screen is covered. The browser gives a covered screen
 * no layout, so a virtualised list would measure its rows at zero and mount every one of them.
 */
export function ScreenActivity({ children }: { children: ReactNode }): ReactNode {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}
