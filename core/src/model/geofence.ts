import type {Circle} from '../distance';
import type {Timestamp} from './time';

export type GeofenceState = 'inside' | 'outside' | 'unknown';
export type Crossing = 'geofence_enter' | 'geofence_exit';

export type WindowTimes = {
  /** 1 is Monday. An overnight window belongs to the day it starts on. */
  weekdays: number[];
  startMinute: number;
  /** This minute counts too. */
  endMinute: number;
  timeZone: string;
  expectedByMinute: number | null;
};

export type ScheduleWindow = WindowTimes & {id: string; geofenceId: string};

/** Unbroken monitored time; `until` is not part of it. Null is an open end. */
export type Stretch = {from: Timestamp | null; until: Timestamp | null};

export type Geofence = Circle & {
  id: string;
  trackerId: string;
  name: string;
  onEnter: boolean;
  onExit: boolean;
  enabled: boolean;
  alwaysOn: boolean;
  ringEveryCrossing: boolean;
  pausedUntil: Timestamp | null;
  windows: ScheduleWindow[];
  lastState: GeofenceState;
  /** The first point that showed `lastState`. */
  stateSince: Timestamp | null;
  /** The last point that showed `lastState`. Rough fixes do not move it. */
  decidedAt: Timestamp | null;
  /**
   * The next two stretches, the present one included. The server works them
   * out because phones do not know every time zone.
   */
  stretches: Stretch[];
};

export type PreviewAlert = {
  type: Crossing | 'geofence_absent';
  occurredAt: Timestamp;
  rungAt: Timestamp | null;
};

/** What a geofence would have raised over the last seven days. */
export type GeofencePreview = {
  /** Zero means that there was no history to try it on. */
  positionCount: number;
  alertCount: number;
  ringCount: number;
  /** Newest first, at most 200. */
  alerts: PreviewAlert[];
};
