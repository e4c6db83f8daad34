import type {Circle} from '../distance';
import type {Crossing} from './geofence';
import type {Timestamp} from './time';

export type AlertType =
  Crossing | 'geofence_absent' | 'sos' | 'speed' | 'battery' | 'offline';

export type Absence = 'elsewhere' | 'no_fresh_fix';

export type Alert = {
  id: string;
  trackerId: string;
  childName: string;
  type: AlertType;
  /** The geofence as it was; it may have been changed or deleted since. */
  geofenceId: string | null;
  geofenceName: string | null;
  circle: Circle | null;
  absence: Absence | null;
  lat: number | null;
  lng: number | null;
  /** When the tracker was at `lat`, `lng`: earlier if it had no fix then. */
  positionAt: Timestamp | null;
  /** Speed in km/h, or battery in percent. */
  value: number | null;
  occurredAt: Timestamp;
  /** Null while the alert is quiet. */
  rungAt: Timestamp | null;
  createdAt: Timestamp;
  acknowledgedBy: string | null;
  acknowledgedByName: string | null;
  acknowledgedAt: Timestamp | null;
  /** Orders alerts as they were raised, and never changes. */
  sequence: number;
  /** Grows when any alert is raised or changed; it is the stream's cursor. */
  revision: number;
};

export type AlertSetting = {
  trackerId: string;
  speedEnabled: boolean;
  speedLimitKmh: number;
  batteryEnabled: boolean;
  batteryThreshold: number;
  speedArmed: boolean;
  batteryArmed: boolean;
};

/** An SOS stays pinned until a member acknowledges it. */
export const isPinned = (alert: Pick<Alert, 'type' | 'acknowledgedAt'>) =>
  alert.type === 'sos' && alert.acknowledgedAt === null;
