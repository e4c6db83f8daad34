import version1 from '../../test/saved/version-1.json';
import {createStore} from './store';

const KEY = 'persist:child-gps-tracker';

/** redux-persist stores each slice as JSON within JSON. */
const asStored = state =>
  JSON.stringify(
    Object.fromEntries(
      Object.entries(state).map(([name, slice]) => [
        name,
        JSON.stringify(slice),
      ]),
    ),
  );

async function open(state, delayMs = 0) {
  const storage = {
    getItem: key =>
      new Promise(resolve =>
        setTimeout(resolve, delayMs, key === KEY ? asStored(state) : null),
      ),
    setItem: jest.fn(async () => {}),
  };
  const opened = createStore(storage);
  await jest.advanceTimersByTimeAsync(delayMs);
  await opened.restored;
  await opened.persistor.flush();
  return {
    state: opened.store.getState(),
    written: storage.setItem.mock.lastCall[1],
  };
}

// Never edit a file in test/saved: it is what phones hold. Add a migration, and a file for it.
test('what version 1 saved opens whole, and nothing else is saved', async () => {
  const {state, written} = await open(version1);
  expect(state).toEqual({
    ...version1,
    api: expect.anything(),
    connection: expect.anything(),
  });
  expect(JSON.parse(written)).toEqual(JSON.parse(asStored(version1)));
});

test('a slow read does not lose the session', async () => {
  const {state} = await open(version1, 60_000);
  expect(state.session).toEqual(version1.session);
});
