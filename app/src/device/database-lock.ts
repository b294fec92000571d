/** A phone runs one instance of the app, so the lock is always free. */
export const acquireDatabaseLock: (
  onBlocked: (takeOver: () => void) => void,
) => Promise<void> = () => Promise.resolve();
