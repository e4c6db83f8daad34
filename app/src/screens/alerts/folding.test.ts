import {anAlert, iso, SOS} from '../../../test/samples';
import {foldAlerts} from './folding';

const QUIET = {rungAt: null};
const folded = (...changes) =>
  foldAlerts(changes.map((change, i) => anAlert(i + 1, change)).reverse()).map(
    entry => entry.map(({sequence}) => sequence),
  );

test('an SOS stays on top until it is acknowledged', () => {
  expect(folded(SOS, {...SOS, acknowledgedAt: iso()}, {})).toEqual([
    [1],
    [3],
    [2],
  ]);
});

test('quiet crossings fold until their geofence rings', () => {
  expect(folded(QUIET, QUIET, {}, QUIET, QUIET)).toEqual([[5, 4], [3], [2, 1]]);
});

test("another geofence's alerts neither join nor end a run", () => {
  const home = {geofenceId: 'home'};
  expect(folded(QUIET, home, {...home, ...QUIET}, QUIET)).toEqual([
    [4, 1],
    [3],
    [2],
  ]);
});
