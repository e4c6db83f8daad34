import {isPinned, type Alert} from '@child-gps-tracker/core';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {alertApi} from '../../api/alerts';
import AlertRow from '../../components/AlertRow';
import Button from '../../components/Button';
import Empty from '../../components/Empty';
import LinkBanner from '../../components/LinkBanner';
import List from '../../components/List';
import NotLoaded from '../../components/NotLoaded';
import Screen from '../../components/Screen';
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
      <List
        items={entries}
        // By its oldest alert, so that a run stays open as it grows.
        keyOf={entry => (entry[entry.length - 1] ?? entry[0]).id}
        renderRow={item =>
          item.length > 1 ? (
            <FoldedRow run={item} onOpen={open} />
          ) : (
            <AlertRow alert={item[0]} onPress={() => open(item[0])} />
          )
        }
        onPull={refresh.inbox}
        onEndReached={() =>
          loadedTo !== null && !isFetching && !isError && loadOlder()
        }
        empty={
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
        footer={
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

export default Alerts;
