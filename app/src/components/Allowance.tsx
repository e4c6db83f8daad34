import {useTranslation} from 'react-i18next';
import AppText from './AppText';

type Props = {
  of: 'geofences' | 'schedule' | 'sharing';
  used: number;
  max: number;
};

/** Shows a limit before it is hit, and what to do once it is. */
const Allowance = ({of, used, max}: Props) => {
  const {t} = useTranslation();
  return (
    <AppText look="small" centred>
      {t(used >= max ? `${of}.full` : `${of}.count`, {used, max})}
    </AppText>
  );
};

export default Allowance;
