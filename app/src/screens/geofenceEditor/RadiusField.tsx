import {RADIUS_M} from '@child-gps-tracker/core';
import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner';
import SliderField, {stepsFrom} from '../../components/forms/SliderField';
import {distanceText} from '../../wording/measures';

const DRIFT_BELOW_M = 100;

/** Most geofences are small, so that end gets most of the slider. */
const STEPS = [
  ...stepsFrom(RADIUS_M.min, 290, 10),
  ...stepsFrom(300, 475, 25),
  ...stepsFrom(500, 950, 50),
  ...stepsFrom(1000, 1800, 200),
  ...stepsFrom(2000, RADIUS_M.max, 500),
];

const RadiusField = ({
  radiusM,
  onChange,
}: {
  radiusM: number;
  onChange: (radiusM: number) => void;
}) => {
  const {t} = useTranslation();
  return (
    <>
      <SliderField
        label={t('editor.radius')}
        steps={STEPS}
        value={radiusM}
        valueText={distanceText(radiusM)}
        onChange={onChange}
      />
      {radiusM < DRIFT_BELOW_M && (
        <Banner icon="information-outline" title={t('editor.drift')} />
      )}
    </>
  );
};

export default RadiusField;
