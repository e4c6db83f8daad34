import type {LatLng} from '@child-gps-tracker/core';
import {useEffect, useRef, useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors, radius, shadow, space} from '../../assets/theme';
import {useAppSelector} from '../../store/hooks';
import AppText from '../AppText';
import type {PageEvent, Scene} from './bridge';
import MapFrame from './MapFrame';

type Props = PropsWithChildren<
  Partial<
    Pick<Scene, 'markers' | 'circles' | 'route' | 'focus' | 'editing'>
  > & {
    onMarkerPress?: (id: string) => void;
    onPlace?: (point: LatLng) => void;
    onMove?: (centre: LatLng) => void;
    style?: StyleProp<ViewStyle>;
  }
>;

/** The one map of every screen and platform. Its children are buttons, at the top right. */
const MapView = ({
  markers = [],
  circles = [],
  route = null,
  focus = null,
  editing = null,
  style,
  children,
  ...on
}: Props) => {
  const {t} = useTranslation();
  const serverUrl = useAppSelector(({session}) => session.serverUrl);
  const config = useAppSelector(({session}) => session.config);
  const frame = useRef<{send: (json: string) => void}>(null);
  /** What the page has been sent. Null until it is ready, and emptied if it loads again. */
  const [sent, setSent] = useState<Map<
    string,
    {value: unknown; json: string}
  > | null>(null);

  const scene: Scene = {
    tileUrl: config?.tileUrl ?? null,
    markers,
    circles,
    route,
    focus,
    editing,
    zoomLabels: {in: t('map.zoomIn'), out: t('map.zoomOut')},
  };

  // Only the parts that changed, so that a ticking age does not resend a day's route.
  useEffect(() => {
    const changed = Object.entries(scene).flatMap(([part, value]) => {
      const before = sent?.get(part);
      const json =
        before?.value === value ? before.json : JSON.stringify(value);
      sent?.set(part, {value, json});
      return json === before?.json ? [] : [`"${part}":${json}`];
    });
    if (sent && changed.length > 0) {
      frame.current?.send(`{${changed.join()}}`);
    }
  });

  const onMessage = (json: string) => {
    const event = JSON.parse(json) as PageEvent;
    switch (event.type) {
      case 'ready':
        return setSent(new Map());
      case 'markerPressed':
        return on.onMarkerPress?.(event.id);
      case 'placed':
        return on.onPlace?.(event.point);
      case 'moved':
        return on.onMove?.(event.centre);
    }
  };

  return (
    <View style={[styles.card, style]}>
      <MapFrame
        ref={frame}
        title={t('map.title')}
        serverUrl={serverUrl}
        onMessage={onMessage}
      />
      <View style={styles.buttons}>{children}</View>
      {config && (
        <AppText
          look="small"
          color={colors.text}
          allowFontScaling={false}
          style={styles.attribution}>
          {config.attribution}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.mapGround,
    ...shadow,
  },
  buttons: {position: 'absolute', top: space.s, right: space.s, gap: space.s},
  attribution: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: 6,
    paddingVertical: 1,
    fontSize: 11,
    backgroundColor: 'rgba(255, 255, 255, 0.85)',
  },
});

export default MapView;
