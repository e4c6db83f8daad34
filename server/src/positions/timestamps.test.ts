import {toTimestamp} from '@child-gps-tracker/core';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {timestampsInOrder} from './timestamps';

test('agrees with toTimestamp, in whatever order the times come', () => {
  const start = fc.integer({min: Date.UTC(2000, 0), max: Date.UTC(2100, 0)});
  const offsets = fc.array(fc.integer({min: -5_000_000, max: 5_000_000}));
  fc.assert(
    fc.property(start, offsets, (from, steps) => {
      const times = steps.map(step => from + step);
      expect(times.map(timestampsInOrder())).toEqual(times.map(toTimestamp));
    }),
    {seed: 1, numRuns: 1000},
  );
});
