import * as v from 'valibot';
import {numberBetween, numberFromText, object} from './fields';
import {instant} from './instant';
import {deviceId} from './tracker';

export type Fix = {lat: number; lng: number; accuracyM: number | null};

/** What a tracker said. Null is unknown, never zero. */
export type Report = {
  deviceId: string;
  fix: Fix | null;
  speedKmh: number | null;
  battery: number | null;
  /** By the tracker's own clock. Only an SOS may come without it. */
  recordedAt: number | null;
  sos: boolean;
  /** When the button was pressed, where that is not the time of the fix. */
  pressedAt?: number;
};

const isBlank = (value: unknown) =>
  value === undefined || value === null || value === '';
const isNegative = (value: unknown) => {
  const number = numberFromText(value);
  return typeof number === 'number' && number < 0;
};

const unknownIf = (
  isUnknown: (value: unknown) => boolean,
  min: number,
  max: number,
) =>
  v.pipe(
    v.optional(v.unknown(), null),
    v.transform((value): unknown => (isUnknown(value) ? null : value)),
    v.nullable(v.pipe(v.any(), numberBetween(min, max))),
  );

const measure = (max: number) =>
  unknownIf(value => isBlank(value) || isNegative(value), 0, max);

const YES = new Set(['true', '1', 'yes', 'on']);
const NO = new Set(['false', '0', 'no', 'off', '']);
const spelled = (value: unknown) =>
  typeof value === 'object' && value !== null
    ? '?'
    : String(value ?? '')
        .trim()
        .toLowerCase();

const sos = v.pipe(
  v.optional(v.unknown(), false),
  v.transform(spelled),
  v.check(word => YES.has(word) || NO.has(word), 'must be true or false'),
  v.transform(word => YES.has(word)),
);

const fields = {
  deviceId,
  lat: unknownIf(isBlank, -90, 90),
  lng: unknownIf(isBlank, -180, 180),
  accuracyM: measure(20_000_000),
  speedKmh: measure(5000),
  battery: measure(100),
  recordedAt: instant,
  sos,
};

export const PointSchema = v.pipe(
  object(fields),
  v.forward(
    v.check(({lat, lng}) => lat !== null || !lng, 'must come with lng'),
    ['lat'],
  ),
  v.forward(
    v.check(({lat, lng}) => lng !== null || !lat, 'must come with lat'),
    ['lng'],
  ),
);

const lenient = <Schema extends v.GenericSchema>(schema: Schema) =>
  v.fallback(v.nullish(schema, null), null);

/** An SOS is never refused: a field that cannot be read is unknown. */
const SosPointSchema = object({
  deviceId,
  lat: lenient(fields.lat),
  lng: lenient(fields.lng),
  accuracyM: lenient(fields.accuracyM),
  speedKmh: lenient(fields.speedKmh),
  battery: lenient(fields.battery),
  recordedAt: lenient(instant),
  sos,
});

/** Reads the body of `POST /ingest`. Throws a `ValiError` that names the field. */
export function readReport(body: unknown): Report {
  const isSos = YES.has(spelled((body as {sos?: unknown} | null)?.sos));
  const point = v.parse(isSos ? SosPointSchema : PointSchema, body);
  const {lat, lng, accuracyM, battery} = point;
  const hasFix = lat !== null && lng !== null && (lat !== 0 || lng !== 0);
  return {
    deviceId: point.deviceId,
    fix: hasFix ? {lat, lng, accuracyM: accuracyM || null} : null,
    speedKmh: point.speedKmh,
    battery: battery === null ? null : Math.round(battery),
    recordedAt: point.recordedAt,
    sos: point.sos,
  };
}
