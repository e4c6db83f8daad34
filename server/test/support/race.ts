import {expect} from 'vitest';
import {rowsOf} from './database';
import {POSTGRES_URL} from './place';

export async function countWaitingForLocks(db) {
  const waiting = await rowsOf(
    db,
    `select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return waiting.length;
}

/**
 * Starts a few requests, and lets none write to `table` until all have got as
 * far as they can. Left to chance, they seldom overlap. The embedded database
 * runs one transaction at a time, so there they are only sent together.
 */
export async function race({services: {db}}, table, contenders, attempt) {
  const start = () => Promise.all(contenders.map(attempt));
  if (!POSTGRES_URL) {
    return start();
  }
  const {answers} = await db.transaction().execute(async gate => {
    await rowsOf(gate, `lock table ${table} in share mode`);
    const started = start();
    await expect
      .poll(() => countWaitingForLocks(db))
      .toBeGreaterThanOrEqual(contenders.length);
    return {answers: started};
  });
  return answers;
}
