import * as v from 'valibot';
import {expect, test} from 'vitest';
import {START} from '../../test/tracker';
import {instant} from './instant';

test.each([
  '2026-06-01T08:00:00.000Z',
  '2026-06-01T08:00Z',
  '2026-06-01t08:00:00z',
  '2026-06-01T10:00:00+02:00',
  '2026-06-01T10:00+0200',
  '2026-06-01 10:00:00+02',
  '2026-06-01T13:45+05:45',
  '2026-05-31T22:30-09:30',
  '2026-06-01T08:00:00,000900Z',
  ' 2026-06-01T08:00Z ',
  START,
  START / 1000,
  String(START),
  `${START / 1000}.0`,
])('%j is read', spelling => {
  expect(v.parse(instant, spelling)).toBe(START);
});

test('fractions of a second are kept', () => {
  expect(v.parse(instant, '2026-06-01T08:00:00.25Z')).toBe(START + 250);
  expect(v.parse(instant, START / 1000 + 0.25)).toBe(START + 250);
});

test.each([
  ['2026-06-01T08:00:00', 'ambiguous'],
  ['2026-02-30T08:00Z', 'not a real date'],
  ['2026-06-01T25:00Z', 'not a real date'],
  ['2026-06-01T08:00+19:00', 'not a real date'],
  ...[
    '2026-06-01',
    'Mon Jun 01 2026 08:00 GMT',
    '',
    '0x10',
    -1,
    1e300,
    null,
    true,
    {},
  ].map(value => [value, 'must be an ISO 8601 time']),
])('%j is refused: %s', (spelling, cause) => {
  expect(() => v.parse(instant, spelling)).toThrow(cause);
});
