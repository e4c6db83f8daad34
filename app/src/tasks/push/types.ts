export type Permission = 'granted' | 'unasked' | 'denied' | 'unsupported';

/** Where a tap leads. Strings only, since notifications carry nothing else. */
export type Target = {
  kind: 'sos' | 'alert' | 'app';
  id: string;
  trackerId: string;
};

export type Notice = {
  /** A notice replaces the one showing under the same id. */
  id: string;
  title: string;
  body: string;
  sound: 'sos' | 'ringing' | 'quiet';
  target: Target;
};

/** How alerts reach the user. A push service would be another implementation. */
export interface PushChannel {
  /** Asks for permission. Gives the address to store as `User.pushId`, if there is one. */
  register(): Promise<string | null>;
  onMessage(callback: (notice: Notice) => void): () => void;
  onOpen(callback: (target: Target) => void): () => void;
}

/** The device's notifications: notifee on phones, the Notification API in browsers. */
export type Notifier = {
  check(): Promise<{
    permission: Permission;
    isSosMuted: boolean;
    isBatteryRestricted: boolean;
  }>;
  askPermission(): Promise<void>;
  show(notice: Notice): Promise<void>;
  /** Takes back one tracker's notices, or all of them. */
  clear(trackerId?: string): Promise<void>;
  /** Puts off the warning that appears by itself if the app stops running. */
  postponePausedNotice(): Promise<void>;
  /** Null where the app cannot open them. */
  openSettings: (() => Promise<void>) | null;
  openBatterySettings(): Promise<void>;
};

export type CreateNotifier = (onTap: (target: Target) => void) => Notifier;
