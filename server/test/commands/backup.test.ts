import {scrypt} from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import {readdir} from 'node:fs/promises';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {gunzipSync, gzipSync} from 'node:zlib';
import {sql} from 'kysely';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import {dump} from '../../src/backup/dump';
import {TABLES} from '../../src/backup/format';
import {PAGE_ROWS, takeSnapshot} from '../../src/backup/snapshot';
import {writeBackup} from '../../src/backup/write';
import {appliedMigration, MIGRATIONS} from '../../src/database/migrate';
import {openDatabase} from '../../src/database/open';
import {readSettings} from '../../src/settings';
import {
  addFamily,
  DEVICE_ID,
  FAMILY_START,
  readFamily,
} from '../fixtures/family';
import {north} from '../support/client';
import {runCommand} from '../support/command';
import {newPlace, POSTGRES_URL} from '../support/place';
import {startStandIn, stoppedClock} from '../support/standIn';

const clock = stoppedClock(FAMILY_START);
let source, family, folder, file;

const linesOf = path =>
  gunzipSync(readFileSync(path))
    .toString()
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
const zip = lines =>
  gzipSync(lines.map(line => `${JSON.stringify(line)}\n`).join(''));
const rowsOf = (lines, table) =>
  lines
    .filter(line => line.table === table)
    .flatMap(({rows}) => rows)
    .sort();

function save(name, bytes) {
  writeFileSync(join(folder, name), bytes);
  return join(folder, name);
}

async function emptyPlace(options?) {
  const place = await newPlace(options);
  onTestFinished(place.remove);
  return place;
}

async function serve(place) {
  const server = await startStandIn({place, clock});
  onTestFinished(server.close);
  return server;
}

beforeAll(async () => {
  source = await startStandIn({clock});
  family = await addFamily(source, clock);
  // More than two pages of both, with the last page exactly full.
  const busy = await family.viewer.addTracker();
  await Promise.all(
    Array.from({length: 3 * PAGE_ROWS}, (_, i) =>
      source.ingest({
        deviceId: busy.deviceId,
        ...north(i),
        recordedAt: clock() - i * 100_001,
        sos: true,
      }),
    ),
  );
  folder = join(source.env.DATA_DIR, 'backups');
  mkdirSync(folder);
  file = join(folder, 'first');
  expect(await runCommand(['backup', file], source.env)).toMatchObject({
    code: 0,
  });
});
afterAll(() => source.close());

test('a backup holds every row, for its owner only', () => {
  const lines = linesOf(file);
  expect(statSync(file).mode % 0o1000).toBe(0o600);
  expect(TABLES.filter(table => rowsOf(lines, table).length === 0)).toEqual([]);
  expect(rowsOf(lines, 'position')).toHaveLength(3 * PAGE_ROWS + 4);
  expect(rowsOf(lines, 'alert')).toHaveLength(3 * PAGE_ROWS + 5);
});

test('no table is left out of backups by oversight', async () => {
  const {rows} = await sql`select relname from pg_class
    where relnamespace = current_schema()::regnamespace and relkind in ('r', 'p')
      and not relispartition and relname !~ '^(place|kysely_)'`.execute(
    source.services.db,
  );
  // This one only lists positions that await deletion, which a backup skips.
  expect(rows.map(({relname}) => relname).sort()).toEqual(
    [...TABLES, 'removed_tracker'].sort(),
  );
});

test('a round trip through each database changes nothing', async () => {
  let from = file;
  let place;
  for (const embedded of POSTGRES_URL ? [true, false] : [true]) {
    place = await emptyPlace({embedded});
    const to = join(folder, `again-${embedded}`);
    expect(await runCommand(['restore', from], place.env)).toMatchObject({
      code: 0,
    });
    expect(await runCommand(['backup', to], place.env)).toMatchObject({
      code: 0,
    });
    for (const table of TABLES) {
      expect(rowsOf(linesOf(to), table)).toEqual(rowsOf(linesOf(file), table));
    }
    from = to;
  }
  const restored = await serve(place);
  const {token} = family.owner;
  expect(await readFamily(restored, token, clock())).toEqual(
    await readFamily(source, token, clock()),
  );
}, 180_000);

test('new alerts are numbered after those of a backup from a fast clock', async () => {
  const lines = linesOf(file);
  const revision = (lines.at(-1).revision *= 2);
  const place = await emptyPlace();
  // A database that a server has only set up still counts as empty.
  await (await startStandIn({place})).close();
  await runCommand(['restore', save('fast', zip(lines))], place.env);
  const restored = await serve(place);
  await restored.ingest({deviceId: DEVICE_ID, sos: true});
  const [alert] = await restored.must('GET', '/alerts', family.owner.token);
  expect(alert.revision).toBeGreaterThan(revision);
});

