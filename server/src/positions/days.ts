import {DAY_MS} from '@child-gps-tracker/core';
import {sql} from 'kysely';
import type {Db} from '../database/schema';

/** Positions lie in a table a UTC day, named by the days since 1970. */
export const dayOf = (at: number) => Math.floor(at / DAY_MS);
export const dayTable = (day: number) => sql.raw(`position_${day}`);

export const addDays = (db: Db, days: number[]) =>
  sql`select add_position_day(day) from unnest(${days}::integer[]) as day`.execute(
    db,
  );

/** Oldest first. */
export async function storedDays(db: Db): Promise<number[]> {
  const {rows} = await sql<{day: number}>`
    select substring(inhrelid::regclass::text from '\\d+$')::integer as day
    from pg_inherits where inhparent = 'position'::regclass order by day`.execute(
    db,
  );
  return rows.map(({day}) => day);
}
