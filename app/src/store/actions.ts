import {createAction} from '@reduxjs/toolkit';

/** Every slice forgets what it knew of the user. */
export const signedOut = createAction<{byServer: boolean}>('signedOut');
