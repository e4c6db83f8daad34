import type {Circle, LatLng} from '@child-gps-tracker/core';
import type {Ref} from 'react';

// All that crosses between the app and the map's page. It travels as JSON, so
// a name is never more than text.

export type Marker = LatLng & {
  id: string;
  color: string;
  name: string;
  detail?: string;
  /** Left out for a marker that is not a tracker. Null is an unknown level. */
  battery?: number | null;
  isStale?: boolean;
  canPress?: boolean;
};

export type MapCircle = Circle & {id: string; isFaint?: boolean};

/** Unbroken lines of travel. */
export type Route = {color: string; lines: [lat: number, lng: number][][]};

export type Focus = {
  /** The map fits the circles whenever this changes. */
  key: string;
  /** A point is a circle with no radius. */
  circles: Circle[];
  /** Otherwise they are kept in view only until the user moves the map. */
  alwaysInView?: boolean;
};

export type Scene = {
  tileUrl: string | null;
  markers: Marker[];
  circles: MapCircle[];
  route: Route | null;
  focus: Focus | null;
  /** Given where a tap or a drag places a circle: that circle, once it has a centre. */
  editing: {circle: Circle | null; label: string} | null;
  zoomLabels: {in: string; out: string} | null;
};

export type PageEvent =
  | {type: 'ready'}
  | {type: 'markerPressed'; id: string}
  | {type: 'placed'; point: LatLng}
  | {type: 'moved'; centre: LatLng};

export type FrameProps = {
  title: string;
  serverUrl: string;
  onMessage: (json: string) => void;
  ref: Ref<{send: (json: string) => void}>;
};
