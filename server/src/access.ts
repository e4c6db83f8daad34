import {toTimestamp, type Role} from '@child-gps-tracker/core';
import {sql} from 'kysely';
import type {Db} from './database/schema';
import {ApiError, notFound} from './errors';
import type {Services} from './services';

/** One user's transaction, in which the database shows only what is theirs. */
export type UserScope = {db: Db; userId: string; now: number};

/** Tells the triggers of this transaction the server's time. */
export const passClock = (now: number) =>
  sql`set_config('app.now', ${toTimestamp(now)}, true)`;

export function asUser<Result>(
  services: Pick<Services, 'db' | 'clock'>,
  userId: string,
  work: (scope: UserScope) => Promise<Result>,
): Promise<Result> {
  return services.db.transaction().execute(async db => {
    const now = services.clock();
    // Under another role, "$user" would no longer name the schema of our tables.
    await sql`select set_config('search_path',
        replace(current_setting('search_path'), '"$user"', quote_ident(session_user)), true),
      set_config('role', 'child_gps_member', true),
      set_config('app.user_id', ${userId}, true), ${passClock(now)}`.execute(
      db,
    );
    return work({db, userId, now});
  });
}

/** The gate before any tracker's data: 404 for a stranger, 403 for too low a role. */
export async function requireRole(
  {db, userId}: UserScope,
  trackerId: string,
  needed: Role,
): Promise<void> {
  const member = await db
    .selectFrom('trackerMember')
    .select('role')
    .where('trackerId', '=', trackerId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!member) {
    throw notFound('tracker');
  }
  if (needed === 'owner' && member.role !== 'owner') {
    throw new ApiError('owner_only', "Only the tracker's owner can do this.");
  }
}

/**
 * For the owner's edits. The row lock puts them in line with arriving points,
 * and the new revision tells every process that its cached state is out of date.
 */
export async function lockForEdit(scope: UserScope, trackerId: string) {
  await requireRole(scope, trackerId, 'owner');
  return scope.db
    .updateTable('tracker')
    .set(row => ({revision: row('revision', '+', 1)}))
    .where('id', '=', trackerId)
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound('tracker'));
}
