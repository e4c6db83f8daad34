import type {PropsWithChildren, ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {colors, space} from '../assets/theme';
import Gradient from './Gradient';
import Header from './Header';
import SosBanner from './SosBanner';
import TabBar, {type Tab} from './TabBar';

type Props = PropsWithChildren<{
  title?: string;
  actions?: ReactNode;
  /** A tab's screen has the bottom bar; any other has a back arrow. */
  tab?: Tab;
  /** Stays in view, above the keyboard too. */
  footer?: ReactNode;
}>;

const Screen = ({title, actions, tab, footer, children}: Props) => (
  <View style={styles.ground}>
    <Gradient />
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <SafeAreaView style={styles.fill}>
        {title !== undefined && (
          <Header title={title} actions={actions} hasBack={!tab} />
        )}
        {/* The Inbox pins its own. */}
        {tab !== 'Alerts' && <SosBanner />}
        <View style={styles.fill}>{children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
        {tab && <TabBar current={tab} />}
      </SafeAreaView>
    </KeyboardAvoidingView>
  </View>
);

const styles = StyleSheet.create({
  ground: {flex: 1, backgroundColor: colors.gradientStart},
  fill: {flex: 1},
  footer: {
    gap: space.s,
    paddingHorizontal: space.l,
    paddingTop: space.s,
    paddingBottom: space.m,
  },
});

export default Screen;
