import {randomBytes} from 'node:crypto';
import {sql} from 'kysely';
import pg from 'pg';
import type {Db} from '../../database/schema';
import {CommandError} from '../../errors';

/** Few enough that an SOS waiting behind one insert is not kept long. */
const BATCH_ROWS = {place: 100, place_address: 400, place_word: 500};
type Table = keyof typeof BATCH_ROWS;
const TABLES = Object.keys(BATCH_ROWS) as Table[];

/** Vacuuming skips what it has seen, so doing it often keeps each one short. */
const VACUUM_EVERY_BATCHES = 25;
const UNDEFINED_TABLE = '42P01';

/** Copies of the place tables, filled out of sight and then swapped in at once. */
export class Draft {
  private readonly suffix = `_draft_${randomBytes(4).toString('hex')}`;
  private readonly parts = new Map(
    TABLES.map(table => [table, {rows: [] as object[], batches: 0}]),
  );

  constructor(private readonly db: Db) {}

  async create(): Promise<void> {
    await this.dropAbandoned();
    for (const table of TABLES) {
      const draft = table + this.suffix;
      const {rows: columns} = await sql<{name: string}>`
        select attname as name from pg_attribute
        where attrelid = ${table}::regclass and attnum > 0`.execute(this.db);
      // Fuller statistics would make each hourly analysis take seconds.
      await this.run(`
        create table ${draft} (like ${table} including all);
        alter table ${draft} enable row level security,
          ${columns.map(({name}) => `alter "${name}" set statistics 1`).join()}`);
    }
  }

  add(table: Table, row: object): void {
    this.parts.get(table)!.rows.push(row);
  }

  /** Sends the batches that are full, or with `all` whatever is waiting. */
  async flush({all = false} = {}): Promise<void> {
    for (const [table, part] of this.parts) {
      const draft = sql.raw(table + this.suffix);
      while (part.rows.length >= (all ? 1 : BATCH_ROWS[table])) {
        const rows = JSON.stringify(part.rows.splice(0, BATCH_ROWS[table]));
        await sql`
          insert into ${draft}
          select * from json_populate_recordset(null::${draft}, ${rows}::json)
          on conflict do nothing`.execute(this.db);
        if (++part.batches % VACUUM_EVERY_BATCHES === 0) {
          await this.run(`vacuum ${table}${this.suffix}`);
        }
      }
    }
  }

  async publish(): Promise<void> {
    await this.flush({all: true});
    for (const table of TABLES) {
      await this.run(`vacuum (analyze) ${table}${this.suffix}`);
    }
    // Statements sent together are one transaction.
    await this.run(
      TABLES.map(
        table =>
          `drop table ${table}; alter table ${table}${this.suffix} rename to ${table};`,
      ).join(''),
    );
  }

  /** Gives the error to show for the one that ended the import. */
  async discard(cause: unknown): Promise<unknown> {
    const drafts = TABLES.map(table => table + this.suffix);
    // If the database is out of reach, the next import clears up.
    await this.run(`drop table if exists ${drafts.join()}`).catch(() => {});
    return cause instanceof pg.DatabaseError && cause.code === UNDEFINED_TABLE
      ? new CommandError('A newer import has taken over from this one.')
      : cause;
  }

  /** Those of an import that was killed, or of one still running, which then stops. */
  private async dropAbandoned() {
    const {rows} = await sql<{name: string}>`
      select tablename as name from pg_tables
      where schemaname = current_schema() and tablename ~ '^place\\w*_draft_'`.execute(
      this.db,
    );
    for (const {name} of rows) {
      await this.run(`drop table if exists ${name}`);
    }
  }

  private run(statements: string) {
    return sql.raw(statements).execute(this.db);
  }
}
