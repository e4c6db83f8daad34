import type {CreateNotifier, Permission} from './types';

/** Phones' browsers have the API but refuse its constructor. Before the prompt, trying it shows nothing. */
function isSupported(): boolean {
  try {
    return (
      Notification.permission !== 'default' || Boolean(new Notification(''))
    );
  } catch {
    return false;
  }
}

function readPermission(): Permission {
  if (!isSupported()) {
    return 'unsupported';
  }
  return Notification.permission === 'default'
    ? 'unasked'
    : Notification.permission;
}

export const createNotifier: CreateNotifier = onTap => {
  const showing = new Map<
    string,
    {notification: Notification; trackerId: string}
  >();
  return {
    check: async () => ({
      permission: readPermission(),
      isSosMuted: false,
      isBatteryRestricted: false,
    }),
    async askPermission() {
      if (readPermission() === 'unasked') {
        await Notification.requestPermission();
      }
    },
    async show({id, title, body, sound, target}) {
      if (readPermission() !== 'granted') {
        return;
      }
      const options = {
        body,
        tag: id,
        icon: '/icon.svg',
        silent: sound === 'quiet',
        // Without this, a notice that replaces another makes no sound.
        renotify: sound !== 'quiet',
        requireInteraction: sound === 'sos',
      };
      const notification = new Notification(title, options);
      notification.onclick = () => {
        window.focus();
        notification.close();
        onTap(target);
      };
      showing.set(id, {notification, trackerId: target.trackerId});
    },
    async clear(trackerId) {
      for (const [id, shown] of showing) {
        if (!trackerId || shown.trackerId === trackerId) {
          shown.notification.close();
          showing.delete(id);
        }
      }
    },
    // A closed tab can schedule nothing, and a page can open no settings.
    postponePausedNotice: async () => {},
    openSettings: null,
    openBatterySettings: async () => {},
  };
};
