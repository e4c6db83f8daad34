import type {Circle} from '@child-gps-tracker/core';
import L from 'leaflet';
import {memo, useEffect} from 'react';
import {colors} from '../../../assets/theme';
import {useLayer} from './leaflet';

const SOLID = {color: colors.navy, weight: 2, fillOpacity: 0.14, dashArray: ''};
const FAINT = {
  color: colors.muted,
  weight: 1.5,
  fillOpacity: 0.05,
  dashArray: '5 5',
};

type Props = Circle & {map: L.Map; isFaint?: boolean};

const CircleLayer = ({map, centerLat, centerLng, radiusM, isFaint}: Props) => {
  const circle = useLayer(map, () =>
    L.circle([centerLat, centerLng], {
      radius: radiusM,
      interactive: false,
      className: 'geofence',
    }),
  );
  useEffect(() => {
    circle
      .setLatLng([centerLat, centerLng])
      .setRadius(radiusM)
      .setStyle(isFaint ? FAINT : SOLID);
  }, [circle, centerLat, centerLng, radiusM, isFaint]);
  return null;
};

export default memo(CircleLayer);
