import type {DeletedGeofence, Geofence, Tracker} from '@child-gps-tracker/core';
import {
  createEntityAdapter,
  createSlice,
  isAnyOf,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {asFailure, type Failure} from '../api/failure';
import {geofenceApi} from '../api/geofences';
import {sharingApi} from '../api/sharing';
import {trackerApi} from '../api/trackers';
import {signedOut} from './actions';

const adapter = createEntityAdapter<Tracker>();

const initialState = adapter.getInitialState({
  /** "No trackers yet" is only true once the server has said so. */
  isLoaded: false,
  failure: null as Failure | null,
  /** When each was last added, changed or removed, so that an older list cannot undo that. */
  movedAt: {} as Record<string, number>,
});

type State = typeof initialState;

function keepNewer(state: State, tracker: Tracker) {
  if (tracker.revision >= (state.entities[tracker.id]?.revision ?? -1)) {
    adapter.setOne(state, tracker);
  }
}

function add(state: State, tracker: Tracker, at: number) {
  state.movedAt[tracker.id] = at;
  keepNewer(state, tracker);
}

function remove(state: State, id: string, at: number) {
  adapter.removeOne(state, id);
  state.movedAt[id] = at;
}

function setGeofence(state: State, geofence: Geofence | DeletedGeofence) {
  const geofences = state.entities[geofence.trackerId]?.geofences ?? [];
  const index = geofences.findIndex(({id}) => id === geofence.id);
  geofences.splice(
    index < 0 ? geofences.length : index,
    1,
    ...('deleted' in geofence ? [] : [geofence]),
  );
}

const stamped = <Payload>(payload: Payload) => ({
  payload,
  meta: {at: Date.now()},
});
type Stamped<Payload> = PayloadAction<Payload, string, {at: number}>;

const {
  trackers: list,
  claimTracker,
  changeTracker,
  removeTracker,
} = trackerApi.endpoints;
const {addGeofence, changeGeofence, deleteGeofence} = geofenceApi.endpoints;

export const trackers = createSlice({
  name: 'trackers',
  initialState,
  reducers: {
    trackerHeard: {
      prepare: stamped<Tracker>,
      reducer: (state, {payload, meta}: Stamped<Tracker>) =>
        add(state, payload, meta.at),
    },
    trackerRemoved: {
      prepare: stamped<string>,
      reducer: (state, {payload, meta}: Stamped<string>) =>
        remove(state, payload, meta.at),
    },
    geofenceHeard: (
      state,
      {payload}: PayloadAction<Geofence | DeletedGeofence>,
    ) => setGeofence(state, payload),
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addMatcher(list.matchFulfilled, (state, {payload}) => {
        const isSettled = (id: string) =>
          (state.movedAt[id] ?? -1) < payload.askedAt;
        const listed = new Set(payload.trackers.map(({id}) => id));
        adapter.removeMany(
          state,
          state.ids.filter(id => !listed.has(id) && isSettled(id)),
        );
        for (const tracker of payload.trackers) {
          if (isSettled(tracker.id)) {
            // Whatever its revision, or a server restored from a backup would freeze the marker.
            adapter.setOne(state, tracker);
          } else if (state.entities[tracker.id]) {
            keepNewer(state, tracker);
          }
        }
        state.isLoaded = true;
        state.failure = null;
      })
      .addMatcher(list.matchRejected, (state, {payload}) => {
        state.failure = payload ? asFailure(payload) : state.failure;
      })
      .addMatcher(
        isAnyOf(
          claimTracker.matchFulfilled,
          changeTracker.matchFulfilled,
          sharingApi.endpoints.redeem.matchFulfilled,
        ),
        (state, {payload, meta}) =>
          add(state, payload, meta.fulfilledTimeStamp),
      )
      .addMatcher(removeTracker.matchFulfilled, (state, {meta}) =>
        remove(state, meta.arg.originalArgs, meta.fulfilledTimeStamp),
      )
      .addMatcher(
        isAnyOf(addGeofence.matchFulfilled, changeGeofence.matchFulfilled),
        (state, {payload}) => setGeofence(state, payload),
      )
      .addMatcher(deleteGeofence.matchFulfilled, (state, {meta}) =>
        setGeofence(state, {...meta.arg.originalArgs, deleted: true}),
      ),
});

export const {trackerHeard, trackerRemoved, geofenceHeard} = trackers.actions;
export const {selectAll: selectTrackers, selectIds: selectTrackerIds} =
  adapter.getSelectors(trackers.selectSlice);
