import fs from 'node:fs';
import {syncBuiltinESMExports} from 'node:module';
import {join} from 'node:path';
import {HOUR_MS, MINUTE_MS} from '@child-gps-tracker/core';
import {sql} from 'kysely';
import pg from 'pg';
import {afterAll, beforeAll, expect, test, vi} from 'vitest';
import {dbOver, isOutage, openPool} from '../src/database/connect';
import {openPglite} from '../src/database/embedded/pglite';
import {startUpkeep} from '../src/database/embedded/upkeep';
import {openDatabase} from '../src/database/open';
import {readThenWrite} from '../src/database/pipelined';
import {newPlace} from './support/place';

let place, database;

const rows = async (text, db = database.db) =>
  (await sql.raw(text).execute(db)).rows;
const value = async (text, db?) => Object.values((await rows(text, db))[0])[0];

async function newClient() {
  const client = new pg.Client(database.address);
  client.on('error', () => {});
  await client.connect();
  return client;
}

beforeAll(async () => {
  place = await newPlace({embedded: true});
  database = await openDatabase({dataDir: place.env.DATA_DIR});
  await rows('create table scratch (n integer primary key)');
});
afterAll(async () => {
  await database?.close();
  await place.remove();
});

test("one connection never sees another's role or uncommitted rows", async () => {
  const client = await newClient();
  await client.query('begin');
  await client.query('insert into scratch values (1)');
  await client.query('set local role child_gps_member');
  const seen = rows('select current_user as name, count(*) from scratch');
  await expect(client.query('select * from session')).rejects.toThrow('denied');
  await expect(client.query('select $1::text', [''])).rejects.toThrow('abort');
  await client.query('commit');
  expect(await seen).toEqual([{name: 'postgres', count: 0}]);
  await client.end();
});

test('a connection that dies in a transaction is rolled back', async () => {
  const client = await newClient();
  await client.query('begin');
  await client.query('insert into scratch values (2)');
  client.connection.stream.destroy();
  expect(await value('select count(*) from scratch')).toBe(0);
});

test('a commit that fails leaves the database free for others', async () => {
  await rows('create table once (n integer unique initially deferred)');
  const client = await newClient();
  await client.query('begin');
  await client.query('insert into once values (1), (1)');
  await expect(client.query('commit')).rejects.toThrow('duplicate');
  expect(await value('select count(*) from once')).toBe(0);
  expect((await client.query('select 1 as n')).rows).toEqual([{n: 1}]);
  await client.end();
});

test('thousands of failed statements wear nothing out', async () => {
  const client = await newClient();
  const codes = new Set();
  for (let i = 0; i < 3000; i++) {
    await client
      .query('select 1 / $1::integer', [0])
      .catch(({code}) => codes.add(code));
  }
  expect(codes).toEqual(new Set(['22012']));
  expect((await client.query('select 1 as n')).rows).toEqual([{n: 1}]);
  await client.end();
});

test('a database that stays silent counts as down, and nothing is left half done', async () => {
  const impatient = openPool(database.address, 1, {
    patienceMs: 50,
    pipeline: true,
  });
  const blocker = await newClient();
  await blocker.query('begin');
  const failure = await readThenWrite(impatient, async () => ({
    writes: [sql`insert into scratch values (3)`],
  })).catch(error => error);
  expect(isOutage(failure)).toBe(true);
  await blocker.end();
  await expect
    .poll(() => value('select count(*) from scratch', dbOver(impatient)))
    .toBe(0);
  await impatient.end();
});

test('upkeep checkpoints, and frees dead rows', async () => {
  const checkpoint = () =>
    value('select checkpoint_lsn::text from pg_control_checkpoint()');
  const size = table => value(`select pg_relation_size('${table}')`);
  await rows(`insert into account (email, password_hash, display_name, created_at)
    values ('parent@example.org', '', 'Parent', now())`);
  await rows(`insert into session (token_hash, user_id, last_used_at)
    select int4send(n), id, now() from account, generate_series(1, 500) as n`);
  await rows('insert into scratch select generate_series(1, 5000)');
  await rows('delete from session');
  await rows('delete from scratch');
  expect(await size('session')).toBeGreaterThan(0);
  const before = await checkpoint();

  vi.useFakeTimers({toFake: ['setInterval', 'clearInterval']});
  const stop = startUpkeep(database.db);
  try {
    vi.advanceTimersByTime(MINUTE_MS);
    await expect.poll(() => size('session')).toBe(0);
    await expect.poll(checkpoint).not.toBe(before);
    vi.advanceTimersByTime(HOUR_MS);
    await expect.poll(() => size('scratch')).toBe(0);
  } finally {
    stop();
    vi.useRealTimers();
  }
});

test('a commit syncs the log to disk, and a checkpoint the tables', async () => {
  await database.close();
  database = undefined;
  const folder = join(place.env.DATA_DIR, 'database');
  const pglite = await openPglite(folder, cause => expect.fail(cause));
  const fileOf = async query =>
    fs.statSync(join(folder, (await pglite.query(query)).rows[0].path)).ino;
  const synced = [];
  const {fsyncSync} = fs;
  const spy = vi.spyOn(fs, 'fsyncSync').mockImplementation(file => {
    synced.push(fs.fstatSync(file).ino);
    fsyncSync(file);
  });
  syncBuiltinESMExports();
  try {
    await pglite.exec('insert into scratch values (4)');
    expect([...synced]).toContain(
      await fileOf(
        "select 'pg_wal/' || pg_walfile_name(pg_current_wal_lsn()) as path",
      ),
    );
    await pglite.exec('checkpoint');
    expect(synced).toContain(
      await fileOf("select pg_relation_filepath('scratch') as path"),
    );
  } finally {
    spy.mockRestore();
    syncBuiltinESMExports();
    await pglite.close();
  }
});
