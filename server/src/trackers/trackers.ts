import {
  thresholdsAfterEdit,
  type AlertSetting,
  type AlertSettingChange,
  type Thresholds,
  type Tracker,
  type TrackerChange,
  type TrackerClaim,
} from '@child-gps-tracker/core';
import {sql} from 'kysely';
import {lockForEdit, type UserScope} from '../access';
import {notify, trackerNotices} from '../database/notices';
import {ApiError, notFound} from '../errors';
import {readTracker} from './read';

const FIRST_THRESHOLDS: Thresholds = {
  speedEnabled: false,
  speedLimitKmh: 80,
  speedArmed: true,
  slowPoints: 0,
  batteryEnabled: false,
  batteryThreshold: 20,
  batteryArmed: true,
};

export async function claimTracker(
  scope: UserScope,
  {deviceId, childName, color}: TrackerClaim,
): Promise<Tracker> {
  const {rows} = await sql<{
    id: string | null;
  }>`select claim_tracker(${deviceId}, ${childName},
    ${color}, ${JSON.stringify(FIRST_THRESHOLDS)}, ${new Date(scope.now)}) as id`.execute(
    scope.db,
  );
  const id = rows[0]?.id;
  if (!id) {
    throw new ApiError(
      'already_owned',
      'Already owned — ask the owner to share it.',
      'deviceId',
    );
  }
  return readTracker(scope, id);
}

export async function changeTracker(
  scope: UserScope,
  id: string,
  change: TrackerChange,
): Promise<Tracker> {
  const {childName, color} = await lockForEdit(scope, id);
  await scope.db
    .updateTable('tracker')
    .set({childName, color, ...change})
    .where('id', '=', id)
    .execute();
  await notify(scope.db, trackerNotices([id]));
  return readTracker(scope, id);
}

/** Its positions are out of everyone's reach at once; `purgeRemovedTrackers` deletes them. */
export async function removeTracker(
  scope: UserScope,
  id: string,
): Promise<void> {
  await lockForEdit(scope, id);
  await scope.db.deleteFrom('tracker').where('id', '=', id).execute();
}

const toAlertSetting = (
  trackerId: string,
  thresholds: Thresholds,
): AlertSetting => ({
  trackerId,
  speedEnabled: thresholds.speedEnabled,
  speedLimitKmh: thresholds.speedLimitKmh,
  speedArmed: thresholds.speedArmed,
  batteryEnabled: thresholds.batteryEnabled,
  batteryThreshold: thresholds.batteryThreshold,
  batteryArmed: thresholds.batteryArmed,
});

export async function readAlertSetting(
  {db}: UserScope,
  id: string,
): Promise<AlertSetting> {
  const {thresholds} = await db
    .selectFrom('tracker')
    .select('thresholds')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('tracker'));
  return toAlertSetting(id, thresholds);
}

export async function changeAlertSetting(
  scope: UserScope,
  id: string,
  change: AlertSettingChange,
): Promise<AlertSetting> {
  const thresholds = thresholdsAfterEdit(
    (await lockForEdit(scope, id)).thresholds,
    change,
  );
  await scope.db
    .updateTable('tracker')
    .set({thresholds: JSON.stringify(thresholds)})
    .where('id', '=', id)
    .execute();
  return toAlertSetting(id, thresholds);
}
