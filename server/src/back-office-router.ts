import path from 'node:path';

import express, { type Router } from 'express';
import { contentSecurityPolicy } from 'helmet';

/** Serves the back office's build from `buildDirectory`. */
export function createBackOfficeRouter(buildDirectory: string): Router {
  const router = express.Router();
  router.use(
    contentSecurityPolicy({
      directives: {
        // Photos need the bearer header, so the page fetches them and shows them as blobs.
        imgSrc: ["'self'", 'blob:', 'data:'],
        // Every request is same-origin, so there is nothing to upgrade.
        upgradeInsecureRequests: null,
      },
    }),
  );
  // The name of each asset contains a hash of its content.
  router.use(
    '/assets',
    express.static(path.join(buildDirectory, 'assets'), { immutable: true, maxAge: '1y' }),
  );
  router.use('/assets', (_, response) => response.sendStatus(404));
  // Also redirects `/admin` to `/admin/`, the base of the page's own routes.
  router.use(express.static(buildDirectory));
  router.get('/{*deepLink}', (_, response) =>
    response.sendFile('index.html', { root: buildDirectory }),
  );
  return router;
}
