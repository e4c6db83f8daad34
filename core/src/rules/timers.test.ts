import {describe, expect, test} from 'vitest';
import {
  after,
  geofenceOf,
  minuteOf,
  newTracker,
  north,
  windowOf,
} from '../../test/tracker';
import {deadlineAfterEdit} from './timers';

const DAY = 86_400;

describe('offline', () => {
  test('is raised once after ten minutes, and again only after a fresh fix', () => {
    const tracker = newTracker().walk([0]);
    expect(tracker.waitUntil(after(600)).alerts).toEqual([]);
    expect(tracker.waitUntil(after(601)).alerts).toMatchObject([
      {type: 'offline', occurredAt: after(600), fix: north(0)},
    ]);
    expect(tracker.waitUntil(after(5000)).alerts).toEqual([]);
    tracker.walk([0], 5000).waitUntil(after(5601));
    expect(tracker.types()).toEqual(['offline', 'offline']);
  });

  test('a backlog raises one alert', () => {
    const tracker = newTracker();
    for (const seconds of [0, 1000, 2000]) {
      tracker.post(seconds, 0, {arrivedAt: after(9000)});
      tracker.waitUntil(after(9000));
    }
    expect(tracker.types()).toEqual(['offline']);
  });

  test('a tracker that never reported raises nothing', () => {
    expect(newTracker().waitUntil(after(DAY)).alerts).toEqual([]);
  });
});

describe('expected by 08:30', () => {
  const DUE = 1800;
  const expecting = (by = '08:30') => ({
    windows: [
      windowOf([1, 2], '08:00', '15:00', {expectedByMinute: minuteOf(by)}),
    ],
  });
  const absencesOf = ({alerts}) => alerts.flatMap(({absence}) => absence ?? []);

  test.each([
    ['never heard from', [], ['no_fresh_fix']],
    ['elsewhere', [[DUE - 300, 2000]], ['elsewhere']],
    ['silent for over 5 minutes', [[DUE - 301, 2000]], ['no_fresh_fix']],
    ['inside only before the window', [[-1, 0]], ['no_fresh_fix']],
    [
      'inside by a rough fix only',
      [[DUE, 0, {accuracyM: 900}]],
      ['no_fresh_fix'],
    ],
    [
      'came and went',
      [
        [0, 0],
        [DUE, 2000],
      ],
      [],
    ],
    [
      'came, as a late point shows',
      [
        [DUE, 2000],
        [60, 0],
      ],
      [],
    ],
  ])('%s', (_name, points, absences) => {
    const tracker = newTracker({geofences: [expecting()]});
    points.forEach(point => tracker.post(...point));
    expect(absencesOf(tracker.waitUntil(after(DUE) - 1))).toEqual([]);
    tracker.waitUntil(after(DUE));
    tracker.waitUntil(after(DUE + 1));
    expect(absencesOf(tracker)).toEqual(absences);
  });

  test('a fresh fix from before the window is no arrival a minute into it', () => {
    const tracker = newTracker({geofences: [expecting('08:01')]}).walk(
      [0],
      -10,
    );
    expect(absencesOf(tracker.waitUntil(after(60)))).toEqual(['no_fresh_fix']);
  });

  test('a child seen inside just before the window opens is not absent as it opens', () => {
    const tracker = newTracker({geofences: [expecting('08:00')]}).walk(
      [0],
      -10,
    );
    expect(absencesOf(tracker.waitUntil(after(0)))).toEqual([]);
  });

  test.each([
    ['while the window is open', 7 * 3600 + 59, [DUE]],
    ['after it closed', 7 * 3600 + 60, []],
    ["in a later week's window", 8 * DAY + 3600, [8 * DAY + DUE]],
  ])('after downtime that ends %s', (_name, seconds, rings) => {
    const tracker = newTracker({geofences: [expecting()]});
    tracker.waitUntil(after(seconds));
    expect(tracker.rings()).toEqual(rings);
  });

  test.each([
    ['keeps a deadline that is due but not judged', DUE, '08:30', DUE + 1, DUE],
    ['does not revive one just judged', DAY + DUE, '08:30', DUE - 1, DAY + DUE],
    ['owes none that passed before it was saved', DUE, '08:10', 900, DAY + 600],
    ['brings one forward', DUE, '08:20', 900, 1200],
    ['sets a second one for today', DAY + DUE, '09:00', DUE + 1, 3600],
  ])('an edit %s', (_name, stored, by, seconds, next) => {
    const before = {
      settings: geofenceOf(expecting()),
      deadlineAt: after(stored),
    };
    expect(
      deadlineAfterEdit(before, geofenceOf(expecting(by)), after(seconds)),
    ).toBe(after(next));
  });
});
