import {RETENTION_MS, type Alert} from '@child-gps-tracker/core';
import {sql} from 'kysely';
import type {UserScope} from '../access';
import type {Db, Row} from '../database/schema';
import {toText} from '../database/times';
import {notFound} from '../errors';

export type AlertQuery = {
  trackerId?: string;
  /** An alert's id: give only those raised before it. */
  before?: string;
  /** Give only unacknowledged SOS alerts. */
  pinned?: boolean;
  /** A revision: give what changed since, oldest change first. */
  changedAfter?: number;
  limit: number;
};

const toAlert = (row: Row<'alert'> & {childName: string}): Alert => ({
  id: row.id,
  trackerId: row.trackerId,
  childName: row.childName,
  type: row.type,
  geofenceId: row.geofenceId,
  geofenceName: row.geofenceName,
  circle: row.circle,
  absence: row.absence,
  lat: row.lat,
  lng: row.lng,
  positionAt: toText(row.positionAt),
  value: row.value,
  occurredAt: row.occurredAt.toISOString(),
  rungAt: toText(row.rungAt),
  createdAt: row.createdAt.toISOString(),
  acknowledgedBy: row.acknowledgedBy,
  acknowledgedByName: row.acknowledgedByName,
  acknowledgedAt: toText(row.acknowledgedAt),
  sequence: row.sequence,
  revision: row.revision,
});

const selectAlerts = (db: Db) =>
  db
    .selectFrom('alert')
    .innerJoin('tracker', 'tracker.id', 'alert.trackerId')
    .selectAll('alert')
    .select('tracker.childName');

export const readAlert = async ({db}: UserScope, id: string) =>
  toAlert(
    await selectAlerts(db)
      .where('alert.id', '=', id)
      .executeTakeFirstOrThrow(() => notFound('alert')),
  );

export async function readAlerts(
  scope: UserScope,
  query: AlertQuery,
): Promise<Alert[]> {
  const {trackerId, before, pinned, changedAfter, limit} = query;
  const beforeSequence = before && (await readAlert(scope, before)).sequence;
  const conditions = [
    sql`created_at >= ${new Date(scope.now - RETENTION_MS)}`,
    trackerId && sql`member.tracker_id = ${trackerId}`,
    beforeSequence && sql`sequence < ${beforeSequence}`,
    pinned && sql`type = 'sos' and acknowledged_at is null`,
    changedAfter !== undefined &&
      sql`revision > greatest(${changedAfter}, member.added_revision)`,
  ].filter(Boolean);
  const order = changedAfter === undefined ? sql`sequence desc` : sql`revision`;
  // A page from each tracker's index, so the cost does not grow with the Inbox.
  const {rows} = await sql<Row<'alert'> & {childName: string}>`
    select found.*, (select child_name from tracker where id = found.tracker_id)
    from (
      select page.* from tracker_member as member, lateral (
        select * from alert
        where tracker_id = member.tracker_id and ${sql.join(conditions, sql` and `)}
        order by ${order} limit ${limit}
      ) as page
      where member.user_id = ${scope.userId}
      order by ${order} limit ${limit}
    ) as found order by ${order}`.execute(scope.db);
  return rows.map(toAlert);
}

/** Every change to anyone's alerts after a revision, with who may hear of it now. */
export async function readChanges(
  owner: Db,
  afterRevision: number,
  limit: number,
) {
  const rows = await selectAlerts(owner)
    .select(
      sql<string[]>`array(select user_id::text from tracker_member
        where tracker_id = alert.tracker_id and added_revision < alert.revision)`.as(
        'userIds',
      ),
    )
    .where('alert.revision', '>', afterRevision)
    .orderBy('alert.revision')
    .limit(limit)
    .execute();
  return rows.map(row => ({alert: toAlert(row), userIds: row.userIds}));
}

export async function latestRevision(owner: Db): Promise<number> {
  const {latest} = await owner
    .selectFrom('alert')
    .select(({fn}) => fn.max<number | null>('revision').as('latest'))
    .executeTakeFirstOrThrow();
  return latest ?? 0;
}
