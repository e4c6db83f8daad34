import {expect, test} from 'vitest';
import {after, DEVICE_ID, newTracker, START} from '../../test/tracker';
import {readTraccarReport} from './traccar';

const NOW = after(120);
const GPS_EPOCH = '1980-01-06T00:00:00.000+00:00';

const read = (position?) =>
  readTraccarReport(
    {
      device: {id: 7, uniqueId: DEVICE_ID},
      position: {
        deviceId: 7,
        valid: true,
        latitude: 60,
        longitude: 25,
        accuracy: 0,
        speed: 10,
        fixTime: '2026-06-01T08:00:00.000+00:00',
        deviceTime: '2026-06-01T08:01:00.000+00:00',
        attributes: {batteryLevel: 54.6, battery: 3.9},
        ...position,
      },
    },
    NOW,
  );

test('knots become km/h, and volts are not a battery level', () => {
  expect(read()).toMatchObject({
    deviceId: DEVICE_ID,
    fix: {lat: 60, lng: 25, accuracyM: null},
    speedKmh: expect.closeTo(18.52),
    battery: 55,
    recordedAt: START,
    sos: false,
  });
  expect(read({attributes: {battery: 3.9}}).battery).toBeNull();
});

test('a battery level that is no percentage is unknown, and the position counts', () => {
  expect(read({attributes: {batteryLevel: 255}})).toMatchObject({
    battery: null,
    fix: {lat: 60},
  });
});

test.each([{valid: false}, {fixTime: GPS_EPOCH}])(
  '%j is no fix, but its battery counts',
  position => {
    const {state, refusal} = newTracker().judge(read(position), NOW);
    expect(state).toMatchObject({
      lastFix: null,
      lastBattery: 55,
      clockFault: null,
    });
    expect(refusal).toBeNull();
  },
);

test.each([
  ['sos', true],
  ['lowBattery,sos', true],
  ['sos,vibration', true],
  ['lowBattery', false],
  ['sosCancel', false],
])('the alarm %s: %s', (alarm, sos) => {
  expect(read({attributes: {alarm}}).sos).toBe(sos);
});

test("an SOS takes the device's time, which never moves the last fix", () => {
  const tracker = newTracker();
  tracker.judge(read({attributes: {alarm: 'sos'}}), NOW);
  expect(tracker.alerts).toMatchObject([
    {type: 'sos', occurredAt: after(60), fix: {at: START}},
  ]);
  expect(tracker.state.lastFix.at).toBe(START);
});

test('an SOS with no usable time or place is raised as it arrives', () => {
  const tracker = newTracker();
  tracker.judge(
    read({
      attributes: {alarm: 'sos'},
      fixTime: null,
      deviceTime: GPS_EPOCH,
      latitude: 'x',
      speed: {},
    }),
    NOW,
  );
  expect(tracker.alerts).toMatchObject([
    {type: 'sos', occurredAt: NOW, fix: null},
  ]);
});
