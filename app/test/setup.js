/* eslint-env jest */
import {format} from 'node:util';
import {NativeModules, Platform} from 'react-native';
import {appState} from './native/appState';
import {backgroundService} from './native/backgroundService';
import {camera} from './native/camera';
import {netInfo} from './native/netInfo';
import {notifications} from './native/notifications';
import {NOW} from './samples';

// Node has these and Hermes does not.
delete global.structuredClone;
delete Intl.DisplayNames;
delete Intl.ListFormat;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.Segmenter;
delete Intl.supportedValuesOf;

Object.defineProperty(Platform, 'Version', {
  value: Platform.select({android: 36, ios: '18.0'}),
});
Object.assign(NativeModules, {
  NotifeeApiModule: notifications.native,
  RNBackgroundActions: backgroundService.native,
  RNCWebViewModule: {shouldStartLoadWithLockIdentifier: jest.fn()},
  RNCDatePicker: {open: jest.fn()},
  RNCTimePicker: {open: jest.fn()},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

jest.mock('react-native/Libraries/AppState/AppState', () => ({
  default: require('./native/appState').appState,
}));
jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  default: require('./native/networking').networking,
}));
jest.mock(
  '@react-native-community/netinfo',
  () => require('./native/netInfo').netInfo,
);
jest.mock(
  'react-native-vision-camera',
  () => require('./native/camera').visionCamera,
);
jest.mock('react-native-vision-camera-barcode-scanner', () =>
  require('./native/camera').barcodeScanner(),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

global.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;

let complaints;

beforeEach(async () => {
  jest.useFakeTimers({now: NOW, doNotFake: ['nextTick', 'setImmediate']});
  jest.clearAllMocks();
  [appState, backgroundService, camera, netInfo, notifications].forEach(each =>
    each.reset(),
  );
  await require('@react-native-async-storage/async-storage').default.clear();
  complaints = [];
  for (const level of ['warn', 'error']) {
    console[level] = (...parts) => complaints.push(format(...parts));
  }
});

// Libraries report misuse on the console, where a phone would show nobody.
afterEach(() => {
  jest.clearAllTimers();
  expect(complaints).toEqual([]);
});
