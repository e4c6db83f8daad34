import {startOfDay, addDays} from 'date-fns';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import DateTimeField from '../../components/forms/DateTimeField';
import Problem from '../../components/forms/Problem';
import ToggleField from '../../components/forms/ToggleField';
import type {Form} from '../../components/forms/useForm';
import Wrap from '../../components/forms/Wrap';
import {now} from '../../tasks/clock';
import type {Draft} from './draft';

const OptionFields = ({form}: {form: Form<Draft>}) => {
  const {t} = useTranslation();
  const {ringEveryCrossing, pausedUntil} = form.values;
  const today = startOfDay(now());
  const pauseUntil = (date: Date | null) =>
    form.change({pausedUntil: date && date.getTime()});
  return (
    <Card>
      <ToggleField
        label={t('editor.ringEvery')}
        hint={t('editor.ringEveryHint')}
        value={ringEveryCrossing}
        onChange={value => form.change({ringEveryCrossing: value})}
      />
      <ToggleField
        label={t('editor.pause')}
        hint={t('editor.pauseHint')}
        value={pausedUntil !== null}
        onChange={isOn => pauseUntil(isOn ? addDays(today, 1) : null)}
      />
      {pausedUntil !== null && (
        <>
          <Wrap>
            <DateTimeField
              label={t('editor.pauseUntil')}
              mode="date"
              value={new Date(pausedUntil)}
              minimumDate={today}
              onChange={pauseUntil}
            />
            <DateTimeField
              label={t('time.time')}
              mode="time"
              value={new Date(pausedUntil)}
              onChange={pauseUntil}
            />
          </Wrap>
          <Problem text={pausedUntil <= now() && t('editor.pausePast')} />
        </>
      )}
    </Card>
  );
};

export default OptionFields;
