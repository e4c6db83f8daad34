import * as v from 'valibot';
import {EARLIEST_TIME} from '../rules/clock';
import {numberBetween, numberFromText, object} from './fields';
import {instant} from './instant';
import {readReport, type Report} from './report';
import {deviceId} from './tracker';

const KMH_PER_KNOT = 1.852;
const percentage = numberBetween(0, 100);

// Left unread here, so that `readReport` alone decides what an SOS may get wrong.
const anything = v.optional(v.unknown());

export const TraccarSchema = object({
  device: object({uniqueId: deviceId}),
  position: object({
    valid: anything,
    latitude: anything,
    longitude: anything,
    accuracy: anything,
    speed: anything,
    fixTime: anything,
    deviceTime: anything,
    attributes: v.nullish(
      object({batteryLevel: anything, alarm: anything}),
      {},
    ),
  }),
});

function timeOf(value: unknown): number | undefined {
  const read = v.safeParse(instant, value);
  return read.success ? read.output : undefined;
}

/** Reads what Traccar forwards with `forward.type=json`. */
export function readTraccarReport(body: unknown, arrivedAt: number): Report {
  const {device, position} = v.parse(TraccarSchema, body);
  const {alarm, batteryLevel} = position.attributes;
  const knots = numberFromText(position.speed);
  // Before a device's first fix, Traccar gives the GPS epoch: 6 January 1980.
  const neverFixed = (timeOf(position.fixTime) ?? Infinity) < EARLIEST_TIME;
  const hasFix = position.valid !== false && !neverFixed;
  const report = readReport({
    deviceId: device.uniqueId,
    lat: hasFix ? position.latitude : null,
    lng: hasFix ? position.longitude : null,
    accuracyM: position.accuracy,
    speedKmh: typeof knots === 'number' ? knots * KMH_PER_KNOT : knots,
    // Traccar passes on whatever the device said, which must not cost the position.
    battery: v.is(percentage, batteryLevel) ? batteryLevel : null,
    recordedAt: neverFixed ? arrivedAt : position.fixTime,
    sos: typeof alarm === 'string' && /(^|,)\s*sos\s*(,|$)/i.test(alarm),
  });
  return {...report, pressedAt: timeOf(position.deviceTime)};
}
