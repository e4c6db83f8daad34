import {once} from 'node:events';
import {existsSync, writeFileSync} from 'node:fs';
import {createServer} from 'node:http';
import {join} from 'node:path';
import {HOUR_MS, MINUTE_MS} from '@child-gps-tracker/core';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import {play} from '../../src/replay/play';
import {newDeviceId, north} from '../support/client';
import {runCommand} from '../support/command';
import {freePort} from '../support/postgres';
import {startStandIn, stoppedClock} from '../support/standIn';

describe('the times given to points', () => {
  async function stampsOf(recorded, pace, postingTakesMs = 0) {
    const clock = stoppedClock(0);
    const time = {now: clock, sleep: async ms => clock.advance(Math.ceil(ms))};
    const points = recorded.map(recordedAt => ({recordedAt}));
    const stamps = [];
    for await (const {recordedAt} of play(points, pace, time)) {
      expect(recordedAt).toBe(clock());
      stamps.push(recordedAt);
      clock.advance(postingTakesMs);
    }
    return stamps;
  }

  test('follow the pace, however long posting takes', async () => {
    expect(await stampsOf([5000, 15_000, 45_000], 10, 300)).toEqual([
      0, 1000, 4000,
    ]);
  });

  test('leave no silence long enough to look offline', async () => {
    expect(await stampsOf([0, 5 * HOUR_MS], 1)).toEqual([0, MINUTE_MS]);
  });

  test('differ, even at a pace that would make them equal', async () => {
    expect(await stampsOf([0, 0, 10, 20], 100_000)).toEqual([0, 1, 2, 3]);
  });
});

describe('child-gps-tracker replay', () => {
  const METRES = [0, 50, 150, 400, 150, 50];
  let server, parent, file;
  const replay = (words, env?) =>
    runCommand(['replay', file, '--pace', '100000', ...words], {
      ...server.env,
      PORT: new URL(server.url).port,
      ...env,
    });

  beforeAll(async () => {
    server = await startStandIn();
    parent = await server.signUp();
    file = join(server.env.DATA_DIR, 'walk.csv');
    const rows = METRES.map((metres, i) => {
      const {lat, lng} = north(metres);
      return `2019-03-01T1${i}:00:00Z,${lat},${lng}`;
    });
    writeFileSync(file, ['time,lat,lng', ...rows].join('\n'));
  });
  afterAll(() => server.close());

  test('posts fresh points that raise alerts, and can be run again', async () => {
    const tracker = await parent.addTracker();
    await tracker.addGeofence();
    const startedAt = Date.now();
    for (const where of [[], ['--url', `${server.url}/`]]) {
      const run = await replay(['--device', tracker.deviceId, ...where]);
      expect(run).toMatchObject({
        code: 0,
        stderr: expect.stringContaining('6 of 6'),
      });
    }
    await server.jobs.alerts();

    const positions = await parent.must(
      'GET',
      `/trackers/${tracker.id}/positions`,
    );
    expect(positions.map(({lat}) => lat)).toEqual(
      [...METRES, ...METRES].map(metres => north(metres).lat),
    );
    expect(positions[0].id).toBeGreaterThanOrEqual(startedAt);
    expect((await tracker.alerts()).map(({type}) => type)).toEqual([
      'geofence_exit',
      'geofence_enter',
      'geofence_exit',
      'geofence_enter',
    ]);
    expect(await tracker.read()).toMatchObject({
      status: 'online',
      clockFault: null,
    });
  });

  test('a dry run prints the points, and needs no server or device', async () => {
    const {code, stdout} = await replay(['--dry-run'], {
      PORT: await freePort(),
    });
    expect(code).toBe(0);
    expect(stdout.split('\n').slice(0, 2)).toEqual([
      'recordedAt,lat,lng,speedKmh,accuracyM,battery,sos',
      '2019-03-01T10:00:00.000Z,60.1716,24.9443,,,,false',
    ]);
  });

  test('waits out a server that is briefly unavailable', async () => {
    const statuses = [200, 503];
    let posts = 0;
    const flaky = createServer((request, response) => {
      posts += request.method === 'POST' ? 1 : 0;
      response.writeHead(statuses.shift() ?? 200).end('{}');
    }).listen(0, '127.0.0.1');
    onTestFinished(() => flaky.close());
    await once(flaky, 'listening');
    const {code} = await replay(['--device', newDeviceId()], {
      PORT: flaky.address().port,
    });
    expect({code, posts}).toEqual({code: 0, posts: METRES.length + 1});
  });

  const device = ['--device', newDeviceId()];
  test.each([
    [device, {}, 'No account has added device'],
    [device, {INGEST_KEY: 'some-other-ingest-key'}, 'refused the ingest key'],
    [[], {}, '--device must be 15 digits'],
    [[...device, '--pace', '0'], {}, '--pace must be a number from 0.1'],
    [[...device, '--url', 'localhost'], {}, '--url must be an address'],
  ])('refuses %j with %j', async (words, env, message) => {
    const {code, stderr} = await replay(words, env);
    expect(code).toBe(1);
    expect(stderr).toContain(message);
    expect(stderr).not.toContain('    at ');
  });

  test('says when no server answers', async () => {
    const PORT = await freePort();
    expect((await replay(device, {PORT})).stderr).toContain(
      `No server answers at http://127.0.0.1:${PORT} (ECONNREFUSED)`,
    );
  });

  test('makes no key of its own in the wrong folder', async () => {
    const DATA_DIR = join(server.env.DATA_DIR, 'elsewhere');
    const {stderr} = await replay(device, {DATA_DIR, INGEST_KEY: ''});
    expect(stderr).toContain(`There is no ingest key in ${DATA_DIR}`);
    expect(existsSync(DATA_DIR)).toBe(false);
  });
});
