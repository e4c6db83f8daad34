import {MAX_VIEWERS, SECOND_MS} from '@child-gps-tracker/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {sharingApi} from '../../api/sharing';
import {colors} from '../../assets/theme';
import Allowance from '../../components/Allowance';
import Button from '../../components/Button';
import Empty from '../../components/Empty';
import TwoWaySwitch from '../../components/forms/TwoWaySwitch';
import IconButton from '../../components/IconButton';
import NotLoaded from '../../components/NotLoaded';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Scroller from '../../components/Scroller';
import {withTracker, type WithTracker} from '../../components/withTracker';
import {useConfirm} from '../../contexts/ConfirmContext';
import type {ScreenProps} from '../../routes';
import {codeText, expiryText, useSendInvite} from './useSendInvite';

const LISTS = ['viewers', 'invites'] as const;
/** The owner often waits on this screen for someone to join. */
const WHILE_OPEN = {pollingInterval: 10 * SECOND_MS};

const Sharing = ({
  tracker: {id: trackerId, childName},
}: WithTracker<ScreenProps<'Sharing'>>) => {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const send = useSendInvite(childName);
  const [list, setList] = useState<(typeof LISTS)[number]>('viewers');
  const members = sharingApi.useMembersQuery(trackerId, WHILE_OPEN);
  const invites = sharingApi.useInvitesQuery(trackerId, WHILE_OPEN);
  const [createInvite, {isLoading: isInviting}] =
    sharingApi.useInviteMutation();
  const [revokeInvite] = sharingApi.useRevokeInviteMutation();
  const [revokeViewer] = sharingApi.useRevokeViewerMutation();

  const viewers = members.data?.filter(({role}) => role === 'viewer');
  const isFull = (viewers?.length ?? 0) >= MAX_VIEWERS;
  const shown = list === 'viewers' ? viewers : invites.data;
  const reload = () => Promise.all([members.refetch(), invites.refetch()]);

  const invite = async () => {
    const {data} = await createInvite(trackerId);
    if (data) {
      setList('invites');
      send(data);
    }
  };
  const revokeButton = (
    name: string,
    body: string,
    onConfirm: () => unknown,
  ) => (
    <IconButton
      icon="close-circle-outline"
      color={colors.dangerText}
      label={t('sharing.revokeNamed', {name})}
      onPress={() =>
        confirm({
          title: t('sharing.revokeTitle', {name}),
          body,
          confirm: t('sharing.revoke'),
          onConfirm,
        })
      }
    />
  );

  return (
    <Screen
      title={t('sharing.title', {name: childName})}
      footer={
        <>
          {viewers && (
            <Allowance of="sharing" used={viewers.length} max={MAX_VIEWERS} />
          )}
          <Button
            icon="account-plus"
            label={t('sharing.invite')}
            disabled={isFull}
            busy={isInviting}
            onPress={invite}
          />
        </>
      }>
      <Scroller onPull={reload}>
        <TwoWaySwitch
          options={LISTS.map(value => ({value, label: t(`sharing.${value}`)}))}
          value={list}
          onChange={setList}
        />
        {!shown && (
          <NotLoaded error={members.error ?? invites.error} onRetry={reload} />
        )}
        {shown?.length === 0 && (
          <Empty
            icon="account-multiple-outline"
            title={t(`sharing.none.${list}`)}
            body={t(`sharing.noneBody.${list}`)}
          />
        )}
        {list === 'viewers'
          ? viewers?.map(({userId, displayName, email}) => (
              <Row
                key={userId}
                icon="account"
                title={displayName}
                detail={email}
                action={revokeButton(
                  displayName,
                  t('sharing.revokeViewerBody'),
                  () => revokeViewer({trackerId, userId}),
                )}
              />
            ))
          : invites.data?.map(pending => (
              <Row
                key={pending.code}
                title={codeText(pending)}
                detail={t('sharing.validUntil', {time: expiryText(pending)})}
                action={
                  <>
                    <IconButton
                      icon="share-variant"
                      label={t('sharing.send', {code: codeText(pending)})}
                      onPress={() => send(pending)}
                    />
                    {revokeButton(
                      codeText(pending),
                      t('sharing.revokeInviteBody'),
                      () => revokeInvite(pending.code),
                    )}
                  </>
                }
              />
            ))}
      </Scroller>
    </Screen>
  );
};

export default withTracker(Sharing);
