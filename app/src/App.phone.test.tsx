import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {
  AppRegistry,
  Linking,
  Platform,
  RefreshControl,
  Share,
} from 'react-native';
import {appState} from '../test/native/appState';
import {backgroundService} from '../test/native/backgroundService';
import {notifications, soundsFor} from '../test/native/notifications';
import {kill, launch, launchSignedIn, pass} from '../test/phone';
import {aGeofence, aTracker, aWindow, MARKUP, SOS} from '../test/samples';
import {
  after,
  draw,
  drawSignedIn,
  press,
  routeNames,
  stack,
} from '../test/screens';
import {Server} from '../test/server';
import * as services from './tasks/services';

const isAndroid = Platform.OS === 'android';
let server;
beforeEach(() => {
  server = new Server();
});

describe('a tap on an SOS', () => {
  const raise = async () => {
    const {id} = server.raise({...SOS, childName: MARKUP});
    await pass();
    return notifications.showing.get(id);
  };
  const expectSosOnce = () => {
    expect(routeNames()).toEqual(['Map', 'Sos']);
    expect(screen.getByText(`SOS from ${MARKUP}`)).toBeOnTheScreen();
    expect(server.requestsFor('/alerts/alert-1/ack')).toEqual([]);
  };

  test.each(['tapInForeground', 'tapInBackground'])(
    'opens it: %s',
    async tap => {
      await drawSignedIn();
      await after(async () => notifications[tap](await raise()));
      expectSosOnce();
    },
  );

  test('waits for a screen, when only the services were running', async () => {
    const running = await launchSignedIn();
    await notifications.tapInBackground(await raise());
    await draw(running);
    expectSosOnce();
  });

  test('that starts the app opens it once, though it arrives twice', async () => {
    await launchSignedIn();
    notifications.launchedBy = await raise();
    await kill();

    const started = launch();
    jest.spyOn(services, 'startServices').mockReturnValueOnce(started);
    const register = jest
      .spyOn(AppRegistry, 'registerComponent')
      .mockReturnValueOnce('');
    require('../index');
    const Root = register.mock.calls[0][1]();
    render(<Root />);
    await after();
    await after();
    expectSosOnce();

    await press('Close');
    await after(() => notifications.tapInBackground(notifications.launchedBy));
    expect(routeNames()).toEqual(['Map']);
  });

  test('leads to the dialler, and to an acknowledgement that silences it', async () => {
    await drawSignedIn();
    await after(async () => notifications.tapInForeground(await raise()));
    Linking.openURL.mockResolvedValueOnce(true);
    await press('Call');
    expect(Linking.openURL).toHaveBeenCalledWith('tel:');
    await press('Acknowledge');
    expect(screen.getByText(/^Acknowledged by/)).toBeOnTheScreen();
    expect(soundsFor({id: 'alert-1'})).toEqual(['sos', 'quiet']);
  });
});

test('a tap on another alert goes back to the map, at that alert', async () => {
  await drawSignedIn();
  await after(() => stack()[0].navigation.navigate('AddTracker'));
  await after(() => server.raise());
  await after(() => notifications.tapInForeground(notifications.history[0]));
  expect(stack().map(({route}) => route)).toMatchObject([
    {name: 'Map', params: {alertId: 'alert-1'}},
  ]);
});

describe('the map says why an alert might not ring', () => {
  test('refused notifications, until they are allowed', async () => {
    Object.assign(notifications, {permission: 'unasked', answer: 'denied'});
    await drawSignedIn();
    Linking.openSettings.mockClear();
    await press('Turn on');
    expect(
      isAndroid
        ? notifications.native.openNotificationSettings
        : Linking.openSettings,
    ).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();

    notifications.permission = 'granted';
    await after(() => appState.become('active'));
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  if (isAndroid) {
    test('battery optimisation, until the app is exempt', async () => {
      notifications.isBatteryOptimized = true;
      await drawSignedIn();
      await press('Exempt');
      expect(
        notifications.native.openBatteryOptimizationSettings,
      ).toHaveBeenCalledTimes(1);

      notifications.isBatteryOptimized = false;
      await after(() => appState.become('active'));
      expect(screen.queryByText('Android may delay alerts')).toBeNull();
    });
  }

  test('that there is no background connection', async () => {
    backgroundService.isRefused = true;
    await drawSignedIn();
    expect(
      screen.getByText('Alerts arrive only while this app is open'),
    ).toBeOnTheScreen();
  });
});

describe('Welcome', () => {
  const signInAt = async address => {
    await draw(launch());
    for (const [label, text] of [
      ['Server address', address],
      ['Email', 'parent@example.org'],
      ['Password', 'a long password'],
    ]) {
      await after(() =>
        fireEvent.changeText(screen.getByLabelText(label), text),
      );
    }
    await after(() =>
      fireEvent(screen.getByLabelText('Password'), 'submitEditing'),
    );
    await after();
  };

  test('signs in at the server that was typed', async () => {
    await signInAt(' Family.test/ ');
    expect(routeNames()).toEqual(['Map']);
    expect(new Set(server.requests.map(({url}) => url.origin))).toEqual(
      new Set(['https://family.test']),
    );
  });

  test('sends nothing to an address that it refuses', async () => {
    await signInAt('ftp://family.test');
    expect(screen.getByText(/must be an https:\/\/ address/)).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });
});

async function open(name) {
  await after(() =>
    stack()[0].navigation.navigate(name, {
      trackerId: 'tracker-1',
      geofenceId: 'school',
    }),
  );
  await after();
}

test.each([
  ['Map', /At School/],
  ['Alerts', /Mia left School/],
  ['Settings', 'Alerts can reach this device now'],
  ['AddTracker', 'Scan the barcode'],
  ['JoinTracker', 'Invite code'],
  ['TrackerDetail', /School Street 1/],
  ['EditTracker', "Child's name"],
  ['History', 'Replay'],
  ['Geofences', /Mon–Fri 08:00–15:00/],
  ['GeofenceEditor', 'Time zone'],
  ['AlertSettings', 'Speed limit'],
  ['Sharing', 'No viewers yet'],
  ['ChangeName', 'Your name'],
  ['ChangePassword', 'New password'],
  ['DeleteAccount', 'Delete for good'],
])('%s draws with the native components', async (name, text) => {
  const geofence = aGeofence({alwaysOn: false, windows: [aWindow()]});
  server.trackers = [aTracker({geofences: [geofence]})];
  server.raise();
  await drawSignedIn();
  await open(name);
  expect(routeNames().pop()).toBe(name);
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
});

test.each([
  ['Map', '/trackers'],
  ['Alerts', '/alerts'],
  ['TrackerDetail', '/trackers'],
  ['Geofences', '/trackers'],
  ['History', '/trackers/tracker-1/positions'],
  ['Sharing', '/trackers/tracker-1/members'],
])('pulling %s asks for %s, and spins until the answer', async (name, path) => {
  await drawSignedIn();
  await open(name);
  const control = () => screen.UNSAFE_getAllByType(RefreshControl).pop();
  const asked = server.requestsFor(path).length;
  act(() => control().props.onRefresh());
  expect(control().props.refreshing).toBe(true);
  await after();
  expect(server.requestsFor(path).length).toBeGreaterThan(asked);
  expect(control().props.refreshing).toBe(false);
});

test('a new invite opens the share sheet with its code', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({});
  await drawSignedIn();
  await open('Sharing');
  await press('Invite');
  expect(share.mock.calls).toEqual([
    [{message: expect.stringMatching(/Mia's tracker .* enter ABCD-2345\./)}],
  ]);
});
