// How text is cut into words. The import and the search must agree on it.

/** Letters that Unicode does not see as a plain letter with an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
  ħ: 'h',
  ς: 'σ',
};
const UNPLAIN = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
const MAX_WORD_LENGTH = 40;

/** Endings that people also write apart: "Haupt Strasse", "Schule" for "Primarschule". */
const COMPOUND_ENDING =
  /(?<=...)(strasse|gasse|platz|weg|straat|laan|plein|gatan|vagen|gade|vej|veien|katu|kuja|tie|puisto|park|schule|school|skolan|skole|koulu)$/;

/** Lower case, without accents or punctuation. "12 B" is one word, as "12b" is. */
export function wordsOf(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['`‘’ʻʼ]/g, '')
    .replace(UNPLAIN, letter => PLAIN_LETTERS[letter]!)
    .replace(/(\d) (\p{L})(?![\p{L}\p{N}])/gu, '$1$2');
  return (plain.match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).map(word =>
    word.length > MAX_WORD_LENGTH
      ? [...word].slice(0, MAX_WORD_LENGTH).join('')
      : word,
  );
}

export const isNumber = (word: string) => /\d/.test(word);

/** "12" of "12b". */
export const digitsOf = (word: string) => /^\d+/.exec(word)?.[0] ?? word;

/** Spaced so that 12 and 12b sort together, ahead of 120. */
export const numberKey = (word: string) => word.replace(/^\d+(?=\D)/, '$& ');

/** The words of a short name, and the ways to type them joined or apart. */
export function formsOf(words: string[]): string[] {
  const forms = [...words];
  words.forEach((word, index) => {
    const next = words[index + 1];
    const ending = COMPOUND_ENDING.exec(word)?.[0];
    if (ending) {
      forms.push(ending);
    }
    if (next && words.length <= 3 && !isNumber(word + next)) {
      forms.push(word + next);
    }
  });
  return forms;
}

/** What follows the name in a label: the address and the town. */
export const surroundingsOf = (label: string) =>
  wordsOf(label.split(', ').slice(1).join(', '));
