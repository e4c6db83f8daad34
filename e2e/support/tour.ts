import {north, PASSWORD} from '../../server/test/support/client';
import {secondsAgo} from './world';

/** A family with something on every screen, under names as long as they may be. */
export async function busyFamily(world) {
  const {owner, mia} = await world.family({
    childName: 'Mia Wolfeschlegelsteinhausener',
  });
  await world.viewerOf(mia);
  await mia.addGeofence({name: 'School of the Northern Harbour District'});
  await mia.addGeofence({
    name: 'Club',
    windows: [
      {
        weekdays: [2, 4],
        startMinute: 1260,
        endMinute: 60,
        timeZone: 'America/New_York',
        expectedByMinute: 1290,
      },
    ],
  });
  for (const [i, metres] of [0, 105, 95, 105, 95].entries()) {
    await mia.post({
      ...north(metres),
      recordedAt: secondsAgo(5 - i),
      sos: i === 4,
    });
  }
  return owner;
}

/** Visits every screen, from Welcome on, and calls `look` at each. */
export async function tour(phone, owner, look) {
  const visit = async (way, sign, name = way) => {
    await phone.tap(way);
    await phone.see(sign);
    await look(String(name));
  };
  const back = () => phone.tap('Back');

  await visit(phone.control('radio', 'Sign up'), 'Your name', 'Welcome');
  await phone.tap(phone.control('radio', 'Sign in'));
  await phone.signIn(owner.user.email, PASSWORD);
  await phone.map().getByRole('button', {name: 'Mia'}).waitFor();
  await look('Map');
  await visit('Open', 'Acknowledge', 'SOS');
  await phone.tap('Close');
  await visit('Add Tracker', 'Device ID');
  await back();
  await visit('Join a shared tracker', 'Invite code');
  await back();

  await visit(/^Mia/, 'Last update', 'Tracker Detail');
  for (const [way, sign] of [
    ['History', 'Replay'],
    ['Alerts', 'Speed alert'],
    ['Sharing', 'Grandma'],
    ['Edit', 'Colour'],
  ]) {
    await visit(way, sign);
    await back();
  }
  await visit('Geofences', 'Club');
  await visit(/^Club/, 'Time zone', 'Geofence Editor');
  await visit('Delete geofence', 'Delete Club?');
  await phone.confirm('Cancel');
  await back();
  await back();
  await back();

  await visit(phone.control('tab', 'Alerts'), 'Not acknowledged yet', 'Inbox');
  await visit(phone.control('tab', 'Settings'), 'Units', 'Settings');
  for (const [way, sign] of [
    ['Change name', 'Your name'],
    ['Change password', 'New password'],
    ['Delete account', 'Password'],
  ]) {
    await visit(way, sign);
    await back();
  }
}
