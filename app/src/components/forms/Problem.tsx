import {colors} from '../../assets/theme';
import AppText from '../AppText';

/** What is wrong with the field above it, if anything. */
const Problem = ({text}: {text?: string | false}) =>
  text ? (
    <AppText role="alert" look="label" color={colors.dangerText}>
      {text}
    </AppText>
  ) : null;

export default Problem;
