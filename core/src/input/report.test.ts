import fc from 'fast-check';
import {expect, test} from 'vitest';
import {DEVICE_ID, START} from '../../test/tracker';
import {readReport} from './report';

const POINT = {deviceId: DEVICE_ID, lat: 60, lng: 25, recordedAt: START};
const read = fields => readReport({...POINT, ...fields});

test('numbers may come as text, and unknown fields are ignored', () => {
  expect(
    read({
      lat: '60.5',
      speedKmh: '4.5',
      battery: '79.6',
      accuracyM: '12',
      sos: 'false',
      altitude: 3,
    }),
  ).toEqual({
    deviceId: DEVICE_ID,
    fix: {lat: 60.5, lng: 25, accuracyM: 12},
    speedKmh: 4.5,
    battery: 80,
    recordedAt: START,
    sos: false,
  });
});

test.each([undefined, null, 0, '0'])('lat and lng of %j are no fix', value => {
  expect(read({lat: value, lng: value}).fix).toBeNull();
});

test('the equator and the prime meridian are places', () => {
  expect(read({lat: 0}).fix).toMatchObject({lat: 0, lng: 25});
  expect(read({lng: 0}).fix).toMatchObject({lat: 60, lng: 0});
});

test.each([undefined, null, -1, '-1'])('a measure of %j is unknown', value => {
  expect(read({speedKmh: value, battery: value})).toMatchObject({
    speedKmh: null,
    battery: null,
  });
});

test('zero is a speed and a battery level, but not an accuracy', () => {
  expect(read({speedKmh: 0, battery: 0, accuracyM: 0})).toMatchObject({
    speedKmh: 0,
    battery: 0,
    fix: {accuracyM: null},
  });
});

const WRONG = [
  {lat: 91},
  {lat: null},
  {lng: 'east'},
  {battery: 101},
  {speedKmh: {}},
  {recordedAt: undefined},
  {recordedAt: '2026-06-01T08:00'},
];

test.each([...WRONG, {sos: 'perhaps'}])('%j is refused', fields => {
  expect(() => read(fields)).toThrow(
    expect.objectContaining({
      issues: [
        expect.objectContaining({
          path: [expect.objectContaining({key: Object.keys(fields)[0]})],
        }),
      ],
    }),
  );
});

test.each([true, 'true', 1, '1', 'YES'])('sos: %j is an SOS', sos => {
  expect(read({sos}).sos).toBe(true);
});

test('an SOS keeps its position when only other fields are wrong', () => {
  expect(read({sos: true, battery: 255, recordedAt: 'soon'})).toMatchObject({
    fix: {lat: 60, lng: 25},
    battery: null,
    recordedAt: null,
  });
  expect(read({sos: true, lat: 91}).fix).toBeNull();
});

test('an SOS is never refused, whatever else it holds', () => {
  const keys = ['lat', 'lng', 'accuracyM', 'speedKmh', 'battery', 'recordedAt'];
  fc.assert(
    fc.property(
      fc.dictionary(fc.constantFrom(...keys), fc.jsonValue()),
      fields => {
        expect(
          readReport({...fields, deviceId: DEVICE_ID, sos: true}).sos,
        ).toBe(true);
      },
    ),
    {seed: 5, numRuns: 1000},
  );
});
