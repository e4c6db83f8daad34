import {MINUTE_MS, type Alert, type Units} from '@child-gps-tracker/core';
import {t} from '../../assets/i18n';
import {alertDetail, alertSentence} from '../../wording/alert';
import {ageText} from '../../wording/time';
import type {Notice} from './types';

const LATE_AFTER_MS = 2 * MINUTE_MS;

export const isCrossing = ({type}: Alert) =>
  type === 'geofence_enter' || type === 'geofence_exit';

export function noticeOf(
  alert: Alert,
  sound: Notice['sound'],
  units: Units,
  now: number,
): Notice {
  const isLate = now - Date.parse(alert.occurredAt) > LATE_AFTER_MS;
  const isOldNews = alert.acknowledgedAt !== null && sound === 'quiet';
  const late =
    isLate &&
    !isOldNews &&
    t('alert.late', {age: ageText(alert.occurredAt, now)});
  return {
    // A geofence has one notification, which shows its latest crossing.
    id: isCrossing(alert) ? `geofence-${alert.geofenceId}` : alert.id,
    title: alertSentence(alert, units, now),
    body:
      [late, alertDetail(alert, now)].filter(Boolean).join(' ') ||
      t('alert.tap'),
    sound,
    target: {
      kind: alert.type === 'sos' ? 'sos' : 'alert',
      id: alert.id,
      trackerId: alert.trackerId,
    },
  };
}

export const testNotice = (id: string): Notice => ({
  id: 'test',
  title: t('notification.test'),
  body: t('notification.testBody'),
  sound: 'ringing',
  target: {kind: 'app', id, trackerId: ''},
});

export const signedOutNotice = (): Notice => ({
  id: 'signed-out',
  title: t('notification.stopped'),
  body: t('failure.unauthorized'),
  sound: 'ringing',
  target: {kind: 'app', id: 'signed-out', trackerId: ''},
});
