import {distanceM, type LatLng, type Place} from '@child-gps-tracker/core';
import type {Db} from '../database/schema';
import type {Kind} from './candidate';
import {correctByImported, searchImported} from './imported';
import {byCost, COST, type Ranked} from './rank';
import {termsOf, withPairJoined, type Term} from './terms';
import {loadTowns} from './towns';
import {wordsOf} from './words';

const MAX_RESULTS = 8;
/** Results that cost this much more than the best are only noise. */
const MAX_COST_BEHIND = 2.2;

/** How far apart two with one label may lie and still be the same thing. */
const EXTENT_M: Record<Kind, number> = {
  town: 10_000,
  street: 5000,
  address: 500,
  school: 300,
  spot: 200,
  stop: 500,
};

const plain = (text = '') => wordsOf(text).join(' ');

/** Maps hold many things twice: as a point and an outline, or one for each platform. */
function isSame(a: Ranked, b: Ranked): boolean {
  if (distanceM(a, b) > Math.max(EXTENT_M[a.kind], EXTENT_M[b.kind])) {
    return false;
  }
  const goesByName =
    a.kind === b.kind && !['street', 'address'].includes(a.kind);
  return goesByName
    ? plain(a.names[0]) === plain(b.names[0])
    : plain(a.label) === plain(b.label);
}

function pickBest(found: Ranked[]): Place[] {
  const picked: Ranked[] = [];
  for (const each of found.sort(byCost)) {
    const bestCost = Math.max(0, found[0]!.cost);
    if (
      picked.length === MAX_RESULTS ||
      each.cost > bestCost + MAX_COST_BEHIND
    ) {
      break;
    }
    if (!picked.some(other => isSame(each, other))) {
      picked.push(each);
    }
  }
  return picked.map(({label, lat, lng}) => ({label, lat, lng}));
}

/** Reads the query ever more freely, for as long as that could give a better answer. */
export async function searchPlaces(
  db: Db,
  query: string,
  centre?: LatLng,
): Promise<Place[]> {
  const towns = await loadTowns();
  const found: Ranked[] = [];
  const hasBetterThan = (cost: number) => found.some(each => each.cost < cost);
  const look = async (inMap: Term[], inTowns: Term[], isLoose = false) =>
    found.push(
      ...(await searchImported(db, {terms: inMap, centre, isLoose})),
      ...towns.search({terms: inTowns, centre, isLoose}),
    );

  const terms = termsOf(query);
  await look(terms, terms);
  for (const joined of withPairJoined(terms)) {
    if (!hasBetterThan(COST.typo)) {
      await look(joined, joined);
    }
  }
  if (!hasBetterThan(COST.typo)) {
    const inMap = await correctByImported(db, terms);
    const inTowns = towns.correct(terms);
    await look(inMap, inTowns);
    if (terms.length > 1 && !hasBetterThan(COST.typo + COST.unknownWord)) {
      await look(inMap, terms, true);
    }
  }
  return pickBest(found);
}
