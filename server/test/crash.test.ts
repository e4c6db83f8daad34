import {execFileSync} from 'node:child_process';
import {readFileSync, statSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {INGEST_KEY} from './support/client';
import {runCommand, startProcess} from './support/command';
import {prepareLoad} from './support/load';
import {newPlace} from './support/place';

let place, server;

beforeAll(async () => {
  place = await newPlace({embedded: true});
  server = await startProcess(place.env);
});
afterAll(async () => {
  await server.stop('SIGKILL');
  await place.remove();
});

test('a second process on the folder is refused, and the first goes on', async () => {
  const {code, stderr} = await runCommand([], place.env);
  expect(code).toBe(1);
  expect(stderr).toContain('is in use by another process');
  expect((await server.call('GET', '/health')).status).toBe(200);
});

test('the folder and its socket are for their owner only', () => {
  const mode = name =>
    statSync(join(place.env.DATA_DIR, name)).mode.toString(8).slice(-3);
  expect([mode('.'), mode('socket')]).toEqual(['700', '600']);
});

test('kill -9 under load loses nothing that was answered', async () => {
  const load = await prepareLoad(await server.signUp());
  for (let round = 0; round < 2; round++) {
    const running = load.run(server);
    await load.progress(10);
    await server.stop('SIGKILL');
    expect(new Set(await running)).toEqual(new Set(['gone']));
    server = await startProcess(place.env);
    await load.expectNothingLost(server);
  }
});

// Stands in for a full disk: past this size, every write to a file fails.
const limitFileSize = bytes =>
  execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`]);

test.runIf(process.platform === 'linux')(
  'a disk that takes no more gives 503, and the server recovers by itself',
  async () => {
    const parent = await server.signUp();
    const tracker = await parent.addTracker();
    const load = await prepareLoad(parent);
    const stream = await parent.listen();
    const running = load.run(server);
    await load.progress(3);

    limitFileSize(1);
    expect(new Set(await running)).toEqual(new Set([503]));
    // Points may have failed at growing their table, which the database outlives.
    // This change needs no new page, so it fails at the commit, which is fatal.
    expect((await parent.call('PATCH', '/me', {units: 'mph'})).status).toBe(
      503,
    );
    await stream.ended;
    expect((await server.call('GET', '/health')).status).toBe(503);
    expect((await tracker.tryPost({sos: true})).status).toBe(503);

    limitFileSize('unlimited');
    await expect
      .poll(async () => (await tracker.tryPost({sos: true})).status)
      .toBe(200);
    const resumed = load.run(server);
    await load.progress(3);
    load.stop();
    expect(new Set(await resumed)).toEqual(new Set(['stopped']));
    await load.expectNothingLost(server);
    expect(await tracker.alerts()).toMatchObject([{type: 'sos'}]);
    await expect.poll(async () => (await parent.listen()).status).toBe(200);

    for (const secret of [INGEST_KEY, parent.token, '60.17', '24.94']) {
      // A line's time may look like a coordinate.
      expect(server.log().replace(/^\S+Z /gm, '')).not.toContain(secret);
    }
  },
);

test('SIGTERM ends open streams and the process', async () => {
  const stream = await (await server.signUp()).listen();
  expect(await server.stop()).toEqual([0, null]);
  await stream.ended;
});

test('the generated ingest key stays, and an emptied one opens no door', async () => {
  const env = {...place.env, INGEST_KEY: ''};
  const path = join(env.DATA_DIR, 'ingest-key');
  const {stdout} = await runCommand(['ingest-key'], env);
  expect(stdout.trim()).toMatch(/^[\w-]{43}$/);
  expect(readFileSync(path, 'utf8')).toBe(stdout.trim());

  writeFileSync(path, '\n');
  await server.stop();
  expect(await runCommand([], env)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('holds no usable key'),
  });
});
