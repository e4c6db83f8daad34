import {DAY_MS} from '@child-gps-tracker/core';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {asUser} from '../src/access';
import {CENTRE, INGEST_KEY, newDeviceId, PASSWORD} from './support/client';
import {contentsOf, rowsOf, tablesOf} from './support/database';
import {startPreparedStandIn, stoppedClock} from './support/standIn';

const clock = stoppedClock('2026-06-01T08:00Z');
const served = [];
let server;

beforeAll(async () => {
  server = await startPreparedStandIn(
    app =>
      app.addHook('onRoute', ({method, url}) => {
        served.push(...[method].flat().map(each => `${each} ${url}`));
      }),
    {clock},
  );
});
afterAll(() => server.close());

/** A tracker with something in every table, and one caller of each kind. */
async function newFamily() {
  const [stranger, revoked, viewer, owner] = await Promise.all(
    Array.from({length: 4}, () => server.signUp()),
  );
  const tracker = await owner.addTracker();
  const path = `/trackers/${tracker.id}`;
  await tracker.shareWith(viewer);
  await tracker.shareWith(revoked);
  const geofence = await tracker.addGeofence();
  await tracker.post({sos: true});
  await tracker.post({recordedAt: clock() - DAY_MS});
  await owner.must('DELETE', `${path}/members/${revoked.user.id}`);
  return {
    callers: {nobody: {}, stranger, revoked, viewer, owner},
    tracker,
    geofence,
    alert: (await tracker.alerts())[0],
    invite: await owner.must('POST', `${path}/invites`),
  };
}

// The status for nobody, a stranger, a revoked viewer, a viewer and the owner.
const anyone = ok => [ok, ok, ok, ok, ok];
const signedIn = ok => [401, ok, ok, ok, ok];
const members = ok => [401, 404, 404, ok, ok];
const ownerOnly = ok => [401, 404, 404, 403, ok];
const CLOUD_ONLY = anyone(401);

const CIRCLE = {name: 'Home', centerLat: 60, centerLng: 25, radiusM: 100};
const LIMITS = {
  speedEnabled: true,
  speedLimitKmh: 20,
  batteryEnabled: true,
  batteryThreshold: 20,
};

