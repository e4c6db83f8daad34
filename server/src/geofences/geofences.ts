import {randomUUID} from 'node:crypto';
import {
  deadlineAfterEdit,
  GeofenceSchema,
  isTimeZone,
  MAX_GEOFENCES,
  NEW_WATCH,
  nextDeadline,
  watchAfterEdit,
  type Geofence,
  type GeofenceChange,
  type GeofenceSettings,
  type WatchedGeofence,
} from '@child-gps-tracker/core';
import * as v from 'valibot';
import {lockForEdit, type UserScope} from '../access';
import {toDate, toMs} from '../database/times';
import {ApiError, badInput, notFound} from '../errors';
import {toGeofence, toWatched, watchColumns} from './rows';

export function checkZones({windows}: GeofenceSettings): void {
  const index = windows.findIndex(({timeZone}) => !isTimeZone(timeZone));
  if (index >= 0) {
    throw badInput(
      `windows.${index}.timeZone`,
      'must be a time zone such as Europe/Berlin',
    );
  }
}

const columnsOf = (geofence: WatchedGeofence, windowIds: string[] = []) => ({
  ...geofence.settings,
  ...watchColumns(geofence),
  pausedUntil: toDate(geofence.settings.pausedUntil),
  windows: JSON.stringify(
    geofence.settings.windows.map((window, i) => ({
      ...window,
      id: windowIds[i] ?? randomUUID(),
      geofenceId: geofence.id,
    })),
  ),
});

const readRow = ({db}: UserScope, id: string) =>
  db
    .selectFrom('geofence')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('geofence'));

export async function createGeofence(
  scope: UserScope,
  trackerId: string,
  settings: GeofenceSettings,
): Promise<Geofence> {
  const {db, now} = scope;
  const {lastFixAt} = await lockForEdit(scope, trackerId);
  checkZones(settings);
  const others = await db
    .selectFrom('geofence')
    .select('id')
    .where('trackerId', '=', trackerId)
    .execute();
  if (others.length >= MAX_GEOFENCES) {
    throw new ApiError(
      'limit_reached',
      `A tracker can have at most ${MAX_GEOFENCES} geofences.`,
    );
  }
  const id = randomUUID();
  const deadlineAt = nextDeadline(settings, now)?.at ?? null;
  const row = await db
    .insertInto('geofence')
    .values({
      id,
      trackerId,
      ...columnsOf({id, settings, watch: NEW_WATCH, deadlineAt}),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return toGeofence(row, lastFixAt, now);
}

export async function changeGeofence(
  scope: UserScope,
  id: string,
  change: GeofenceChange,
): Promise<Geofence> {
  const {db, now} = scope;
  const {lastFixAt} = await lockForEdit(
    scope,
    (await readRow(scope, id)).trackerId,
  );
  // Read again under the lock: a point may have changed its state meanwhile.
  const row = await readRow(scope, id);
  const before = toWatched(row);
  const settings = v.parse(GeofenceSchema, {...before.settings, ...change});
  checkZones(settings);
  const after = {
    id,
    settings,
    watch: watchAfterEdit(before.settings, settings, before.watch, {
      now,
      lastFixAt: toMs(lastFixAt),
    }),
    deadlineAt: deadlineAfterEdit(before, settings, now),
  };
  const saved = await db
    .updateTable('geofence')
    .set(
      columnsOf(
        after,
        change.windows ? [] : row.windows.map(window => window.id),
      ),
    )
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return toGeofence(saved, lastFixAt, now);
}

export async function deleteGeofence(
  scope: UserScope,
  id: string,
): Promise<void> {
  await lockForEdit(scope, (await readRow(scope, id)).trackerId);
  await scope.db.deleteFrom('geofence').where('id', '=', id).execute();
}
