import type {TrackerMember} from '@child-gps-tracker/core';
import {requireRole, type UserScope} from '../access';
import {badInput, notFound} from '../errors';

export async function readMembers(
  scope: UserScope,
  trackerId: string,
): Promise<TrackerMember[]> {
  await requireRole(scope, trackerId, 'owner');
  const rows = await scope.db
    .selectFrom('trackerMember')
    .innerJoin('account', 'account.id', 'trackerMember.userId')
    .select(['trackerId', 'userId', 'displayName', 'email', 'role', 'addedAt'])
    .where('trackerId', '=', trackerId)
    .orderBy('addedRevision')
    .execute();
  return rows.map(row => ({...row, addedAt: row.addedAt.toISOString()}));
}

export async function revokeViewer(
  scope: UserScope,
  trackerId: string,
  viewerId: string,
): Promise<void> {
  await requireRole(scope, trackerId, 'owner');
  if (viewerId === scope.userId) {
    throw badInput(
      'userId',
      'is the owner, who cannot be revoked: remove the tracker instead',
    );
  }
  await scope.db
    .deleteFrom('trackerMember')
    .where('trackerId', '=', trackerId)
    .where('userId', '=', viewerId)
    .returning('userId')
    .executeTakeFirstOrThrow(() => notFound('viewer'));
}
