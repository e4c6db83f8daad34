import {expect, test} from 'vitest';
import {north, PASSWORD} from '../server/test/support/client';
import {
  centreOf,
  eventually,
  openTracker,
  secondsAgo,
  swipe,
  setUpWorld,
} from './support/world';

const world = setUpWorld();

const label = (phone, name) => phone.map().getByRole('button', {name});

test('a stale marker is grey, and its row says "last seen"', async () => {
  const {owner, mia} = await world.family();
  await mia.addGeofence();
  await mia.post({recordedAt: secondsAgo(360)});
  const phone = await world.signedIn(owner);
  const pinColor = () =>
    phone
      .map()
      .getByTestId(`marker-${mia.id}`)
      .locator('path')
      .getAttribute('fill');
  await phone.see('Last seen at School · 6 min ago');
  expect(await pinColor()).toBe('#6E6E6E');

  await mia.post();
  await phone.see(/^At School · \d+ s ago$/);
  await eventually(pinColor).toBe('#7B3FA0');
  const first = await label(phone, 'Mia').innerText();
  await eventually(() => label(phone, 'Mia').innerText()).not.toBe(first);
});

test('a phone whose clock is slow does not show an old fix as fresh', async () => {
  const {owner, mia} = await world.family();
  await mia.post({recordedAt: secondsAgo(420)});
  const phone = await world.open();
  await phone.page.clock.setSystemTime(Date.now() - 420_000);
  await phone.signIn(owner.user.email, PASSWORD);
  await phone.see('Last seen 7 min ago');
  await eventually(() => label(phone, 'Mia').innerText()).toMatch(/7 min ago/);
});

test('two children in one place can both be read and tapped', async () => {
  const {owner, mia} = await world.family();
  const leo = await owner.addTracker({childName: 'Leo'});
  await Promise.all([mia.post(), leo.post()]);
  const phone = await world.signedIn(owner);
  for (const name of ['Mia', 'Leo']) {
    await phone.tap(label(phone, name));
    expect(await phone.control('heading', name).innerText()).toBe(name);
    await phone.tap('Back');
  }
});

test("the map leaves the user's panning alone until asked to fit again", async () => {
  const {owner, mia} = await world.family();
  await mia.post();
  const phone = await world.signedIn(owner);
  const fitted = await centreOf(label(phone, 'Mia'));
  await swipe(phone, {x: fitted.x - 100, y: fitted.y + 120}, {x: 60, y: 0});
  await eventually(
    async () => (await centreOf(label(phone, 'Mia'))).x,
  ).toBeGreaterThan(fitted.x + 30);

  await mia.post({...north(3000), battery: 55});
  await phone.see('55%');
  await eventually(
    async () => (await centreOf(label(phone, 'Mia'))).y,
  ).toBeLessThan(0);
  await phone.tap('Show all trackers');
  await eventually(async () =>
    Math.abs((await centreOf(label(phone, 'Mia'))).y - fitted.y),
  ).toBeLessThan(5);
});

test("one tracker's update touches only its own marker and row", async () => {
  const {owner, mia} = await world.family();
  const leo = await owner.addTracker({childName: 'Leo'});
  // Hours old, so that its age stands still.
  await leo.post({...north(900), recordedAt: secondsAgo(3 * 3600)});
  await mia.post();
  const phone = await world.signedIn(owner);
  await phone.see(/Tracker offline$/);
  const ofLeo = [
    phone.button(/^Leo/),
    phone.map().getByTestId(`marker-${leo.id}`).locator('../..'),
  ];
  for (const part of ofLeo) {
    await part.evaluate(element => {
      element.changes = 0;
      const all = {
        subtree: true,
        childList: true,
        attributes: true,
        characterData: true,
      };
      new MutationObserver(({length}) => (element.changes += length)).observe(
        element,
        all,
      );
    });
  }
  await mia.post({...north(20), battery: 55});
  await phone.see('55%');
  expect(
    await Promise.all(ofLeo.map(part => part.evaluate(({changes}) => changes))),
  ).toEqual([0, 0]);
});

test('a name that looks like markup stays text', async () => {
  const childName = '<img src=x onerror=alert(1)>';
  const {owner, mia} = await world.family({childName});
  const phone = await world.signedIn(owner);
  await mia.post({sos: true});
  expect(await label(phone, childName).innerText()).toContain(childName);
  await eventually(
    async () => (await phone.notifications())[0]?.title,
  ).toContain(`SOS from ${childName}`);
  expect(phone.requests.filter(url => url.endsWith('/x'))).toEqual([]);
});

test('Detail gives the facts, says when the clock is wrong, and shows only coordinates if there is no address', async () => {
  const {owner, mia} = await world.family();
  await mia.post({speedKmh: 12, battery: 64, recordedAt: secondsAgo(-3600)});
  const phone = await world.signedIn(owner);
  await openTracker(phone);
  for (const fact of [
    'Online',
    /^Near /,
    '60.17160, 24.94430',
    '12 km/h',
    '64%',
    "The tracker's clock is wrong",
  ]) {
    await phone.see(fact);
  }
  await phone.tap('Back');
  await phone.page.route('**/geo/reverse*', route => route.abort());
  await openTracker(phone);
  await phone.see('60.17160, 24.94430');
  expect(await phone.text('Address').count()).toBe(0);
});

test('History does not draw a silence as travel, and replays the points', async () => {
  const {owner, mia} = await world.family();
  for (const [i, time] of ['09:00', '09:01', '11:00', '11:01'].entries()) {
    await mia.post({
      ...north(i * 100),
      recordedAt: `${secondsAgo(2 * 86_400).slice(0, 10)}T${time}Z`,
    });
  }
  const phone = await world.signedIn(owner, {timezoneId: 'UTC'});
  await openTracker(phone, 'History');
  await phone.field('Date').fill(secondsAgo(2 * 86_400).slice(0, 10));
  await eventually(() => phone.map().locator('polyline').count()).toBe(2);
  await phone.tap('Increase: Replay');
  await phone.see(/^09:01:00/);
  await phone.field('To').fill('09:01');
  await eventually(() => phone.map().locator('polyline').count()).toBe(1);
  await phone.field('From').fill('10:00');
  await phone.see('The end time must not be before the start time.');
});
