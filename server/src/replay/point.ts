import {PointSchema} from '@child-gps-tracker/core';
import * as v from 'valibot';
import {CommandError} from '../errors';

export type Point = Omit<v.InferOutput<typeof PointSchema>, 'deviceId'>;

/** A point's fields as a file spells them. */
export type Cells = Partial<Record<keyof Point, string>>;

export const KMH_PER_METRE_A_SECOND = 3.6;

// Outside these years a number is a spreadsheet's day count or a date run together.
const FIRST_TIME = Date.UTC(1980, 0);
const LAST_TIME = Date.UTC(2100, 0);
const SHOWN_CHARACTERS = 40;
const ANY_DEVICE = '0'.repeat(15);

export const faultAt = (line: number, problem: string) =>
  new CommandError(`line ${line}: ${problem}.`);

/** No measure here runs into thousands, so a comma can only be a decimal mark. */
const asNumber = (cell = '') =>
  cell
    .trim()
    .replace('\u2212', '-')
    .replace(/^([+-]?\d*),(\d+)$/, '$1.$2')
    .replace(/^(n\/?a|nan|null|none|-)$/i, '');

/** Checks a point by the rules of `POST /ingest`, so a replay never stops halfway on one. */
export function readPoint(
  cells: Cells,
  line: () => number,
  kmhPerUnit = 1,
): Point {
  const refuse = (name: keyof Point, problem: string) => {
    const shown = JSON.stringify(cells[name]?.slice(0, SHOWN_CHARACTERS) ?? '');
    const label = name === 'recordedAt' ? 'the time' : name;
    return faultAt(line(), `${label} ${shown} ${problem}`);
  };
  const speed = asNumber(cells.speedKmh);
  const read = v.safeParse(PointSchema, {
    deviceId: ANY_DEVICE,
    recordedAt: asNumber(cells.recordedAt).replace(/ ?(UTC|GMT)$/i, 'Z'),
    lat: asNumber(cells.lat),
    lng: asNumber(cells.lng),
    accuracyM: asNumber(cells.accuracyM),
    speedKmh: speed && Math.round(Number(speed) * kmhPerUnit * 100) / 100,
    battery: asNumber(cells.battery?.replace(/%\s*$/, '')),
    sos: cells.sos,
  });
  if (!read.success) {
    const [issue] = read.issues;
    throw refuse(v.getDotPath(issue) as keyof Point, issue.message);
  }
  const {recordedAt, lat, lng, speedKmh, accuracyM, battery, sos} = read.output;
  if (/\de[+-]?\d/i.test(cells.recordedAt ?? '')) {
    throw refuse(
      'recordedAt',
      'was rounded by a spreadsheet: save every digit',
    );
  }
  if (recordedAt < FIRST_TIME || recordedAt > LAST_TIME) {
    throw refuse(
      'recordedAt',
      'does not lie between 1980 and 2100: write it as 2026-05-04T08:00:00Z',
    );
  }
  return {recordedAt, lat, lng, speedKmh, accuracyM, battery, sos};
}
