import {MAX_WINDOWS, type WindowTimes} from '@child-gps-tracker/core';
import {useTranslation} from 'react-i18next';
import Allowance from '../../components/Allowance';
import Button from '../../components/Button';
import Choice from '../../components/forms/Choice';
import TwoWaySwitch from '../../components/forms/TwoWaySwitch';
import type {Form} from '../../components/forms/useForm';
import {useAppSelector} from '../../store/hooks';
import {phoneZone} from '../../wording/schedule';
import {newWindow, type Draft} from './draft';
import WeekStrip from './WeekStrip';
import WindowCard from './WindowCard';

const ScheduleFields = ({
  form,
  childName,
}: {
  form: Form<Draft>;
  childName: string;
}) => {
  const {t} = useTranslation();
  const knownZones = useAppSelector(({session}) => session.config?.timeZones);
  const {alwaysOn, windows} = form.values;
  // An edit keeps the zone that was saved, wherever the phone is now.
  const zone = windows[0]?.timeZone ?? phoneZone();
  const zones = [...new Set([phoneZone(), zone, ...(knownZones ?? [])])];
  const isFull = windows.length >= MAX_WINDOWS;
  const setWindows = (changed: WindowTimes[]) =>
    form.change({windows: changed});

  return (
    <>
      <TwoWaySwitch
        options={[
          {value: true, label: t('schedule.always')},
          {value: false, label: t('schedule.scheduled')},
        ]}
        value={alwaysOn}
        onChange={isAlways =>
          form.change({
            alwaysOn: isAlways,
            windows:
              isAlways || windows.length > 0 ? windows : [newWindow(zone)],
          })
        }
      />
      {!alwaysOn && (
        <>
          <WeekStrip windows={windows} />
          {windows.map((window, i) => (
            <WindowCard
              key={i}
              number={i + 1}
              window={window}
              childName={childName}
              problemOf={(field, label) =>
                form.problemOf(`windows.${i}.${field}`, label)
              }
              onChange={changed =>
                setWindows(
                  windows.map(each => (each === window ? changed : each)),
                )
              }
              onRemove={
                windows.length > 1
                  ? () => setWindows(windows.filter(each => each !== window))
                  : undefined
              }
            />
          ))}
          <Button
            look="outlined"
            icon="plus"
            label={t('schedule.addWindow')}
            disabled={isFull}
            onPress={() => setWindows([...windows, newWindow(zone)])}
          />
          <Allowance of="schedule" used={windows.length} max={MAX_WINDOWS} />
          <Choice
            label={t('schedule.zone')}
            options={zones.map(value => ({
              value,
              label: value.replace(/_/g, ' '),
            }))}
            value={zone}
            onChange={timeZone =>
              setWindows(windows.map(each => ({...each, timeZone})))
            }
          />
        </>
      )}
    </>
  );
};

export default ScheduleFields;
