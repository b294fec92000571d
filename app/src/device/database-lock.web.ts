const LOCK_NAME = 'local-database';

let lockRequest: Promise<void> | undefined;

function requestLock(onBlocked: (takeOver: () => void) => void): Promise<void> {
  // Reloading ends this tab's SQLite worker, frees the lock and queues behind the tab that asked.
  const takeOverChannel = new BroadcastChannel(LOCK_NAME);
  takeOverChannel.addEventListener('message', () => location.reload());

  return new Promise((resolve) => {
    function holdLock(): Promise<never> {
      // Unsent drafts live in this storage, so the browser is asked not to evict it.
      void navigator.storage.persist();
      resolve();
      return new Promise(() => undefined);
    }

    void navigator.locks.request(LOCK_NAME, { ifAvailable: true }, (lock) => {
      if (lock) return holdLock();
      onBlocked(() => takeOverChannel.postMessage('take-over'));
      return navigator.locks.request(LOCK_NAME, holdLock);
    });
  });
}

/** Only one tab can open the SQLite file. The lock is held until the page unloads. */
export function acquireDatabaseLock(onBlocked: (takeOver: () => void) => void): Promise<void> {
  // A second request from this page, as Fast Refresh makes, would wait for its own lock.
  lockRequest ??= requestLock(onBlocked);
  return lockRequest;
}
