// What the full-text index holds for a place, and how it is asked. Words are
// only letters and digits, so none of this needs quoting or a dictionary.
import {METRES_PER_DEGREE, type LatLng} from '@child-gps-tracker/core';
import type {Candidate} from './candidate';
import {Cells} from './cells';
import type {Term} from './terms';
import {digitsOf, formsOf, isNumber, surroundingsOf, wordsOf} from './words';

/** Marks a word of the surroundings: it narrows a search, but finds nothing alone. */
const AROUND = '@';
const AREAS = [0.01, 0.04, 0.2, 1].map(size => new Cells(size));

const areaLexeme = (level: number, cell: number) =>
  `#${level}${cell.toString(36)}`;

export function indexEntryOf(place: Candidate) {
  const own = [
    ...place.names.flatMap(name => formsOf(wordsOf(name))),
    ...wordsOf(place.category ?? ''),
  ];
  const around = formsOf(surroundingsOf(place.label));
  return {
    words: [...own, ...around].filter(word => !/^\d/.test(word)),
    lexemes: [
      ...own.map(digitsOf),
      ...around.map(word => AROUND + digitsOf(word)),
      ...AREAS.map((cells, level) => areaLexeme(level, cells.of(place))),
    ].join(' '),
  };
}

const anyOf = (parts: string[]) => `(${parts.join('|')})`;

/** Every indexed word that begins with a start, for the starts that have few. */
export type Completions = Map<string, string[]>;

export const startsOf = ({word, corrections}: Term) =>
  isNumber(word) ? [] : [word, ...corrections];

// For a prefix the index gathers every row first. Whole words let it skip.
const spellingsOf = (term: Term, completions: Completions) => [
  ...(isNumber(term.word) ? [digitsOf(term.word)] : term.synonyms),
  ...startsOf(term).flatMap(start => completions.get(start) ?? `${start}:*`),
];

/** Places that have every term, and at least one of them in their name. Null if none can. */
export function havingAll(
  terms: Term[],
  completions: Completions,
): string | null {
  const spellings = terms.map(term => spellingsOf(term, completions));
  if (spellings.some(each => each.length === 0)) {
    return null;
  }
  const eachAnywhere = spellings.map(each =>
    anyOf([...each, ...each.map(spelling => AROUND + spelling)]),
  );
  const oneInName = anyOf(spellings.flat());
  return terms.length > 1 ? [oneInName, ...eachAnywhere].join('&') : oneInName;
}

/** Ever wider areas around a point, from under a kilometre to about a hundred. */
export const areasAround = (centre: LatLng): string[] =>
  AREAS.map((cells, level) =>
    anyOf(
      cells
        .around(centre, (cells.size * METRES_PER_DEGREE) / 2)
        .map(cell => areaLexeme(level, cell)),
    ),
  );
