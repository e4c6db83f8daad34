import {Migrator, sql, type Migration} from 'kysely';
import {CommandError} from '../errors';
import tables from './migrations/001-tables';
import membership from './migrations/002-membership';
import triggers from './migrations/003-triggers';
import type {Db} from './schema';

/** Once released, a migration is never edited: add another. */
const SCRIPTS: Record<string, string> = {
  '001-tables': tables,
  '002-membership': membership,
  '003-triggers': triggers,
};

const migrations = Object.fromEntries(
  Object.entries(SCRIPTS).map(([name, script]): [string, Migration] => [
    name,
    {
      async up(db) {
        await sql.raw(script).execute(db);
      },
    },
  ]),
);

export async function migrate(db: Db): Promise<void> {
  const provider = {getMigrations: async () => migrations};
  const {error} = await new Migrator({
    db: db.withoutPlugins(),
    provider,
  }).migrateToLatest();
  if (
    error instanceof Error &&
    /previously executed migration .* is missing/.test(error.message)
  ) {
    throw new CommandError(
      'This database was written by a newer release. Upgrade the server to open it.',
    );
  }
  if (error) {
    throw error;
  }
}
