import { Toaster } from 'burnt/web';
import type { ReactNode } from 'react';

// A toast covers the header, whose buttons must still take taps.
const IGNORE_POINTER = { pointerEvents: 'none' } as const;

/** Draws the browser's toasts. On a phone the system draws them and this renders nothing. */
export function ToastHost(): ReactNode {
  return (
    <Toaster
      position="top-center"
      theme="system"
      style={IGNORE_POINTER}
      toastOptions={{ style: IGNORE_POINTER }}
    />
  );
}
