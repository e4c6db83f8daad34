import {createWriteStream, openSync, renameSync, rmSync} from 'node:fs';
import {dirname} from 'node:path';
import {pipeline} from 'node:stream/promises';
import {createGzip} from 'node:zlib';
import {syncPath} from '../database/embedded/durableFs';

async function* asLines(values: AsyncIterable<unknown>) {
  for await (const value of values) {
    yield `${JSON.stringify(value)}\n`;
  }
}

/** Written aside and moved into place, so that the file is whole or not there. */
export async function writeBackup(
  file: string,
  values: AsyncIterable<unknown>,
  signal: AbortSignal,
): Promise<void> {
  const draft = `${file}.${process.pid}.partial`;
  try {
    // Left to the stream, the file could be made after an early failure's clean-up.
    const fd = openSync(draft, 'wx', 0o600);
    await pipeline(
      asLines(values),
      createGzip(),
      createWriteStream(draft, {fd, flush: true}),
      {signal},
    );
    renameSync(draft, file);
    syncPath(dirname(file));
  } finally {
    rmSync(draft, {force: true});
  }
}
