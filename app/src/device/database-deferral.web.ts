/** True on a first visit: there is nothing to read, so the sign-in screen need not download SQLite. */
export async function shouldDeferDatabase(): Promise<boolean> {
  // The service worker has already downloaded it.
  if (navigator.serviceWorker.controller) return false;
  const rootDirectory = await navigator.storage.getDirectory();
  const firstEntry = await rootDirectory.keys().next();
  return firstEntry.done === true;
}
