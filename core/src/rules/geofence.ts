import {beyondEdgeM, type Circle} from '../distance';
import type {GeofenceSettings} from '../input/geofence';
import type {Fix} from '../input/report';
import type {Crossing, GeofenceState} from '../model/geofence';
import {isMonitored, isMonitoredThroughout} from '../schedule/monitoring';
import {
  cross,
  followExit,
  hasStood,
  NEVER_RUNG,
  settle,
  type LateRing,
  type Ringing,
} from './ringing';

const ROUGH_FIX_M = 100;

/** What a geofence remembers from one point to the next. */
export type Watch = {
  lastState: GeofenceState;
  stateSince: number | null;
  /**
   * The last point that decided the state, or null if that is the tracker's
   * last fix. So an ordinary point changes nothing, and nothing is written.
   */
  heldSince: number | null;
  ringing: Ringing;
};

const UNKNOWN = {
  lastState: 'unknown',
  stateSince: null,
  heldSince: null,
} as const;

export const NEW_WATCH: Watch = {...UNKNOWN, ringing: NEVER_RUNG};

export type TimedFix = Fix & {at: number};

export type WatchedPoint = {
  fix: TimedFix;
  /** The time of the tracker's previous fix. */
  previousAt: number | null;
  arrivedAt: number;
  newAlertId: () => string;
};

export type WatchStep = {
  /** The same object if nothing changed. */
  watch: Watch;
  crossing?: {alertId: string; type: Crossing; rungAt: number | null};
  lateRing?: LateRing;
};

/** Null where the fix is too rough to say which side of the edge it is on. */
export function locate(circle: Circle, fix: Fix) {
  const beyondM = beyondEdgeM(circle, fix);
  const accuracyM = fix.accuracyM ?? 0;
  if (accuracyM > ROUGH_FIX_M && Math.abs(beyondM) <= 2 * accuracyM) {
    return null;
  }
  return {beyondM, state: beyondM <= 0 ? 'inside' : 'outside'} as const;
}

function decide(
  geofence: GeofenceSettings,
  watch: Watch,
  {fix, previousAt, arrivedAt, newAlertId}: WatchedPoint,
): WatchStep {
  const located = locate(geofence, fix);
  if (!located) {
    const isHeld = watch.lastState === 'unknown' || watch.heldSince !== null;
    return {watch: isHeld ? watch : {...watch, heldSince: previousAt}};
  }
  const {state, beyondM} = located;
  const step = {at: fix.at, beyondM};
  if (state === watch.lastState) {
    const {ringing, lateRing} = followExit(watch.ringing, step);
    const isSame = ringing === watch.ringing && watch.heldSince === null;
    return {
      watch: isSame ? watch : {...watch, heldSince: null, ringing},
      lateRing,
    };
  }
  const decided = {lastState: state, stateSince: fix.at, heldSince: null};
  if (watch.lastState === 'unknown') {
    return {watch: {...watch, ...decided}};
  }
  const type = state === 'inside' ? 'geofence_enter' : 'geofence_exit';
  const isWanted = state === 'inside' ? geofence.onEnter : geofence.onExit;
  const alertId = isWanted ? newAlertId() : null;
  const {ringing, rungAt} = cross(watch.ringing, {
    ...step,
    type,
    alertId,
    arrivedAt,
    ringEveryCrossing: geofence.ringEveryCrossing,
  });
  return {
    watch: {...decided, ringing},
    crossing: alertId === null ? undefined : {alertId, type, rungAt},
  };
}

/** Runs one point that is not late through one geofence. */
export function watchPoint(
  geofence: GeofenceSettings,
  before: Watch,
  point: WatchedPoint,
): WatchStep {
  const {at} = point.fix;
  let watch = before;
  let stood: LateRing | undefined;
  if (hasStood(watch.ringing, at)) {
    const {ringing, lateRing} = settle(watch.ringing, geofence.onExit);
    watch = {...watch, ringing};
    stood = lateRing;
  }
  if (!isMonitoredThroughout(geofence, point.previousAt ?? at, at)) {
    watch = watch.lastState === 'unknown' ? watch : {...watch, ...UNKNOWN};
    if (!isMonitored(geofence, at)) {
      return {watch, lateRing: stood};
    }
  }
  const step = decide(geofence, watch, point);
  return stood ? {...step, lateRing: stood} : step;
}

/** What a geofence still knows once its owner has edited it. */
export function watchAfterEdit(
  before: GeofenceSettings,
  after: GeofenceSettings,
  watch: Watch,
  {now, lastFixAt}: {now: number; lastFixAt: number | null},
): Watch {
  const isSilenced = !after.enabled || (after.pausedUntil ?? 0) > now;
  const isElsewhere =
    before.centerLat !== after.centerLat ||
    before.centerLng !== after.centerLng ||
    before.radiusM !== after.radiusM;
  // Lifting a pause does not make the paused time monitored.
  const missedSomeTime =
    before.pausedUntil !== after.pausedUntil &&
    (before.pausedUntil ?? 0) > (lastFixAt ?? 0);
  if (isSilenced) {
    return NEW_WATCH;
  }
  // Exits from the old circle must not quieten the first exit from the new one,
  // and a crossing that is waiting to ring must still ring.
  return isElsewhere || missedSomeTime || !before.enabled
    ? {...UNKNOWN, ringing: {...watch.ringing, lastExitAt: null}}
    : watch;
}
