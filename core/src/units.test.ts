import * as v from 'valibot';
import {expect, test} from 'vitest';
import {AlertSettingSchema} from './input/tracker';
import {SPEED_LIMIT_KMH} from './limits';
import {speedIn, speedToKmh} from './units';

const saved = speedLimitKmh =>
  v.parse(AlertSettingSchema, {
    speedEnabled: true,
    speedLimitKmh,
    batteryEnabled: false,
    batteryThreshold: 20,
  }).speedLimitKmh;

test.each(['kmh', 'mph'])(
  'every limit in %s reads back as it was chosen',
  units => {
    const [min, max] = [SPEED_LIMIT_KMH.min, SPEED_LIMIT_KMH.max].map(kmh =>
      speedIn(units, kmh),
    );
    for (let chosen = min; chosen <= max; chosen++) {
      expect(speedIn(units, saved(speedToKmh(units, chosen)))).toBe(chosen);
    }
  },
);

test('60 mph is 97 km/h', () => {
  expect([speedToKmh('mph', 60), saved(96.56)]).toEqual([97, 97]);
});
