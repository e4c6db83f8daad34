import {MINUTE_MS} from '@child-gps-tracker/core';
import {aGeofence, aTracker, iso, NOW} from '../../test/samples';
import {trackerSummary} from './tracker';

const atSchool = {geofences: [aGeofence()]};
const roughSince = {...atSchool, lastFixAt: iso(NOW + 20 * MINUTE_MS)};

test.each([
  ['Never reported', {lastFixAt: null}, 0, true],
  ['Online · 0 s ago', {}, -1, true],
  ['Last seen 6 min ago', {}, 6, true],
  ['Last seen 3 h ago · Tracker offline', {}, 180, true],
  ['Last seen 3 h ago', {}, 180, false],
  ['At School · 1 min ago', atSchool, 1, true],
  ['Last seen at School · 1 min ago', atSchool, 1, false],
  ['Last seen at School · 20 min ago', roughSince, 20, true],
])('%s', (text, change, minutes, isConnected) => {
  expect(
    trackerSummary(aTracker(change), NOW + minutes * MINUTE_MS, isConnected),
  ).toBe(text);
});
