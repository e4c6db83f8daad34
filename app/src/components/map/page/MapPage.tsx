import L from 'leaflet';
import {useEffect} from 'react';
import type {Scene} from '../bridge';
import CircleLayer from './CircleLayer';
import DraggableCircle from './DraggableCircle';
import {tell} from './host';
import {useLayer, useRedrawOn} from './leaflet';
import MarkerPin, {labelWidth} from './MarkerPin';
import RouteLine from './RouteLine';
import {stackLabels} from './stacking';
import {useFocus} from './useFocus';

const Tiles = ({map, url}: {map: L.Map; url: string}) => {
  // Only what is in view once the map is at rest: the tile policy forbids prefetching.
  useLayer(map, () =>
    L.tileLayer(url, {
      maxZoom: 19,
      updateWhenIdle: true,
      referrerPolicy: 'origin',
    }),
  );
  return null;
};

const MapPage = ({map, scene}: {map: L.Map; scene: Scene}) => {
  const {tileUrl, markers, circles, route, focus, editing, zoomLabels} = scene;
  const isEditing = editing !== null;
  useRedrawOn(map, 'zoomend');
  useFocus(map, focus);

  useEffect(() => {
    const control =
      zoomLabels &&
      L.control
        .zoom({zoomInTitle: zoomLabels.in, zoomOutTitle: zoomLabels.out})
        .addTo(map);
    return () => {
      control?.remove();
    };
  }, [map, zoomLabels]);

  useEffect(() => {
    const place = ({latlng}: L.LeafletMouseEvent) =>
      isEditing && tell({type: 'placed', point: latlng.wrap()});
    map.on('click', place);
    return () => {
      map.off('click', place);
    };
  }, [map, isEditing]);

  const levels = stackLabels(
    markers.map(marker => ({
      ...map.project(marker),
      width: labelWidth(marker),
    })),
  );

  return (
    <>
      {tileUrl && <Tiles key={tileUrl} map={map} url={tileUrl} />}
      {circles.map(circle => (
        <CircleLayer key={circle.id} map={map} {...circle} />
      ))}
      {route && <RouteLine map={map} route={route} />}
      {markers.map((marker, i) => (
        <MarkerPin
          key={marker.id}
          map={map}
          level={levels[i] ?? null}
          {...marker}
        />
      ))}
      {editing?.circle && (
        <DraggableCircle map={map} label={editing.label} {...editing.circle} />
      )}
    </>
  );
};

export default MapPage;
