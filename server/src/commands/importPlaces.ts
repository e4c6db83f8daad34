import {isOutage} from '../database/connect';
import {CommandError} from '../errors';
import {Extract, type Report} from '../places/import/extract';
import {loadExtract} from '../places/import/load';
import {OsmFile} from '../places/import/osmFile';
import type {Settings} from '../settings';
import {startProgress} from './progress';
import {stopSignal} from './signals';
import {withDatabase} from './support';

/** Shows a bar for the work, and lets Ctrl+C stop it where it can clear up. */
async function step(
  label: string,
  total: number,
  stopped: AbortSignal,
  work: (report: Report) => Promise<void>,
) {
  const progress = startProgress(label, total);
  try {
    await work(done => {
      if (stopped.aborted) {
        throw new CommandError('Stopped. The places from before are kept.');
      }
      progress.update(done);
    });
  } finally {
    progress.stop();
  }
}

async function store(
  settings: Settings,
  extract: Extract,
  stopped: AbortSignal,
) {
  await withDatabase(
    settings,
    db =>
      step('Storing places', extract.length, stopped, report =>
        loadExtract(db, extract, report),
      ),
    {create: true},
  ).catch(error => {
    throw !(error instanceof CommandError) && isOutage(error)
      ? new CommandError(
          `The database failed: ${error.message}. Run the import again.`,
        )
      : error;
  });
}

/** The whole file is read before the database is touched, so a bad one costs nothing. */
export async function importPlaces(
  settings: Settings,
  file: string,
): Promise<void> {
  const stopped = stopSignal();
  const map = await OsmFile.open(file);
  const extract = new Extract();
  try {
    await step('Reading bytes', map.size, stopped, report =>
      extract.read(map, report),
    );
    await store(settings, extract, stopped);
  } finally {
    extract.close();
    await map.close();
  }
  console.log(
    `Imported ${extract.length.toLocaleString('en')} addresses, named places and pieces of street into ${settings.databaseUrl ? 'the database at DATABASE_URL' : settings.dataDir}.`,
  );
  console.log('Map data © OpenStreetMap contributors, ODbL 1.0.');
}
