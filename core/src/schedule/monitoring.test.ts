import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  isMonitoredNaively,
  minutesBetween,
  scheduleNearClockChange,
} from '../../test/schedules';
import {geofenceOf, START, windowOf} from '../../test/tracker';
import {DAY_MS} from '../durations';
import {
  isMonitored,
  isMonitoredThroughout,
  upcomingStretches,
} from './monitoring';
import {isTimeZone} from './zone';

const at = Date.parse;
const scheduleOf = (...windows) => geofenceOf({windows});
const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const HELSINKI = {timeZone: 'Europe/Helsinki'};

describe('against a minute-by-minute reference', () => {
  test('a moment, and all the time between two', () => {
    fc.assert(
      fc.property(
        scheduleNearClockChange,
        ({schedule, moments: [from, to]}) => {
          expect(isMonitored(schedule, to)).toBe(
            isMonitoredNaively(schedule, to),
          );
          expect(isMonitoredThroughout(schedule, from, to)).toBe(
            [...minutesBetween(from, to)].every(each =>
              isMonitoredNaively(schedule, each),
            ),
          );
        },
      ),
      {seed: 1, numRuns: 2000},
    );
  });

  test('stretches hold the monitored minutes and no others', () => {
    fc.assert(
      fc.property(
        scheduleNearClockChange,
        ({schedule, moments: [lastFixAt, now]}) => {
          const stretches = upcomingStretches(schedule, now, lastFixAt).map(
            ({from, until}) => ({
              from: from === null ? -Infinity : at(from),
              until: until === null ? Infinity : at(until),
            }),
          );
          const horizon = Math.min(now + 3 * DAY_MS, stretches.at(-1).until);
          const wrong = [...minutesBetween(now, horizon)].filter(
            each =>
              isMonitoredNaively(schedule, each) !==
              stretches.some(({from, until}) => from <= each && each < until),
          );
          expect(wrong).toEqual([]);
          expect(stretches).toHaveLength(
            stretches[0].until === Infinity ? 1 : 2,
          );
          expect(stretches[0].from <= lastFixAt).toBe(
            isMonitoredThroughout(schedule, lastFixAt, now),
          );
        },
      ),
      {seed: 2, numRuns: 200},
    );
  });
});

test.each([
  ['2026-06-01T07:59:59.999Z', false],
  ['2026-06-01T08:00Z', true],
  ['2026-06-01T15:00:59.999Z', true],
  ['2026-06-01T15:01Z', false],
  ['2026-06-07T12:00Z', false],
])('Monday 08:00–15:00 at %s: %s', (time, monitored) => {
  expect(
    isMonitored(scheduleOf(windowOf([1], '08:00', '15:00')), at(time)),
  ).toBe(monitored);
});

test("Sunday's overnight window runs into Monday, and not into Sunday morning", () => {
  const schedule = scheduleOf(windowOf([7], '22:00', '06:00'));
  expect(
    isMonitoredThroughout(
      schedule,
      at('2026-06-07T22:00Z'),
      at('2026-06-08T06:00Z'),
    ),
  ).toBe(true);
  expect(isMonitored(schedule, at('2026-06-07T05:00Z'))).toBe(false);
});

test('windows that touch are one stretch, and a minute between them breaks it', () => {
  const through = start =>
    isMonitoredThroughout(
      scheduleOf(
        windowOf([1], '08:00', '11:59'),
        windowOf([1], start, '15:00'),
      ),
      at('2026-06-01T09:00Z'),
      at('2026-06-01T14:00Z'),
    );
  expect([through('12:00'), through('12:01')]).toEqual([true, false]);
});

test('whole days leave no gap through years of clock changes', () => {
  const schedule = scheduleOf(windowOf(EVERY_DAY, '00:00', '23:59', HELSINKI));
  expect(isMonitoredThroughout(schedule, at('2001-01-01T00:00Z'), START)).toBe(
    true,
  );
  expect(upcomingStretches(schedule, START, START)).toEqual([
    {from: null, until: null},
  ]);
});

test('a skipped minute never happens, and a repeated one matches twice', () => {
  const schedule = scheduleOf(windowOf([7], '03:10', '03:19', HELSINKI));
  const starts = time =>
    upcomingStretches(schedule, at(time), null).map(({from}) => from);
  expect(starts('2026-03-28T12:00Z')[0]).toBe('2026-04-05T00:10:00.000Z');
  expect(starts('2026-10-24T12:00Z')).toEqual([
    '2026-10-25T00:10:00.000Z',
    '2026-10-25T01:10:00.000Z',
  ]);
});

test('a geofence that is off is never monitored, and a pause ends by itself', () => {
  expect(isMonitored(geofenceOf({enabled: false}), START)).toBe(false);
  expect(upcomingStretches(geofenceOf({enabled: false}), START, null)).toEqual(
    [],
  );
  const paused = geofenceOf({pausedUntil: START});
  expect([START - 1, START].map(each => isMonitored(paused, each))).toEqual([
    false,
    true,
  ]);
});

test('zones are known by name', () => {
  expect(['Europe/Kyiv', 'UTC', 'Mars/Olympus', ''].map(isTimeZone)).toEqual([
    true,
    true,
    false,
    false,
  ]);
});
