import type {AddressInfo} from 'node:net';
import {HOUR_MS, SECOND_MS} from '@child-gps-tracker/core';
import {argon2Passwords, type Passwords} from './accounts/passwords';
import {noteUse} from './accounts/sessions';
import {dbOver, openPool} from './database/connect';
import {listen} from './database/notices';
import {openDatabase} from './database/open';
import {CommandError} from './errors';
import {buildApp} from './http/app';
import {IngestQueue} from './ingest/queue';
import {Recorder} from './ingest/recorder';
import type {Clock, Services} from './services';
import type {Settings} from './settings';
import {Hub} from './stream/hub';
import {raiseTimedAlerts} from './timers/alerts';
import {repeat} from './timers/repeat';
import {deleteExpired} from './timers/retention';

/** What tests replace. No setting reaches any of it. */
export type Parts = {clock?: Clock; passwords?: Passwords; inMemory?: boolean};

const CLOSE_PATIENCE_MS = 5000;
const DATABASE_PATIENCE_MS = 20_000;

export function urlOf({host, port}: Pick<Settings, 'host' | 'port'>): string {
  const reachable = ['0.0.0.0', '::'].includes(host) ? '127.0.0.1' : host;
  return `http://${reachable.includes(':') ? `[${reachable}]` : reachable}:${port}`;
}

export async function startServer(
  settings: Settings,
  {clock = Date.now, passwords = argon2Passwords, inMemory}: Parts = {},
) {
  const database = await openDatabase(settings, {inMemory});
  const {db, address} = database;
  // Connections of their own, so that busy readers cannot keep an SOS waiting.
  const alertsPool = openPool(address, 3, {
    patienceMs: DATABASE_PATIENCE_MS,
    pipeline: true,
  });
  const alertsDb = dbOver(alertsPool);
  const recorder = new Recorder(alertsPool);
  const hub = new Hub({db: alertsDb, clock});
  const ingest = new IngestQueue(recorder, clock);
  const services: Services = {settings, db, clock, passwords, ingest, hub};
  const closeDatabase = async () => {
    await alertsPool.end();
    await database.close();
  };
  const app = await buildApp(services).catch(async error => {
    await closeDatabase();
    throw error;
  });
  const stopListening = await listen(address, hub);

  const jobs = {
    streams: () => hub.tick(),
    alerts: () => raiseTimedAlerts(alertsDb, recorder, clock()),
    async retention() {
      // A phone in the background may hold one stream, and ask for nothing else.
      await noteUse(db, hub.sessionIds, clock());
      await deleteExpired(db, clock());
    },
  };
  const timers = [
    repeat('stream timers', 100, jobs.streams),
    repeat('timed alerts', SECOND_MS, jobs.alerts),
    repeat('retention', HOUR_MS, jobs.retention),
  ];

  async function close() {
    // This ends the open streams, which Fastify would wait on for ever.
    stopListening();
    const patience = setTimeout(
      () => app.server.closeAllConnections(),
      CLOSE_PATIENCE_MS,
    );
    await Promise.all([app.close(), ...timers.map(stop => stop())]);
    clearTimeout(patience);
    await closeDatabase();
  }

  try {
    await app.listen({host: settings.host, port: settings.port, backlog: 4096});
  } catch (error) {
    await close();
    throw new CommandError(
      `Cannot listen on ${urlOf(settings)}: ${(error as Error).message}. Check HOST and PORT.`,
    );
  }
  const {port} = app.server.address() as AddressInfo;
  return {url: urlOf({...settings, port}), app, services, jobs, close};
}

export type Server = Awaited<ReturnType<typeof startServer>>;
