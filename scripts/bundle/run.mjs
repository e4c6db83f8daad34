import {execFile} from 'node:child_process';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify, stripVTControlCharacters} from 'node:util';
import {APP_DIR, packageDir} from './project.mjs';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;
const MAX_ERROR_LINES = 25;
const MAX_ERROR_COLUMNS = 300;

/** What a tool said as it failed, without its own stack trace or a bundle's endless lines. */
const complaintOf = error => {
  const lines = stripVTControlCharacters(
    error.stderr?.trim() || error.stdout?.trim() || error.message,
  )
    .split('\n')
    .filter(line => line.trim() && !/^\s+at /.test(line));
  return lines
    .slice(-MAX_ERROR_LINES)
    .map(line => line.slice(0, MAX_ERROR_COLUMNS))
    .join('\n');
};

/** Runs a program in app/ and returns what it printed. */
export const run = async (program, args) => {
  // A temporary folder of its own keeps a stale Metro cache out of the result, and takes
  // away what codegen leaves behind.
  const scratch = await mkdtemp(path.join(tmpdir(), 'phone-bundle-'));
  try {
    const {stdout} = await promisify(execFile)(program, args, {
      cwd: APP_DIR,
      env: {...process.env, TMPDIR: scratch, TEMP: scratch},
      maxBuffer: MAX_OUTPUT_BYTES,
    });
    return stdout;
  } catch (error) {
    throw new Error(complaintOf(error), {cause: error});
  } finally {
    await rm(scratch, {recursive: true, force: true});
  }
};

export const runReactNative = (script, args) =>
  run(process.execPath, [
    path.join(packageDir('react-native'), script),
    ...args,
  ]);
