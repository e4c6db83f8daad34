import {MINUTES_PER_DAY, RETENTION_DAYS} from '@child-gps-tracker/core';
import {skipToken} from '@reduxjs/toolkit/query';
import {addDays, endOfDay, startOfDay} from 'date-fns';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {trackerApi, type RoutePoint} from '../../api/trackers';
import {space} from '../../assets/theme';
import Empty from '../../components/Empty';
import DateTimeInput from '../../components/forms/DateTimeInput';
import MinuteField from '../../components/forms/MinuteField';
import Problem from '../../components/forms/Problem';
import Wrap from '../../components/forms/Wrap';
import IconButton from '../../components/IconButton';
import NotLoaded from '../../components/NotLoaded';
import Screen from '../../components/Screen';
import Scroller from '../../components/Scroller';
import {withTracker, type WithTracker} from '../../components/withTracker';
import type {ScreenProps} from '../../routes';
import {now} from '../../tasks/clock';
import {rangeOf} from './route';
import RouteReplay from './RouteReplay';

const NO_POINTS: RoutePoint[] = [];

const History = ({tracker}: WithTracker<ScreenProps<'History'>>) => {
  const {t} = useTranslation();
  const today = startOfDay(now());
  const earliest = addDays(today, -RETENTION_DAYS);
  const [day, setDay] = useState(today);
  const [fromMinute, setFromMinute] = useState(0);
  const [toMinute, setToMinute] = useState(MINUTES_PER_DAY - 1);
  const isRange = fromMinute <= toMinute;
  const {
    currentData: points,
    error,
    isFetching,
    refetch,
  } = trackerApi.useRouteQuery(
    isRange
      ? {id: tracker.id, ...rangeOf(day, fromMinute, toMinute)}
      : skipToken,
  );

  return (
    <Screen title={t('history.title', {name: tracker.childName})}>
      <Scroller onPull={isRange ? refetch : undefined}>
        <View style={styles.days}>
          <IconButton
            icon="chevron-left"
            size={30}
            label={t('history.previousDay')}
            disabled={day <= earliest}
            onPress={() => setDay(addDays(day, -1))}
          />
          <View style={styles.day}>
            <DateTimeInput
              label={t('time.date')}
              mode="date"
              value={day}
              minimumDate={earliest}
              maximumDate={endOfDay(today)}
              onChange={date => setDay(startOfDay(date))}
            />
          </View>
          <IconButton
            icon="chevron-right"
            size={30}
            label={t('history.nextDay')}
            disabled={day >= today}
            onPress={() => setDay(addDays(day, 1))}
          />
        </View>
        <Wrap>
          <MinuteField
            label={t('time.from')}
            minute={fromMinute}
            onChange={setFromMinute}
          />
          <MinuteField
            label={t('time.to')}
            minute={toMinute}
            onChange={setToMinute}
          />
        </Wrap>
        <Problem text={!isRange && t('history.badRange')} />
        {isRange && !points && (
          <NotLoaded error={!isFetching && error} onRetry={refetch} />
        )}
        {points?.length === 0 && (
          <Empty
            icon="map-marker-path"
            title={t('history.empty')}
            body={t('history.emptyBody', {days: RETENTION_DAYS})}
          />
        )}
        <RouteReplay
          tracker={tracker}
          points={(isRange && points) || NO_POINTS}
        />
      </Scroller>
    </Screen>
  );
};

const styles = StyleSheet.create({
  days: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  day: {flex: 1},
});

export default withTracker(History);
