import {
  isOvernight,
  MINUTES_PER_DAY,
  type WindowTimes,
} from '@child-gps-tracker/core';
import {format} from 'date-fns';
import {t} from '../assets/i18n';
import {line} from './measures';
import {minuteText} from './time';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

// 1 January 2001 was a Monday.
export const weekdayText = (
  weekday: number,
  pattern: 'EEEE' | 'EEE' | 'EEEEEE' = 'EEE',
) => format(new Date(2001, 0, weekday), pattern);

export const phoneZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

export const zoneText = (zone: string) =>
  t('schedule.zoneTime', {
    city: zone.slice(zone.lastIndexOf('/') + 1).replace(/_/g, ' '),
  });

/** "Mon–Fri", "Mon, Wed–Fri", "Every day". */
function daysText(weekdays: number[]): string {
  const days = WEEKDAYS.filter(day => weekdays.includes(day));
  if (days.length === WEEKDAYS.length) {
    return t('schedule.everyDay');
  }
  return days
    .flatMap(day => {
      const isWithinRun = days.includes(day - 1) && days.includes(day + 1);
      return isWithinRun ? ['–'] : [weekdayText(day)];
    })
    .join(', ')
    .replace(/(, –)+, /g, '–');
}

function hoursText(window: WindowTimes): string {
  if (window.startMinute === 0 && window.endMinute === MINUTES_PER_DAY - 1) {
    return t('schedule.allDay');
  }
  const hours = t('time.range', {
    from: minuteText(window.startMinute),
    to: minuteText(window.endMinute),
  });
  return isOvernight(window) ? t('schedule.nextDay', {hours}) : hours;
}

/** Names the zone wherever it is not the reader's. */
export function windowText(window: WindowTimes): string {
  const zone =
    window.timeZone === phoneZone() ? '' : ` (${zoneText(window.timeZone)})`;
  return `${daysText(window.weekdays)} ${hoursText(window)}${zone}`;
}

/** A line a window. */
export const scheduleLines = ({
  alwaysOn,
  windows,
}: {
  alwaysOn: boolean;
  windows: WindowTimes[];
}): string[] =>
  alwaysOn
    ? [t('schedule.always')]
    : windows.map(window =>
        line(
          windowText(window),
          window.expectedByMinute !== null &&
            t('schedule.expectedBy', {
              time: minuteText(window.expectedByMinute),
            }),
        ),
      );
