import {AccountChangeSchema} from '@child-gps-tracker/core';
import {useTranslation} from 'react-i18next';
import {accountApi} from '../../api/account';
import FormScreen from '../../components/forms/FormScreen';
import TextField from '../../components/forms/TextField';
import {useForm} from '../../components/forms/useForm';
import {useLeaveGuard} from '../../components/forms/useLeaveGuard';
import {useAppSelector} from '../../store/hooks';

const ChangeName = () => {
  const {t} = useTranslation();
  const displayName = useAppSelector(
    ({session}) => session.user?.displayName ?? '',
  );
  const [changeAccount] = accountApi.useChangeAccountMutation();
  const form = useForm({
    initialValues: {displayName},
    schema: AccountChangeSchema,
    submit: (change): Promise<void> =>
      changeAccount(change).unwrap().then(leave),
  });
  const leave = useLeaveGuard(form.isDirty);

  return (
    <FormScreen title={t('settings.changeName')} form={form}>
      <TextField
        {...form.field('displayName', t('welcome.name'))}
        hint={t('welcome.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
};

export default ChangeName;
