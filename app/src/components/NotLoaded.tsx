import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {asFailure} from '../api/failure';
import {colors, space} from '../assets/theme';
import {failureText} from '../wording/failure';
import Button from './Button';
import Empty from './Empty';

type Props = {error?: unknown; onRetry: () => unknown};

/** Stands in for data that is still loading, or that failed to. */
const NotLoaded = ({error, onRetry}: Props) => {
  const {t} = useTranslation();
  return error ? (
    <Empty icon="cloud-alert" title={failureText(asFailure(error))}>
      <Button look="outlined" label={t('common.retry')} onPress={onRetry} />
    </Empty>
  ) : (
    <ActivityIndicator
      size="large"
      color={colors.navy}
      aria-label={t('common.loading')}
      style={styles.spinner}
    />
  );
};

const styles = StyleSheet.create({
  spinner: {flexGrow: 1, padding: space.xl},
});

export default NotLoaded;
