import {isNumber, wordsOf} from './words';

/** One typed word, and what it may stand for. */
export type Term = {
  word: string;
  /** Whole words that mean the same. */
  synonyms: string[];
  /** Starts of known words that are one typo away. */
  corrections: string[];
};

const MAX_TERMS = 8;
/** Nearly every shorter word is one typo from a great many others. */
const MIN_CORRECTED_LENGTH = 4;
const MAX_CORRECTIONS = 20;

/** Abbreviations that are the start of their word, such as "Ave", need no entry. */
const SYNONYMS = [
  'school schule koulu skola skole ecole escuela escola scuola',
  'kindergarten nursery daycare preschool kita paivakoti creche',
  'st saint sankt',
  'st street',
  'rd road',
  'ln lane',
  'ct court',
  'blvd bd boulevard',
  'hwy highway',
  'mt mount',
].map(group => group.split(' '));

const FILLERS = ['the', 'in', 'at', 'near'];

const ALPHABETS = [
  'abcdefghijklmnopqrstuvwxyz',
  'абвгдежзиклмнопрстуфхцчшщъыьэюяієђјљњћџ',
  'αβγδεζηθικλμνξοπρστυφχψω',
];

const toTerm = (word: string): Term => ({
  word,
  synonyms: SYNONYMS.filter(group => group.includes(word))
    .flat()
    .filter(other => other !== word),
  corrections: [],
});

/** The last word is never a filler, since it may be the start of another. */
export const termsOf = (query: string): Term[] =>
  wordsOf(query)
    .filter(
      (word, index, all) => !FILLERS.includes(word) || index === all.length - 1,
    )
    .slice(0, MAX_TERMS)
    .map(toTerm);

/** Each way to read two neighbouring words as one. */
export const withPairJoined = (terms: Term[]): Term[][] =>
  terms.slice(1).flatMap(({word}, index) => {
    const joined = terms[index]!.word + word;
    return isNumber(joined) ? [] : [terms.toSpliced(index, 2, toTerm(joined))];
  });

/** Every spelling with one letter dropped, added, changed, or swapped with the next. */
export function oneTypoFrom(word: string): string[] {
  const letters = [...word];
  if (letters.length < MIN_CORRECTED_LENGTH || isNumber(word)) {
    return [];
  }
  const alphabet = ALPHABETS.find(each => each.includes(letters[0]!)) ?? '';
  const spellings = new Set<string>();
  letters.forEach((letter, index) => {
    const before = letters.slice(0, index).join('');
    const [next = '', ...rest] = letters.slice(index + 1);
    const after = next + rest.join('');
    spellings.add(before + after).add(before + next + letter + rest.join(''));
    for (const other of alphabet) {
      spellings.add(before + other + after);
      spellings.add(before + other + letter + after);
    }
  });
  spellings.delete(word);
  return [...spellings].filter(each => each.length >= MIN_CORRECTED_LENGTH);
}

/** `known` holds the spellings that start a word of the data. */
export const corrected = (term: Term, known: string[]): Term => ({
  ...term,
  corrections: known.slice(0, MAX_CORRECTIONS),
});

/** A single letter starts too many words to look up; it only filters. */
export const worthLookingUp = (terms: Term[]) =>
  terms.filter(({word}) => !/^[a-zа-яα-ω]$/.test(word));
