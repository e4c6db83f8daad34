import {sql} from 'kysely';

export const rowsOf = async (db, text) =>
  (await sql.raw(text).execute(db)).rows;

/** Every table and view, the partitions of `position` included. */
export const tablesOf = async db =>
  (
    await rowsOf(
      db,
      `select relname as name from pg_class where relkind in ('r', 'p', 'v', 'm')
        and relnamespace = current_schema()::regnamespace order by 1`,
    )
  ).map(({name}) => name);

/** All that the database holds, as text by table. */
export async function contentsOf(db) {
  const selects = (await tablesOf(db)).map(
    name => `select '${name}' as name,
      coalesce(string_agg(t::text, E'\\n' order by t::text), '') as text from "${name}" as t`,
  );
  const rows = await rowsOf(db, selects.join(' union all '));
  return Object.fromEntries(rows.map(({name, text}) => [name, text]));
}

/** The tables in which this text appears. */
export const tablesHolding = async (db, wanted) =>
  Object.entries(await contentsOf(db))
    .filter(([, text]) => text.includes(wanted))
    .map(([name]) => name);
