import {distanceM, type LatLng} from '@child-gps-tracker/core';
import {LRUCache} from 'lru-cache';
import {Cells, DISTRICTS} from '../cells';
import type {Towns} from '../towns';
import type {Located} from './extract';

export type Locality = {town?: string; country: string};
type Settlement = LatLng & {name: string; reachM: number};

const BLOCKS = new Cells(0.004);
const NEIGHBOURHOOD_M = 400;
/** Keeps memory bounded. Beyond it, new blocks go by the nearest settlement. */
const MAX_BLOCKS = 500_000;

const FARTHEST_REACH_M = 15_000;
const REACH_M: Record<string, number> = {
  city: FARTHEST_REACH_M,
  town: 6000,
  village: 4000,
};

/** Tells the town of the many things whose address does not give one. */
export class Localities {
  private readonly votes = new Map<number, {town: string; lead: number}>();
  private readonly settlements = new Map<number, Settlement[]>();
  private readonly countries = new LRUCache<number, string>({max: 50_000});
  private readonly known = new LRUCache<number, Locality>({max: 50_000});

  learn({lat, lng, town, named}: Located): void {
    const reachM = named?.kind === 'town' && REACH_M[named.category!];
    if (reachM) {
      const district = DISTRICTS.of({lat, lng});
      this.settlements.set(district, [
        ...(this.settlements.get(district) ?? []),
        {lat, lng, name: named.names[0]!, reachM},
      ]);
    }
    if (town) {
      this.vote(BLOCKS.of({lat, lng}), town);
    }
  }

  /** By the neighbours' addresses, else the map's settlements, else the gazetteer. */
  at(point: LatLng, towns: Towns): Locality {
    const block = BLOCKS.of(point);
    let locality = this.known.get(block);
    if (!locality) {
      const town =
        this.votes.get(block)?.town ??
        this.votedAround(point) ??
        this.settlementAt(point) ??
        towns.nearest(point)?.name;
      locality = {town, country: this.countryAt(point, towns)};
      this.known.set(block, locality);
    }
    return locality;
  }

  /** A city reaches farther than a village, so the nearest does not always win. */
  private settlementAt(point: LatLng) {
    return DISTRICTS.around(point, FARTHEST_REACH_M)
      .flatMap(district => this.settlements.get(district) ?? [])
      .map(each => ({
        name: each.name,
        share: distanceM(point, each) / each.reachM,
      }))
      .filter(({share}) => share < 1)
      .sort((a, b) => a.share - b.share)[0]?.name;
  }

  private countryAt(point: LatLng, towns: Towns) {
    const district = DISTRICTS.of(point);
    const country =
      this.countries.get(district) ??
      towns.nearest(point)?.region.country ??
      '';
    this.countries.set(district, country);
    return country;
  }

  /** Boyer and Moore's majority vote, which keeps one name a block. */
  private vote(block: number, town: string) {
    const leader = this.votes.get(block);
    if (leader?.lead) {
      leader.lead += leader.town === town ? 1 : -1;
    } else if (leader || this.votes.size < MAX_BLOCKS) {
      this.votes.set(block, {town, lead: 1});
    }
  }

  private votedAround(point: LatLng) {
    return BLOCKS.around(point, NEIGHBOURHOOD_M)
      .flatMap(block => this.votes.get(block) ?? [])
      .sort((a, b) => b.lead - a.lead)[0]?.town;
  }
}
