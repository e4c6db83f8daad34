import {MINUTE_MS} from '@child-gps-tracker/core';
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {Linking, Platform} from 'react-native';
import {t} from '../../assets/i18n';
import {colors} from '../../assets/theme';
import {paced} from './pacing';
import type {CreateNotifier, Notice, Permission, Target} from './types';

// A channel cannot be changed once made, so any change needs a new id.
const CHANNEL_IDS = {sos: 'sos-1', ringing: 'ringing-1', quiet: 'quiet-1'};
const PAUSED_ID = 'paused';
const PAUSED_AFTER_MS = 15 * MINUTE_MS;
const SAME_TAP_WITHIN_MS = 5000;
const ASKED_KEY = 'notifications-asked';

const isAndroid = () => Platform.OS === 'android';

const createChannels = () =>
  notifee.createChannels([
    {
      id: CHANNEL_IDS.sos,
      name: t('notification.sosChannel'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    },
    {
      id: CHANNEL_IDS.ringing,
      name: t('notification.ringingChannel'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    },
    {
      id: CHANNEL_IDS.quiet,
      name: t('notification.quietChannel'),
      importance: AndroidImportance.LOW,
      vibration: false,
    },
  ]);

/** On Android notifee reads titles and bodies as HTML, and names must stay text. */
const asText = (text: string) =>
  isAndroid()
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;')
    : text;

function toNotification({
  id,
  title,
  body,
  sound,
  target,
}: Omit<Notice, 'target'> & {target?: Target}): Notification {
  const isSos = sound === 'sos';
  const isQuiet = sound === 'quiet';
  return {
    id,
    title: asText(title),
    body: asText(body),
    data: target ?? {},
    android: {
      channelId: CHANNEL_IDS[sound],
      smallIcon: 'ic_notification',
      color: isSos ? colors.danger : colors.navy,
      pressAction: {id: 'default', launchActivity: 'default'},
      visibility: AndroidVisibility.PRIVATE,
      // Android 7 has no channels, and takes these two from the notification.
      importance: isQuiet ? AndroidImportance.LOW : AndroidImportance.HIGH,
      ...(!isQuiet && {sound: 'default'}),
      ...(isSos && {
        category: AndroidCategory.ALARM,
        loopSound: true,
        lightUpScreen: true,
      }),
    },
    ios: {
      ...(!isQuiet && {sound: 'default'}),
      // A thread of its own keeps an SOS out of the stack of other alerts.
      threadId: isSos ? id : 'alerts',
      interruptionLevel: isSos
        ? 'timeSensitive'
        : isQuiet
          ? 'passive'
          : 'active',
      foregroundPresentationOptions: {
        banner: !isQuiet,
        sound: !isQuiet,
        list: true,
      },
    },
  };
}

async function readPermission(): Promise<Permission> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
    return isAndroid() && (await notifee.isChannelBlocked(CHANNEL_IDS.ringing))
      ? 'denied'
      : 'granted';
  }
  // Before the first prompt Android also says denied.
  return (await AsyncStorage.getItem(ASKED_KEY)) ? 'denied' : 'unasked';
}

/** Taps arrive in three ways, and one that starts the app may arrive in two of them. */
function listenForTaps(onTap: (target: Target) => void) {
  let last = {id: '', at: 0};
  const tapped = (notification?: Notification) => {
    const target = notification?.data as Partial<Target> | undefined;
    const isRepeat =
      target?.id === last.id && Date.now() - last.at < SAME_TAP_WITHIN_MS;
    if (target?.id && !isRepeat) {
      last = {id: target.id, at: Date.now()};
      onTap(target as Target);
    }
  };
  const onEvent = async ({type, detail}: Event) => {
    if (type === EventType.PRESS) {
      tapped(detail.notification);
    }
  };
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
  notifee
    .getInitialNotification()
    .then(initial => tapped(initial?.notification));
}

async function display(notice: Notice) {
  // Only taking it back is sure to stop a looping sound.
  if (notice.target.kind === 'sos' && notice.sound !== 'sos') {
    await notifee.cancelDisplayedNotification(notice.id);
  }
  await notifee.displayNotification(toNotification(notice));
}

async function schedulePausedNotice() {
  await notifee.cancelDisplayedNotification(PAUSED_ID);
  await notifee.createTriggerNotification(
    toNotification({
      id: PAUSED_ID,
      title: t('notification.paused'),
      body: t('notification.pausedBody'),
      sound: 'ringing',
    }),
    {
      type: TriggerType.TIMESTAMP,
      timestamp: Date.now() + PAUSED_AFTER_MS,
      // The one kind of alarm that needs no special permission and fires in Doze.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );
}

export const createNotifier: CreateNotifier = onTap => {
  const channels = createChannels();
  listenForTaps(onTap);

  /** Clearing waits for this, or a notification on its way would outlive it. */
  let underWay = Promise.resolve();
  function post(work: () => Promise<void>) {
    const done = channels.then(work);
    underWay = Promise.allSettled([underWay, done]).then(() => {});
    return done;
  }
  const queue = paced(notice => post(() => display(notice)));

  return {
    async check() {
      await channels;
      return {
        permission: await readPermission(),
        isSosMuted:
          isAndroid() && (await notifee.isChannelBlocked(CHANNEL_IDS.sos)),
        isBatteryRestricted:
          isAndroid() && (await notifee.isBatteryOptimizationEnabled()),
      };
    },
    async askPermission() {
      await notifee.requestPermission();
      await AsyncStorage.setItem(ASKED_KEY, 'yes');
    },
    show: queue.show,
    async clear(trackerId) {
      queue.drop(({target}) => !trackerId || target.trackerId === trackerId);
      await underWay;
      if (!trackerId) {
        await notifee.cancelAllNotifications();
        return;
      }
      for (const {
        id,
        notification,
      } of await notifee.getDisplayedNotifications()) {
        if (id && notification.data?.trackerId === trackerId) {
          await notifee.cancelDisplayedNotification(notification.id ?? id);
        }
      }
    },
    async postponePausedNotice() {
      // iOS stops the app whenever it leaves the screen, and the app says so.
      if (isAndroid()) {
        await post(schedulePausedNotice);
      }
    },
    openSettings: () =>
      isAndroid() ? notifee.openNotificationSettings() : Linking.openSettings(),
    openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
  };
};
