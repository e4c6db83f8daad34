import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Navigation} from '../routes';
import {selectPinned} from '../store/alerts';
import {useAppSelector} from '../store/hooks';
import {useTicking} from '../tasks/clock';
import {ageText} from '../wording/time';
import Banner from './Banner';

/** Stays until every SOS has been acknowledged. It names each child, and opens the newest. */
const SosBanner = () => {
  const {t} = useTranslation();
  const navigation = useNavigation<Navigation>();
  const pinned = useAppSelector(selectPinned);
  const [newest] = pinned;
  const age = useTicking(now =>
    newest ? ageText(newest.occurredAt, now) : '',
  );
  if (!newest) {
    return null;
  }
  const name = [...new Set(pinned.map(({childName}) => childName))].join(', ');
  const open = () =>
    navigation.navigate('Sos', {
      trackerId: newest.trackerId,
      alertId: newest.id,
    });
  return (
    <Banner
      isUrgent
      isPinned
      icon="alarm-light"
      title={t('alert.sos', {name})}
      body={age}
      action={{label: t('sos.open'), onPress: open}}
    />
  );
};

export default SosBanner;
