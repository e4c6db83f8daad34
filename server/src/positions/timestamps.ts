import {
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  toTimestamp,
  type Timestamp,
} from '@child-gps-tracker/core';

const AFTER_HOUR = '00:00.000Z'.length;

const padded = (count: number, width: number) =>
  Array.from({length: count}, (_, i) => String(i).padStart(width, '0'));
const TWO_DIGITS = padded(60, 2);
const THREE_DIGITS = padded(SECOND_MS, 3);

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
    const minutes = TWO_DIGITS[Math.trunc(ms / MINUTE_MS)];
    const seconds = TWO_DIGITS[Math.trunc(ms / SECOND_MS) % 60];
    return upToHour + `${minutes}:${seconds}.${THREE_DIGITS[ms % SECOND_MS]}Z`;
  };
}
