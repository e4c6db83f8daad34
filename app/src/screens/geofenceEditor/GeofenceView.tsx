import type {Geofence, Tracker} from '@child-gps-tracker/core';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Fact from '../../components/Fact';
import Screen from '../../components/Screen';
import Scroller from '../../components/Scroller';
import {now} from '../../tasks/clock';
import {directionsText, promiseText} from '../../wording/geofence';
import {distanceText} from '../../wording/measures';
import {scheduleLines} from '../../wording/schedule';
import {circleOf, draftOf} from './draft';
import EditorMap from './EditorMap';
import WeekStrip from './WeekStrip';

/** What a viewer gets in place of the form. */
const GeofenceView = ({
  tracker,
  geofence,
}: {
  tracker: Tracker;
  geofence: Geofence;
}) => {
  const {t} = useTranslation();
  const settings = draftOf(geofence, now());
  return (
    <Screen title={geofence.name}>
      <EditorMap
        tracker={tracker}
        geofenceId={geofence.id}
        circle={circleOf(settings)}
      />
      <Scroller>
        <Card>
          <AppText look="label">
            {promiseText(settings, tracker.childName)}
          </AppText>
          <Fact
            label={t('editor.radius')}
            value={distanceText(geofence.radiusM)}
          />
          <Fact label={t('detail.alerts')} value={directionsText(geofence)} />
          <Fact
            label={t('schedule.title')}
            value={scheduleLines(geofence).join('\n')}
          />
          {!geofence.alwaysOn && <WeekStrip windows={geofence.windows} />}
        </Card>
        <AppText look="small" centred>
          {t('editor.readOnly')}
        </AppText>
      </Scroller>
    </Screen>
  );
};

export default GeofenceView;
