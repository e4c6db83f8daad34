import {
  geofenceStatus,
  isStale,
  type Circle,
  type Geofence,
  type LatLng,
  type Tracker,
} from '@child-gps-tracker/core';
import {ageText} from '../../wording/time';
import type {MapCircle, Marker} from './bridge';

// Turns the app's data into what the map draws.

export const positionOf = ({lastLat, lastLng}: Tracker): LatLng | null =>
  lastLat === null || lastLng === null ? null : {lat: lastLat, lng: lastLng};

export const around = ({lat, lng}: LatLng, radiusM = 0): Circle => ({
  centerLat: lat,
  centerLng: lng,
  radiusM,
});

/** None for a tracker that has never had a fix. */
export function trackerMarkers(
  trackers: Tracker[],
  now: number,
  canPress = false,
): Marker[] {
  return trackers.flatMap(tracker => {
    const position = positionOf(tracker);
    const {
      id,
      color,
      childName: name,
      lastBattery: battery,
      lastFixAt,
    } = tracker;
    return position && lastFixAt
      ? {
          ...position,
          id,
          color,
          name,
          battery,
          detail: ageText(lastFixAt, now),
          isStale: isStale(lastFixAt, now),
          canPress,
        }
      : [];
  });
}

/** A geofence that is not being monitored is drawn faint. */
export const geofenceCircles = (
  geofences: Geofence[],
  now: number,
): MapCircle[] =>
  geofences.map(geofence => {
    const {id, centerLat, centerLng, radiusM} = geofence;
    const isFaint = ['off', 'paused', 'resumes'].includes(
      geofenceStatus(geofence, now).kind,
    );
    return {id, centerLat, centerLng, radiusM, isFaint};
  });
