import * as v from 'valibot';
import {serverAddress} from './serverAddress';

afterEach(() => {
  global.__DEV__ = true;
});

test.each([
  [' Tracker.Example.org/ ', 'https://tracker.example.org'],
  ['HTTPS://example.org:8443/Family/', 'https://example.org:8443/Family'],
  ['[::1]:8443', 'https://[::1]:8443'],
])('%j is read as %s', (typed, url) => {
  expect(v.parse(serverAddress, typed)).toBe(url);
});

test.each([
  '',
  'two words',
  'me@example.org',
  'example.org/?a=1',
  'ftp://example.org',
])('%j is refused', typed => {
  expect(v.is(serverAddress, typed)).toBe(false);
});

test('only a debug build takes plain HTTP', () => {
  expect(v.is(serverAddress, 'http://localhost:8080')).toBe(true);
  global.__DEV__ = false;
  expect(v.is(serverAddress, 'http://localhost:8080')).toBe(false);
});
