import AsyncStorage from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import {appState} from '../../test/native/appState';
import {backgroundService} from '../../test/native/backgroundService';
import {netInfo} from '../../test/native/netInfo';
import {notifications, soundsFor} from '../../test/native/notifications';
import {kill, launch, launchSignedIn, pass, signIn} from '../../test/phone';
import {aTracker, SOS} from '../../test/samples';
import {Server} from '../../test/server';
import {signOut} from '../api/signOut';
import {selectLink} from '../store/connection';
import {keepAlive} from './keepAlive';

let server;
beforeEach(() => {
  server = new Server();
});

const saved = () => AsyncStorage.getItem('persist:child-gps-tracker');
const streamQueries = () => server.streams.map(({url}) => url.search);
const pausedAt = () => notifications.scheduled.get('paused')?.trigger.timestamp;

async function relaunchUnseen() {
  await kill();
  appState.become('background');
  launch();
  await pass();
}

test('nothing is asked for or started before sign-in', async () => {
  notifications.permission = 'unasked';
  launch();
  await pass(60_000);
  expect(server.requests).toEqual([]);
  expect(backgroundService.running).toBeNull();
  expect(notifications.native.requestPermission).not.toHaveBeenCalled();
  expect(netInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(
    false,
  );
});

test('permission is asked for at sign-in, and not again after a refusal', async () => {
  Object.assign(notifications, {permission: 'unasked', answer: 'denied'});
  await launchSignedIn();
  await kill();
  const {store} = launch();
  await pass();
  expect(notifications.native.requestPermission).toHaveBeenCalledTimes(1);
  expect(store.getState().connection.permission).toBe('denied');
});

test('a new network, or a return to the app, replaces a dead stream at once', async () => {
  await launchSignedIn();
  for (const change of [
    () => netInfo.become('cellular'),
    () => appState.become('active'),
  ]) {
    server.stall();
    const alert = server.raise();
    change();
    await pass();
    expect(soundsFor(alert)).toEqual(['ringing']);
  }
});

test('no network is told apart from no server, and both keep the cache', async () => {
  const {store} = await launchSignedIn();
  server.fault = () => 'refuse';
  server.cut();
  await pass();
  expect(selectLink(store.getState())).toBe('unreachable');
  netInfo.become('none');
  expect(selectLink(store.getState())).toBe('offline');
  expect(store.getState().trackers.ids).toEqual(['tracker-1']);
});

test('signing out leaves nothing running, showing or saved', async () => {
  const {store} = await launchSignedIn();
  server.raise(SOS);
  await pass();
  expect(await saved()).toMatch(/Mia/);
  store.dispatch(signOut());
  await pass(0);
  expect(await saved()).not.toMatch(/Mia|52\.5|token-1/);
  expect([...notifications.showing, ...notifications.scheduled]).toEqual([]);
  expect(backgroundService.running).toBeNull();
  expect(server.streams).toEqual([]);
});

test.each([
  ['no connection', 'refuse'],
  ['a Wi-Fi sign-in page', [200, '<html>']],
  ['a database that is down', [503, '{"code":"unavailable"}']],
])(
  'a sign-out that meets %s reaches the server later',
  async (_what, fault) => {
    const {store} = await launchSignedIn();
    server.fault = () => fault;
    store.dispatch(signOut());
    await pass();
    expect(await saved()).not.toMatch(/token-1/);
    server.mend();
    await pass(300_000);
    expect(
      server
        .requestsFor('/auth/signout')
        .map(({headers}) => headers.authorization),
    ).toEqual(['Bearer token-1', 'Bearer token-1']);
  },
);

test('a 401 clears the cache, says that alerts have stopped, and is not retried', async () => {
  const {store} = await launchSignedIn();
  server.raise();
  server.isSessionValid = false;
  server.cut();
  await pass(5000);
  expect(store.getState().session).toMatchObject({token: null, wasEnded: true});
  expect(await saved()).not.toMatch(/Mia/);
  expect([...notifications.showing.values()]).toMatchObject([
    {title: 'Alerts have stopped'},
  ]);
  server.requests = [];
  await pass(300_000);
  expect(server.requests).toEqual([]);
});

test('signing in again takes back "Alerts have stopped"', async () => {
  const services = await launchSignedIn();
  server.isSessionValid = false;
  server.cut();
  await pass(5000);
  server.isSessionValid = true;
  const sos = server.raise(SOS);
  await signIn(services);
  expect([...notifications.showing.keys()]).toEqual([sos.id]);
});

test.each([
  ['the stream', () => server.send('removed', {trackerId: 'tracker-1'})],
  ['the next list', () => server.cut()],
])('a removal learnt from %s drops that child alone', async (_how, tell) => {
  const other = aTracker({id: 'tracker-2', childName: 'Leo'});
  server.trackers.push(other);
  await launchSignedIn();
  server.raise(SOS);
  const kept = server.raise({...SOS, trackerId: other.id, childName: 'Leo'});
  await pass();
  Object.assign(server, {trackers: [other], alerts: [kept]});
  tell();
  await pass(100);
  expect([...notifications.showing.keys()]).toEqual([kept.id]);
  expect(await saved()).not.toMatch(/Mia/);
  expect(await saved()).toMatch(/Leo/);
});

if (Platform.OS === 'android') {
  test('the service is of the kind that has no time limit', async () => {
    await launchSignedIn();
    expect(backgroundService.running).toMatchObject({
      foregroundServiceType: ['specialUse'],
      taskTitle: 'Listening for alerts',
    });
  });

  test('starts and stops that overlap take turns', async () => {
    await Promise.all([keepAlive.start(), keepAlive.start(), keepAlive.stop()]);
    expect(backgroundService.native.start).toHaveBeenCalledTimes(1);
    expect(backgroundService.running).toBeNull();
  });

  test('in the background the stream carries alerts only', async () => {
    await launchSignedIn();
    appState.become('background');
    await pass();
    expect(streamQueries()).toEqual(['?only=alerts']);
    const sos = server.raise(SOS);
    await pass();
    expect(soundsFor(sos)).toEqual(['sos']);
    appState.become('active');
    await pass();
    expect(streamQueries()).toEqual(['']);
  });

  test('"Alerts are paused" stays ahead only while the server is heard', async () => {
    await launchSignedIn();
    appState.become('background');
    await pass(20 * 60_000);
    server.breakStream('refuse');
    await pass(20 * 60_000);
    expect(pausedAt()).toBeGreaterThan(Date.now() + 14 * 60_000);
    server.fault = () => 'refuse';
    await pass(16 * 60_000);
    expect(pausedAt()).toBeLessThan(Date.now());
  });

  test('a start with no screen leaves "Alerts are paused" up until the app is opened', async () => {
    await launchSignedIn();
    notifications.showing.set('paused', {id: 'paused'});
    await relaunchUnseen();
    expect(notifications.showing.has('paused')).toBe(true);
    expect(backgroundService.running).toBeNull();

    appState.become('active');
    await pass();
    expect(notifications.showing.has('paused')).toBe(false);
    expect(backgroundService.running).not.toBeNull();
  });

  test('a start with no screen does not use up the permission prompt', async () => {
    await launchSignedIn();
    notifications.permission = 'unasked';
    await relaunchUnseen();
    expect(notifications.native.requestPermission).not.toHaveBeenCalled();
  });
} else {
  test('there is no service, and the stream is left as it is in the background', async () => {
    await launchSignedIn();
    appState.become('background');
    await pass();
    expect(backgroundService.native.start).not.toHaveBeenCalled();
    expect(streamQueries()).toEqual(['']);
  });
}
