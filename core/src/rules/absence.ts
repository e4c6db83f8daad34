import type {Circle} from '../distance';
import {SECOND_MS} from '../durations';
import {STALE_AFTER_MS} from '../limits';
import type {Absence} from '../model/alert';
import type {Deadline} from '../schedule/deadlines';
import {locate, type TimedFix} from './geofence';

/** A deadline at the window's very start leaves no time for a fix, so it looks back this far. */
const LEAST_TIME_TO_ARRIVE_MS = 30 * SECOND_MS;

const arrivalsCountFrom = ({opensAt, at}: Deadline) =>
  Math.min(opensAt, at - LEAST_TIME_TO_ARRIVE_MS);

/** The earliest fix that `judgeAbsence` has a use for. */
export const absenceLooksFrom = (deadline: Deadline, now: number) =>
  Math.min(arrivalsCountFrom(deadline), now - STALE_AFTER_MS);

/**
 * Why the child counts as absent, or null if they have come.
 * `fixes` run oldest first, from `absenceLooksFrom` until `now`.
 */
export function judgeAbsence(
  circle: Circle,
  deadline: Deadline,
  fixes: TimedFix[],
  now: number,
): Absence | null {
  const countsFrom = arrivalsCountFrom(deadline);
  let isElsewhere = false;
  for (const fix of fixes) {
    const state = locate(circle, fix)?.state;
    if (state === 'inside' && fix.at >= countsFrom) {
      return null;
    }
    if (state) {
      isElsewhere = state === 'outside' && now - fix.at <= STALE_AFTER_MS;
    }
  }
  return isElsewhere ? 'elsewhere' : 'no_fresh_fix';
}
