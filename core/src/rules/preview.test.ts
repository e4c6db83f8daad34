import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  after,
  geofenceOf,
  newTracker,
  START,
  windowOf,
} from '../../test/tracker';
import {toTimestamp} from '../model/time';
import {previewGeofence} from './preview';
import {nextTimerAt} from './timers';

const SCHEDULES = [
  [],
  [windowOf([1, 2, 3], '08:10', '09:00', {expectedByMinute: 8 * 60 + 20})],
  [windowOf([1], '08:30', '02:00', {expectedByMinute: 9 * 60})],
];

const lines = alerts => alerts.map(alert => JSON.stringify(alert)).sort();

test('a preview gives the alerts that the same points raise live', () => {
  const step = fc.record({
    gap: fc.constantFrom(10, 10, 10, 60, 300, 900, 40_000),
    metres: fc.constantFrom(0, 110, 130, 150, 170, 450, 1200),
    accuracyM: fc.constantFrom(null, null, 150),
  });
  const fields = fc.record({
    onEnter: fc.boolean(),
    onExit: fc.boolean(),
    ringEveryCrossing: fc.boolean(),
    windows: fc.constantFrom(...SCHEDULES),
  });
  fc.assert(
    fc.property(
      fields,
      fc.array(step, {maxLength: 50, size: 'max'}),
      (geofence, steps) => {
        const live = newTracker({geofences: [geofence]}).walk([2000]);
        const runTimersBefore = now => {
          const next = () => nextTimerAt(live.state.geofences[0]) ?? Infinity;
          while (next() < now) {
            live.waitUntil(next());
          }
        };
        let seconds = 0;
        for (const {gap, metres, accuracyM} of steps) {
          runTimersBefore(after((seconds += gap)));
          live.post(seconds, metres, {accuracyM});
        }
        const now = after(seconds + 100);
        runTimersBefore(now + 1);

        const raised = live.alerts
          .filter(({type}) => type !== 'offline')
          .map(({type, occurredAt, rungAt}) => ({
            type,
            occurredAt: toTimestamp(occurredAt),
            rungAt: rungAt && toTimestamp(rungAt),
          }));
        const preview = previewGeofence(
          geofenceOf(geofence),
          live.history,
          now,
        );
        expect(lines(preview.alerts)).toEqual(lines(raised));
        expect(preview.ringCount).toBe(
          raised.filter(({rungAt}) => rungAt).length,
        );
      },
    ),
    {seed: 7, numRuns: 300},
  );
});

test('it counts every alert but lists the newest 200, as if the geofence were on', () => {
  const {history} = newTracker().walk(
    Array.from({length: 301}, (_, i) => (i % 2) * 2000),
  );
  const preview = previewGeofence(
    geofenceOf({enabled: false, pausedUntil: after(9000)}),
    history,
    after(3000),
  );
  expect(preview).toMatchObject({positionCount: 301, alertCount: 300});
  expect(preview.alerts).toHaveLength(200);
  expect(preview.alerts[0].occurredAt).toBe(toTimestamp(after(3000)));
});

test('with no history it foretells nothing', () => {
  expect(
    previewGeofence(geofenceOf({windows: SCHEDULES[1]}), [], START),
  ).toEqual({positionCount: 0, alertCount: 0, ringCount: 0, alerts: []});
});
