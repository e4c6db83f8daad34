import type {Alert} from '@child-gps-tracker/core';
import type {UnknownAction} from '@reduxjs/toolkit';
import {showProblem} from '../../components/toasts';
import {serverRewound} from '../../store/actions';
import {alertHeard, selectAlerts, selectPinned} from '../../store/alerts';
import {deviceChecked} from '../../store/connection';
import {cursorMoved, sosShown} from '../../store/delivery';
import type {AppStore} from '../../store/store';
import {now} from '../clock';
import {createListeners} from '../listeners';
import {isCrossing, noticeOf, signedOutNotice, testNotice} from './notice';
import type {CreateNotifier, Notice, PushChannel, Target} from './types';

/** The `PushChannel` that needs no vendor: the stream's alerts, shown by the device. */
export function createLocalPushChannel(
  {dispatch, getState}: AppStore,
  createNotifier: CreateNotifier,
  save: () => Promise<unknown>,
) {
  const messages = createListeners<Notice>();
  const taps = createListeners<Target>();
  /** A tap may start the app, long before there is a screen to act on it. */
  let waitingTap: Target | null = null;
  // These run ahead of the saved state, which moves only once the device has the notice.
  let heardTo: number | null = null;
  const heardSosIds = new Set<string>();
  let rewinds = 0;
  let recording: Promise<unknown> = Promise.resolve();
  let saving: Promise<unknown> = Promise.resolve();
  let isSaveWaiting = false;

  const notifier = createNotifier(target => {
    waitingTap = taps.isEmpty() ? target : null;
    taps.emit(target);
  });

  const cursor = () => heardTo ?? getState().delivery.cursor;
  const wasShown = ({id}: Alert) =>
    heardSosIds.has(id) || getState().delivery.shownSosIds.includes(id);

  function soundOf(alert: Alert): Notice['sound'] {
    if (alert.type !== 'sos') {
      return alert.rungAt === null ? 'quiet' : 'ringing';
    }
    if (alert.acknowledgedAt === null) {
      return 'sos';
    }
    // An acknowledgement silences the SOS, but a parent who missed it must still hear of it.
    return wasShown(alert) ? 'quiet' : 'ringing';
  }

  /** Promptly, so that a restart repeats nothing, but a backlog shares its writes. */
  function saveSoon() {
    if (!isSaveWaiting) {
      isSaveWaiting = true;
      saving = saving.then(() => {
        isSaveWaiting = false;
        return save();
      });
    }
  }

  async function show(notice: Notice) {
    messages.emit(notice);
    await notifier.show(notice).catch(() => showProblem(notice.title));
  }

  function deliver(alert: Alert, revision: number | null) {
    const {token, user} = getState().session;
    // A late ring can follow a newer crossing, which must stay the one on show.
    const latest = isCrossing(alert)
      ? selectAlerts(getState()).find(
          each => isCrossing(each) && each.geofenceId === alert.geofenceId,
        )
      : alert;
    const shown = show(
      noticeOf(latest ?? alert, soundOf(alert), user?.units ?? 'kmh', now()),
    );
    const record = (action: UnknownAction) => {
      if (getState().session.token === token) {
        dispatch(action);
        saveSoon();
      }
    };
    // An SOS jumps the queue, so it cannot wait for the cursor to reach it.
    if (alert.type === 'sos' && !wasShown(alert)) {
      heardSosIds.add(alert.id);
      shown.then(() => record(sosShown(alert.id)));
    }
    if (revision !== null) {
      const rewindsBefore = rewinds;
      recording = Promise.all([recording, shown]).then(() => {
        if (rewinds === rewindsBefore) {
          record(cursorMoved(revision));
        }
      });
    }
  }

  async function checkDevice() {
    dispatch(deviceChecked(await notifier.check()));
  }

  const channel: PushChannel = {
    async register() {
      await notifier.askPermission();
      await checkDevice();
      return null;
    },
    onMessage: messages.add,
    onOpen(callback) {
      const target = waitingTap;
      waitingTap = null;
      if (target) {
        callback(target);
      }
      return taps.add(callback);
    },
  };

  return {
    ...channel,
    notifier,
    checkDevice,
    cursor,

    /** On a first sign-in, what came before this revision is not news. */
    startFrom(revision: number) {
      if (cursor() === null) {
        dispatch(cursorMoved(revision));
        saveSoon();
      }
    },

    /** The server was put back to an earlier state, so its new alerts would look like repeats. */
    rewindTo(revision: number) {
      heardTo = null;
      rewinds += 1;
      dispatch(serverRewound(revision));
      saveSoon();
    },

    /** Takes changes in the order of their revisions. A repeat does nothing. */
    receive(heard: Alert) {
      dispatch(alertHeard(heard));
      if (heard.revision <= (cursor() ?? 0)) {
        return;
      }
      heardTo = heard.revision;
      // The store may already know of an acknowledgement that is still on its way here.
      const alert =
        heard.type === 'sos'
          ? (getState().alerts.entities[heard.id] ?? heard)
          : heard;
      const isRepeat =
        alert.type === 'sos' &&
        alert.acknowledgedAt === null &&
        wasShown(alert);
      if (!isRepeat) {
        deliver(alert, heard.revision);
      }
    },

    /** An SOS that nobody has acknowledged is news however old it is. */
    receivePinned() {
      selectPinned(getState())
        .filter(alert => !wasShown(alert))
        .reverse()
        .forEach(alert => deliver(alert, null));
    },

    receiveTest: (id: string) => show(testNotice(id)),

    /** The app may be out of sight when the server ends its session. */
    warnSignedOut: () => show(signedOutNotice()),

    reset() {
      heardTo = null;
      waitingTap = null;
      heardSosIds.clear();
      return notifier.clear();
    },
  };
}

export type LocalPushChannel = ReturnType<typeof createLocalPushChannel>;
