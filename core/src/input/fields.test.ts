import * as v from 'valibot';
import {expect, test} from 'vitest';
import {email} from './account';
import {name, numberFromText} from './fields';
import {INVITE_ALPHABET, InviteCodeSchema} from './invite';
import {deviceId} from './tracker';

test('only decimal text is read as a number', () => {
  expect(['1', ' -2.5 ', '.5', '5.', '1e3'].map(numberFromText)).toEqual([
    1, -2.5, 0.5, 5, 1000,
  ]);
  const others = ['', ' ', '0x10', 'Infinity', '1,5', '1.2.3'];
  expect(others.map(numberFromText)).toEqual(others);
});

// With a pattern that backtracks, this would run for hours.
test('a long run of digits is refused in one pass', () => {
  expect(typeof numberFromText(`${'1'.repeat(3_000_000)}x`)).toBe('string');
});

test('a name is one line, counted in characters', () => {
  expect(v.parse(name(30), ' Mia \n Li ')).toBe('Mia Li');
  expect(v.parse(name(2), '🙂🙂')).toBe('🙂🙂');
  for (const bad of [' ', 'abc', 'a\0', '\ud83d', 7]) {
    expect(v.is(name(2), bad)).toBe(false);
  }
});

test('a device ID is 15 digits, with no checksum', () => {
  expect(v.parse(deviceId, '01-234567 890123–4')).toBe('012345678901234');
  expect(v.parse(deviceId, 350000000000001)).toBe('350000000000001');
  for (const bad of [
    '1'.repeat(14),
    '1'.repeat(16),
    `${'1'.repeat(14)}a`,
    null,
  ]) {
    expect(() => v.parse(deviceId, bad)).toThrow('must be 15 digits');
  }
});

test('an email ignores case and outer spaces', () => {
  expect(v.parse(email, ' Parent@Example.org ')).toBe('parent@example.org');
  expect(v.is(email, 'parent@example')).toBe(false);
});

test('an invite code ignores case, spaces and dashes, and has no look-alikes', () => {
  expect(v.parse(InviteCodeSchema, {code: ' acde-34 67'}).code).toBe(
    'ACDE3467',
  );
  expect(INVITE_ALPHABET).not.toMatch(/[0O1IL2Z5S8B]/);
});
