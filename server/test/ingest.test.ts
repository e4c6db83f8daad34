import {HOUR_MS, SECOND_MS} from '@child-gps-tracker/core';
import {afterAll, beforeAll, beforeEach, describe, expect, test} from 'vitest';
import {MAX_WAITING} from '../src/ingest/queue';
import {CENTRE, INGEST_KEY, newDeviceId, north} from './support/client';
import {rowsOf} from './support/database';
import {startStandIn, stoppedClock} from './support/standIn';

const clock = stoppedClock('2026-06-01T08:00Z');
const iso = ms => new Date(ms).toISOString();
let server, parent, tracker;

beforeAll(async () => (server = await startStandIn({clock})));
afterAll(() => server.close());
beforeEach(async () => {
  parent = await server.signUp();
  tracker = await parent.addTracker();
});

const history = (query = '') =>
  parent.must('GET', `/trackers/${tracker.id}/positions${query}`);
/** Points handed over in one turn, so that they wait together. */
const submit = (point?) =>
  server.ingest({
    deviceId: tracker.deviceId,
    ...CENTRE,
    recordedAt: clock(),
    ...point,
  });

describe('points', () => {
  test('a point reaches the tracker and its history', async () => {
    const recordedAt = iso(clock() - 1234);
    await tracker.post({
      recordedAt,
      speedKmh: 4.25,
      battery: 61,
      accuracyM: 12.5,
    });
    expect(await tracker.read()).toMatchObject({
      status: 'online',
      lastLat: CENTRE.lat,
      lastLng: CENTRE.lng,
      lastSpeedKmh: 4.25,
      lastBattery: 61,
      lastFixAt: recordedAt,
    });
    expect(await history()).toEqual([
      {
        id: expect.any(Number),
        trackerId: tracker.id,
        ...CENTRE,
        speedKmh: 4.25,
        battery: 61,
        accuracyM: 12.5,
        recordedAt,
        receivedAt: iso(clock()),
      },
    ]);
  });

  test('a wrong key, an unknown device and bad input are refused, and store nothing', async () => {
    const point = {deviceId: tracker.deviceId, ...CENTRE, recordedAt: clock()};
    for (const key of [
      INGEST_KEY.slice(1),
      INGEST_KEY.toUpperCase(),
      `${INGEST_KEY}x`,
    ]) {
      expect((await server.call('POST', '/ingest', key, point)).status).toBe(
        401,
      );
    }
    expect(
      (await tracker.tryPost({deviceId: newDeviceId(), sos: true})).status,
    ).toBe(404);
    expect(
      await tracker.tryPost({recordedAt: '2026-06-01T08:00'}),
    ).toMatchObject({status: 400, body: {field: 'recordedAt'}});
    expect(await history()).toEqual([]);
  });

  test('an impossible clock gets 422 and shows on the tracker, until a good point', async () => {
    expect(
      (await tracker.tryPost({recordedAt: '2099-01-01T00:00Z'})).status,
    ).toBe(422);
    expect(await tracker.read()).toMatchObject({
      clockFault: 'impossible',
      lastFixAt: null,
    });
    await tracker.post({recordedAt: clock() + HOUR_MS});
    expect(await tracker.read()).toMatchObject({
      clockFault: 'ahead',
      lastFixAt: iso(clock()),
    });
    await tracker.post();
    expect((await tracker.read()).clockFault).toBeNull();
  });

  test('history keeps one position for a time, within a batch and across batches', async () => {
    await Promise.all([
      submit({speedKmh: 1}),
      submit({speedKmh: 2}),
      submit({battery: 50}),
    ]);
    await submit(north(10));
    expect(await history()).toMatchObject([
      {...north(10), speedKmh: 2, battery: 50},
    ]);
  });

  test('points that wait together are judged in order of arrival', async () => {
    await tracker.addGeofence();
    const track = [
      [0, 0],
      [2, 2000],
      [1, 0],
      [3, 0],
      [4, 2000],
    ];
    await Promise.all(
      track.map(([ms, metres]) =>
        submit({...north(metres), recordedAt: clock() + ms}),
      ),
    );
    expect(
      (await tracker.alerts()).map(
        ({occurredAt}) => Date.parse(occurredAt) - clock(),
      ),
    ).toEqual([2, 3, 4]);
  });

  test('an SOS with nothing else usable gets 200, at the last known place', async () => {
    const fixAt = iso(clock());
    await tracker.post();
    clock.advance(30 * SECOND_MS);
    await tracker.post({sos: true, lat: 'x', battery: 900, recordedAt: 'now'});
    expect(await tracker.alerts()).toMatchObject([
      {type: 'sos', ...CENTRE, positionAt: fixAt, occurredAt: iso(clock())},
    ]);
  });

  test("Traccar's body is the same ingest", async () => {
    await server.must('POST', '/ingest/traccar', INGEST_KEY, {
      device: {id: 3, uniqueId: tracker.deviceId},
      position: {
        deviceId: 3,
        valid: true,
        latitude: 60,
        longitude: 25,
        speed: 10,
        fixTime: iso(clock() - 5000),
        deviceTime: iso(clock()),
        attributes: {alarm: 'lowBattery,sos', batteryLevel: 9.4},
      },
    });
    expect(await history()).toMatchObject([
      {lat: 60, lng: 25, speedKmh: 18.52, battery: 9},
    ]);
    expect(await tracker.alerts()).toMatchObject([
      {type: 'sos', occurredAt: iso(clock())},
    ]);
  });
});

