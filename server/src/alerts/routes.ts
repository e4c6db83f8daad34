import {randomUUID} from 'node:crypto';
import {field} from '@child-gps-tracker/core';
import * as v from 'valibot';
import {requireRole} from '../access';
import {notify} from '../database/notices';
import {IdParams, type Api} from '../http/api';
import type {Services} from '../services';
import {readAlerts} from './read';
import {acknowledge} from './write';

export const Revision = field.integerBetween({
  min: 0,
  max: Number.MAX_SAFE_INTEGER,
});

const AlertQuery = field.object({
  trackerId: v.optional(field.uuid),
  before: v.optional(field.uuid),
  pinned: v.optional(
    v.pipe(
      v.picklist(['true', 'false'], 'must be true or false'),
      v.transform(word => word === 'true'),
    ),
  ),
  changedAfter: v.optional(Revision),
  limit: v.optional(field.integerBetween({min: 1, max: 1000}), 100),
});

export function alertRoutes(app: Api, {db}: Services): void {
  app.get(
    '/alerts',
    {schema: {summary: 'Alerts, newest first', querystring: AlertQuery}},
    request =>
      request.asUser(async scope => {
        if (request.query.trackerId) {
          await requireRole(scope, request.query.trackerId, 'viewer');
        }
        return readAlerts(scope, request.query);
      }),
  );

  app.post(
    '/alerts/:id/ack',
    {schema: {summary: 'Acknowledge an SOS', params: IdParams}},
    request => request.asUser(scope => acknowledge(scope, request.params.id)),
  );

  app.post(
    '/alerts/test',
    {schema: {summary: "Send a test event to this session's streams"}},
    async ({session}, reply) => {
      const id = randomUUID();
      await notify(db, [
        {kind: 'test', id, userId: session.userId, sessionId: session.id},
      ]);
      reply.code(202);
      return {id};
    },
  );
}
