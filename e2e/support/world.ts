import {afterAll, afterEach, beforeAll, expect} from 'vitest';
import {PASSWORD} from '../../server/test/support/client';
import {startProcess} from '../../server/test/support/command';
import {newPlace} from '../../server/test/support/place';
import {launchBrowser, openPhone} from './browser';
import {startTiles} from './tiles';

export const eventually = (read, timeout = 20_000) =>
  expect.poll(read, {timeout});

/** The built server in a process of its own, a map provider and a browser, for one file of tests. */
export function setUpWorld() {
  const phones = [];
  const world = {
    async open(options?) {
      const phone = await openPhone(
        world.browser,
        options?.url ?? world.server.url,
        options,
      );
      phones.push(phone);
      return phone;
    },
    async signedIn(account, options?) {
      const phone = await world.open(options);
      await phone.signIn(account.user.email, PASSWORD);
      return phone;
    },
    /** An account that owns Mia's tracker. */
    async family(tracker?) {
      const owner = await world.server.signUp();
      return {owner, mia: await owner.addTracker(tracker)};
    },
    async viewerOf(tracker) {
      const viewer = await world.server.signUp({displayName: 'Grandma'});
      await tracker.shareWith(viewer);
      return viewer;
    },
  };

  beforeAll(async () => {
    [world.place, world.tiles, world.browser] = await Promise.all([
      newPlace(),
      startTiles(),
      launchBrowser(),
    ]);
    world.env = {...world.place.env, TILE_URL: world.tiles.url};
    world.server = await startProcess(world.env);
  });

  afterEach(async () => {
    const used = phones.splice(0);
    await Promise.all(used.map(({context}) => context.close()));
    expect(used.flatMap(({faults}) => faults)).toEqual([]);
  });

  afterAll(async () => {
    await world.browser?.close();
    await world.server?.stop();
    world.tiles?.close();
    await world.place?.remove();
  });

  return world;
}

/** From the Map to one of a tracker's screens. */
export async function openTracker(phone, screen?, name = /^Mia/) {
  await phone.tap(name);
  if (screen) {
    await phone.tap(screen);
  }
}

export const secondsAgo = seconds =>
  new Date(Date.now() - seconds * 1000).toISOString();

/** Where a tracker's pin, or any other element of the map, is on the screen. */
export async function centreOf(locator) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

/** A real drag of one finger, which Playwright's own touch API lacks. */
export async function swipe({page, context}, from, by) {
  const session = await context.newCDPSession(page);
  const touch = (type, share?) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints:
        share === undefined
          ? []
          : [{x: from.x + by.x * share, y: from.y + by.y * share}],
    });
  await touch('touchStart', 0);
  for (let step = 1; step <= 10; step++) {
    await touch('touchMove', step / 10);
  }
  // Comes to rest before lifting, or the map would glide on.
  await page.waitForTimeout(150);
  await touch('touchEnd');
}
