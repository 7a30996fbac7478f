import { describe, expect, it } from 'vitest';

import { isAlongCorridor } from './corridor-rule.js';

type Point = readonly [xKm: number, yKm: number];
const toPoint = ([xKm, yKm]: Point) => ({ xKm, yKm });

/** The road makes a right angle, and the straight line is its diagonal. */
const CORRIDOR = {
  roadLine: [toPoint([0, 0]), toPoint([100, 0]), toPoint([100, 100])],
  straightLine: [toPoint([0, 0]), toPoint([100, 100])],
  corridorKm: 10,
};

describe('isAlongCorridor', () => {
  it.each([
    ['along the road', [60, 5], [95, 40]],
    ['along the straight line', [40, 45], [60, 55]],
    ['exactly corridorKm from the road', [60, -10], [110, 40]],
    ['that starts just before the origin', [-9, 0], [50, 0]],
  ] as const)('matches a parcel %s', (_, pickup, drop) => {
    expect(isAlongCorridor(CORRIDOR, { pickup: toPoint(pickup), drop: toPoint(drop) })).toBe(true);
  });

  it.each([
    ['that goes backwards', [95, 40], [60, 5]],
    ['with one end on each line', [60, 0], [70, 70]],
    ['just beyond corridorKm', [60, -10.1], [100, 40]],
    ['that only crosses the road', [60, -5], [60, 5]],
    ['with both ends before the origin', [-8, -1], [-3, -1]],
  ] as const)('does not match a parcel %s', (_, pickup, drop) => {
    expect(isAlongCorridor(CORRIDOR, { pickup: toPoint(pickup), drop: toPoint(drop) })).toBe(false);
  });
});
