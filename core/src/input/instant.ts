import * as v from 'valibot';
import {MINUTE_MS} from '../durations';
import {numberFromText} from './fields';

const ISO_8601 =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(?::(\d\d)(?:[.,](\d+))?)? ?(?:(Z)|([+-])(\d\d)(?::?([0-5]\d))?)?$/i;

/** As seconds this is the year 5138, as milliseconds 1973. */
const FIRST_EPOCH_MS = 1e11;
const LAST_DATE_MS = 253_402_300_799_999;

const UNREADABLE =
  'must be an ISO 8601 time with an offset, or epoch seconds or milliseconds';
const AMBIGUOUS = 'has no UTC offset, so it is ambiguous: add Z or +02:00';

/** Epoch milliseconds, or what is wrong with the value. */
function readInstant(input: string | number): number | string {
  const value = numberFromText(input);
  if (typeof value === 'number') {
    const ms = Math.abs(value) < FIRST_EPOCH_MS ? value * 1000 : value;
    return ms >= 0 && ms <= LAST_DATE_MS ? Math.round(ms) : UNREADABLE;
  }
  const match = ISO_8601.exec(String(value).trim());
  if (!match) {
    return UNREADABLE;
  }
  const [, date, time, second = '00', fraction = '', utc, sign, hh, mm] = match;
  if (!utc && !sign) {
    return AMBIGUOUS;
  }
  const wall = `${date}T${time}:${second}.${fraction.padEnd(3, '0').slice(0, 3)}Z`;
  const wallMs = Date.parse(wall);
  const offsetMinutes = Number(hh ?? 0) * 60 + Number(mm ?? 0);
  // Date.parse turns 30 February into 2 March.
  const isReal = new Date(wallMs).getUTCDate() === Number(wall.slice(8, 10));
  if (!isReal || offsetMinutes > 18 * 60) {
    return 'is not a real date and time';
  }
  return wallMs - (sign === '-' ? -1 : 1) * offsetMinutes * MINUTE_MS;
}

/** A moment in any accepted spelling, as epoch milliseconds. */
export const instant = v.pipe(
  v.union([v.string(), v.number()], UNREADABLE),
  v.rawTransform(({dataset, addIssue, NEVER}) => {
    const read = readInstant(dataset.value);
    if (typeof read === 'string') {
      addIssue({message: read});
      return NEVER;
    }
    return read;
  }),
);
