import type {Circle} from '@child-gps-tracker/core';
import L from 'leaflet';
import {useEffect, useState} from 'react';
import {createPortal} from 'react-dom';
import Svg, {Circle as SvgCircle} from 'react-native-svg';
import {colors, TOUCH_TARGET} from '../../../assets/theme';
import CircleLayer from './CircleLayer';
import {tell} from './host';
import {useLayer} from './leaflet';

type Props = Circle & {map: L.Map; label: string};

const DraggableCircle = ({
  map,
  label,
  centerLat,
  centerLng,
  radiusM,
}: Props) => {
  const [element] = useState(() => document.createElement('div'));
  // The circle follows the finger here; the app hears only where it was dropped.
  const [dragged, setDragged] = useState<L.LatLng | null>(null);
  const handle = useLayer(map, () =>
    L.marker([centerLat, centerLng], {
      icon: L.divIcon({
        html: element,
        className: 'centre-handle',
        iconSize: [TOUCH_TARGET, TOUCH_TARGET],
      }),
      title: label,
      draggable: true,
      autoPan: true,
      autoPanPadding: [20, 20],
      zIndexOffset: 1000,
    })
      .on('drag', ({target}) => setDragged((target as L.Marker).getLatLng()))
      .on('dragend', ({target}) =>
        tell({type: 'placed', point: (target as L.Marker).getLatLng().wrap()}),
      ),
  );
  useEffect(() => {
    handle.setLatLng([centerLat, centerLng]);
    setDragged(null);
  }, [handle, centerLat, centerLng]);

  return (
    <>
      <CircleLayer
        map={map}
        centerLat={dragged?.lat ?? centerLat}
        centerLng={dragged?.lng ?? centerLng}
        radiusM={radiusM}
      />
      {createPortal(
        <Svg width={24} height={24} style={styles.dot}>
          <SvgCircle
            cx={12}
            cy={12}
            r={10}
            fill={colors.navy}
            stroke={colors.white}
            strokeWidth={3}
          />
        </Svg>,
        element,
      )}
    </>
  );
};

const styles = {dot: {display: 'flex'}} as const;

export default DraggableCircle;
