import {HOUR_MS, MINUTE_MS} from '@child-gps-tracker/core';
import {linesOf, rangeOf} from './route';

test.each([
  ['2027-01-06', 24],
  ['2027-03-28', 23],
  ['2027-10-31', 25],
])('%s is whole, with %d hours', (day, hours) => {
  const {from, to} = rangeOf(new Date(`${day}T12:34:56`), 0, 1439);
  expect(from).toBe(new Date(`${day}T00:00`).getTime());
  expect(to - from).toBe(hours * HOUR_MS);
});

test('hours after a clock change are by the wall clock, and the last minute counts', () => {
  expect(rangeOf(new Date('2027-03-28T12:00'), 480, 540)).toEqual({
    from: Date.parse('2027-03-28T08:00+02:00'),
    to: Date.parse('2027-03-28T09:01+02:00'),
  });
});

test('a repeated hour is there twice', () => {
  const {from, to} = rangeOf(new Date('2027-10-31T12:00'), 120, 179);
  expect(to - from).toBe(2 * HOUR_MS);
});

test('the line breaks after more than 5 minutes of silence', () => {
  const points = [0, 5, 11].map(minute => ({
    lat: minute,
    lng: 1,
    at: minute * MINUTE_MS,
  }));
  expect(linesOf(points)).toEqual([
    [
      [0, 1],
      [5, 1],
    ],
    [[11, 1]],
  ]);
  expect(linesOf([])).toEqual([]);
});
