import {MINUTES_PER_DAY, MINUTES_PER_WEEK} from './durations';
import type {WindowTimes} from './model/geofence';

type Hours = Pick<WindowTimes, 'startMinute' | 'endMinute'>;

/** Minutes from Monday 00:00 on the wall clock; `until` is not included. */
export type WeekSpan = {from: number; until: number};

export const isOvernight = (window: Hours) =>
  window.endMinute < window.startMinute;

/** How long after the window's start the clock shows `minute`. */
export const minutesInto = (window: Hours, minute: number) =>
  (minute - window.startMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;

/** The parts of a week that a window covers. Sunday night wraps to Monday. */
export function weekSpans(window: Hours & {weekdays: number[]}): WeekSpan[] {
  return window.weekdays.flatMap(weekday => {
    const from = (weekday - 1) * MINUTES_PER_DAY + window.startMinute;
    const until = from + minutesInto(window, window.endMinute) + 1;
    return until <= MINUTES_PER_WEEK
      ? [{from, until}]
      : [
          {from, until: MINUTES_PER_WEEK},
          {from: 0, until: until - MINUTES_PER_WEEK},
        ];
  });
}
