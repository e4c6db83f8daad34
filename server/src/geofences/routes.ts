import {
  DAY_MS,
  GeofenceChangeSchema,
  GeofenceSchema,
  PREVIEW_DAYS,
  previewGeofence,
  type TimedFix,
} from '@child-gps-tracker/core';
import {requireRole} from '../access';
import {IdParams, type Api} from '../http/api';
import {createLimiter} from '../http/limits';
import {readFixes} from '../positions/read';
import type {Services} from '../services';
import {readTracker} from '../trackers/read';
import {
  changeGeofence,
  checkZones,
  createGeofence,
  deleteGeofence,
} from './geofences';

export function geofenceRoutes(app: Api, {settings, clock}: Services): void {
  const params = IdParams;
  const limitPreviews = createLimiter(app, settings, 'preview');

  app.get(
    '/trackers/:id/geofences',
    {schema: {summary: "A tracker's geofences", params}},
    request =>
      request.asUser(
        async scope => (await readTracker(scope, request.params.id)).geofences,
      ),
  );

  app.post(
    '/trackers/:id/geofences',
    {schema: {summary: 'Add a geofence', params, body: GeofenceSchema}},
    (request, reply) => {
      reply.code(201);
      return request.asUser(scope =>
        createGeofence(scope, request.params.id, request.body),
      );
    },
  );

  app.post(
    '/trackers/:id/geofences/preview',
    {
      schema: {
        summary: 'What a geofence would have raised in the last 7 days',
        params,
        body: GeofenceSchema,
      },
    },
    async (request, reply) => {
      const {id} = request.params;
      await limitPreviews(request, reply);
      await request.asUser(scope => requireRole(scope, id, 'viewer'));
      checkZones(request.body);
      const now = clock();
      const days: TimedFix[][] = [];
      // A transaction a day, so that arriving points get their turn in between.
      for (
        let from = now + 1 - PREVIEW_DAYS * DAY_MS;
        from < now;
        from += DAY_MS
      ) {
        days.push(
          await request.asUser(({db}) =>
            readFixes(db, id, {from, to: from + DAY_MS}),
          ),
        );
      }
      return previewGeofence(request.body, days.flat(), now);
    },
  );

  app.patch(
    '/geofences/:id',
    {
      schema: {
        summary: 'Change a geofence',
        params,
        body: GeofenceChangeSchema,
      },
    },
    request =>
      request.asUser(scope =>
        changeGeofence(scope, request.params.id, request.body),
      ),
  );

  app.delete(
    '/geofences/:id',
    {schema: {summary: 'Delete a geofence', params}},
    async (request, reply) => {
      await request.asUser(scope => deleteGeofence(scope, request.params.id));
      reply.code(204);
    },
  );
}
