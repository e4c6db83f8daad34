import {fileURLToPath} from 'node:url';
import {distanceM} from '@child-gps-tracker/core';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {CENTRE} from '../support/client';
import {startWithParent} from './support';

const EXTRACTS = [
  {
    name: 'helsinki-centre',
    centre: CENTRE,
    address: 'Snellmaninkatu 18',
    queries: [
      ['kaisaniemen ala', 'Kaisaniemen ala-aste, Puutarhakatu 1, Helsinki'],
      ['kaisaniemen koulu', 'Kaisaniemen ala-aste, Puutarhakatu 1, Helsinki'],
      [
        'kruununhaan ylaaste',
        'Kruununhaan yläasteen koulu, Snellmaninkatu 18, Helsinki',
      ],
      ['lukio resun', 'Ressun lukio, Helsinki'],
      ['Puutarhakatu 1, 00100 Helsinki, Finland', 'Puutarhakatu 1, Helsinki'],
      ['manerheimintie 14b', 'Mannerheimintie 14 B, Helsinki'],
      ['Alexandersgatan 15', 'Aleksanterinkatu 15, Helsinki'],
      ['cathedral', 'Helsingin tuomiokirkko, Unioninkatu 29, Helsinki'],
      ['espoo', 'Espoo, Uusimaa, Finland'],
      ['pohjois esplanadi 33', 'Pohjoisesplanadi 33, Helsinki'],
    ],
  },
  {
    name: 'liechtenstein',
    centre: {lat: 47.14, lng: 9.52},
    address: 'Dorfstrasse 24',
    queries: [
      ['schule triesenberg', 'Primarschule Triesenberg, Triesenberg'],
      ['weiterfuehrende schule', 'Weiterführende Schule Triesen, Triesen'],
      ['Landstr. 5, Schaan', 'Landstrasse 5, Schaan'],
      ['dorfstraße 100', 'Dorfstrasse 100, Planken'],
      ['rheinparkstadoin', 'Rheinparkstadion, Vaduz'],
      ['stadtle', 'Städtle, Vaduz'],
    ],
  },
];

let server;
beforeAll(async () => {
  server = await startWithParent();
});
afterAll(() => server.close());

describe.each(EXTRACTS)('$name', ({name, centre, address, queries}) => {
  beforeAll(async () => {
    const file = new URL(
      `../../../../shared/data/osm/${name}.osm.pbf`,
      import.meta.url,
    );
    const {code, stderr} = await server.importFile(fileURLToPath(file));
    if (code !== 0) {
      throw new Error(stderr);
    }
  });

  test.each(queries)('"%s" finds %s', async (query, label) => {
    expect((await server.labels(query, centre))[0]).toBe(label);
  });

  test('an address is found, and its point gives it back', async () => {
    const [found] = await server.search(address, centre);
    expect(distanceM(found, centre)).toBeLessThan(10_000);
    expect(await server.reverse(found)).toBe(found.label);
  });
});
