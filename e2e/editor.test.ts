import {join} from 'node:path';
import {distanceM} from '@child-gps-tracker/core';
import {describe, expect, test} from 'vitest';
import {CENTRE, north} from '../server/test/support/client';
import {runCommand} from '../server/test/support/command';
import {writeOsmPbf} from '../server/test/support/osm';
import {ZONE} from './support/browser';
import {addSchool, newGeofence, saveGeofence} from './support/editor';
import {
  centreOf,
  eventually,
  openTracker,
  secondsAgo,
  swipe,
  setUpWorld,
} from './support/world';

const world = setUpWorld();

const centre = ({centerLat: lat, centerLng: lng}) => ({lat, lng});
const handle = phone => phone.map().getByTitle('Centre of the geofence');

async function inEditor(prepare = mia => mia.post()) {
  const {owner, mia} = await world.family();
  await prepare(mia);
  const phone = await world.signedIn(owner);
  await newGeofence(phone);
  await phone.type('Name', 'Park');
  return {phone, mia};
}

describe('the centre is placed', () => {
  test('by an address, in 8 taps from the Map', async () => {
    const extract = join(world.env.DATA_DIR, 'town.osm.pbf');
    const school = north(900);
    writeOsmPbf(extract, {
      nodes: [
        {
          id: 1,
          ...school,
          tags: {
            'addr:street': 'Pihlajätie',
            'addr:housenumber': '4',
            'addr:city': 'Helsinki',
          },
        },
      ],
    });
    expect(
      await runCommand(['import-places', extract], world.env),
    ).toMatchObject({code: 0});
    const {owner, mia} = await world.family();
    const phone = await world.signedIn(owner);

    expect(
      await addSchool(phone, '4 PIHLAJATIE', /^Pihlajätie 4/),
    ).toBeLessThanOrEqual(8);
    const [saved] = (await mia.read()).geofences;
    expect(distanceM(centre(saved), school)).toBeLessThan(1);
    expect(saved).toMatchObject({
      radiusM: 150,
      alwaysOn: false,
      windows: [
        {
          weekdays: [1, 2, 3, 4, 5],
          startMinute: 480,
          endMinute: 900,
          timeZone: ZONE,
          expectedByMinute: null,
        },
      ],
    });
  });

  test('by tapping the map', async () => {
    const {phone, mia} = await inEditor();
    const {x, y} = await centreOf(handle(phone));
    await phone.page.touchscreen.tap(x - 60, y + 40);
    const pin = phone.map().getByTestId(`marker-${mia.id}`);
    await eventually(
      async () => (await centreOf(pin)).x - (await centreOf(handle(phone))).x,
    ).toBeGreaterThan(30);
    const {centerLat, centerLng} = await saveGeofence(phone, mia);
    expect(centerLat).toBeLessThan(CENTRE.lat);
    expect(centerLng).toBeLessThan(CENTRE.lng);
  });

  test('by dragging, also when search fails', async () => {
    const {phone, mia} = await inEditor();
    await phone.page.route('**/geo/search*', route => route.abort());
    await phone.type('Search for an address', 'school');
    await phone.see(/^Address search is not working/);
    await swipe(phone, await centreOf(handle(phone)), {x: 50, y: 0});
    const saved = await saveGeofence(phone, mia);
    expect(saved.centerLng).toBeGreaterThan(CENTRE.lng + 0.001);
  });

  test('where the tracker is now', async () => {
    const {phone, mia} = await inEditor(() => {});
    await phone.tap('Save');
    await phone.see('Place the centre on the map first.');
    await mia.post(north(500));
    await phone.tap('Where the tracker is now');
    expect(
      distanceM(centre(await saveGeofence(phone, mia)), north(500)),
    ).toBeLessThan(1);
  });
});

test('the circle follows the slider and stays in view, and a small one explains drift', async () => {
  const {phone, mia} = await inEditor();
  const slider = phone.control('slider', 'Radius');
  await slider.scrollIntoViewIfNeeded();
  await swipe(phone, await centreOf(slider), {x: 170, y: 0});
  await phone.see('5 km');
  const frame = await phone.mapFrame().boundingBox();
  await eventually(
    async () =>
      (await phone.map().locator('path.geofence').boundingBox()).height /
      frame.height,
  ).toSatisfy(share => share > 0.5 && share <= 1);

  await swipe(phone, await centreOf(slider), {x: -170, y: 0});
  await phone.see(/GPS often drifts/);
  await phone.tap('Increase: Radius');
  expect((await saveGeofence(phone, mia)).radiusM).toBe(60);
});

