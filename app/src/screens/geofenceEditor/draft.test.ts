import * as v from 'valibot';
import {aGeofence, aTracker, aWindow, iso, NOW} from '../../../test/samples';
import {
  changeBetween,
  circleOf,
  draftOf,
  DraftSchema,
  newDraft,
  PRESETS,
} from './draft';

const draft = change => ({...newDraft(aTracker()), name: 'School', ...change});

test('a tracker with no fix gives no centre, which cannot be saved', () => {
  const empty = {
    ...newDraft(aTracker({lastLat: null, lastLng: null})),
    name: 'School',
  };
  expect(circleOf(empty)).toBeNull();
  expect(v.is(DraftSchema, empty)).toBe(false);
});

test.each(Object.entries(PRESETS))(
  'the %s preset can be saved',
  (_name, preset) => {
    expect(
      v.is(DraftSchema, draft({alwaysOn: false, windows: [aWindow(preset)]})),
    ).toBe(true);
  },
);

test('a half-made window blocks saving only while it is shown', () => {
  const windows = [aWindow({weekdays: []})];
  expect(v.is(DraftSchema, draft({alwaysOn: false, windows}))).toBe(false);
  expect(v.parse(DraftSchema, draft({windows})).windows).toEqual([]);
  expect(
    v.parse(DraftSchema, draft({windows: [aWindow()]})).windows,
  ).toHaveLength(1);
});

test("a zone that the phone does not know is the server's to judge", () => {
  const windows = [aWindow({timeZone: 'Europe/Newly_Named'})];
  expect(draftOf(aGeofence({alwaysOn: false, windows}), NOW).windows).toEqual(
    windows,
  );
});

test('a pause is kept only while it lasts', () => {
  const paused = aGeofence({pausedUntil: iso(NOW + 1000)});
  expect(draftOf(paused, NOW).pausedUntil).toBe(NOW + 1000);
  expect(draftOf(paused, NOW + 1000).pausedUntil).toBeNull();
});

test('saving sends only what changed', () => {
  const windows = [aWindow({id: 'window-1', geofenceId: 'school'})];
  const before = draftOf(aGeofence({alwaysOn: false, windows}), NOW);
  expect(
    changeBetween(before, v.parse(DraftSchema, {...before, name: 'Club'})),
  ).toEqual({name: 'Club'});
});
