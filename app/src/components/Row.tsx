import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors, radius, shadow, space} from '../assets/theme';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import Tappable from './Tappable';

type Props = PropsWithChildren<{
  title: string;
  detail?: string | null;
  icon?: IconName;
  /** In place of an icon. */
  leading?: ReactNode;
  /** Part of what is tapped. */
  trailing?: ReactNode;
  /** A control of its own, beside what is tapped. */
  action?: ReactNode;
  /** For the icon and all the text. */
  color?: string;
  onPress?: () => void;
  expanded?: boolean;
  style?: StyleProp<ViewStyle>;
}>;

/** A card in a list: an icon, a bold line, and lines beneath. */
const Row = ({
  title,
  detail,
  icon,
  leading,
  trailing,
  action,
  color,
  onPress,
  expanded,
  style,
  children,
}: Props) => {
  const Body = onPress ? Tappable : View;
  return (
    <View style={[styles.card, style]}>
      <Body
        style={styles.body}
        {...(onPress && {onPress, 'aria-expanded': expanded})}>
        {icon ? <Icon name={icon} color={color} /> : leading}
        <View style={styles.lines}>
          <AppText look="strong" color={color} selectable={!onPress}>
            {title}
          </AppText>
          {detail ? (
            <AppText color={color} style={styles.detail}>
              {detail}
            </AppText>
          ) : null}
          {children}
        </View>
        {trailing}
      </Body>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.card,
    ...shadow,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: 52,
    paddingHorizontal: space.m,
    paddingVertical: space.s + 2,
  },
  lines: {flex: 1, gap: 2},
  detail: {fontSize: 14},
  action: {flexDirection: 'row', alignItems: 'center', paddingRight: space.s},
});

export default Row;
