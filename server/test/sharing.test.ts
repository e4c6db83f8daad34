import {DAY_MS, HOUR_MS, MINUTE_MS} from '@child-gps-tracker/core';
import {afterAll, beforeAll, beforeEach, describe, expect, test} from 'vitest';
import {newDeviceId, north} from './support/client';
import {tablesHolding} from './support/database';
import {race} from './support/race';
import {anyPassword, startStandIn, stoppedClock} from './support/standIn';

const clock = stoppedClock('2026-06-01T08:00Z');
let server, owner, other, tracker;

beforeAll(
  async () => (server = await startStandIn({clock, passwords: anyPassword})),
);
afterAll(() => server.close());
beforeEach(async () => {
  [owner, other] = [
    await server.signUp(),
    await server.signUp({displayName: 'Grandparent'}),
  ];
  tracker = await owner.addTracker();
});

const times = (count, make) => Promise.all(Array.from({length: count}, make));
const statusesOf = answers => answers.map(({status}) => status).sort();
const invite = () => owner.must('POST', `/trackers/${tracker.id}/invites`);
const pending = () => owner.must('GET', `/trackers/${tracker.id}/invites`);
const membersNow = () => owner.must('GET', `/trackers/${tracker.id}/members`);
const redeem = (account, code) =>
  account.call('POST', `/invites/${encodeURIComponent(code)}/redeem`);

