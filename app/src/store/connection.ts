import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Permission} from '../tasks/push/types';

export type StreamState = 'connecting' | 'open' | 'down';

/** What this device allows, as last checked. */
export type Device = {
  permission: Permission | null;
  isSosMuted: boolean;
  isBatteryRestricted: boolean;
  hasServiceFailed: boolean;
};

export type ConnectionState = Device & {
  hasNetwork: boolean;
  isServerReachable: boolean;
  stream: StreamState;
};

const initialState: ConnectionState = {
  hasNetwork: true,
  isServerReachable: true,
  stream: 'connecting',
  permission: null,
  isSosMuted: false,
  isBatteryRestricted: false,
  hasServiceFailed: false,
};

/** Whether alerts can get here now. Never persisted: it is only true of the present. */
export const connection = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    networkChanged(state, {payload}: PayloadAction<boolean>) {
      state.hasNetwork = payload;
    },
    serverAnswered(state, {payload}: PayloadAction<boolean>) {
      state.isServerReachable = payload;
    },
    streamChanged(state, {payload}: PayloadAction<StreamState>) {
      state.stream = payload;
    },
    deviceChecked(state, {payload}: PayloadAction<Partial<Device>>) {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectLink({hasNetwork, isServerReachable, stream}) {
      if (!hasNetwork) {
        return 'offline';
      }
      if (stream === 'open') {
        return 'live';
      }
      if (!isServerReachable) {
        return 'unreachable';
      }
      return stream === 'down' ? 'polling' : 'connecting';
    },
  },
});

export const {networkChanged, serverAnswered, streamChanged, deviceChecked} =
  connection.actions;
export const {selectLink} = connection.selectors;

/** Whether what is on screen is being kept up to date. */
export const selectIsConnected = (state: {connection: ConnectionState}) =>
  ['live', 'polling'].includes(selectLink(state));
