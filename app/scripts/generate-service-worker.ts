import { generateSW } from 'workbox-build';

async function generateServiceWorker(): Promise<void> {
  const { count, size, warnings } = await generateSW({
    globDirectory: 'dist',
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    // These names hold a content hash, so the worker can reuse what the page has just downloaded.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    swDest: 'dist/service-worker.js',
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });

  // A warning means that a file was left out, so some screen would not open offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  console.log(`Service worker: ${count} files, ${Math.round(size / 1024)} KiB`);
}

void generateServiceWorker();
