import * as v from 'valibot';
import {
  GeofenceSchema,
  historyNeededFrom,
  judgeReport,
  judgeTime,
  NEW_WATCH,
  nextDeadline,
  offsetBy,
  readReport,
  SECOND_MS,
} from '../src';

/** A Monday. */
export const START = Date.parse('2026-06-01T08:00Z');
export const CENTRE = {lat: 60.1716, lng: 24.9443};
export const DEVICE_ID = '350000000000001';

export const north = metres => offsetBy(CENTRE, metres);
export const after = seconds => START + seconds * SECOND_MS;
export const minuteOf = time => {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
};

export const windowOf = (weekdays, start, end, more?) => ({
  weekdays,
  startMinute: minuteOf(start),
  endMinute: minuteOf(end),
  timeZone: 'UTC',
  expectedByMinute: null,
  ...more,
});

/** A circle of 100 m around `CENTRE`. */
export const geofenceOf = (fields?) =>
  v.parse(GeofenceSchema, {
    name: 'School',
    centerLat: CENTRE.lat,
    centerLng: CENTRE.lng,
    radiusM: 100,
    ...fields,
  });

/** Keeps what the rules hand back, as the server does. */
export function newTracker({geofences = [{}], thresholds, ...state} = {}) {
  let ids = 0;
  const moment = now => ({now, newAlertId: () => `alert-${ids++}`});

  function keep(outcome) {
    tracker.state = outcome.state;
    tracker.alerts.push(...outcome.alerts.map(alert => ({...alert})));
    for (const {alertId, rungAt} of outcome.lateRings) {
      const alert = tracker.alerts.find(({id}) => id === alertId);
      if (alert.rungAt !== null) {
        throw new Error(`${alertId} rang twice`);
      }
      alert.rungAt = rungAt;
    }
    return outcome;
  }

  const tracker = {
    alerts: [],
    history: [],
    state: {
      lastFix: null,
      lastSpeedKmh: null,
      lastBattery: null,
      clockFault: null,
      offlineArmed: true,
      ownedSince: null,
      thresholds: {
        speedEnabled: false,
        speedLimitKmh: 20,
        speedArmed: true,
        slowPoints: 0,
        batteryEnabled: false,
        batteryThreshold: 20,
        batteryArmed: true,
        ...thresholds,
      },
      geofences: geofences.map(geofenceOf).map((settings, i) => ({
        id: `geofence-${i}`,
        settings,
        watch: NEW_WATCH,
        deadlineAt: nextDeadline(settings, START - 1)?.at ?? null,
      })),
      ...state,
    },
    watch: () => tracker.state.geofences[0].watch,
    types: () => tracker.alerts.map(({type}) => type.replace('geofence_', '')),
    /** Seconds after `START`, or null for a quiet alert. */
    rings: () =>
      tracker.alerts.map(({rungAt}) => rungAt && (rungAt - START) / SECOND_MS),

    judge(report, now) {
      const judgement = judgeReport(tracker.state, report, moment(now));
      tracker.history.push(...(judgement.position ? [judgement.position] : []));
      return keep(judgement);
    },
    /** A point `metres` north of the centre, that arrives as it is recorded. */
    post: (seconds, metres, {arrivedAt = after(seconds), ...fields} = {}) =>
      tracker.judge(
        readReport({
          deviceId: DEVICE_ID,
          ...north(metres),
          recordedAt: after(seconds),
          ...fields,
        }),
        arrivedAt,
      ),
    /** A point every ten seconds. */
    walk(metres, fromSeconds = 0) {
      metres.forEach((each, i) => tracker.post(fromSeconds + i * 10, each));
      return tracker;
    },
    waitUntil(now) {
      const from = historyNeededFrom(tracker.state, now) ?? Infinity;
      const history = tracker.history.filter(({at}) => at >= from);
      return keep(judgeTime(tracker.state, history, moment(now)));
    },
  };
  return tracker;
}
