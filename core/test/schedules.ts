import fc from 'fast-check';
import {DAY_MS, MINUTE_MS} from '../src';

/** Clock changes of every kind, and ordinary days in zones with odd offsets. */
const OCCASIONS = [
  ['Europe/Helsinki', '2026-03-29T01:00Z'],
  ['Europe/Helsinki', '2026-10-25T01:00Z'],
  ['America/New_York', '2026-03-08T07:00Z'],
  ['America/New_York', '2026-11-01T06:00Z'],
  ['Australia/Lord_Howe', '2026-04-04T15:00Z'],
  ['Australia/Lord_Howe', '2026-10-03T15:30Z'],
  ['America/Santiago', '2026-04-05T03:00Z'],
  ['America/Santiago', '2026-09-06T04:00Z'],
  ['Pacific/Apia', '2011-12-30T10:00Z'],
  ['Asia/Kathmandu', '2026-12-31T18:15Z'],
  ['Pacific/Kiritimati', '2028-02-29T10:00Z'],
];

const formats = new Map();
const readings = new Map();

/** The wall clock as Intl prints it, which shares no arithmetic with the product. */
export function readWallClock(timeZone, at) {
  // These zones change their clocks on the quarter hour.
  const quarter = at - (at % (15 * MINUTE_MS));
  const key = timeZone + quarter;
  if (!readings.has(key)) {
    if (!formats.has(timeZone)) {
      const style = {timeZone, dateStyle: 'short', timeStyle: 'short'};
      formats.set(timeZone, new Intl.DateTimeFormat('sv-SE', style));
    }
    const text = formats.get(timeZone).format(quarter);
    readings.set(key, new Date(`${text.replace(' ', 'T')}Z`));
  }
  const wall = readings.get(key);
  return {
    day: Math.floor(wall / DAY_MS),
    weekday: wall.getUTCDay() || 7,
    minute:
      wall.getUTCHours() * 60 +
      wall.getUTCMinutes() +
      Math.floor((at - quarter) / MINUTE_MS),
  };
}

function isOpen({weekdays, startMinute, endMinute, timeZone}, at) {
  const {weekday, minute} = readWallClock(timeZone, at);
  const today = weekdays.includes(weekday);
  const yesterday = weekdays.includes(weekday - 1 || 7);
  return startMinute < endMinute
    ? today && minute >= startMinute && minute <= endMinute
    : (today && minute >= startMinute) || (yesterday && minute <= endMinute);
}

export const isMonitoredNaively = ({windows, pausedUntil}, at) =>
  at >= (pausedUntil ?? 0) && windows.some(window => isOpen(window, at));

export function* minutesBetween(from, to) {
  for (let at = from; at <= to; at += MINUTE_MS - (at % MINUTE_MS)) {
    yield at;
  }
}

// Drawn often from the small hours and the ends of the day, where the traps are.
const minute = fc.oneof(
  fc.integer({min: 0, max: 1439}),
  fc.constantFrom(0, 1, 59, 60, 119, 120, 150, 179, 180, 210, 239, 240, 1439),
);

const windowIn = zone =>
  fc
    .record({
      weekdays: fc.oneof(
        fc.subarray([1, 2, 3, 4, 5, 6, 7], {minLength: 1}),
        fc.constant([1, 2, 3, 4, 5, 6, 7]),
      ),
      startMinute: minute,
      endMinute: minute,
      timeZone: fc.constantFrom(zone, zone, zone, 'Asia/Kathmandu'),
      expectedByMinute: fc.constant(null),
    })
    .filter(({startMinute, endMinute}) => startMinute !== endMinute);

/** A schedule, and two moments in order, within a day of a clock change. */
export const scheduleNearClockChange = fc
  .constantFrom(...OCCASIONS)
  .chain(([zone, time]) => {
    const moment = fc
      .tuple(
        fc.oneof(
          fc.integer({min: -1440, max: 1440}),
          fc.integer({min: -90, max: 90}),
        ),
        fc.constantFrom(0, 1, 30_000, 59_999),
      )
      .map(([minutes, ms]) => Date.parse(time) + minutes * MINUTE_MS + ms);
    return fc.record({
      schedule: fc.record({
        enabled: fc.constant(true),
        alwaysOn: fc.constant(false),
        pausedUntil: fc.oneof(fc.constant(null), fc.constant(null), moment),
        windows: fc.array(windowIn(zone), {minLength: 1, maxLength: 4}),
      }),
      moments: fc.tuple(moment, moment).map(both => both.sort((a, b) => a - b)),
    });
  });
