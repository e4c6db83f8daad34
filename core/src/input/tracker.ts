import * as v from 'valibot';
import {BATTERY_THRESHOLD, CHILD_NAME_LENGTH, SPEED_LIMIT_KMH} from '../limits';
import {
  flag,
  integerBetween,
  name,
  numberBetween,
  object,
  text,
  withoutSeparators,
} from './fields';

export const deviceId = v.pipe(
  v.union([v.string(), v.number()], 'must be 15 digits'),
  v.transform(value => withoutSeparators(String(value))),
  v.regex(/^\d{15}$/, 'must be 15 digits'),
);

const childName = name(CHILD_NAME_LENGTH);
const color = v.pipe(
  text,
  v.trim(),
  v.regex(/^#[0-9a-fA-F]{6}$/, 'must be a hex colour such as #133E87'),
);

export const TrackerClaimSchema = object({deviceId, childName, color});
export const TrackerChangeSchema = object({
  childName: v.optional(childName),
  color: v.optional(color),
});

export const AlertSettingSchema = object({
  speedEnabled: flag,
  // A limit chosen in mph arrives with a fraction.
  speedLimitKmh: v.pipe(
    numberBetween(SPEED_LIMIT_KMH.min, SPEED_LIMIT_KMH.max),
    v.transform(Math.round),
  ),
  batteryEnabled: flag,
  batteryThreshold: integerBetween(BATTERY_THRESHOLD),
});

export type TrackerClaim = v.InferOutput<typeof TrackerClaimSchema>;
export type TrackerChange = v.InferOutput<typeof TrackerChangeSchema>;
export type AlertSettingChange = v.InferOutput<typeof AlertSettingSchema>;
