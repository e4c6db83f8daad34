import {DAY_MS, MINUTE_MS} from '../durations';
import type {WindowTimes} from '../model/geofence';
import {minutesInto} from '../week';
import type {Schedule} from './monitoring';
import {wallClock, whenClockReaches} from './zone';

/** An "expected by" moment, and the opening of the window that it belongs to. */
export type Deadline = {at: number; opensAt: number; closesAt: number};

function nextOfWindow(window: WindowTimes, after: number): Deadline | null {
  const {timeZone, expectedByMinute} = window;
  if (expectedByMinute === null) {
    return null;
  }
  const today = Math.floor(wallClock(timeZone, after) / DAY_MS) * DAY_MS;
  // From yesterday, whose overnight window may still be open.
  for (let day = today - DAY_MS; day <= today + 14 * DAY_MS; day += DAY_MS) {
    if (!window.weekdays.includes(new Date(day).getUTCDay() || 7)) {
      continue;
    }
    const minutesIn = (minutes: number) =>
      whenClockReaches(
        timeZone,
        day + (window.startMinute + minutes) * MINUTE_MS,
      );
    const at = minutesIn(minutesInto(window, expectedByMinute));
    const closesAt = minutesIn(minutesInto(window, window.endMinute) + 1);
    if (at > after && at < closesAt) {
      return {at, opensAt: minutesIn(0), closesAt};
    }
  }
  return null;
}

/**
 * The first deadline later than `after`. One that a clock change skips falls
 * due as the clock jumps; one that it repeats falls due the first time.
 */
export function nextDeadline(
  {enabled, alwaysOn, pausedUntil, windows}: Schedule,
  after: number,
): Deadline | null {
  if (!enabled || alwaysOn) {
    return null;
  }
  const from = Math.max(after, (pausedUntil ?? 0) - 1);
  const deadlines = windows.flatMap(window => nextOfWindow(window, from) ?? []);
  deadlines.sort((a, b) => a.at - b.at || b.opensAt - a.opensAt);
  return deadlines[0] ?? null;
}

/** The deadlines from `from` to `to`, both included. */
export function deadlinesBetween(
  schedule: Schedule,
  from: number,
  to: number,
): Deadline[] {
  const deadlines: Deadline[] = [];
  let next = nextDeadline(schedule, from - 1);
  for (; next && next.at <= to; next = nextDeadline(schedule, next.at)) {
    deadlines.push(next);
  }
  return deadlines;
}
