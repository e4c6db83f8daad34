import type {Invite} from '@child-gps-tracker/core';
import {useTranslation} from 'react-i18next';
import {Share} from 'react-native';
import {showDone} from '../../components/toasts';
import {useAppSelector} from '../../store/hooks';
import {clockText, dateText} from '../../wording/time';

/** In two groups, which are easier to read out. */
export const codeText = ({code}: Invite) =>
  `${code.slice(0, 4)}-${code.slice(4)}`;

export const expiryText = ({expiresAt}: Invite) =>
  `${dateText(expiresAt)} ${clockText(expiresAt)}`;

/** Opens the share sheet. Many browsers have none, and the code is on screen anyway. */
export function useSendInvite(name: string) {
  const {t} = useTranslation();
  const server = useAppSelector(({session}) => session.serverUrl);
  return (invite: Invite) =>
    Share.share({
      message: t('sharing.message', {
        name,
        server,
        code: codeText(invite),
        time: expiryText(invite),
      }),
    }).catch(
      (error: Error) =>
        error.name === 'AbortError' ||
        showDone(t('sharing.noShareSheet', {code: codeText(invite)})),
    );
}
