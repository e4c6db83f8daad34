import {
  isStale,
  type Circle,
  type LatLng,
  type Tracker,
} from '@child-gps-tracker/core';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, useWindowDimensions} from 'react-native';
import {space} from '../../assets/theme';
import IconButton from '../../components/IconButton';
import MapView from '../../components/map/MapView';
import {
  geofenceCircles,
  positionOf,
  trackerMarkers,
} from '../../components/map/scene';
import {useNow} from '../../tasks/clock';

type Props = {
  tracker: Tracker;
  geofenceId?: string;
  circle: Circle | null;
  /** The map fits the circle anew whenever this changes. */
  jumps?: number;
  /** Left out for a viewer. `isJump` is true unless it was placed on the map itself. */
  onPlace?: (centre: LatLng, isJump: boolean) => void;
  onMove?: (centre: LatLng) => void;
};

function useIsTyping() {
  const [isTyping, setIsTyping] = useState(false);
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () =>
      setIsTyping(true),
    );
    const hidden = Keyboard.addListener('keyboardDidHide', () =>
      setIsTyping(false),
    );
    return () => [shown, hidden].forEach(listener => listener.remove());
  }, []);
  return isTyping;
}

const EditorMap = ({
  tracker,
  geofenceId,
  circle,
  jumps,
  onPlace,
  onMove,
}: Props) => {
  const {t} = useTranslation();
  const now = useNow();
  const window = useWindowDimensions();
  // With the keyboard up, a small phone has no room for both the map and the field.
  const height = useIsTyping() ? 0 : Math.round(window.height * 0.27);
  const position = positionOf(tracker);
  const others = geofenceCircles(
    tracker.geofences.filter(({id}) => id !== geofenceId),
    now,
  ).map(each => ({...each, isFaint: true}));

  return (
    <MapView
      style={[styles.map, {height}]}
      markers={trackerMarkers([tracker], now)}
      circles={
        circle && !onPlace ? [...others, {id: 'shown', ...circle}] : others
      }
      editing={onPlace ? {circle, label: t('map.centre')} : null}
      focus={
        circle
          ? {
              key: `${jumps} ${circle.radiusM}`,
              circles: [circle],
              alwaysInView: true,
            }
          : {key: 'others', circles: others}
      }
      onPlace={centre => onPlace?.(centre, circle === null)}
      onMove={onMove}>
      {onPlace && position && (
        <IconButton
          raised
          icon="crosshairs-gps"
          label={t(
            isStale(tracker.lastFixAt, now)
              ? 'editor.useLastSeen'
              : 'editor.useTracker',
          )}
          onPress={() => onPlace(position, true)}
        />
      )}
    </MapView>
  );
};

const styles = StyleSheet.create({
  map: {marginHorizontal: space.l, marginBottom: space.xs},
});

export default EditorMap;
