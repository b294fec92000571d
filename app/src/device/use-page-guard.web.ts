import { useEffect } from 'react';

/**
 * Makes the browser ask before the page is closed or reloaded, and turns its Back button into
 * `onBack`: expo-router would reset the navigation state without a `beforeRemove` event.
 */
export function usePageGuard(isEnabled: boolean, onBack: () => void): void {
  useEffect(() => {
    if (!isEnabled) return;

    function interceptBack(event: NavigateEvent): void {
      const currentIndex = window.navigation.currentEntry?.index ?? 0;
      const isBack = event.navigationType === 'traverse' && event.destination.index < currentIndex;
      if (!isBack || !event.userInitiated || !event.cancelable) return;
      event.preventDefault();
      onBack();
    }

    const controller = new AbortController();
    const { signal } = controller;
    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    // Older browsers have no Navigation API.
    window.navigation?.addEventListener('navigate', interceptBack, { signal });
    return () => controller.abort();
  }, [isEnabled, onBack]);
}
