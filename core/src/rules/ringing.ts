import {MINUTE_MS} from '../durations';
import type {Crossing} from '../model/geofence';
import {extendRun, isPlainlyLeaving, type Step} from './leaving';

const RECENT_EXIT_MS = 30 * MINUTE_MS;
const STANDING_MS = 5 * MINUTE_MS;
const ALWAYS_RINGS_BEYOND_M = 1000;

/** A crossing that was recorded without a sound, and may yet ring. */
type QuietCrossing = {
  alertId: string;
  type: Crossing;
  occurredAt: number;
  /** On the server's clock: when it rings if no more points come. */
  dueAt: number;
  run: Step[];
};

export type Ringing = {
  lastExitAt: number | null;
  lastRing: Crossing | null;
  quiet: QuietCrossing | null;
};

export type LateRing = {alertId: string; rungAt: number};
export type RingingStep = {ringing: Ringing; lateRing?: LateRing};

export const NEVER_RUNG: Ringing = {
  lastExitAt: null,
  lastRing: null,
  quiet: null,
};

const ringLate = (
  ringing: Ringing,
  {alertId, type}: QuietCrossing,
  rungAt: number,
): RingingStep => ({
  ringing: {...ringing, lastRing: type, quiet: null},
  lateRing: {alertId, rungAt},
});

/** Ends the wait of a quiet crossing that has stood for five minutes. */
export function settle(ringing: Ringing, onExit: boolean): RingingStep {
  const {quiet, lastRing} = ringing;
  if (!quiet) {
    return {ringing};
  }
  // The last thing the parent heard is "arrived", and a real exit would have rung.
  const isOldNews =
    quiet.type === 'geofence_enter' && lastRing === 'geofence_enter' && onExit;
  return isOldNews
    ? {ringing: {...ringing, quiet: null}}
    : ringLate(ringing, quiet, quiet.occurredAt + STANDING_MS);
}

export const hasStood = ({quiet}: Ringing, at: number) =>
  quiet !== null && at - quiet.occurredAt >= STANDING_MS;

/** Follows a quiet exit through one more point outside. */
export function followExit(ringing: Ringing, step: Step): RingingStep {
  const {quiet} = ringing;
  if (quiet?.type !== 'geofence_exit') {
    return {ringing};
  }
  const run = extendRun(quiet.run, step);
  return isPlainlyLeaving(run)
    ? ringLate(ringing, quiet, step.at)
    : {ringing: {...ringing, quiet: {...quiet, run}}};
}

type NewCrossing = Step & {
  type: Crossing;
  /** Null when that direction is off, so that no alert is raised. */
  alertId: string | null;
  arrivedAt: number;
  ringEveryCrossing: boolean;
};

/** Decides whether a crossing rings at once. It replaces any quiet one. */
export function cross(
  {lastExitAt, lastRing}: Ringing,
  {type, at, beyondM, alertId, arrivedAt, ringEveryCrossing}: NewCrossing,
): {ringing: Ringing; rungAt: number | null} {
  const leftRecently = lastExitAt !== null && at - lastExitAt <= RECENT_EXIT_MS;
  const rings =
    alertId !== null &&
    (!leftRecently || ringEveryCrossing || beyondM > ALWAYS_RINGS_BEYOND_M);
  const dueAt = arrivedAt + STANDING_MS;
  return {
    ringing: {
      lastExitAt: type === 'geofence_exit' ? at : lastExitAt,
      lastRing: rings ? type : lastRing,
      quiet:
        alertId === null || rings
          ? null
          : {alertId, type, occurredAt: at, dueAt, run: [{at, beyondM}]},
    },
    rungAt: rings ? at : null,
  };
}
