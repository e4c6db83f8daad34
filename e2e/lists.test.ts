import {expect, test} from 'vitest';
import {north} from '../server/test/support/client';
import {eventually, secondsAgo, setUpWorld} from './support/world';

const world = setUpWorld();

/** Throws the list at height `y` to its end, again and again, until the text shows. */
const flingUntil = (phone, text, count = 1, y = 400) =>
  eventually(async () => {
    await phone.page.mouse.move(200, y);
    await phone.page.mouse.wheel(0, 30_000);
    return phone.text(text).count();
  }, 40_000).toBe(count);

test('an SOS stays pinned above any number of newer alerts, and presses are acknowledged together', async () => {
  const {owner, mia} = await world.family();
  await mia.addGeofence({ringEveryCrossing: true});
  await mia.post({recordedAt: secondsAgo(200), sos: true});
  await mia.post({lat: 0, lng: 0, sos: true});
  for (let i = 1; i <= 120; i++) {
    await mia.post({...north((i % 2) * 500), recordedAt: secondsAgo(121 - i)});
  }
  const phone = await world.signedIn(owner);
  // A first sign-in rings for these, and for none of the older crossings.
  await eventually(async () =>
    (await phone.notifications()).map(({title}) => title.slice(0, 3)),
  ).toEqual(['SOS', 'SOS']);
  await phone.tab('Alerts');
  await phone.tap(/^SOS from Mia/);
  await phone.see(/^It had no fix when pressed/);
  await phone.tap('Acknowledge all 2');
  await phone.see(/^Acknowledged by Parent/);
  await phone.tap('Close');
  expect(await phone.text('SOS from Mia').count()).toBe(0);

  // Now they are back in their place, on the second page.
  await flingUntil(phone, 'SOS from Mia', 2);
});

test('the Inbox scrolls through every page, with rows of any height and new alerts arriving', async () => {
  const {owner, mia} = await world.family();
  const first = await owner.addTracker({childName: 'Leo'});
  await first.addGeofence();
  await first.post({recordedAt: secondsAgo(2)});
  await first.post(north(500));
  await mia.addGeofence({ringEveryCrossing: true});
  const long = await owner.addTracker({
    childName: 'Mia Wolfeschlegelsteinhausener',
  });
  await long.addGeofence({
    name: 'School of the Northern Harbour District',
    ringEveryCrossing: true,
  });
  const cross = (tracker, i) =>
    tracker.post({
      ...north((i % 2) * 500),
      recordedAt: secondsAgo((400 - i) / 10),
    });
  for (let i = 0; i < 330; i++) {
    await cross(i < 200 ? mia : long, i);
  }
  const phone = await world.signedIn(owner);
  await phone.tab('Alerts');
  await phone.see(/^Mia Wolfe.* left/);
  await phone.page.mouse.move(200, 400);
  await phone.page.mouse.wheel(0, 600);
  await cross(long, 330);
  await cross(long, 331);
  await flingUntil(phone, 'Leo left School');
});

test("the Map's list scrolls to the last of many trackers", async () => {
  const owner = await world.server.signUp();
  for (let i = 100; i < 220; i++) {
    await owner.addTracker({childName: `Child ${i}`});
  }
  const phone = await world.signedIn(owner);
  await phone.see('Child 100');
  await flingUntil(phone, 'Child 219', 1, 700);
});
