// Which of OpenStreetMap's tags make something worth finding.
import type {Kind} from '../candidate';
import type {Tags} from './osmFile';

export type Address = {street: string; numbers: string[]};

export type Feature = {
  named?: {kind: Kind; names: string[]; category?: string};
  address?: Address;
  /** The town that its own address gives. */
  town?: string;
};

const MAX_TEXT_LENGTH = 120;
const MAX_NAMES = 8;
const MAX_NUMBERS = 20;
const OTHER_NAMES = [
  'name:en',
  'short_name',
  'alt_name',
  'loc_name',
  'official_name',
];
const NAME_IN_A_LANGUAGE = /^name:[a-z]{2,3}$/;

const STREET =
  /^(motorway|trunk|primary|secondary|tertiary|unclassified|residential|living_street|pedestrian|service|road|track|footway|path|cycleway|steps)$/;
const ANY = /^(?!no$)/;

/** The first that fits decides. */
const KINDS: [key: string, values: RegExp, kind: Kind][] = [
  ['amenity', /^(school|kindergarten|preschool|childcare|college)$/, 'school'],
  ['place', /^(city|town|village|suburb|hamlet)$/, 'town'],
  ['highway', /^bus_stop$/, 'stop'],
  ['railway', /^tram_stop$/, 'stop'],
  ['railway', /^(station|halt)$/, 'spot'],
  ['public_transport', /^station$/, 'spot'],
  ['aeroway', /^(aerodrome|terminal)$/, 'spot'],
  ['natural', /^(beach|water|wood|peak)$/, 'spot'],
  [
    'place',
    /^(quarter|neighbourhood|square|island|locality|farm|isolated_dwelling)$/,
    'spot',
  ],
  ['tourism', /^(?!information$)/, 'spot'],
  ...[
    'amenity',
    'leisure',
    'shop',
    'healthcare',
    'office',
    'craft',
    'club',
    'historic',
    'building',
    'landuse',
  ].map((key): [string, RegExp, Kind] => [key, ANY, 'spot']),
];

/** One line without ", ", which in a label ends the name. */
function clean(text = ''): string {
  const line = text.replace(/,?[\s\p{Cc}]+/gu, ' ').trim();
  return line.length > MAX_TEXT_LENGTH
    ? [...line].slice(0, MAX_TEXT_LENGTH).join('')
    : line;
}

function namesOf(tags: Tags): string[] {
  const keys = [
    ...OTHER_NAMES,
    ...Object.keys(tags).filter(key => NAME_IN_A_LANGUAGE.test(key)),
  ];
  const others = keys.flatMap(key => tags[key]?.split(';') ?? []);
  return [...new Set([tags.name, ...others].map(clean))]
    .filter(Boolean)
    .slice(0, MAX_NAMES);
}

function namedOf(tags: Tags, isNode: boolean): Feature['named'] {
  if (!clean(tags.name)) {
    return undefined;
  }
  if (!isNode && STREET.test(tags.highway ?? '')) {
    return {kind: 'street', names: namesOf(tags)};
  }
  const [key, , kind] =
    KINDS.find(([each, values]) => tags[each] && values.test(tags[each])) ?? [];
  if (!key || !kind) {
    return undefined;
  }
  const category = tags[key] === 'yes' ? undefined : clean(tags[key]);
  return {kind, names: namesOf(tags), category};
}

function addressOf(tags: Tags): Address | undefined {
  const street = clean(tags['addr:street'] ?? tags['addr:place']);
  // "12;14" is two houses. What follows ", " is a floor or the like.
  const [listed = ''] = (tags['addr:housenumber'] ?? '').split(', ');
  const numbers = listed.split(/[;,]/, MAX_NUMBERS).map(clean).filter(Boolean);
  return street ? {street, numbers} : undefined;
}

export function featureOf(tags: Tags, isNode: boolean): Feature | undefined {
  const named = namedOf(tags, isNode);
  const address = addressOf(tags);
  const city = clean(tags['addr:city']);
  return named || address?.numbers.length
    ? {named, address, town: /\p{L}/u.test(city) ? city : undefined}
    : undefined;
}
