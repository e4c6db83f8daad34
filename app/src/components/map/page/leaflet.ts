import type {Circle} from '@child-gps-tracker/core';
import L from 'leaflet';
import {useEffect, useReducer, useState} from 'react';

export const centreOf = ({centerLat, centerLng}: Circle) =>
  L.latLng(centerLat, centerLng);

/** A layer that is made once, and is on the map for as long as the component is. */
export function useLayer<Layer extends L.Layer>(
  map: L.Map,
  create: () => Layer,
): Layer {
  const [layer] = useState(create);
  useEffect(() => {
    layer.addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, layer]);
  return layer;
}

/** Redraws the component after any of these events. */
export function useRedrawOn(map: L.Map, events: string): void {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const listener = () => redraw();
    map.on(events, listener);
    return () => {
      map.off(events, listener);
    };
  }, [map, events]);
}
