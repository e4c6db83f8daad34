import {SECOND_MS} from '@child-gps-tracker/core';
import {signedOut} from '../store/actions';
import type {SessionState} from '../store/session';
import type {AppStore, RootState} from '../store/store';
import {failureOf} from './failure';
import {send} from './request';

const RETRY_MS = 30 * SECOND_MS;

/** Tries for as long as the app runs. The token is not saved for later, where it could be found. */
async function endOnServer(session: SessionState) {
  const response = await send({url: '/auth/signout', method: 'POST'}, session);
  const hasEnded =
    response &&
    (response.status === 204 || failureOf(response).code === 'unauthorized');
  if (!hasEnded) {
    setTimeout(() => endOnServer(session), RETRY_MS);
  }
}

/** Forgets the session at once, also with no connection. */
export const signOut =
  () => (dispatch: AppStore['dispatch'], getState: () => RootState) => {
    const {session} = getState();
    dispatch(signedOut({byServer: false}));
    endOnServer(session);
  };
