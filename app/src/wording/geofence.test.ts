import {geofenceStatus, DAY_MS, MINUTE_MS} from '@child-gps-tracker/core';
import {aGeofence, iso, NOW} from '../../test/samples';
import {geofenceStatusText} from './geofence';

test.each([
  ['Inside since 09:00', {}],
  ['Last seen inside 10 min ago', {decidedAt: iso(NOW - 10 * MINUTE_MS)}],
  ['Waiting for a fix', {lastState: 'unknown'}],
  ['Off', {enabled: false}],
  ['Paused until 8 Jan', {pausedUntil: '2027-01-07T23:00:00Z'}],
  ['Resumes Thu 09:00', {stretches: [{from: iso(NOW + DAY_MS), until: null}]}],
])('%s', (text, change) => {
  expect(geofenceStatusText(geofenceStatus(aGeofence(change), NOW), NOW)).toBe(
    text,
  );
});
