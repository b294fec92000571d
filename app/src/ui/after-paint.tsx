import { useDeferredValue, type ReactNode } from 'react';

interface Props {
  /** Holds the space of `children` in the first paint. */
  fallback?: ReactNode;
  children: ReactNode;
}

/** Mounts costly `children` in a background render, so that what surrounds them is painted first. */
export function AfterPaint({ fallback, children }: Props): ReactNode {
  return useDeferredValue(true, false) ? children : fallback;
}
