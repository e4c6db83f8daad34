import {randomUUID} from 'node:crypto';
import {MINUTE_MS, SECOND_MS} from '@child-gps-tracker/core';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {insertAlerts} from '../src/alerts/write';
import {INGEST_KEY, north} from './support/client';
import {startProcess} from './support/command';
import {prepareLoad} from './support/load';
import {newPlace} from './support/place';
import {countWaitingForLocks} from './support/race';
import {startStandIn, stoppedClock} from './support/standIn';
import {openStream, resumeFrom} from './support/stream';

const postTo = (server, {deviceId}, point) =>
  server.must('POST', '/ingest', INGEST_KEY, {deviceId, ...north(0), ...point});

describe('two servers on one clock', () => {
  const clock = stoppedClock('2026-06-01T08:00Z');
  let place, one, two;

  beforeAll(async () => {
    place = await newPlace();
    // At once, so that they also race to migrate.
    [one, two] = await Promise.all(
      [1, 2].map(() => startStandIn({place, clock})),
    );
  });
  afterAll(async () => {
    await Promise.all([one.close(), two.close()]);
    await place.remove();
  });

  test('the throttle holds, whichever takes the points', async () => {
    const parent = await one.signUp();
    const tracker = await parent.addTracker();
    const stream = await openStream(parent);
    for (const battery of [1, 2, 3, 4, 5]) {
      await postTo(battery % 2 ? two : one, tracker, {
        battery,
        recordedAt: clock(),
      });
      await stream.settle();
    }
    clock.advance(10 * SECOND_MS);
    one.jobs.streams();
    await stream.settle();
    expect(stream.of('tracker')).toMatchObject([
      {lastBattery: 1},
      {lastBattery: 5},
    ]);
  });

  test('crossings, late rings, expected-by and offline each fire once', async () => {
    const parent = await one.signUp();
    const tracker = await parent.addTracker();
    await tracker.addGeofence();
    await tracker.addGeofence({
      centerLat: 61,
      windows: [
        {
          weekdays: [1],
          startMinute: 480,
          endMinute: 900,
          expectedByMinute: 490,
          timeZone: 'UTC',
        },
      ],
    });
    const stream = await openStream(parent);
    for (const metres of [0, 120, 0, 120]) {
      const point = {...north(metres), recordedAt: clock.advance(SECOND_MS)};
      await Promise.all(
        [one, two, one, two].map(server => postTo(server, tracker, point)),
      );
      await stream.settle();
    }
    clock.advance(11 * MINUTE_MS);
    await Promise.all([one, two, one, two].map(({jobs}) => jobs.alerts()));
    await stream.settle();
    expect(
      stream
        .of('alert')
        .map(({type, rungAt}) => `${type} ${rungAt ? 'rung' : 'quiet'}`)
        .sort(),
    ).toEqual([
      'geofence_absent rung',
      'geofence_enter quiet',
      'geofence_exit quiet',
      'geofence_exit rung',
      'geofence_exit rung',
      'offline rung',
    ]);
    expect(await tracker.alerts()).toHaveLength(5);
  });

  test('an alert that is slow to commit is not overtaken, so no cursor skips it', async () => {
    const parent = await one.signUp();
    const [slow, quick] = [
      await parent.addTracker(),
      await parent.addTracker(),
    ];
    const live = await openStream(parent);
    const start = live.cursor();
    const {posted} = await one.services.db.transaction().execute(async db => {
      const at = clock();
      await insertAlerts([
        {
          id: randomUUID(),
          trackerId: slow.id,
          type: 'sos',
          occurredAt: at,
          rungAt: at,
          createdAt: at,
          fix: null,
        },
      ]).execute(db);
      let isAnswered = false;
      const posting = postTo(two, quick, {sos: true}).then(
        () => (isAnswered = true),
      );
      await expect
        .poll(
          async () =>
            isAnswered || (await countWaitingForLocks(two.services.db)),
        )
        .toBeTruthy();
      await live.settle();
      return {posted: posting};
    });
    await posted;
    const replayed = await openStream(parent, resumeFrom(start));
    for (const stream of [live, replayed]) {
      await stream.settle();
      expect(stream.of('alert')).toMatchObject([
        {trackerId: slow.id},
        {trackerId: quick.id},
      ]);
    }
  });

  test('revoking and signing out on one reach streams on the other', async () => {
    const [parent, viewer] = [await two.signUp(), await one.signUp()];
    const tracker = await parent.addTracker();
    await tracker.shareWith(viewer);
    const stream = await openStream(viewer);
    await parent.must(
      'DELETE',
      `/trackers/${tracker.id}/members/${viewer.user.id}`,
    );
    await tracker.post({sos: true});
    await two.must('POST', '/auth/signout', viewer.token);
    await stream.ended;
    expect(stream.events.map(({event}) => event)).toEqual(['ready', 'removed']);
  });

  test('batches that share trackers and new days do not deadlock', async () => {
    const parent = await one.signUp();
    const trackers = await Promise.all(
      Array.from({length: 20}, () => parent.addTracker()),
    );
    for (let days = 0; days < 20; days += 2) {
      const verdicts = await Promise.all(
        [one, two].flatMap((server, side) =>
          (side ? trackers.toReversed() : trackers).map(({deviceId}, i) =>
            server.ingest({
              deviceId,
              ...north(0),
              sos: true,
              recordedAt: clock() - (days + (i % 2)) * 1440 * MINUTE_MS,
            }),
          ),
        ),
      );
      expect(verdicts).toEqual(Array(40).fill('stored'));
    }
  });
});

test('kill one of two processes under load: nothing answered is lost, and every alert is streamed', async ({
  onTestFinished,
}) => {
  const place = await newPlace();
  const [survivor, victim] = await Promise.all(
    [1, 2].map(() => startProcess(place.env)),
  );
  onTestFinished(async () => {
    await Promise.all([survivor.stop(), victim.stop()]);
    await place.remove();
  });
  const parent = await survivor.signUp();
  const stream = await openStream(parent);
  const cursor = stream.cursor();
  const load = await prepareLoad(parent);
  const running = load.run(survivor, victim);
  await load.progress(10);
  await victim.stop('SIGKILL');
  load.stop();
  await running;

  const resumed = load.run(survivor);
  await load.progress(3);
  load.stop();
  expect(new Set(await resumed)).toEqual(new Set(['stopped']));
  await load.expectNothingLost(survivor);
  const last = (await parent.must('GET', '/alerts?limit=1'))[0];
  await expect.poll(() => stream.cursor()).toBe(String(last.revision));
  const streamed = stream.of('alert').slice(0, 1000);
  expect(streamed).toEqual(
    await parent.must('GET', `/alerts?changedAfter=${cursor}&limit=1000`),
  );
});
