// Keeps one whole build of the web app, and no data. The web build fills in APP_FILES.
/* global APP_FILES */
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

const NOT_SCREENS = [/^\/(api|driver)\b/, /^[^?]*\./];

precacheAndRoute(APP_FILES);

// The kept page opens at once. The browser looks for a newer build meanwhile.
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: NOT_SCREENS }),
);

// A new build replaces the kept one as soon as all its files have arrived.
self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', () => self.clients.claim());
