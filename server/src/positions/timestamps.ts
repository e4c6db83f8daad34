import {
  HOUR_MS,
  SECOND_MS,
  toTimestamp,
  type Timestamp,
} from '@child-gps-tracker/core';

const AFTER_HOUR = '00:00.000Z'.length;
const AFTER_SECOND = '.000Z'.length;

/** The characters from `start` to `end` of each of `count` times, a `step` apart. */
const partsOf = (count: number, step: number, start: number, end?: number) =>
  Array.from({length: count}, (_, i) =>
    toTimestamp(i * step).slice(start, end),
  );
const SECONDS = partsOf(
  HOUR_MS / SECOND_MS,
  SECOND_MS,
  -AFTER_HOUR,
  -AFTER_SECOND,
);
const MILLISECONDS = partsOf(SECOND_MS, 1, -AFTER_SECOND);

/**
 * Gives `toTimestamp` for a run of nearby times. Formatting a date for each
 * would be the largest cost of a day's history, so it is done once an hour.
 */
export function timestampsInOrder(): (at: number) => Timestamp {
  let hour = NaN;
  let upToHour = '';
  return at => {
    if (!(at >= hour && at < hour + HOUR_MS)) {
      hour = at - (at % HOUR_MS);
      upToHour = toTimestamp(hour).slice(0, -AFTER_HOUR);
    }
    const ms = Math.trunc(at - hour);
    return (
      upToHour +
      SECONDS[Math.trunc(ms / SECOND_MS)] +
      MILLISECONDS[ms % SECOND_MS]
    );
  };
}
