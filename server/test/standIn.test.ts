import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {CENTRE, newDeviceId} from './support/client';
import {FIXED_USER, startOpenStandIn} from './support/standIn';

let server;

beforeAll(async () => (server = await startOpenStandIn()));
afterAll(() => server.close());

const signIn = (email, password) =>
  server.must('POST', '/auth/signin', null, {email, password});

test('any email and password give the fixed user', async () => {
  const {user} = await signIn('one@example.org', 'a');
  expect(user).toMatchObject(FIXED_USER);
  expect((await signIn('two@example.org', 'b')).user).toEqual(user);
});

test('a test can call ingest directly, and no database is written to its folder', async () => {
  const {token} = await signIn('one@example.org', 'a');
  const deviceId = newDeviceId();
  const point = {deviceId, ...CENTRE, recordedAt: Date.now()};
  expect(await server.ingest(point)).toBe('unknown_device');
  await server.must('POST', '/trackers', token, {
    deviceId,
    childName: 'Mia',
    color: '#133E87',
  });
  expect(await server.ingest(point)).toBe('stored');
  expect(await server.must('GET', '/trackers', token)).toMatchObject([
    {status: 'online', lastLat: CENTRE.lat},
  ]);
  expect(existsSync(join(server.env.DATA_DIR, 'database'))).toBe(false);
});
