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
import {logFault} from '../log';
import {historyStream, readInSlices} from './history';
import type {Range} from './read';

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

function rangeOf(query: v.InferOutput<typeof RangeQuery>, now: number): Range {
  const {to = now + 1, from = to - DAY_MS} = query;
  if (to < from) {
    throw badInput('to', 'must not be before from');
  }
  if (to - from > MAX_HISTORY_RANGE_MS) {
    throw badInput(
      'to',
      `must be at most ${MAX_HISTORY_RANGE_MS / HOUR_MS} hours after from`,
    );
  }
  return {from: Math.max(from, now - RETENTION_MS), to};
}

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
    (request, reply) => {
      const {id} = request.params;
      const history = historyStream(onSlice =>
        request.asUser(async scope => {
          await requireRole(scope, id, 'viewer');
          const range = rangeOf(request.query, scope.now);
          await readInSlices(scope.db, id, range, onSlice);
        }),
      );
      history.on('error', error => {
        // Until then, the error handler answers it and logs it.
        if (reply.raw.headersSent) {
          logFault('sending history', error);
        }
      });
      return reply.type('application/json; charset=utf-8').send(history);
    },
  );
}
