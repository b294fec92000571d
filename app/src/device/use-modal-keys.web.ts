import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import type { View } from 'react-native';

/** Moves the keyboard focus into a sheet or dialog and back afterwards; Escape closes it. */
export function useModalKeys(panelRef: RefObject<View | null>, onClose: () => void): void {
  const close = useEffectEvent(onClose);
  const [opener] = useState(() => document.activeElement);

  useEffect(() => {
    const panel = panelRef.current;
    if (!(panel instanceof HTMLElement)) return;
    const handleKeyDown = (event: KeyboardEvent): void => {
      if (event.key === 'Escape') close();
    };
    panel.addEventListener('keydown', handleKeyDown);
    if (!panel.contains(document.activeElement)) panel.focus({ preventScroll: true });
    return () => {
      panel.removeEventListener('keydown', handleKeyDown);
      if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    };
  }, [panelRef, opener]);
}
