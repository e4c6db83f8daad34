import fc from 'fast-check';
import {expect, test} from 'vitest';
import {after, geofenceOf, START, windowOf} from '../test/tracker';
import {toTimestamp} from './model/time';
import {upcomingStretches} from './schedule/monitoring';
import {geofenceStatus, trackerStatus, whereabouts} from './status';

const time = seconds => toTimestamp(after(seconds));
const HOURS = {windows: [windowOf([1, 2], '08:00', '15:00')]};

/** As the server sent it, at the moment of the point that decided its state. */
function sent(fields = {}, {seconds = 60, lastState = 'inside'} = {}) {
  const settings = geofenceOf(fields);
  return {
    ...settings,
    pausedUntil: settings.pausedUntil && toTimestamp(settings.pausedUntil),
    lastState,
    stateSince: time(0),
    decidedAt: time(seconds),
    stretches: upcomingStretches(settings, after(seconds), after(seconds)),
  };
}

test.each([
  [sent(), 360, {kind: 'inside', since: time(0)}],
  [sent(), 361, {kind: 'last_seen_inside', at: time(60)}],
  [sent({}, {lastState: 'outside'}), 60, {kind: 'outside', since: time(0)}],
  [
    sent({}, {lastState: 'outside'}),
    361,
    {kind: 'last_seen_outside', at: time(60)},
  ],
  [sent({}, {lastState: 'unknown'}), 60, {kind: 'waiting'}],
  [sent({enabled: false}), 60, {kind: 'off'}],
  [sent({pausedUntil: time(100)}), 99, {kind: 'paused', until: time(100)}],
  [sent({pausedUntil: time(100)}), 100, {kind: 'waiting'}],
  [sent(HOURS), 8 * 3600, {kind: 'resumes', at: '2026-06-02T08:00:00.000Z'}],
  [sent(HOURS), 24 * 3600, {kind: 'waiting'}],
  [sent(HOURS), 30 * 24 * 3600, {kind: 'waiting'}],
])('case %#: the status', (geofence, seconds, status) => {
  expect(geofenceStatus(geofence, after(seconds))).toEqual(status);
});

test('a stale fix never reads as inside, however old the copy', () => {
  fc.assert(
    fc.property(
      fc.constantFrom({}, HOURS),
      fc.nat(200_000),
      fc.integer({min: 301, max: 2_000_000}),
      (fields, seconds, age) => {
        const geofence = sent(fields, {seconds});
        const now = after(seconds + age);
        expect(geofenceStatus(geofence, now).kind).not.toBe('inside');
        expect(whereabouts({geofences: [geofence]}, now).stale).toBe(true);
      },
    ),
    {seed: 4},
  );
});

test('the place named is the freshest, then the smallest', () => {
  const geofences = [
    sent({name: 'Town', radiusM: 3000}),
    sent({name: 'School', radiusM: 200}),
    sent({name: 'Yard', radiusM: 50}, {seconds: 30}),
    sent({name: 'Home', radiusM: 50}, {lastState: 'outside'}),
  ];
  expect(whereabouts({geofences}, after(60))).toMatchObject({
    geofence: {name: 'School'},
    stale: false,
  });
  expect(whereabouts({geofences: geofences.slice(3)}, after(60))).toBeNull();
});

test('a tracker is offline once its fix is more than ten minutes old', () => {
  expect(trackerStatus(null, START)).toBe('never_reported');
  expect(trackerStatus(time(0), after(600))).toBe('online');
  expect(trackerStatus(time(0), after(600) + 1)).toBe('offline');
});
