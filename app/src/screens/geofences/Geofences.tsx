import {MAX_GEOFENCES} from '@child-gps-tracker/core';
import {useTranslation} from 'react-i18next';
import Allowance from '../../components/Allowance';
import Button from '../../components/Button';
import Empty from '../../components/Empty';
import LinkBanner from '../../components/LinkBanner';
import Screen from '../../components/Screen';
import Scroller from '../../components/Scroller';
import {withTracker, type WithTracker} from '../../components/withTracker';
import {useServices} from '../../contexts/ServicesContext';
import type {ScreenProps} from '../../routes';
import GeofenceRow from './GeofenceRow';

const Geofences = ({
  tracker,
  navigation,
}: WithTracker<ScreenProps<'Geofences'>>) => {
  const {t} = useTranslation();
  const {refresh} = useServices();
  const {id: trackerId, childName: name, geofences} = tracker;
  const isOwner = tracker.role === 'owner';
  const isFull = geofences.length >= MAX_GEOFENCES;
  const open = (geofenceId?: string) =>
    navigation.navigate('GeofenceEditor', {trackerId, geofenceId});

  return (
    <Screen
      title={t('geofences.title', {name})}
      footer={
        isOwner && (
          <>
            {geofences.length > 0 && (
              <Allowance
                of="geofences"
                used={geofences.length}
                max={MAX_GEOFENCES}
              />
            )}
            <Button
              icon="plus"
              label={t('geofences.add')}
              disabled={isFull}
              onPress={() => open()}
            />
          </>
        )
      }>
      <LinkBanner />
      <Scroller onPull={refresh.trackers}>
        {geofences.length === 0 && (
          <Empty
            icon="map-marker-radius-outline"
            title={t('geofences.empty')}
            body={t(
              isOwner ? 'geofences.emptyBody' : 'geofences.emptyViewerBody',
              {name},
            )}
          />
        )}
        {geofences.map(geofence => (
          <GeofenceRow
            key={geofence.id}
            geofence={geofence}
            isOwner={isOwner}
            onPress={() => open(geofence.id)}
          />
        ))}
      </Scroller>
    </Screen>
  );
};

export default withTracker(Geofences);
