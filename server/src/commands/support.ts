import {existsSync} from 'node:fs';
import {join} from 'node:path';
import * as v from 'valibot';
import {openDatabase} from '../database/open';
import type {Db} from '../database/schema';
import {CommandError} from '../errors';
import type {Settings} from '../settings';

/** Reads an argument by the same rule as the API would. */
export function argument<Schema extends v.GenericSchema>(
  name: string,
  schema: Schema,
  typed: unknown,
) {
  const read = v.safeParse(schema, typed);
  if (!read.success) {
    throw new CommandError(`${name} ${read.issues[0].message}.`);
  }
  return read.output;
}

/** Works beside a running server, through its socket, or else on the folder itself. */
export async function withDatabase<Result>(
  settings: Settings,
  work: (db: Db) => Promise<Result>,
  {create = false} = {},
): Promise<Result> {
  const {databaseUrl, dataDir} = settings;
  const exists = ['database', 'socket'].some(name =>
    existsSync(join(dataDir, name)),
  );
  if (!databaseUrl && !exists && !create) {
    throw new CommandError(
      `There is no database in ${dataDir}. Set DATA_DIR or DATABASE_URL as the server has it.`,
    );
  }
  const {db, close} = await openDatabase(settings, {share: true});
  try {
    return await work(db);
  } finally {
    await close();
  }
}
