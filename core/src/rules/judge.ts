import type {Report} from '../input/report';
import {OFFLINE_AFTER_MS, RETENTION_MS} from '../limits';
import {readClock} from './clock';
import {watchPoint, type TimedFix} from './geofence';
import type {LateRing} from './ringing';
import {alertGeofence, type RaisedAlert, type TrackerState} from './state';
import {watchBattery, watchSpeed} from './thresholds';

/** The world outside the rules: the server's clock, and a source of ids. */
export type Moment = {now: number; newAlertId: () => string};

export type Outcome = {
  state: TrackerState;
  alerts: RaisedAlert[];
  lateRings: LateRing[];
};

export type Judgement = Outcome & {
  /** For history. */
  position: TimedFix | null;
  refusal: 'impossible_clock' | null;
};

type Point = Report & {at: number};

export const ringingAlert = (
  {newAlertId}: Moment,
  type: RaisedAlert['type'],
  at: number,
  fix: TimedFix | null,
): RaisedAlert => ({id: newAlertId(), type, occurredAt: at, rungAt: at, fix});

function runGeofences(result: Outcome, fix: TimedFix, moment: Moment) {
  const {state} = result;
  const point = {
    fix,
    previousAt: state.lastFix?.at ?? null,
    arrivedAt: moment.now,
    newAlertId: moment.newAlertId,
  };
  const enters: RaisedAlert[] = [];
  state.geofences = state.geofences.map(geofence => {
    const step = watchPoint(geofence.settings, geofence.watch, point);
    if (step.lateRing) {
      result.lateRings.push(step.lateRing);
    }
    if (step.crossing) {
      const {alertId: id, type, rungAt} = step.crossing;
      // Exits come first: "left Home" and then "arrived at School".
      (type === 'geofence_exit' ? result.alerts : enters).push({
        id,
        type,
        occurredAt: fix.at,
        rungAt,
        fix,
        geofence: alertGeofence(geofence),
      });
    }
    return step.watch === geofence.watch
      ? geofence
      : {...geofence, watch: step.watch};
  });
  result.alerts.push(...enters);
}

function move({state}: Outcome, fix: TimedFix, point: Point, {now}: Moment) {
  state.lastFix = fix;
  state.lastSpeedKmh = point.speedKmh;
  // An old fix does not re-arm, so that a backlog raises one offline alert.
  state.offlineArmed ||= now - fix.at < OFFLINE_AFTER_MS;
}

function runThreshold(
  {state, alerts}: Outcome,
  type: 'speed' | 'battery',
  point: Point,
  moment: Moment,
) {
  const [rule, value] =
    type === 'speed'
      ? [watchSpeed, point.speedKmh]
      : [watchBattery, point.battery];
  const {change, fires} = rule(state.thresholds, value);
  if (change) {
    state.thresholds = {...state.thresholds, ...change};
  }
  if (fires && value !== null) {
    alerts.push({
      ...ringingAlert(moment, type, point.at, state.lastFix),
      value,
    });
  }
}

/** Every rule that a report goes through, in order. `before` is not changed. */
export function judgeReport(
  before: TrackerState,
  report: Report,
  moment: Moment,
): Judgement {
  const {now} = moment;
  const state = {...before};
  const result: Judgement = {
    state,
    alerts: [],
    lateRings: [],
    position: null,
    refusal: null,
  };
  const clock =
    report.recordedAt === null
      ? null
      : readClock(report.recordedAt, now, before.lastFix?.at);
  const at = clock?.time ?? null;
  const isInherited = at !== null && at < (before.ownedSince ?? 0);
  const fix =
    report.fix && !isInherited ? {...report.fix, at: at ?? now} : null;

  if (clock?.fault === 'impossible') {
    state.clockFault = clock.fault;
    result.refusal = report.sos ? null : 'impossible_clock';
  } else if (clock && !isInherited) {
    const point = {...report, at: clock.time};
    const isLate = point.at < (before.lastFix?.at ?? 0);
    result.position = point.at >= now - RETENTION_MS ? fix : null;
    if (!isLate) {
      state.clockFault = clock.fault;
      state.lastBattery = point.battery ?? before.lastBattery;
      if (fix) {
        runGeofences(result, fix, moment);
        move(result, fix, point, moment);
        runThreshold(result, 'speed', point, moment);
      }
      runThreshold(result, 'battery', point, moment);
    }
  }

  if (report.sos) {
    const pressedAt =
      report.pressedAt === undefined
        ? at
        : readClock(report.pressedAt, now).time;
    result.alerts.push(
      ringingAlert(moment, 'sos', pressedAt ?? now, fix ?? state.lastFix),
    );
  }
  return result;
}
