import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner';
import {useServices} from '../../contexts/ServicesContext';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {onlyWhileOpenRead} from '../../store/session';
import {keepAlive} from '../../tasks/keepAlive';

/** The gravest reason, if any, why an alert might not ring on this device. */
const DeliveryBanner = () => {
  const {t} = useTranslation();
  const {push} = useServices();
  const dispatch = useAppDispatch();
  const {permission, isSosMuted, isBatteryRestricted, hasServiceFailed} =
    useAppSelector(({connection}) => connection);
  const knowsOnlyWhileOpen = useAppSelector(
    ({session}) => session.knowsOnlyWhileOpen,
  );
  const {openSettings, openBatterySettings} = push.notifier;
  const turnOn = permission === 'unasked' ? push.register : openSettings;

  const say = (
    what: 'denied' | 'sosMuted' | 'battery' | 'onlyOpen',
    label: string,
    onPress: (() => unknown) | null,
  ) => (
    <Banner
      isPinned
      icon="bell-alert-outline"
      title={t(`banner.${what}`)}
      body={t(`banner.${what}Body`)}
      action={onPress !== null && {label, onPress}}
    />
  );

  if (permission !== null && permission !== 'granted') {
    return say('denied', t('banner.turnOn'), turnOn);
  }
  if (isSosMuted) {
    return say('sosMuted', t('banner.turnOn'), openSettings);
  }
  if (hasServiceFailed) {
    return say('onlyOpen', '', null);
  }
  if (isBatteryRestricted) {
    return say('battery', t('banner.exempt'), openBatterySettings);
  }
  return keepAlive.isAvailable() || knowsOnlyWhileOpen
    ? null
    : say('onlyOpen', t('banner.gotIt'), () => dispatch(onlyWhileOpenRead()));
};

export default DeliveryBanner;
