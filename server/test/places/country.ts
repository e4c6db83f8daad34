// A made-up country that repeats itself as real ones do: every town has its
// Church Street, a few towns hold most of the people, and chains are everywhere.
import {offsetBy} from '@child-gps-tracker/core';

const CORNER = {lat: 60, lng: 22};
const SYLLABLES =
  'ka ki ko ku la le li lo ma me mi mä na ne ni pa pe pi pu ra ri ro sa se si su ta te ti to va ve vi hä he ho jo jä kor lin man sal tar vil'.split(
    ' ',
  );
const ENDINGS = ['tie', 'tie', 'katu', 'kuja', 'polku', 'nranta'];
const VENUES = [
  ['koulu', {amenity: 'school'}],
  ['päiväkoti', {amenity: 'kindergarten'}],
  ['kahvila', {amenity: 'cafe'}],
  ['market', {shop: 'supermarket'}],
  ['puisto', {leisure: 'park'}],
  ['pysäkki', {highway: 'bus_stop'}],
];

/** The same numbers on every run. */
function seededRandom(seed) {
  return () => (seed = (seed * 48271) % 2147483647) / 2147483647;
}

/** Streets with their houses and venues, until there are `places` in all. */
export function* streetsOfCountry(places) {
  const random = seededRandom(2027);
  const any = list => list[Math.floor(random() * list.length)];
  // Zipf's law: the n-th commonest turns up 1/n as often as the first.
  const common = list => list[Math.floor(list.length ** random()) - 1];
  const stem = () =>
    Array.from({length: 2 + Math.floor(random() * 3)}, () => any(SYLLABLES))
      .join('')
      .replace(/^./, letter => letter.toUpperCase());
  const stems = Array.from({length: 200_000}, stem);
  const towns = Array.from({length: 400}, (_, rank) => ({
    name: `${stem()}la`,
    spreadM: 2000 + 20_000 / Math.sqrt(rank + 1),
    ...offsetBy(CORNER, random() * 600_000, random() * 400_000),
  }));

  for (let left = places; left > 0;) {
    const town = common(towns);
    const stray = () => (random() - random()) * town.spreadM;
    const start = offsetBy(town, stray(), stray());
    const name = common(stems) + any(ENDINGS);
    const length = Math.min(--left, 1 + Math.floor(random() ** 2 * 45));
    const lots = Array.from({length}, (_, index) => {
      const [word, tags] = any(VENUES);
      const isVenue = random() < 0.2;
      return {
        ...offsetBy(start, index * 12, index % 2 ? 20 : -20),
        number: isVenue ? undefined : `${index + 1}`,
        venue: isVenue ? {name: `${common(stems)}n ${word}`, ...tags} : null,
      };
    });
    left -= length;
    yield {name, town: town.name, start, lots};
  }
}

/** As `writeOsmPbf` takes it. Houses are outlines, as they mostly are in real maps. */
export function mapOfCountry(places) {
  const CORNERS = [
    [-5, -5],
    [-5, 5],
    [5, 5],
    [5, -5],
  ];

  function* nodes() {
    for (const {start, lots} of streetsOfCountry(places)) {
      yield* [start, offsetBy(start, lots.length * 12)];
      for (const {lat, lng, venue} of lots) {
        yield* venue
          ? [{lat, lng, tags: venue}]
          : CORNERS.map(([north, east]) => offsetBy({lat, lng}, north, east));
      }
    }
  }

  function* ways() {
    let id = 0;
    const nextNodes = count => Array.from({length: count}, () => ++id);
    for (const {name, town, lots} of streetsOfCountry(places)) {
      yield {refs: nextNodes(2), tags: {highway: 'residential', name}};
      for (const {number} of lots) {
        const refs = nextNodes(number ? CORNERS.length : 1);
        if (number) {
          const tags = {
            building: 'yes',
            'addr:street': name,
            'addr:housenumber': number,
            'addr:city': town,
          };
          yield {refs: [...refs, refs[0]], tags};
        }
      }
    }
  }

  return {nodes: nodes(), ways: ways()};
}
