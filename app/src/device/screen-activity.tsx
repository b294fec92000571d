import type { ReactNode } from 'react';

/** A covered native screen keeps its layout, so its content needs no pause. */
export function ScreenActivity({ children }: { children: ReactNode }): ReactNode {
  return children;
}
