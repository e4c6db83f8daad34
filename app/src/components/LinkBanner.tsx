import {useTranslation} from 'react-i18next';
import {selectLink} from '../store/connection';
import {useAppSelector} from '../store/hooks';
import Banner from './Banner';

const ICONS = {
  offline: 'wifi-off',
  unreachable: 'server-off',
  polling: 'sync-alert',
} as const;

/** Says so when what is on screen is not being kept up to date, and whose fault that is. */
const LinkBanner = () => {
  const {t} = useTranslation();
  const link = useAppSelector(selectLink);
  return link === 'live' || link === 'connecting' ? null : (
    <Banner
      isPinned
      icon={ICONS[link]}
      title={t(`banner.${link}`)}
      body={t(`banner.${link}Body`)}
    />
  );
};

export default LinkBanner;
