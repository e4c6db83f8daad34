import {distanceM} from '@child-gps-tracker/core';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {CENTRE} from '../support/client';
import {startWithParent} from './support';

let server;
beforeAll(async () => {
  server = await startWithParent();
});
afterAll(() => server.close());

describe('with nothing imported', () => {
  test('a town is found, with its region and position', async () => {
    const [town] = await server.search('Helsinki');
    expect(town).toEqual({
      label: 'Helsinki, Uusimaa, Finland',
      lat: expect.any(Number),
      lng: expect.any(Number),
    });
    expect(distanceM(town, CENTRE)).toBeLessThan(2000);
  });

  test.each([
    ['JYVASKYLA', 'Jyväskylä'],
    ['jyväsk', 'Jyväskylä'],
    ['jyvsäkylä', 'Jyväskylä'],
    ['tromso', 'Tromsø'],
    ['lodz', 'Łódź'],
    ['california, jose san', 'San Jose, California'],
    ['saint louis missouri', 'St. Louis, Missouri'],
    ['london', 'London, England'],
    ['Puutarhakatu 1, Tampere', 'Tampere'],
  ])('"%s" finds %s', async (query, start) => {
    const [first] = await server.labels(query);
    expect(first.slice(0, start.length)).toBe(start);
  });

  test("the map's centre decides between towns of one name", async () => {
    const first = async centre =>
      (await server.labels('springfield', centre))[0];
    expect(await first({lat: 40, lng: -89})).toContain('Illinois');
    expect(await first({lat: 44, lng: -123})).toContain('Oregon');
  });

  test('at most eight results come', async () => {
    expect(await server.search('san')).toHaveLength(8);
  });

  test('a point is near a town, unless it is far from all', async () => {
    expect(await server.reverse({lat: 66.5, lng: 25.72})).toBe(
      'Near Rovaniemi',
    );
    expect(await server.reverse({lat: 0, lng: -25})).toBe('0.00000, -25.00000');
    expect(await server.reverse({lat: -90, lng: 180})).toBe(
      '-90.00000, 180.00000',
    );
  });
});

describe('the routes', () => {
  test.each(['/geo/search?q=oslo', '/geo/reverse?lat=60&lng=25'])(
    '%s needs a session',
    async path => {
      expect((await server.call('GET', path)).status).toBe(401);
    },
  );

  test.each([
    ['/geo/search', 'q'],
    ['/geo/search?q=a&q=b', 'q'],
    [`/geo/search?q=${'a'.repeat(201)}`, 'q'],
    ['/geo/search?q=oslo&lat=60', 'lng'],
    ['/geo/search?q=oslo&lng=25', 'lat'],
    ['/geo/search?q=oslo&lat=91&lng=25', 'lat'],
    ['/geo/reverse?lat=60', 'lng'],
    ['/geo/reverse?lat=north&lng=25', 'lat'],
  ])('%s is refused for its %s', async (path, field) => {
    expect(await server.parent.call('GET', path)).toMatchObject({
      status: 400,
      body: {field},
    });
  });

  test.each([
    '',
    '  ',
    'a',
    '%_\\',
    "'):* & !(",
    '\0',
    '🏫',
    '𠮷'.repeat(90),
    'qqqqzzzz',
    '\u05b0',
  ])('%j finds nothing', async query => {
    expect(await server.search(query, CENTRE)).toEqual([]);
  });

  test('searching is limited for each account', async () => {
    const limited = await startWithParent({env: {RATE_LIMIT: 'on'}});
    try {
      for (let count = 0; count < 300; count++) {
        await limited.search('');
      }
      const path = '/geo/reverse?lat=60&lng=25';
      expect((await limited.parent.call('GET', path)).status).toBe(429);
      expect((await (await limited.signUp()).call('GET', path)).status).toBe(
        200,
      );
    } finally {
      await limited.close();
    }
  });
});
