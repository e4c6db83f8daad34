import {isPinned, RETENTION_MS, type Alert} from '@child-gps-tracker/core';
import {
  createEntityAdapter,
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {alertApi, INBOX_PAGE} from '../api/alerts';
import {asFailure, type Failure} from '../api/failure';
import {serverRewound, signedOut} from './actions';

const adapter = createEntityAdapter<Alert>({
  sortComparer: (a, b) => b.sequence - a.sequence,
});

const initialState = adapter.getInitialState({
  isLoaded: false,
  failure: null as Failure | null,
  /**
   * The Inbox is whole down to this sequence. Older alerts that are here came
   * on their own, pinned or changed. Null when there is nothing older to load.
   */
  loadedTo: null as number | null,
});

export type AlertsState = typeof initialState;

function keepNewer(state: AlertsState, heard: Alert[]) {
  adapter.setMany(
    state,
    heard.filter(
      ({id, revision}) => revision >= (state.entities[id]?.revision ?? 0),
    ),
  );
}

const removeWhere = (
  state: AlertsState,
  isUnwanted: (alert: Alert) => boolean,
) => {
  adapter.removeMany(
    state,
    Object.values(state.entities)
      .filter(isUnwanted)
      .map(({id}) => id),
  );
};

function addPage(state: AlertsState, page: Alert[], isFirst: boolean) {
  const last = page.length === INBOX_PAGE ? page[INBOX_PAGE - 1] : undefined;
  // A first page that reaches into what we have leaves the older pages in place.
  const joinsUp =
    isFirst &&
    state.isLoaded &&
    last &&
    state.entities[last.id] &&
    !isPinned(last);
  if (!joinsUp || (state.loadedTo ?? 0) > last.sequence) {
    state.loadedTo = last?.sequence ?? null;
  }
  keepNewer(state, page);
  state.isLoaded = true;
  state.failure = null;
}

const {inboxPage, pinnedAlerts, acknowledge} = alertApi.endpoints;

export const alerts = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    alertHeard: (state, {payload}: PayloadAction<Alert>) =>
      keepNewer(state, [payload]),
    alertsOfTrackerDropped: (state, {payload}: PayloadAction<string>) =>
      removeWhere(state, ({trackerId}) => trackerId === payload),
    /** A newly followed tracker brings older alerts that no page so far has held. */
    inboxOutdated(state) {
      state.loadedTo = state.entities[state.ids[0] ?? '']?.sequence ?? null;
    },
    oldAlertsDropped: (state, {payload: now}: PayloadAction<number>) =>
      removeWhere(
        state,
        ({createdAt}) => now - Date.parse(createdAt) > RETENTION_MS,
      ),
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(serverRewound, () => initialState)
      .addMatcher(inboxPage.matchFulfilled, (state, {payload, meta}) =>
        addPage(state, payload, !meta.arg.originalArgs.before),
      )
      .addMatcher(inboxPage.matchRejected, (state, {payload}) => {
        state.failure = payload ? asFailure(payload) : state.failure;
      })
      .addMatcher(pinnedAlerts.matchFulfilled, (state, {payload}) =>
        keepNewer(state, payload),
      )
      .addMatcher(acknowledge.matchFulfilled, (state, {payload}) =>
        keepNewer(state, [payload]),
      ),
});

export const {
  alertHeard,
  alertsOfTrackerDropped,
  inboxOutdated,
  oldAlertsDropped,
} = alerts.actions;
export const {selectAll: selectAlerts} = adapter.getSelectors(
  alerts.selectSlice,
);
export const selectPinned = createSelector([selectAlerts], all =>
  all.filter(isPinned),
);

/** What is worth keeping on the device: the newest page, and whatever is pinned. */
export function trimmedAlerts(state: AlertsState): AlertsState {
  const all = adapter.getSelectors().selectAll(state);
  const loadedTo =
    Math.max(state.loadedTo ?? 0, all[INBOX_PAGE]?.sequence ?? 0) || null;
  const kept = all.filter((alert, i) => i <= INBOX_PAGE || isPinned(alert));
  return adapter.setAll(
    {...initialState, isLoaded: state.isLoaded, loadedTo},
    kept,
  );
}
