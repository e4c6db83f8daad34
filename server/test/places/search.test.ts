import {distanceM, offsetBy} from '@child-gps-tracker/core';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {CENTRE, north} from '../support/client';
import {house, named, startWithParent} from './support';

const TAMPERE = {lat: 61.4978, lng: 23.761};
const LONDON = {lat: 51.5, lng: -0.12};
const DATE_LINE = {lat: -16.8, lng: 179.9999};
const SCHOOL = north(2000);
const CAMPUS = north(3000);
const VILLAGE = {lat: 62.5, lng: 27};
const LADDER = 'Zabcdefghijklmnopqrstuvw';

const inHelsinki = {'addr:city': 'Helsinki'};
const square = (middle, firstId) =>
  [
    [-50, -50],
    [-50, 50],
    [50, 50],
    [50, -50],
  ].map(([northM, eastM], index) => ({
    id: firstId + index,
    ...offsetBy(middle, northM, eastM),
  }));

const MAP = {
  nodes: [
    ...square(SCHOOL, 1),
    ...square(CAMPUS, 5),
    ...[-100, 0, 100].map((eastM, index) => ({
      id: 9 + index,
      ...offsetBy(CENTRE, 10, eastM),
    })),
    house(CENTRE, 'Puutarhakatu', '1', inHelsinki),
    house(north(2), 'Puutarhakatu', '1, Floor 2', inHelsinki),
    house(north(40), 'Puutarhakatu', '12', inHelsinki),
    house(north(80), 'Puutarhakatu', '12 B'),
    house(north(120), 'Puutarhakatu', '21-25', inHelsinki),
    house(north(160), 'Puutarhakatu', '30;32', inHelsinki),
    house(TAMPERE, 'Puutarhakatu', '1', {'addr:city': 'Tampere'}),
    house(north(900), 'Töölönkatu', '4', inHelsinki),
    house(north(1200), 'Große Hauptstraße', '7', inHelsinki),
    house(north(1400), 'Тверская улица', '9', inHelsinki),
    house(LONDON, "St John's Road", '10', {'addr:city': 'London'}),
    house(north(500, LONDON), 'East 45th Street', '8', {'addr:city': 'London'}),
    house(DATE_LINE, 'Coast Road', '3', {'addr:city': 'Waiyevo'}),
    named(VILLAGE, 'Kuusikylä', {place: 'village'}),
    named(north(1000, VILLAGE), 'Kyläkauppa', {shop: 'convenience'}),
    named(north(200), 'Tea,\n Cakes\0& Co'),
    named(north(210), 'Lamp 17', {highway: 'street_lamp'}),
    named(north(20, SCHOOL), 'Kaisaniemen ala-aste', {amenity: 'school'}),
    named(north(220), 'Tanssisali54'),
    // Each start of the name begins one word fewer than the one before it.
    ...Array.from({length: 20}, (_, index) =>
      named(north(5000 + index * 500), `${LADDER.slice(0, 4 + index)}x`),
    ),
    named(north(230), LADDER),
    // More than one statement may return, with the nearest written last.
    ...Array.from({length: 400}, (_, index) =>
      named(north((400 - index) * 1000, TAMPERE), 'Ketjukioski'),
    ),
  ],
  ways: [
    {
      id: 1,
      refs: [1, 2, 3, 4, 1],
      tags: house({}, 'Koulukuja', '2', {
        ...inHelsinki,
        amenity: 'school',
        name: 'Kaisaniemen ala-aste',
      }).tags,
    },
    {id: 2, refs: [5, 6, 7]},
    {id: 3, refs: [7, 8, 5]},
    {
      refs: [9, 10, 11, 99_999],
      tags: {
        highway: 'residential',
        name: 'Puutarhakatu',
        'name:sv': 'Trädgårdsgatan',
      },
    },
    {refs: [10, 11], tags: {highway: 'residential', name: 'Puutarhakatu'}},
    {refs: [99_998, 99_999], tags: {highway: 'residential', name: 'Ulkokatu'}},
  ],
  relations: [
    {
      members: [2, 3, 99_999].map(ref => ({type: 'way', ref, role: 'outer'})),
      tags: {type: 'multipolygon', amenity: 'school', name: 'Ressun lukio'},
    },
    {
      members: [{type: 'way', ref: 2}],
      tags: {type: 'route', tourism: 'attraction', name: 'Kierrosreitti'},
    },
  ],
};

let server;
beforeAll(async () => {
  server = await startWithParent();
  await server.importMap(MAP);
});
afterAll(() => server.close());

const first = async (query, centre = CENTRE) =>
  (await server.search(query, centre))[0];

