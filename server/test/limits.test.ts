import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {INGEST_KEY, newDeviceId, PASSWORD} from './support/client';
import {startStandIn} from './support/standIn';

const PROXY = '127.0.0.1';
let server;
let clients = 0;

beforeAll(
  async () =>
    (server = await startStandIn({
      env: {RATE_LIMIT: 'on', TRUST_PROXY: PROXY},
    })),
);
afterAll(() => server.close());

/** A client behind the proxy. Its address is only ever a header's text. */
function newClient(address = `192.0.2.${++clients}`) {
  const call = (method, path, token?, body?) =>
    server.call(method, path, token, body, {'x-forwarded-for': address});
  const trySignUp = () =>
    call('POST', '/auth/signup', null, {
      email: `${newDeviceId()}@example.org`,
      password: PASSWORD,
      displayName: 'Parent',
    });
  return {
    address,
    call,
    trySignUp,
    signUp: async () => (await trySignUp()).body,
    signIn: (email, password) =>
      call('POST', '/auth/signin', null, {email, password}),
  };
}

async function statusesOf(count, attempt) {
  const statuses = [];
  while (statuses.length < count) {
    statuses.push((await attempt()).status);
  }
  return statuses;
}

const expectLimit = async (max, status, attempt) =>
  expect(await statusesOf(max + 1, attempt)).toEqual([
    ...Array(max).fill(status),
    429,
  ]);

describe('rate', () => {
  test('10 sign-ups for each address behind the proxy', async () => {
    const client = newClient();
    await expectLimit(10, 201, client.trySignUp);
    const refusal = await client.trySignUp();
    expect(refusal.body.code).toBe('too_many_tries');
    expect(Number(refusal.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await newClient().trySignUp()).status).toBe(201);
    // The proxy appends what it saw to whatever the client claimed.
    expect(
      (await newClient(`198.51.100.1, ${client.address}`).trySignUp()).status,
    ).toBe(429);
  });

  test('a forwarded address is believed only from the proxy', async () => {
    await expectLimit(10, 401, async () => {
      const {statusCode} = await server.app.inject({
        method: 'POST',
        url: '/auth/signin',
        remoteAddress: '198.51.100.2',
        headers: {'x-forwarded-for': newClient().address},
        body: {email: 'nobody@example.org', password: 'guess'},
      });
      return {status: statusCode};
    });
  });

  test('only failed sign-ins count, and one stranger cannot lock a parent out', async () => {
    const [home, stranger] = [newClient(), newClient()];
    const {email} = (await home.signUp()).user;
    await expectLimit(10, 401, () => stranger.signIn(email, 'guess'));
    expect(
      await statusesOf(50, () => stranger.signIn(email, PASSWORD)),
    ).toEqual(Array(50).fill(429));
    expect(await statusesOf(12, () => home.signIn(email, PASSWORD))).toEqual(
      Array(12).fill(200),
    );
  });

  test('50 failed sign-ins for an email, from however many addresses', async () => {
    await expectLimit(50, 401, () =>
      newClient().signIn('target@example.org', 'guess'),
    );
  });

  test.each([
    [
      '10 wrong codes',
      10,
      404,
      'POST',
      '/invites/AAAAAAAA/redeem',
      () => undefined,
    ],
    [
      '10 wrong passwords on deleting',
      10,
      403,
      'DELETE',
      '/me',
      () => ({password: 'guess'}),
    ],
    [
      '10 wrong passwords on changing',
      10,
      403,
      'PATCH',
      '/me',
      () => ({currentPassword: 'guess'}),
    ],
    [
      '30 claims',
      30,
      201,
      'POST',
      '/trackers',
      () => ({deviceId: newDeviceId(), childName: 'Mia', color: '#133E87'}),
    ],
  ])('%s for an account', async (_name, max, status, method, path, body) => {
    const {token} = await newClient().signUp();
    await expectLimit(max, status, () =>
      newClient().call(method, path, token, body()),
    );
  });

  test('30 wrong codes for an address, from however many accounts', async () => {
    const client = newClient();
    const accounts = await Promise.all(Array.from({length: 4}, client.signUp));
    let tries = 0;
    await expectLimit(30, 404, () =>
      client.call(
        'POST',
        '/invites/AAAAAAAA/redeem',
        accounts[tries++ % 4].token,
      ),
    );
  });

  test('nothing locks out the tracker cloud', async () => {
    const tracker = await (await server.signUp()).addTracker();
    const answers = [];
    for (let round = 0; round < 10; round++) {
      const burst = Array.from({length: 20}, () => [
        server.call('POST', '/ingest', 'wrong-key', {}),
        tracker.tryPost({deviceId: newDeviceId()}),
        tracker.tryPost(),
      ]);
      answers.push(...(await Promise.all(burst.flat())));
    }
    expect(answers.map(({status}) => status)).toEqual(
      Array(200).fill([401, 404, 200]).flat(),
    );
  });
});

describe.each([
  ['/ingest', 404],
  ['/auth/signin', 401],
])('the body of %s', (path, whenRead) => {
  const fields = () =>
    JSON.stringify({
      deviceId: newDeviceId(),
      sos: true,
      email: `${newDeviceId()}@example.org`,
      password: 'guess',
    }).slice(1, -1);
  async function send(body, type = 'application/json') {
    const response = await fetch(server.url + path, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${INGEST_KEY}`,
        'content-type': type,
        'x-forwarded-for': newClient().address,
      },
      body,
    });
    expect(await response.json()).toMatchObject({
      code: expect.any(String),
      message: expect.any(String),
    });
    return response.status;
  }

  test('may be 64 KiB long', async () => {
    const ofLength = bytes => send(`{${fields()}}`.padEnd(bytes));
    expect([await ofLength(65_536), await ofLength(65_537)]).toEqual([
      whenRead,
      413,
    ]);
  });

  test('may nest 32 levels', async () => {
    const nested = levels =>
      send(
        `{${fields()},"x":${'['.repeat(levels - 1)}${']'.repeat(levels - 1)}}`,
      );
    expect([await nested(32), await nested(33), await nested(30_000)]).toEqual([
      whenRead,
      400,
      400,
    ]);
  });

  test('must be a JSON object', async () => {
    expect(await send(`{${fields()}}`, 'application/json; charset=UTF-8')).toBe(
      whenRead,
    );
    expect(await send(`{${fields()}}`, 'text/plain')).toBe(415);
    for (const body of ['', '{', 'null', '[]', '"text"']) {
      expect(await send(body), body).toBe(400);
    }
  });
});
