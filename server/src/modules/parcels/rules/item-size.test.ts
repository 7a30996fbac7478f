import { expect, it } from 'vitest';

import { canCarryItem, deriveSizeClass } from './item-size.js';

const car = { type: 'car', maxLengthCm: 150, maxVolumeM3: 0.8, maxLoadKg: 200 } as const;
const box = { lengthCm: 40, widthCm: 40, heightCm: 40, weightKg: 10, volumeM3: 0.064 };

it.each([
  [50, 'S'],
  [51, 'M'],
  [100, 'M'],
  [101, 'L'],
  [200, 'L'],
  [201, 'XL'],
])('classes a longest side of %i cm as %s', (heightCm, sizeClass) => {
  expect(deriveSizeClass({ ...box, heightCm })).toBe(sizeClass);
});

it('accepts an item at the limits of the vehicle', () => {
  expect(canCarryItem(car, { ...box, lengthCm: 150, weightKg: 200 })).toBe(true);
});

it.each([
  ['length', { widthCm: 151 }],
  ['volume', { volumeM3: 0.81 }],
  ['load', { weightKg: 200.5 }],
])('refuses an item over the %s limit', (_, changes) => {
  expect(canCarryItem(car, { ...box, ...changes })).toBe(false);
});
