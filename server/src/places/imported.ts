// Reads what `import-places` loaded. Every statement is bounded, however
// common its words are, since the embedded database runs one at a time.
import {distanceM, type LatLng, type Place} from '@child-gps-tracker/core';
import {sql} from 'kysely';
import type {Db} from '../database/schema';
import type {Candidate, Search} from './candidate';
import {ADDRESS_CELLS} from './cells';
import {areasAround, havingAll, startsOf, type Completions} from './lexemes';
import {rank, type Ranked} from './rank';
import {corrected, oneTypoFrom, worthLookingUp, type Term} from './terms';
import {digitsOf, isNumber, numberKey} from './words';

type Row = Candidate & {streetId: number | null};

const MAX_ROWS = 100;
const ENOUGH_NEARBY = 12;
const MAX_COMPLETIONS = 12;
const LAST_CHARACTER = '\u{10ffff}';
const STREETS_TRIED = 25;
const NUMBERS_PER_STREET = 4;

async function matching(db: Db, query: string): Promise<Row[]> {
  const {rows} = await sql<Row>`
    select * from places_matching(${query}::tsquery, ${MAX_ROWS})`.execute(db);
  return rows;
}

/** Every match if there are few; else some, and those nearest the centre. */
async function matchingNear(db: Db, query: string, centre?: LatLng) {
  const rows = await matching(db, query);
  if (centre && rows.length === MAX_ROWS) {
    for (const area of areasAround(centre)) {
      const nearby = await matching(db, `${query}&${area}`);
      if (nearby.length >= ENOUGH_NEARBY) {
        return [...rows.slice(MAX_ROWS), ...nearby];
      }
      rows.push(...nearby);
    }
  }
  return rows;
}

/** The sets of terms to look up: a number may be in a name, or be a house's or a postcode. */
function readingsOf({terms: typed, isLoose}: Search): Term[][] {
  const terms = worthLookingUp(typed);
  const numbers = terms.filter(({word}) => isNumber(word));
  const words = terms.filter(term => !numbers.includes(term));
  const without = (all: Term[]) => (left: Term) =>
    all.filter(term => term !== left);
  const readings = isLoose
    ? words.map(without(words))
    : [
        terms,
        ...numbers.slice(0, 2).map(without(terms)),
        ...(numbers.length > 1 ? [words] : []),
      ];
  return readings.filter(reading => reading.length > 0);
}

async function addressesOn(db: Db, streets: Row[], terms: Term[]) {
  const keys = terms
    .filter(({word}) => isNumber(word))
    .slice(0, 3)
    .flatMap(({word}) => [numberKey(word), digitsOf(word)]);
  if (streets.length === 0 || keys.length === 0) {
    return [];
  }
  const byId = new Map(streets.map(street => [street.streetId, street]));
  const {rows} = await sql<Place & {streetId: number; number: string}>`
    select found.*
    from unnest(${[...byId.keys()]}::bigint[]) street,
      unnest(${[...new Set(keys)]}::text[]) key,
      lateral (
        select street_id, number, label, lat, lng from place_address
        where street_id = street and number >= key and number < key || '~'
        order by number limit ${NUMBERS_PER_STREET}
      ) found`.execute(db);
  return rows.map((row): Candidate => ({
    ...row,
    kind: 'address',
    names: byId.get(row.streetId)!.names,
    number: row.number.replace(' ', ''),
  }));
}

async function completionsOf(db: Db, terms: Term[]): Promise<Completions> {
  const {rows} = await sql<{start: string; words: string[]}>`
    select start, array(
      select word from place_word where word >= start and word < start || ${LAST_CHARACTER}
      order by word limit ${MAX_COMPLETIONS + 1}
    ) as words
    from unnest(${terms.flatMap(startsOf)}::text[]) start`.execute(db);
  return new Map(
    rows
      .filter(({words}) => words.length <= MAX_COMPLETIONS)
      .map(({start, words}) => [start, words]),
  );
}

export async function searchImported(
  db: Db,
  search: Search,
): Promise<Ranked[]> {
  const rows: Row[] = [];
  const completions = await completionsOf(db, search.terms);
  for (const reading of readingsOf(search)) {
    const query = havingAll(reading, completions);
    if (query !== null) {
      rows.push(...(await matchingNear(db, query, search.centre)));
    }
  }
  const places = rank(rows, search);
  const streets = places.filter(({streetId}) => streetId !== null);
  const addresses = await addressesOn(
    db,
    streets.slice(0, STREETS_TRIED),
    search.terms,
  );
  return [...places, ...rank(addresses, search)];
}

/** Those of the spellings that start an imported word. */
async function knownStarts(db: Db, spellings: string[]): Promise<string[]> {
  if (spellings.length === 0) {
    return [];
  }
  const {rows} = await sql<{start: string}>`
    select start from unnest(${spellings}::text[]) start
    where starts_with(
      (select word from place_word where word >= start order by word limit 1),
      start collate "C")`.execute(db);
  return rows.map(({start}) => start);
}

export async function correctByImported(db: Db, terms: Term[]) {
  const known = await knownStarts(
    db,
    terms.map(({word}) => word),
  );
  const isUnknown = ({word}: Term) => !known.includes(word) && !isNumber(word);
  // A typo can also make another real word, but an unknown one is the likelier.
  const suspects = terms.some(isUnknown) ? terms.filter(isUnknown) : terms;
  const result: Term[] = [];
  for (const term of terms) {
    const spellings = suspects.includes(term) ? oneTypoFrom(term.word) : [];
    result.push(corrected(term, await knownStarts(db, spellings)));
  }
  return result;
}

export async function nearestAddress(db: Db, to: LatLng, withinM: number) {
  const eastScale = Math.cos((to.lat * Math.PI) / 180);
  // The sine keeps a difference in longitude small across the date line.
  const {rows} = await sql<Place>`
    select label, lat, lng from place_address
    where cell = any(${ADDRESS_CELLS.around(to, withinM)}::bigint[])
    order by radians(lat - ${to.lat}) ^ 2 + (sind(lng - ${to.lng}) * ${eastScale}) ^ 2
    limit 1`.execute(db);
  return rows.find(address => distanceM(to, address) <= withinM);
}
