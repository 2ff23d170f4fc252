import path from 'node:path';

const MAX_FILE_BYTES = 10 * 1024 * 1024;

/** Writes the worker that keeps a built web app's own files for use offline. It stores no answer of the API. */
export async function writeServiceWorker(webDir: string): Promise<void> {
  // Loaded here, because the scripts that import this file also run before the packages are installed.
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    globDirectory: webDir,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico,webmanifest}'],
    globIgnores: [],
    swDest: path.join(webDir, 'service-worker.js'),
    maximumFileSizeToCacheInBytes: MAX_FILE_BYTES,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(orgs\/|(health|me|events|kiosk)(\?|$))/, /^[^?]*\.\w+(\?|$)/],
    // A new release takes over without waiting for every tab to close, and shows at the next opening.
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`The web app would not open offline:\n${warnings.join('\n')}`);
}
