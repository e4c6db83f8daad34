import fc from 'fast-check';
import {afterAll, beforeAll, expect, test, vi} from 'vitest';
import {CENTRE, INGEST_KEY, newDeviceId, PASSWORD} from './support/client';
import {rowsOf} from './support/database';
import {anyPassword, startStandIn, stoppedClock} from './support/standIn';

const clock = stoppedClock('2026-06-01T08:00Z');
const logged = [];
let server, parent, tracker, geofence;

beforeAll(async () => {
  for (const level of ['log', 'warn', 'error']) {
    vi.spyOn(console, level).mockImplementation(line => logged.push(line));
  }
  server = await startStandIn({clock, passwords: anyPassword});
  parent = await server.signUp();
  tracker = await parent.addTracker();
  geofence = await tracker.addGeofence();
  await parent.must('PUT', `/trackers/${tracker.id}/alert-settings`, RULES);
});
afterAll(async () => {
  await server.close();
  vi.restoreAllMocks();
});

const awkward = fc.oneof(
  fc.jsonValue({maxDepth: 2}),
  fc.double(),
  fc.string({unit: 'binary'}),
  fc.integer({min: -2, max: 1440}),
  fc.constantFrom(
    ...[
      undefined,
      null,
      true,
      '',
      ' ',
      '\0',
      '\ud800',
      '\\u0000',
      "';--",
      '{"a"}',
      'x'.repeat(300),
      [],
      {},
    ],
    ...[
      0,
      -0,
      5e-324,
      1e-46,
      1e308,
      2 ** 31,
      2 ** 53,
      90,
      -180,
      '1e999',
      'NaN',
      253_402_300_799_999,
    ],
    ...[
      '0000-01-01T00:00+18:00',
      '1969-12-31T23:59Z',
      '2000-01-01T00:00Z',
      '9999-12-31T23:59-18:00',
    ],
    JSON.parse(
      '{"__proto__":{"sos":true},"toString":1,"constructor":{"prototype":1}}',
    ),
  ),
);

const pathsIn = value =>
  typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, each]) => [
        [key],
        ...pathsIn(each).map(path => [key, ...path]),
      ])
    : [];

/** A good value with a few fields spoilt, which gets further than noise would. */
const spoilt = good =>
  fc
    .array(fc.tuple(fc.constantFrom(...pathsIn(good)), awkward), {
      minLength: 1,
      maxLength: 2,
    })
    .map(changes => {
      const copy = structuredClone(good);
      // The deepest first, while the way to it is whole.
      for (const [path, value] of changes.toSorted(
        ([a], [b]) => b.length - a.length,
      )) {
        path.slice(0, -1).reduce((object, key) => object[key], copy)[
          path.at(-1)
        ] = value;
      }
      return copy;
    });

async function fuzz(good, send, numRuns = 150) {
  await fc.assert(
    fc.asyncProperty(spoilt(good), async input => {
      const {status, body} = await send(input);
      expect(status, JSON.stringify(body)).toBeLessThan(500);
      if (status >= 400) {
        expect(body).toMatchObject({
          code: expect.any(String),
          message: expect.any(String),
        });
      }
    }),
    {seed: 8, numRuns},
  );
  // Nothing that was accepted may break what comes after it.
  await server.jobs.alerts();
  await tracker.post({sos: true});
  await tracker.read();
  await tracker.alerts();
  expect(logged).toEqual([]);
}

const RULES = {
  speedEnabled: true,
  speedLimitKmh: 20,
  batteryEnabled: true,
  batteryThreshold: 20,
};
const CIRCLE = {
  name: 'School',
  centerLat: 60,
  centerLng: 25,
  radiusM: 100,
  enabled: true,
  alwaysOn: false,
  pausedUntil: null,
  windows: [
    {
      weekdays: [1],
      startMinute: 0,
      endMinute: 900,
      expectedByMinute: 510,
      timeZone: 'Europe/Helsinki',
    },
  ],
};
const text = value =>
  encodeURIComponent(
    (typeof value === 'string'
      ? value
      : (JSON.stringify(value) ?? '')
    ).toWellFormed(),
  );

test.each([false, true])('POST /ingest with sos: %s', sos =>
  fuzz(
    {
      deviceId: tracker.deviceId,
      ...CENTRE,
      accuracyM: 5,
      speedKmh: 30,
      battery: 10,
      recordedAt: clock(),
      sos,
    },
    async point => {
      const answer = await server.call('POST', '/ingest', INGEST_KEY, point);
      if (point.sos === true && point.deviceId === tracker.deviceId) {
        expect(answer.status).toBe(200);
      }
      return answer;
    },
    400,
  ),
);

