export function registerServiceWorker(): void {
  // A phone build contains its bundle, so it has nothing to cache.
}
