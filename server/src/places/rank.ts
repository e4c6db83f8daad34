// Every way in which a candidate falls short adds to its cost; the cheapest wins.
import {distanceM, type LatLng} from '@child-gps-tracker/core';
import type {Candidate, Kind, Search} from './candidate';
import type {Term} from './terms';
import {digitsOf, formsOf, isNumber, surroundingsOf, wordsOf} from './words';

export const COST = {
  unfinishedWord: 0.4,
  synonym: 0.3,
  typo: 1.8,
  outsideName: 0.3,
  otherLanguage: 0.2,
  /** For all of a name left untyped; less for a part. */
  untypedName: 1.2,
  otherStart: 0.1,
  rangeOfNumbers: 0.3,
  otherEntrance: 0.5,
  unknownNumber: 1,
  unfinishedNumber: 1.2,
  unknownWord: 3,
  doubledDistance: 0.35,
  /** Whoever types a town's whole name often means it, however far it is. */
  wholeTownName: -1.8,
  seat: -0.3,
};

const KIND_COST: Record<Kind, number> = {
  address: 0,
  street: 0,
  school: -0.3,
  spot: 0.25,
  stop: 0.45,
  // Nearly anything starts the name of some town in the world. Near ones pay less.
  town: 1,
};

/** Short of 1, to allow for a typo. */
const WHOLE_NAME = 0.85;

export type Ranked = Candidate & {cost: number};
type Match = {cost: number; letters: number};

const NO_MATCH: Match = {cost: Infinity, letters: 0};

function numberCost(typed: string, number: string): number {
  if (typed === number) {
    return 0;
  }
  return digitsOf(typed) === digitsOf(number) ? COST.otherEntrance : Infinity;
}

function matchForm({word, synonyms, corrections}: Term, form: string): Match {
  if (isNumber(word)) {
    return {cost: numberCost(word, form), letters: form.length};
  }
  if (synonyms.includes(form)) {
    return {cost: COST.synonym, letters: form.length};
  }
  const start = form.startsWith(word)
    ? word
    : (corrections.find(each => each === form) ??
      corrections.find(each => form.startsWith(each)));
  if (!start) {
    return NO_MATCH;
  }
  return {
    cost:
      (start === word ? 0 : COST.typo) +
      (start === form ? 0 : COST.unfinishedWord),
    letters: start.length,
  };
}

const bestMatch = (term: Term, forms: string[]) =>
  forms
    .map(form => matchForm(term, form))
    .reduce((best, each) => (each.cost < best.cost ? each : best), NO_MATCH);

/** What a term costs if the name does not have it. */
function costOutsideName(term: Term, others: string[], number?: string) {
  const {word} = term;
  const found = bestMatch(term, others).cost + COST.outsideName;
  if (!isNumber(word)) {
    return found;
  }
  if (number?.startsWith(word) || digitsOf(word) === digitsOf(number ?? '')) {
    return Math.min(numberCost(word, number!), COST.unfinishedNumber);
  }
  return Math.min(found, COST.unknownNumber);
}

function nameCost(
  name: string,
  outside: number[],
  {kind}: Candidate,
  {terms, isLoose}: Search,
) {
  const words = wordsOf(name);
  const forms = formsOf(words);
  let [cost, letters, unknown] = [0, 0, 0];
  terms.forEach((term, index) => {
    const match = bestMatch(term, forms);
    const least = Math.min(match.cost, outside[index]!);
    letters += match.cost === least ? match.letters : 0;
    unknown += least === Infinity ? 1 : 0;
    cost += least === Infinity ? COST.unknownWord : least;
  });
  const typed = Math.min(1, letters / Math.max(1, words.join('').length));
  if (unknown > 0 && !(isLoose && typed >= WHOLE_NAME)) {
    return Infinity;
  }
  return (
    cost +
    (1 - typed) * COST.untypedName +
    (terms.some(({word}) => words[0]?.startsWith(word)) ? 0 : COST.otherStart) +
    (kind === 'town' && typed === 1 && unknown === 0 ? COST.wholeTownName : 0)
  );
}

export const distanceCost = (point: LatLng, centre?: LatLng) =>
  centre
    ? Math.log2(1 + distanceM(centre, point) / 1000) * COST.doubledDistance
    : 0;

function costOf(candidate: Candidate, search: Search): number {
  const {label, category, number, names, kind, isSeat} = candidate;
  const others = [
    ...formsOf(surroundingsOf(label)),
    ...wordsOf(category ?? ''),
  ];
  const outside = search.terms.map(term =>
    costOutsideName(term, others, number),
  );
  const byName = names.map(
    (name, index) =>
      nameCost(name, outside, candidate, search) +
      (index > 0 ? COST.otherLanguage : 0),
  );
  const distance = distanceCost(candidate, search.centre);
  return (
    Math.min(...byName) +
    (kind === 'town' && search.centre
      ? Math.min(KIND_COST.town, distance / 2)
      : KIND_COST[kind]) +
    (number && /\d ?[-–] ?\d/.test(label) ? COST.rangeOfNumbers : 0) +
    (isSeat ? COST.seat : 0) +
    distance
  );
}

export const byCost = (a: Ranked, b: Ranked) =>
  a.cost - b.cost || a.label.localeCompare(b.label, 'en');

/** The candidates that answer the search, best first. */
export const rank = <Each extends Candidate>(
  candidates: Each[],
  search: Search,
) =>
  candidates
    .map(each => ({...each, cost: costOf(each, search)}))
    .filter(({cost}) => cost < Infinity)
    .sort(byCost);
