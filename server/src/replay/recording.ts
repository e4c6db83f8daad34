import {createReadStream} from 'node:fs';
import {buffer} from 'node:stream/consumers';
import {CommandError} from '../errors';
import {readCsv} from './csv';
import {readGpx} from './gpx';
import type {Point} from './point';

/** A recording is sorted in memory. This is a day or more at a point a second. */
export const MAX_RECORDING_MB = 20;

export type Recording = {
  /** Oldest first. */
  points: Point[];
  /** The headings of columns that were not understood. */
  ignored: string[];
};

export function parseRecording(bytes: Uint8Array): Recording {
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  const {points, ignored} = /^\s*</.test(text)
    ? {points: readGpx(text), ignored: []}
    : readCsv(text);
  if (points.length === 0) {
    throw new CommandError('it holds no points.');
  }
  return {points: points.sort((a, b) => a.recordedAt - b.recordedAt), ignored};
}

export async function readRecording(file: string): Promise<Recording> {
  const maxBytes = MAX_RECORDING_MB * 1024 * 1024;
  try {
    // `end` counts itself, so one byte too many is read from a larger file.
    const bytes = await buffer(createReadStream(file, {end: maxBytes}));
    if (bytes.length > maxBytes) {
      throw new CommandError(
        `it is larger than ${MAX_RECORDING_MB} MB. Split it, and replay the parts.`,
      );
    }
    return parseRecording(bytes);
  } catch (error) {
    throw new CommandError(`Cannot read ${file}: ${(error as Error).message}`);
  }
}
