import {
  isStale,
  MINUTE_MS,
  type Alert,
  type Tracker,
} from '@child-gps-tracker/core';
import {useTranslation} from 'react-i18next';
import {colors} from '../../assets/theme';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import {positionOf} from '../../components/map/scene';
import {useAddress} from '../../components/useAddress';
import {useUnits} from '../../store/hooks';
import {
  coordinatesText,
  line,
  percentText,
  speedText,
} from '../../wording/measures';
import {ageText, momentText} from '../../wording/time';

type Props = {tracker?: Tracker; alert: Alert; now: number};

/** Where the child is, how old that news is, and where the button was pressed. */
const SosFacts = ({tracker, alert, now}: Props) => {
  const {t} = useTranslation();
  const units = useUnits();
  const address = useAddress(tracker?.lastLat, tracker?.lastLng);
  const pressedAddress = useAddress(alert.lat, alert.lng);
  const position = tracker && positionOf(tracker);
  const {lat, lng, positionAt, occurredAt} = alert;
  const pressedPlace =
    lat === null || lng === null
      ? null
      : (pressedAddress ?? coordinatesText({lat, lng}));
  const hadNoFix =
    positionAt !== null &&
    Date.parse(occurredAt) - Date.parse(positionAt) > MINUTE_MS;

  return (
    <Card>
      {position && tracker.lastFixAt ? (
        <>
          <AppText look="strong" selectable>
            {address ?? coordinatesText(position)}
          </AppText>
          <AppText
            color={
              isStale(tracker.lastFixAt, now) ? colors.dangerText : undefined
            }>
            {line(
              t('sos.positionAge', {age: ageText(tracker.lastFixAt, now)}),
              tracker.lastSpeedKmh !== null &&
                speedText(tracker.lastSpeedKmh, units),
              tracker.lastBattery !== null &&
                t('trackers.battery', {
                  level: percentText(tracker.lastBattery),
                }),
            )}
          </AppText>
          {address && (
            <AppText look="small" selectable>
              {coordinatesText(position)}
            </AppText>
          )}
        </>
      ) : (
        !pressedPlace && <AppText look="strong">{t('sos.noPosition')}</AppText>
      )}
      {pressedPlace && (
        <AppText selectable>
          {hadNoFix
            ? t('sos.lastKnown', {
                place: pressedPlace,
                time: momentText(positionAt, now),
              })
            : t('sos.pressedAt', {place: pressedPlace})}
        </AppText>
      )}
    </Card>
  );
};

export default SosFacts;
