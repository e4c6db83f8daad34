import {DAY_MS, SECOND_MS, toTimestamp} from '@child-gps-tracker/core';
import {sql, type RawBuilder} from 'kysely';
import {appliedMigration} from '../database/migrate';
import type {Db} from '../database/schema';
import {
  FORMAT,
  FORMAT_VERSION,
  type Header,
  type Page,
  type Trailer,
} from './format';
import {PAGE_ROWS, pagesOf, type takeSnapshot} from './snapshot';

type Snapshot = Awaited<ReturnType<typeof takeSnapshot>>;

/** One tracker's rows of a big table, read along an index with no transaction. */
type History = {
  table: string;
  key: RawBuilder<unknown>;
  beforeFirst: string;
  filter: RawBuilder<unknown>;
  days: RawBuilder<unknown>;
};

const POSITIONS: History = {
  table: 'position',
  key: sql`recorded_at`,
  beforeFirst: '-infinity',
  filter: sql`true`,
  days: sql`array_agg(distinct
    floor(date_part('epoch', key) / ${sql.lit(DAY_MS / SECOND_MS)})::integer)`,
};

/** A later alert would be raised again, from the snapshot's geofence states. */
const alertsUpTo = (revision: number): History => ({
  table: 'alert',
  key: sql`sequence`,
  beforeFirst: '0',
  filter: sql`sequence <= ${revision}`,
  days: sql`null`,
});

async function* historyOf(db: Db, trackerId: string, history: History) {
  const {table, key, filter} = history;
  for (let after: string | null = history.beforeFirst; after !== null;) {
    type Found = {rows: string[] | null; last: string; days: number[] | null};
    const {
      rows: [found],
    }: {rows: Found[]} = await sql<Found>`
      select json_agg(value) as rows, max(key)::text as last, ${history.days} as days
      from (
        select source::text as value, ${key} as key from ${sql.id(table)} as source
        where tracker_id = ${trackerId} and ${key} > ${after} and ${filter}
        order by ${key} limit ${sql.lit(PAGE_ROWS)}
      ) as page`.execute(db);
    if (found?.rows) {
      yield {table, rows: found.rows, days: found.days ?? undefined};
    }
    after = found?.rows?.length === PAGE_ROWS ? found.last : null;
  }
}

async function* allPages(db: Db, snapshot: Snapshot, onTracker: () => void) {
  for (const {table, cursor} of snapshot.tables) {
    for await (const rows of pagesOf(db, cursor)) {
      yield {table, rows};
    }
  }
  // Only the snapshot's trackers, so that no row lacks its parent.
  for await (const trackerIds of pagesOf(db, snapshot.trackerIds)) {
    for (const trackerId of trackerIds) {
      yield* historyOf(db, trackerId, alertsUpTo(snapshot.alertRevision));
      yield* historyOf(db, trackerId, POSITIONS);
      onTracker();
    }
  }
}

/** The lines of a backup. `connection` is the one that took the snapshot. */
export async function* dump(
  connection: Db,
  snapshot: Snapshot,
  onTracker: () => void,
): AsyncGenerator<Header | Page | Trailer> {
  yield {
    format: FORMAT,
    version: FORMAT_VERSION,
    migration: (await appliedMigration(connection)) ?? '',
    createdAt: toTimestamp(Date.now()),
  };
  let rowCount = 0;
  for await (const page of allPages(connection, snapshot, onTracker)) {
    rowCount += page.rows.length;
    yield page;
  }
  const {rows} = await sql<{revision: number}>`
    select last_value as revision from alert_revision`.execute(connection);
  yield {rowCount, revision: rows[0]?.revision ?? 0};
}
