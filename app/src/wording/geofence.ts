import type {GeofenceSettings, GeofenceStatus} from '@child-gps-tracker/core';
import {t} from '../assets/i18n';
import {windowText} from './schedule';
import {ageText, minuteText, momentText, pauseEndText} from './time';

type Directions = {onEnter: boolean; onExit: boolean};

function directionsKey({onEnter, onExit}: Directions) {
  if (onEnter) {
    return onExit ? 'both' : 'enterOnly';
  }
  return onExit ? 'exitOnly' : 'neither';
}

export const directionsText = (directions: Directions) =>
  t(`geofences.${directionsKey(directions)}`);

export function geofenceStatusText(
  status: GeofenceStatus,
  now: number,
): string {
  switch (status.kind) {
    case 'off':
    case 'waiting':
      return t(`geofences.status.${status.kind}`);
    case 'paused':
      return t('geofences.status.paused', {time: pauseEndText(status.until)});
    case 'resumes':
      return t('geofences.status.resumes', {time: momentText(status.at, now)});
    case 'inside':
    case 'outside':
      return t(`geofences.status.${status.kind}`, {
        time: momentText(status.since, now),
      });
    case 'last_seen_inside':
    case 'last_seen_outside':
      return t(`geofences.status.${status.kind}`, {
        age: ageText(status.at, now),
      });
  }
}

type Promised = Directions &
  Pick<
    GeofenceSettings,
    'name' | 'enabled' | 'alwaysOn' | 'windows' | 'pausedUntil'
  >;

/** Says in plain sentences what a geofence will do. */
export function promiseText(geofence: Promised, childName: string): string {
  const {alwaysOn, pausedUntil} = geofence;
  const windows = alwaysOn
    ? []
    : geofence.windows.filter(({weekdays}) => weekdays.length > 0);
  const deadlines = new Set(
    windows.flatMap(({expectedByMinute}) => expectedByMinute ?? []),
  );
  return [
    t(`promise.${directionsKey(geofence)}`, {
      name: childName,
      place: geofence.name.trim() || t('promise.unnamed'),
      when: alwaysOn
        ? t('promise.anyTime')
        : windows.map(windowText).join('; ') || '…',
    }),
    deadlines.size > 0 &&
      t('promise.expected', {times: [...deadlines].map(minuteText).join(', ')}),
    pausedUntil !== null &&
      t('promise.paused', {time: pauseEndText(pausedUntil)}),
    !geofence.enabled && t('promise.off'),
  ]
    .filter(Boolean)
    .join(' ');
}
