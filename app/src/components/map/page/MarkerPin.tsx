import L from 'leaflet';
import {memo, useEffect, useState} from 'react';
import {createPortal} from 'react-dom';
import {Pressable, StyleSheet, Text, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {colors, shadow} from '../../../assets/theme';
import BatteryIcon from '../../BatteryIcon';
import type {Marker} from '../bridge';
import {tell} from './host';
import {useLayer} from './leaflet';
import {LABEL_HEIGHT} from './stacking';

const PIN = {width: 26, height: 34};
const MAX_LABEL_WIDTH = 220;

/** Near enough for keeping labels apart. The age is given its widest form, so they do not jump. */
export const labelWidth = ({name, detail, battery}: Marker) =>
  Math.min(
    MAX_LABEL_WIDTH,
    36 + name.length * 9 + (detail ? 66 : 0) + (battery === undefined ? 0 : 14),
  );

type Props = Marker & {map: L.Map; level: number | null};

const MarkerPin = ({
  map,
  level,
  id,
  lat,
  lng,
  name,
  detail,
  battery,
  isStale,
  canPress,
  ...rest
}: Props) => {
  const [element] = useState(() => document.createElement('div'));
  const marker = useLayer(map, () =>
    L.marker([lat, lng], {
      icon: L.divIcon({html: element, className: '', iconSize: [0, 0]}),
      interactive: false,
      keyboard: false,
    }),
  );
  useEffect(() => {
    marker.setLatLng([lat, lng]);
  }, [marker, lat, lng]);

  const color = isStale ? colors.stale : rest.color;
  const press = canPress
    ? {
        onPress: () => tell({type: 'markerPressed', id}),
        style: styles.pressable,
      }
    : {};
  const Part = canPress ? Pressable : View;
  return createPortal(
    <View style={styles.column} testID={`marker-${id}`}>
      {level !== null && (
        <>
          <Part {...press} role={canPress ? 'button' : undefined}>
            <View style={styles.label}>
              <View style={[styles.dot, {backgroundColor: color}]} />
              <Text
                numberOfLines={1}
                style={[styles.name, isStale && styles.stale]}>
                {name}
              </Text>
              {detail && (
                <Text style={[styles.detail, isStale && styles.stale]}>
                  {detail}
                </Text>
              )}
              {battery !== undefined && (
                <BatteryIcon level={battery} size={14} />
              )}
            </View>
          </Part>
          <View style={{height: level * LABEL_HEIGHT}} />
        </>
      )}
      <Part {...press} tabIndex={-1}>
        <Svg {...PIN} viewBox="0 0 26 34">
          <Path
            d="M13 33C9 27 1 20 1 13a12 12 0 0 1 24 0c0 7-8 14-12 20z"
            fill={color}
            stroke={colors.white}
            strokeWidth={1.5}
          />
          <Circle cx={13} cy={13} r={4.5} fill={colors.white} />
        </Svg>
      </Part>
    </View>,
    element,
  );
};

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    bottom: 0,
    left: -MAX_LABEL_WIDTH / 2,
    width: MAX_LABEL_WIDTH,
    alignItems: 'center',
  },
  pressable: {maxWidth: '100%', pointerEvents: 'auto'},
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: MAX_LABEL_WIDTH,
    height: 28,
    marginTop: LABEL_HEIGHT - 31,
    marginBottom: 3,
    paddingHorizontal: 9,
    borderRadius: 14,
    backgroundColor: colors.white,
    ...shadow,
  },
  dot: {width: 8, height: 8, borderRadius: 4},
  name: {flexShrink: 1, fontSize: 14, fontWeight: 'bold', color: colors.title},
  detail: {flexShrink: 0, fontSize: 12, color: colors.text},
  stale: {color: colors.stale},
});

// Every prop is a plain value, so one tracker's update redraws only its own marker.
export default memo(MarkerPin);
