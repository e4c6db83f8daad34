import {
  DAY_MS,
  field,
  HOUR_MS,
  instant,
  MAX_HISTORY_RANGE_MS,
  RETENTION_MS,
} from '@child-gps-tracker/core';
import * as v from 'valibot';
import {requireRole} from '../access';
import {badInput} from '../errors';
import {IdParams, type Api} from '../http/api';
import {readHistoryJson} from './history';

// An unescaped "+02:00" arrives in a query as " 02:00".
const queryTime = v.pipe(
  field.text,
  v.transform((text): string | number =>
    text.replace(/(:\d\d(?:\.\d+)?) (\d\d(?::?\d\d)?)$/, '$1+$2'),
  ),
  instant,
);

const RangeQuery = field.object({
  from: v.optional(queryTime),
  to: v.optional(queryTime),
});

export function positionRoutes(app: Api): void {
  app.get(
    '/trackers/:id/positions',
    {
      schema: {
        summary: 'Route history, oldest first',
        params: IdParams,
        querystring: RangeQuery,
      },
    },
    (request, reply) =>
      request.asUser(async scope => {
        const {id} = request.params;
        await requireRole(scope, id, 'viewer');
        const {to = scope.now + 1, from = to - DAY_MS} = request.query;
        if (to < from) {
          throw badInput('to', 'must not be before from');
        }
        if (to - from > MAX_HISTORY_RANGE_MS) {
          throw badInput(
            'to',
            `must be at most ${MAX_HISTORY_RANGE_MS / HOUR_MS} hours after from`,
          );
        }
        reply.type('application/json; charset=utf-8');
        return readHistoryJson(scope.db, id, {
          from: Math.max(from, scope.now - RETENTION_MS),
          to,
        });
      }),
  );
}
