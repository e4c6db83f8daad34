import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {after, newTracker} from '../../test/tracker';

/** Has left once and come back, so that the next exit, at 30 s, is quiet. */
const drifted = (fields = {}) =>
  newTracker({geofences: [fields]}).walk([0, 110, 0]);

test('drift is all recorded, and rings once', () => {
  expect(drifted().walk([110, 0, 120], 30).rings()).toEqual([
    10,
    null,
    null,
    null,
    null,
  ]);
});

test('leaving just after arriving rings at once', () => {
  expect(newTracker().walk([110, 0, 110]).rings()).toEqual([10, 20]);
});

test('an exit quietens crossings for 30 minutes', () => {
  const ring = seconds =>
    drifted()
      .walk([110], 10 + seconds)
      .rings()[2];
  expect([ring(1800), ring(1801)]).toEqual([null, 1811]);
});

test('over 1 km beyond the edge, or by choice, a crossing rings at once', () => {
  expect(drifted().walk([1099], 30).rings()[2]).toBeNull();
  expect(drifted().walk([1101], 30).rings()[2]).toBe(30);
  expect(drifted({ringEveryCrossing: true}).walk([110], 30).rings()).toEqual([
    10, 20, 30,
  ]);
});

test.each([
  ['walking away at an even pace', [110, 124, 138, 152], 60],
  ['moving off in fits and starts', [101, 103, 140, 142, 170, 190], 80],
  ['far away', [110, 450], 40],
  ['lurching about', [110, 190, 150, 260, 240, 300], null],
])('a quiet exit, then %s', (_name, metres, rungAt) => {
  expect(drifted().walk(metres, 30).rings()).toEqual([10, null, rungAt]);
});

test('a point sent again counts once, and as last sent', () => {
  const tracker = drifted().walk([110, 124], 30);
  [125, 126, 127, 200].forEach(metres => tracker.post(40, metres));
  expect(tracker.rings()[2]).toBeNull();
  tracker.post(40, 2000);
  expect(tracker.rings()[2]).toBe(40);
});

describe('a quiet crossing that stands for five minutes', () => {
  test("rings by the points' own time, even as the next point undoes it", () => {
    expect(drifted().walk([110], 30).walk([110], 329).rings()[2]).toBeNull();
    expect(drifted().walk([110], 30).walk([0], 330).rings()).toEqual([
      10,
      null,
      330,
      null,
    ]);
  });

  test('rings with no further point, five minutes after it arrived', () => {
    const tracker = drifted();
    tracker.post(30, 110, {arrivedAt: after(90)});
    tracker.waitUntil(after(389));
    expect(tracker.rings()[2]).toBeNull();
    tracker.waitUntil(after(390));
    tracker.walk([110], 400);
    expect(tracker.rings()).toEqual([10, null, 330]);
  });

  test.each([
    ['after an exit rang, an enter rings', {}, [0, 110, 0], [10, 320]],
    [
      'with exits off, an enter rings',
      {onExit: false},
      [110, 0, 110, 0],
      [10, 330],
    ],
  ])('%s', (_name, fields, metres, rings) => {
    const tracker = newTracker({geofences: [fields]}).walk(metres);
    tracker.waitUntil(after(400));
    expect(tracker.rings()).toEqual(rings);
  });

  test('an enter stays quiet if the last ring was an enter', () => {
    const tracker = drifted().walk([0, 110, 0], 320);
    tracker.waitUntil(after(700));
    expect(tracker.rings()).toEqual([10, 320, null, null]);
  });
});

test('on any track: every crossing is recorded, and no exit is left unheard', () => {
  const step = fc.record({
    gap: fc.constantFrom(0, 10, 10, 10, 60, 299, 300, 1801),
    metres: fc.constantFrom(0, 90, 110, 130, 150, 170, 250, 450, 1200),
  });
  fc.assert(
    fc.property(
      fc.array(step, {minLength: 1, maxLength: 60, size: 'max'}),
      fc.boolean(),
      (steps, onEnter) => {
        const tracker = newTracker({
          geofences: [{onEnter}],
          offlineArmed: false,
        });
        const crossings = [];
        let seconds = 0;
        steps.forEach(({gap, metres}, i) => {
          tracker.post((seconds += gap), metres);
          if (i > 0 && metres > 100 !== steps[i - 1].metres > 100) {
            crossings.push({isExit: metres > 100, at: after(seconds), metres});
          }
        });
        tracker.waitUntil(after(seconds + 300));

        const wanted = crossings.filter(({isExit}) => isExit || onEnter);
        expect(tracker.alerts).toMatchObject(
          wanted.map(({isExit, at}) => ({
            type: isExit ? 'geofence_exit' : 'geofence_enter',
            occurredAt: at,
          })),
        );
        wanted.forEach((crossing, i) => {
          const {rungAt} = tracker.alerts[i];
          const {at, isExit, metres} = crossing;
          const index = crossings.indexOf(crossing);
          const lastExit = crossings
            .slice(0, index)
            .findLast(each => each.isExit);
          const stoodMs = (crossings[index + 1]?.at ?? Infinity) - at;
          if (!lastExit || at - lastExit.at > 1_800_000 || metres > 1100) {
            expect(rungAt).toBe(at);
          }
          if (rungAt !== null || (isExit && stoodMs >= 300_000)) {
            expect(rungAt).toBeGreaterThanOrEqual(at);
            expect(rungAt).toBeLessThanOrEqual(at + 300_000);
          }
        });
        if (onEnter && crossings.length > 0) {
          // The last thing heard is true.
          const heard = tracker.alerts.findLast(({rungAt}) => rungAt !== null);
          expect(heard.type).toBe(tracker.alerts.at(-1).type);
        }
      },
    ),
    {seed: 6, numRuns: 500},
  );
});
