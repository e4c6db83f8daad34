import {useState} from 'react';
import {Platform, RefreshControl} from 'react-native';
import {colors} from '../assets/theme';

/** A list's `refreshControl`. Browsers have no such gesture. */
export const usePullToRefresh = (reload?: () => Promise<unknown>) => {
  const [isPulled, setIsPulled] = useState(false);
  if (!reload || Platform.OS === 'web') {
    return undefined;
  }
  const onPull = () => {
    setIsPulled(true);
    reload().finally(() => setIsPulled(false));
  };
  return (
    <RefreshControl
      refreshing={isPulled}
      onRefresh={onPull}
      colors={[colors.navy]}
    />
  );
};
