import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../contexts/ConfirmContext';

/** Asks before unsaved changes are lost. Gives the way to go back once they are saved. */
export function useLeaveGuard(hasChanges: boolean): () => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [isDone, setIsDone] = useState(false);

  usePreventRemove(hasChanges && !isDone, ({data}) =>
    confirm({
      title: t('common.discardTitle'),
      body: t('common.discardBody'),
      confirm: t('common.discard'),
      cancel: t('common.keepEditing'),
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );

  // After a render, so that the guard is down by then.
  useEffect(() => {
    if (isDone) {
      navigation.goBack();
    }
  }, [isDone, navigation]);

  return () => setIsDone(true);
}
