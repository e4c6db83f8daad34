import {isIP} from 'node:net';
import {resolve} from 'node:path';
import {field} from '@child-gps-tracker/core';
import * as v from 'valibot';
import {CommandError} from './errors';

export const INGEST_KEY_PATTERN = /^[!-~]{16,}$/;

const choice = <const Options extends [string, ...string[]]>(
  options: Options,
) =>
  v.optional(
    v.pipe(
      v.string(),
      v.toLowerCase(),
      v.picklist(options, `must be ${options.join(' or ')}`),
    ),
    options[0],
  );

const tileUrl = v.pipe(
  v.string(),
  v.check(
    url =>
      /^https?:\/\//.test(url) &&
      URL.canParse(url) &&
      ['{z}', '{x}', '{y}'].every(part => url.includes(part)),
    'must be an http(s) address that holds {z}, {x} and {y}',
  ),
);

function isAddressOrRange(text: string): boolean {
  const [, address = '', bits = 1] = /^([^/]+)(?:\/(\d+))?$/.exec(text) ?? [];
  const family = isIP(address);
  return (
    family !== 0 &&
    Number(bits) >= 1 &&
    Number(bits) <= (family === 4 ? 32 : 128)
  );
}

const proxies = v.pipe(
  v.string(),
  v.transform(list => list.split(/[\s,]+/)),
  v.check(
    list => list.every(each => each === 'loopback' || isAddressOrRange(each)),
    "must list the proxy's addresses or ranges, such as 127.0.0.1",
  ),
);

const Environment = v.object({
  HOST: v.optional(v.string(), '127.0.0.1'),
  PORT: v.optional(field.integerBetween({min: 0, max: 65_535}), 8080),
  DATA_DIR: v.optional(v.string(), './data'),
  DATABASE_URL: v.optional(
    v.pipe(
      v.string(),
      v.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    ),
  ),
  INGEST_KEY: v.optional(
    v.pipe(
      v.string(),
      v.regex(
        INGEST_KEY_PATTERN,
        'must be at least 16 ASCII characters, with no spaces',
      ),
    ),
  ),
  TILE_URL: v.optional(
    tileUrl,
    'https://tile.openstreetmap.org/{z}/{x}/{y}.png',
  ),
  TILE_ATTRIBUTION: v.optional(v.string(), '© OpenStreetMap contributors'),
  SIGNUP: choice(['open', 'closed']),
  TRUST_PROXY: v.optional(proxies),
  RATE_LIMIT: choice(['on', 'off']),
});

export function readSettings(env: Record<string, string | undefined>) {
  const given = Object.entries(env).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()]] : [],
  );
  const read = v.safeParse(Environment, Object.fromEntries(given));
  if (!read.success) {
    const [issue] = read.issues;
    throw new CommandError(`${v.getDotPath(issue)} ${issue.message}.`);
  }
  const {output} = read;
  return {
    host: output.HOST,
    port: output.PORT,
    dataDir: resolve(output.DATA_DIR),
    databaseUrl: output.DATABASE_URL,
    ingestKey: output.INGEST_KEY,
    tileUrl: output.TILE_URL,
    attribution: output.TILE_ATTRIBUTION,
    signup: output.SIGNUP,
    trustProxy: output.TRUST_PROXY,
    rateLimit: output.RATE_LIMIT === 'on',
  };
}

export type Settings = ReturnType<typeof readSettings>;
