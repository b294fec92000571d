import { useEffect, type ReactNode } from 'react';
import { create } from 'zustand';
import { Column } from './layout.tsx';

const useOverlayCount = create<number>(() => 0);

/** Hides the screens from screen readers for as long as the caller is mounted. */
export function useHideBackground(): void {
  useEffect(() => {
    useOverlayCount.setState((count) => count + 1);
    return () => useOverlayCount.setState((count) => count - 1);
  }, []);
}

/** Wraps the screens. TalkBack ignores `aria-modal`, so they are hidden under a sheet or dialog. */
export function OverlayBackground({ children }: { children: ReactNode }): ReactNode {
  const isCovered = useOverlayCount((count) => count > 0);
  return (
    <Column fill aria-hidden={isCovered} collapsable={false}>
      {children}
    </Column>
  );
}
