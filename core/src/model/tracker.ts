import type {Geofence} from './geofence';
import type {Timestamp} from './time';

export type Role = 'owner' | 'viewer';
export type TrackerStatus = 'online' | 'offline' | 'never_reported';

/**
 * `rollover` and `ahead` are corrected on arrival. Points from an `impossible`
 * clock are refused, so the marker stands still until the clock is set.
 */
export type ClockFault = 'rollover' | 'ahead' | 'impossible';

export type Tracker = {
  id: string;
  /** Viewers get only the last four digits. */
  deviceId: string;
  ownerId: string;
  ownerName: string;
  role: Role;
  childName: string;
  color: string;
  lastLat: number | null;
  lastLng: number | null;
  lastAccuracyM: number | null;
  lastSpeedKmh: number | null;
  lastBattery: number | null;
  lastFixAt: Timestamp | null;
  status: TrackerStatus;
  clockFault: ClockFault | null;
  /** Read together with the position, so "At School" never outlives it. */
  geofences: Geofence[];
  /** Grows with every change: of two copies, keep the higher. */
  revision: number;
  createdAt: Timestamp;
};

export type Position = {
  id: number;
  trackerId: string;
  lat: number;
  lng: number;
  accuracyM: number | null;
  speedKmh: number | null;
  battery: number | null;
  recordedAt: Timestamp;
  receivedAt: Timestamp;
};
