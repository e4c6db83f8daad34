import {Migrator, sql, type Migration} from 'kysely';
import pg from 'pg';
import {CommandError} from '../errors';
import tables from './migrations/001-tables';
import membership from './migrations/002-membership';
import triggers from './migrations/003-triggers';
import places from './migrations/004-places';
import type {Db} from './schema';

const NO_PRIVILEGE = '42501';

/** Once released, a migration is never edited: add another. */
const SCRIPTS: Record<string, string> = {
  '001-tables': tables,
  '002-membership': membership,
  '003-triggers': triggers,
  '004-places': places,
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

const migratorOf = (db: Db, disableTransactions = false) =>
  new Migrator({
    db: db.withoutPlugins(),
    provider: {getMigrations: async () => migrations},
    disableTransactions,
  });

/** Oldest first. */
export const MIGRATIONS = Object.keys(SCRIPTS);

/** The last migration that has run, if any has. */
export async function appliedMigration(db: Db): Promise<string | undefined> {
  const all = await migratorOf(db).getMigrations();
  return all.findLast(({executedAt}) => executedAt)?.name;
}

export async function migrate(
  db: Db,
  {upTo, isInTransaction}: {upTo?: string; isInTransaction?: boolean} = {},
): Promise<void> {
  const migrator = migratorOf(db, isInTransaction);
  const {error} = await (upTo
    ? migrator.migrateTo(upTo)
    : migrator.migrateToLatest());
  if (
    error instanceof Error &&
    /previously executed migration .* is missing/.test(error.message)
  ) {
    throw new CommandError(
      'This database was written by a newer release. Upgrade the server to open it.',
    );
  }
  if (error instanceof pg.DatabaseError && error.code === NO_PRIVILEGE) {
    throw new CommandError(
      `The user in DATABASE_URL lacks a right (${error.message}). See docs/server.md.`,
    );
  }
  if (error) {
    throw error;
  }
}
