import {RETENTION_MS} from '@child-gps-tracker/core';
import {endUnusedSessions} from '../accounts/sessions';
import {deleteAlertsBefore} from '../alerts/write';
import type {Db} from '../database/schema';
import {
  dropPositionsBefore,
  purgeRemovedTrackers,
} from '../positions/retention';
import {deleteInvitesBefore} from '../sharing/invites';

/** Cheap when there is nothing to do, so it runs at every start and every hour. */
export async function deleteExpired(db: Db, now: number): Promise<void> {
  const cutoff = now - RETENTION_MS;
  await purgeRemovedTrackers(db);
  await deleteAlertsBefore(db, cutoff);
  await deleteInvitesBefore(db, cutoff);
  await endUnusedSessions(db, now);
  await dropPositionsBefore(db, cutoff);
}
