import {DAY_MS, MINUTE_MS} from '../durations';

/** One UTC day of a zone. No zone changes its clock twice in a day. */
type ZoneDay = {beforeMs: number; afterMs: number; changeAt: number};
type Zone = {format: Intl.DateTimeFormat; days: Map<number, ZoneDay>};

const MAX_CACHED = 2000;

// Asking Intl costs a thousand times more than remembering its answer.
const zones = new Map<string, Zone>();

function remember<Key, Value>(cache: Map<Key, Value>, key: Key, value: Value) {
  if (cache.size >= MAX_CACHED) {
    cache.clear();
  }
  cache.set(key, value);
  return value;
}

const zoneNamed = (timeZone: string): Zone =>
  zones.get(timeZone) ??
  remember(zones, timeZone, {
    format: new Intl.DateTimeFormat('en', {
      timeZone,
      timeZoneName: 'longOffset',
    }),
    days: new Map(),
  });

export function isTimeZone(name: string): boolean {
  try {
    zoneNamed(name);
    return true;
  } catch {
    return false;
  }
}

function askOffsetMs({format}: Zone, at: number): number {
  const [, sign, hours = 0, minutes = 0] =
    /GMT([+-])(\d\d):(\d\d)/.exec(format.format(at)) ?? [];
  const size = (Number(hours) * 60 + Number(minutes)) * MINUTE_MS;
  return sign === '-' ? -size : size;
}

function measureDay(zone: Zone, start: number): ZoneDay {
  let [low, high] = [start, start + DAY_MS];
  const beforeMs = askOffsetMs(zone, low);
  const afterMs = askOffsetMs(zone, high);
  while (beforeMs !== afterMs && high - low > MINUTE_MS) {
    const middle = low + Math.floor((high - low) / MINUTE_MS / 2) * MINUTE_MS;
    if (askOffsetMs(zone, middle) === beforeMs) {
      low = middle;
    } else {
      high = middle;
    }
  }
  return {beforeMs, afterMs, changeAt: high};
}

/** How far the zone's clock is ahead of UTC, and until when at the least. */
export function offsetAt(timeZone: string, at: number) {
  const zone = zoneNamed(timeZone);
  const start = Math.floor(at / DAY_MS) * DAY_MS;
  const day =
    zone.days.get(start) ?? remember(zone.days, start, measureDay(zone, start));
  return at < day.changeAt
    ? {offsetMs: day.beforeMs, until: day.changeAt}
    : {offsetMs: day.afterMs, until: start + DAY_MS};
}

/** The wall clock's reading, counted as if it were UTC. */
export const wallClock = (timeZone: string, at: number) =>
  at + offsetAt(timeZone, at).offsetMs;

/** The first moment at which the wall clock reads `wall` or has jumped past it. */
export function whenClockReaches(timeZone: string, wall: number): number {
  for (let at = wall - DAY_MS; ;) {
    const {offsetMs, until} = offsetAt(timeZone, at);
    const reached = Math.max(at, wall - offsetMs);
    if (reached < until) {
      return reached;
    }
    at = until;
  }
}
