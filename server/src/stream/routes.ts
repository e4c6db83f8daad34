import type {OutgoingHttpHeaders} from 'node:http';
import {field} from '@child-gps-tracker/core';
import * as v from 'valibot';
import {latestRevision} from '../alerts/read';
import {Revision} from '../alerts/routes';
import {ApiError, badInput} from '../errors';
import type {Api} from '../http/api';
import type {Services} from '../services';
import {Stream} from './stream';

const StreamQuery = field.object({
  only: v.optional(v.literal('alerts', 'must be alerts')),
});

function cursorFrom(header: unknown): number {
  const read = v.safeParse(Revision, header);
  if (!read.success) {
    throw badInput(
      'Last-Event-ID',
      "must be the id of one of this stream's events",
    );
  }
  return read.output;
}

export function streamRoutes(app: Api, {db, hub, clock}: Services): void {
  app.get(
    '/trackers/stream',
    {
      schema: {
        summary: 'Live trackers and alerts, as server-sent events',
        querystring: StreamQuery,
      },
    },
    async (request, reply) => {
      const lastEventId = request.headers['last-event-id'];
      // Fixed before the answer begins, so that any alert raised after that is sent.
      // A cursor from the future, as after a failover, would hide new alerts.
      const cursor = Math.min(
        lastEventId ? cursorFrom(lastEventId) : Infinity,
        await latestRevision(db),
      );
      if (!hub.isListening) {
        throw new ApiError(
          'unavailable',
          'Live updates are not available. Try again shortly.',
        );
      }
      const {raw} = reply.hijack();
      const alertsOnly = request.query.only === 'alerts';
      const stream = new Stream(
        raw,
        {session: request.session, cursor, alertsOnly},
        clock(),
      );
      // The headers leave with the first event, when the stream follows its trackers.
      raw.writeHead(200, {
        ...(reply.getHeaders() as OutgoingHttpHeaders),
        'content-type': 'text/event-stream; charset=utf-8',
        'cache-control': 'no-store, no-transform',
        'x-accel-buffering': 'no',
        connection: 'close',
      });
      if (stream.isOpen) {
        raw.on('close', () => hub.close(stream));
        hub.open(stream);
      }
    },
  );
}
