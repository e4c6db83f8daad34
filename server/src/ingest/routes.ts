import {timingSafeEqual} from 'node:crypto';
import {
  PointSchema,
  readReport,
  readTraccarReport,
  TraccarSchema,
  type Report,
} from '@child-gps-tracker/core';
import type {RouteHandler} from 'fastify';
import {ingestKeyOf} from '../dataDir';
import {ApiError} from '../errors';
import type {Api} from '../http/api';
import {bearerToken} from '../http/authenticate';
import type {Services} from '../services';

const STORED = '{"stored":true}';

export function ingestRoutes(
  app: Api,
  {settings, clock, ingest}: Services,
): void {
  const key = Buffer.from(ingestKeyOf(settings));
  const security = [{ingestKey: []}];

  app.addHook('onRequest', (request, _reply, done) => {
    const given = Buffer.from(bearerToken(request));
    const isRight = given.length === key.length && timingSafeEqual(given, key);
    done(
      isRight
        ? undefined
        : new ApiError('unauthorized', 'The ingest key is missing or wrong.'),
    );
  });

  const take =
    (read: (body: unknown, arrivedAt: number) => Report): RouteHandler =>
    async (request, reply) => {
      const arrivedAt = clock();
      const verdict = await ingest.submit({
        report: read(request.body, arrivedAt),
        arrivedAt,
      });
      if (verdict === 'unknown_device') {
        throw new ApiError(
          'not_found',
          'deviceId has not been added to any account.',
          'deviceId',
        );
      }
      if (verdict === 'impossible_clock') {
        throw new ApiError(
          verdict,
          "recordedAt is before 2000 or over 24 hours ahead. Set the tracker's clock.",
          'recordedAt',
        );
      }
      reply.type('application/json; charset=utf-8');
      return STORED;
    };

  app.post(
    '/ingest',
    {
      schema: {summary: 'Report a point', security},
      config: {describedBody: PointSchema},
    },
    take(readReport),
  );

  app.post(
    '/ingest/traccar',
    {
      schema: {summary: 'Report a point as Traccar forwards it', security},
      config: {describedBody: TraccarSchema},
    },
    take(readTraccarReport),
  );
}
