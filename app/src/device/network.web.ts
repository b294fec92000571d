/** Calls `listener` with the current state, then on each change. Returns the unsubscriber. */
export function subscribeToNetwork(listener: (isOnline: boolean) => void): () => void {
  const notifyListener = (): void => listener(navigator.onLine);
  notifyListener();
  addEventListener('online', notifyListener);
  addEventListener('offline', notifyListener);
  return () => {
    removeEventListener('online', notifyListener);
    removeEventListener('offline', notifyListener);
  };
}
