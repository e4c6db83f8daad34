import type {Units} from './model/account';

const KM_PER_MILE = 1.609344;

/** A whole number, for display. */
export const speedIn = (units: Units, kmh: number) =>
  Math.round(units === 'mph' ? kmh / KM_PER_MILE : kmh);

/** A whole number of km/h that `speedIn` turns back into the same speed. */
export const speedToKmh = (units: Units, speed: number) =>
  Math.round(units === 'mph' ? speed * KM_PER_MILE : speed);
