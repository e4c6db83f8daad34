import {fileURLToPath} from 'node:url';
import {expect, test} from 'vitest';
import {startProcess} from '../server/test/support/command';
import {busyFamily, tour} from './support/tour';
import {setUpWorld} from './support/world';

const RECORDER = fileURLToPath(
  new URL('./support/recordConnections.cjs', import.meta.url),
);

const world = setUpWorld();

test('the server contacts only its database, and the app only the server and the map provider', async () => {
  await world.server.stop();
  world.server = await startProcess({
    ...world.env,
    NODE_OPTIONS: `--require "${RECORDER}"`,
  });
  const phone = await world.open();
  const owner = await busyFamily(world);
  await tour(phone, owner, () => {});
  await owner.must('GET', '/geo/search?q=helsinki');

  const origins = phone.requests
    .filter(url => !url.startsWith('data:'))
    .map(url => new URL(url).origin);
  expect(new Set(origins)).toEqual(
    new Set([world.server.url, world.tiles.origin]),
  );
  // The tile policy wants a Referer, and must learn no more than which server it is.
  expect(new Set(world.tiles.referers)).toEqual(
    new Set([`${world.server.url}/`]),
  );

  const contacts = world.server.log().match(/(?<=^contact: ).*/gm);
  const isOwn = target =>
    target === '127.0.0.1' || target === `${world.env.DATA_DIR}/socket`;
  expect(contacts.length).toBeGreaterThan(0);
  expect(contacts.filter(target => !isOwn(target))).toEqual([]);
}, 180_000);

test("the app's files may be cached, and the API's answers may not", async () => {
  const {url} = world.server;
  const [script] = /\/assets\/[\w-]+\.js/.exec(await (await fetch(url)).text());
  const policyOf = async path =>
    (await fetch(url + path)).headers.get('cache-control');
  expect(await policyOf('/')).toBe('no-cache');
  expect(await policyOf(script)).toContain('immutable');

  const {owner} = await world.family();
  const {headers} = await owner.call('GET', '/trackers');
  expect(headers.get('cache-control')).toBe('no-store');
});
