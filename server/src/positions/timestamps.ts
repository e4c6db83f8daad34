import {
  MINUTE_MS,
  SECOND_MS,
  toTimestamp,
  type Timestamp,
} from '@child-gps-tracker/core';

const SECONDS_LENGTH = '00.000Z'.length;

/**
 * Gives `toTimestamp` for a run of nearby times. Formatting a date was the
 * largest cost of a day's history, and here it happens once a minute.
 */
export function timestampsInOrder(): (at: number) => Timestamp {
  let minute = NaN;
  let upToMinute = '';
  return at => {
    const ms = at % MINUTE_MS;
    if (at - ms !== minute) {
      minute = at - ms;
      upToMinute = toTimestamp(minute).slice(0, -SECONDS_LENGTH);
    }
    const seconds = `${Math.floor(ms / SECOND_MS)}`.padStart(2, '0');
    return `${upToMinute}${seconds}.${`${ms % SECOND_MS}`.padStart(3, '0')}Z`;
  };
}
