import { useIsFocused } from 'expo-router';
import { Activity, useEffect, useState, type ReactNode } from 'react';

/**
 * Pauses the effects of `children` while their screen is covered. The browser gives a covered screen
 * no layout, so a virtualised list would measure its rows at zero and mount every one of them.
 */
export function ScreenActivity({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const [hasResumedEffects, setHasResumedEffects] = useState(isFocused);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- Must follow the children's effects.
  useEffect(() => setHasResumedEffects(isFocused), [isFocused]);

  // A paused FlashList keeps its rendered range, and would read past the end of shorter data.
  const [activeChildren, setActiveChildren] = useState(children);
  if (isFocused && hasResumedEffects && activeChildren !== children) setActiveChildren(children);

  return <Activity mode={isFocused ? 'visible' : 'hidden'}>{activeChildren}</Activity>;
}
