import { describe, expect, it } from 'vitest';

import { computeEffectiveCorridorKm } from './corridor.js';

describe('computeEffectiveCorridorKm', () => {
  it("adds 3 % of the route's length for bends", () => {
    expect(computeEffectiveCorridorKm(5, 20)).toBeCloseTo(5.6);
  });

  it('adds at most half of corridorKm', () => {
    expect(computeEffectiveCorridorKm(20, 392)).toBe(30);
  });
});
