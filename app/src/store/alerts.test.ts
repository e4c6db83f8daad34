import {DAY_MS} from '@child-gps-tracker/core';
import {answered, stateAfter} from '../../test/answers';
import {anAlert, iso, NOW, SOS} from '../../test/samples';
import {
  alertHeard,
  alerts,
  inboxOutdated,
  oldAlertsDropped,
  trimmedAlerts,
} from './alerts';

const page = (newest, before?) =>
  answered(
    'inboxPage',
    Array.from({length: Math.min(100, newest)}, (_, i) => anAlert(newest - i)),
    {before},
  );
const loadedToAfter = (...actions) => stateAfter(alerts, ...actions).loadedTo;

test('a slow page does not undo an acknowledgement', () => {
  const acknowledged = anAlert(1, {...SOS, acknowledgedAt: iso(), revision: 2});
  expect(
    stateAfter(alerts, alertHeard(acknowledged), page(1)).entities,
  ).toEqual({
    'alert-1': acknowledged,
  });
});

test('a changed alert keeps its place', () => {
  const {ids} = stateAfter(
    alerts,
    page(3),
    alertHeard(anAlert(1, {revision: 4})),
  );
  expect(ids).toEqual(['alert-3', 'alert-2', 'alert-1']);
});

test('paging goes on until a page is short', () => {
  expect(loadedToAfter(page(250))).toBe(151);
  expect(loadedToAfter(page(250), page(150, 'alert-151'))).toBe(51);
  expect(loadedToAfter(page(150), page(50, 'alert-51'))).toBeNull();
});

test('a new first page keeps the older ones only if it reaches them', () => {
  const loaded = [page(250), page(150, 'alert-151')];
  expect(loadedToAfter(...loaded, page(260))).toBe(51);
  expect(loadedToAfter(...loaded, page(500))).toBe(401);
  expect(loadedToAfter(...loaded, inboxOutdated(), page(260))).toBe(161);
});

test('alerts go after 60 days', () => {
  const idsAt = days =>
    stateAfter(alerts, page(1), oldAlertsDropped(NOW + days * DAY_MS)).ids;
  expect([idsAt(60), idsAt(61)]).toEqual([['alert-1'], []]);
});

test('what is saved is the newest page and every pinned SOS, with no gap above loadedTo', () => {
  const {ids, loadedTo} = trimmedAlerts(
    stateAfter(
      alerts,
      page(250),
      page(150, 'alert-151'),
      alertHeard(anAlert(3, SOS)),
    ),
  );
  expect(loadedTo).toBe(150);
  expect(ids).toHaveLength(102);
  expect(ids.slice(-2)).toEqual(['alert-150', 'alert-3']);
});
