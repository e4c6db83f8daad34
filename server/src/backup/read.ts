import {createReadStream} from 'node:fs';
import {pipeline} from 'node:stream';
import {createGunzip} from 'node:zlib';
import * as v from 'valibot';
import {MIGRATIONS} from '../database/migrate';
import {CommandError} from '../errors';
import {
  FORMAT,
  FORMAT_VERSION,
  HeaderSchema,
  PageSchema,
  TrailerSchema,
  type Header,
  type Page,
  type Trailer,
} from './format';

/** Ten times the largest page. It keeps a foreign file from filling the memory. */
const MAX_LINE_CHARACTERS = 32_000_000;

/** All that a later layout of the file must keep, for this release to refuse it clearly. */
const StampSchema = v.pick(HeaderSchema, ['format', 'version']);
const BodySchema = v.union([PageSchema, TrailerSchema]);

export type Backup = Header & Trailer & {pages: () => AsyncIterable<Page>};

async function* valuesIn(file: string): AsyncGenerator<unknown> {
  // A fault in either stream reaches the loop below.
  const text = pipeline(createReadStream(file), createGunzip(), () => {});
  let unread = '';
  for await (const chunk of text.setEncoding('utf8')) {
    const lines = (chunk as string).split('\n');
    lines[0] = unread + lines[0];
    unread = lines.pop() ?? '';
    if (unread.length > MAX_LINE_CHARACTERS) {
      throw new RangeError('A line is too long.');
    }
    yield* lines.map(line => JSON.parse(line) as unknown);
  }
}

function readHeader(file: string, value: unknown): Header {
  if (v.parse(StampSchema, value).version <= FORMAT_VERSION) {
    const header = v.parse(HeaderSchema, value);
    if (MIGRATIONS.includes(header.migration)) {
      return header;
    }
  }
  throw new CommandError(
    `${file} was written by a newer release. Upgrade the server to restore it.`,
  );
}

async function* pagesIn(file: string) {
  for await (const value of valuesIn(file)) {
    if (v.is(PageSchema, value)) {
      yield value;
    }
  }
}

/** Reads the whole file, checksum included, before any of it goes near a database. */
export async function openBackup(file: string): Promise<Backup> {
  let header: Header | undefined;
  let last: Page | Trailer | undefined;
  let rowCount = 0;
  const broken = () =>
    new CommandError(`${file} is cut short or damaged. Nothing was restored.`);
  const foreign = () => new CommandError(`${file} is not a ${FORMAT} file.`);
  try {
    for await (const value of valuesIn(file)) {
      if (header) {
        last = v.parse(BodySchema, value);
        rowCount += 'rows' in last ? last.rows.length : 0;
      } else {
        header = readHeader(file, value);
      }
    }
  } catch (error) {
    const {code, syscall, message} = error as NodeJS.ErrnoException;
    if (error instanceof CommandError) {
      throw error;
    }
    if (syscall) {
      throw new CommandError(`Cannot read ${file}: ${message}`);
    }
    // Past gzip's own header, a fault of zlib's means damage.
    const isDamagedGzip = code?.startsWith('Z_') && !/header/.test(message);
    throw header || isDamagedGzip ? broken() : foreign();
  }
  if (!header) {
    throw foreign();
  }
  if (!last || 'rows' in last || last.rowCount !== rowCount) {
    throw broken();
  }
  return {...header, ...last, pages: () => pagesIn(file)};
}
