import {expect, test} from 'vitest';
import {north, PASSWORD} from '../server/test/support/client';
import {startProcess} from '../server/test/support/command';
import {eventually, openTracker, setUpWorld} from './support/world';

const world = setUpWorld();

async function watching() {
  const {owner, mia} = await world.family();
  await mia.addGeofence();
  await mia.post();
  const phone = await world.signedIn(owner);
  await phone.see(/^At School/);
  return {owner, mia, phone};
}

const saved = phone => phone.page.evaluate(() => JSON.stringify(localStorage));

test('with no network it shows the cache, blocks edits, and catches up on return', async () => {
  const {mia, phone} = await watching();
  await phone.context.setOffline(true);
  await phone.see('Offline');
  await phone.see(/^Last seen at School/);
  await openTracker(phone, 'Geofences');
  await phone.tap(phone.control('switch', 'Monitor School'));
  await phone.see('You are offline, so nothing was changed.');
  expect(await phone.control('switch', 'Monitor School').isChecked()).toBe(
    true,
  );

  await mia.post(north(2000));
  await phone.context.setOffline(false);
  await phone.seeNo('Offline');
  await phone.see(/^Outside since/);
  await eventually(phone.notifications).toHaveLength(1);
});

test('a server that is down is told apart, and is found again when it is back', async () => {
  const {mia, phone} = await watching();
  await world.server.stop('SIGKILL');
  await phone.see('Server unreachable');
  await phone.see(/^Last seen at School/);
  world.server = await startProcess({
    ...world.env,
    PORT: new URL(world.server.url).port,
  });
  await mia.post(north(2000));
  await eventually(phone.notifications, 50_000).toMatchObject([
    {title: expect.stringMatching(/^Mia left School/)},
  ]);
  await phone.seeNo('Server unreachable');
}, 120_000);

test('an alert raised while the tab was closed is shown once, however often it is opened', async () => {
  const {mia, phone} = await watching();
  await eventually(() => saved(phone)).toContain('School');
  await phone.page.goto('about:blank');
  await mia.post(north(2000));
  await phone.page.goto(world.server.url);
  await eventually(phone.notifications).toHaveLength(1);

  await phone.page.reload();
  await mia.post({sos: true, ...north(2000)});
  await eventually(phone.notifications).toMatchObject([
    {title: expect.stringMatching(/^SOS/)},
  ]);
});

test('while the stream is blocked, polling brings positions and alerts', async () => {
  const {mia, phone} = await watching();
  await phone.page.clock.install();
  await phone.page.route('**/trackers/stream', route => route.abort());
  await phone.page.reload();
  await phone.see('Live updates are interrupted');
  await mia.post({...north(2000), battery: 41});
  await phone.page.clock.fastForward(30_000);
  await phone.see('41%');
  await eventually(phone.notifications).toHaveLength(1);
});

test('a 5xx shows a toast and keeps the cache', async () => {
  const {phone} = await watching();
  await eventually(() => saved(phone)).toContain('School');
  await phone.page.route('**/trackers', route =>
    route.fulfill({status: 503, json: {code: 'unavailable', message: '-'}}),
  );
  await phone.page.reload();
  await phone.see('The server is not available. Try again shortly.');
  expect(await phone.button(/^Mia/).count()).toBe(1);
});

test('"No trackers yet" waits for an empty answer', async () => {
  const owner = await world.server.signUp();
  const phone = await world.open();
  await phone.page.route('**/trackers', route => route.abort());
  await phone.signIn(owner.user.email, PASSWORD);
  await phone.see('The server cannot be reached. Try again shortly.');
  expect(await phone.text('No trackers yet').count()).toBe(0);
  await phone.page.unroute('**/trackers');
  await phone.tap('Try again');
  await phone.see('No trackers yet');
});

test('a 401 clears the cache, returns to Welcome, and says that alerts have stopped', async () => {
  const {owner, phone} = await watching();
  await owner.must('PATCH', '/me', {
    currentPassword: PASSWORD,
    password: 'another long password',
  });
  await phone.see(
    'You were signed out. Alerts have stopped until you sign in again.',
  );
  await phone.button('Sign in').waitFor();
  await eventually(() => saved(phone)).not.toMatch(/Mia|60\.17/);
});

test('a revoked viewer loses the screen, the cache and the notifications at once', async () => {
  const {owner, mia, phone: parent} = await watching();
  const grandma = await world.signedIn(await world.viewerOf(mia));
  await mia.post(north(2000));
  await eventually(grandma.notifications).toMatchObject([{closed: false}]);
  await openTracker(grandma);

  await openTracker(parent, 'Sharing');
  await parent.tap('Revoke Grandma');
  await parent.confirm('Revoke');
  await parent.see('No viewers yet');
  await grandma.see('This tracker is no longer available');
  await eventually(grandma.notifications).toMatchObject([{closed: true}]);
  await eventually(() => saved(grandma)).not.toMatch(/Mia|60\.1/);
  expect(await owner.must('GET', `/trackers/${mia.id}/members`)).toHaveLength(
    1,
  );
});

test('with notifications denied, a banner says so and alerts are in the Inbox', async () => {
  const {owner, mia} = await world.family();
  const phone = await world.signedIn(owner, {permission: 'denied'});
  await phone.see('Alerts will only appear in the Inbox.');
  await mia.post({sos: true});
  await phone.tab('Alerts');
  await phone.see('SOS from Mia');
  expect(await phone.notifications()).toEqual([]);
  await phone.tab('Settings');
  await phone.see('Alerts cannot ring on this device now');
});
