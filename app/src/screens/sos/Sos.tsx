import {isPinned} from '@child-gps-tracker/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, StatusBar, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {alertApi} from '../../api/alerts';
import {colors, space, TOUCH_TARGET} from '../../assets/theme';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Empty from '../../components/Empty';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import LinkBanner from '../../components/LinkBanner';
import MapView from '../../components/map/MapView';
import {around, trackerMarkers} from '../../components/map/scene';
import NotLoaded from '../../components/NotLoaded';
import Screen from '../../components/Screen';
import Scroller from '../../components/Scroller';
import {showProblem} from '../../components/toasts';
import {useServices} from '../../contexts/ServicesContext';
import type {ScreenProps} from '../../routes';
import {selectAlerts} from '../../store/alerts';
import {selectIsConnected} from '../../store/connection';
import {useAppSelector, useTracker} from '../../store/hooks';
import {useNow} from '../../tasks/clock';
import {alertDetail} from '../../wording/alert';
import {ageText, momentText} from '../../wording/time';
import SosFacts from './SosFacts';

const Sos = ({route, navigation}: ScreenProps<'Sos'>) => {
  const {t} = useTranslation();
  const {refresh} = useServices();
  const {trackerId, alertId} = route.params;
  const now = useNow();
  const tracker = useTracker(trackerId);
  const all = useAppSelector(selectAlerts).filter(
    each => each.type === 'sos' && each.trackerId === trackerId,
  );
  const failure = useAppSelector(({alerts}) => alerts.failure);
  const isConnected = useAppSelector(selectIsConnected);
  const [acknowledge] = alertApi.useAcknowledgeMutation();
  const [isAcknowledging, setIsAcknowledging] = useState(false);

  const pinned = all.filter(isPinned);
  const alert = pinned[0] ?? all.find(({id}) => id === alertId);
  if (!alert) {
    return (
      <Screen title={t('alertSettings.sos')}>
        <Scroller>
          {isConnected && !tracker ? (
            <Empty
              icon="alarm-light-off"
              title={t('sos.none')}
              body={t('sos.noneBody')}
            />
          ) : (
            <NotLoaded error={failure} onRetry={refresh.everything} />
          )}
        </Scroller>
      </Screen>
    );
  }

  // Only the presses on screen: one that arrives meanwhile has not been seen.
  const acknowledgeAll = async () => {
    setIsAcknowledging(true);
    await Promise.all(pinned.map(({id}) => acknowledge(id)));
    setIsAcknowledging(false);
  };
  const call = () =>
    Linking.openURL('tel:').catch(() => showProblem(t('sos.noDialer')));
  const {id, lat, lng, occurredAt} = alert;
  const markers = [
    ...trackerMarkers(tracker ? [tracker] : [], now),
    ...(lat === null || lng === null
      ? []
      : [{id, lat, lng, color: colors.danger, name: t('sos.pressedHere')}]),
  ];
  const first = pinned[pinned.length - 1];

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <View style={styles.top}>
        <IconButton
          icon="close"
          color={colors.white}
          label={t('sos.close')}
          onPress={navigation.goBack}
        />
        <View style={styles.siren}>
          <Icon name="alarm-light" size={40} color={colors.white} />
        </View>
      </View>
      <LinkBanner />
      <Scroller>
        <View style={styles.heading}>
          <AppText look="hero" heading centred color={colors.white}>
            {t('alert.sos', {name: alert.childName})}
          </AppText>
          <AppText centred color={colors.white}>
            {t('sos.pressed', {
              time: momentText(occurredAt, now),
              age: ageText(occurredAt, now),
            })}
          </AppText>
          {first && first !== alert && (
            <AppText centred color={colors.white}>
              {t('sos.presses', {
                presses: pinned.length,
                time: momentText(first.occurredAt, now),
              })}
            </AppText>
          )}
        </View>
        {markers.length > 0 && (
          <MapView
            style={styles.map}
            markers={markers}
            focus={{key: id, circles: markers.map(each => around(each))}}
          />
        )}
        <SosFacts tracker={tracker} alert={alert} now={now} />
      </Scroller>
      <View style={styles.buttons}>
        <Button
          look="onRed"
          icon="phone"
          label={t('sos.call')}
          onPress={call}
        />
        {first ? (
          <Button
            look="outlinedOnRed"
            label={t(
              pinned.length > 1 ? 'sos.acknowledgeAll' : 'sos.acknowledge',
              {presses: pinned.length},
            )}
            busy={isAcknowledging}
            onPress={acknowledgeAll}
          />
        ) : (
          <AppText
            role="alert"
            look="strong"
            centred
            color={colors.white}
            style={styles.acknowledged}>
            {alertDetail(alert, now)}
          </AppText>
        )}
      </View>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.danger},
  top: {flexDirection: 'row', padding: space.s, paddingBottom: 0},
  siren: {flex: 1, alignItems: 'center', marginRight: TOUCH_TARGET},
  heading: {gap: space.xs},
  map: {flexGrow: 1, minHeight: 170},
  buttons: {
    gap: space.s,
    paddingHorizontal: space.l,
    paddingTop: space.xs,
    paddingBottom: space.m,
  },
  acknowledged: {paddingVertical: space.m},
});

export default Sos;
