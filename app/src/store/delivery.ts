import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {serverRewound, signedOut} from './actions';

const MAX_REMEMBERED_SOS = 1000;

type DeliveryState = {
  /**
   * Every change up to this revision has been shown. Changes come in order and
   * a late ring is a new one, so this alone keeps each from being shown twice.
   */
  cursor: number | null;
  /** An SOS can also arrive out of order, among the pinned, so these go by id. */
  shownSosIds: string[];
};

const initialState: DeliveryState = {cursor: null, shownSosIds: []};

export const delivery = createSlice({
  name: 'delivery',
  initialState,
  reducers: {
    cursorMoved(state, {payload}: PayloadAction<number>) {
      state.cursor = Math.max(state.cursor ?? 0, payload);
    },
    sosShown(state, {payload}: PayloadAction<string>) {
      state.shownSosIds = [
        ...state.shownSosIds.slice(1 - MAX_REMEMBERED_SOS),
        payload,
      ];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(serverRewound, (state, {payload}) => {
        state.cursor = payload;
      }),
});

export const {cursorMoved, sosShown} = delivery.actions;
