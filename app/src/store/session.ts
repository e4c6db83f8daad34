import type {ServerConfig, User} from '@child-gps-tracker/core';
import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {accountApi} from '../api/account';
import {signedOut} from './actions';

export type SessionState = {
  serverUrl: string;
  config: ServerConfig | null;
  token: string | null;
  user: User | null;
  /** The server ended the session, so the user must be told that alerts have stopped. */
  wasEnded: boolean;
  knowsOnlyWhileOpen: boolean;
};

const initialState: SessionState = {
  serverUrl: '',
  config: null,
  token: null,
  user: null,
  wasEnded: false,
  knowsOnlyWhileOpen: false,
};

const {config, me, signIn, changeAccount} = accountApi.endpoints;

export const session = createSlice({
  name: 'session',
  initialState,
  reducers: {
    serverChosen(state, {payload}: PayloadAction<string>) {
      state.config = payload === state.serverUrl ? state.config : null;
      state.serverUrl = payload;
    },
    onlyWhileOpenRead(state) {
      state.knowsOnlyWhileOpen = true;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, (state, {payload}) => ({
        ...initialState,
        serverUrl: state.serverUrl,
        config: state.config,
        // After our own sign-out the stream's 401 may still arrive.
        wasEnded: payload.byServer && (state.token !== null || state.wasEnded),
      }))
      .addMatcher(signIn.matchFulfilled, (state, {payload}) => ({
        ...state,
        ...payload,
        wasEnded: false,
      }))
      .addMatcher(config.matchFulfilled, (state, {payload}) => {
        state.config = payload;
      })
      .addMatcher(
        isAnyOf(me.matchFulfilled, changeAccount.matchFulfilled),
        (state, {payload}) => {
          state.user = payload;
        },
      ),
});

export const {serverChosen, onlyWhileOpenRead} = session.actions;
