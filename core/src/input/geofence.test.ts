import {expect, test} from 'vitest';
import {geofenceOf, minuteOf, windowOf} from '../../test/tracker';

const HOURS = windowOf([1], '08:00', '15:00');
const withWindow = change => ({windows: [{...HOURS, ...change}]});

function fieldAtFault(fields) {
  try {
    geofenceOf(fields);
  } catch ({issues}) {
    return issues[0].path.map(({key}) => key).join('.');
  }
}

test('a geofence is always on unless it has windows', () => {
  expect(geofenceOf()).toMatchObject({
    alwaysOn: true,
    onEnter: true,
    onExit: true,
    enabled: true,
    ringEveryCrossing: false,
    pausedUntil: null,
  });
  expect(geofenceOf(withWindow({weekdays: [5, 1, 5]}))).toMatchObject({
    alwaysOn: false,
    windows: [{weekdays: [1, 5]}],
  });
});

test.each([
  {radiusM: 50},
  {radiusM: 5000},
  {name: 'x'.repeat(40)},
  {windows: Array(7).fill(HOURS)},
  withWindow({expectedByMinute: minuteOf('08:00')}),
  withWindow({expectedByMinute: minuteOf('15:00')}),
  withWindow({endMinute: 60, expectedByMinute: 30}),
])('case %#: the limits themselves are allowed', fields => {
  expect(fieldAtFault(fields)).toBeUndefined();
});

test.each([
  ['radiusM', {radiusM: 49}],
  ['radiusM', {radiusM: 5001}],
  ['radiusM', {radiusM: 100.5}],
  ['name', {name: 'x'.repeat(41)}],
  ['centerLat', {centerLat: 90.1}],
  ['windows', {alwaysOn: false}],
  ['windows', {windows: Array(8).fill(HOURS)}],
  ['windows.0.weekdays', withWindow({weekdays: []})],
  ['windows.0.weekdays.0', withWindow({weekdays: [0]})],
  ['windows.0.endMinute', withWindow({endMinute: HOURS.startMinute})],
  ['windows.0.endMinute', withWindow({endMinute: 1440})],
  [
    'windows.0.expectedByMinute',
    withWindow({expectedByMinute: minuteOf('07:59')}),
  ],
  [
    'windows.0.expectedByMinute',
    withWindow({expectedByMinute: minuteOf('15:01')}),
  ],
])('case %#: the refusal names %s', (field, fields) => {
  expect(fieldAtFault(fields)).toBe(field);
});
