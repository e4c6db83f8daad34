import {fileURLToPath} from 'node:url';
import {distanceM} from '@child-gps-tracker/core';
import {expect, test} from 'vitest';
import {runCommand} from '../server/test/support/command';
import {addSchool} from './support/editor';
import {setUpWorld} from './support/world';

const EXTRACT = fileURLToPath(
  new URL('../../shared/data/osm/helsinki-centre.osm.pbf', import.meta.url),
);

const world = setUpWorld();

test('a parent makes a school geofence from a real address in 8 taps', async () => {
  expect(await runCommand(['import-places', EXTRACT], world.env)).toMatchObject(
    {code: 0},
  );
  const {owner, mia} = await world.family();
  const phone = await world.signedIn(owner);
  expect(
    await addSchool(phone, 'puutarhakatu 1', /Puutarhakatu 1/),
  ).toBeLessThanOrEqual(8);
  const [{centerLat: lat, centerLng: lng}] = (await mia.read()).geofences;
  expect(distanceM({lat, lng}, {lat: 60.1734, lng: 24.9474})).toBeLessThan(150);
});
