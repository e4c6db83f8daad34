/* eslint-env jest */
import {accountApi} from '../src/api/account';
import {serverChosen} from '../src/store/session';
import {syncClock} from '../src/tasks/clock';
import {keepAlive} from '../src/tasks/keepAlive';
import {startServices} from '../src/tasks/services';
import {networking} from './native/networking';
import {iso, SERVER_URL} from './samples';

export const pass = (ms = 1000) => jest.advanceTimersByTimeAsync(ms);

let running = null;

/** Starts the app's services from whatever is saved, as index.js does. */
export function launch() {
  running = startServices();
  return running;
}

/** Ends the app's process: whatever was not saved by now is lost. */
export async function kill() {
  await running?.stop();
  running = null;
  await keepAlive.stop();
  syncClock(iso(), true);
  networking.forgetAll();
  jest.clearAllTimers();
}

export async function signIn({store, restored}) {
  await restored;
  store.dispatch(serverChosen(SERVER_URL));
  store.dispatch(
    accountApi.endpoints.signIn.initiate({
      email: 'parent@example.org',
      password: 'a long password',
    }),
  );
  await pass();
}

export async function launchSignedIn() {
  const services = launch();
  await signIn(services);
  return services;
}

afterEach(kill);