test('POST /ingest/traccar', () =>
  fuzz(
    {
      device: {uniqueId: tracker.deviceId},
      position: {
        valid: true,
        latitude: 60,
        longitude: 25,
        accuracy: 0,
        speed: 1,
        fixTime: clock(),
        deviceTime: clock(),
        attributes: {alarm: 'sos', batteryLevel: 5},
      },
    },
    body => server.call('POST', '/ingest/traccar', INGEST_KEY, body),
    300,
  ));

test.each([
  [
    'POST',
    '/auth/signup',
    {email: 'new@example.org', password: PASSWORD, displayName: 'Parent'},
  ],
  ['POST', '/auth/signin', {email: 'new@example.org', password: PASSWORD}],
  [
    'PATCH',
    '/me',
    {
      displayName: 'Parent',
      units: 'mph',
      pushId: 'a',
      password: PASSWORD,
      currentPassword: PASSWORD,
    },
  ],
  [
    'POST',
    '/trackers',
    {deviceId: newDeviceId(), childName: 'Mia', color: '#133E87'},
  ],
  ['PATCH', '/trackers/:tracker', {childName: 'Mia', color: '#133E87'}],
  ['PUT', '/trackers/:tracker/alert-settings', RULES],
  ['POST', '/trackers/:tracker/geofences/preview', CIRCLE],
  ['POST', '/trackers/:tracker/geofences', CIRCLE],
  ['PATCH', '/geofences/:geofence', CIRCLE],
])('the body of %s %s', (method, pattern, good) => {
  const path = pattern
    .replace(':tracker', tracker.id)
    .replace(':geofence', geofence.id);
  return fuzz(good, body => parent.call(method, path, body));
});

test('a pause of any length, with points in between', () =>
  fuzz({pausedUntil: null}, async ({pausedUntil}) => {
    await tracker.post();
    return parent.call('PATCH', `/geofences/${geofence.id}`, {
      ...CIRCLE,
      pausedUntil,
    });
  }));

test.each([
  [
    '/alerts',
    () => ({trackerId: tracker.id, pinned: 'true', changedAfter: 0, limit: 5}),
  ],
  ['/trackers/:tracker/positions', () => ({from: clock() - 1, to: clock()})],
  ['/trackers/:tracker/positions', () => ({to: clock()})],
  ['/geo/search', () => ({q: 'Helsinki', ...CENTRE})],
  ['/geo/reverse', () => CENTRE],
])('the query of GET %s', (pattern, good) =>
  fuzz(good(), query => {
    const pairs = Object.entries(query).map(
      ([key, value]) => `${key}=${text(value)}`,
    );
    return parent.call(
      'GET',
      `${pattern.replace(':tracker', tracker.id)}?${pairs.join('&')}`,
    );
  }),
);

test.each([
  ['GET', '/trackers/:/positions'],
  ['POST', '/invites/:/redeem'],
  ['POST', '/alerts/:/ack'],
  ['GET', '/no-such-folder/:'],
])('the path of %s %s', (method, pattern) =>
  fuzz({part: ''}, ({part}) =>
    parent.call(method, pattern.replace(':', `${text(part)}x`)),
  ),
);

test('a path that cannot be decoded is bad input', async () => {
  expect(
    await parent.call('GET', '/trackers/%E0%A4%A/positions'),
  ).toMatchObject({status: 400, body: {code: 'bad_input'}});
});

test('a fault is logged by its route, with no token, key, code or coordinate', async () => {
  const {db} = server.services;
  const {code} = await parent.must('POST', `/trackers/${tracker.id}/invites`);
  const guest = await server.signUp();
  // One fault quotes the data in its message, the other in its detail.
  await rowsOf(
    db,
    "alter table tracker add check (last_lat < 61 or (last_lat || '!')::integer > 0) not valid",
  );
  await rowsOf(db, "alter table invite add check (state <> 'used') not valid");
  for (const answer of [
    await tracker.tryPost({lat: 61.23456, lng: 23.45678}),
    await guest.call('POST', `/invites/${code}/redeem`),
  ]) {
    expect(answer).toMatchObject({
      status: 500,
      body: {message: 'The server failed. The cause is in its log.'},
    });
  }
  expect(logged).toEqual([
    expect.stringContaining('POST /ingest:'),
    expect.stringContaining('POST /invites/:code/redeem:'),
  ]);
  for (const secret of [INGEST_KEY, guest.token, code, '61.2345', '23.4567']) {
    expect(logged.join()).not.toContain(secret);
  }
});
