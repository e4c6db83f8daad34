import {expect, test} from 'vitest';
import {distanceM} from './distance';

const HALF_WAY_ROUND_M = Math.PI * 6_371_008.8;

test.each([
  ['nowhere', [60, 25], [60, 25], 0],
  ['a degree north', [60, 25], [61, 25], HALF_WAY_ROUND_M / 180],
  ['across the date line', [0, 179.5], [0, -179.5], HALF_WAY_ROUND_M / 180],
  ['over the pole', [89, 0], [89, 180], HALF_WAY_ROUND_M / 90],
  ['to the other side', [0, 0], [0, 180], HALF_WAY_ROUND_M],
])('%s', (_name, from, to, metres) => {
  const [a, b] = [from, to].map(([lat, lng]) => ({lat, lng}));
  expect(distanceM(a, b)).toBeCloseTo(metres, 3);
});
