import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Empty from '../../components/Empty';
import Screen from '../../components/Screen';
import {withTracker, type WithTracker} from '../../components/withTracker';
import type {ScreenProps} from '../../routes';
import GeofenceForm from './GeofenceForm';
import GeofenceView from './GeofenceView';

const GeofenceEditor = ({
  tracker,
  route,
}: WithTracker<ScreenProps<'GeofenceEditor'>>) => {
  const {t} = useTranslation();
  const {geofenceId} = route.params;
  const geofence = tracker.geofences.find(({id}) => id === geofenceId);
  // The form keeps the copy it opened with, so that what was typed outlives a change made elsewhere.
  const [opened] = useState(geofence);

  if (tracker.role === 'owner' && (opened || !geofenceId)) {
    return <GeofenceForm tracker={tracker} geofence={opened} />;
  }
  return geofence ? (
    <GeofenceView tracker={tracker} geofence={geofence} />
  ) : (
    <Screen title={t('detail.geofences')}>
      <Empty icon="map-marker-off" title={t('editor.gone')} />
    </Screen>
  );
};

export default withTracker(GeofenceEditor);
