import {DAY_MS, MINUTE_MS, SECOND_MS} from '@child-gps-tracker/core';
import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';
import {CENTRE, north} from './support/client';
import {race} from './support/race';
import {startStandIn, stoppedClock} from './support/standIn';

const clock = stoppedClock('2026-06-01T08:00Z');
const CIRCLE = {
  name: 'School',
  centerLat: CENTRE.lat,
  centerLng: CENTRE.lng,
  radiusM: 100,
};
const WINDOW = {
  weekdays: [1, 2, 3, 4, 5],
  startMinute: 480,
  endMinute: 900,
  timeZone: 'Europe/Helsinki',
};
let server, parent, tracker;

beforeAll(async () => (server = await startStandIn({clock})));
afterAll(() => server.close());
beforeEach(async () => {
  parent = await server.signUp();
  tracker = await parent.addTracker();
});

const now = () => new Date(clock()).toISOString();
const change = ({id}, fields) =>
  parent.must('PATCH', `/geofences/${id}`, fields);
const types = async () => (await tracker.alerts()).map(({type}) => type);

async function walk(...metres) {
  for (const each of metres) {
    clock.advance(10 * SECOND_MS);
    await tracker.post(north(each));
  }
}

test('an exit alert says who, where and when, and outlives its geofence', async () => {
  const {id} = await tracker.addGeofence();
  await walk(0, 2000);
  await change({id}, {name: 'Club', radiusM: 500});
  await parent.must('DELETE', `/geofences/${id}`);
  await walk(0);
  const at = new Date(clock() - 10 * SECOND_MS).toISOString();
  expect(await tracker.alerts()).toMatchObject([
    {
      type: 'geofence_exit',
      childName: 'Mia',
      geofenceId: id,
      geofenceName: 'School',
      circle: {radiusM: 100},
      ...north(2000),
      occurredAt: at,
      rungAt: at,
    },
  ]);
});

test('windows are replaced as a whole, and kept by other edits', async () => {
  const geofence = await tracker.addGeofence({
    windows: [WINDOW, {...WINDOW, weekdays: [6]}],
  });
  expect((await change(geofence, {name: 'Club'})).windows).toEqual(
    geofence.windows,
  );
  const sunday = {...WINDOW, weekdays: [7]};
  expect(await change(geofence, {windows: [sunday]})).toMatchObject({
    windows: [{...sunday, geofenceId: geofence.id}],
    stretches: [
      {from: '2026-06-07T05:00:00.000Z', until: '2026-06-07T12:01:00.000Z'},
      {from: '2026-06-14T05:00:00.000Z'},
    ],
  });
});

test.each([
  [
    'windows.1.timeZone',
    {windows: [WINDOW, {...WINDOW, timeZone: 'Mars/Olympus'}]},
  ],
  ['windows.0.endMinute', {windows: [{...WINDOW, endMinute: 480}]}],
  ['windows', {alwaysOn: false}],
])(
  'a bad %s is refused on adding, changing and previewing',
  async (field, fields) => {
    const geofence = await tracker.addGeofence();
    const path = `/trackers/${tracker.id}/geofences`;
    for (const answer of [
      await parent.call('POST', path, {...CIRCLE, ...fields}),
      await parent.call('POST', `${path}/preview`, {...CIRCLE, ...fields}),
      await parent.call('PATCH', `/geofences/${geofence.id}`, fields),
    ]) {
      expect(answer).toMatchObject({status: 400, body: {field}});
    }
    expect(await parent.must('GET', path)).toEqual([geofence]);
  },
);

test('a tracker has at most 20, also in a race', async () => {
  await Promise.all(Array.from({length: 18}, () => tracker.addGeofence()));
  const answers = await race(
    server,
    'geofence',
    Array(4).fill(CIRCLE),
    circle => parent.call('POST', `/trackers/${tracker.id}/geofences`, circle),
  );
  expect(answers.map(({status}) => status).sort()).toEqual([
    201, 201, 409, 409,
  ]);
});

test.each([
  [
    'renaming keeps the state',
    [{...CIRCLE, name: 'Club', lastState: 'outside'}],
    ['geofence_exit'],
  ],
  ['resizing forgets it', [{radiusM: 150}], []],
  ['switching off and on forgets it', [{enabled: false}, {enabled: true}], []],
  [
    'a pause that is lifted forgets it',
    [{pausedUntil: '2030-01-01T00:00Z'}, {pausedUntil: null}],
    [],
  ],
])('%s, for the very next point', async (_name, edits, raised) => {
  const geofence = await tracker.addGeofence();
  await walk(0);
  for (const edit of edits) {
    await change(geofence, edit);
  }
  await walk(2000);
  expect(await types()).toEqual(raised);
});

test('renaming while points arrive loses no crossing and repeats none', async () => {
  const geofence = await tracker.addGeofence();
  const renaming = (async () => {
    for (let i = 0; i < 20; i++) {
      await change(geofence, {name: `School ${i}`});
    }
  })();
  await walk(...Array(10).fill([0, 2000]).flat());
  await renaming;
  expect(await types()).toEqual(
    Array(10).fill(['geofence_exit', 'geofence_enter']).flat().slice(0, -1),
  );
});

test('a pause ends by itself', async () => {
  await tracker.addGeofence({pausedUntil: clock() + 25 * SECOND_MS});
  await walk(0, 2000, 0, 2000);
  expect(await tracker.alerts()).toMatchObject([
    {type: 'geofence_exit', occurredAt: now()},
  ]);
});

test('the status is dated by the last point that decided it', async () => {
  await tracker.addGeofence();
  await walk(0);
  const stateSince = now();
  await walk(10);
  const expected = [{lastState: 'inside', stateSince, decidedAt: now()}];
  expect((await tracker.read()).geofences).toMatchObject(expected);
  clock.advance(MINUTE_MS);
  await tracker.post({accuracyM: 800});
  expect(await tracker.read()).toMatchObject({
    lastFixAt: now(),
    geofences: expected,
  });
});

test('a preview gives what the stored points of seven days raised, and saves nothing', async () => {
  await tracker.addGeofence();
  const start = clock() - 7 * DAY_MS;
  const track = [
    [-2, 2000],
    [-1, 0],
    [1, 0],
    [2, 150],
    [3, 0],
    [4, 150],
    [1440, 0],
    [1441, 450, 300],
    [5000, 2000],
    [7 * 1440, 0],
  ];
  for (const [minutes, metres, accuracyM] of track) {
    await tracker.post({
      ...north(metres),
      accuracyM,
      recordedAt: start + minutes * MINUTE_MS,
    });
  }
  const raised = (await tracker.alerts())
    .filter(
      ({type, occurredAt}) =>
        type !== 'offline' && Date.parse(occurredAt) > start,
    )
    .map(({type, occurredAt, rungAt}) => ({type, occurredAt, rungAt}));
  expect(
    await parent.must(
      'POST',
      `/trackers/${tracker.id}/geofences/preview`,
      CIRCLE,
    ),
  ).toEqual({
    positionCount: 8,
    alertCount: 6,
    ringCount: 5,
    alerts: raised.reverse(),
  });
  expect((await tracker.read()).geofences).toHaveLength(1);
});
