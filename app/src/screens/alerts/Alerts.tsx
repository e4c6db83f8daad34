import {isPinned, type Alert} from '@child-gps-tracker/core';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {alertApi} from '../../api/alerts';
import {space} from '../../assets/theme';
import AlertRow from '../../components/AlertRow';
import Button from '../../components/Button';
import Empty from '../../components/Empty';
import LinkBanner from '../../components/LinkBanner';
import NotLoaded from '../../components/NotLoaded';
import Screen from '../../components/Screen';
import {listContent} from '../../components/Scroller';
import {usePullToRefresh} from '../../components/usePullToRefresh';
import {useServices} from '../../contexts/ServicesContext';
import type {ScreenProps} from '../../routes';
import {selectAlerts} from '../../store/alerts';
import {useAppSelector} from '../../store/hooks';
import FoldedRow from './FoldedRow';
import {foldAlerts} from './folding';

const Alerts = ({navigation}: ScreenProps<'Alerts'>) => {
  const {t} = useTranslation();
  const {refresh} = useServices();
  const all = useAppSelector(selectAlerts);
  const {isLoaded, failure, loadedTo} = useAppSelector(({alerts}) => alerts);
  const [loadPage, {isFetching, isError}] = alertApi.useLazyInboxPageQuery();
  const refreshControl = usePullToRefresh(refresh.inbox);
  const entries = useMemo(
    () =>
      foldAlerts(
        all.filter(
          alert => isPinned(alert) || alert.sequence >= (loadedTo ?? 0),
        ),
      ),
    [all, loadedTo],
  );

  const loadOlder = () =>
    loadPage({
      before: all.filter(({sequence}) => sequence >= (loadedTo ?? 0)).pop()?.id,
    });
  const open = (alert: Alert) =>
    isPinned(alert)
      ? navigation.navigate('Sos', {
          trackerId: alert.trackerId,
          alertId: alert.id,
        })
      : navigation.popTo('Map', {alertId: alert.id});

  return (
    <Screen tab="Alerts" title={t('inbox.title')}>
      <LinkBanner />
      <FlatList
        data={entries}
        // By its oldest alert, so that a run stays open as it grows.
        keyExtractor={entry => (entry[entry.length - 1] ?? entry[0]).id}
        renderItem={({item}) =>
          item.length > 1 ? (
            <FoldedRow run={item} onOpen={open} />
          ) : (
            <AlertRow alert={item[0]} onPress={() => open(item[0])} />
          )
        }
        initialNumToRender={14}
        contentContainerStyle={[listContent, styles.rows]}
        refreshControl={refreshControl}
        onEndReached={() =>
          loadedTo !== null && !isFetching && !isError && loadOlder()
        }
        ListEmptyComponent={
          isLoaded ? (
            <Empty
              icon="bell-outline"
              title={t('inbox.empty')}
              body={t('inbox.emptyBody')}
            />
          ) : (
            <NotLoaded error={failure} onRetry={refresh.inbox} />
          )
        }
        ListFooterComponent={
          loadedTo === null ? null : (
            <Button
              look="plain"
              label={t('inbox.older')}
              busy={isFetching}
              onPress={loadOlder}
            />
          )
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  rows: {gap: space.s},
});

export default Alerts;
