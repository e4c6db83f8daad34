import type {GeofencePreview, GeofenceSettings} from '@child-gps-tracker/core';
import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {geofenceApi} from '../../api/geofences';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import {useSettled} from '../../components/useSettled';
import {now} from '../../tasks/clock';
import {line} from '../../wording/measures';
import {clockText, dayText} from '../../wording/time';
import {DraftSchema, type Draft} from './draft';

const Found = ({
  positionCount,
  alertCount,
  ringCount,
  alerts,
}: GeofencePreview) => {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (alertCount === 0) {
    return (
      <AppText>
        {t(positionCount === 0 ? 'preview.noHistory' : 'preview.none')}
      </AppText>
    );
  }
  const quiet = alertCount - ringCount;
  return (
    <>
      <AppText>
        {t(alertCount === 1 ? 'preview.one' : 'preview.many', {
          alerts: alertCount,
        })}
        {quiet > 0 && ` ${t('preview.quiet', {quiet})}`}
      </AppText>
      <Button
        look="plain"
        label={t(isOpen ? 'preview.hide' : 'preview.show')}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen &&
        alerts.map(({type, occurredAt, rungAt}, i) => (
          <AppText key={i} look="small">
            {line(
              `${dayText(occurredAt, now())} ${clockText(occurredAt)}`,
              t(`preview.${type}`),
              rungAt === null && t('alert.quiet'),
            )}
          </AppText>
        ))}
      {isOpen && alerts.length < alertCount && (
        <AppText look="small">
          {t('preview.newest', {shown: alerts.length})}
        </AppText>
      )}
    </>
  );
};

/** What the draft would have raised in the last week, by the server's own rules. */
const Preview = ({trackerId, draft}: {trackerId: string; draft: Draft}) => {
  const {t} = useTranslation();
  // The name changes nothing, so typing it does not ask again.
  const read = v.safeParse(DraftSchema, {...draft, name: '-'});
  const wanted = read.success ? JSON.stringify(read.output) : '';
  const asked = useSettled(wanted, 400);
  const {currentData, isError} = geofenceApi.usePreviewQuery(
    asked
      ? {trackerId, settings: JSON.parse(asked) as GeofenceSettings}
      : skipToken,
  );
  if (!wanted) {
    return null;
  }
  if (currentData && asked === wanted) {
    return <Found {...currentData} />;
  }
  return (
    <AppText look="small">
      {t(isError && asked === wanted ? 'preview.failed' : 'preview.working')}
    </AppText>
  );
};

export default Preview;
