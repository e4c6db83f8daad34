import {sql} from 'kysely';
import {appliedMigration, migrate} from '../database/migrate';
import type {Db} from '../database/schema';
import {CommandError} from '../errors';
import {addDays} from '../positions/days';
import {TABLES, type Page} from './format';
import type {Backup} from './read';

const ADVICE = 'Restore into a new DATA_DIR, or a new PostgreSQL database.';

/** The tables of `TABLES` that this database has so far. */
async function existingTables(db: Db) {
  const {rows} = await sql<{name: string}>`
    select name from unnest(${TABLES}::text[]) as name
    where to_regclass(quote_ident(name)) is not null`.execute(db);
  return rows.map(({name}) => sql.id(name));
}

async function requireEmpty(db: Db, backup: Backup) {
  for (const table of await existingTables(db)) {
    // Nobody may sign up between this look and the commit.
    await sql`lock table ${table} in exclusive mode`.execute(db);
    const {rows} = await sql`select 1 from ${table} limit 1`.execute(db);
    if (rows.length > 0) {
      throw new CommandError(`The database is not empty. ${ADVICE}`);
    }
  }
  if (((await appliedMigration(db)) ?? '') > backup.migration) {
    throw new CommandError(
      `A server has already set this database up, with newer tables than the backup's. ${ADVICE}`,
    );
  }
}

async function insertPage(db: Db, {table, rows, days}: Page) {
  if (days) {
    await addDays(db, days);
  }
  // Without "offset 0", each row would be parsed once for every column.
  await sql`
    insert into ${sql.id(table)} select (parsed).* from (
      select value::${sql.id(table)} as parsed
      from json_array_elements_text(${JSON.stringify(rows)}) offset 0
    ) as page`.execute(db);
}

async function fill(db: Db, backup: Backup, onRows: (count: number) => void) {
  await requireEmpty(db, backup);
  // The rows go into the tables that they came from. The later migrations then
  // treat them as they would any old database.
  await migrate(db, {upTo: backup.migration, isInTransaction: true});
  for await (const page of backup.pages()) {
    await insertPage(db, page);
    onRows(page.rows.length);
  }
  // Past the clock too, since phones hold cursors from after the backup was made.
  await sql`
    select setval('alert_revision', greatest(last_value, ${backup.revision},
      (extract(epoch from now()) * 1000000)::bigint)) from alert_revision`.execute(
    db,
  );
  await migrate(db, {isInTransaction: true});
  await sql`analyze ${sql.join(await existingTables(db))}`.execute(db);
}

/** All or nothing, the making of the tables included. */
export const load = (
  pool: Db,
  backup: Backup,
  onRows: (count: number) => void,
) =>
  // Kysely's migrator will not take one of Kysely's own transactions.
  pool.connection().execute(async db => {
    await sql`begin`.execute(db);
    try {
      await fill(db, backup, onRows);
    } catch (error) {
      // A connection that was lost has rolled back already.
      await sql`rollback`.execute(db).catch(() => {});
      throw error;
    }
    await sql`commit`.execute(db);
  });
