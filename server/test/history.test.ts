import {once} from 'node:events';
import {get} from 'node:http';
import {DAY_MS, HOUR_MS, SECOND_MS} from '@child-gps-tracker/core';
import fc from 'fast-check';
import {
  afterAll,
  beforeAll,
  beforeEach,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import {north} from './support/client';
import {rowsOf} from './support/database';
import {startStandIn, stoppedClock} from './support/standIn';

const clock = stoppedClock('2026-06-01T08:00Z');
let server, parent, tracker;

beforeAll(async () => (server = await startStandIn({clock})));
afterAll(() => server.close());
beforeEach(async () => {
  parent = await server.signUp();
  tracker = await parent.addTracker();
});

const history = (query = '') =>
  parent.must('GET', `/trackers/${tracker.id}/positions${query}`);

/** Stores evenly spaced points up to now, and gives them as history should. */
async function walk(count, everyMs) {
  const positions = Array.from({length: count}, (_, i) => {
    const at = clock() - (count - i) * everyMs;
    return {
      id: at,
      trackerId: tracker.id,
      ...north(i),
      accuracyM: i % 3 ? 12.25 : null,
      speedKmh: i % 5 ? (i % 900) / 10 : null,
      battery: i % 7 ? i % 101 : null,
      recordedAt: new Date(at).toISOString(),
      receivedAt: new Date(clock()).toISOString(),
    };
  });
  for (let i = 0; i < count; i += 1000) {
    await Promise.all(
      positions
        .slice(i, i + 1000)
        .map(each => server.ingest({...each, deviceId: tracker.deviceId})),
    );
  }
  return positions;
}

test('history runs oldest first across midnight, with `from` and without `to`', async () => {
  const midnight = Date.parse('2026-05-31T00:00Z');
  for (const hours of [1, -1, 2, 0, -2]) {
    await tracker.post({recordedAt: midnight + hours * HOUR_MS});
  }
  const found = await history(
    '?from=2026-05-31T01:00+02:00&to=2026-05-31T02:00Z',
  );
  expect(
    found.map(({recordedAt}) => (Date.parse(recordedAt) - midnight) / HOUR_MS),
  ).toEqual([-1, 0, 1]);
});

test.each([
  [2 * DAY_MS, 200],
  [2 * DAY_MS + 1, 400],
  [-1, 400],
])('a range of %i ms gets %i', async (ms, status) => {
  const answer = await parent.call(
    'GET',
    `/trackers/${tracker.id}/positions?from=${clock() - ms}&to=${clock()}`,
  );
  expect(answer.status).toBe(status);
});

test('any range gives exactly its points, however the answer is cut up', async () => {
  const positions = await walk(4000, 43_001);
  const time = fc.oneof(
    fc.constantFrom(...positions.map(({id}) => id)),
    fc.integer({min: clock() - 2 * DAY_MS, max: clock()}),
  );
  await fc.assert(
    fc.asyncProperty(time, time, async (...ends) => {
      const [from, to] = ends.sort((a, b) => a - b);
      expect(await history(`?from=${from}&to=${to}`)).toEqual(
        positions.filter(({id}) => id >= from && id < to),
      );
    }),
    {seed: 1, numRuns: 25, examples: [[clock(), clock()]]},
  );
});

test('a read that fails midway never passes for the whole route', async () => {
  const {db} = server.services;
  const last = (await walk(2000, 40 * SECOND_MS)).at(-1);
  await rowsOf(
    db,
    `create policy trap on position as restrictive
      using (1 / (recorded_at <> '${last.recordedAt}')::integer = 1)`,
  );
  onTestFinished(() => rowsOf(db, 'drop policy trap on position'));
  await expect(history()).rejects.toThrow(/terminated|500/);
  expect(await history(`?to=${last.id}`)).toHaveLength(1999);
});

test('a phone that stops reading keeps no transaction open', async () => {
  await walk(3000, 50 * SECOND_MS);
  await rowsOf(
    server.services.db,
    `insert into position select tracker_id, recorded_at + n * interval '1 second', received_at, lat, lng
      from position, generate_series(1, 20) as n where tracker_id = '${tracker.id}'`,
  );
  // Some 15 MB, which is more than the sockets between us hold.
  const request = get(
    `${server.url}/trackers/${tracker.id}/positions?from=${clock() - 2 * DAY_MS}&to=${clock()}`,
    {headers: {authorization: `Bearer ${parent.token}`}},
  );
  const [stalled] = await once(request, 'response');
  await server.services.db
    .transaction()
    .execute(db => rowsOf(db, 'lock table position'));
  await tracker.post({sos: true});
  expect(JSON.parse(Buffer.concat(await stalled.toArray()))).toHaveLength(
    63_000,
  );
});
