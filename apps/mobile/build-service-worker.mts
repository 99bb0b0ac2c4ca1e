// Adds to the web build a service worker that holds the build's own files and nothing else. It has
// no rule for any other request, so the API's replies pass it by.
import { generateSW } from 'workbox-build';

const { warnings } = await generateSW({
  globDirectory: 'dist',
  globPatterns: ['**/*'],
  // Expo's record of the export, which no page asks for.
  globIgnores: ['metadata.json'],
  maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
  // These names hold a hash of the content, so the copy that the page has just loaded will do.
  dontCacheBustURLsMatching: /^(?:_expo|assets)\//,
  navigateFallback: 'index.html',
  swDest: 'dist/service-worker.js',
  inlineWorkboxRuntime: true,
  sourcemap: false,
  // Otherwise a new release would wait until every tab of the old one is closed.
  skipWaiting: true,
  clientsClaim: true,
});

// Workbox only warns when it leaves a file out, and the app would then not open offline.
if (warnings.length > 0) throw new Error(warnings.join('\n'));
