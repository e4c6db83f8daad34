import {describe, expect, test} from 'vitest';
import {after, newTracker, north, START} from '../../test/tracker';
import {DAY_MS, WEEK_MS} from '../durations';

const NO_FIX = {lat: null, lng: null};
const RULES_ON = {thresholds: {speedEnabled: true, batteryEnabled: true}};
const ROLLOVER_MS = 1024 * WEEK_MS;

test('a late point is stored, and runs no rule', () => {
  const tracker = newTracker(RULES_ON).walk([0], 60);
  const before = tracker.state;
  const {position} = tracker.post(59, 2000, {speedKmh: 90, battery: 1});
  expect(position).toMatchObject({...north(2000), at: after(59)});
  expect(tracker.state).toEqual(before);
  expect(tracker.alerts).toEqual([]);
});

test('a point with the time of the last is not late', () => {
  const tracker = newTracker(RULES_ON).walk([0]);
  tracker.post(0, 2000, {speedKmh: 90, battery: 1});
  expect(tracker.types()).toEqual(['exit', 'speed', 'battery']);
});

test('a point over 60 days old runs the rules, but is not kept', () => {
  const tracker = newTracker();
  tracker.post(0, 0, {arrivedAt: START + 60 * DAY_MS});
  tracker.post(10, 2000, {arrivedAt: START + 61 * DAY_MS});
  expect(tracker.types()).toEqual(['exit']);
  expect(tracker.history).toMatchObject([{at: START}]);
});

test('without a fix nothing moves, but the battery counts', () => {
  const tracker = newTracker(RULES_ON).walk([0]);
  const {position} = tracker.post(10, 0, {...NO_FIX, speedKmh: 90, battery: 9});
  expect(position).toBeNull();
  expect(tracker.state).toMatchObject({lastFix: {at: START}, lastBattery: 9});
  expect(tracker.alerts).toMatchObject([
    {type: 'battery', value: 9, occurredAt: after(10), fix: {at: START}},
  ]);
});

test('an unknown battery level leaves the last one', () => {
  const tracker = newTracker(RULES_ON);
  tracker.post(0, 0, {battery: 70});
  tracker.post(10, 0, {battery: -1});
  expect(tracker.state.lastBattery).toBe(70);
  expect(tracker.alerts).toEqual([]);
});

test('the state that was handed in is not changed', () => {
  const tracker = newTracker(RULES_ON).walk([0, 150, 0, 150]);
  const before = tracker.state;
  const copy = structuredClone(before);
  tracker.post(40, 160, {speedKmh: 90, battery: 1, sos: true});
  expect(before).toEqual(copy);
});

describe('a wrong clock', () => {
  test.each([
    ['under 2 minutes ahead is believed', 119_999, 119_999, null],
    ['2 minutes ahead gives the arrival time', 120_000, 0, 'ahead'],
    ['24 hours ahead gives the arrival time', DAY_MS, 0, 'ahead'],
    ['1,024 weeks behind is corrected', -ROLLOVER_MS - 5000, -5000, 'rollover'],
    ['a day more is corrected', -ROLLOVER_MS - DAY_MS, -DAY_MS, 'rollover'],
    [
      'a day less is corrected to no later than now',
      -ROLLOVER_MS + DAY_MS,
      0,
      'rollover',
    ],
    [
      'two days more is merely old',
      -ROLLOVER_MS - 2 * DAY_MS,
      -ROLLOVER_MS - 2 * DAY_MS,
      null,
    ],
  ])('%s', (_name, sentMs, takenMs, clockFault) => {
    const {state} = newTracker().post(0, 0, {recordedAt: START + sentMs});
    expect(state).toMatchObject({lastFix: {at: START + takenMs}, clockFault});
  });

  test.each([START + DAY_MS + 1, '1999-12-31T23:59Z', 0])(
    '%j is refused, and freezes nothing',
    recordedAt => {
      const tracker = newTracker().walk([0]);
      expect(tracker.post(0, 2000, {recordedAt})).toMatchObject({
        refusal: 'impossible_clock',
        position: null,
        state: {clockFault: 'impossible', lastFix: north(0)},
      });
      expect(tracker.post(10, 2000).state.clockFault).toBeNull();
      expect(tracker.types()).toEqual(['exit']);
    },
  );

  test('a lead that grows past 2 minutes does not make points late', () => {
    const tracker = newTracker();
    tracker.post(119, 0, {arrivedAt: after(0)});
    tracker.post(131, 2000, {arrivedAt: after(10)});
    expect(tracker.types()).toEqual(['exit']);
  });
});

describe('an SOS', () => {
  test.each([
    [
      'late',
      {recordedAt: after(-60)},
      after(-60),
      {...north(50), at: after(-60)},
    ],
    ['without a fix', NO_FIX, after(30), {...north(0), at: START}],
    ['at 0,0', {lat: 0, lng: 0}, after(30), {...north(0), at: START}],
    ['without a time', {recordedAt: null}, after(30), north(50)],
    [
      'from an impossible clock',
      {recordedAt: '2099-01-01T00:00Z'},
      after(30),
      north(50),
    ],
  ])('is raised %s', (_name, fields, occurredAt, fix) => {
    const {alerts, refusal} = newTracker()
      .walk([0])
      .post(30, 50, {sos: true, ...fields});
    expect(alerts).toMatchObject([
      {type: 'sos', occurredAt, rungAt: occurredAt, fix},
    ]);
    expect(refusal).toBeNull();
  });

  test('is raised each time, with no position if none is known', () => {
    const tracker = newTracker();
    tracker.post(0, 0, {sos: true, ...NO_FIX});
    tracker.post(0, 0, {sos: true, ...NO_FIX});
    expect(tracker.alerts).toMatchObject([{fix: null}, {fix: null}]);
  });
});

test("what was recorded for the last owner is dropped, but for an SOS's bare fact", () => {
  const tracker = newTracker({...RULES_ON, ownedSince: after(60)});
  tracker.post(59, 0, {sos: true, battery: 1, speedKmh: 90});
  expect(tracker.alerts).toMatchObject([{type: 'sos', fix: null}]);
  expect(tracker.state).toMatchObject({lastFix: null, lastBattery: null});
  tracker.post(60, 0);
  expect(tracker.history).toMatchObject([{at: after(60)}]);
});
