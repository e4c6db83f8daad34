import {SignInSchema, SignUpSchema} from '@child-gps-tracker/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import * as v from 'valibot';
import {accountApi} from '../../api/account';
import {colors, shadow, space} from '../../assets/theme';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import PasswordField from '../../components/forms/PasswordField';
import TextField from '../../components/forms/TextField';
import TwoWaySwitch from '../../components/forms/TwoWaySwitch';
import {useForm} from '../../components/forms/useForm';
import Icon from '../../components/Icon';
import Screen from '../../components/Screen';
import Scroller from '../../components/Scroller';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {serverChosen} from '../../store/session';
import {serverAddress} from './serverAddress';

const MODES = ['signIn', 'signUp'] as const;

const Welcome = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {serverUrl, wasEnded} = useAppSelector(({session}) => session);
  const [signIn] = accountApi.useSignInMutation();
  const [mode, setMode] = useState<(typeof MODES)[number]>('signIn');
  const asksForServer = Platform.OS !== 'web';
  const form = useForm({
    initialValues: {
      server: serverUrl,
      displayName: '',
      email: '',
      password: '',
    },
    schema: v.intersect([
      mode === 'signUp' ? SignUpSchema : SignInSchema,
      v.object({server: asksForServer ? serverAddress : v.string()}),
    ]),
    submit({server, ...details}) {
      if (asksForServer) {
        dispatch(serverChosen(server));
      }
      return signIn(details).unwrap();
    },
  });

  return (
    <Screen>
      <Scroller contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <View style={styles.disc}>
            <Icon name="map-marker-radius" size={44} />
          </View>
          <AppText look="hero" heading centred>
            {t('appName')}
          </AppText>
          <AppText centred>{t('welcome.tagline')}</AppText>
        </View>
        {wasEnded && (
          <Banner icon="bell-off" title={t('failure.unauthorized')} />
        )}
        <TwoWaySwitch
          options={MODES.map(value => ({value, label: t(`welcome.${value}`)}))}
          value={mode}
          onChange={setMode}
        />
        {asksForServer && (
          <TextField
            {...form.field('server', t('welcome.server'))}
            hint={t('welcome.serverHint')}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
        {mode === 'signUp' && (
          <TextField
            {...form.field('displayName', t('welcome.name'))}
            hint={t('welcome.nameHint')}
            autoComplete="name"
            autoCapitalize="words"
          />
        )}
        <TextField
          {...form.field('email', t('welcome.email'))}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <PasswordField
          {...form.field('password', t('welcome.password'))}
          isNew={mode === 'signUp'}
          onSubmitEditing={form.submit}
        />
        <Button
          label={t(`welcome.${mode}`)}
          busy={form.isSubmitting}
          onPress={form.submit}
          style={styles.submit}
        />
        {mode === 'signIn' && (
          <AppText look="small" centred>
            {t('welcome.forgot')}
          </AppText>
        )}
      </Scroller>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    paddingVertical: space.xl,
  },
  brand: {alignItems: 'center', gap: space.s, marginBottom: space.m},
  disc: {
    padding: space.l,
    borderRadius: 40,
    backgroundColor: colors.card,
    ...shadow,
  },
  submit: {marginTop: space.s},
});

export default Welcome;
