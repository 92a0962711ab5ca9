// Keeps one whole build of the app, and no data. The web build puts Workbox and APP_FILES above this.
/* global workbox, APP_FILES */
const { precaching, routing, strategies } = workbox;

const SECONDS_FOR_PAGE = 2;

const refuseFailures = {
  // A proxy answers 502 while the server behind it is down.
  fetchDidSucceed: ({ response }) => (response.status < 500 ? response : Promise.reject(response)),
};

// The server's page comes first, so an upgrade shows at the next opening.
const pageOrKeptCopy = new strategies.NetworkOnly({
  networkTimeoutSeconds: SECONDS_FOR_PAGE,
  plugins: [refuseFailures, new precaching.PrecacheFallbackPlugin({ fallbackURL: '/index.html' })],
});

routing.registerRoute(new routing.NavigationRoute(pageOrKeptCopy, { denylist: [/^\/api\//] }));
precaching.precacheAndRoute(APP_FILES);

// A new build replaces the kept one as soon as all its files have arrived.
self.skipWaiting();
