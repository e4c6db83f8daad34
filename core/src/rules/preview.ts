import type {GeofenceSettings} from '../input/geofence';
import type {GeofencePreview, PreviewAlert} from '../model/geofence';
import {toTimestamp} from '../model/time';
import {deadlinesBetween} from '../schedule/deadlines';
import {absenceLooksFrom, judgeAbsence} from './absence';
import {NEW_WATCH, watchPoint, type TimedFix} from './geofence';
import {hasStood, settle, type LateRing} from './ringing';

const MAX_LISTED = 200;

type Found = {type: PreviewAlert['type']; at: number; rungAt: number | null};

function crossings(geofence: GeofenceSettings, fixes: TimedFix[], now: number) {
  const found: Found[] = [];
  const newAlertId = () => String(found.length);
  const ring = (lateRing?: LateRing) => {
    const quiet = lateRing && found[Number(lateRing.alertId)];
    if (quiet) {
      quiet.rungAt = lateRing.rungAt;
    }
  };
  let watch = NEW_WATCH;
  let previousAt: number | null = null;
  for (const fix of fixes) {
    const point = {fix, previousAt, arrivedAt: fix.at, newAlertId};
    const step = watchPoint(geofence, watch, point);
    ring(step.lateRing);
    if (step.crossing) {
      found.push({
        type: step.crossing.type,
        at: fix.at,
        rungAt: step.crossing.rungAt,
      });
    }
    watch = step.watch;
    previousAt = fix.at;
  }
  if (hasStood(watch.ringing, now)) {
    ring(settle(watch.ringing, geofence.onExit).lateRing);
  }
  return found;
}

const absences = (geofence: GeofenceSettings, fixes: TimedFix[], now: number) =>
  deadlinesBetween(geofence, fixes[0]?.at ?? Infinity, now).flatMap(
    (deadline): Found[] => {
      const {at} = deadline;
      const from = absenceLooksFrom(deadline, at);
      const known = fixes.filter(fix => fix.at >= from && fix.at <= at);
      return judgeAbsence(geofence, deadline, known, at)
        ? [{type: 'geofence_absent', at, rungAt: at}]
        : [];
    },
  );

/** Runs stored fixes, oldest first, through a geofence as if it had been on. */
export function previewGeofence(
  settings: GeofenceSettings,
  fixes: TimedFix[],
  now: number,
): GeofencePreview {
  const geofence = {...settings, enabled: true, pausedUntil: null};
  const found =
    fixes.length === 0
      ? []
      : [...crossings(geofence, fixes, now), ...absences(geofence, fixes, now)];
  found.sort((a, b) => b.at - a.at);
  return {
    positionCount: fixes.length,
    alertCount: found.length,
    ringCount: found.filter(({rungAt}) => rungAt !== null).length,
    alerts: found.slice(0, MAX_LISTED).map(({type, at, rungAt}) => ({
      type,
      occurredAt: toTimestamp(at),
      rungAt: rungAt === null ? null : toTimestamp(rungAt),
    })),
  };
}
