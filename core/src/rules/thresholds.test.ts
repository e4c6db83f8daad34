import {expect, test} from 'vitest';
import {newTracker} from '../../test/tracker';
import {thresholdsAfterEdit} from './thresholds';

function alertedAt(thresholds, field, values) {
  const tracker = newTracker({thresholds});
  values.forEach((value, i) => tracker.post(i, 0, {[field]: value}));
  return tracker.alerts.map(({value}) => value);
}

test.each([
  ['the limit itself is allowed', [20, 20.1], [20.1]],
  ['two slow points re-arm', [35, 36, 10, 10, 37], [35, 37]],
  ['one does not', [35, 10, 36], [35]],
  ['80% of the limit resets the count', [35, 15.9, 16, 15.9, 36], [35]],
  ['an unknown speed is not slow', [35, null, -1, 36], [35]],
  ['nor does it reset the count', [35, 10, null, 10, 36], [35, 36]],
  ['each alert needs two new slow points', [35, 0, 0, 36, 0, 37], [35, 36]],
])('speed, limit 20: %s', (_name, speeds, alerts) => {
  expect(alertedAt({speedEnabled: true}, 'speedKmh', speeds)).toEqual(alerts);
});

test('exactly 80% is not slow, whatever the limit', () => {
  for (let speedLimitKmh = 5; speedLimitKmh <= 200; speedLimitKmh++) {
    const edge = (speedLimitKmh * 0.8).toFixed(1);
    expect(
      alertedAt({speedEnabled: true, speedLimitKmh}, 'speedKmh', [
        300,
        edge,
        edge,
        301,
      ]),
    ).toEqual([300]);
  }
});

test.each([
  ['fires once', [25, 19, 18], [19]],
  ['at the threshold', [21, 20], [20]],
  ['24 does not re-arm', [19, 24, 18], [19]],
  ['25 does', [19, 25, 0], [19, 0]],
  ['unknown is not empty', [null, -1], []],
])('battery, threshold 20: %s', (_name, levels, alerts) => {
  expect(alertedAt({batteryEnabled: true}, 'battery', levels)).toEqual(alerts);
});

test('rules that are off raise nothing', () => {
  expect(alertedAt({}, 'battery', [0])).toEqual([]);
  expect(alertedAt({}, 'speedKmh', [300])).toEqual([]);
});

const ON = {
  speedEnabled: true,
  speedLimitKmh: 20,
  batteryEnabled: true,
  batteryThreshold: 20,
};

test.each([
  [{}, false, false],
  [{speedEnabled: false}, true, false],
  [{speedLimitKmh: 30}, true, false],
  [{batteryEnabled: false}, false, true],
  [{batteryThreshold: 30}, false, true],
])(
  'saving over %j re-arms speed: %s, battery: %s',
  (was, speedArmed, batteryArmed) => {
    const before = {
      ...ON,
      ...was,
      speedArmed: false,
      slowPoints: 1,
      batteryArmed: false,
    };
    expect(thresholdsAfterEdit(before, ON)).toMatchObject({
      speedArmed,
      batteryArmed,
    });
  },
);
