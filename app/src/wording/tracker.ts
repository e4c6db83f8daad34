import {
  isStale,
  trackerStatus,
  whereabouts,
  type Tracker,
} from '@child-gps-tracker/core';
import {t} from '../assets/i18n';
import {line} from './measures';
import {ageText} from './time';

/**
 * "At School · 12 s ago". Without a connection of our own, an old fix says
 * nothing about the tracker, so it is then not called offline.
 */
export function trackerSummary(
  tracker: Tracker,
  now: number,
  isConnected: boolean,
): string {
  const {lastFixAt} = tracker;
  if (lastFixAt === null) {
    return t('trackers.status.never_reported');
  }
  const offline =
    isConnected &&
    trackerStatus(lastFixAt, now) === 'offline' &&
    t('trackers.status.offline');
  const place = whereabouts(tracker, now);
  if (place) {
    const key =
      place.stale || !isConnected ? 'trackers.lastSeenAt' : 'trackers.at';
    return line(
      t(key, {place: place.geofence.name}),
      ageText(place.seenAt, now),
      offline,
    );
  }
  const age = ageText(lastFixAt, now);
  return isStale(lastFixAt, now) || !isConnected
    ? line(t('trackers.lastSeen', {age}), offline)
    : line(t('trackers.status.online'), age);
}
