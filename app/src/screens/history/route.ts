import {MINUTE_MS, STALE_AFTER_MS} from '@child-gps-tracker/core';
import type {RoutePoint} from '../../api/trackers';
import type {Route} from '../../components/map/bridge';

/** Nobody knows which way the child went while the tracker was silent, so no line is drawn there. */
export function linesOf(points: RoutePoint[]): Route['lines'] {
  const lines: Route['lines'] = [];
  points.forEach(({lat, lng, at}, i) => {
    if (at - (points[i - 1]?.at ?? -Infinity) > STALE_AFTER_MS) {
      lines.push([]);
    }
    lines[lines.length - 1]?.push([lat, lng]);
  });
  return lines;
}

/** By the phone's wall clock, so that a day of 23 or 25 hours is whole. The last minute counts. */
export function rangeOf(day: Date, fromMinute: number, toMinute: number) {
  const at = (minute: number) =>
    new Date(
      day.getFullYear(),
      day.getMonth(),
      day.getDate(),
      0,
      minute,
    ).getTime();
  return {
    from: at(fromMinute),
    to: Math.max(at(toMinute) + MINUTE_MS, at(toMinute + 1)),
  };
}
