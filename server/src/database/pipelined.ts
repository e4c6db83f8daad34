import type {RawBuilder} from 'kysely';
import type pg from 'pg';
import {dbOver} from './connect';
import type {Db} from './schema';

export type Write = RawBuilder<unknown>;

const views = new WeakMap<pg.PoolClient, Db>();

/** Kysely on one connection, which it may use but not give back. */
function viewOf(client: pg.PoolClient): Db {
  const borrowed = {query: client.query.bind(client), release: () => {}};
  const db =
    views.get(client) ??
    dbOver({connect: async () => borrowed, end: async () => {}});
  views.set(client, db);
  return db;
}

/**
 * A transaction that does not wait between statements: `begin` travels with the
 * first read, and all the writes with `commit`. After a write that fails,
 * PostgreSQL skips the rest and takes `commit` as `rollback`.
 */
export async function readThenWrite<Plan extends {writes: Write[]}>(
  pool: pg.Pool,
  read: (db: Db) => Promise<Plan>,
): Promise<Plan> {
  const client = await pool.connect();
  const db = viewOf(client);
  try {
    const begun = client.query('begin');
    // Its failure is thrown below, once `read` has stopped using the connection.
    begun.catch(() => {});
    const plan = await read(db);
    await begun;
    await Promise.all([
      ...plan.writes
        .map(write => write.compile(db))
        .map(({sql, parameters}) => client.query(sql, [...parameters])),
      client.query('commit'),
    ]);
    return plan;
  } catch (error) {
    // A connection that was lost has rolled back already.
    await client.query('rollback').catch(() => {});
    throw error;
  } finally {
    client.release();
  }
}
