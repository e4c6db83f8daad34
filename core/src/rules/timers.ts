import {DAY_MS} from '../durations';
import type {GeofenceSettings} from '../input/geofence';
import {OFFLINE_AFTER_MS} from '../limits';
import {deadlinesBetween, nextDeadline} from '../schedule/deadlines';
import {absenceLooksFrom, judgeAbsence} from './absence';
import type {TimedFix} from './geofence';
import {ringingAlert, type Moment, type Outcome} from './judge';
import {settle} from './ringing';
import {alertGeofence, type TrackerState, type WatchedGeofence} from './state';

/** After downtime, a deadline still counts while its window is open. */
function openDeadlines({settings, deadlineAt}: WatchedGeofence, now: number) {
  return deadlineAt === null
    ? []
    : deadlinesBetween(
        settings,
        Math.max(deadlineAt, now - 2 * DAY_MS),
        now,
      ).filter(({closesAt}) => now < closesAt);
}

/** From when `judgeTime` needs the tracker's history, or null if it needs none. */
export function historyNeededFrom(
  state: TrackerState,
  now: number,
): number | null {
  const starts = state.geofences
    .flatMap(geofence => openDeadlines(geofence, now))
    .map(deadline => absenceLooksFrom(deadline, now));
  return starts.length > 0 ? Math.min(...starts) : null;
}

/** When time alone may next make this geofence raise or ring an alert. */
export function nextTimerAt({
  watch,
  deadlineAt,
}: WatchedGeofence): number | null {
  const at = Math.min(
    watch.ringing.quiet?.dueAt ?? Infinity,
    deadlineAt ?? Infinity,
  );
  return at === Infinity ? null : at;
}

/** An edit neither loses a deadline that is due, nor revives one that was judged. */
export function deadlineAfterEdit(
  {settings: before, deadlineAt}: WatchedGeofence,
  after: GeofenceSettings,
  now: number,
): number | null {
  const next = nextDeadline(after, now)?.at ?? null;
  if (deadlineAt === null) {
    return next;
  }
  if (deadlineAt <= now) {
    const isKept = nextDeadline(after, deadlineAt - 1)?.at === deadlineAt;
    return isKept ? deadlineAt : next;
  }
  // The timer may have run while this edit waited, or on a clock ahead of ours.
  const wasJudged =
    next !== null &&
    next < deadlineAt &&
    next === nextDeadline(before, now)?.at;
  return wasJudged ? (nextDeadline(after, next)?.at ?? null) : next;
}

/** The rules that need no incoming point: late rings, expected-by and offline. */
export function judgeTime(
  before: TrackerState,
  history: TimedFix[],
  moment: Moment,
): Outcome {
  const {now} = moment;
  const {lastFix} = before;
  const state = {...before};
  const result: Outcome = {state, alerts: [], lateRings: []};

  state.geofences = before.geofences.map(geofence => {
    if ((nextTimerAt(geofence) ?? Infinity) > now) {
      return geofence;
    }
    let {watch} = geofence;
    if ((watch.ringing.quiet?.dueAt ?? Infinity) <= now) {
      const {ringing, lateRing} = settle(
        watch.ringing,
        geofence.settings.onExit,
      );
      watch = {...watch, ringing};
      result.lateRings.push(...(lateRing ? [lateRing] : []));
    }
    for (const deadline of openDeadlines(geofence, now)) {
      const absence = judgeAbsence(geofence.settings, deadline, history, now);
      if (absence) {
        result.alerts.push({
          ...ringingAlert(moment, 'geofence_absent', deadline.at, lastFix),
          geofence: alertGeofence(geofence),
          absence,
        });
      }
    }
    const deadlineAt = nextDeadline(geofence.settings, now)?.at ?? null;
    return {...geofence, watch, deadlineAt};
  });

  if (before.offlineArmed && lastFix && now - lastFix.at > OFFLINE_AFTER_MS) {
    state.offlineArmed = false;
    result.alerts.push(
      ringingAlert(moment, 'offline', lastFix.at + OFFLINE_AFTER_MS, lastFix),
    );
  }
  return result;
}
