import type {Alert, Units} from '@child-gps-tracker/core';
import {isSameDay} from 'date-fns';
import {t} from '../assets/i18n';
import {percentText, speedText} from './measures';
import {clockText, dateText, momentText} from './time';

/** "Mia left School". */
export const alertHeadline = (alert: Alert, units: Units): string =>
  t(`alert.${alert.type}`, {
    name: alert.childName,
    place: alert.geofenceName ?? '',
    speed: speedText(alert.value ?? 0, units),
    level: percentText(alert.value ?? 0),
  });

/** "Mia left School at 14:02", with the day unless it is today. */
export function alertSentence(alert: Alert, units: Units, now: number): string {
  const word = alert.type === 'geofence_absent' ? 'by' : 'at';
  return t(
    isSameDay(alert.occurredAt, now) ? `alert.${word}` : `alert.${word}OnDay`,
    {
      what: alertHeadline(alert, units),
      time: clockText(alert.occurredAt),
      day: dateText(alert.occurredAt),
    },
  );
}

/** What else a parent needs to know of the alert, if anything. */
export function alertDetail(alert: Alert, now: number): string | null {
  if (alert.type === 'sos') {
    return alert.acknowledgedAt === null
      ? t('alert.unacknowledged')
      : t('alert.acknowledged', {
          name: alert.acknowledgedByName ?? t('alert.someone'),
          time: momentText(alert.acknowledgedAt, now),
        });
  }
  if (alert.type === 'offline' && alert.positionAt) {
    return t('alert.lastFix', {time: momentText(alert.positionAt, now)});
  }
  return alert.absence && t(`alert.${alert.absence}`);
}
