import {signedOut} from '../store/actions';
import type {AppStore, RootState} from '../store/store';
import {send} from './request';

/** Forgets the session at once, also with no connection, and tells the server if it can. */
export const signOut =
  () => (dispatch: AppStore['dispatch'], getState: () => RootState) => {
    const {session} = getState();
    dispatch(signedOut({byServer: false}));
    send({url: '/auth/signout', method: 'POST'}, session);
  };
