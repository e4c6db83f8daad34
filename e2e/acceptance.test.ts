import {DAY_MS} from '@child-gps-tracker/core';
import {expect, test} from 'vitest';
import {withDatabase} from '../server/src/commands/support';
import {readSettings} from '../server/src/settings';
import {newDeviceId, north, PASSWORD} from '../server/test/support/client';
import {ZONE} from './support/browser';
import {
  centreOf,
  eventually,
  openTracker,
  secondsAgo,
  setUpWorld,
} from './support/world';

const world = setUpWorld();

const titles = async phone =>
  (await phone.notifications()).map(({title}) => title);
const typesOf = async tracker =>
  (await tracker.alerts())
    .map(({type}) => type)
    .filter(type => type !== 'offline');
const localDate = daysAgo =>
  new Date(Date.now() - daysAgo * DAY_MS).toLocaleDateString('en-CA', {
    timeZone: ZONE,
  });

test('1. Empty start', async () => {
  const phone = await world.open();
  await phone.tap(phone.control('radio', 'Sign up'));
  await phone.type('Your name', 'Parent');
  await phone.type('Email', ' New.Parent@Example.org ');
  await phone.type('Password', PASSWORD);
  await phone.tap('Sign up');
  await phone.see('No trackers yet');
  expect(await phone.button('Add Tracker').count()).toBe(1);
});

test('2. Add a tracker', async () => {
  const owner = await world.server.signUp();
  const phone = await world.signedIn(owner);
  await phone.tap('Add Tracker');
  await phone.type('Device ID', '12345');
  await phone.type("Child's name", 'Mia');
  await phone.tap('Add Tracker');
  await phone.see('Device ID must be 15 digits.');

  await phone.type('Device ID', (await world.family()).mia.deviceId);
  await phone.tap('Add Tracker');
  await phone.see('Already owned — ask the owner to share it.');
  expect(await phone.field("Child's name").inputValue()).toBe('Mia');

  const deviceId = newDeviceId();
  await phone.type('Device ID', deviceId.replace(/(\d{5})(\d{5})/, '$1 $2-'));
  await phone.tap('Add Tracker');
  await phone.button(/^Mia Never reported/).waitFor();
  expect(await owner.must('GET', '/trackers')).toMatchObject([
    {deviceId, childName: 'Mia', status: 'never_reported'},
  ]);
});

test('3. Live update', async () => {
  const {owner, mia} = await world.family();
  const phone = await world.signedIn(owner);
  await mia.post();
  await phone.button(/^Mia Online/).waitFor();
  const marker = phone.map().getByRole('button', {name: 'Mia'});
  const before = await centreOf(marker);

  await mia.post(north(60));
  // The server holds this one until its 10 s are up; its tests count them on an injected clock.
  await eventually(async () => (await centreOf(marker)).y).toBeLessThan(
    before.y - 30,
  );
});

test('4. Geofence exit', async () => {
  const {owner, mia} = await world.family();
  await mia.addGeofence({onEnter: false});
  await mia.post();
  const phone = await world.signedIn(owner);
  await mia.post(north(2000));
  await eventually(() => titles(phone)).toEqual([
    expect.stringMatching(/^Mia left School at \d\d:\d\d$/),
  ]);

  await mia.post(north(2100));
  await phone.tab('Alerts');
  await phone.see('Mia left School');
  expect(await typesOf(mia)).toEqual(['geofence_exit']);
  expect(await phone.text('Mia left School').count()).toBe(1);
  expect(await titles(phone)).toHaveLength(1);
});

test('5. Schedule', async () => {
  const {owner, mia} = await world.family();
  await mia.post({recordedAt: '2026-06-04T12:00+03:00'});
  const phone = await world.signedIn(owner);
  await openTracker(phone, 'Geofences');
  await phone.tap('Add geofence');
  await phone.type('Name', 'School');
  await phone.tap(phone.control('radio', 'On a schedule'));
  await phone.tap('Save');
  await phone.button(/^School.*Mon–Fri 08:00–15:00/).waitFor();

  await mia.post({recordedAt: '2026-06-05T14:00+03:00'});
  await mia.post({...north(2000), recordedAt: '2026-06-06T10:00+03:00'});
  expect(await typesOf(mia)).toEqual([]);

  // The same crossing on Monday does alert, so it was the schedule that kept Saturday silent.
  await mia.post({recordedAt: '2026-06-08T09:00+03:00'});
  await mia.post({...north(2000), recordedAt: '2026-06-08T09:01+03:00'});
  await eventually(async () =>
    (await titles(phone)).filter(title => /School/.test(title)),
  ).toEqual(['Mia left School at 09:01 on 8 Jun']);
});

