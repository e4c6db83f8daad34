import {
  AlertSettingSchema,
  TrackerChangeSchema,
  TrackerClaimSchema,
} from '@child-gps-tracker/core';
import {IdParams, type Api} from '../http/api';
import {createLimiter} from '../http/limits';
import {purgeRemovedTrackers} from '../positions/retention';
import type {Services} from '../services';
import {readTrackers} from './read';
import {
  changeAlertSetting,
  changeTracker,
  claimTracker,
  readAlertSetting,
  removeTracker,
} from './trackers';

export function trackerRoutes(app: Api, {settings, db}: Services): void {
  const params = IdParams;
  const limitClaims = createLimiter(app, settings, 'claim');

  app.get(
    '/trackers',
    {schema: {summary: 'The trackers that the user follows'}},
    request => request.asUser(scope => readTrackers(scope)),
  );

  app.post(
    '/trackers',
    {schema: {summary: 'Claim a device', body: TrackerClaimSchema}},
    async (request, reply) => {
      await limitClaims(request, reply);
      reply.code(201);
      return request.asUser(scope => claimTracker(scope, request.body));
    },
  );

  app.patch(
    '/trackers/:id',
    {
      schema: {
        summary: "Change the child's name or colour",
        params,
        body: TrackerChangeSchema,
      },
    },
    request =>
      request.asUser(scope =>
        changeTracker(scope, request.params.id, request.body),
      ),
  );

  app.delete(
    '/trackers/:id',
    {schema: {summary: 'Remove a tracker and all its data', params}},
    async (request, reply) => {
      await request.asUser(scope => removeTracker(scope, request.params.id));
      await purgeRemovedTrackers(db);
      reply.code(204);
    },
  );

  app.get(
    '/trackers/:id/alert-settings',
    {schema: {summary: 'The speed and battery rules', params}},
    request =>
      request.asUser(scope => readAlertSetting(scope, request.params.id)),
  );

  app.put(
    '/trackers/:id/alert-settings',
    {
      schema: {
        summary: 'Set the speed and battery rules',
        params,
        body: AlertSettingSchema,
      },
    },
    request =>
      request.asUser(scope =>
        changeAlertSetting(scope, request.params.id, request.body),
      ),
  );
}
