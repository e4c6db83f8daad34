import {type Position, type TimedFix} from '@child-gps-tracker/core';
import {sql, type RawBuilder} from 'kysely';
import type {Db} from '../database/schema';
import {timestampsInOrder} from './timestamps';

/** `from` is included, `to` is not. */
export type Range = {from: number; to: number};

/** Rows that are unpacked only when asked for, so the next query need not wait on that. */
export type Packed<Item> = {
  length: number;
  slice: (start: number, end: number) => Item[];
};

// Thousands of rows travel as one packed value, several times faster than as
// rows of text. Times are microseconds since 2000, and -1 stands for null.
const POSTGRES_EPOCH_MS = Date.UTC(2000, 0, 1);

const FIX = {
  bytes: 28,
  columns: sql`timestamptz_send(recorded_at) || float8send(lat) || float8send(lng)
    || float4send(coalesce(accuracy_m, -1))`,
};
const POSITION = {
  bytes: FIX.bytes + 14,
  columns: sql`${FIX.columns} || timestamptz_send(received_at)
    || float4send(coalesce(speed_kmh, -1)) || int2send(coalesce(battery, -1::smallint))`,
};

const timeAt = (view: DataView, offset: number) =>
  POSTGRES_EPOCH_MS +
  Math.round(
    (view.getInt32(offset) * 2 ** 32 + view.getUint32(offset + 4)) / 1000,
  );

// Single precision holds about seven digits; the rest is noise.
const known = (value: number) =>
  value < 0 ? null : Math.round(value * 100) / 100;

const unpackFix = (view: DataView, offset: number): TimedFix => ({
  at: timeAt(view, offset),
  lat: view.getFloat64(offset + 8),
  lng: view.getFloat64(offset + 16),
  accuracyM: known(view.getFloat32(offset + 24)),
});

async function readPacked<Item>(
  db: Db,
  trackerId: string,
  {from, to}: Range,
  layout: {bytes: number; columns: RawBuilder<unknown>},
  unpack: (view: DataView, offset: number) => Item,
): Promise<Packed<Item>> {
  // Ordered inside, the index gives the order. The aggregate would sort again.
  const {rows} = await sql<{packed: string | null}>`
    select encode(string_agg(${layout.columns}, ''), 'base64') as packed from (
      select * from position
      where tracker_id = ${trackerId}
        and recorded_at >= ${new Date(from)} and recorded_at < ${new Date(to)}
      order by recorded_at
    ) as position`.execute(db);
  const packed = Buffer.from(rows[0]?.packed ?? '', 'base64');
  const view = new DataView(packed.buffer, packed.byteOffset, packed.length);
  const length = packed.length / layout.bytes;
  return {
    length,
    slice(start, end) {
      const items: Item[] = [];
      for (let i = start; i < Math.min(end, length); i++) {
        items.push(unpack(view, i * layout.bytes));
      }
      return items;
    },
  };
}

/** Oldest first. */
export const readFixes = async (db: Db, trackerId: string, range: Range) =>
  (await readPacked(db, trackerId, range, FIX, unpackFix)).slice(0, Infinity);

/** Oldest first. */
export function readPositions(db: Db, trackerId: string, range: Range) {
  const recorded = timestampsInOrder();
  const received = timestampsInOrder();
  return readPacked(
    db,
    trackerId,
    range,
    POSITION,
    (view, offset): Position => {
      const {at, lat, lng, accuracyM} = unpackFix(view, offset);
      const rest = offset + FIX.bytes;
      return {
        // A tracker has one position for each time, so no column is spent on an id.
        id: at,
        trackerId,
        lat,
        lng,
        accuracyM,
        speedKmh: known(view.getFloat32(rest + 8)),
        battery: known(view.getInt16(rest + 12)),
        recordedAt: recorded(at),
        receivedAt: received(timeAt(view, rest)),
      };
    },
  );
}
