import L from 'leaflet';
import {memo, useEffect, useLayoutEffect, useState} from 'react';
import {createPortal} from 'react-dom';
import Svg, {Polyline} from 'react-native-svg';
import type {Route} from '../bridge';
import {useRedrawOn} from './leaflet';

const RouteLine = ({map, route}: {map: L.Map; route: Route}) => {
  // Leaflet hides this class during a zoom, after which the line is drawn anew.
  const [element] = useState(() =>
    L.DomUtil.create('div', 'leaflet-layer leaflet-zoom-hide'),
  );
  useEffect(() => {
    map.getPanes().overlayPane.append(element);
    return () => element.remove();
  }, [map, element]);
  useRedrawOn(map, 'moveend viewreset');

  // A screen's width more on every side, so that panning does not run off its edge.
  const view = map.getSize();
  const size = view.multiplyBy(3);
  const corner = map.containerPointToLayerPoint(view.multiplyBy(-1)).round();
  useLayoutEffect(() => L.DomUtil.setPosition(element, corner));

  const pointsOf = (line: Route['lines'][number]) => {
    const points = L.LineUtil.simplify(
      line.map(each => map.latLngToLayerPoint(each).subtract(corner)),
      0.7,
    );
    // A lone fix is drawn as a dot.
    return (points.length > 1 ? points : [...points, ...points])
      .map(({x, y}) => `${x},${y}`)
      .join(' ');
  };

  return createPortal(
    <Svg width={size.x} height={size.y} testID="route">
      {route.lines.map((line, i) => (
        <Polyline
          key={i}
          points={pointsOf(line)}
          fill="none"
          stroke={route.color}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>,
    element,
  );
};

export default memo(RouteLine);
