import {randomBytes} from 'node:crypto';
import {sql, type RawBuilder} from 'kysely';
import {latestRevision} from '../alerts/read';
import type {Db} from '../database/schema';
import {TABLES} from './format';

/** On the embedded database, an arriving point waits for one page at most. */
export const PAGE_ROWS = 500;

/** The rest grow with time, and would take too long to copy in one transaction. */
const SMALL_TABLES = TABLES.filter(
  table => table !== 'alert' && table !== 'position',
);

/** A held cursor keeps a copy of its rows, on disk if need be, past the commit. */
async function hold(db: Db, query: RawBuilder<unknown>) {
  const name = sql.raw(`backup_${randomBytes(8).toString('hex')}`);
  await sql`declare ${name} no scroll cursor with hold for ${query}`.execute(
    db,
  );
  return name;
}

/** Reads a cursor of the snapshot to its end. */
export async function* pagesOf(connection: Db, cursor: RawBuilder<unknown>) {
  for (;;) {
    const {rows} = await sql<{value: string}>`
      fetch ${sql.lit(PAGE_ROWS)} from ${cursor}`.execute(connection);
    if (rows.length === 0) {
      return;
    }
    yield rows.map(({value}) => value);
  }
}

/**
 * Fixes the small tables as of one moment, in one short transaction. The cursors
 * last until the connection closes.
 */
export const takeSnapshot = (connection: Db) =>
  connection
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async db => {
      const tables = [];
      for (const table of SMALL_TABLES) {
        const rows = sql`select source as value from ${sql.id(table)} as source`;
        tables.push({table, cursor: await hold(db, rows)});
      }
      const {trackerCount} = await db
        .selectFrom('tracker')
        .select(({fn}) => fn.countAll<number>().as('trackerCount'))
        .executeTakeFirstOrThrow();
      return {
        tables,
        trackerCount,
        trackerIds: await hold(db, sql`select id as value from tracker`),
        alertRevision: await latestRevision(db),
      };
    });
