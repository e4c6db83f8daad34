import type {LatLng} from '@child-gps-tracker/core';
import {featureOf, type Feature} from './features';
import {Geometry} from './geometry';
import {Localities} from './localities';
import type {Element, OsmFile} from './osmFile';
import {Spool} from './scratch';

export type Located = Feature & LatLng;

/** Hears how far the work is, and throws to stop it. */
export type Report = (done: number) => void;

/** Routes and borders have names too, but are not somewhere to be. */
const AREA_RELATION = /^(multipolygon|site|building)$/;

/** What a map file holds that can be searched for. */
export class Extract {
  readonly localities = new Localities();
  private readonly streets = new Spool<Located>();
  private readonly others = new Spool<Located>();

  get length(): number {
    return this.streets.length + this.others.length;
  }

  /** Streets come first, so that each is placed by its own line and not by a house. */
  *[Symbol.iterator](): Generator<Located> {
    yield* this.streets;
    yield* this.others;
  }

  async read(file: OsmFile, report: Report): Promise<void> {
    const geometry = new Geometry();
    try {
      for await (const block of file.blocks()) {
        for (const element of block) {
          if (!geometry.add(element)) {
            throw file.fault('is not sorted. `osmium sort` can sort it');
          }
          this.keep(element, geometry);
        }
        report(file.offset);
      }
    } finally {
      geometry.close();
    }
    if (this.length === 0) {
      throw file.fault('holds no addresses, streets or named places');
    }
  }

  close(): void {
    this.streets.close();
    this.others.close();
  }

  private keep(element: Element, geometry: Geometry) {
    const {type, tags} = element;
    if (
      !tags ||
      (type === 'relation' && !AREA_RELATION.test(tags.type ?? ''))
    ) {
      return;
    }
    const feature = featureOf(tags, type === 'node');
    const isStreet = feature?.named?.kind === 'street';
    const point = feature && geometry.locate(element, isStreet);
    if (point && Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180) {
      const located = {
        ...feature,
        lat: round(point.lat),
        lng: round(point.lng),
      };
      this.localities.learn(located);
      (isStreet ? this.streets : this.others).add(located);
    }
  }
}

/** To about 10 cm. */
const round = (degrees: number) => Math.round(degrees * 1e6) / 1e6;
