import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  minutesBetween,
  readWallClock,
  scheduleNearClockChange,
} from '../../test/schedules';
import {geofenceOf, minuteOf, START, windowOf} from '../../test/tracker';
import {DAY_MS, MINUTE_MS} from '../durations';
import {deadlinesBetween, nextDeadline} from './deadlines';

const lengthOf = ({startMinute, endMinute}) =>
  (endMinute - startMinute + 1440) % 1440;

/** Watches the clock, and notes when it first reaches each day's deadline with the window open. */
function naiveDeadlines(window, from, to) {
  const {weekdays, startMinute, expectedByMinute, timeZone} = window;
  const dueAfter = (expectedByMinute - startMinute + 1440) % 1440;
  const reached = new Set();
  const found = [];
  for (const at of minutesBetween(from - (from % MINUTE_MS) - DAY_MS, to)) {
    const {day, weekday, minute} = readWallClock(timeZone, at);
    for (const back of [0, 1]) {
      const into = back * 1440 + minute - startMinute;
      const isChosen = weekdays.includes(weekday - back || 7);
      if (isChosen && into >= dueAfter && !reached.has(day - back)) {
        reached.add(day - back);
        found.push(...(into <= lengthOf(window) && at >= from ? [at] : []));
      }
    }
  }
  return found;
}

test('deadlines match a minute-by-minute reference', () => {
  fc.assert(
    fc.property(
      scheduleNearClockChange,
      fc.nat(1439),
      ({schedule, moments: [from]}, choice) => {
        const windows = schedule.windows.map(window => ({
          ...window,
          expectedByMinute:
            (window.startMinute + (choice % (lengthOf(window) + 1))) % 1440,
        }));
        const to = from + 2 * DAY_MS;
        const expected = windows
          .flatMap(window => naiveDeadlines(window, from, to))
          .filter(at => at >= (schedule.pausedUntil ?? 0));
        expect(
          deadlinesBetween({...schedule, windows}, from, to).map(({at}) => at),
        ).toEqual([...new Set(expected)].sort((a, b) => a - b));
      },
    ),
    {seed: 3, numRuns: 200},
  );
});

const expecting = (start, end, by, more?) =>
  geofenceOf({
    windows: [
      windowOf([7], start, end, {expectedByMinute: minuteOf(by), ...more}),
    ],
  });

test('a deadline after midnight belongs to the window that opened the evening before', () => {
  expect(
    nextDeadline(
      expecting('22:00', '06:00', '00:30'),
      Date.parse('2026-06-08T00:10Z'),
    ),
  ).toEqual({
    opensAt: Date.parse('2026-06-07T22:00Z'),
    at: Date.parse('2026-06-08T00:30Z'),
    closesAt: Date.parse('2026-06-08T06:01Z'),
  });
});

test.each([
  ['skipped', '2026-03-29', '2026-03-29T01:00Z'],
  ['repeated', '2026-10-25', '2026-10-25T00:30Z'],
])('a deadline in a %s hour falls due once', (_name, day, due) => {
  const schedule = expecting('02:00', '06:00', '03:30', {
    timeZone: 'Europe/Helsinki',
  });
  const deadlines = deadlinesBetween(
    schedule,
    Date.parse(day),
    Date.parse(day) + DAY_MS,
  );
  expect(deadlines.map(({at}) => at)).toEqual([Date.parse(due)]);
});

test.each([{enabled: false}, {alwaysOn: true}])(
  'there is none with %o',
  change => {
    expect(
      nextDeadline({...expecting('08:00', '15:00', '08:30'), ...change}, START),
    ).toBeNull();
  },
);