describe('invites', () => {
  test('a code, however it is typed, makes a viewer who sees four digits of the device', async () => {
    const {code, expiresAt} = await invite();
    expect(code).toMatch(/^[A-Z0-9]{8}$/);
    expect(Date.parse(expiresAt)).toBe(clock() + 72 * HOUR_MS);
    expect(await pending()).toMatchObject([{code, state: 'pending'}]);
    const typed = ` ${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase();
    expect((await redeem(other, typed)).body).toMatchObject({
      id: tracker.id,
      role: 'viewer',
      deviceId: tracker.deviceId.slice(-4),
    });
    expect(await pending()).toEqual([]);
    expect(await membersNow()).toMatchObject([
      {role: 'owner'},
      {role: 'viewer', displayName: 'Grandparent'},
    ]);
  });

  test('a wrong, revoked or expired code gets 404', async () => {
    const [revoked, expired, lastMoment] = await times(3, invite);
    await owner.must('DELETE', `/invites/${revoked.code}`);
    const answers = await Promise.all(
      ['AAAAAAAA', 'short', revoked.code].map(code => redeem(other, code)),
    );
    clock.advance(72 * HOUR_MS - 1);
    expect((await redeem(await server.signUp(), lastMoment.code)).status).toBe(
      200,
    );
    clock.advance(1);
    answers.push(await redeem(other, expired.code));
    expect(statusesOf(answers)).toEqual([404, 404, 404, 404]);
    expect(await pending()).toEqual([]);
    expect(await other.must('GET', '/trackers')).toEqual([]);
  });

  test('a member who redeems neither uses up the code nor changes role', async () => {
    await tracker.shareWith(other);
    const {code} = await invite();
    expect((await redeem(owner, code)).body.role).toBe('owner');
    expect((await redeem(other, code)).body.role).toBe('viewer');
    expect(await pending()).toMatchObject([{code}]);
  });

  test('of many who race for one code, one gets in', async () => {
    const accounts = await times(4, () => server.signUp());
    const {code} = await invite();
    const answers = await race(server, 'invite', accounts, each =>
      redeem(each, code),
    );
    expect(statusesOf(answers)).toEqual([200, 404, 404, 404]);
  });

  test('one account that races with two codes joins once, and uses one', async () => {
    const invites = await times(2, invite);
    const answers = await race(server, 'tracker_member', invites, ({code}) =>
      redeem(other, code),
    );
    expect(statusesOf(answers)).toEqual([200, 200]);
    expect(await pending()).toHaveLength(1);
  });

  test('ten viewers get in, also in a race, and a refused code stays good', async () => {
    await times(8, async () => tracker.shareWith(await server.signUp()));
    const guests = await times(4, async () => [
      await server.signUp(),
      (await invite()).code,
    ]);
    const answers = await race(server, 'tracker_member', guests, guest =>
      redeem(...guest),
    );
    expect(statusesOf(answers)).toEqual([200, 200, 409, 409]);
    await owner.must(
      'DELETE',
      `/trackers/${tracker.id}/members/${(await membersNow())[1].userId}`,
    );
    const refused = guests[answers.findIndex(({status}) => status === 409)];
    expect((await redeem(...refused)).status).toBe(200);
    expect(await membersNow()).toHaveLength(11);
  });

  test('at most 50 are pending, also in a race', async () => {
    await times(49, invite);
    const answers = await race(server, 'invite', [owner, owner], each =>
      each.call('POST', `/trackers/${tracker.id}/invites`),
    );
    expect(statusesOf(answers)).toEqual([201, 409]);
  });

  test('the owner cannot be revoked', async () => {
    const {status} = await owner.call(
      'DELETE',
      `/trackers/${tracker.id}/members/${owner.user.id}`,
    );
    expect(status).toBe(400);
    expect(await membersNow()).toHaveLength(1);
  });
});

describe('ownership', () => {
  const remove = (account, {id}) => account.must('DELETE', `/trackers/${id}`);

  test('of many who race for one device, one owns it', async () => {
    const claim = {deviceId: newDeviceId(), childName: 'Mia', color: '#133E87'};
    const answers = await race(
      server,
      'tracker_member',
      [owner, other, other],
      each => each.call('POST', '/trackers', claim),
    );
    expect(statusesOf(answers)).toEqual([201, 409, 409]);
    expect(answers.find(({status}) => status === 409).body.message).toBe(
      'Already owned — ask the owner to share it.',
    );
  });

  test('removal leaves no row of the tracker, even while points arrive', async () => {
    await tracker.shareWith(other);
    await tracker.addGeofence();
    await invite();
    await tracker.post({sos: true, recordedAt: clock() - 3 * DAY_MS});
    const posting = times(30, (_, i) =>
      tracker.tryPost({recordedAt: clock() + i, sos: true}),
    );
    await remove(owner, tracker);
    expect([200, 404]).toEqual(
      expect.arrayContaining(statusesOf(await posting)),
    );
    expect(await tablesHolding(server.services.db, tracker.id)).toEqual([]);
    expect((await tracker.tryPost()).status).toBe(404);
  });

  test('a new owner inherits nothing, buffered points included', async () => {
    await tracker.addGeofence();
    await tracker.post({sos: true});
    const {code} = await invite();
    const removedAt = clock.advance(MINUTE_MS);
    await remove(owner, tracker);
    clock.advance(MINUTE_MS);
    // Adding it a second time must not wipe the memory of the first owner.
    await remove(other, await other.addTracker({deviceId: tracker.deviceId}));
    const claimed = await other.addTracker({deviceId: tracker.deviceId});

    await claimed.post({...north(500), recordedAt: removedAt - 1, sos: true});
    expect(await claimed.read()).toMatchObject({
      status: 'never_reported',
      lastLat: null,
      lastBattery: null,
      geofences: [],
    });
    expect(await claimed.alerts()).toMatchObject([
      {type: 'sos', lat: null, lng: null},
    ]);
    expect((await redeem(owner, code)).status).toBe(404);

    await claimed.post({recordedAt: removedAt});
    expect(
      await other.must('GET', `/trackers/${claimed.id}/positions`),
    ).toMatchObject([{recordedAt: new Date(removedAt).toISOString()}]);
  });

  test('the same owner, adding it again, still gets its buffered points', async () => {
    await remove(owner, tracker);
    const again = await owner.addTracker({deviceId: tracker.deviceId});
    await again.post({recordedAt: clock() - MINUTE_MS});
    expect((await again.read()).status).toBe('online');
  });
});

describe('acknowledging', () => {
  test('the first member to acknowledge an SOS is recorded, and it is unpinned for all', async () => {
    await tracker.shareWith(other);
    await tracker.post({sos: true});
    const [{id}] = await owner.must('GET', '/alerts?pinned=true');
    const first = {
      acknowledgedBy: other.user.id,
      acknowledgedByName: 'Grandparent',
      acknowledgedAt: new Date(clock()).toISOString(),
    };
    const acknowledged = await other.must('POST', `/alerts/${id}/ack`);
    expect(acknowledged).toMatchObject(first);
    clock.advance(MINUTE_MS);
    expect(await owner.must('POST', `/alerts/${id}/ack`)).toEqual(acknowledged);
    expect(await owner.must('GET', '/alerts?pinned=true')).toEqual([]);
  });

  test('members who race are all told the same name', async () => {
    await tracker.shareWith(other);
    await tracker.post({sos: true});
    const [{id}] = await tracker.alerts();
    const answers = await race(server, 'alert', [owner, other], each =>
      each.must('POST', `/alerts/${id}/ack`),
    );
    expect(answers).toEqual(Array(2).fill((await tracker.alerts())[0]));
  });
});
