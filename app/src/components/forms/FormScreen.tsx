import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../Button';
import Screen from '../Screen';
import Scroller from '../Scroller';

type Props = PropsWithChildren<{
  title: string;
  form: {isSubmitting: boolean; submit: () => void};
  submitLabel?: string;
  isDanger?: boolean;
}>;

/** Fields that scroll, above a button that stays in reach. */
const FormScreen = ({title, form, submitLabel, isDanger, children}: Props) => {
  const {t} = useTranslation();
  return (
    <Screen
      title={title}
      footer={
        <Button
          look={isDanger ? 'danger' : 'main'}
          label={submitLabel ?? t('common.save')}
          busy={form.isSubmitting}
          onPress={form.submit}
        />
      }>
      <Scroller>{children}</Scroller>
    </Screen>
  );
};

export default FormScreen;
