import {createHash, randomBytes} from 'node:crypto';
import {DAY_MS, HOUR_MS} from '@child-gps-tracker/core';
import {sql} from 'kysely';
import type {Db, Row} from '../database/schema';

export type ActiveSession = {id: string; userId: string};

const UNUSED_LIFETIME_MS = 90 * DAY_MS;
/** Noting every use would turn every read into a write. */
const NOTE_USE_EVERY_MS = HOUR_MS;

const hashOf = (token: string) => createHash('sha256').update(token).digest();

/**
 * Gives no token if the password has changed since `account` was read. The lock
 * makes a change either come first, or see this session and end it.
 */
export async function startSession(
  db: Db,
  account: Pick<Row<'account'>, 'id' | 'passwordHash'>,
  now: number,
): Promise<string | undefined> {
  const token = randomBytes(32).toString('base64url');
  const {numAffectedRows} = await sql`
    insert into session (token_hash, user_id, last_used_at)
    select ${hashOf(token)}, id, ${new Date(now)} from account
    where id = ${account.id} and password_hash = ${account.passwordHash}
    for share`.execute(db);
  return numAffectedRows ? token : undefined;
}

export const noteUse = (db: Db, ids: string[], now: number) =>
  db
    .updateTable('session')
    .set({lastUsedAt: new Date(now)})
    .where('id', '=', sql<string>`any(${ids}::uuid[])`)
    .execute();

export async function findSession(
  db: Db,
  token: string,
  now: number,
): Promise<ActiveSession | undefined> {
  const session = await db
    .selectFrom('session')
    .select(['id', 'userId', 'lastUsedAt'])
    .where('tokenHash', '=', hashOf(token))
    .where('lastUsedAt', '>', new Date(now - UNUSED_LIFETIME_MS))
    .executeTakeFirst();
  if (session && now - session.lastUsedAt.getTime() > NOTE_USE_EVERY_MS) {
    await noteUse(db, [session.id], now);
  }
  return session;
}

export const sessionExists = async (db: Db, id: string) =>
  Boolean(
    await db
      .selectFrom('session')
      .select('id')
      .where('id', '=', id)
      .executeTakeFirst(),
  );

export const endSession = (db: Db, id: string) =>
  db.deleteFrom('session').where('id', '=', id).execute();

export const endSessionsOf = (db: Db, userId: string, exceptId?: string) =>
  db
    .deleteFrom('session')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', exceptId ?? null)
    .execute();

export const endUnusedSessions = (db: Db, now: number) =>
  db
    .deleteFrom('session')
    .where('lastUsedAt', '<=', new Date(now - UNUSED_LIFETIME_MS))
    .execute();
