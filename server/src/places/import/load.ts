import type {Db} from '../../database/schema';
import {loadTowns} from '../towns';
import {Draft} from './draft';
import type {Extract, Report} from './extract';
import {RowMaker} from './rows';

/** Replaces the imported places with those of the extract, or else changes nothing. */
export async function loadExtract(db: Db, extract: Extract, report: Report) {
  const towns = await loadTowns();
  const draft = new Draft(db);
  const rows = new RowMaker(draft);
  let done = 0;
  try {
    await draft.create();
    for (const feature of extract) {
      rows.add(feature, extract.localities.at(feature, towns));
      await draft.flush();
      if (++done % 100 === 0) {
        report(done);
      }
    }
    report(done);
    await draft.publish();
  } catch (error) {
    throw await draft.discard(error);
  }
}
