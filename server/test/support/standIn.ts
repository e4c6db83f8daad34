import {subscribe, unsubscribe} from 'node:diagnostics_channel';
import {readReport} from '@child-gps-tracker/core';
import {startServer} from '../../src/server';
import {readSettings} from '../../src/settings';
import {clientOf} from './client';
import {newPlace} from './place';

/** The spec's stand-in signs anyone in. Only test code can hand this to a server. */
export const anyPassword = {hash: async () => '', verify: async () => true};

/** A clock that stands still until it is moved. */
export function stoppedClock(start) {
  let now = new Date(start).getTime();
  return Object.assign(() => now, {
    advance: ms => (now += ms),
    set: time => (now = new Date(time).getTime()),
  });
}

/**
 * The real server in this process, on an in-memory database. Given a `place`,
 * it keeps its data there instead, so that it can be started again.
 */
export async function startStandIn({
  env,
  place,
  clock = Date.now,
  passwords,
} = {}) {
  const home = place ?? (await newPlace());
  const server = await startServer(readSettings({...home.env, ...env}), {
    clock,
    passwords,
    inMemory: !place,
  });
  return {
    ...server,
    ...clientOf(server.url, clock),
    env: home.env,
    ingest: point =>
      server.services.ingest.submit({
        report: readReport(point),
        arrivedAt: clock(),
      }),
    async close() {
      await server.close();
      if (!place) {
        await home.remove();
      }
    },
  };
}

/** Hands `prepare` the stand-in's Fastify instance before any route is added. */
export async function startPreparedStandIn(prepare, options?) {
  const onCreated = ({fastify}) => prepare(fastify);
  subscribe('fastify.initialization', onCreated);
  try {
    return await startStandIn(options);
  } finally {
    unsubscribe('fastify.initialization', onCreated);
  }
}

export const FIXED_USER = {email: 'parent@example.org', displayName: 'Parent'};

/** The stand-in as the spec words it: any email and password give one fixed user. */
export async function startOpenStandIn(options?) {
  const standIn = await startPreparedStandIn(
    app =>
      app.addHook('preHandler', async request => {
        if (request.routeOptions.url === '/auth/signin') {
          request.body.email = FIXED_USER.email;
        }
      }),
    {...options, passwords: anyPassword},
  );
  await standIn.signUp(FIXED_USER);
  return standIn;
}