describe('search forgives', () => {
  test.each([
    ['case', 'PUUTARHAKATU 1', 'Puutarhakatu 1, Helsinki'],
    ['word order', 'helsinki 1 puutarhakatu', 'Puutarhakatu 1, Helsinki'],
    ['accents', 'toolonkatu 4', 'Töölönkatu 4, Helsinki'],
    ['punctuation', 'st. johns rd., 10', "10 St John's Road, London"],
    [
      'a word written apart',
      'grosse haupt strasse 7',
      'Große Hauptstraße 7, Helsinki',
    ],
    [
      'words written together',
      'alaaste',
      'Kaisaniemen ala-aste, Koulukuja 2, Helsinki',
    ],
    ['a word split anywhere', 'puu tarhakatu 1', 'Puutarhakatu 1, Helsinki'],
    [
      'small words',
      'the ala-aste in helsinki',
      'Kaisaniemen ala-aste, Koulukuja 2, Helsinki',
    ],
    ['unfinished words', 'puut 12 h', 'Puutarhakatu 12, Helsinki'],
    ['a missing letter', 'putarhakatu 1', 'Puutarhakatu 1, Helsinki'],
    ['an extra letter', 'puutarrhakatu 1', 'Puutarhakatu 1, Helsinki'],
    ['a wrong first letter', 'ouutarhakatu 1', 'Puutarhakatu 1, Helsinki'],
    ['swapped letters', 'puutahrakatu 1', 'Puutarhakatu 1, Helsinki'],
    ['a typo while typing', 'puutsrh', 'Puutarhakatu, Helsinki'],
    ['a typo in the town', 'puutarhakatu 1 tampree', 'Puutarhakatu 1, Tampere'],
    ['a typo in Cyrillic', 'тверскоя 9', 'Тверская улица 9, Helsinki'],
    [
      'a postcode and a country',
      'Puutarhakatu 1, 00100 Helsinki, Finland',
      'Puutarhakatu 1, Helsinki',
    ],
    ['another language', 'trädgårdsgatan 12', 'Puutarhakatu 12, Helsinki'],
    [
      'what it is for its name',
      'kaisaniemen school',
      'Kaisaniemen ala-aste, Koulukuja 2, Helsinki',
    ],
  ])('%s', async (_what, query, label) => {
    expect((await first(query)).label).toBe(label);
  });
});

test('a start finds its place, whether it begins many words or few', async () => {
  for (let length = 4; length <= LADDER.length; length++) {
    expect(await server.labels(LADDER.slice(0, length), CENTRE)).toContain(
      `${LADDER}, Helsinki`,
    );
  }
  expect((await first('tanssi')).label).toBe('Tanssisali54, Helsinki');
});

describe('house numbers', () => {
  test.each([
    ['puutarhakatu 12', 'Puutarhakatu 12, Helsinki'],
    ['puutarhakatu 12b', 'Puutarhakatu 12 B, Helsinki'],
    ['puutarhakatu 12 c', 'Puutarhakatu 12, Helsinki'],
    ['puutarhakatu 23', 'Puutarhakatu 21-25, Helsinki'],
    ['puutarhakatu 32', 'Puutarhakatu 32, Helsinki'],
    ['puutarhakatu 99', 'Puutarhakatu, Helsinki'],
    ['8 east 45th st', '8 East 45th Street, London'],
  ])('"%s" gives %s', async (query, label) => {
    expect((await first(query)).label).toBe(label);
  });
});

describe('nearness', () => {
  test('decides between equal matches, unless a town is named', async () => {
    expect((await first('puutarhakatu 1', TAMPERE)).label).toBe(
      'Puutarhakatu 1, Tampere',
    );
    expect((await first('puutarhakatu 1 helsinki', TAMPERE)).label).toBe(
      'Puutarhakatu 1, Helsinki',
    );
  });

  test('picks the nearest out of hundreds', async () => {
    const found = await server.search('ketjukioski', TAMPERE);
    const kilometres = found.map(place =>
      Math.round(distanceM(place, TAMPERE) / 1000),
    );
    expect(kilometres).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  });

  test('is optional, and hides nothing far away', async () => {
    expect(await server.search('ketjukioski')).toHaveLength(8);
    expect(await server.search('ketjukioski', LONDON)).toHaveLength(8);
    expect((await first('stockholm')).label).toBe('Stockholm, Sweden');
  });
});

describe('what is imported', () => {
  test.each([
    ['an outline', 'kaisaniemen ala-aste', SCHOOL],
    ['a multipolygon', 'ressun lukio', CAMPUS],
    ['a street', 'puutarhakatu', north(10)],
  ])('%s is found at its middle', async (_what, query, middle) => {
    expect(distanceM(await first(query), middle)).toBeLessThan(1);
  });

  test('what is mapped twice is offered once', async () => {
    expect(await server.labels('kaisaniemen ala', CENTRE)).toHaveLength(1);
    const labels = await server.labels('puutarhakatu 1', CENTRE);
    expect(labels).toEqual([...new Set(labels)]);
  });

  test("with no town of its own, a place takes its neighbours' or the village's", async () => {
    expect((await first('tea cakes')).label).toBe('Tea Cakes & Co, Helsinki');
    expect((await first('kyläkauppa')).label).toBe('Kyläkauppa, Kuusikylä');
  });

  test.each(['lamp 17', 'kierrosreitti', 'ulkokatu'])(
    '"%s" is no place to go to',
    async query => {
      expect(
        (await server.labels(query, CENTRE)).join().toLowerCase(),
      ).not.toContain(query);
    },
  );
});

describe('reverse look-up', () => {
  test('gives the nearest address', async () => {
    expect(await server.reverse(north(55))).toBe('Puutarhakatu 12, Helsinki');
    expect(await server.reverse(north(65))).toBe('Puutarhakatu 12 B, Helsinki');
    expect(await server.reverse({...DATE_LINE, lng: -179.9999})).toContain(
      'Coast Road',
    );
  });

  test('gives a town once no address is within 150 m', async () => {
    expect(await server.reverse(offsetBy(TAMPERE, 0, 145))).toBe(
      'Puutarhakatu 1, Tampere',
    );
    expect(await server.reverse(offsetBy(TAMPERE, 0, 155))).toMatch(/^Near /);
  });
});
