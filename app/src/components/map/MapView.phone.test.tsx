import {act, render, screen} from '@testing-library/react-native';
import {Linking, NativeModules, Platform} from 'react-native';
import {Commands} from 'react-native-webview/src/RNCWebViewNativeComponent';
import {Provider} from 'react-redux';
import {launchSignedIn} from '../../../test/phone';
import {aConfig, MARKUP, SERVER_URL} from '../../../test/samples';
import {Server} from '../../../test/server';
import MapView from './MapView';

const marker = {
  id: 'tracker-1',
  lat: 52.5,
  lng: 13.4,
  color: 'red',
  name: MARKUP,
};
const on = {onMarkerPress: jest.fn(), onPlace: jest.fn(), onMove: jest.fn()};
const postMessage = jest.spyOn(Commands, 'postMessage').mockReturnValue();
let server;

beforeEach(async () => {
  server = new Server();
  const {store} = await launchSignedIn();
  render(<MapView markers={[marker]} {...on} />, {
    wrapper: props => <Provider store={store} {...props} />,
  });
});

const native = () => screen.UNSAFE_getByType('RNCWebView').props;
const emit = (name, nativeEvent) => act(() => native()[name]({nativeEvent}));
const pageSays = event => emit('onMessage', {data: JSON.stringify(event)});
const sent = () => postMessage.mock.calls.map(([, json]) => JSON.parse(json));

function mayLoad(url) {
  emit('onShouldStartLoadWithRequest', {url, lockIdentifier: 1});
  return NativeModules.RNCWebViewModule.shouldStartLoadWithLockIdentifier.mock
    .lastCall[0];
}

test('the page names the app to the tile provider, and holds no name or token', () => {
  const {newSource, userAgent} = native();
  expect(newSource.baseUrl).toBe(`${SERVER_URL}/`);
  expect(userAgent).toMatch(/^ChildGpsTracker\//);
  const token = server.streams[0].headers.authorization;
  expect([MARKUP, token].filter(text => newSource.html.includes(text))).toEqual(
    [],
  );
});

test('the scene goes as data once the page is ready, then only what changed', () => {
  expect(sent()).toEqual([]);
  pageSays({type: 'ready'});
  expect(sent()).toMatchObject([
    {tileUrl: aConfig().tileUrl, markers: [marker]},
  ]);
  screen.rerender(<MapView markers={[{...marker}]} />);
  screen.rerender(<MapView markers={[{...marker, lat: 53}]} />);
  expect(sent().slice(1)).toEqual([{markers: [{...marker, lat: 53}]}]);
});

test("the page's events reach the screen", () => {
  const point = {lat: 1, lng: 2};
  pageSays({type: 'markerPressed', id: marker.id});
  pageSays({type: 'placed', point});
  pageSays({type: 'moved', centre: point});
  expect(Object.values(on).map(each => each.mock.calls)).toEqual([
    [[marker.id]],
    [[point]],
    [[point]],
  ]);
});

test('the page may load, however its address is spelt, and nothing after it', () => {
  expect(mayLoad('https://xn--bcher-kva.test/')).toBe(true);
  pageSays({type: 'ready'});
  expect([mayLoad(`${SERVER_URL}/`), mayLoad('tel:1')]).toEqual([false, false]);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('a page that the system ended is made anew and sent everything', () => {
  pageSays({type: 'ready'});
  const before = screen.UNSAFE_getByType('RNCWebView');
  emit(
    Platform.select({
      android: 'onRenderProcessGone',
      ios: 'onContentProcessDidTerminate',
    }),
    {},
  );
  expect(screen.UNSAFE_getByType('RNCWebView') === before).toBe(false);
  expect(mayLoad(`${SERVER_URL}/`)).toBe(true);
  pageSays({type: 'ready'});
  expect(sent()).toEqual([sent()[0], sent()[0]]);
});
