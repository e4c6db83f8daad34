import {randomInt} from 'node:crypto';
import {
  INVITE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_MS,
  MAX_VIEWERS,
  type Invite,
  type Tracker,
} from '@child-gps-tracker/core';
import {sql} from 'kysely';
import {lockForEdit, requireRole, type UserScope} from '../access';
import type {Db, Row} from '../database/schema';
import {ApiError, notFound} from '../errors';
import {readTracker} from '../trackers/read';

/** Each pending code is one more that a stranger might guess. */
const MAX_PENDING = 50;

const newCode = () =>
  Array.from({length: INVITE_CODE_LENGTH}, () =>
    INVITE_ALPHABET.charAt(randomInt(INVITE_ALPHABET.length)),
  ).join('');

const toInvite = (row: Row<'invite'>): Invite => ({
  ...row,
  expiresAt: row.expiresAt.toISOString(),
});

export async function readPendingInvites(
  scope: UserScope,
  trackerId: string,
): Promise<Invite[]> {
  await requireRole(scope, trackerId, 'owner');
  const rows = await scope.db
    .selectFrom('invite')
    .selectAll()
    .where('trackerId', '=', trackerId)
    .where('state', '=', 'pending')
    .where('expiresAt', '>', new Date(scope.now))
    .orderBy('expiresAt', 'desc')
    .execute();
  return rows.map(toInvite);
}

export async function createInvite(
  scope: UserScope,
  trackerId: string,
): Promise<Invite> {
  const {db, userId, now} = scope;
  await lockForEdit(scope, trackerId);
  if ((await readPendingInvites(scope, trackerId)).length >= MAX_PENDING) {
    throw new ApiError(
      'limit_reached',
      `A tracker can have at most ${MAX_PENDING} pending invites.`,
    );
  }
  for (;;) {
    const row = await db
      .insertInto('invite')
      .values({
        code: newCode(),
        trackerId,
        createdBy: userId,
        expiresAt: new Date(now + INVITE_LIFETIME_MS),
      })
      .onConflict(conflict => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (row) {
      return toInvite(row);
    }
  }
}

/** Looked up as the owner: row-level security hides invites from a viewer, who is owed a 403. */
export async function trackerOfInvite(
  owner: Db,
  code: string,
): Promise<string> {
  const {trackerId} = await owner
    .selectFrom('invite')
    .select('trackerId')
    .where('code', '=', code)
    .executeTakeFirstOrThrow(
      // The very answer that a stranger gets for a good code.
      () => notFound('tracker'),
    );
  return trackerId;
}

export async function revokeInvite(
  scope: UserScope,
  trackerId: string,
  code: string,
): Promise<void> {
  await requireRole(scope, trackerId, 'owner');
  await scope.db
    .updateTable('invite')
    .set({state: 'revoked'})
    .where('code', '=', code)
    .where('state', '=', 'pending')
    .returning('code')
    .executeTakeFirstOrThrow(() => notFound('pending invite'));
}

export async function redeemInvite(
  scope: UserScope,
  code: string,
): Promise<Tracker> {
  const {rows} = await sql<{sharedTracker: string; isFull: boolean}>`
    select * from redeem_invite(${code}, ${MAX_VIEWERS}, ${new Date(scope.now)})`.execute(
    scope.db,
  );
  const [redeemed] = rows;
  if (!redeemed) {
    throw new ApiError(
      'invalid_invite',
      'code is wrong, used, revoked or expired.',
      'code',
    );
  }
  if (redeemed.isFull) {
    throw new ApiError(
      'limit_reached',
      `This tracker already has ${MAX_VIEWERS} viewers.`,
    );
  }
  return readTracker(scope, redeemed.sharedTracker);
}

export const deleteInvitesBefore = (db: Db, cutoff: number) =>
  db.deleteFrom('invite').where('expiresAt', '<', new Date(cutoff)).execute();
