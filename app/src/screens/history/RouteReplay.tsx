import type {Tracker} from '@child-gps-tracker/core';
import {lightFormat} from 'date-fns';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {RoutePoint} from '../../api/trackers';
import {colors} from '../../assets/theme';
import AppText from '../../components/AppText';
import SliderField from '../../components/forms/SliderField';
import type {Marker} from '../../components/map/bridge';
import MapView from '../../components/map/MapView';
import {around} from '../../components/map/scene';
import {useUnits} from '../../store/hooks';
import {line, speedText} from '../../wording/measures';
import {clockText} from '../../wording/time';
import {linesOf} from './route';

/** Two opposite corners, which is all that fitting the route takes. */
const cornersOf = (points: RoutePoint[]) =>
  [Math.min, Math.max].map(extreme =>
    around(
      points.reduce((corner, {lat, lng}) => ({
        ...corner,
        lat: extreme(corner.lat, lat),
        lng: extreme(corner.lng, lng),
      })),
    ),
  );

const RouteReplay = ({
  tracker,
  points,
}: {
  tracker: Tracker;
  points: RoutePoint[];
}) => {
  const {t} = useTranslation();
  const units = useUnits();
  const {color, childName} = tracker;
  const {route, times, focus} = useMemo(
    () => ({
      route: {color, lines: linesOf(points)},
      times: points.map(({at}) => at),
      focus: {
        key: `${points[0]?.at} ${points.length}`,
        circles: points.length > 0 ? cornersOf(points) : [],
      },
    }),
    [points, color],
  );
  const [chosenAt, setChosenAt] = useState(0);
  const chosen = points.find(({at}) => at === chosenAt);
  const shown = chosen ?? points[0];

  const mark = (
    id: string,
    name: string,
    markColor: string,
    point?: RoutePoint,
  ): Marker[] =>
    point
      ? [
          {
            id,
            name,
            color: markColor,
            lat: point.lat,
            lng: point.lng,
            detail: clockText(point.at),
          },
        ]
      : [];
  const markers = [
    ...mark('replay', childName, color, chosen),
    ...mark('start', t('history.start'), colors.good, points[0]),
    ...mark('end', t('history.end'), colors.navy, points[points.length - 1]),
  ];

  return (
    <>
      <MapView
        style={shown ? styles.map : styles.waiting}
        route={route}
        markers={markers}
        focus={focus}
      />
      {shown && (
        <SliderField
          label={t('history.replay')}
          steps={times}
          value={shown.at}
          valueText={line(
            lightFormat(shown.at, 'HH:mm:ss'),
            shown.speedKmh !== null && speedText(shown.speedKmh, units),
          )}
          onChange={points.length > 1 ? setChosenAt : undefined}
        />
      )}
      {route.lines.length > 1 && (
        <AppText look="small">{t('history.gaps')}</AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  map: {flexGrow: 1, minHeight: 220},
  // Out of sight but loaded, so that the next route is drawn at once.
  waiting: {position: 'absolute', width: 0, height: 0},
});

export default RouteReplay;
