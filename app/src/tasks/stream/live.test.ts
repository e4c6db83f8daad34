import {notifications, soundsFor} from '../../../test/native/notifications';
import {kill, launch, launchSignedIn, pass, signIn} from '../../../test/phone';
import {aTracker, iso, SOS} from '../../../test/samples';
import {Server} from '../../../test/server';
import {alertApi} from '../../api/alerts';
import {signOut} from '../../api/signOut';
import {selectLink} from '../../store/connection';

const QUIET = {rungAt: null};
let server;
beforeEach(() => {
  server = new Server();
});

const latOf = store => store.getState().trackers.entities['tracker-1'].lastLat;

describe.each([
  ['on the stream', () => {}, 1000],
  ['by polling', () => server.breakStream('refuse'), 31_000],
])('%s', (_how, prepare, withinMs) => {
  beforeEach(() => prepare());
  const delivered = async alert => {
    await pass(withinMs);
    return alert;
  };

  test('a first sign-in notifies only of an unacknowledged SOS', async () => {
    const pinned = server.raise(SOS);
    server.acknowledge(server.raise(SOS));
    for (let i = 0; i < 120; i++) {
      server.raise();
    }
    await launchSignedIn();
    await pass(100_000);
    expect(notifications.history).toHaveLength(1);
    expect(soundsFor(pinned)).toEqual(['sos']);
  });

  test('a quiet crossing rings when it is sent again', async () => {
    await launchSignedIn();
    const alert = await delivered(server.raise(QUIET));
    await delivered(server.ring(alert));
    expect(soundsFor(alert)).toEqual(['quiet', 'ringing']);
    expect(notifications.showing.size).toBe(1);
  });

  test('an acknowledgement silences an SOS', async () => {
    await launchSignedIn();
    const sos = await delivered(server.raise(SOS));
    await delivered(server.acknowledge(sos));
    expect(soundsFor(sos)).toEqual(['sos', 'quiet']);
    expect(notifications.cancelled).toContain(sos.id);
    expect(notifications.showing.get(sos.id).body).toMatch(
      /^Acknowledged by Viewer/,
    );
  });

  test('an SOS acknowledged before it was shown still rings, and says that it is late', async () => {
    await launchSignedIn();
    await kill();
    const sos = server.acknowledge(server.raise(SOS));
    await pass(600_000);
    launch();
    await delivered(sos);
    expect(soundsFor(sos)).toEqual(['ringing']);
    expect(notifications.history[0].body).toMatch(
      /late: it happened 10 min ago.*Acknowledged/,
    );
  });
});

test('while the stream is down, trackers and alerts are polled every 30 s', async () => {
  const {store} = await launchSignedIn();
  server.breakStream([502, 'Bad Gateway']);
  await pass();
  expect(selectLink(store.getState())).toBe('polling');
  Object.assign(server, {
    requests: [],
    trackers: [aTracker({lastLat: 53, revision: 2})],
  });
  await pass(90_000);
  expect(server.requestsFor('/trackers')).toHaveLength(3);
  expect(server.requestsFor('/alerts')).toHaveLength(3);
  expect(latOf(store)).toBe(53);

  server.mend();
  await pass(61_000);
  server.requests = [];
  await pass(90_000);
  expect(selectLink(store.getState())).toBe('live');
  expect(server.requests).toEqual([]);
});

test('polling reads on past a full page of changes', async () => {
  const {push} = await launchSignedIn();
  server.breakStream('refuse');
  for (let i = 0; i < 1001; i++) {
    server.raise({geofenceId: `geofence-${i % 2}`});
  }
  await pass();
  expect(push.cursor()).toBe(1001);
});

test('a late ring leaves the newer crossing on show', async () => {
  await launchSignedIn();
  const exit = server.raise(QUIET);
  const enter = server.raise({...QUIET, type: 'geofence_enter'});
  await pass();
  server.ring(exit);
  await pass();
  expect(soundsFor(enter)).toEqual(['quiet', 'ringing']);
  expect(notifications.showing.get('geofence-school').title).toMatch(
    /arrived at/,
  );
});

