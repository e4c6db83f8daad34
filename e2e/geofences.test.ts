import {expect, test} from 'vitest';
import {north} from '../server/test/support/client';
import {
  centreOf,
  eventually,
  openTracker,
  secondsAgo,
  setUpWorld,
} from './support/world';

const world = setUpWorld();

test('the list follows the tracker, and a stale fix never reads as inside', async () => {
  const {owner, mia} = await world.family();
  await mia.addGeofence();
  const phone = await world.signedIn(owner);
  await openTracker(phone, 'Geofences');
  await phone.see('Waiting for a fix');
  await mia.post({recordedAt: secondsAgo(400)});
  await phone.see('Last seen inside 6 min ago');
  await mia.post(north(2000));
  await phone.see(/^Outside since \d\d:\d\d$/);
  await mia.post();
  await phone.see(/^Inside since \d\d:\d\d$/);
  await phone.tap(phone.control('switch', 'Monitor School'));
  await phone.see('Off');
  expect((await mia.read()).geofences[0].enabled).toBe(false);
});

test('the list says when a schedule resumes, and explains the limit of 20', async () => {
  const {owner, mia} = await world.family();
  const weekday = ((new Date().getUTCDay() + 2) % 7) + 1;
  await mia.addGeofence({
    windows: [
      {
        weekdays: [weekday],
        startMinute: 480,
        endMinute: 900,
        timeZone: 'Europe/Helsinki',
      },
    ],
  });
  const phone = await world.signedIn(owner);
  await openTracker(phone, 'Geofences');
  await phone.see(/^Resumes \w{3} 08:00$/);
  await phone.see('1 of 20 geofences');
  await Promise.all(Array.from({length: 19}, () => mia.addGeofence()));
  await phone.see(
    'A tracker can have 20 geofences. Delete one to add another.',
  );
  expect(await phone.button('Add geofence').isDisabled()).toBe(true);
});

test('a viewer can look at geofences and alert settings, and change nothing', async () => {
  const {mia} = await world.family();
  await mia.addGeofence();
  const phone = await world.signedIn(await world.viewerOf(mia));
  await openTracker(phone, 'Geofences');
  await phone.see('Waiting for a fix');
  expect(
    await phone.page
      .getByRole('switch')
      .or(phone.button('Add geofence'))
      .count(),
  ).toBe(0);
  await phone.tap(/^School/);
  await phone.see("Only the tracker's owner can change this geofence.");
  await phone.map().locator('path.geofence').waitFor();
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('Alerts');
  expect(await phone.control('switch', 'Speed alert').isDisabled()).toBe(true);
  expect(await phone.button('Save').count()).toBe(0);
});

test('drift rings once, shares one notification, folds in the Inbox, and a real exit rings', async () => {
  const {owner, mia} = await world.family();
  await mia.addGeofence();
  const phone = await world.signedIn(owner);
  for (const [i, metres] of [95, 105, 95, 105, 95, 105].entries()) {
    await mia.post({...north(metres), recordedAt: secondsAgo(60 - i * 10)});
  }
  const sounds = async () =>
    (await phone.notifications()).map(({silent}) => !silent);
  await eventually(sounds).toEqual([true, false, false, false, false]);

  await phone.tab('Alerts');
  await phone.tap(/^4 quiet crossings at School/);
  expect(await phone.text(/ · quiet$/).count()).toBe(4);

  await mia.post(north(600));
  await eventually(sounds).toEqual([true, false, false, false, false, true]);
  expect(new Set((await phone.notifications()).map(({tag}) => tag)).size).toBe(
    1,
  );
  await phone.see('3 quiet crossings at School');
});

test('tapping an alert centres the Map on it, with the circle of a geofence deleted since', async () => {
  const {owner, mia} = await world.family();
  const {id} = await mia.addGeofence();
  const phone = await world.signedIn(owner);
  await mia.post({recordedAt: secondsAgo(400)});
  await mia.post({...north(150), recordedAt: secondsAgo(300)});
  await eventually(phone.notifications).toMatchObject([
    {body: 'This alert is late: it happened 5 min ago.'},
  ]);
  await mia.post(north(9000));
  await owner.must('DELETE', `/geofences/${id}`);

  await phone.tab('Alerts');
  await phone.tap(/^Mia left School/);
  const [exit] = await mia.alerts();
  const pin = phone.map().getByTestId(`marker-${exit.id}`).locator('svg');
  await eventually(async () => {
    const [at, middle] = await Promise.all([
      centreOf(pin),
      centreOf(phone.mapFrame()),
    ]);
    return Math.hypot(at.x - middle.x, at.y - middle.y);
  }).toBeLessThan(25);
  expect(await phone.map().locator('path.geofence').isVisible()).toBe(true);
});
