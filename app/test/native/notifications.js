/* eslint-env jest */
import {AppRegistry, DeviceEventEmitter, Platform} from 'react-native';

// From notifee's utils.ts and types, which cannot load before its native module is in place.
const EVENT = 'app.notifee.notification-event';
const IOS_BACKGROUND_EVENT = 'app.notifee.notification-event-background';
const PRESS = 1;
const STATUS = {
  unasked: Platform.select({android: 0, ios: -1}),
  denied: 0,
  granted: 1,
};

const headlessTasks = new Map();
AppRegistry.registerHeadlessTask = (name, task) =>
  headlessTasks.set(name, task);

const settings = () => ({
  authorizationStatus: STATUS[notifications.permission],
});
const pressOf = notification => ({type: PRESS, detail: {notification}});

/** The native side of notifee. Its real JavaScript checks all that arrives here. */
export const notifications = {
  native: {
    ANDROID_API_LEVEL: Platform.select({android: 36}),
    addListener() {},
    removeListeners() {},
    async createChannels(channels) {
      notifications.channels = channels;
    },
    async displayNotification(notification) {
      notifications.history.push(notification);
      notifications.showing.set(notification.id, notification);
    },
    async createTriggerNotification(notification, trigger) {
      notifications.scheduled.set(notification.id, {notification, trigger});
    },
    getDisplayedNotifications: async () =>
      [...notifications.showing].map(([id, notification]) => ({
        id,
        notification,
      })),
    async cancelDisplayedNotification(id) {
      notifications.cancelled.push(id);
      notifications.showing.delete(id);
    },
    async cancelAllNotificationsWithIds(ids) {
      ids.forEach(notifications.native.cancelDisplayedNotification);
    },
    async cancelAllNotifications() {
      notifications.showing.clear();
      notifications.scheduled.clear();
    },
    getInitialNotification: async () =>
      notifications.launchedBy && {notification: notifications.launchedBy},
    getNotificationSettings: async () => settings(),
    requestPermission: jest.fn(async () => {
      notifications.permission = notifications.answer;
      return settings();
    }),
    isChannelBlocked: async id => notifications.blockedChannels.includes(id),
    isBatteryOptimizationEnabled: async () => notifications.isBatteryOptimized,
    openBatteryOptimizationSettings: jest.fn(async () => {}),
    openNotificationSettings: jest.fn(async () => {}),
  },

  tapInForeground: notification =>
    DeviceEventEmitter.emit(EVENT, pressOf(notification)),
  tapInBackground: notification =>
    Platform.OS === 'android'
      ? headlessTasks.get(EVENT)()(pressOf(notification))
      : DeviceEventEmitter.emit(IOS_BACKGROUND_EVENT, pressOf(notification)),

  reset() {
    Object.assign(notifications, {
      channels: [],
      history: [],
      cancelled: [],
      showing: new Map(),
      scheduled: new Map(),
      launchedBy: null,
      permission: 'granted',
      /** What the user will say to the prompt. */
      answer: 'granted',
      blockedChannels: [],
      isBatteryOptimized: false,
    });
  },
};

const IOS_SOUNDS = {timeSensitive: 'sos', active: 'ringing', passive: 'quiet'};

/** `sos`, `ringing` or `quiet`, by what this platform goes by. */
export const soundOf = ({android, ios}) =>
  Platform.OS === 'android'
    ? android.channelId.split('-')[0]
    : IOS_SOUNDS[ios.interruptionLevel];

/** The sound of each notification shown for this alert, in order. */
export const soundsFor = ({id}) =>
  notifications.history.filter(({data}) => data.id === id).map(soundOf);
