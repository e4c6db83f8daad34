import {AccountDeletionSchema} from '@child-gps-tracker/core';
import {useTranslation} from 'react-i18next';
import {accountApi} from '../../api/account';
import AppText from '../../components/AppText';
import FormScreen from '../../components/forms/FormScreen';
import PasswordField from '../../components/forms/PasswordField';
import {useForm} from '../../components/forms/useForm';
import {signedOut} from '../../store/actions';
import {useAppDispatch} from '../../store/hooks';

const DeleteAccount = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [deleteAccount] = accountApi.useDeleteAccountMutation();
  const form = useForm({
    initialValues: {password: ''},
    schema: AccountDeletionSchema,
    async submit(confirmation) {
      await deleteAccount(confirmation).unwrap();
      dispatch(signedOut({byServer: false}));
    },
  });

  return (
    <FormScreen
      isDanger
      title={t('settings.deleteAccount')}
      form={form}
      submitLabel={t('account.deleteForGood')}>
      <AppText>{t('account.deleteWarning')}</AppText>
      <PasswordField {...form.field('password', t('welcome.password'))} />
    </FormScreen>
  );
};

export default DeleteAccount;
