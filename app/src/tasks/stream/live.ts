import {SECOND_MS} from '@child-gps-tracker/core';
import {signedOut} from '../../store/actions';
import {streamChanged} from '../../store/connection';
import type {AppStore} from '../../store/store';
import {
  geofenceHeard,
  trackerHeard,
  trackerRemoved,
} from '../../store/trackers';
import {syncClock} from '../clock';
import type {LocalPushChannel} from '../push/localChannel';
import {StreamConnection, type StreamEvent} from './connection';
import type {Refresher} from './refresh';

const POLL_EVERY_MS = 30 * SECOND_MS;

export type LiveOptions = {
  store: AppStore;
  push: LocalPushChannel;
  refresh: Refresher;
  isInBackground: () => boolean;
  /** The server was just heard from, so alerts are getting through. */
  onAlive: () => void;
};

/** Feeds the store and the push channel: from the stream, or by polling while that is down. */
export function createLive({
  store,
  push,
  refresh,
  isInBackground,
  onAlive,
}: LiveOptions) {
  const {dispatch, getState} = store;
  let polling: ReturnType<typeof setInterval> | undefined;
  /** Polling may move the cursor on while the stream opens. */
  let cursorSent: number | null = null;

  async function poll() {
    const rest = refresh.hasGaps() ? refresh.everything() : refresh.trackers();
    const [isAnswered] = await Promise.all([refresh.missedAlerts(), rest]);
    if (isAnswered) {
      onAlive();
    }
  }

  function stopPolling() {
    clearInterval(polling);
    polling = undefined;
  }

  function onEvent({name, data}: StreamEvent) {
    switch (name) {
      case 'ready':
        stopPolling();
        syncClock(data.serverTime, true);
        if (cursorSent !== null && data.cursor < cursorSent) {
          push.rewindTo(data.cursor);
        }
        push.startFrom(data.cursor);
        dispatch(streamChanged('open'));
        // Only now, so that no change falls between the list and the stream.
        refresh.everything();
        onAlive();
        break;
      case 'heartbeat':
        syncClock(data.serverTime, false);
        // The stream does not repeat what a failed refresh left out.
        if (refresh.hasGaps()) {
          refresh.everything();
        }
        onAlive();
        break;
      case 'tracker':
        dispatch(trackerHeard(data));
        break;
      case 'geofence':
        dispatch(geofenceHeard(data));
        break;
      case 'removed':
        dispatch(trackerRemoved(data.trackerId));
        break;
      case 'alert':
        push.receive(data);
        break;
      case 'test':
        push.receiveTest(data.id);
        break;
    }
  }

  const connection = new StreamConnection({
    target() {
      const {serverUrl, token} = getState().session;
      cursorSent = push.cursor();
      return {
        url: `${serverUrl}/trackers/stream${isInBackground() ? '?only=alerts' : ''}`,
        headers: {
          Authorization: `Bearer ${token}`,
          ...(cursorSent !== null && {'Last-Event-ID': String(cursorSent)}),
        },
      };
    },
    onEvent,
    onDown() {
      dispatch(streamChanged('down'));
      if (polling === undefined) {
        polling = setInterval(poll, POLL_EVERY_MS);
        poll();
      }
    },
    onUnauthorized: () => dispatch(signedOut({byServer: true})),
  });

  return {
    /** Also for a change of network or a return to the app, after which the old connection may be dead. */
    connect() {
      if (getState().connection.stream === 'open') {
        dispatch(streamChanged('connecting'));
      }
      connection.open();
    },
    disconnect() {
      connection.close();
      stopPolling();
      dispatch(streamChanged('connecting'));
    },
  };
}
