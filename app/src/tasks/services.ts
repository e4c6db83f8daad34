import type {Storage} from 'redux-persist';
import {serverChosen} from '../store/session';
import {createStore} from '../store/store';
import {followLifecycle} from './lifecycle';
import {createLocalPushChannel} from './push/localChannel';
import {createNotifier} from './push/notifier';
import {createRefresher} from './stream/refresh';

type Options = {
  /** A browser talks to the server that served it. Phones ask on the Welcome screen. */
  serverUrl?: string;
  storage?: Storage;
};

function createServices(storage?: Storage) {
  const {store, persistor, restored} = createStore(storage);
  const push = createLocalPushChannel(store, createNotifier, persistor.flush);
  return {
    store,
    persistor,
    restored,
    push,
    refresh: createRefresher(store, push),
  };
}

export type Services = ReturnType<typeof createServices>;

/** Starts all that outlives a screen. */
export function startServices({serverUrl, storage}: Options = {}) {
  const services = createServices(storage);
  const started = services.restored.then(() => {
    if (serverUrl) {
      services.store.dispatch(serverChosen(serverUrl));
    }
    return followLifecycle(services);
  });
  return {...services, stop: async () => (await started)()};
}
