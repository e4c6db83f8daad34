import {OFFLINE_AFTER_MS, STALE_AFTER_MS} from './limits';
import type {Geofence} from './model/geofence';
import type {Timestamp} from './model/time';
import type {Tracker, TrackerStatus} from './model/tracker';

export type GeofenceStatus =
  | {kind: 'off'}
  | {kind: 'paused'; until: Timestamp}
  | {kind: 'resumes'; at: Timestamp}
  | {kind: 'waiting'}
  | {kind: 'inside' | 'outside'; since: Timestamp}
  | {kind: 'last_seen_inside' | 'last_seen_outside'; at: Timestamp};

export const isStale = (fixAt: Timestamp | null, now: number) =>
  fixAt === null || now - Date.parse(fixAt) > STALE_AFTER_MS;

/** Worked out from the fix's age, so that a cached tracker goes offline too. */
export function trackerStatus(
  lastFixAt: Timestamp | null,
  now: number,
): TrackerStatus {
  if (lastFixAt === null) {
    return 'never_reported';
  }
  return now - Date.parse(lastFixAt) > OFFLINE_AFTER_MS ? 'offline' : 'online';
}

/** What may honestly be said of a geofence now, however old this copy is. */
export function geofenceStatus(
  geofence: Geofence,
  now: number,
): GeofenceStatus {
  const {pausedUntil, lastState, stateSince, decidedAt} = geofence;
  if (!geofence.enabled) {
    return {kind: 'off'};
  }
  if (pausedUntil !== null && Date.parse(pausedUntil) > now) {
    return {kind: 'paused', until: pausedUntil};
  }
  const stretch = geofence.stretches.find(
    ({until}) => until === null || Date.parse(until) > now,
  );
  if (stretch?.from && Date.parse(stretch.from) > now) {
    return {kind: 'resumes', at: stretch.from};
  }
  if (
    !stretch ||
    lastState === 'unknown' ||
    stateSince === null ||
    decidedAt === null ||
    (stretch.from !== null && Date.parse(decidedAt) < Date.parse(stretch.from))
  ) {
    return {kind: 'waiting'};
  }
  return isStale(decidedAt, now)
    ? {kind: `last_seen_${lastState}`, at: decidedAt}
    : {kind: lastState, since: stateSince};
}

export type Whereabouts = {
  geofence: Geofence;
  seenAt: Timestamp;
  stale: boolean;
};

/** The geofence for "At School" or "Last seen at School": freshest, then smallest. */
export function whereabouts(
  tracker: Pick<Tracker, 'geofences'>,
  now: number,
): Whereabouts | null {
  const inside = tracker.geofences.flatMap(geofence => {
    const seenAt = geofence.decidedAt;
    return geofence.lastState === 'inside' && seenAt !== null
      ? [{geofence, seenAt, stale: isStale(seenAt, now)}]
      : [];
  });
  inside.sort(
    (a, b) =>
      Date.parse(b.seenAt) - Date.parse(a.seenAt) ||
      a.geofence.radiusM - b.geofence.radiusM,
  );
  return inside[0] ?? null;
}
