import {
  distanceM,
  METRES_PER_DEGREE,
  type LatLng,
} from '@child-gps-tracker/core';
import type {Candidate, Search} from './candidate';
import {readTowns, type Region, type Town} from './geonames';
import {PackedTexts} from './packedTexts';
import {COST, distanceCost, rank, type Ranked} from './rank';
import {corrected, oneTypoFrom, worthLookingUp, type Term} from './terms';
import {WordIndex} from './wordIndex';
import {wordsOf} from './words';

const SHORTLIST = 40;
const NEAR_M = 100_000;

const toCandidate = ({name, region, ...town}: Town): Candidate => ({
  ...town,
  kind: 'town',
  names: [name],
  label: region.label.startsWith(`${name}, `)
    ? region.label
    : `${name}, ${region.label}`,
});

/** The gazetteer that comes with the server. */
export class Towns {
  // In columns: an object for each town would take several times the memory.
  private readonly names = new PackedTexts();
  private readonly lats: number[] = [];
  private readonly lngs: number[] = [];
  private readonly regions: Region[] = [];
  private readonly seats = new Set<number>();
  private readonly index = new WordIndex();

  static async load(): Promise<Towns> {
    const loaded = new Towns();
    for await (const towns of readTowns()) {
      towns.forEach(town => loaded.add(town));
    }
    await loaded.index.sort();
    return loaded;
  }

  nearest(to: LatLng): Town | undefined {
    let best: number | undefined;
    let leastM = NEAR_M;
    for (let id = 0; id < this.lats.length; id++) {
      const lat = this.lats[id]!;
      if (Math.abs(lat - to.lat) * METRES_PER_DEGREE < leastM) {
        const metres = distanceM(to, {lat, lng: this.lngs[id]!});
        [best, leastM] = metres < leastM ? [id, metres] : [best, leastM];
      }
    }
    return best === undefined ? undefined : this.town(best);
  }

  correct(terms: Term[]): Term[] {
    const isKnown = (start: string) =>
      this.index.startingWith(start).length > 0;
    return terms.map(term =>
      corrected(term, oneTypoFrom(term.word).filter(isKnown)),
    );
  }

  search(search: Search): Ranked[] {
    return rank(this.shortlist(search).map(toCandidate), search);
  }

  private add({name, lat, lng, region, isSeat}: Town) {
    const id = this.names.add(name);
    this.lats.push(lat);
    this.lngs.push(lng);
    this.regions.push(region);
    if (isSeat) {
      this.seats.add(id);
    }
    wordsOf(name).forEach(word => this.index.add(word, id));
  }

  private town(id: number): Town {
    return {
      name: this.names.get(id),
      lat: this.lats[id]!,
      lng: this.lngs[id]!,
      region: this.regions[id]!,
      isSeat: this.seats.has(id),
    };
  }

  private named({word, synonyms, corrections}: Term): Set<number> {
    const starts = [word, ...corrections, ...synonyms];
    return new Set(starts.flatMap(start => this.index.startingWith(start)));
  }

  /** A cheap guess at the ranking, as two letters can start thousands of names. */
  private shortlist({terms: typed, centre}: Search): Town[] {
    const terms = worthLookingUp(typed);
    const hits = terms.map(term => this.named(term));
    const best: {town: Town; cost: number}[] = [];
    for (const id of new Set(hits.flatMap(ids => [...ids]))) {
      const town = this.town(id);
      let cost = distanceCost(town, centre) + (town.isSeat ? COST.seat : 0);
      terms.forEach(({word}, index) => {
        if (hits[index]!.has(id)) {
          cost -= (word.length / town.name.length) * COST.unknownWord;
        } else if (!town.region.words.some(each => each.startsWith(word))) {
          cost += COST.unknownWord;
        }
      });
      if (cost < (best[SHORTLIST - 1]?.cost ?? Infinity)) {
        const place = best.findLastIndex(each => each.cost <= cost) + 1;
        best.splice(place, 0, {town, cost});
        best.splice(SHORTLIST);
      }
    }
    return best.map(({town}) => town);
  }
}

let loading: Promise<Towns> | undefined;

/** Loaded on first use and shared, so that a server's start never waits for it. */
export const loadTowns = () =>
  (loading ??= Towns.load().catch(error => {
    loading = undefined;
    throw error;
  }));
