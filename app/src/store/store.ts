import AsyncStorage from '@react-native-async-storage/async-storage';
import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {
  createMigrate,
  createTransform,
  persistReducer,
  persistStore,
  type Storage,
} from 'redux-persist';
import {api} from '../api/api';
import {alerts, trimmedAlerts} from './alerts';
import {connection} from './connection';
import {delivery} from './delivery';
import {session} from './session';
import {trackers} from './trackers';

const reducer = combineSlices(
  session,
  trackers,
  alerts,
  delivery,
  connection,
  api,
);

export type RootState = ReturnType<typeof reducer>;

/** Changing what is saved means a new version here, and a migration to it. */
const SAVED_VERSION = 1;
const MIGRATIONS = {};

const transforms = [
  createTransform(trimmedAlerts, null, {whitelist: [alerts.name]}),
  createTransform(
    (state: RootState['trackers']) => ({...state, failure: null, movedAt: {}}),
    null,
    {
      whitelist: [trackers.name],
    },
  ),
];

export function createStore(storage: Storage = AsyncStorage) {
  const saved = persistReducer<RootState>(
    {
      key: 'child-gps-tracker',
      storage,
      version: SAVED_VERSION,
      migrate: createMigrate(MIGRATIONS),
      whitelist: [session.name, trackers.name, alerts.name, delivery.name],
      transforms,
      throttle: 500,
      // By default a slow read counts as an empty one, and the session is overwritten.
      timeout: 0,
    },
    reducer,
  );
  const store = configureStore({
    reducer: saved,
    middleware: defaults =>
      defaults({serializableCheck: false, immutableCheck: false}).concat(
        api.middleware,
      ),
    devTools: false,
  });
  let onRestored = () => {};
  const restored = new Promise<void>(resolve => (onRestored = resolve));
  return {store, persistor: persistStore(store, null, onRestored), restored};
}

export type AppStore = ReturnType<typeof createStore>['store'];
