import {sql} from 'kysely';
import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';
import {openPool} from '../src/database/connect';
import {openDatabase} from '../src/database/open';
import {readThenWrite} from '../src/database/pipelined';
import {readSettings} from '../src/settings';
import {rowsOf} from './support/database';
import {newPlace} from './support/place';

let place, database, pool;

beforeAll(async () => {
  place = await newPlace();
  database = await openDatabase(readSettings(place.env), {inMemory: true});
  pool = openPool(database.address, 1, {pipeline: true});
  await rowsOf(
    database.db,
    `create table scratch (id serial, n integer check (n > 0),
      unique (n) deferrable initially deferred)`,
  );
});
beforeEach(() => rowsOf(database.db, 'delete from scratch'));
afterAll(async () => {
  await pool.end();
  await database.close();
  await place.remove();
});

const insert = n => sql`insert into scratch (n) values (${n})`;
const write = (first, ...rest) =>
  readThenWrite(pool, async db => {
    await insert(first).execute(db);
    return {writes: rest.map(insert)};
  });
const stored = async () =>
  (await rowsOf(database.db, 'select n from scratch order by id')).map(
    ({n}) => n,
  );

test.each([
  ['before the writes', [0, 2, 3, 4], '23514'],
  ['in the first write', [1, 0, 3, 4], '23514'],
  ['in a middle write', [1, 2, 0, 4], '23514'],
  ['in the last write', [1, 2, 3, 0], '23514'],
  ['at the commit', [1, 2, 3, 1], '23505'],
])(
  'a failure %s is named, stores nothing, and spares the connection',
  async (_where, numbers, code) => {
    await expect(write(...numbers)).rejects.toMatchObject({code});
    expect(await stored()).toEqual([]);
    await write(4, 3, 2, 1);
    expect(await stored()).toEqual([4, 3, 2, 1]);
  },
);
