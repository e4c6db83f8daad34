import type {Tracker} from '@child-gps-tracker/core';
import type {ComponentType} from 'react';
import {useTranslation} from 'react-i18next';
import type {Navigation} from '../routes';
import {useTracker} from '../store/hooks';
import Button from './Button';
import Empty from './Empty';
import Screen from './Screen';
import Scroller from './Scroller';

export type WithTracker<Props> = Props & {tracker: Tracker};

/** Hands a screen its tracker, or says that it is gone: it can be removed at any moment. */
export const withTracker =
  <
    Props extends {
      route: {params: {trackerId: string}};
      navigation: Pick<Navigation, 'popToTop'>;
    },
  >(
    Inner: ComponentType<WithTracker<Props>>,
  ) =>
  (props: Props) => {
    const {t} = useTranslation();
    const tracker = useTracker(props.route.params.trackerId);
    return tracker ? (
      <Inner {...props} tracker={tracker} />
    ) : (
      <Screen>
        <Scroller>
          <Empty
            icon="map-marker-off"
            title={t('trackers.gone')}
            body={t('trackers.goneBody')}>
            <Button
              label={t('trackers.toMap')}
              onPress={() => props.navigation.popToTop()}
            />
          </Empty>
        </Scroller>
      </Screen>
    );
  };
