import type {Socket} from 'node:net';
import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPool,
} from 'kysely';
import pg from 'pg';
import type {Db} from './schema';

/** How to reach a database, be it PostgreSQL or the embedded one. */
export type Address = pg.ClientConfig;

const types = new pg.TypeOverrides();
// Counts and revisions stay far below 2^53.
types.setTypeParser(pg.types.builtins.INT8, Number);

export const clientConfig = (address: Address): pg.ClientConfig => ({
  types,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  connectionTimeoutMillis: 10_000,
  // A frozen process must not keep its trackers locked against the others.
  idle_in_transaction_session_timeout: 10_000,
  ...address,
});

/**
 * A database that has frozen, or been cut off, closes no connection. The
 * driver's own timeout would hand the connection on with its transaction open.
 */
function hangUpOnSilence(pool: pg.Pool, patienceMs: number) {
  const socketOf = (client: pg.PoolClient) =>
    (client as unknown as pg.Client).connection.stream as Socket;
  pool
    .on('connect', client => {
      const socket = socketOf(client);
      socket.on('timeout', () => socket.destroy());
    })
    .on('acquire', client => socketOf(client).setTimeout(patienceMs))
    .on('release', (_error, client) => socketOf(client).setTimeout(0));
}

/** Without `patienceMs`, a statement may take as long as it needs. */
export function openPool(
  address: Address,
  connections: number,
  {patienceMs, pipeline}: {patienceMs?: number; pipeline?: boolean} = {},
): pg.Pool {
  const pool = new pg.Pool({
    ...clientConfig(address),
    max: connections,
    pipeline,
  });
  // A lost connection fails its query and leaves the pool. Unheard, the same
  // event would also end the process.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));
  if (patienceMs) {
    hangUpOnSilence(pool, patienceMs);
  }
  return pool;
}

export const dbOver = (pool: PostgresPool): Db =>
  new Kysely({
    dialect: new PostgresDialect({pool}),
    plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
  });

export const connect = (address: Address, connections: number) =>
  dbOver(openPool(address, connections));

/** Connection, resources, shutdown, I/O, deadlock, a read-only standby, no access. */
const OUTAGE_CODES = /^(08|53|57|58|40|25006|25P03|55P03|28|3D|XX)/;

/** Resources, I/O, a read-only standby: the database answers, but takes nothing in. */
export const isUnwritable = (error: unknown) =>
  error instanceof pg.DatabaseError &&
  /^(53[124]|58|25006|XX)/.test(error.code ?? '');

/** True if trying again later may work: the fault is not the request's. */
export function isOutage(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return OUTAGE_CODES.test(error.code ?? '');
  }
  // The driver gives no code for a connection that was lost or timed out.
  return (
    error instanceof AggregateError ||
    (error instanceof Error &&
      ('syscall' in error ||
        /connection|timeout exceeded/i.test(error.message)))
  );
}
