import type {
  AccountChange,
  Session,
  SignIn,
  SignUp,
  User,
} from '@child-gps-tracker/core';
import {sql} from 'kysely';
import {passClock} from '../access';
import type {Db, Row} from '../database/schema';
import {ApiError} from '../errors';
import {purgeRemovedTrackers} from '../positions/retention';
import type {Services} from '../services';
import {
  endSessionsOf,
  sessionExists,
  startSession,
  type ActiveSession,
} from './sessions';

const toUser = (row: Row<'account'>): User => ({
  id: row.id,
  email: row.email,
  displayName: row.displayName,
  units: row.units,
  pushId: row.pushId,
  createdAt: row.createdAt.toISOString(),
});

export const findAccount = (db: Db, email: string) =>
  db
    .selectFrom('account')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();

const readAccount = (db: Db, id: string) =>
  db
    .selectFrom('account')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(
      () => new ApiError('unauthorized', 'The account is gone.'),
    );

export const readUser = async (db: Db, id: string) =>
  toUser(await readAccount(db, id));

const wrongCredentials = () =>
  new ApiError('wrong_credentials', 'The email or the password is wrong.');

async function sessionFor(
  db: Db,
  account: Row<'account'>,
  now: number,
): Promise<Session> {
  const token = await startSession(db, account, now);
  if (!token) {
    throw wrongCredentials();
  }
  return {token, user: toUser(account)};
}

export async function signUp(
  {db, clock, passwords}: Services,
  {email, password, displayName}: SignUp,
): Promise<Session> {
  const passwordHash = await passwords.hash(password);
  const account = await db
    .insertInto('account')
    .values({email, passwordHash, displayName, createdAt: new Date(clock())})
    .onConflict(conflict => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(
      () =>
        new ApiError('email_taken', 'email already has an account.', 'email'),
    );
  return sessionFor(db, account, clock());
}

export async function signIn(
  {db, clock, passwords}: Services,
  {email, password}: SignIn,
): Promise<Session> {
  const account = await findAccount(db, email);
  if (!(await passwords.verify(account?.passwordHash, password)) || !account) {
    throw wrongCredentials();
  }
  return sessionFor(db, account, clock());
}

export async function confirmPassword(
  {db, passwords}: Services,
  userId: string,
  field: string,
  password: string,
): Promise<void> {
  const {passwordHash} = await readAccount(db, userId);
  if (!(await passwords.verify(passwordHash, password))) {
    throw new ApiError('wrong_password', `${field} is wrong.`, field);
  }
}

/** Whoever knew the old password is signed out everywhere but `keptSessionId`. */
export const setPasswordHash = (
  owner: Db,
  userId: string,
  passwordHash: string,
  keptSessionId?: string,
) =>
  owner.transaction().execute(async db => {
    await db
      .updateTable('account')
      .set({passwordHash})
      .where('id', '=', userId)
      .execute();
    // Another change came first and ended that session. This one must not undo it.
    if (keptSessionId && !(await sessionExists(db, keptSessionId))) {
      throw new ApiError('unauthorized', 'The session has ended. Sign in.');
    }
    await endSessionsOf(db, userId, keptSessionId);
  });

export async function changeAccount(
  {db, passwords}: Services,
  {id: sessionId, userId}: ActiveSession,
  {displayName, units, pushId, password}: AccountChange,
): Promise<User> {
  if (password !== undefined) {
    await setPasswordHash(
      db,
      userId,
      await passwords.hash(password),
      sessionId,
    );
  }
  const change = {displayName, units, pushId};
  if (Object.values(change).some(value => value !== undefined)) {
    await db
      .updateTable('account')
      .set(change)
      .where('id', '=', userId)
      .execute();
  }
  return readUser(db, userId);
}

/** Takes the account's trackers with it, and its name off other people's alerts. */
export async function deleteAccount(
  {db: owner, clock}: Services,
  userId: string,
): Promise<void> {
  await owner.transaction().execute(async db => {
    await sql`select ${passClock(clock())}`.execute(db);
    // In the order in which ingest locks them, so that the two cannot deadlock.
    await db
      .selectFrom('tracker')
      .select('id')
      .where('ownerId', '=', userId)
      .orderBy('id')
      .forUpdate()
      .execute();
    await db.deleteFrom('account').where('id', '=', userId).execute();
    await db
      .updateTable('alert')
      .set({acknowledgedByName: null})
      .where('acknowledgedBy', '=', userId)
      .execute();
  });
  await purgeRemovedTrackers(owner);
}
