import {Platform} from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import {t} from '../assets/i18n';
import {colors} from '../assets/theme';

let lastChange: Promise<unknown> = Promise.resolve();

/**
 * The library counts as running only once a start has finished. A second start
 * meanwhile would stop a service that is still starting, for which Android ends the app.
 */
function inTurn(change: () => Promise<void>): Promise<void> {
  const done = lastChange.then(change);
  lastChange = done.catch(() => {});
  return done;
}

/** Android's foreground service, which keeps the stream open while the app is out of sight. */
export const keepAlive = {
  /** iOS offers nothing of the kind without Apple's push service. */
  isAvailable: () => Platform.OS === 'android',

  isRunning: () => BackgroundActions.isRunning(),

  /** Android allows this only while the app is visible. */
  start: (): Promise<void> =>
    inTurn(async () => {
      if (!keepAlive.isAvailable() || keepAlive.isRunning()) {
        return;
      }
      // The stream lives outside the task, which only has to last until `stop`.
      await BackgroundActions.start(() => new Promise(() => {}), {
        taskName: 'alerts',
        taskTitle: t('notification.watching'),
        taskDesc: t('notification.watchingBody'),
        taskIcon: {name: 'ic_notification', type: 'drawable'},
        color: colors.navy,
        // `dataSync` would be cut off after six hours a day.
        foregroundServiceType: ['specialUse'],
      });
    }),

  stop: (): Promise<void> =>
    inTurn(async () => {
      if (keepAlive.isRunning()) {
        await BackgroundActions.stop();
      }
    }),
};
