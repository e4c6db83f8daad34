import {
  nextTimerAt,
  upcomingStretches,
  type Geofence,
  type WatchedGeofence,
} from '@child-gps-tracker/core';
import {sql} from 'kysely';
import type {Db, Row} from '../database/schema';
import {toDate, toMs, toText} from '../database/times';

type GeofenceRow = Row<'geofence'>;

/** Each tracker's geofences, oldest first. */
export async function readGeofenceRows(db: Db, trackerIds: string[]) {
  const rows = await db
    .selectFrom('geofence')
    .selectAll()
    .where('trackerId', '=', sql<string>`any(${trackerIds}::uuid[])`)
    .orderBy('ordinal')
    .execute();
  const byTracker = new Map(trackerIds.map(id => [id, [] as GeofenceRow[]]));
  rows.forEach(row => byTracker.get(row.trackerId)?.push(row));
  return (trackerId: string) => byTracker.get(trackerId) ?? [];
}

const settingsOf = (row: GeofenceRow) => ({
  name: row.name,
  centerLat: row.centerLat,
  centerLng: row.centerLng,
  radiusM: row.radiusM,
  onEnter: row.onEnter,
  onExit: row.onExit,
  enabled: row.enabled,
  alwaysOn: row.alwaysOn,
  ringEveryCrossing: row.ringEveryCrossing,
  pausedUntil: toMs(row.pausedUntil),
  windows: row.windows,
});

export const toWatched = (row: GeofenceRow): WatchedGeofence => ({
  id: row.id,
  settings: settingsOf(row),
  watch: {
    lastState: row.lastState,
    stateSince: toMs(row.stateSince),
    heldSince: toMs(row.heldSince),
    ringing: row.ringing,
  },
  deadlineAt: toMs(row.deadlineAt),
});

/** The columns that the rules change. */
export const watchColumns = (geofence: WatchedGeofence) => ({
  lastState: geofence.watch.lastState,
  stateSince: toDate(geofence.watch.stateSince),
  heldSince: toDate(geofence.watch.heldSince),
  ringing: JSON.stringify(geofence.watch.ringing),
  deadlineAt: toDate(geofence.deadlineAt),
  timerAt: toDate(nextTimerAt(geofence)),
});

/** `lastFixAt` must not have been read later than the row. */
export function toGeofence(
  row: GeofenceRow,
  lastFixAt: Date | null,
  now: number,
): Geofence {
  const settings = settingsOf(row);
  const {lastState, stateSince} = row;
  // A point may have changed the state since `lastFixAt` was read.
  const latest =
    stateSince && (!lastFixAt || stateSince > lastFixAt)
      ? stateSince
      : lastFixAt;
  const decidedAt = lastState === 'unknown' ? null : (row.heldSince ?? latest);
  return {
    id: row.id,
    trackerId: row.trackerId,
    ...settings,
    pausedUntil: toText(row.pausedUntil),
    lastState,
    stateSince: toText(stateSince),
    decidedAt: toText(decidedAt),
    stretches: upcomingStretches(settings, now, toMs(decidedAt)),
  };
}
