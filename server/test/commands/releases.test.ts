import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {expect, onTestFinished, test} from 'vitest';
import {DEVICE_ID, OWNER_EMAIL, readFamily} from '../fixtures/family';
import {north, PASSWORD} from '../support/client';
import {runCommand} from '../support/command';
import {newPlace} from '../support/place';
import {startStandIn, stoppedClock} from '../support/standIn';

const FOLDER = fileURLToPath(new URL('../fixtures/releases', import.meta.url));
const RELEASES = readdirSync(FOLDER)
  .filter(name => name.endsWith('.backup'))
  .map(name => name.replace('.backup', ''));

// A restore makes that release's tables, fills them, and runs every later migration.
test.each(RELEASES)(
  'the database of release %s opens, and works on',
  async release => {
    const {now, shown} = JSON.parse(
      readFileSync(join(FOLDER, `${release}.json`), 'utf8'),
    );
    const place = await newPlace();
    onTestFinished(place.remove);
    const restored = await runCommand(
      ['restore', join(FOLDER, `${release}.backup`)],
      place.env,
    );
    expect(restored).toMatchObject({code: 0});
    const server = await startStandIn({place, clock: stoppedClock(now)});
    onTestFinished(server.close);

    const {token} = await server.must('POST', '/auth/signin', null, {
      email: OWNER_EMAIL,
      password: PASSWORD,
    });
    // A later release may show more, but nothing less.
    expect(await readFamily(server, token, now)).toMatchObject(shown);

    await server.ingest({
      deviceId: DEVICE_ID,
      ...north(2000),
      recordedAt: now + 1,
    });
    const [newest, previous] = await server.must('GET', '/alerts', token);
    expect(newest).toMatchObject({
      type: 'geofence_exit',
      geofenceName: 'School',
    });
    expect(previous.id).toBe(shown.alerts[0].id);
  },
);
