import {DAY_MS, MINUTE_MS, WEEK_MS} from '../durations';

export const EARLIEST_TIME = Date.UTC(2000, 0, 1);

/** GPS counts weeks in ten bits, and old receivers start again from zero. */
const ROLLOVER_MS = 1024 * WEEK_MS;
const TOLERATED_LEAD_MS = 2 * MINUTE_MS;

export type ClockReading =
  | {time: number; fault: 'rollover' | 'ahead' | null}
  | {time: null; fault: 'impossible'};

/**
 * The time to judge a point by. A time in the future must not be believed:
 * every later point would count as late, and the marker would freeze. Nor may
 * the arrival time that replaces it fall before `lastFixAt`, which can itself
 * be a little ahead.
 */
export function readClock(
  recordedAt: number,
  arrivedAt: number,
  lastFixAt = 0,
): ClockReading {
  const rolledOver = Math.abs(recordedAt + ROLLOVER_MS - arrivedAt) <= DAY_MS;
  const time = rolledOver ? recordedAt + ROLLOVER_MS : recordedAt;
  if (time < EARLIEST_TIME || time - arrivedAt > DAY_MS) {
    return {time: null, fault: 'impossible'};
  }
  const isAhead = time - arrivedAt >= TOLERATED_LEAD_MS;
  return {
    time: isAhead ? Math.max(arrivedAt, lastFixAt) : time,
    fault: rolledOver ? 'rollover' : isAhead ? 'ahead' : null,
  };
}
