import * as v from 'valibot';
import {MINUTES_PER_DAY} from '../durations';
import {GEOFENCE_NAME_LENGTH, MAX_WINDOWS, RADIUS_M} from '../limits';
import {minutesInto} from '../week';
import {
  flag,
  integerBetween,
  latitude,
  longitude,
  name,
  object,
} from './fields';
import {instant} from './instant';

const minuteOfDay = integerBetween({min: 0, max: MINUTES_PER_DAY - 1});

const WindowSchema = v.pipe(
  object({
    weekdays: v.pipe(
      v.array(integerBetween({min: 1, max: 7}), 'must be a list'),
      v.nonEmpty('must hold at least one day'),
      v.transform(days => [...new Set(days)].sort()),
    ),
    startMinute: minuteOfDay,
    endMinute: minuteOfDay,
    // Only the server can tell a real zone: Hermes refuses some valid names.
    timeZone: name(64),
    expectedByMinute: v.optional(v.nullable(minuteOfDay), null),
  }),
  v.forward(
    v.check(
      ({startMinute, endMinute}) => startMinute !== endMinute,
      'must differ from the start',
    ),
    ['endMinute'],
  ),
  v.forward(
    v.check(
      window =>
        window.expectedByMinute === null ||
        minutesInto(window, window.expectedByMinute) <=
          minutesInto(window, window.endMinute),
      'must lie within the window',
    ),
    ['expectedByMinute'],
  ),
);

const fields = {
  name: name(GEOFENCE_NAME_LENGTH),
  centerLat: latitude,
  centerLng: longitude,
  radiusM: integerBetween(RADIUS_M),
  onEnter: flag,
  onExit: flag,
  enabled: flag,
  alwaysOn: flag,
  ringEveryCrossing: flag,
  pausedUntil: v.nullable(instant),
  windows: v.pipe(
    v.array(WindowSchema, 'must be a list'),
    v.maxLength(MAX_WINDOWS, `must hold at most ${MAX_WINDOWS} windows`),
  ),
};

export const GeofenceChangeSchema = v.partial(object(fields));

export const GeofenceSchema = v.pipe(
  object({
    ...fields,
    onEnter: v.optional(flag, true),
    onExit: v.optional(flag, true),
    enabled: v.optional(flag, true),
    alwaysOn: v.optional(flag),
    ringEveryCrossing: v.optional(flag, false),
    pausedUntil: v.optional(fields.pausedUntil, null),
    windows: v.optional(fields.windows, []),
  }),
  v.transform(geofence => ({
    ...geofence,
    alwaysOn: geofence.alwaysOn ?? geofence.windows.length === 0,
  })),
  v.forward(
    v.check(
      ({alwaysOn, windows}) => alwaysOn || windows.length > 0,
      'must hold at least one window unless the geofence is always on',
    ),
    ['windows'],
  ),
);

/** What a client sends. */
export type GeofenceInput = v.InferInput<typeof GeofenceSchema>;
/** All that the owner chooses, with `pausedUntil` in epoch milliseconds. */
export type GeofenceSettings = v.InferOutput<typeof GeofenceSchema>;
export type GeofenceChange = v.InferOutput<typeof GeofenceChangeSchema>;
