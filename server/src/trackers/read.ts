import {trackerStatus, type Tracker} from '@child-gps-tracker/core';
import {sql} from 'kysely';
import type {UserScope} from '../access';
import type {Db} from '../database/schema';
import {toText} from '../database/times';
import {notFound} from '../errors';
import {readGeofenceRows, toGeofence} from '../geofences/rows';

/** A tracker as one of its members sees it. */
export type MemberView = {userId: string; tracker: Tracker};

export async function readMemberViews(
  db: Db,
  {userId, trackerIds}: {userId?: string; trackerIds?: string[]},
  now: number,
): Promise<MemberView[]> {
  let query = db
    .selectFrom('trackerMember as member')
    .innerJoin('tracker', 'tracker.id', 'member.trackerId')
    .selectAll('tracker')
    .select(row => [
      'member.userId',
      'member.role',
      row
        .selectFrom('account')
        .select('displayName')
        .whereRef('account.id', '=', 'tracker.ownerId')
        .as('ownerName'),
    ])
    .orderBy('member.addedRevision');
  if (userId) {
    query = query.where('member.userId', '=', userId);
  }
  if (trackerIds) {
    query = query.where(
      'member.trackerId',
      '=',
      sql<string>`any(${trackerIds}::uuid[])`,
    );
  }
  const rows = await query.execute();
  // After the trackers, so that no state is dated by a fix that it has not seen.
  const geofencesOf = await readGeofenceRows(
    db,
    rows.map(({id}) => id),
  );
  return rows.map(row => ({
    userId: row.userId,
    tracker: {
      id: row.id,
      // Whoever knows the whole ID could claim the device once it is removed.
      deviceId: row.role === 'owner' ? row.deviceId : row.deviceId.slice(-4),
      ownerId: row.ownerId,
      ownerName: row.ownerName ?? '',
      role: row.role,
      childName: row.childName,
      color: row.color,
      lastLat: row.lastLat,
      lastLng: row.lastLng,
      lastAccuracyM: row.lastAccuracyM,
      lastSpeedKmh: row.lastSpeedKmh,
      lastBattery: row.lastBattery,
      lastFixAt: toText(row.lastFixAt),
      status: trackerStatus(toText(row.lastFixAt), now),
      clockFault: row.clockFault,
      geofences: geofencesOf(row.id).map(each =>
        toGeofence(each, row.lastFixAt, now),
      ),
      revision: row.revision,
      createdAt: row.createdAt.toISOString(),
    },
  }));
}

export const readTrackers = async (
  {db, userId, now}: UserScope,
  trackerIds?: string[],
) =>
  (await readMemberViews(db, {userId, trackerIds}, now)).map(
    ({tracker}) => tracker,
  );

export async function readTracker(
  scope: UserScope,
  id: string,
): Promise<Tracker> {
  const [tracker] = await readTrackers(scope, [id]);
  if (!tracker) {
    throw notFound('tracker');
  }
  return tracker;
}
