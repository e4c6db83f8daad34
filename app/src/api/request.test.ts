import Toast from 'react-native-toast-message';
import {netInfo} from '../../test/native/netInfo';
import {launchSignedIn, pass} from '../../test/phone';
import {Server} from '../../test/server';
import {trackerApi} from './trackers';

let server;
let services;
let toast;
beforeEach(async () => {
  server = new Server();
  services = await launchSignedIn();
  toast = jest.spyOn(Toast, 'show');
});

async function listAnswered(status, text) {
  server.fault = () => [status, text];
  services.refresh.trackers();
  await pass();
  return services.store.getState();
}

test.each([
  [403, 'owner_only'],
  [500, 'internal'],
])('a %d shows a toast and keeps the cache', async (status, code) => {
  const {trackers} = await listAnswered(status, JSON.stringify({code}));
  expect(trackers).toMatchObject({ids: ['tracker-1'], failure: {code}});
  expect(toast).toHaveBeenCalledTimes(1);
});

test("the server's 401 ends the session", async () => {
  expect(await listAnswered(401, '{"code":"unauthorized"}')).toMatchObject({
    session: {token: null, wasEnded: true},
    trackers: {ids: []},
  });
});

test.each([200, 401])(
  'a Wi-Fi sign-in page with status %d is no answer',
  async status => {
    expect(await listAnswered(status, '<html></html>')).toMatchObject({
      session: {token: 'token-1'},
      trackers: {ids: ['tracker-1'], failure: {code: 'unreachable'}},
    });
  },
);

test('an edit with no network is not sent', async () => {
  netInfo.become('none');
  server.requests = [];
  const {error} = await services.store.dispatch(
    trackerApi.endpoints.removeTracker.initiate('tracker-1'),
  );
  expect(error.code).toBe('offlineEdit');
  expect(server.requests).toEqual([]);
  expect(toast.mock.calls[0][0].text1).toMatch(/nothing was changed/);
});
