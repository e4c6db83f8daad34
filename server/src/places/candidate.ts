import type {LatLng, Place} from '@child-gps-tracker/core';
import type {Term} from './terms';

export type Kind = 'town' | 'street' | 'address' | 'school' | 'spot' | 'stop';

/** Something that a search may offer. */
export type Candidate = Place & {
  kind: Kind;
  /** The name in the label comes first, then those in other languages. */
  names: string[];
  /** What it is, in OpenStreetMap's English: "school", "swimming_pool". */
  category?: string | null;
  /** An address's house number, as one word. */
  number?: string;
  /** A town that gives its name to a region: the nearest thing to a size that is known. */
  isSeat?: boolean;
};

export type Search = {
  terms: Term[];
  centre?: LatLng;
  /** Whether words may go unmatched, if the others spell out a whole name. */
  isLoose: boolean;
};
