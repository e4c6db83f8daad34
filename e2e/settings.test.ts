import {expect, test} from 'vitest';
import {PASSWORD} from '../server/test/support/client';
import {eventually, openTracker, setUpWorld} from './support/world';

const world = setUpWorld();

async function inSettings() {
  const {owner, mia} = await world.family();
  const phone = await world.signedIn(owner);
  await phone.tab('Settings');
  return {owner, mia, phone};
}

test('a failed sign-in shows a toast and keeps the email', async () => {
  const phone = await world.open();
  await phone.type('Email', 'nobody@example.org');
  await phone.type('Password', PASSWORD);
  await phone.tap('Sign in');
  await phone.see('The email or the password is wrong.');
  expect(await phone.field('Email').inputValue()).toBe('nobody@example.org');
});

test('the test alert travels through the server', async () => {
  const {phone} = await inSettings();
  await phone.see('Alerts can reach this device now');
  await phone.see(/alerts arrive only while this tab is open/);
  await phone.tap('Send a test alert');
  await phone.see(
    'The test alert came through the server and reached this device.',
  );
  expect(await phone.notifications()).toMatchObject([{title: 'Test alert'}]);
});

test('a limit in mph does not creep when it is saved again', async () => {
  const {owner, mia, phone} = await inSettings();
  await phone.field('Units').selectOption('mph');
  await eventually(async () => (await owner.must('GET', '/me')).units).toBe(
    'mph',
  );
  await phone.tab('Map');
  await openTracker(phone, 'Alerts');
  await phone.tap(phone.control('switch', 'Speed alert'));
  await phone.tap('Increase: Speed limit');
  for (let i = 0; i < 2; i++) {
    await phone.see('51 mph');
    await phone.tap('Save');
    await phone.tap('Alerts');
    expect(
      (await owner.must('GET', `/trackers/${mia.id}/alert-settings`))
        .speedLimitKmh,
    ).toBe(82);
  }
});

test('the name and the password can be changed, and a wrong password keeps the session', async () => {
  const {owner, phone} = await inSettings();
  await phone.tap('Change name');
  await phone.type('Your name', '  Dad ');
  await phone.tap('Save');
  await phone.see('Dad');

  await phone.tap('Change password');
  await phone.type('Current password', 'not the password');
  await phone.type('New password', 'a new long password');
  await phone.tap('Save');
  await phone.see('That is not your password.');
  await phone.type('Current password', PASSWORD);
  await phone.tap('Save');
  await phone.see('Password changed');
  const signIn = {email: owner.user.email, password: 'a new long password'};
  expect(
    (await world.server.call('POST', '/auth/signin', null, signIn)).status,
  ).toBe(200);
});

test('signing out asks first, and ends the session on the server', async () => {
  const {phone} = await inSettings();
  await phone.tap('Sign out');
  const answer = phone.page.waitForResponse('**/auth/signout');
  await phone.confirm('Sign out');
  expect((await answer).status()).toBe(204);
  await phone.button('Sign in').waitFor();
  expect(await phone.text(/You were signed out/).count()).toBe(0);
});

test('deleting the account takes its tracker from a viewer too', async () => {
  const {mia, phone} = await inSettings();
  const viewer = await world.viewerOf(mia);
  await phone.tap('Delete account');
  await phone.type('Password', PASSWORD);
  await phone.tap('Delete for good');
  await phone.button('Sign in').waitFor();
  expect(await viewer.must('GET', '/trackers')).toEqual([]);
});

test('a tracker can be renamed and recoloured, and an invite revoked', async () => {
  const {owner, mia} = await world.family();
  const phone = await world.signedIn(owner);
  await openTracker(phone, 'Edit');
  await phone.type("Child's name", 'Mimi');
  await phone.tap(phone.control('radio', 'Teal'));
  await phone.tap('Save');
  await phone.control('heading', 'Mimi').waitFor();
  expect(await mia.read()).toMatchObject({childName: 'Mimi', color: '#00796B'});

  await phone.tap('Sharing');
  await phone.tap('Invite');
  await phone.tap(/^Revoke /);
  await phone.confirm('Revoke');
  await phone.see('No pending invites');
  expect(await owner.must('GET', `/trackers/${mia.id}/invites`)).toEqual([]);
});
