import {AlarmType, AndroidImportance} from '@notifee/react-native';
import {Platform} from 'react-native';
import {notifications, soundOf} from '../../../test/native/notifications';
import {pass} from '../../../test/phone';
import {anAlert, MARKUP, NOW, SOS} from '../../../test/samples';
import {noticeOf} from './notice';
import {createNotifier} from './notifier';

const isAndroid = Platform.OS === 'android';
let notifier;
let onTap;
beforeEach(() => {
  onTap = jest.fn();
  notifier = createNotifier(onTap);
});

const notice = (sound, change?, sequence = 1) =>
  noticeOf(anAlert(sequence, change), sound, 'kmh', NOW);
async function shown(...args) {
  notifier.show(notice(...args));
  await pass();
  return notifications.history.at(-1);
}

if (isAndroid) {
  test('SOS, ringing and quiet alerts have a channel each', () => {
    expect(
      notifications.channels.map(({id, importance, sound}) => [
        id,
        importance,
        sound,
      ]),
    ).toEqual([
      ['sos-1', AndroidImportance.HIGH, 'default'],
      ['ringing-1', AndroidImportance.HIGH, 'default'],
      ['quiet-1', AndroidImportance.LOW, undefined],
    ]);
  });

  test('an SOS loops, joins no group and never covers the lock screen', async () => {
    const {android} = await shown('sos', SOS);
    expect(android).toMatchObject({
      channelId: 'sos-1',
      importance: AndroidImportance.HIGH,
      loopSound: true,
      lightUpScreen: true,
      pressAction: {id: 'default', launchActivity: 'default'},
    });
    expect(android.groupId).toBeUndefined();
    expect(android.fullScreenAction).toBeUndefined();
  });

  test('a blocked channel is reported', async () => {
    notifications.blockedChannels = ['sos-1'];
    expect(await notifier.check()).toMatchObject({
      permission: 'granted',
      isSosMuted: true,
    });
    notifications.blockedChannels = ['ringing-1'];
    expect(await notifier.check()).toMatchObject({
      permission: 'denied',
      isSosMuted: false,
    });
  });

  test('"Alerts are paused" is an inexact alarm, 15 minutes ahead', async () => {
    await notifier.postponePausedNotice();
    expect(notifications.scheduled.get('paused')).toMatchObject({
      notification: {title: 'Alerts are paused'},
      trigger: {
        timestamp: NOW + 15 * 60_000,
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      },
    });
  });
} else {
  test('each SOS is time-sensitive, in a thread of its own', async () => {
    const all = [
      await shown('sos', SOS, 1),
      await shown('sos', SOS, 2),
      await shown('ringing'),
    ];
    expect(all[0].ios).toMatchObject({
      interruptionLevel: 'timeSensitive',
      foregroundPresentationOptions: {banner: true, sound: true},
    });
    expect(new Set(all.map(({ios}) => ios.threadId)).size).toBe(3);
  });

  test('"Alerts are paused" is never scheduled', async () => {
    await notifier.postponePausedNotice();
    expect(notifications.scheduled.size).toBe(0);
  });
}

test.each([
  ['sos', 'default'],
  ['ringing', 'default'],
  ['quiet', undefined],
])(
  'a %s notification carries its own sound, as iOS and Android 7 need',
  async (kind, sound) => {
    const notification = await shown(kind);
    expect(soundOf(notification)).toBe(kind);
    expect(notification[Platform.OS].sound).toBe(sound);
  },
);

test('names stay text', async () => {
  const {title, body} = await shown('ringing', {
    ...SOS,
    childName: MARKUP,
    acknowledgedAt: anAlert(1).createdAt,
    acknowledgedByName: 'A&amp;B',
  });
  expect([title, body]).toEqual(
    isAndroid
      ? [
          'SOS from &lt;img src=x onerror=alert(1)&gt; at 09:00',
          'Acknowledged by A&amp;amp;B at 09:00',
        ]
      : [`SOS from ${MARKUP} at 09:00`, 'Acknowledged by A&amp;B at 09:00'],
  );
});

test('no position is handed to the system', async () => {
  expect(JSON.stringify(await shown('sos', SOS))).not.toMatch(/52\.5|13\.4/);
});

test.each(['granted', 'denied'])(
  'permission goes from unasked to %s',
  async answer => {
    Object.assign(notifications, {permission: 'unasked', answer});
    expect((await notifier.check()).permission).toBe('unasked');
    await notifier.askPermission();
    expect((await notifier.check()).permission).toBe(answer);
  },
);

test('clearing also takes what is waiting or on its way', async () => {
  notifier.show(notice('sos', SOS, 1));
  notifier.show(notice('sos', SOS, 2));
  notifier.postponePausedNotice();
  notifier.clear();
  await pass();
  expect([...notifications.showing, ...notifications.scheduled]).toEqual([]);
});

test('a tap counts once, and again when it is repeated later', async () => {
  const notification = await shown('sos', SOS);
  notifications.tapInForeground(notification);
  await notifications.tapInBackground(notification);
  expect(onTap.mock.calls).toEqual([
    [{kind: 'sos', id: 'alert-1', trackerId: 'tracker-1'}],
  ]);
  await pass(6000);
  notifications.tapInForeground(notification);
  expect(onTap).toHaveBeenCalledTimes(2);
});