const ROUTES = {
  // Asked for a file that is not there, since the web app may not be built.
  'GET /*': {statuses: anyone(404)},
  'HEAD /*': {statuses: anyone(404)},
  'GET /health': {statuses: anyone(200)},
  'GET /config': {statuses: anyone(200)},
  'GET /openapi.json': {statuses: anyone(200)},
  'POST /auth/signup': {
    statuses: anyone(201),
    body: () => ({
      email: `${newDeviceId()}@example.org`,
      password: PASSWORD,
      displayName: 'Parent',
    }),
  },
  'POST /auth/signin': {
    statuses: anyone(200),
    body: ({callers}) => ({
      email: callers.owner.user.email,
      password: PASSWORD,
    }),
  },
  'POST /auth/signout': {statuses: signedIn(204)},
  'GET /me': {statuses: signedIn(200)},
  'PATCH /me': {statuses: signedIn(200), body: () => ({units: 'mph'})},
  'DELETE /me': {statuses: signedIn(204), body: () => ({password: PASSWORD})},
  'GET /trackers': {statuses: signedIn(200)},
  'GET /trackers/stream': {statuses: signedIn(200)},
  'POST /trackers': {
    statuses: signedIn(201),
    body: () => ({deviceId: newDeviceId(), childName: 'Mia', color: '#133E87'}),
  },
  'PATCH /trackers/:id': {
    statuses: ownerOnly(200),
    body: () => ({childName: 'Mi'}),
  },
  'DELETE /trackers/:id': {statuses: ownerOnly(204)},
  'GET /trackers/:id/positions': {statuses: members(200)},
  'GET /trackers/:id/alert-settings': {statuses: members(200)},
  'PUT /trackers/:id/alert-settings': {
    statuses: ownerOnly(200),
    body: () => LIMITS,
  },
  'GET /trackers/:id/geofences': {statuses: members(200)},
  'POST /trackers/:id/geofences': {
    statuses: ownerOnly(201),
    body: () => CIRCLE,
  },
  'POST /trackers/:id/geofences/preview': {
    statuses: members(200),
    body: () => CIRCLE,
  },
  'PATCH /geofences/:id': {statuses: ownerOnly(200), body: () => CIRCLE},
  'DELETE /geofences/:id': {statuses: ownerOnly(204)},
  'GET /trackers/:id/invites': {statuses: ownerOnly(200)},
  'POST /trackers/:id/invites': {statuses: ownerOnly(201)},
  'DELETE /invites/:code': {statuses: ownerOnly(204)},
  // The stranger uses the code up.
  'POST /invites/:code/redeem': {statuses: [401, 200, 404, 404, 404]},
  'GET /trackers/:id/members': {statuses: ownerOnly(200)},
  'DELETE /trackers/:id/members/:userId': {statuses: ownerOnly(204)},
  'GET /alerts': {statuses: signedIn(200)},
  'POST /alerts/:id/ack': {statuses: members(200)},
  'POST /alerts/test': {statuses: signedIn(202)},
  'GET /geo/search': {statuses: signedIn(200), query: '?q=Helsinki'},
  'GET /geo/reverse': {
    statuses: signedIn(200),
    query: `?${new URLSearchParams(CENTRE)}`,
  },
  'POST /ingest': {
    statuses: CLOUD_ONLY,
    body: ({tracker}) => ({deviceId: tracker.deviceId, sos: true}),
  },
  'POST /ingest/traccar': {
    statuses: CLOUD_ONLY,
    body: ({tracker}) => ({
      device: {uniqueId: tracker.deviceId},
      position: {attributes: {alarm: 'sos'}},
    }),
  },
};

const fill = (pattern, {tracker, geofence, alert, invite, callers}) =>
  pattern
    .replace('/trackers/:id', `/trackers/${tracker.id}`)
    .replace('/geofences/:id', `/geofences/${geofence.id}`)
    .replace('/alerts/:id', `/alerts/${alert.id}`)
    .replace(':code', invite.code)
    .replace(':userId', callers.viewer.user.id)
    .replace('*', 'no-such-file');

