import {join} from 'node:path';
import {prepareDataDir} from '../dataDir';
import {CommandError} from '../errors';
import type {Settings} from '../settings';
import {connect, isOutage, type Address} from './connect';
import {lockFolder} from './embedded/lock';
import {socketAddress} from './embedded/socket';
import {startEmbedded} from './embedded/start';
import {startUpkeep} from './embedded/upkeep';
import {migrate} from './migrate';
import type {Db} from './schema';

export type Database = {db: Db; address: Address; close: () => Promise<void>};

type Where = Pick<Settings, 'dataDir' | 'databaseUrl'>;

export type OpenOptions = {
  /** Whether to go through a server that has the embedded database open. */
  share?: boolean;
  /** Keeps the embedded database off the disk. No setting reaches this. */
  inMemory?: boolean;
  /** Neither migrates nor vacuums: a restore makes the tables itself. */
  untouched?: boolean;
};

async function reach({dataDir, databaseUrl}: Where, options: OpenOptions) {
  if (databaseUrl) {
    return {address: {connectionString: databaseUrl}};
  }
  prepareDataDir(dataDir);
  const address = socketAddress(dataDir);
  const unlock = lockFolder(dataDir);
  if (!unlock && options.share) {
    return {address};
  }
  if (!unlock) {
    throw new CommandError(
      `${dataDir} is in use by another process. Stop that one, or set DATA_DIR to another folder.`,
    );
  }
  const folder = options.inMemory ? null : join(dataDir, 'database');
  const stop = await startEmbedded(dataDir, folder).catch(error => {
    unlock();
    throw error;
  });
  return {address, stop: () => stop().finally(unlock)};
}

/** Opens the database and brings its tables up to date. */
export async function openDatabase(
  where: Where,
  options: OpenOptions = {},
): Promise<Database> {
  const {address, stop} = await reach(where, options);
  const db = connect(address, 10);
  const stopUpkeep = stop && !options.untouched ? startUpkeep(db) : undefined;
  const close = async () => {
    stopUpkeep?.();
    await db.destroy();
    await stop?.();
  };
  try {
    if (!options.untouched) {
      await migrate(db);
    }
  } catch (error) {
    await close();
    throw isOutage(error)
      ? new CommandError(
          `The database cannot be reached: ${(error as Error).message}`,
        )
      : error;
  }
  return {db, address, close};
}