test('6. SOS', async () => {
  const {owner, mia} = await world.family();
  const viewer = await world.viewerOf(mia);
  const phones = await Promise.all([
    world.signedIn(owner),
    world.signedIn(viewer),
  ]);
  await mia.post({sos: true});
  for (const phone of phones) {
    await eventually(phone.notifications).toMatchObject([
      {
        title: expect.stringMatching(/^SOS from Mia/),
        silent: false,
        requireInteraction: true,
      },
    ]);
    await phone.tapNotification();
    await phone.button('Call').waitFor();
    await phone.map().getByText('Mia').waitFor();
  }

  const [parent, grandma] = phones;
  await parent.tap('Close');
  await parent.tab('Alerts');
  await parent.see('Not acknowledged yet');
  await grandma.tap('Acknowledge');
  await grandma.see(/^Acknowledged by Grandma at/);
  await parent.see(/^Acknowledged by Grandma at/);
  await parent.tab('Map');
  expect(await parent.text('SOS from Mia').count()).toBe(0);
  expect((await parent.notifications()).at(-1)).toMatchObject({
    silent: true,
    requireInteraction: false,
  });
});

async function setAlert(phone, name, slider, presses) {
  await openTracker(phone, 'Alerts');
  await phone.tap(phone.control('switch', name));
  for (let i = 0; i < presses; i++) {
    await phone.button(`Decrease: ${slider}`).press('Enter');
  }
  await phone.tap('Save');
  await phone.see('Saved');
}

test('7. Speed alert', async () => {
  const {owner, mia} = await world.family();
  const phone = await world.signedIn(owner);
  await setAlert(phone, 'Speed alert', 'Speed limit', 60);
  for (const speedKmh of [35, 36, 10, 10]) {
    await mia.post({speedKmh});
  }
  await eventually(() => titles(phone)).toEqual([
    expect.stringMatching(/^Mia was moving at 35 km\/h/),
  ]);
  expect(await typesOf(mia)).toEqual(['speed']);
  expect(
    await owner.must('GET', `/trackers/${mia.id}/alert-settings`),
  ).toMatchObject({speedLimitKmh: 20, speedArmed: true});
});

test('8. Battery alert', async () => {
  const {owner, mia} = await world.family();
  const phone = await world.signedIn(owner);
  await setAlert(phone, 'Battery alert', 'Battery level', 0);
  for (const battery of [25, 19, 18]) {
    await mia.post({battery});
  }
  await eventually(() => titles(phone)).toEqual([
    expect.stringMatching(/^Mia's tracker battery is at 19%/),
  ]);
  expect(await typesOf(mia)).toEqual(['battery']);
});

test('9. Sharing', async () => {
  const {owner, mia} = await world.family();
  const expired = await owner.must('POST', `/trackers/${mia.id}/invites`);
  await withDatabase(readSettings(world.env), db =>
    db
      .updateTable('invite')
      .set({expiresAt: secondsAgo(1)})
      .where('code', '=', expired.code)
      .execute(),
  );
  const [parent, grandma] = await Promise.all([
    world.signedIn(owner),
    world.signedIn(await world.server.signUp()),
  ]);
  await openTracker(parent, 'Sharing');
  await parent.tap('Invite');
  const code = await parent.text(/^\w{4}-\w{4}$/).innerText();

  await grandma.tap('Join a shared tracker');
  await grandma.type('Invite code', expired.code);
  await grandma.tap('Join');
  await grandma.see(/This code is wrong, used or expired/);
  await grandma.type('Invite code', code.toLowerCase());
  await grandma.tap('Join');
  await openTracker(grandma);
  await grandma.button('History').waitFor();
  expect(await grandma.button(/^(Edit|Sharing|Remove)$/).count()).toBe(0);
});

test('10. History', async () => {
  const {owner, mia} = await world.family();
  const corner = [north(0), north(200), {...north(200), lng: 24.95}];
  for (const [daysAgo, points] of [
    [3, corner],
    [2, corner.slice(1)],
  ]) {
    for (const [i, point] of points.entries()) {
      await mia.post({...point, recordedAt: `${localDate(daysAgo)}T10:0${i}Z`});
    }
  }
  const phone = await world.signedIn(owner);
  await openTracker(phone, 'History');
  await phone.see('No movement recorded.');

  const drawn = () =>
    phone
      .map()
      .locator('polyline')
      .evaluateAll(lines => lines.map(line => line.points.length));
  await phone.field('Date').fill(localDate(3));
  await eventually(drawn).toEqual([3]);
  await phone.tap('Next day');
  await eventually(drawn).toEqual([2]);

  const earliest = await phone.field('Date').getAttribute('min');
  expect((Date.parse(localDate(0)) - Date.parse(earliest)) / DAY_MS).toBe(60);
  await phone.field('Date').fill(localDate(62));
  await phone.field('Date').blur();
  expect(await phone.field('Date').inputValue()).toBe(localDate(2));
  await phone.field('Date').fill(earliest);
  expect(await phone.button('Previous day').isDisabled()).toBe(true);
});

test('11. Remove', async () => {
  const {owner, mia} = await world.family();
  await mia.post();
  const [parent, grandma] = await Promise.all([
    world.signedIn(owner),
    world.signedIn(await world.viewerOf(mia)),
  ]);
  await grandma.button(/^Mia/).waitFor();
  await openTracker(parent, 'Remove');
  await parent.confirm('Remove');
  await parent.see('No trackers yet');
  await grandma.see('No trackers yet');
  expect(await owner.must('GET', '/trackers')).toEqual([]);
});
