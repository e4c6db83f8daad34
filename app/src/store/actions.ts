import {createAction} from '@reduxjs/toolkit';

/** Every slice forgets what it knew of the user. */
export const signedOut = createAction<{byServer: boolean}>('signedOut');

/** The server's alerts end at this revision, before ours do: it was restored from a backup. */
export const serverRewound = createAction<number>('serverRewound');
