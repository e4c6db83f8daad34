import {Platform} from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import {t} from '../assets/i18n';
import {colors} from '../assets/theme';

/** Android's foreground service, which keeps the stream open while the app is out of sight. */
export const keepAlive = {
  /** iOS offers nothing of the kind without Apple's push service. */
  isAvailable: () => Platform.OS === 'android',

  /** Android allows this only while the app is visible. */
  async start(): Promise<void> {
    if (!keepAlive.isAvailable() || BackgroundActions.isRunning()) {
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
  },

  async stop(): Promise<void> {
    if (BackgroundActions.isRunning()) {
      await BackgroundActions.stop();
    }
  },
};
