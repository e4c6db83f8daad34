/** One point of an unbroken run away from a geofence. */
export type Step = {at: number; beyondM: number};

const FAR_M = 300;
const STEADY_RUN = {points: 4, beyondM: 40, paceRatio: 1.5};
const LONG_RUN = {points: 6, beyondM: 80};

/** A point that is no farther out than the last starts a new run. */
export function extendRun(run: Step[], step: Step): Step[] {
  const last = run[run.length - 1];
  if (last?.at === step.at) {
    // Sent again, perhaps corrected: it counts once, as last sent.
    return extendRun(run.slice(0, -1), step);
  }
  return last && step.beyondM > last.beyondM
    ? [...run.slice(1 - LONG_RUN.points), step]
    : [step];
}

function hasSteadyPace(steps: Step[]): boolean {
  const paces = steps.flatMap((step, i) => {
    const before = steps[i - 1];
    return before
      ? (step.beyondM - before.beyondM) / (step.at - before.at)
      : [];
  });
  return Math.max(...paces) < STEADY_RUN.paceRatio * Math.min(...paces);
}

/** Drift lurches and turns back. Someone who leaves keeps going, at an even pace. */
export function isPlainlyLeaving(run: Step[]): boolean {
  const beyondM = run[run.length - 1]?.beyondM ?? 0;
  return (
    beyondM > FAR_M ||
    (run.length >= LONG_RUN.points && beyondM > LONG_RUN.beyondM) ||
    (run.length >= STEADY_RUN.points &&
      beyondM > STEADY_RUN.beyondM &&
      hasSteadyPace(run.slice(-STEADY_RUN.points)))
  );
}
