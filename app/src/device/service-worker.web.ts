// A new worker deletes the previous release's files, so a page that may still load one must reload.
// `serviceWorker` is undefined on plain HTTP, where this module still loads.
if (isSecureContext && navigator.serviceWorker.controller) {
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
}

/**
 * Caches the app for offline use. A release that downloaded during an earlier visit is activated
 * here, at start-up, and never while the user is typing.
 */
export function registerServiceWorker(): void {
  if (__DEV__) return;
  navigator.serviceWorker
    .register('/service-worker.js')
    .then((registration) => registration.waiting?.postMessage({ type: 'SKIP_WAITING' }))
    .catch((error: unknown) => console.warn('Service worker registration failed', error));
}
