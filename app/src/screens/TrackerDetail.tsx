import {trackerStatus} from '@child-gps-tracker/core';
import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {trackerApi} from '../api/trackers';
import {colors} from '../assets/theme';
import AppText from '../components/AppText';
import Banner from '../components/Banner';
import Card from '../components/Card';
import Fact from '../components/Fact';
import LinkBanner from '../components/LinkBanner';
import LinkRow from '../components/LinkRow';
import MapView from '../components/map/MapView';
import {
  around,
  geofenceCircles,
  positionOf,
  trackerMarkers,
} from '../components/map/scene';
import Screen from '../components/Screen';
import Scroller from '../components/Scroller';
import {useAddress} from '../components/useAddress';
import {withTracker, type WithTracker} from '../components/withTracker';
import {useConfirm} from '../contexts/ConfirmContext';
import {useServices} from '../contexts/ServicesContext';
import type {ScreenProps} from '../routes';
import {selectIsConnected} from '../store/connection';
import {useAppSelector, useUnits} from '../store/hooks';
import {useNow} from '../tasks/clock';
import {
  coordinatesText,
  distanceText,
  line,
  percentText,
  speedText,
} from '../wording/measures';
import {ageText, momentText} from '../wording/time';
import {trackerSummary} from '../wording/tracker';

const STATUS_COLORS = {
  online: colors.good,
  offline: colors.dangerText,
  never_reported: colors.text,
};

const TrackerDetail = ({
  tracker,
  navigation,
}: WithTracker<ScreenProps<'TrackerDetail'>>) => {
  const {t} = useTranslation();
  const {refresh} = useServices();
  const confirm = useConfirm();
  const now = useNow(useIsFocused());
  const units = useUnits();
  const isConnected = useAppSelector(selectIsConnected);
  const address = useAddress(tracker.lastLat, tracker.lastLng);
  const [removeTracker] = trackerApi.useRemoveTrackerMutation();

  const {
    id: trackerId,
    childName,
    lastFixAt,
    lastSpeedKmh,
    lastBattery,
    lastAccuracyM,
    clockFault,
  } = tracker;
  const isOwner = tracker.role === 'owner';
  const position = positionOf(tracker);
  const status = trackerStatus(lastFixAt, now);
  const open =
    (
      screen:
        'Geofences' | 'History' | 'AlertSettings' | 'Sharing' | 'EditTracker',
    ) =>
    () =>
      navigation.navigate(screen, {trackerId});
  const remove = () =>
    confirm({
      title: t('detail.removeTitle', {name: childName}),
      body: t('detail.removeBody'),
      confirm: t('detail.remove'),
      onConfirm: async () =>
        (await removeTracker(trackerId)).error ?? navigation.popToTop(),
    });

  return (
    <Screen title={childName}>
      <LinkBanner />
      <Scroller onPull={refresh.trackers}>
        {clockFault && (
          <Banner
            icon="clock-alert-outline"
            title={t('detail.clockWrong')}
            body={t(`detail.clock.${clockFault}`)}
          />
        )}
        {position && (
          <MapView
            style={styles.map}
            markers={trackerMarkers([tracker], now)}
            circles={geofenceCircles(tracker.geofences, now)}
            focus={{key: trackerId, circles: [around(position)]}}
          />
        )}
        <Card>
          <AppText look="strong">
            {position
              ? trackerSummary(tracker, now, isConnected)
              : t('detail.waiting')}
          </AppText>
          {!position && <AppText>{t('detail.waitingBody')}</AppText>}
          <Fact
            label={t('detail.status')}
            value={
              isConnected
                ? t(`trackers.status.${status}`)
                : t('detail.noConnection')
            }
            color={isConnected ? STATUS_COLORS[status] : undefined}
          />
          <Fact label={t('detail.address')} value={address} />
          <Fact
            label={t('detail.position')}
            value={
              position &&
              line(
                coordinatesText(position),
                lastAccuracyM !== null &&
                  t('detail.accuracy', {distance: distanceText(lastAccuracyM)}),
              )
            }
          />
          <Fact
            label={t('detail.speed')}
            value={
              position &&
              (lastSpeedKmh === null
                ? t('common.unknown')
                : speedText(lastSpeedKmh, units))
            }
          />
          <Fact
            label={t('detail.battery')}
            value={
              lastBattery === null
                ? t('common.unknown')
                : percentText(lastBattery)
            }
          />
          <Fact
            label={t('detail.updated')}
            value={
              lastFixAt &&
              line(momentText(lastFixAt, now), ageText(lastFixAt, now))
            }
          />
          <Fact
            label={t('detail.deviceId')}
            value={
              isOwner
                ? tracker.deviceId
                : t('detail.deviceIdEnd', {digits: tracker.deviceId})
            }
          />
          <Fact
            label={t('detail.sharedBy')}
            value={!isOwner && tracker.ownerName}
          />
        </Card>
        <LinkRow
          icon="map-marker-radius"
          title={t('detail.geofences')}
          onPress={open('Geofences')}
        />
        <LinkRow
          icon="history"
          title={t('detail.history')}
          onPress={open('History')}
        />
        <LinkRow
          icon="bell-cog"
          title={t('detail.alerts')}
          onPress={open('AlertSettings')}
        />
        {isOwner && (
          <>
            <LinkRow
              icon="account-multiple"
              title={t('detail.sharing')}
              onPress={open('Sharing')}
            />
            <LinkRow
              icon="pencil"
              title={t('detail.edit')}
              onPress={open('EditTracker')}
            />
            <LinkRow
              isDanger
              icon="trash-can-outline"
              title={t('detail.remove')}
              onPress={remove}
            />
          </>
        )}
      </Scroller>
    </Screen>
  );
};

const styles = StyleSheet.create({
  map: {height: 180},
});

export default withTracker(TrackerDetail);
