import { Router } from 'express';
import { APP_LINK_PATHS } from '#domain/appLinks.js';

const assetLinksOf = ([packageName, ...fingerprints]) => [
  {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: packageName,
      sha256_cert_fingerprints: fingerprints.map((one) => one.toUpperCase()),
    },
  },
];

const associationOf = (appId) => ({
  applinks: {
    details: [{ appIDs: [appId], components: APP_LINK_PATHS.map((path) => ({ '/': `${path}*` })) }],
  },
});

/** The files by which Android and iOS check that this address's links may open the installed app. */
export function serveAppLinks({ androidApp, iosApp }) {
  const router = Router();
  if (androidApp) router.get('/assetlinks.json', (_req, res) => res.json(assetLinksOf(androidApp)));
  if (iosApp) {
    router.get('/apple-app-site-association', (_req, res) => res.json(associationOf(iosApp)));
  }
  return router;
}
