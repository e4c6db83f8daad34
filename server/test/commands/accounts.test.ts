import {existsSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import {INGEST_KEY, newDeviceId, PASSWORD} from '../support/client';
import {runCommand} from '../support/command';
import {newPlace} from '../support/place';
import {startStandIn} from '../support/standIn';

const newPasswordIn = ({stdout}) => /New password: (\S+)/.exec(stdout)[1];
const signIn = async (server, {user: {email}}, password) =>
  (await server.call('POST', '/auth/signin', null, {email, password})).status;

describe('beside a running server', () => {
  let server;
  beforeAll(async () => {
    server = await startStandIn({env: {INGEST_KEY: ''}});
  });
  afterAll(() => server.close());
  const run = (...words) => runCommand(words, {...server.env, INGEST_KEY: ''});
  const ingest = (key, deviceId) =>
    server.call('POST', '/ingest', key, {
      deviceId,
      lat: 60,
      lng: 24,
      recordedAt: Date.now(),
    });

  test('ingest-key prints the key that the server takes', async () => {
    const {deviceId} = await (await server.signUp()).addTracker();
    const {stdout} = await run('ingest-key');
    expect((await ingest(stdout.trim(), deviceId)).status).toBe(200);
  });

  test("reset-password ends that account's sessions and streams", async () => {
    const [parent, other] = [await server.signUp(), await server.signUp()];
    const stream = await parent.listen();
    const reset = await run(
      'reset-password',
      ` ${parent.user.email.toUpperCase()}`,
    );
    await stream.ended;
    expect((await parent.call('GET', '/me')).status).toBe(401);
    expect((await other.call('GET', '/me')).status).toBe(200);
    expect(await signIn(server, parent, PASSWORD)).toBe(401);
    expect(await signIn(server, parent, newPasswordIn(reset))).toBe(200);
  });

  test('release-device tells every member, and frees the device', async () => {
    const [owner, viewer] = [await server.signUp(), await server.signUp()];
    const {id, deviceId, shareWith} = await owner.addTracker();
    await shareWith(viewer);
    const streams = [await owner.listen(), await viewer.listen()];
    const typed = deviceId.replace(/\d{5}(?!$)/g, '$&-');
    expect((await run('release-device', typed)).code).toBe(0);
    for (const stream of streams) {
      await vi.waitFor(
        () => expect(stream.of('removed')).toEqual([{trackerId: id}]),
        10_000,
      );
    }
    expect(await viewer.addTracker({deviceId})).toMatchObject({deviceId});
  });

  test.each([
    [
      'reset-password',
      'nobody@example.org',
      'No account has the email nobody@example.org.',
    ],
    ['reset-password', 'nobody', 'EMAIL must be an email address.'],
    [
      'release-device',
      '1'.repeat(15),
      `No account has claimed device ${'1'.repeat(15)}.`,
    ],
    ['release-device', '123', 'ID must be 15 digits.'],
  ])('%s refuses %s', async (command, typed, message) => {
    expect(await run(command, typed)).toEqual({
      code: 1,
      stdout: '',
      stderr: `${message}\n`,
    });
  });
});

describe('with no server', () => {
  async function emptyPlace(options?) {
    const place = await newPlace(options);
    onTestFinished(place.remove);
    return place;
  }

  test('ingest-key makes one private key, unless INGEST_KEY is set', async () => {
    const {env} = await emptyPlace();
    const print = async key =>
      (await runCommand(['ingest-key'], {...env, INGEST_KEY: key})).stdout;
    expect(await print(INGEST_KEY)).toBe(`${INGEST_KEY}\n`);
    const made = await print('');
    expect(made).toMatch(/^\S{43}\n$/);
    expect(await print('')).toBe(made);
    expect(statSync(join(env.DATA_DIR, 'ingest-key')).mode % 0o1000).toBe(
      0o600,
    );
  });

  test('reset-password and release-device work on the database itself', async () => {
    const place = await emptyPlace();
    const before = await startStandIn({place});
    const parent = await before.signUp();
    const [released, kept] = [
      await parent.addTracker(),
      await parent.addTracker(),
    ];
    await released.post();
    await before.close();

    const reset = await runCommand(
      ['reset-password', parent.user.email],
      place.env,
    );
    await runCommand(['release-device', released.deviceId], place.env);

    const after = await startStandIn({place});
    onTestFinished(after.close);
    expect((await after.call('GET', '/me', parent.token)).status).toBe(401);
    const {token} = await after.must('POST', '/auth/signin', null, {
      email: parent.user.email,
      password: newPasswordIn(reset),
    });
    expect(await after.must('GET', '/trackers', token)).toMatchObject([
      {id: kept.id},
    ]);
  });

  test('a mistyped DATA_DIR gets no new database', async () => {
    const {env} = await emptyPlace({embedded: true});
    const DATA_DIR = join(env.DATA_DIR, 'mistyped');
    const {stderr} = await runCommand(['release-device', newDeviceId()], {
      ...env,
      DATA_DIR,
    });
    expect(stderr).toContain(`There is no database in ${DATA_DIR}`);
    expect(existsSync(DATA_DIR)).toBe(false);
  });

  test.each([
    ['PORT', 'eighty'],
    ['PORT', '70000'],
    ['DATABASE_URL', 'mysql://127.0.0.1/tracker'],
    ['INGEST_KEY', 'short'],
    ['TILE_URL', 'http://127.0.0.1/tiles.png'],
    ['SIGNUP', 'maybe'],
    ['TRUST_PROXY', 'everyone'],
    ['RATE_LIMIT', '5'],
  ])('%s=%s is refused by name, in one line', async (name, value) => {
    const {env} = await emptyPlace({embedded: true});
    const {code, stderr} = await runCommand(['ingest-key'], {
      ...env,
      [name]: value,
    });
    expect(code).toBe(1);
    expect(stderr).toMatch(new RegExp(`^${name} must .*\n$`));
  });
});
