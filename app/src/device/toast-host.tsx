import { Toaster } from 'burnt/web';
import type { ReactNode } from 'react';

// A long toast covers the header, whose buttons must still take taps.
const IGNORE_POINTER = { pointerEvents: 'none' } as const;

// As narrow as its text, so that it sits between those buttons.
const TOAST_STYLE = {
  ...IGNORE_POINTER,
  left: '50%',
  translate: '-50%',
  width: 'max-content',
  maxWidth: 'calc(100% - 32px)',
  padding: '8px 16px',
  gap: 10,
  borderRadius: 20,
  fontSize: 14,
} as const;

/** Draws the browser's toasts. On a phone the system draws them and this renders nothing. */
export function ToastHost(): ReactNode {
  return (
    <Toaster
      position="top-center"
      theme="system"
      offset={10}
      mobileOffset={{ top: 10, left: 0, right: 0 }}
      style={IGNORE_POINTER}
      toastOptions={{ style: TOAST_STYLE }}
    />
  );
}
