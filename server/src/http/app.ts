import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import {accountRoutes, signInRoutes} from '../accounts/routes';
import {alertRoutes} from '../alerts/routes';
import {notFound} from '../errors';
import {geofenceRoutes} from '../geofences/routes';
import {ingestRoutes} from '../ingest/routes';
import {placeRoutes} from '../places/routes';
import {positionRoutes} from '../positions/routes';
import type {Services} from '../services';
import {sharingRoutes} from '../sharing/routes';
import {streamRoutes} from '../stream/routes';
import {trackerRoutes} from '../trackers/routes';
import type {Api, ValibotTypes} from './api';
import {requireSession} from './authenticate';
import {MAX_BODY_BYTES, readInput} from './input';
import {describeApi} from './openapi';
import {refuse} from './refusals';
import {protectPages, siteRoutes} from './site';

const SIGNED_IN_ROUTES = [
  accountRoutes,
  trackerRoutes,
  geofenceRoutes,
  positionRoutes,
  alertRoutes,
  sharingRoutes,
  placeRoutes,
  streamRoutes,
];

export async function buildApp(services: Services): Promise<Api> {
  const {settings} = services;
  // Request logging stays off: URLs hold invite codes and coordinates.
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 30_000,
    trustProxy: settings.trustProxy ?? false,
    exposeHeadRoutes: false,
    // Its own 503 is not in our shape, and a point that arrives now is still stored.
    return503OnClosing: false,
    frameworkErrors: refuse,
  }).withTypeProvider<ValibotTypes>();

  readInput(app);
  app.setErrorHandler(refuse);
  app.setNotFoundHandler((request, reply) =>
    refuse(notFound('route'), request, reply),
  );
  await describeApi(app);

  // A scope of its own, to spare the busiest route the hooks meant for browsers.
  await app.register(async (scope: Api) => ingestRoutes(scope, services));

  await app.register(async (open: Api) => {
    await protectPages(open, settings);
    await open.register(rateLimit, {global: false});
    open.addHook('onRequest', async (request, reply) => {
      // Only the web app's own files may be cached: answers hold positions.
      if (request.routeOptions.url !== '/*') {
        reply.header('cache-control', 'no-store');
      }
    });
    await siteRoutes(open, services);
    signInRoutes(open, services);
    await open.register(async (signedIn: Api) => {
      requireSession(signedIn, services);
      SIGNED_IN_ROUTES.forEach(addRoutes => addRoutes(signedIn, services));
    });
  });
  return app;
}
