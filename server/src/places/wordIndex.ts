import {setImmediate} from 'node:timers/promises';
import {countWhile} from './bisect';
import {PackedTexts} from './packedTexts';

const shelfOf = (word: string) => word.slice(0, 2);

/** Finds numbered things in memory by the start of a word, of two letters or more. */
export class WordIndex {
  private readonly words = new PackedTexts();
  private readonly ids: number[] = [];
  // Small shelves, so that sorting never holds the event loop for long.
  private readonly shelves = new Map<string, number[]>();

  add(word: string, id: number): void {
    const shelf = this.shelves.get(shelfOf(word)) ?? [];
    this.shelves.set(shelfOf(word), shelf);
    shelf.push(this.words.add(word));
    this.ids.push(id);
  }

  /** Comes after the last `add`, and before any look-up. */
  async sort(): Promise<void> {
    for (const shelf of this.shelves.values()) {
      shelf
        .map(entry => ({entry, word: this.words.get(entry)}))
        .sort((a, b) => (a.word < b.word ? -1 : Number(a.word > b.word)))
        .forEach(({entry}, index) => (shelf[index] = entry));
      await setImmediate();
    }
  }

  startingWith(start: string): number[] {
    const shelf = this.shelves.get(shelfOf(start)) ?? [];
    const before = (word: string) =>
      countWhile(shelf.length, index => this.words.get(shelf[index]!) < word);
    const first = before(start);
    return first < shelf.length &&
      this.words.get(shelf[first]!).startsWith(start)
      ? shelf.slice(first, before(`${start}\uffff`)).map(at => this.ids[at]!)
      : [];
  }
}
