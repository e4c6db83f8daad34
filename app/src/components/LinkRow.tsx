import {colors} from '../assets/theme';
import Icon, {type IconName} from './Icon';
import Row from './Row';

type Props = {
  icon: IconName;
  title: string;
  onPress: () => void;
  isDanger?: boolean;
};

/** An icon row that leads somewhere. */
const LinkRow = ({isDanger, ...rest}: Props) => (
  <Row
    color={isDanger ? colors.dangerText : undefined}
    trailing={<Icon name="chevron-right" color={colors.muted} />}
    {...rest}
  />
);

export default LinkRow;
