import type {LatLng} from '@child-gps-tracker/core';
import type {Element, Member} from './osmFile';
import {IdTable} from './scratch';

/** Corners enough to find the middle of an outline. */
const SAMPLES = 8;

/** In the order in which a sorted file has them. */
const TYPES = ['node', 'way', 'relation'];

const sample = (refs: number[]) =>
  Array.from(
    {length: SAMPLES},
    (_, index) => refs[Math.floor((index * refs.length) / SAMPLES)] ?? NaN,
  );

function middleOf(points: LatLng[]): LatLng | undefined {
  const [first] = points;
  if (!first) {
    return undefined;
  }
  const between = (values: number[]) =>
    (values.reduce((a, b) => Math.min(a, b)) +
      values.reduce((a, b) => Math.max(a, b))) /
    2;
  const sameSide = points.filter(({lng}) => Math.abs(lng - first.lng) < 180);
  return {
    lat: between(sameSide.map(({lat}) => lat)),
    lng: between(sameSide.map(({lng}) => lng)),
  };
}

/** Remembers where nodes and ways are, for the ways and relations that follow them. */
export class Geometry {
  private readonly nodes = new IdTable(2);
  private readonly ways = new IdTable(SAMPLES);
  private last: Element | undefined;

  /** Gives false for an element that comes out of order. */
  add(element: Element): boolean {
    const {last} = this;
    this.last = element;
    if (element.type === 'node') {
      this.nodes.add(element.id, [element.lat, element.lon]);
    } else if (element.type === 'way') {
      this.ways.add(element.id, sample(element.refs));
    }
    return last?.type === element.type
      ? last.id <= element.id
      : TYPES.indexOf(last?.type ?? '') < TYPES.indexOf(element.type);
  }

  /** A line gets a point on it, an outline its middle. None if the extract's edge cut it all off. */
  locate(element: Element, isLine: boolean): LatLng | undefined {
    if (element.type === 'node') {
      return {lat: element.lat, lng: element.lon};
    }
    const points = this.pointsAt(
      element.type === 'way'
        ? element.refs
        : element.members.flatMap(member => this.refsOf(member)),
    );
    return isLine ? points[Math.floor(points.length / 2)] : middleOf(points);
  }

  close(): void {
    this.nodes.close();
    this.ways.close();
  }

  private refsOf({type, ref, role}: Member): number[] {
    if (type === 'node') {
      return [ref];
    }
    return type === 'way' && role !== 'inner' ? (this.ways.get(ref) ?? []) : [];
  }

  private pointsAt(refs: number[]): LatLng[] {
    return refs.flatMap(ref => {
      const found = this.nodes.get(ref);
      return found ? [{lat: found[0]!, lng: found[1]!}] : [];
    });
  }
}
