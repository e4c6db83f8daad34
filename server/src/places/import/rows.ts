import {createHash} from 'node:crypto';
import {LRUCache} from 'lru-cache';
import type {Candidate} from '../candidate';
import {ADDRESS_CELLS, DISTRICTS} from '../cells';
import {indexEntryOf} from '../lexemes';
import {isNumber, numberKey, wordsOf} from '../words';
import type {Draft} from './draft';
import type {Located} from './extract';
import type {Locality} from './localities';

/** Countries that write "1 High Street". */
const NUMBER_FIRST = new Set(
  'AU CA FR GB HK IE IN KE LK LU MY NG NZ PH PK SG TH US VN ZA'.split(' '),
);
const MAX_RANGE = 20;

const labelOf = (...parts: (string | undefined)[]) =>
  parts.filter(Boolean).join(', ');

/** The numbers that find a house: "1-5" is also 3. */
function numbersIn(houseNumber: string): string[] {
  const numbers = wordsOf(houseNumber).filter(isNumber);
  const [, first, last] =
    /^(\d{1,5}) ?[-–] ?(\d{1,5})$/.exec(houseNumber) ?? [];
  const span = Number(last) - Number(first);
  for (let step = 2; step < span && span <= MAX_RANGE; step += 2) {
    numbers.push(String(Number(first) + step));
  }
  return numbers.slice(0, first ? undefined : 1);
}

/** Turns what a map holds into the rows of the place tables. */
export class RowMaker {
  // These only spare the database most repeats; its keys refuse the rest.
  private readonly streetIds = new LRUCache<string, number>({max: 100_000});
  private readonly words = new LRUCache<string, true>({max: 100_000});

  constructor(private readonly draft: Draft) {}

  add(feature: Located, nearby: Locality): void {
    const {named, address, lat, lng, town = nearby.town} = feature;
    const line = (number?: string) =>
      (NUMBER_FIRST.has(nearby.country)
        ? [number, address?.street]
        : [address?.street, number]
      )
        .filter(Boolean)
        .join(' ');

    if (named?.kind === 'street') {
      this.street(named.names, town, feature);
    } else if (named) {
      const isOwnTown = /^(city|town|village)$/.test(named.category ?? '');
      const label = isOwnTown
        ? named.names[0]!
        : labelOf(named.names[0], line(address?.numbers[0]), town);
      this.place({...named, label, lat, lng});
    }

    for (const houseNumber of address?.numbers ?? []) {
      for (const number of numbersIn(houseNumber)) {
        this.draft.add('place_address', {
          street_id: this.street([address!.street], town, feature),
          number: numberKey(number),
          cell: ADDRESS_CELLS.of(feature),
          label: labelOf(line(houseNumber), town),
          lat,
          lng,
        });
      }
    }
  }

  /** A street is drawn in many pieces, and named again by each house on it. */
  private street(names: string[], town: string | undefined, at: Located) {
    const label = labelOf(names[0], town);
    const district = DISTRICTS.of(at);
    let id = this.streetIds.get(`${district} ${label}`);
    if (id === undefined) {
      const identity = `${district} ${wordsOf(label).join('')}`;
      id = createHash('sha256').update(identity).digest().readUIntBE(0, 6);
      this.streetIds.set(`${district} ${label}`, id);
      this.place({kind: 'street', names, label, lat: at.lat, lng: at.lng}, id);
    }
    return id;
  }

  private place(place: Candidate, streetId?: number) {
    const {words, lexemes} = indexEntryOf(place);
    this.draft.add('place', {...place, lexemes, street_id: streetId});
    for (const word of words) {
      if (!this.words.get(word)) {
        this.words.set(word, true);
        this.draft.add('place_word', {word});
      }
    }
  }
}
