import {DAY_MS} from '@child-gps-tracker/core';
import {sql} from 'kysely';
import type {Db} from '../database/schema';
import {dayOf, dayTable, storedDays} from './days';

/** Drops each day that lies wholly before `cutoff`. Reads hide the rest. */
export async function dropPositionsBefore(
  owner: Db,
  cutoff: number,
): Promise<void> {
  for (const day of await storedDays(owner)) {
    if (day < dayOf(cutoff)) {
      await owner.transaction().execute(async db => {
        // Points queue up behind a waiting drop, so it gives up until next time.
        await sql`set local lock_timeout = '500ms'`.execute(db);
        await sql`drop table if exists ${dayTable(day)}`.execute(db);
      });
    }
  }
}

/** Deletes removed trackers' positions, a day at a time. Safe to break off. */
export async function purgeRemovedTrackers(db: Db): Promise<void> {
  for (const {trackerId} of await db
    .selectFrom('removedTracker')
    .selectAll()
    .execute()) {
    for (const day of await storedDays(db)) {
      await sql`delete from position where tracker_id = ${trackerId}
        and recorded_at >= ${new Date(day * DAY_MS)}
        and recorded_at < ${new Date((day + 1) * DAY_MS)}`.execute(db);
    }
    await db
      .deleteFrom('removedTracker')
      .where('trackerId', '=', trackerId)
      .execute();
  }
}