test('an old SOS is found even if the first try to load it fails', async () => {
  const sos = server.raise(SOS);
  for (let i = 0; i < 100; i++) {
    server.raise();
  }
  server.fault = ({url}) => url.searchParams.has('pinned') && 'refuse';
  await launchSignedIn();
  expect(soundsFor(sos)).toEqual([]);
  server.mend();
  await pass(46_000);
  expect(soundsFor(sos)).toEqual(['sos']);
});

test('a server restored from a backup is followed from where it is', async () => {
  server.trackers = [aTracker({revision: 50})];
  const {store} = await launchSignedIn();
  [1, 2, 3].forEach(() => server.raise());
  await pass();
  Object.assign(server, {
    alerts: [],
    revision: 0,
    trackers: [aTracker({lastLat: 53})],
  });
  server.cut();
  await pass(5000);
  const alert = server.raise({id: 'after-restore'});
  await pass();
  expect(soundsFor(alert)).toEqual(['ringing']);
  expect(store.getState().alerts.ids).toEqual([alert.id]);
  expect(latOf(store)).toBe(53);
});

test('a restart in the middle of a backlog repeats nothing', async () => {
  await launchSignedIn();
  const alerts = [1, 2, 3, 4].map(n => server.raise({geofenceId: `g${n}`}));
  const sos = server.raise(SOS);
  await pass(300);
  await kill();
  launch();
  await pass(5000);
  expect(alerts.flatMap(soundsFor)).toEqual(Array(4).fill('ringing'));
  expect(soundsFor(sos)).toEqual(['sos']);
});

test('a newly followed tracker brings its SOS, even while the Inbox is loading', async () => {
  const {refresh} = await launchSignedIn();
  refresh.inbox();
  await pass(server.latencyMs + 1);
  const tracker = aTracker({id: 'tracker-2'});
  const sos = {...SOS, id: 'earlier', trackerId: tracker.id};
  const streams = server.streams;
  server.stall();
  server.raise(sos);
  server.openStreams = streams;
  server.trackers.push(tracker);
  server.send('tracker', tracker);
  await pass();
  expect(soundsFor(sos)).toEqual(['sos']);
});

test('a list asked for while another is on its way is not lost', async () => {
  const {refresh, store} = await launchSignedIn();
  refresh.trackers();
  await pass(server.latencyMs + 1);
  server.trackers = [aTracker({lastLat: 53, revision: 2})];
  refresh.trackers();
  await pass();
  expect(latOf(store)).toBe(53);
  expect(store.getState().api.queries).toEqual({});
});

test('older pages join the Inbox', async () => {
  for (let i = 0; i < 150; i++) {
    server.raise();
  }
  const {store} = await launchSignedIn();
  expect(store.getState().alerts.loadedTo).toBe(51);
  store.dispatch(alertApi.endpoints.inboxPage.initiate({before: 'alert-51'}));
  await pass();
  expect(store.getState().alerts.ids).toHaveLength(150);
  expect(store.getState().alerts.loadedTo).toBeNull();
});

test('an answer that arrives after signing out is dropped', async () => {
  server.raise(SOS);
  const services = await launchSignedIn();
  services.refresh.everything();
  await pass(server.latencyMs + 1);
  services.store.dispatch(signOut());
  await pass();
  expect(JSON.stringify(services.store.getState())).not.toMatch(/Mia/);

  await signIn(services);
  expect(soundsFor({id: 'alert-1'})).toEqual(['sos', 'sos']);
});

test("ages follow the server's clock, which a delayed heartbeat does not set back", async () => {
  await launchSignedIn();
  server.send('heartbeat', {serverTime: iso(Date.now() + 600_000)});
  server.send('heartbeat', {serverTime: iso()});
  server.raise();
  await pass();
  expect(notifications.history[0].body).toMatch(/10 min ago/);
});
