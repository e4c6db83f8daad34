import {useTranslation} from 'react-i18next';
import {accountApi} from '../../api/account';
import {appVersion} from '../../assets/version';
import AppText from '../../components/AppText';
import Choice from '../../components/forms/Choice';
import LinkRow from '../../components/LinkRow';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Scroller from '../../components/Scroller';
import {useConfirm} from '../../contexts/ConfirmContext';
import type {ScreenProps} from '../../routes';
import {signOut} from '../../api/signOut';
import {useAppDispatch, useAppSelector, useUnits} from '../../store/hooks';
import DeliveryCard from './DeliveryCard';

const UNITS = ['kmh', 'mph'] as const;

const Settings = ({navigation}: ScreenProps<'Settings'>) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const user = useAppSelector(({session}) => session.user);
  const units = useUnits();
  const [changeAccount] = accountApi.useChangeAccountMutation();

  const askToSignOut = () =>
    confirm({
      title: t('settings.signOutTitle'),
      body: t('settings.signOutBody'),
      confirm: t('settings.signOut'),
      onConfirm: () => dispatch(signOut()),
    });

  return (
    <Screen tab="Settings" title={t('settings.title')}>
      <Scroller>
        {user && (
          <Row
            icon="account-circle"
            title={user.displayName}
            detail={user.email}
          />
        )}
        <DeliveryCard />
        <Choice
          label={t('settings.units')}
          options={UNITS.map(value => ({value, label: t(`settings.${value}`)}))}
          value={units}
          onChange={chosen => changeAccount({units: chosen})}
        />
        <LinkRow
          icon="account-multiple-plus"
          title={t('settings.join')}
          onPress={() => navigation.navigate('JoinTracker')}
        />
        <LinkRow
          icon="account-edit"
          title={t('settings.changeName')}
          onPress={() => navigation.navigate('ChangeName')}
        />
        <LinkRow
          icon="lock-reset"
          title={t('settings.changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <LinkRow
          icon="logout"
          title={t('settings.signOut')}
          onPress={askToSignOut}
        />
        <LinkRow
          isDanger
          icon="trash-can-outline"
          title={t('settings.deleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
        <AppText look="small" centred>
          {t('settings.version', {version: appVersion()})}
        </AppText>
      </Scroller>
    </Screen>
  );
};

export default Settings;
