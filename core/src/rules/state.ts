import type {Circle} from '../distance';
import type {GeofenceSettings} from '../input/geofence';
import type {Absence, AlertType} from '../model/alert';
import type {ClockFault} from '../model/tracker';
import type {TimedFix, Watch} from './geofence';
import type {Thresholds} from './thresholds';

export type WatchedGeofence = {
  id: string;
  settings: GeofenceSettings;
  watch: Watch;
  /** The next "expected by" moment that has not been judged. */
  deadlineAt: number | null;
};

/** All that the rules know of one tracker. Times are epoch milliseconds. */
export type TrackerState = {
  lastFix: TimedFix | null;
  lastSpeedKmh: number | null;
  lastBattery: number | null;
  clockFault: ClockFault | null;
  offlineArmed: boolean;
  /** What the device recorded before this belongs to its previous owner. */
  ownedSince: number | null;
  thresholds: Thresholds;
  geofences: WatchedGeofence[];
};

export type RaisedAlert = {
  id: string;
  type: AlertType;
  occurredAt: number;
  rungAt: number | null;
  fix: TimedFix | null;
  value?: number;
  geofence?: {id: string; name: string; circle: Circle};
  absence?: Absence;
};

export const alertGeofence = ({
  id,
  settings: {name, centerLat, centerLng, radiusM},
}: WatchedGeofence) => ({id, name, circle: {centerLat, centerLng, radiusM}});
