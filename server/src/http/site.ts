import {sep} from 'node:path';
import type {ServerConfig} from '@child-gps-tracker/core';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import {sql} from 'kysely';
import {ApiError} from '../errors';
import {WEB_ROOT} from '../paths';
import type {Services} from '../services';
import type {Settings} from '../settings';
import type {Api} from './api';

/** The browser itself then refuses every host but ours and the map provider's. */
export const protectPages = (app: Api, {tileUrl}: Settings) =>
  app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        imgSrc: [
          "'self'",
          'data:',
          new URL(tileUrl.replace('{s}', 'any')).origin.replace(
            '//any.',
            '//*.',
          ),
        ],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        frameAncestors: ["'self'"],
      },
    },
    // Other names under the same domain are not ours to force onto HTTPS.
    strictTransportSecurity: {includeSubDomains: false},
    // OpenStreetMap refuses tile requests that carry no Referer.
    referrerPolicy: {policy: 'origin'},
  });

export async function siteRoutes(app: Api, {settings, db, ingest}: Services) {
  await app.register(staticFiles, {
    root: WEB_ROOT,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, path) =>
      response.setHeader(
        'cache-control',
        // These have a hash of their content in their names.
        path.includes(`${sep}assets${sep}`)
          ? 'max-age=31536000, immutable'
          : 'no-cache',
      ),
  });

  app.get(
    '/health',
    {schema: {summary: 'Readiness', security: []}},
    async () => {
      await sql`select 1`.execute(db);
      if (ingest.isFailing) {
        throw new ApiError(
          'unavailable',
          "Points cannot be stored, and the disk may be full. The cause is in the server's log.",
        );
      }
      return {status: 'ok'};
    },
  );

  app.get(
    '/config',
    {schema: {summary: 'What the app needs to know first', security: []}},
    (): ServerConfig => ({
      tileUrl: settings.tileUrl,
      attribution: settings.attribution,
      signup: settings.signup,
      timeZones: Intl.supportedValuesOf('timeZone'),
    }),
  );

  app.get(
    '/openapi.json',
    {schema: {summary: 'This description', security: []}},
    () => app.swagger(),
  );
}
