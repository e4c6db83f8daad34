import {existsSync} from 'node:fs';
import pg from 'pg';
import {dump} from '../backup/dump';
import {load} from '../backup/load';
import {openBackup} from '../backup/read';
import {takeSnapshot} from '../backup/snapshot';
import {writeBackup} from '../backup/write';
import {isOutage} from '../database/connect';
import {openDatabase} from '../database/open';
import type {Db} from '../database/schema';
import {CommandError} from '../errors';
import type {Settings} from '../settings';
import {startProgress} from './progress';
import {stopSignal} from './signals';
import {withDatabase} from './support';

const explain = (outcome: string, error: unknown) =>
  error instanceof pg.DatabaseError || isOutage(error)
    ? new CommandError(`${outcome}: ${(error as Error).message}`)
    : error;

async function copyOut(connection: Db, file: string, signal: AbortSignal) {
  const snapshot = await takeSnapshot(connection);
  const progress = startProgress('Trackers', snapshot.trackerCount);
  let done = 0;
  const values = dump(connection, snapshot, () => progress.update(++done));
  await writeBackup(file, values, signal).finally(progress.stop);
}

export async function backup(settings: Settings, file: string): Promise<void> {
  if (existsSync(file)) {
    throw new CommandError(`${file} already exists. Choose another name.`);
  }
  const signal = stopSignal();
  try {
    await withDatabase(settings, db =>
      db.connection().execute(connection => copyOut(connection, file, signal)),
    );
  } catch (error) {
    throw signal.aborted
      ? new CommandError('Stopped. No backup was written.')
      : explain('No backup was written', error);
  }
  console.log(`Wrote ${file}. It is not encrypted: keep it private.`);
}

export async function restore(settings: Settings, file: string): Promise<void> {
  const source = await openBackup(file);
  const {db, close} = await openDatabase(settings, {untouched: true});
  const progress = startProgress('Rows', source.rowCount);
  let done = 0;
  try {
    await load(db, source, count => progress.update((done += count)));
  } catch (error) {
    throw explain('Nothing was restored', error);
  } finally {
    progress.stop();
    await close();
  }
  console.log(`Restored the backup of ${source.createdAt}. It does not hold:
  - the ingest key: keep the old one in INGEST_KEY, or give the tracker cloud
    the new one from \`child-gps-tracker ingest-key\`;
  - imported addresses: run \`child-gps-tracker import-places FILE\` again.`);
}
