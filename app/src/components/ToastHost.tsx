import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';
import {colors, radius, shadow, space} from '../assets/theme';
import AppText from './AppText';
import Icon from './Icon';

// The library's own toasts cut their text off after one line.
const toast = ({type, text1, isVisible}: ToastConfigParams<unknown>) =>
  isVisible && (
    <View role="alert" style={styles.toast}>
      <Icon
        name={type === 'error' ? 'alert-circle' : 'check-circle'}
        color={type === 'error' ? colors.amber : colors.white}
      />
      <AppText color={colors.white} style={styles.text}>
        {text1}
      </AppText>
    </View>
  );

const CONFIG = {error: toast, success: toast};

/** Below the header, so that a toast never covers the way back. */
const ToastHost = () => (
  <Toast config={CONFIG} topOffset={useSafeAreaInsets().top + 56} />
);

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    width: '92%',
    padding: space.m,
    borderRadius: radius.card,
    backgroundColor: colors.text,
    ...shadow,
  },
  text: {flex: 1},
});

export default ToastHost;
