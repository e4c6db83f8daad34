import type {AlertSettingChange} from '../input/tracker';

const SLOW_PERCENT = 80;
const SLOW_POINTS_TO_REARM = 2;
const CHARGE_TO_REARM = 5;

export type Thresholds = AlertSettingChange & {
  speedArmed: boolean;
  slowPoints: number;
  batteryArmed: boolean;
};

type Step = {change?: Partial<Thresholds>; fires: boolean};

const NOTHING: Step = {fires: false};

export function watchSpeed(state: Thresholds, speedKmh: number | null): Step {
  if (!state.speedEnabled || speedKmh === null) {
    return NOTHING;
  }
  if (state.speedArmed) {
    return speedKmh > state.speedLimitKmh
      ? {change: {speedArmed: false, slowPoints: 0}, fires: true}
      : NOTHING;
  }
  // Whole numbers until the last step, so that exactly 80% is not rounded below it.
  const isSlow = speedKmh < (state.speedLimitKmh * SLOW_PERCENT) / 100;
  const slowPoints = isSlow ? state.slowPoints + 1 : 0;
  const speedArmed = slowPoints >= SLOW_POINTS_TO_REARM;
  return {change: {speedArmed, slowPoints}, fires: false};
}

export function watchBattery(state: Thresholds, battery: number | null): Step {
  if (!state.batteryEnabled || battery === null) {
    return NOTHING;
  }
  if (state.batteryArmed) {
    return battery <= state.batteryThreshold
      ? {change: {batteryArmed: false}, fires: true}
      : NOTHING;
  }
  return battery >= state.batteryThreshold + CHARGE_TO_REARM
    ? {change: {batteryArmed: true}, fires: false}
    : NOTHING;
}

/** Switching a rule on, or changing its limit, re-arms it. */
export function thresholdsAfterEdit(
  before: Thresholds,
  edit: AlertSettingChange,
): Thresholds {
  const speedIsNew =
    (edit.speedEnabled && !before.speedEnabled) ||
    edit.speedLimitKmh !== before.speedLimitKmh;
  const batteryIsNew =
    (edit.batteryEnabled && !before.batteryEnabled) ||
    edit.batteryThreshold !== before.batteryThreshold;
  return {
    ...edit,
    speedArmed: before.speedArmed || speedIsNew,
    slowPoints: speedIsNew ? 0 : before.slowPoints,
    batteryArmed: before.batteryArmed || batteryIsNew,
  };
}
