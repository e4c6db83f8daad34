import type {Circle} from '../distance';
import {STALE_AFTER_MS} from '../limits';
import type {Absence} from '../model/alert';
import type {Deadline} from '../schedule/deadlines';
import {locate, type TimedFix} from './geofence';

/** The earliest fix that `judgeAbsence` has a use for. */
export const absenceLooksFrom = ({opensAt}: Deadline, now: number) =>
  Math.min(opensAt, now - STALE_AFTER_MS);

/**
 * Why the child counts as absent, or null if they have come.
 * `fixes` run oldest first, from `absenceLooksFrom` until `now`.
 */
export function judgeAbsence(
  circle: Circle,
  {opensAt}: Deadline,
  fixes: TimedFix[],
  now: number,
): Absence | null {
  let fresh: 'inside' | 'outside' | undefined;
  for (const fix of fixes) {
    const state = locate(circle, fix)?.state;
    if (state === 'inside' && fix.at >= opensAt) {
      return null;
    }
    if (state && now - fix.at <= STALE_AFTER_MS) {
      fresh = state;
    }
  }
  // A deadline in the window's first minutes may come before its first fix.
  if (fresh === 'inside') {
    return null;
  }
  return fresh ? 'elsewhere' : 'no_fresh_fix';
}