test('the preview counts what the last week would have raised, with times', async () => {
  const {phone} = await inEditor(async mia => {
    for (const [i, metres] of [0, 2000, 0, 170, 0].entries()) {
      await mia.post({
        ...north(metres),
        recordedAt: secondsAgo((4 - i) * 7200),
      });
    }
  });
  await phone.see(
    "You'll hear when Mia's tracker enters or leaves Park, at any time.",
  );
  await phone.see('In the last 7 days this would have raised 4 alerts.');
  await phone.tap(phone.control('checkbox', 'On enter'));
  await phone.see('In the last 7 days this would have raised 2 alerts.');
  await phone.tap('Show the times');
  expect(await phone.text(/\d\d:\d\d · Left$/).count()).toBe(2);
});

test('windows: presets, overnight, faults beside their fields, expected by, and the limit', async () => {
  const {phone, mia} = await inEditor();
  await phone.tap(phone.control('radio', 'On a schedule'));
  await phone.tap(phone.control('radio', 'Overnight'));
  await phone.see('Every day 21:00–07:00 next day');
  await phone.tap(phone.control('checkbox', 'Wednesday'));
  await phone.tap(phone.control('switch', 'Expected by'));
  await phone.field('Expected by time').fill('12:00');
  await phone.tap('Save');
  await phone.see('Expected by time must lie within the window.');
  await phone.field('Expected by time').fill('00:30');
  await phone.field('Time zone').selectOption('America/New_York');
  for (let i = 0; i < 6; i++) {
    await phone.tap('Add a window');
  }
  await phone.see('A geofence can have 7 windows. Remove one to add another.');
  expect(await phone.button('Add a window').isDisabled()).toBe(true);

  const {windows} = await saveGeofence(phone, mia);
  expect(windows.map(({timeZone}) => timeZone)).toEqual(
    Array(7).fill('America/New_York'),
  );
  await phone.see(
    'Mon, Tue, Thu–Sun 21:00–07:00 next day (New York time) · expected by 00:30',
  );
});

async function editing(geofence?) {
  const {owner, mia} = await world.family();
  await mia.addGeofence(geofence);
  await mia.post();
  const phone = await world.signedIn(owner);
  await openTracker(phone, 'Geofences');
  await phone.tap(/^School/);
  return {phone, mia};
}

test('a rename keeps the zone, an odd radius and the state', async () => {
  const windows = [
    {
      weekdays: [1, 2, 3, 4, 5, 6, 7],
      startMinute: 0,
      endMinute: 1439,
      timeZone: 'Asia/Kolkata',
    },
  ];
  const {phone, mia} = await editing({radiusM: 123, windows});
  await phone.type('Name', 'Club');
  expect(await saveGeofence(phone, mia)).toMatchObject({
    name: 'Club',
    radiusM: 123,
    lastState: 'inside',
    windows,
  });
});

test('a pause and ringing for every crossing are saved', async () => {
  const {phone, mia} = await editing();
  await phone.tap(phone.control('switch', 'Pause'));
  await phone.field('Paused until').fill('2099-01-06');
  await phone.tap(phone.control('switch', 'Ring for every crossing'));
  expect(await saveGeofence(phone, mia)).toMatchObject({
    pausedUntil: '2099-01-05T22:00:00.000Z',
    ringEveryCrossing: true,
  });
  await phone.see('Paused until 6 Jan');
});

test("leaving with changes asks first, by the browser's Back too, and so does Delete", async () => {
  const {phone, mia} = await editing();
  await phone.type('Name', 'Club');
  await phone.tap('Back');
  await phone.confirm('Keep editing');
  await phone.page.evaluate(() => history.back());
  await phone.confirm('Keep editing');
  expect(await phone.field('Name').inputValue()).toBe('Club');

  await phone.tap('Delete geofence');
  await phone.confirm('Delete');
  await phone.see('No geofences yet');
  expect((await mia.read()).geofences).toEqual([]);
});

test('a failed save says so and keeps what was typed', async () => {
  const {phone, mia} = await inEditor();
  await phone.page.route(
    '**/geofences',
    route =>
      route.fulfill({status: 500, json: {code: 'internal', message: '-'}}),
    {times: 1},
  );
  await phone.tap('Save');
  await phone.see('The server had a problem. Try again shortly.');
  expect((await saveGeofence(phone, mia)).name).toBe('Park');
});
