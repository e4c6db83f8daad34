import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  type Timestamp,
} from '@child-gps-tracker/core';
import {
  differenceInCalendarDays,
  lightFormat,
  format,
  isSameDay,
  startOfDay,
} from 'date-fns';
import {t} from '../assets/i18n';

type Moment = Timestamp | number;

const AGE_UNITS = [
  {key: 'time.days', unitMs: DAY_MS, fromMs: 2 * DAY_MS},
  {key: 'time.hours', unitMs: HOUR_MS, fromMs: 2 * HOUR_MS},
  {key: 'time.minutes', unitMs: MINUTE_MS, fromMs: MINUTE_MS},
] as const;

/** "12 s ago". A tracker's clock may run a little ahead of ours. */
export function ageText(at: Moment, now: number): string {
  const ageMs = Math.max(0, now - new Date(at).getTime());
  const unit = AGE_UNITS.find(({fromMs}) => ageMs >= fromMs);
  return t(unit?.key ?? 'time.seconds', {
    value: Math.floor(ageMs / (unit?.unitMs ?? SECOND_MS)),
  });
}

export const clockText = (at: Moment) => lightFormat(at, 'HH:mm');
export const dateText = (at: Moment) => format(at, 'd MMM');

/** A minute of the day as "08:05". */
export const minuteText = (minute: number) =>
  [Math.floor(minute / 60), minute % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');

/** "08:12" today, "Mon 08:12" within the week, else "6 Jan 08:12". */
export function momentText(at: Moment, now: number): string {
  if (isSameDay(at, now)) {
    return clockText(at);
  }
  const isNear = Math.abs(differenceInCalendarDays(at, now)) < 7;
  return format(at, isNear ? 'EEE HH:mm' : 'd MMM HH:mm');
}

export function dayText(at: Moment, now: number): string {
  const daysAgo = differenceInCalendarDays(now, at);
  return (
    [t('time.today'), t('time.yesterday')][daysAgo] ?? format(at, 'EEE d MMM')
  );
}

/** "6 Jan", with the time unless that is the start of the day. */
export const pauseEndText = (at: Moment) =>
  startOfDay(at).getTime() === new Date(at).getTime()
    ? dateText(at)
    : `${dateText(at)} ${clockText(at)}`;
