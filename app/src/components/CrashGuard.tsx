import {Component, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from '../assets/i18n';
import {colors, space} from '../assets/theme';
import Button from './Button';
import Empty from './Empty';

/**
 * On a phone, a screen that fails to draw would end the whole app, and its
 * alerts with it. React offers no way to catch that but a class.
 */
class CrashGuard extends Component<PropsWithChildren> {
  state = {hasCrashed: false};

  static getDerivedStateFromError() {
    return {hasCrashed: true};
  }

  render() {
    return this.state.hasCrashed ? (
      <View style={styles.screen}>
        <Empty icon="alert-circle-outline" title={t('common.crashed')}>
          <Button
            label={t('common.retry')}
            onPress={() => this.setState({hasCrashed: false})}
          />
        </Empty>
      </View>
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({
  screen: {flex: 1, padding: space.l, backgroundColor: colors.card},
});

export default CrashGuard;
