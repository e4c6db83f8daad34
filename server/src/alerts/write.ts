import type {Alert, LateRing, RaisedAlert} from '@child-gps-tracker/core';
import {sql} from 'kysely';
import type {UserScope} from '../access';
import type {Write} from '../database/pipelined';
import type {Db} from '../database/schema';
import {toDate} from '../database/times';
import {ApiError} from '../errors';
import {readAlert} from './read';

const DELETE_AT_ONCE = 1000;

export type TrackerAlert = RaisedAlert & {trackerId: string; createdAt: number};

/** Numbers them in the order given. */
export function insertAlerts(alerts: TrackerAlert[]): Write {
  const rows = alerts.map(({fix, geofence, ...alert}) => ({
    id: alert.id,
    tracker_id: alert.trackerId,
    type: alert.type,
    geofence_id: geofence?.id,
    geofence_name: geofence?.name,
    circle: geofence?.circle,
    absence: alert.absence,
    lat: fix?.lat,
    lng: fix?.lng,
    position_at: toDate(fix?.at ?? null),
    value: alert.value,
    occurred_at: toDate(alert.occurredAt),
    rung_at: toDate(alert.rungAt),
    created_at: toDate(alert.createdAt),
  }));
  return sql`insert into alert
    select * from json_populate_recordset(null::alert, ${JSON.stringify(rows)})`;
}

export const ringAlerts = (lateRings: LateRing[]): Write =>
  sql`update alert set rung_at = to_timestamp(ring."rungAt" / 1000)
    from json_to_recordset(${JSON.stringify(lateRings)}) as ring("alertId" uuid, "rungAt" float8)
    where alert.id = ring."alertId"`;

/** The first acknowledgement stands; later ones get it back unchanged. */
export async function acknowledge(
  scope: UserScope,
  id: string,
): Promise<Alert> {
  const {db, userId, now} = scope;
  if ((await readAlert(scope, id)).type !== 'sos') {
    throw new ApiError('bad_input', 'Only an SOS alert can be acknowledged.');
  }
  await db
    .updateTable('alert')
    .set({
      acknowledgedBy: userId,
      acknowledgedByName: db
        .selectFrom('account')
        .select('displayName')
        .where('id', '=', userId),
      acknowledgedAt: new Date(now),
    })
    .where('id', '=', id)
    .where('acknowledgedAt', 'is', null)
    .execute();
  return readAlert(scope, id);
}

/** In small bites, so that arriving points get their turn in between. */
export async function deleteAlertsBefore(
  db: Db,
  cutoff: number,
): Promise<void> {
  const old = db
    .selectFrom('alert')
    .select('id')
    .where('createdAt', '<', new Date(cutoff))
    .limit(DELETE_AT_ONCE);
  for (let deleted = DELETE_AT_ONCE; deleted === DELETE_AT_ONCE;) {
    const result = await db
      .deleteFrom('alert')
      .where('id', 'in', old)
      .executeTakeFirst();
    deleted = Number(result.numDeletedRows);
  }
}
