import {AccountChangeSchema} from '@child-gps-tracker/core';
import {useTranslation} from 'react-i18next';
import {accountApi} from '../../api/account';
import AppText from '../../components/AppText';
import FormScreen from '../../components/forms/FormScreen';
import PasswordField from '../../components/forms/PasswordField';
import {useForm} from '../../components/forms/useForm';
import {showDone} from '../../components/toasts';
import type {ScreenProps} from '../../routes';

const ChangePassword = ({navigation}: ScreenProps<'ChangePassword'>) => {
  const {t} = useTranslation();
  const [changeAccount] = accountApi.useChangeAccountMutation();
  const form = useForm({
    initialValues: {currentPassword: '', password: ''},
    schema: AccountChangeSchema,
    async submit(change) {
      await changeAccount(change).unwrap();
      showDone(t('account.passwordChanged'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={t('settings.changePassword')} form={form}>
      <PasswordField
        {...form.field('currentPassword', t('account.currentPassword'))}
      />
      <PasswordField
        {...form.field('password', t('account.newPassword'))}
        isNew
        onSubmitEditing={form.submit}
      />
      <AppText>{t('account.passwordNote')}</AppText>
    </FormScreen>
  );
};

export default ChangePassword;
