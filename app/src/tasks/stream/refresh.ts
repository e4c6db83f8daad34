import {accountApi} from '../../api/account';
import {alertApi, CHANGES_PAGE} from '../../api/alerts';
import {trackerApi} from '../../api/trackers';
import {oldAlertsDropped} from '../../store/alerts';
import type {AppStore} from '../../store/store';
import {now} from '../clock';
import type {LocalPushChannel} from '../push/localChannel';

const AFRESH = {forceRefetch: true};

/**
 * Stays subscribed until the answer is in. Otherwise RTK Query, tidying up after
 * the same request made just before, would silently cancel this one.
 */
const answerTo = <Result>(request: Promise<Result> & {unsubscribe(): void}) =>
  request.finally(() => request.unsubscribe());

/** Asks the server for what the stream does not replay. Failures land in the store. */
export function createRefresher(
  {dispatch, getState}: AppStore,
  push: LocalPushChannel,
) {
  let hasInbox = false;

  // RTK Query would hand back a request under way, which may be from before the
  // change. So these two let that one finish first.
  async function trackers() {
    await dispatch(trackerApi.util.getRunningQueryThunk('trackers', undefined));
    await answerTo(
      dispatch(trackerApi.endpoints.trackers.initiate(undefined, AFRESH)),
    );
  }

  async function inbox() {
    await Promise.all([
      dispatch(alertApi.util.getRunningQueryThunk('inboxPage', {})),
      dispatch(alertApi.util.getRunningQueryThunk('pinnedAlerts', undefined)),
    ]);
    dispatch(oldAlertsDropped(now()));
    const [page, pinned] = await Promise.all([
      answerTo(dispatch(alertApi.endpoints.inboxPage.initiate({}, AFRESH))),
      answerTo(
        dispatch(alertApi.endpoints.pinnedAlerts.initiate(undefined, AFRESH)),
      ),
    ]);
    push.receivePinned();
    hasInbox = page.isSuccess && pinned.isSuccess;
    return page.isSuccess && pinned.isSuccess
      ? [...page.data, ...pinned.data]
      : null;
  }

  const account = () =>
    Promise.all([
      answerTo(dispatch(accountApi.endpoints.me.initiate(undefined, AFRESH))),
      answerTo(
        dispatch(accountApi.endpoints.config.initiate(undefined, AFRESH)),
      ),
    ]);

  /** What the stream would have sent. True if the server answered. */
  async function missedAlerts(): Promise<boolean> {
    const cursor = push.cursor();
    if (cursor === null) {
      const known = await inbox();
      if (known) {
        push.startFrom(Math.max(0, ...known.map(({revision}) => revision)));
      }
      return known !== null;
    }
    const {data, isSuccess} = await answerTo(
      dispatch(alertApi.endpoints.changedAlerts.initiate(cursor, AFRESH)),
    );
    if (!isSuccess) {
      return false;
    }
    data.forEach(push.receive);
    return data.length < CHANGES_PAGE || missedAlerts();
  }

  return {
    trackers,
    inbox,
    missedAlerts,
    /** Something has not been loaded yet, or failed when it was last asked for. */
    hasGaps() {
      const state = getState();
      return (
        !hasInbox ||
        !state.alerts.isLoaded ||
        state.trackers.failure !== null ||
        state.session.config === null
      );
    },
    everything: () => Promise.all([trackers(), inbox(), account()]),
  };
}

export type Refresher = ReturnType<typeof createRefresher>;
