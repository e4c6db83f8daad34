import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../assets/theme';
import AlertRow from '../../components/AlertRow';
import Button from '../../components/Button';
import Empty from '../../components/Empty';
import IconButton from '../../components/IconButton';
import LinkBanner from '../../components/LinkBanner';
import List from '../../components/List';
import NotLoaded from '../../components/NotLoaded';
import Screen from '../../components/Screen';
import Scroller, {contentMargins} from '../../components/Scroller';
import {useServices} from '../../contexts/ServicesContext';
import type {ScreenProps} from '../../routes';
import {useAppSelector} from '../../store/hooks';
import {selectTrackerIds} from '../../store/trackers';
import DeliveryBanner from './DeliveryBanner';
import TrackerRow from './TrackerRow';
import TrackersMap from './TrackersMap';

const LiveMap = ({navigation, route}: ScreenProps<'Map'>) => {
  const {t} = useTranslation();
  const {refresh} = useServices();
  const ids = useAppSelector(selectTrackerIds);
  const isLoaded = useAppSelector(({trackers}) => trackers.isLoaded);
  const failure = useAppSelector(({trackers}) => trackers.failure);
  const alert = useAppSelector(
    ({alerts}) => alerts.entities[route.params?.alertId ?? ''],
  );

  const open = useCallback(
    (trackerId: string) => navigation.navigate('TrackerDetail', {trackerId}),
    [navigation],
  );
  const add = () => navigation.navigate('AddTracker');
  const join = () => navigation.navigate('JoinTracker');
  const closeAlert = () => navigation.setParams({alertId: undefined});

  return (
    <Screen
      tab="Map"
      title={t('trackers.title')}
      actions={
        ids.length > 0 && (
          <>
            <IconButton
              icon="account-multiple-plus"
              label={t('settings.join')}
              onPress={join}
            />
            <IconButton
              icon="plus-circle"
              size={30}
              label={t('trackers.add')}
              onPress={add}
            />
          </>
        )
      }>
      <LinkBanner />
      <DeliveryBanner />
      {ids.length === 0 ? (
        <Scroller onPull={refresh.trackers}>
          {isLoaded ? (
            <Empty
              icon="map-marker-plus-outline"
              title={t('trackers.empty')}
              body={t('trackers.emptyBody')}>
              <Button icon="plus" label={t('trackers.add')} onPress={add} />
              <Button
                look="outlined"
                label={t('settings.join')}
                onPress={join}
              />
            </Empty>
          ) : (
            <NotLoaded error={failure} onRetry={refresh.everything} />
          )}
        </Scroller>
      ) : (
        <>
          <TrackersMap alert={alert} onOpen={open} onShowAll={closeAlert} />
          {alert ? (
            <View style={[contentMargins, styles.rows, styles.hugging]}>
              <AlertRow
                alert={alert}
                note={alert.lat === null && t('inbox.noPosition')}
                action={
                  <IconButton
                    icon="close"
                    label={t('trackers.closeAlert')}
                    onPress={closeAlert}
                  />
                }
              />
            </View>
          ) : (
            <List
              items={ids}
              keyOf={id => id}
              renderRow={id => <TrackerRow id={id} onOpen={open} />}
              onPull={refresh.trackers}
              style={[styles.hugging, styles.list]}
              contentContainerStyle={styles.rows}
            />
          )}
        </>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  hugging: {flexGrow: 0},
  list: {maxHeight: '40%'},
  rows: {paddingTop: space.m, paddingBottom: space.m},
});

export default LiveMap;