test('a backup of older tables is migrated, in a new database only', async () => {
  const [header] = linesOf(file);
  const row =
    '(00000000-0000-4000-8000-000000000000,old@example.org,x,Old,kmh,,2026-01-01Z)';
  const old = save(
    'old',
    zip([
      {...header, migration: MIGRATIONS[0]},
      {table: 'account', rows: [row]},
      {rowCount: 1, revision: 1},
    ]),
  );
  const place = await emptyPlace();
  expect((await runCommand(['restore', old], place.env)).code).toBe(0);
  const {db, close} = await openDatabase(readSettings(place.env), {
    untouched: true,
  });
  expect(await appliedMigration(db)).toBe(MIGRATIONS.at(-1));
  expect(await db.deleteFrom('account').returning('email').execute()).toEqual([
    {email: 'old@example.org'},
  ]);
  await close();
  expect((await runCommand(['restore', old], place.env)).stderr).toContain(
    'newer tables',
  );
});

test('a restore is all or nothing, and only into an empty database', async () => {
  const lines = linesOf(file);
  lines.at(-2).rows[0] = '(not a row)';
  const {env} = await emptyPlace();
  const restore = path => runCommand(['restore', path], env);
  expect((await restore(save('bad-row', zip(lines)))).stderr).toContain(
    'Nothing was restored',
  );
  expect((await restore(file)).code).toBe(0);
  expect(await restore(file)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('not empty'),
  });
}, 180_000);

describe('a restore refuses, before it touches anything,', () => {
  const bytes = () => readFileSync(file);
  const withHeader = change =>
    zip(linesOf(file).with(0, {...linesOf(file)[0], ...change}));
  test.each([
    ['half a file', () => bytes().subarray(0, bytes().length / 2), 'cut short'],
    ['a file with no checksum', () => bytes().subarray(0, -8), 'cut short'],
    ['changed bytes', () => bytes().fill(7, 5000, 5010), 'damaged'],
    ['a missing page', () => zip(linesOf(file).toSpliced(2, 1)), 'damaged'],
    ['a missing trailer', () => zip(linesOf(file).slice(0, -1)), 'cut short'],
    ['plain text', () => 'time,lat,lng\n', 'is not a'],
    ['other gzipped JSON', () => zip([{format: 'other'}]), 'is not a'],
    ['one endless line', () => gzipSync(Buffer.alloc(50e6)), 'is not a'],
    ['a newer layout', () => withHeader({version: 2}), 'newer release'],
    ['newer tables', () => withHeader({migration: '999-x'}), 'newer release'],
  ])('%s', async (name, make, message) => {
    const DATA_DIR = join(folder, 'untouched');
    const {code, stderr} = await runCommand(['restore', save(name, make())], {
      DATA_DIR,
      DATABASE_URL: '',
    });
    expect(code).toBe(1);
    expect(stderr).toContain(message);
    expect(existsSync(DATA_DIR)).toBe(false);
  });
});

test('a backup never replaces a file', async () => {
  const precious = save('precious', 'keep me');
  expect((await runCommand(['backup', precious], source.env)).stderr).toContain(
    'already exists',
  );
  expect(readFileSync(precious, 'utf8')).toBe('keep me');
});

test('a backup that fails leaves no file', async () => {
  const before = readdirSync(folder);
  async function* failing() {
    yield 'a first line';
    throw new Error('lost the database');
  }
  // Hashing takes all of Node's file threads, as a slow disk would.
  const slowDisk = Array.from({length: 8}, () => promisify(scrypt)('', '', 8));
  await expect(writeBackup(join(folder, 'failed'), failing())).rejects.toThrow(
    'lost the database',
  );
  await Promise.all(slowDisk);
  expect(await readdir(folder)).toEqual(before);
});

test('the server works on during a backup, which stays consistent', async () => {
  const {owner, tracker} = family;
  const leaver = await source.signUp();
  const {deviceId} = await leaver.addTracker();
  const alertsBefore = await tracker.alerts();
  const changes = [
    () => runCommand(['release-device', deviceId], source.env),
    async () =>
      (await (await source.signUp()).addTracker({deviceId})).post({sos: true}),
  ];
  async function* withChangesBetween(values) {
    for await (const value of values) {
      await changes.shift()?.();
      await tracker.post({sos: true});
      yield value;
    }
  }
  const path = join(folder, 'busy');
  const {db, close} = await openDatabase(readSettings(source.env), {
    share: true,
  });
  await db.connection().execute(async connection => {
    const values = dump(connection, await takeSnapshot(connection), () => {});
    await writeBackup(path, withChangesBetween(values));
  });
  await close();

  const place = await emptyPlace();
  expect(await runCommand(['restore', path], place.env)).toMatchObject({
    code: 0,
  });
  const restored = await serve(place);
  expect(await restored.must('GET', '/trackers', leaver.token)).toMatchObject([
    {deviceId},
  ]);
  expect(
    (await restored.must('GET', '/alerts', owner.token)).reverse(),
  ).toEqual(alertsBefore);
  const orphans =
    await sql`select from position where tracker_id not in (select id from tracker)`.execute(
      restored.services.db,
    );
  expect(orphans.rows).toEqual([]);
  // The embedded database's one session would otherwise keep them for good.
  await vi.waitFor(async () => {
    const held =
      await sql`select name from pg_cursors where is_holdable`.execute(
        source.services.db,
      );
    expect(held.rows).toEqual([]);
  }, 10_000);
});
