import {resolve} from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {readSettings} from '../src/settings';
import {PASSWORD} from './support/client';
import {startStandIn} from './support/standIn';

test('the defaults are safe, and a blank setting is none', () => {
  expect(readSettings({PORT: ' ', DATABASE_URL: ''})).toMatchObject({
    host: '127.0.0.1',
    port: 8080,
    dataDir: resolve('data'),
    databaseUrl: undefined,
    signup: 'open',
    trustProxy: undefined,
    rateLimit: true,
  });
});

test('TRUST_PROXY takes addresses and ranges', () => {
  expect(
    readSettings({TRUST_PROXY: 'loopback, 10.0.0.0/8 ::1/128'}).trustProxy,
  ).toEqual(['loopback', '10.0.0.0/8', '::1/128']);
});

test.each([
  ['PORT', '65536'],
  ['DATABASE_URL', 'mysql://localhost'],
  ['INGEST_KEY', 'short'],
  ['TILE_URL', 'http://127.0.0.1/tile.png'],
  ['SIGNUP', 'no'],
  ['RATE_LIMIT', '0'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '10.0.0.0/33'],
  ['TRUST_PROXY', '0.0.0.0/0'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({[name]: value})).toThrow(`${name} must`);
});

test('SIGNUP and TILE_URL reach the API and the page policy', async () => {
  const server = await startStandIn({env: {SIGNUP: 'closed'}});
  onTestFinished(() => server.close());
  const {body, headers} = await server.call('GET', '/config');
  expect(body).toMatchObject({signup: 'closed', tileUrl: server.env.TILE_URL});
  expect(headers.get('content-security-policy')).toContain(
    "img-src 'self' data: http://127.0.0.1:9;",
  );
  expect(headers.get('cache-control')).toBe('no-store');
  const details = {
    email: 'parent@example.org',
    password: PASSWORD,
    displayName: 'Parent',
  };
  expect(
    await server.call('POST', '/auth/signup', null, details),
  ).toMatchObject({status: 403, body: {code: 'signup_closed'}});
});
