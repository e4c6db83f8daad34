import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {sql} from 'kysely';
import {afterAll, beforeAll, describe, expect, test, vi} from 'vitest';
import {CENTRE} from '../support/client';
import {COMMAND, runCommand, startProcess} from '../support/command';
import {writeOsmPbf} from '../support/osm';
import {newPlace} from '../support/place';
import {mapOfCountry, streetsOfCountry} from './country';
import {house, startWithParent} from './support';

const mapOf = street => ({
  nodes: [house(CENTRE, street, '1', {'addr:city': 'Helsinki'})],
});
const OLD = 'Vanhakatu 1, Helsinki';
const TABLES = ['place', 'place_address', 'place_word'];

let server;
beforeAll(async () => {
  server = await startWithParent();
});
afterAll(() => server.close());

async function placeTables() {
  const {rows} = await sql`
    select relname as name, relrowsecurity as guarded,
      has_table_privilege('child_gps_member', oid, 'select') as granted
    from pg_class where relkind = 'r' and relname like 'place%' order by 1`.execute(
    server.services.db,
  );
  return rows;
}
const tableNames = async () =>
  (await placeTables()).map(({name}) => name).sort();

async function expectOldPlaces() {
  expect((await server.labels('vanhakatu 1', CENTRE))[0]).toBe(OLD);
  expect(await server.reverse(CENTRE)).toBe(OLD);
}

/** Resolves once an import too large to finish soon has begun to write. */
async function startLongImport() {
  const file = join(server.env.DATA_DIR, 'country.osm.pbf');
  writeOsmPbf(file, mapOfCountry(60_000));
  const child = spawn(process.execPath, [COMMAND, 'import-places', file], {
    env: {...process.env, ...server.env},
  });
  let stderr = '';
  child.stderr.on('data', text => (stderr += text));
  const ended = once(child, 'close').then(([code]) => ({code, stderr}));
  await vi.waitFor(async () => expect(await tableNames()).toHaveLength(6), {
    timeout: 50_000,
    interval: 20,
  });
  return {child, ended};
}

describe('a bad file', () => {
  beforeAll(() => server.importMap(mapOf('Vanhakatu')));

  const edited = edit => file => {
    writeOsmPbf(file, mapOfCountry(5000));
    writeFileSync(file, edit(readFileSync(file)));
  };
  const text = content => file => writeFileSync(file, content);

  test.each([
    ['is empty', text('')],
    ['is not an OpenStreetMap file', text('<?xml version="1.0"?><osm/>')],
    ['is not an OpenStreetMap file', text('x')],
    ['is not an OpenStreetMap file', text(Buffer.alloc(100))],
    ['is cut short', edited(bytes => bytes.subarray(0, -100))],
    [
      'is damaged',
      edited(bytes => bytes.fill(7, bytes.length - 200, bytes.length - 190)),
    ],
    [
      'is damaged',
      edited(bytes => Buffer.concat([bytes, Buffer.from('more text')])),
    ],
    ['holds no addresses', file => writeOsmPbf(file, {nodes: [CENTRE]})],
    [
      'is not sorted',
      file =>
        writeOsmPbf(file, {
          nodes: [
            {id: 2, ...CENTRE},
            {id: 1, ...CENTRE},
          ],
        }),
    ],
    [
      'needs HistoricalInformation',
      file => writeOsmPbf(file, mapOf('Uusikatu'), ['HistoricalInformation']),
    ],
  ])('that %s says so, and changes nothing (%#)', async (problem, write) => {
    write(server.file);
    const {code, stderr} = await server.importFile();
    expect(code).toBe(1);
    expect(stderr).toContain(`${server.file} ${problem}`);
    expect(stderr).not.toMatch(/^\s+at /m);
    await expectOldPlaces();
  });

  test('that is missing, or a folder, is named', async () => {
    const folder = server.env.DATA_DIR;
    expect(await server.importFile(join(folder, 'none.pbf'))).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/no such file.*none\.pbf/),
    });
    expect(await server.importFile(folder)).toMatchObject({
      code: 1,
      stderr: `${folder} is not a file.\n`,
    });
  });
});

describe('an import under way', () => {
  beforeAll(() => server.importMap(mapOf('Vanhakatu')));

  test('lets an SOS through and shows nothing, and Ctrl+C undoes it', async () => {
    const tracker = await server.parent.addTracker();
    const {child, ended} = await startLongImport();
    await tracker.post({sos: true});
    expect(await tracker.alerts()).toMatchObject([{type: 'sos'}]);
    child.kill('SIGINT');
    expect(await ended).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('The places from before are kept'),
    });
    await expectOldPlaces();
    expect(await tableNames()).toEqual(TABLES);
  });

  test('can be killed, and the next one clears up', async () => {
    const {child, ended} = await startLongImport();
    child.kill('SIGKILL');
    await ended;
    await expectOldPlaces();
    await server.importMap(mapOf('Vanhakatu'));
    expect(await tableNames()).toEqual(TABLES);
  });

  test('gives way to a newer one', async () => {
    const {child, ended} = await startLongImport();
    child.kill('SIGSTOP');
    await server
      .importMap(mapOf('Uusikatu'))
      .finally(() => child.kill('SIGCONT'));
    expect(await ended).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('A newer import has taken over'),
    });
    expect(await server.reverse(CENTRE)).toBe('Uusikatu 1, Helsinki');
    expect(await tableNames()).toEqual(TABLES);
  });
});

describe('a finished import', () => {
  test('replaces the one before, in tables closed to members', async () => {
    await server.importMap(mapOf('Vanhakatu'));
    await server.importMap(mapOf('Uusikatu'));
    expect(await server.labels('vanhakatu', CENTRE)).toEqual([]);
    expect(await server.labels('uusikatu', CENTRE)).toEqual([
      'Uusikatu, Helsinki',
    ]);
    expect(await placeTables()).toEqual(
      TABLES.map(name => ({name, guarded: true, granted: false})),
    );
  });

  test('has every house of a file of many blocks in its place', async () => {
    await server.importMap(mapOfCountry(10_000));
    const streets = [...streetsOfCountry(10_000)].filter(
      (_, index) => index % 20 === 0,
    );
    for (const {name, town, lots} of streets) {
      for (const {number, lat, lng} of lots
        .filter(lot => lot.number)
        .slice(-1)) {
        expect(
          (await server.search(`${name} ${number}`, {lat, lng}))[0],
        ).toEqual({
          label: `${name} ${number}, ${town}`,
          lat: expect.closeTo(lat, 5),
          lng: expect.closeTo(lng, 5),
        });
      }
    }
  });

  test('made before the first start is served, and no query is logged', async () => {
    const {env, remove} = await newPlace();
    writeOsmPbf(server.file, mapOf('Vanhakatu'));
    expect(await runCommand(['import-places', server.file], env)).toMatchObject(
      {
        code: 0,
        stdout: expect.stringContaining('OpenStreetMap contributors'),
        stderr: expect.stringContaining('100%'),
      },
    );
    const started = await startProcess(env);
    try {
      const parent = await started.signUp();
      const [found] = await parent.must(
        'GET',
        '/geo/search?q=vanhakatu+1&lat=60.1716&lng=24.9443',
      );
      expect(found).toEqual({label: OLD, ...CENTRE});
      expect(started.log()).not.toMatch(/vanhakatu|60\.17/i);
    } finally {
      await started.stop();
      await remove();
    }
  });
});