test('speed and battery rules start off and armed, and their flags cannot be set', async () => {
  const path = `/trackers/${tracker.id}/alert-settings`;
  const armed = {speedArmed: true, batteryArmed: true};
  expect(await parent.must('GET', path)).toMatchObject({
    speedEnabled: false,
    batteryEnabled: false,
    ...armed,
  });
  const rules = {
    speedEnabled: true,
    speedLimitKmh: 20,
    batteryEnabled: true,
    batteryThreshold: 20,
  };
  await parent.must('PUT', path, rules);
  await tracker.post({speedKmh: 35, battery: 19});
  expect(await parent.must('PUT', path, {...rules, ...armed})).toMatchObject({
    speedArmed: false,
    batteryArmed: false,
  });
  await tracker.post({speedKmh: 36, battery: 18});
  await parent.must('PUT', path, {...rules, speedLimitKmh: 30});
  await tracker.post({speedKmh: 37, battery: 17});
  expect(await tracker.alerts()).toMatchObject([
    {type: 'speed', value: 35},
    {type: 'battery', value: 19},
    {type: 'speed', value: 37},
  ]);
});

describe('reading back', () => {
  test('alerts of several trackers page newest first, 100 at a time', async () => {
    const devices = [tracker.deviceId, (await parent.addTracker()).deviceId];
    const times = Array.from({length: 130}, (_, i) => clock() - i);
    await Promise.all(
      times.map((recordedAt, i) =>
        submit({deviceId: devices[i % 2], recordedAt, sos: true}),
      ),
    );
    const first = await parent.must('GET', '/alerts');
    const rest = await parent.must('GET', `/alerts?before=${first.at(-1).id}`);
    expect(first).toHaveLength(100);
    expect(
      [...first, ...rest].map(({occurredAt}) => Date.parse(occurredAt)),
    ).toEqual(times.reverse());
    expect((await parent.call('GET', '/alerts?limit=1001')).status).toBe(400);
  });
});

describe('under strain', () => {
  test('one point that the database refuses does not fail its batch, or leave a trace', async () => {
    const {db} = server.services;
    await tracker.addGeofence();
    await rowsOf(db, 'alter table alert add constraint trap check (lat <> 13)');
    const track = [
      CENTRE,
      CENTRE,
      north(2000),
      CENTRE,
      {lat: 13},
      CENTRE,
      north(2000),
    ];
    const results = await Promise.allSettled(
      track.map((place, i) => submit({...place, recordedAt: clock() - 10 + i})),
    );
    await rowsOf(db, 'alter table alert drop constraint trap');
    expect(results.map(({value}) => value)).toEqual(
      track.map(({lat}) => (lat === 13 ? undefined : 'stored')),
    );
    expect(await history()).toHaveLength(6);
    expect((await tracker.alerts()).map(({type}) => type)).toEqual([
      'geofence_exit',
      'geofence_enter',
      'geofence_exit',
    ]);
  });

  test('while the disk takes no points, /health does not say that all is well', async () => {
    const {db} = server.services;
    const health = async () => (await server.call('GET', '/health')).status;
    const failOnce = async () => {
      await rowsOf(
        db,
        `create function no_room() returns trigger language plpgsql as $$ begin raise disk_full; end $$;
        create trigger no_room before insert on position execute function no_room()`,
      );
      const {status} = await tracker.tryPost({sos: true});
      await rowsOf(db, 'drop function no_room cascade');
      expect([status, await health()]).toEqual([503, 503]);
    };

    await failOnce();
    expect(await tracker.alerts()).toEqual([]);
    await tracker.tryPost({deviceId: newDeviceId()});
    expect(await health()).toBe(503);
    await tracker.post();
    expect(await health()).toBe(200);

    await failOnce();
    clock.advance(30 * SECOND_MS);
    expect(await health()).toBe(200);
  });

  test('overload is refused at once, and an SOS goes ahead of the queue', async () => {
    const calling = await parent.addTracker();
    const finished = [];
    const note = (name, point?) =>
      submit(point).then(() => finished.push(name));
    const [refusal, waiting] = await server.services.db
      .transaction()
      .execute(async db => {
        // Holds up the first batch, as a slow disk would.
        await rowsOf(
          db,
          `select from tracker where id = '${tracker.id}' for update`,
        );
        const crowd = Array.from({length: MAX_WAITING}, () => note('point'));
        let answer;
        for (let i = 0; i < MAX_WAITING && !answer; i++) {
          const extra = submit().catch(error => (answer = error));
          crowd.push(extra);
          await new Promise(setImmediate);
        }
        const overHttp = await tracker.tryPost();
        return [
          overHttp,
          [...crowd, note('sos', {deviceId: calling.deviceId, sos: true})],
        ];
      });
    expect(refusal).toMatchObject({status: 503, body: {code: 'unavailable'}});
    expect(refusal.headers.get('retry-after')).toBe('1');
    await Promise.all(waiting);
    expect(finished.indexOf('sos')).toBeLessThan(MAX_WAITING / 2);
    expect(await calling.alerts()).toMatchObject([{type: 'sos'}]);
    await tracker.post();
  });
});
