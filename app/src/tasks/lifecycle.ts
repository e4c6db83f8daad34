import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {accountApi} from '../api/account';
import {api} from '../api/api';
import {alertsOfTrackerDropped, inboxOutdated} from '../store/alerts';
import {deviceChecked, networkChanged} from '../store/connection';
import {selectTrackerIds} from '../store/trackers';
import {keepAlive} from './keepAlive';
import type {Services} from './services';
import {createLive} from './stream/live';
import {watch} from './watch';

/** Starts and stops the stream and its helpers as the session, the network and the app change. */
export function followLifecycle({
  store,
  persistor,
  push,
  refresh,
}: Services): () => void {
  const {dispatch, getState} = store;
  const isSignedIn = () => getState().session.token !== null;
  // In the background a position every 10 s would keep the radio awake.
  const isInBackground = () =>
    keepAlive.isAvailable() && AppState.currentState === 'background';
  function onAlive() {
    // Android also starts the app unseen, for a moment, to say that a notification
    // was shown. That must not take back "Alerts are paused".
    if (isSignedIn() && (keepAlive.isRunning() || !isInBackground())) {
      push.notifier.postponePausedNotice();
    }
  }
  const live = createLive({store, push, refresh, isInBackground, onAlive});

  async function stayAlive() {
    if (AppState.currentState === 'active') {
      const hasServiceFailed = await keepAlive.start().then(
        () => false,
        () => true,
      );
      dispatch(deviceChecked({hasServiceFailed}));
    }
  }

  async function begin() {
    live.connect();
    // Not left to the stream's opening, which a buffering proxy may hold back.
    refresh.trackers();
    await Promise.all([push.checkDevice(), stayAlive()]);
    // With no screen there would be no prompt, and its answer would read as a refusal.
    if (getState().connection.permission === 'unasked' && !isInBackground()) {
      const pushId = await push.register();
      if (pushId !== null) {
        dispatch(accountApi.endpoints.changeAccount.initiate({pushId}));
      }
    }
  }

  function beginAnew() {
    // "Alerts have stopped" may still show from the last session.
    push.notifier.clear();
    return begin();
  }

  async function end() {
    live.disconnect();
    dispatch(api.util.resetApiState());
    await Promise.all([push.reset(), persistor.flush()]);
    if (getState().session.wasEnded) {
      await push.warnSignedOut();
    }
    if (!isSignedIn()) {
      await keepAlive.stop();
    }
  }

  function onTrackersChanged(ids: string[], before: string[]) {
    for (const id of before.filter(each => !ids.includes(each))) {
      dispatch(alertsOfTrackerDropped(id));
      // Signing out clears them all at once.
      if (isSignedIn()) {
        push.notifier.clear(id);
        persistor.flush();
      }
    }
    if (getState().alerts.isLoaded && ids.some(id => !before.includes(id))) {
      dispatch(inboxOutdated());
      refresh.inbox();
    }
  }

  let networkType: string | undefined;
  // Its probe would ask Google. Our own requests show whether the server is there.
  NetInfo.configure({reachabilityShouldRun: () => false});
  const stopNetInfo = NetInfo.addEventListener(({isConnected, type}) => {
    const hasNetwork = isConnected !== false;
    const isNew =
      hasNetwork !== getState().connection.hasNetwork ||
      type !== (networkType ?? type);
    networkType = type;
    dispatch(networkChanged(hasNetwork));
    if (isNew && hasNetwork && isSignedIn()) {
      live.connect();
    }
  });

  const appState = AppState.addEventListener('change', state => {
    if (isSignedIn() && (state === 'active' || isInBackground())) {
      live.connect();
      push.checkDevice();
      stayAlive();
    }
  });

  const stops = [
    watch(
      store,
      ({session}) => session.token,
      token => (token ? beginAnew() : end()),
    ),
    watch(store, selectTrackerIds, onTrackersChanged),
    stopNetInfo,
    () => appState.remove(),
    live.disconnect,
  ];
  if (isSignedIn()) {
    begin();
  }
  return () => stops.forEach(stop => stop());
}
