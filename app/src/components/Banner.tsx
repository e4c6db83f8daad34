import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../assets/theme';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import Tappable from './Tappable';

type Props = {
  icon: IconName;
  title: string;
  body?: string;
  action?: {label: string; onPress: () => unknown} | false;
  isUrgent?: boolean;
  /** Outside a scrolling area, where it needs margins of its own. */
  isPinned?: boolean;
};

const Banner = ({icon, title, body, action, isUrgent, isPinned}: Props) => {
  const color = isUrgent ? colors.white : colors.text;
  return (
    <View
      role="alert"
      style={[
        styles.banner,
        isUrgent && styles.urgent,
        isPinned && styles.pinned,
      ]}>
      <Icon name={icon} size={20} color={color} />
      <View style={styles.lines}>
        <AppText look="label" color={color} maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        {body ? (
          <AppText look="small" color={color} maxFontSizeMultiplier={1.4}>
            {body}
          </AppText>
        ) : null}
      </View>
      {action && (
        <Tappable style={styles.action} onPress={action.onPress}>
          <AppText
            look="strong"
            color={isUrgent ? colors.white : colors.navy}
            maxFontSizeMultiplier={1.4}>
            {action.label}
          </AppText>
        </Tappable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingLeft: space.m,
    paddingRight: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.notice,
  },
  urgent: {backgroundColor: colors.danger},
  pinned: {marginHorizontal: space.l, marginBottom: space.s},
  lines: {flex: 1, paddingVertical: 6},
  action: {paddingHorizontal: space.s},
});

export default Banner;
