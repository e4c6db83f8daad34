import {describe, expect, test} from 'vitest';
import {
  after,
  CENTRE,
  geofenceOf,
  newTracker,
  north,
  windowOf,
} from '../../test/tracker';
import {distanceM} from '../distance';
import {locate, watchAfterEdit} from './geofence';

const HOUR = 3600;
const SCHOOL_DAYS = {windows: [windowOf([1, 2, 3, 4, 5], '08:00', '15:00')]};
const watching = fields => newTracker({geofences: [fields]});

test('the edge itself is inside', () => {
  const circle = {...geofenceOf(), radiusM: distanceM(CENTRE, north(100))};
  expect(
    [100, 100.001].map(metres => locate(circle, north(metres)).state),
  ).toEqual(['inside', 'outside']);
});

test('the first point sets the state, and each change of side raises one alert', () => {
  expect(newTracker().walk([101, 101, 99, 0, 101, 500, 99]).types()).toEqual([
    'enter',
    'exit',
    'enter',
  ]);
});

test('a direction that is off still moves the state', () => {
  expect(watching({onExit: false}).walk([0, 500, 0, 500]).types()).toEqual([
    'enter',
  ]);
  expect(watching({onEnter: false}).walk([0, 500, 0, 500]).types()).toEqual([
    'exit',
    'exit',
  ]);
});

test('exits come first', () => {
  const tracker = newTracker({
    geofences: [{centerLat: north(1000).lat}, {name: 'Home'}],
  }).walk([0, 1000]);
  expect(tracker.alerts).toMatchObject([
    {type: 'geofence_exit', geofence: {name: 'Home'}},
    {type: 'geofence_enter', geofence: {name: 'School'}},
  ]);
});

test.each([
  [
    'silence within one stretch keeps the state',
    SCHOOL_DAYS,
    7 * HOUR,
    ['exit'],
    'outside',
  ],
  [
    'a point after hours makes it unknown',
    SCHOOL_DAYS,
    8 * HOUR,
    [],
    'unknown',
  ],
  [
    'a night in between, with no point in it, forgets it',
    SCHOOL_DAYS,
    24 * HOUR,
    [],
    'outside',
  ],
  ['so does a pause', {pausedUntil: after(5)}, 10, [], 'outside'],
  ['a geofence that is off knows nothing', {enabled: false}, 10, [], 'unknown'],
])('%s', (_name, fields, seconds, types, lastState) => {
  const tracker = watching(fields).walk([0]).walk([2000], seconds);
  expect([tracker.types(), tracker.watch().lastState]).toEqual([
    types,
    lastState,
  ]);
});

describe('a rough fix', () => {
  test.each([
    [100, 101, ['exit']],
    [101, 101, []],
    [200, 499, []],
    [200, 501, ['exit']],
  ])('good to %i m, %i m from the centre: %j', (accuracyM, metres, types) => {
    const tracker = newTracker().walk([0]);
    tracker.post(10, metres, {accuracyM});
    expect(tracker.types()).toEqual(types);
    expect(tracker.state.lastFix).toMatchObject(north(metres));
  });

  test('does not keep the status fresh', () => {
    const tracker = newTracker().walk([0, 0]);
    tracker.post(20, 0, {accuracyM: 500});
    tracker.post(30, 0, {accuracyM: 500});
    expect(tracker.watch()).toMatchObject({
      lastState: 'inside',
      stateSince: after(0),
      heldSince: after(10),
    });
    tracker.post(40, 0);
    expect(tracker.watch().heldSince).toBeNull();
  });

  test("does not carry yesterday's state into a new stretch", () => {
    const tracker = watching(SCHOOL_DAYS).walk([0]);
    tracker.post(24 * HOUR, 0, {accuracyM: 500});
    expect(tracker.walk([2000], 24 * HOUR + 10).alerts).toEqual([]);
  });
});

describe('an edit', () => {
  const watch = newTracker().walk([0, 150, 0]).watch();
  const edited = (before, change) =>
    watchAfterEdit(
      geofenceOf(before),
      geofenceOf({...before, ...change}),
      watch,
      {now: after(30), lastFixAt: after(20)},
    );

  test.each([
    {name: 'Club'},
    {onEnter: false},
    {ringEveryCrossing: true},
    SCHOOL_DAYS,
  ])('case %#: keeps the state', change => {
    expect(edited({}, change)).toEqual(watch);
  });

  test.each([
    [{}, {radiusM: 101}],
    [{}, {centerLat: 60}],
    [{}, {centerLng: 25}],
    [{}, {enabled: false}],
    [{enabled: false}, {enabled: true}],
    [{}, {pausedUntil: after(60)}],
    [{pausedUntil: after(60)}, {pausedUntil: null}],
  ])('from %j to %j forgets it, and the last exit', (before, change) => {
    expect(edited(before, change)).toMatchObject({
      lastState: 'unknown',
      ringing: {lastExitAt: null},
    });
  });

  test('to the circle lets a waiting crossing ring', () => {
    expect(edited({}, {radiusM: 101}).ringing.quiet).toMatchObject({
      occurredAt: after(20),
    });
  });
});
