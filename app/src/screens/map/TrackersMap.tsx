import type {Alert} from '@child-gps-tracker/core';
import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {colors, space} from '../../assets/theme';
import IconButton from '../../components/IconButton';
import type {MapCircle, Marker} from '../../components/map/bridge';
import MapView from '../../components/map/MapView';
import {
  around,
  geofenceCircles,
  trackerMarkers,
} from '../../components/map/scene';
import {useAppSelector} from '../../store/hooks';
import {selectTrackers} from '../../store/trackers';
import {useNow} from '../../tasks/clock';
import {momentText} from '../../wording/time';

type Props = {
  alert?: Alert;
  onOpen: (trackerId: string) => void;
  onShowAll: () => void;
};

/** Where an alert happened, and its geofence as it was then. */
function sceneOf(
  alert: Alert | undefined,
  now: number,
): {markers: Marker[]; circles: MapCircle[]} {
  if (!alert) {
    return {markers: [], circles: []};
  }
  const {id, lat, lng, circle, positionAt, occurredAt, type} = alert;
  const color = type === 'sos' ? colors.danger : colors.amber;
  const name = momentText(positionAt ?? occurredAt, now);
  return {
    markers: lat === null || lng === null ? [] : [{id, lat, lng, color, name}],
    circles: circle ? [{id, ...circle}] : [],
  };
}

/** Its mirror image is fitted too, which puts the alert in the middle with the circle in view. */
function centredOn(marker: Marker, circles: MapCircle[]) {
  const mirrored = circles.map(({centerLat, centerLng, radiusM}) =>
    around(
      {lat: 2 * marker.lat - centerLat, lng: 2 * marker.lng - centerLng},
      radiusM,
    ),
  );
  return [
    ...circles,
    ...mirrored,
    ...(circles.length > 0 ? [] : [around(marker)]),
  ];
}

const TrackersMap = ({alert, onOpen, onShowAll}: Props) => {
  const {t} = useTranslation();
  const now = useNow(useIsFocused());
  const trackers = useAppSelector(selectTrackers);
  const [fits, setFits] = useState(0);

  const markers = trackerMarkers(trackers, now, true);
  const geofences = trackers
    .flatMap(tracker => tracker.geofences)
    .filter(({id}) => id !== alert?.geofenceId);
  const circles = geofenceCircles(geofences, now);
  const shown = sceneOf(alert, now);
  const [alertMarker] = shown.markers;
  const ofAlert = alertMarker
    ? centredOn(alertMarker, shown.circles)
    : shown.circles;
  const focus =
    ofAlert.length > 0
      ? {key: `alert ${alert?.id}`, circles: ofAlert}
      : {
          key: `${fits} ${markers.length > 0}`,
          circles:
            markers.length > 0 ? markers.map(each => around(each)) : circles,
        };

  return (
    <MapView
      style={styles.map}
      markers={[...shown.markers, ...markers]}
      circles={[...circles, ...shown.circles]}
      focus={focus}
      onMarkerPress={onOpen}>
      <IconButton
        raised
        icon="fit-to-screen-outline"
        label={t('trackers.fit')}
        onPress={() => {
          onShowAll();
          setFits(fits + 1);
        }}
      />
    </MapView>
  );
};

const styles = StyleSheet.create({
  map: {flex: 1, minHeight: 120, marginHorizontal: space.l},
});

export default TrackersMap;
