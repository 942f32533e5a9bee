import { precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';
import type { ServiceWorkerRequest } from './service-worker-messages';

declare const self: ServiceWorkerGlobalScope;
/** Both are filled in by scripts/build-service-worker.mjs. A font's name holds its hash. */
declare const APP_FILES: PrecacheEntry[];
declare const LARGE_FONTS: string[];

const { scope } = self.registration;
const fontUrls = LARGE_FONTS.map((path) => new URL(path, scope).href);
const fontCache = new CacheFirst({ cacheName: `large-fonts-${scope}` });

async function cacheLargeFonts(event: ExtendableEvent): Promise<void> {
  for (const request of fontUrls) await Promise.all(fontCache.handleAll({ event, request }));
}

async function dropOldFonts(): Promise<void> {
  const cache = await caches.open(fontCache.cacheName);
  const old = (await cache.keys()).filter(({ url }) => !fontUrls.includes(url));
  await Promise.all(old.map((request) => cache.delete(request)));
}

async function countWindows(event: ExtendableMessageEvent): Promise<void> {
  const windows = await self.clients.matchAll({ includeUncontrolled: true });
  event.ports[0]?.postMessage(windows.filter(({ url }) => url.startsWith(scope)).length);
}

const answers: Record<ServiceWorkerRequest, (event: ExtendableMessageEvent) => Promise<void>> = {
  'cache-large-fonts': cacheLargeFonts,
  'count-windows': countWindows,
  'take-over': () => self.skipWaiting(),
};

precacheAndRoute(APP_FILES, { ignoreURLParametersMatching: [/./] });
registerRoute(({ url }) => fontUrls.includes(url.href), fontCache);

self.addEventListener('install', (event) => {
  // The first version is ready without its large fonts. An update may take over offline.
  if (self.registration.active) event.waitUntil(cacheLargeFonts(event));
});

self.addEventListener('activate', (event) => {
  event.waitUntil(Promise.all([self.clients.claim(), dropOldFonts()]));
});

self.addEventListener('message', (event) => {
  event.waitUntil(answers[event.data.type as ServiceWorkerRequest](event));
});
