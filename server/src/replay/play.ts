import {setTimeout as sleep} from 'node:timers/promises';
import {MINUTE_MS} from '@child-gps-tracker/core';
import type {Point} from './point';

/** Well short of the silence that greys a marker or raises the offline alert. */
const LONGEST_WAIT_MS = MINUTE_MS;

export type Timekeeper = {
  now: () => number;
  sleep: (ms: number) => Promise<unknown>;
};

/** How long to wait before each point. */
export const waitsOf = (points: Point[], pace: number): number[] =>
  points.map(({recordedAt}, i) =>
    Math.min(
      (recordedAt - (points[i - 1]?.recordedAt ?? recordedAt)) / pace,
      LONGEST_WAIT_MS,
    ),
  );

/**
 * Gives each point when it is due, stamped with that very moment. The file's
 * own intervals would run into the future at any faster pace, and starting them
 * in the past would look stale, or late after an earlier replay.
 */
export async function* play(
  points: Point[],
  pace: number,
  time: Timekeeper = {now: Date.now, sleep},
): AsyncGenerator<Point> {
  const waits = waitsOf(points, pace);
  let dueAt = time.now();
  let stamp = -Infinity;
  for (const [i, point] of points.entries()) {
    dueAt += waits[i] ?? 0;
    // History keeps one position for each time, so no two may share one.
    const waitMs = Math.max(dueAt, stamp + 1) - time.now();
    if (waitMs > 0) {
      await time.sleep(waitMs);
    }
    stamp = Math.max(time.now(), stamp + 1);
    yield {...point, recordedAt: stamp};
  }
}
