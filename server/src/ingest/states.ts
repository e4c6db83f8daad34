import type {TrackerState} from '@child-gps-tracker/core';
import {sql} from 'kysely';
import {LRUCache} from 'lru-cache';
import type {Db, Row} from '../database/schema';
import {toMs} from '../database/times';
import {readGeofenceRows, toWatched} from '../geofences/rows';

export type StoredState = {
  id: string;
  deviceId: string;
  revision: number;
  state: TrackerState;
};

const MAX_CACHED_TRACKERS = 50_000;

const toState = (
  row: Row<'tracker'>,
  geofences: Row<'geofence'>[],
): TrackerState => ({
  lastFix:
    row.lastFixAt && row.lastLat !== null && row.lastLng !== null
      ? {
          lat: row.lastLat,
          lng: row.lastLng,
          accuracyM: row.lastAccuracyM,
          at: row.lastFixAt.getTime(),
        }
      : null,
  lastSpeedKmh: row.lastSpeedKmh,
  lastBattery: row.lastBattery,
  clockFault: row.clockFault,
  offlineArmed: row.offlineArmed,
  ownedSince: toMs(row.ownedSince),
  thresholds: row.thresholds,
  geofences: geofences.map(toWatched),
});

/**
 * What the rules know of each tracker. A cached copy is used only if the locked
 * row still has its revision, so edits and other processes are never missed.
 */
export class TrackerStates {
  private readonly cache = new LRUCache<string, StoredState>({
    max: MAX_CACHED_TRACKERS,
  });

  /** Locks in a fixed order, so that two batches cannot deadlock. */
  async lock(db: Db, deviceIds: string[]): Promise<StoredState[]> {
    const {rows} = await sql<{locked: [string, number][] | null}>`
      select json_agg(json_build_array(id, revision)) as locked from (
        select id, revision from tracker
        where device_id = any(${`{${deviceIds.join()}}`}::text[])
        order by id for no key update
      ) as tracker`.execute(db);
    const states: StoredState[] = [];
    const outdated: string[] = [];
    for (const [id, revision] of rows[0]?.locked ?? []) {
      const cached = this.cache.get(id);
      if (cached?.revision === revision) {
        states.push(cached);
      } else {
        outdated.push(id);
      }
    }
    return outdated.length > 0
      ? [...states, ...(await this.load(db, outdated))]
      : states;
  }

  /** Only after the commit: until then the revision may go to someone else. */
  remember(states: StoredState[]): void {
    states.forEach(stored => this.cache.set(stored.id, stored));
  }

  private async load(db: Db, ids: string[]): Promise<StoredState[]> {
    const rows = await db
      .selectFrom('tracker')
      .selectAll()
      .where('id', '=', sql<string>`any(${ids}::uuid[])`)
      .execute();
    const geofencesOf = await readGeofenceRows(db, ids);
    return rows.map(row => ({
      id: row.id,
      deviceId: row.deviceId,
      revision: row.revision,
      state: toState(row, geofencesOf(row.id)),
    }));
  }
}
