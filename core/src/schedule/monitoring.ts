import {DAY_MS, MINUTE_MS, WEEK_MS} from '../durations';
import type {Stretch, WindowTimes} from '../model/geofence';
import {toTimestamp} from '../model/time';
import {weekSpans} from '../week';
import {offsetAt} from './zone';

export type Schedule = {
  enabled: boolean;
  alwaysOn: boolean;
  pausedUntil: number | null;
  windows: WindowTimes[];
};

/** 1 January 1970 was a Thursday. */
const FIRST_MONDAY_MS = 4 * DAY_MS;
/** Windows that leave no gap through a year of clock changes never leave one. */
const FULL_CYCLE_MS = 54 * WEEK_MS;
/** A weekly window may be skipped once by a clock change. */
const LOOK_AROUND_MS = 15 * DAY_MS;

/** Whether a window is open at this moment, and until when nothing can change that. */
function measure(windows: WindowTimes[], at: number) {
  let open = false;
  let until = Infinity;
  for (const window of windows) {
    const offset = offsetAt(window.timeZone, at);
    const intoWeekMs = (at + offset.offsetMs - FIRST_MONDAY_MS) % WEEK_MS;
    const weekStart = at - intoWeekMs;
    until = Math.min(until, offset.until, weekStart + WEEK_MS);
    for (const span of weekSpans(window)) {
      const opens = weekStart + span.from * MINUTE_MS;
      const closes = weekStart + span.until * MINUTE_MS;
      if (at < closes) {
        open ||= opens <= at;
        until = Math.min(until, opens <= at ? closes : opens);
      }
    }
  }
  return {open, from: at, until};
}

// Points come in order, so one answer serves them all until the next window's edge.
const lastLooks = new WeakMap<WindowTimes[], ReturnType<typeof measure>>();

function lookAt(windows: WindowTimes[], at: number) {
  let look = lastLooks.get(windows);
  if (!look || at < look.from || at >= look.until) {
    look = measure(windows, at);
    lastLooks.set(windows, look);
  }
  return look;
}

/** The first moment from `from` to `to` at which the windows are `open`, or not. */
function firstWhen(
  windows: WindowTimes[],
  open: boolean,
  from: number,
  to: number,
): number | null {
  for (let at = from; at <= to;) {
    const seen = lookAt(windows, at);
    if (seen.open === open) {
      return at;
    }
    at = seen.until;
  }
  return null;
}

/** True if every moment from `from` to `to`, both included, is monitored. */
export function isMonitoredThroughout(
  {enabled, alwaysOn, pausedUntil, windows}: Schedule,
  from: number,
  to: number,
): boolean {
  if (!enabled || (pausedUntil !== null && from < pausedUntil)) {
    return false;
  }
  const last = Math.min(to, from + FULL_CYCLE_MS);
  return alwaysOn || firstWhen(windows, false, from, last) === null;
}

export const isMonitored = (schedule: Schedule, at: number) =>
  isMonitoredThroughout(schedule, at, at);

/**
 * The next two stretches that end after `now`. `lastFixAt` bounds the search
 * for the start of the present one: a stretch that began earlier has `from`
 * null, since all that matters is whether the last fix lies within it.
 */
export function upcomingStretches(
  schedule: Schedule,
  now: number,
  lastFixAt: number | null,
): Stretch[] {
  const {enabled, alwaysOn, pausedUntil, windows} = schedule;
  if (!enabled) {
    return [];
  }
  if (alwaysOn) {
    return [
      {
        from: pausedUntil === null ? null : toTimestamp(pausedUntil),
        until: null,
      },
    ];
  }
  const since = Math.max(Math.min(lastFixAt ?? now, now), now - LOOK_AROUND_MS);
  const stretches: Stretch[] = [];
  let at: number | null = Math.max(since, pausedUntil ?? 0);
  while (at !== null && stretches.length < 2) {
    const from = firstWhen(windows, true, at, at + LOOK_AROUND_MS);
    if (from === null) {
      break;
    }
    at = firstWhen(windows, false, from, Math.max(from, now) + LOOK_AROUND_MS);
    if (at === null || at > now) {
      stretches.push({
        from: from === since ? null : toTimestamp(from),
        until: at === null ? null : toTimestamp(at),
      });
    }
  }
  return stretches;
}
