import {randomBytes} from 'node:crypto';
import {deviceId, email} from '@child-gps-tracker/core';
import {findAccount, setPasswordHash} from '../accounts/accounts';
import {argon2Passwords} from '../accounts/passwords';
import {CommandError} from '../errors';
import {purgeRemovedTrackers} from '../positions/retention';
import type {Settings} from '../settings';
import {argument, withDatabase} from './support';

/** Makes the password up, since one given as an argument would stay in the shell's history. */
export async function resetPassword(
  settings: Settings,
  typedEmail: string,
): Promise<void> {
  const address = argument('EMAIL', email, typedEmail);
  const password = randomBytes(12).toString('base64url');
  await withDatabase(settings, async db => {
    const account = await findAccount(db, address);
    if (!account) {
      throw new CommandError(`No account has the email ${address}.`);
    }
    await setPasswordHash(db, account.id, await argon2Passwords.hash(password));
  });
  console.log(
    `${address} is signed out everywhere, and gets no alerts until signed in again.`,
  );
  console.log(`New password: ${password}`);
}

export async function releaseDevice(
  settings: Settings,
  typedId: string,
): Promise<void> {
  const id = argument('ID', deviceId, typedId);
  await withDatabase(settings, async db => {
    await db
      .deleteFrom('tracker')
      .where('deviceId', '=', id)
      .returning('id')
      .executeTakeFirstOrThrow(
        () => new CommandError(`No account has claimed device ${id}.`),
      );
    await purgeRemovedTrackers(db);
  });
  console.log(
    `Device ${id} and all its data were removed. Any account can now add it.`,
  );
}
