import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import type { View } from 'react-native';

/** Keeps the keyboard focus in a sheet or dialog, and restores it afterwards; Escape closes it. */
export function useModalKeys(panelRef: RefObject<View | null>, onClose: () => void): void {
  const close = useEffectEvent(onClose);
  const [opener] = useState(() => document.activeElement);

  useEffect(() => {
    const panel = panelRef.current;
    if (!(panel instanceof HTMLElement)) return;
    const handleKeyDown = (event: KeyboardEvent): void => {
      if (event.key === 'Escape') close();
    };
    const containFocus = (): void => {
      if (!document.activeElement?.closest('[aria-modal]')) panel.focus({ preventScroll: true });
    };
    document.addEventListener('focusin', containFocus);
    panel.addEventListener('keydown', handleKeyDown);
    if (!panel.contains(document.activeElement)) panel.focus({ preventScroll: true });
    return () => {
      document.removeEventListener('focusin', containFocus);
      panel.removeEventListener('keydown', handleKeyDown);
      // A sheet that replaces this one may already have focused its field.
      const isFocusLost = document.activeElement === document.body;
      if (isFocusLost && opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    };
  }, [panelRef, opener]);
}
