import {InviteCodeSchema} from '@child-gps-tracker/core';
import {useTranslation} from 'react-i18next';
import {sharingApi} from '../api/sharing';
import FormScreen from '../components/forms/FormScreen';
import TextField from '../components/forms/TextField';
import {useForm} from '../components/forms/useForm';
import {showDone} from '../components/toasts';
import type {ScreenProps} from '../routes';

const JoinTracker = ({navigation}: ScreenProps<'JoinTracker'>) => {
  const {t} = useTranslation();
  const [redeem] = sharingApi.useRedeemMutation();
  const form = useForm({
    initialValues: {code: ''},
    schema: InviteCodeSchema,
    async submit({code}) {
      const {role, childName} = await redeem(code).unwrap();
      showDone(
        role === 'owner' ? t('join.own') : t('join.joined', {name: childName}),
      );
      navigation.popToTop();
    },
  });

  return (
    <FormScreen
      title={t('join.title')}
      form={form}
      submitLabel={t('join.join')}>
      <TextField
        {...form.field('code', t('join.code'))}
        hint={t('join.hint')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
};

export default JoinTracker;
