import {answered, stateAfter} from '../../test/answers';
import {aGeofence, aTracker, NOW} from '../../test/samples';
import {
  geofenceHeard,
  trackerHeard,
  trackerRemoved,
  trackers,
} from './trackers';

const BEFORE = NOW - 1;
const AFTER = NOW + 1;
const list = (askedAt, ...all) =>
  answered('trackers', {trackers: all, askedAt});
const at = revision => aTracker({revision});
const trackerAfter = (...actions) =>
  stateAfter(trackers, ...actions).entities['tracker-1'];

test('only a list says that there are no trackers', () => {
  expect(stateAfter(trackers, trackerHeard(at(1))).isLoaded).toBe(false);
  expect(stateAfter(trackers, list(NOW)).isLoaded).toBe(true);
});

test('a slow list or event does not move a marker back', () => {
  expect(trackerAfter(trackerHeard(at(5)), list(BEFORE, at(4)))).toEqual(at(5));
  expect(trackerAfter(list(BEFORE, at(5)), trackerHeard(at(4)))).toEqual(at(5));
  expect(trackerAfter(trackerHeard(at(5)), list(BEFORE, at(6)))).toEqual(at(6));
});

test('a slow list undoes neither an addition nor a removal', () => {
  expect(trackerAfter(trackerHeard(at(1)), list(BEFORE))).toBeDefined();
  expect(
    trackerAfter(trackerRemoved('tracker-1'), list(BEFORE, at(1))),
  ).toBeUndefined();
});

test('a list asked for afterwards is the truth', () => {
  expect(trackerAfter(trackerHeard(at(1)), list(AFTER))).toBeUndefined();
  expect(
    trackerAfter(trackerRemoved('tracker-1'), list(AFTER, at(1))),
  ).toBeDefined();
  expect(trackerAfter(trackerHeard(at(5)), list(AFTER, at(2)))).toEqual(at(2));
});

test('geofences are added once, changed in place and deleted', () => {
  const {geofences} = trackerAfter(
    geofenceHeard(aGeofence({id: 'too-early'})),
    trackerHeard(at(1)),
    ...['a', 'b', 'c'].map(id => geofenceHeard(aGeofence({id}))),
    answered('addGeofence', aGeofence({id: 'a', name: 'Home'})),
    answered('deleteGeofence', null, {id: 'b', trackerId: 'tracker-1'}),
    geofenceHeard({id: 'b', trackerId: 'tracker-1', deleted: true}),
  );
  expect(geofences.map(({id, name}) => `${id} ${name}`)).toEqual([
    'a Home',
    'c School',
  ]);
});