describe('routes', () => {
  let readOnly;
  beforeAll(async () => (readOnly = await newFamily()));

  test('each has an entry in the table', () => {
    expect(served.toSorted()).toEqual(Object.keys(ROUTES).sort());
  });

  test.each(Object.entries(ROUTES))(
    '%s',
    async (route, {statuses, body, query = ''}) => {
      const [method, pattern] = route.split(' ');
      const family = method === 'GET' ? readOnly : await newFamily();
      const answered = [];
      for (const [who, {token}] of Object.entries(family.callers)) {
        const before = await contentsOf(server.services.db);
        const response = await fetch(
          server.url + fill(pattern, family) + query,
          {
            method,
            headers: {
              'content-type': 'application/json',
              ...(token && {authorization: `Bearer ${token}`}),
            },
            body: body && JSON.stringify(body(family)),
          },
        );
        const text = pattern.endsWith('/stream')
          ? await response.body.cancel()
          : await response.text();
        answered.push(response.status);
        if (!response.ok) {
          expect(await contentsOf(server.services.db), who).toEqual(before);
        }
        if (!['viewer', 'owner'].includes(who) && !route.endsWith('/redeem')) {
          expect(text ?? '', who).not.toContain(family.tracker.id);
        }
        if (who !== 'owner') {
          expect(text ?? '', who).not.toContain(family.tracker.deviceId);
        }
      }
      expect(answered).toEqual(statuses);
    },
  );

  test('the ingest key is no session', async () => {
    expect((await server.call('GET', '/trackers', INGEST_KEY)).status).toBe(
      401,
    );
  });

  test("what is someone else's is answered just like what is missing", async () => {
    const {stranger} = readOnly.callers;
    const ask = async id => {
      const {status, body} = await stranger.call(
        'GET',
        `/alerts?trackerId=${id}`,
      );
      return {status, body};
    };
    expect(await ask(readOnly.tracker.id)).toEqual({
      ...(await ask(stranger.user.id)),
      status: 404,
    });
    expect(
      (await stranger.call('GET', `/alerts?before=${readOnly.alert.id}`))
        .status,
    ).toBe(404);
  });

  test('openapi.json describes each, with its input and what it needs to be let in', async () => {
    const api = await server.must('GET', '/openapi.json');
    for (const [route, {statuses, body}] of Object.entries(ROUTES)) {
      const [method, pattern] = route.split(' ');
      if (pattern !== '/*') {
        const operation =
          api.paths[pattern.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
        const needed = statuses === CLOUD_ONLY ? 'ingestKey' : 'session';
        expect(operation.summary, route).toBeTruthy();
        expect('requestBody' in operation, route).toBe(Boolean(body));
        expect(operation.security ?? api.security, route).toEqual(
          statuses[0] === 401 ? [{[needed]: []}] : [],
        );
      }
    }
    const {schema} =
      api.paths['/ingest'].post.requestBody.content['application/json'];
    expect(schema.required).toEqual(['deviceId', 'recordedAt']);
  });
});

describe('the database itself', () => {
  let family;
  beforeAll(async () => (family = await newFamily()));

  /** The rows, or none where the statement is not allowed at all. */
  const runAs = ({user}, statement) =>
    asUser(server.services, user.id, ({db}) => rowsOf(db, statement)).catch(
      error => {
        expect(error.code, statement).toBe('42501');
        return [];
      },
    );

  async function visibleTo(caller) {
    const seen = {};
    for (const table of await tablesOf(server.services.db)) {
      const {length} = await runAs(caller, `select from "${table}"`);
      Object.assign(seen, length > 0 && {[table]: length});
    }
    return seen;
  }

  test.each(['stranger', 'revoked'])(
    'shows the %s only their own account, with no WHERE clause',
    async who => {
      expect(await tablesOf(server.services.db)).toContainEqual(
        expect.stringMatching(/^position_\d+$/),
      );
      expect(await visibleTo(family.callers[who])).toEqual({account: 1});
    },
  );

  test("shows members their tracker's rows, and invites to the owner alone", async () => {
    const shared = {
      account: 2,
      tracker: 1,
      tracker_member: 2,
      geofence: 1,
      alert: 1,
      position: 2,
    };
    expect(await visibleTo(family.callers.viewer)).toEqual(shared);
    expect(await visibleTo(family.callers.owner)).toEqual({
      ...shared,
      invite: 3,
    });
    expect(
      await runAs(family.callers.owner, 'select password_hash from account'),
    ).toEqual([]);
  });

  test.each(['stranger', 'viewer'])('lets the %s change nothing', async who => {
    const {db} = server.services;
    const caller = family.callers[who];
    const ids = `'${family.tracker.id}', '${caller.user.id}'`;
    const before = await contentsOf(db);
    for (const statement of [
      ...(await tablesOf(db)).map(table => `delete from "${table}"`),
      "update tracker set child_name = 'x'",
      'update geofence set enabled = false',
      "update invite set state = 'pending'",
      "update tracker_member set role = 'owner'",
      'update alert set lat = 1',
      `update alert set acknowledged_by = '${family.callers.owner.user.id}'`,
      `insert into tracker_member values (${ids}, 'owner', now())`,
      `insert into invite values ('AAAAAAAA', ${ids}, now())`,
      'select add_position_day(1)',
    ]) {
      await runAs(caller, statement);
    }
    expect(await contentsOf(db)).toEqual(before);
  });
});
