import {setImmediate} from 'node:timers/promises';
import {HOUR_MS, type Position} from '@child-gps-tracker/core';
import type {Db} from '../database/schema';
import {readPositions, type Range} from './read';

const SLICE_MS = 6 * HOUR_MS;

/** Waits a turn first, so that the query for the next slice is on its way. */
async function itemsOf(positions: Position[]): Promise<string> {
  await setImmediate();
  return JSON.stringify(positions).slice(1, -1);
}

/**
 * The positions as a JSON array. Writing a day of them takes as long as reading
 * it, so each slice is written while the database reads the next.
 */
export async function readHistoryJson(
  db: Db,
  trackerId: string,
  range: Range,
): Promise<string> {
  const slices: Promise<string>[] = [];
  for (let {from} = range; from < range.to; from += SLICE_MS) {
    const to = Math.min(from + SLICE_MS, range.to);
    slices.push(itemsOf(await readPositions(db, trackerId, {from, to})));
  }
  return `[${(await Promise.all(slices)).filter(Boolean).join()}]`;
}
