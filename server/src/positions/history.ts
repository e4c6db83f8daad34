import {PassThrough, pipeline, type Readable} from 'node:stream';
import {setImmediate} from 'node:timers/promises';
import {HOUR_MS, type Position} from '@child-gps-tracker/core';
import type {Db} from '../database/schema';
import {readPositions, type Packed, type Range} from './read';

const SLICE_MS = 6 * HOUR_MS;
/** About a millisecond's work, and under the size at which V8 allocates slowly. */
const POSITIONS_AT_ONCE = 400;

type OnSlice = (positions: Packed<Position>) => void;

export async function readInSlices(
  db: Db,
  trackerId: string,
  range: Range,
  onSlice: OnSlice,
): Promise<void> {
  for (let {from} = range; from < range.to; from += SLICE_MS) {
    const to = Math.min(from + SLICE_MS, range.to);
    onSlice(await readPositions(db, trackerId, {from, to}));
  }
}

async function* toJsonArray(slices: AsyncIterable<Packed<Position>>) {
  let before = '[';
  for await (const positions of slices) {
    for (let i = 0; i < positions.length; i += POSITIONS_AT_ONCE) {
      // Lets the next slice's query, and arriving points, have their turn.
      await setImmediate();
      const json = JSON.stringify(positions.slice(i, i + POSITIONS_AT_ONCE));
      // Numbers, ids and times are ASCII, which this encoding only copies.
      yield Buffer.from(before + json.slice(1, -1), 'latin1');
      before = ',';
    }
  }
  yield before === '[' ? '[]' : ']';
}

/**
 * The slices as one JSON array, each sent while the database reads the next.
 * `read` never waits for the client, so a slow phone holds no transaction open.
 * If it fails, so does the stream: part of a route never passes for all of it.
 */
export function historyStream(
  read: (onSlice: OnSlice) => Promise<void>,
): Readable {
  const slices = new PassThrough({objectMode: true});
  read(positions => slices.write(positions)).then(
    () => slices.end(),
    error => slices.destroy(error),
  );
  return pipeline(slices, toJsonArray, new PassThrough(), () => {});
}
