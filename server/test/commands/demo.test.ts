import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {readdirSync} from 'node:fs';
import {createServer} from 'node:net';
import {join} from 'node:path';
import {
  distanceM,
  HOUR_MS,
  MINUTE_MS,
  OFFLINE_AFTER_MS,
} from '@child-gps-tracker/core';
import {expect, onTestFinished, test, vi} from 'vitest';
import {HOME, RADIUS_M, SCHOOL, schoolRun} from '../../src/demo/schoolRun';
import {clientOf} from '../support/client';
import {COMMAND} from '../support/command';
import {newPlace} from '../support/place';

const gaps = times => times.slice(1).map((time, i) => time - times[i]);

test.each(['03:00', '08:01', '08:10', '12:00', '23:59'])(
  'a school run begun at %s never looks offline, and keeps crossing',
  time => {
    const now = new Date(`2026-05-04T${time}`).getTime();
    const points = [];
    for (const point of schoolRun(now)) {
      if (point.recordedAt > now + HOUR_MS) {
        break;
      }
      points.push(point);
    }
    const pauses = gaps(points.map(({recordedAt}) => recordedAt));
    expect(Math.min(...pauses)).toBeGreaterThan(0);
    expect(Math.max(...pauses)).toBeLessThan(OFFLINE_AFTER_MS);

    const zones = points.map(point =>
      [HOME, SCHOOL].findIndex(place => distanceM(place, point) <= RADIUS_M),
    );
    const crossings = points
      .filter(
        ({recordedAt}, i) => recordedAt > now && zones[i] !== zones[i - 1],
      )
      .map(({recordedAt}) => recordedAt);
    expect(crossings.length).toBeGreaterThan(30);
    expect(Math.max(...gaps([now, ...crossings]))).toBeLessThanOrEqual(
      2 * MINUTE_MS,
    );
  },
);

test('the demo serves a moving child with a history, and leaves nothing behind', async () => {
  const place = await newPlace({embedded: true});
  onTestFinished(place.remove);
  const folder = place.env.DATA_DIR;
  const taken = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => taken.close());
  await once(taken, 'listening');
  const {port} = taken.address();
  const demo = spawn(process.execPath, [COMMAND, 'demo'], {
    env: {
      ...process.env,
      ...place.env,
      TMPDIR: folder,
      PORT: port,
      SIGNUP: 'closed',
      DATA_DIR: join(folder, 'real'),
      DATABASE_URL: `postgres://127.0.0.1:${port}/real`,
    },
  });
  onTestFinished(() => demo.kill('SIGKILL'));
  const [banner] = await once(demo.stdout, 'data');
  const [, url, email, password] =
    /running at (\S+)\s+Email: +(\S+)\s+Password: +(\S+)/.exec(banner);
  const {must} = clientOf(url);
  const {token} = await must('POST', '/auth/signin', null, {email, password});
  const get = path => must('GET', path, token);

  const [tracker] = await get('/trackers');
  expect(tracker).toMatchObject({
    status: 'online',
    clockFault: null,
    geofences: [{name: 'Home'}, {name: 'School'}],
  });
  const alerts = await get('/alerts');
  expect(new Set(alerts.map(({type}) => type))).toEqual(
    new Set(['geofence_enter', 'geofence_exit']),
  );
  const path = `/trackers/${tracker.id}`;
  expect((await get(`${path}/positions`)).length).toBeGreaterThan(100);
  const preview = await must(
    'POST',
    `${path}/geofences/preview`,
    token,
    tracker.geofences[1],
  );
  expect(preview.alertCount).toBeGreaterThanOrEqual(6);
  await vi.waitUntil(
    async () => (await get('/trackers'))[0].lastFixAt > tracker.lastFixAt,
    {timeout: 30_000, interval: 500},
  );

  demo.kill('SIGINT');
  expect(await once(demo, 'exit')).toEqual([0, null]);
  expect(readdirSync(folder)).toEqual([]);
}, 120_000);
