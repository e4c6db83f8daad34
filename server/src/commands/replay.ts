import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {
  deviceId,
  field,
  MINUTE_MS,
  SECOND_MS,
  toTimestamp,
} from '@child-gps-tracker/core';
import * as v from 'valibot';
import {ingestKeyOf} from '../dataDir';
import {CommandError} from '../errors';
import {play, waitsOf} from '../replay/play';
import type {Point} from '../replay/point';
import {readRecording} from '../replay/recording';
import {urlOf} from '../server';
import type {Settings} from '../settings';
import {clientOf, Refusal, type Call} from './client';
import {startProgress} from './progress';
import {argument} from './support';

export type ReplayOptions = {
  device?: string;
  pace: string;
  url?: string;
  dryRun?: boolean;
};

const RETRIES = 10;

const Pace = v.pipe(
  v.string(),
  v.transform((typed): string | number => typed.replace(/x$/i, '')),
  field.numberBetween(0.1, 100_000),
);

const ServerUrl = v.pipe(
  v.string(),
  v.check(
    url => /^https?:\/\/[^@]+$/i.test(url) && URL.canParse(url),
    'must be an address such as http://127.0.0.1:8080',
  ),
  v.transform(url => url.replace(/\/+$/, '')),
);

/** Never makes a key, as the server would: no server could know that one. */
function existingKey(settings: Settings): string {
  if (
    !settings.ingestKey &&
    !existsSync(join(settings.dataDir, 'ingest-key'))
  ) {
    throw new CommandError(
      `There is no ingest key in ${settings.dataDir}. Set DATA_DIR or INGEST_KEY as the server has it.`,
    );
  }
  return ingestKeyOf(settings);
}

async function post(call: Call, point: Point & {deviceId: string}) {
  for (let retries = RETRIES; ; retries--) {
    try {
      return await call('POST', '/ingest', point);
    } catch (error) {
      const status = error instanceof Refusal ? error.status : 0;
      if (status === 401) {
        throw new CommandError(
          'The server refused the ingest key. Set DATA_DIR or INGEST_KEY as the server has it.',
        );
      }
      if (status === 404) {
        throw new CommandError(
          `No account has added device ${point.deviceId}. Add it in the app first.`,
        );
      }
      if (status !== 503 || retries === 0) {
        throw error;
      }
      await sleep(SECOND_MS);
    }
  }
}

function print(points: Point[]) {
  const rows = points.map(point =>
    Object.values({...point, recordedAt: toTimestamp(point.recordedAt)}).join(),
  );
  console.log([Object.keys(points[0] ?? {}).join(), ...rows].join('\n'));
}

function durationOf(points: Point[], pace: number): string {
  const ms = waitsOf(points, pace).reduce((sum, wait) => sum + wait);
  return ms < 2 * MINUTE_MS
    ? `${Math.ceil(ms / SECOND_MS)} s`
    : `${Math.round(ms / MINUTE_MS)} min`;
}

export async function replay(
  settings: Settings,
  file: string,
  options: ReplayOptions,
): Promise<void> {
  const pace = argument('--pace', Pace, options.pace);
  const url = argument('--url', ServerUrl, options.url ?? urlOf(settings));
  const {points, ignored} = await readRecording(file);
  if (ignored.length > 0) {
    const hint = ignored.some(heading => /speed/i.test(heading))
      ? ' A speed needs its unit: speedKmh or speedMps.'
      : '';
    console.error(`Columns left out: ${ignored.join(', ')}.${hint}`);
  }
  if (options.dryRun) {
    print(points);
    return;
  }
  const device = argument('--device', deviceId, options.device);
  await clientOf(url)('GET', '/health');
  const call = clientOf(url, existingKey(settings));
  console.log(
    `Replaying to ${url} at ${pace} times the recorded pace, for about ${durationOf(points, pace)}.`,
  );
  const progress = startProgress('Points', points.length);
  let sent = 0;
  try {
    for await (const point of play(points, pace)) {
      await post(call, {...point, deviceId: device});
      progress.update(++sent);
    }
  } finally {
    progress.stop();
  }
  console.log(
    `Points stored: ${sent}. With no more, the tracker goes offline in 10 minutes.`,
  );
}
