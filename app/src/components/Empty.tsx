import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../assets/theme';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';

type Props = PropsWithChildren<{icon: IconName; title: string; body?: string}>;

/** Says why there is nothing to show, and what to do next. */
const Empty = ({icon, title, body, children}: Props) => (
  <View style={styles.box}>
    <Icon name={icon} size={48} />
    <AppText look="strong" centred style={styles.title}>
      {title}
    </AppText>
    {body ? <AppText centred>{body}</AppText> : null}
    {children ? <View style={styles.actions}>{children}</View> : null}
  </View>
);

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    padding: space.s,
  },
  title: {fontSize: 18},
  actions: {alignSelf: 'stretch', gap: space.s, marginTop: space.s},
});

export default Empty;
