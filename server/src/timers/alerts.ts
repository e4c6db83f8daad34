import {OFFLINE_AFTER_MS} from '@child-gps-tracker/core';
import {isOutage} from '../database/connect';
import type {Db} from '../database/schema';
import type {Recorder} from '../ingest/recorder';
import {logFault} from '../log';

const TRACKERS_AT_ONCE = 100;

async function dueDevices(db: Db, now: number): Promise<string[]> {
  const rows = await db
    .selectFrom('tracker')
    .select('deviceId')
    .where('offlineArmed', '=', true)
    .where('lastFixAt', '<', new Date(now - OFFLINE_AFTER_MS))
    .union(
      db
        .selectFrom('geofence')
        .innerJoin('tracker', 'tracker.id', 'geofence.trackerId')
        .select('deviceId')
        .where('timerAt', '<=', new Date(now)),
    )
    .execute();
  return rows.map(({deviceId}) => deviceId);
}

/**
 * Raises what needs no incoming point. The due times are in the database, so
 * they outlive a restart, and any process may be the one to act on them.
 */
export async function raiseTimedAlerts(
  db: Db,
  recorder: Recorder,
  now: number,
): Promise<void> {
  const due = await dueDevices(db, now);
  for (let i = 0; i < due.length; i += TRACKERS_AT_ONCE) {
    const devices = due.slice(i, i + TRACKERS_AT_ONCE);
    try {
      await recorder.recordTime(devices, now);
    } catch (error) {
      if (isOutage(error)) {
        throw error;
      }
      // One tracker's fault must not silence the others.
      for (const device of devices) {
        await recorder
          .recordTime([device], now)
          .catch(fault => logFault('a timed alert', fault));
      }
    }
  }
}
