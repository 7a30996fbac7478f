import { describe, expect, it } from 'vitest';

import { collectMatches } from './collect-matches.js';

const ALERTS = Array.from({ length: 5000 }, (_, index) => ({ userId: `driver-${index}` }));

function collectFrom(alerts: typeof ALERTS, isMatch: (alert: { userId: string }) => boolean) {
  return collectMatches({
    minDriverCount: 2,
    initialLimit: 10,
    listCandidates: (limit) => Promise.resolve(alerts.slice(0, limit)),
    isMatch,
  });
}

describe('collectMatches', () => {
  it('stops at the first read when enough drivers match', async () => {
    expect(await collectFrom(ALERTS, () => true)).toHaveLength(10);
  });

  it('finds a match that is the last of 5,000 candidates', async () => {
    const matches = await collectFrom(ALERTS, ({ userId }) => userId === 'driver-4999');

    expect(matches).toEqual([{ userId: 'driver-4999' }]);
  });

  it('reads past the many alerts of one driver', async () => {
    const alerts = [
      ...Array.from({ length: 20 }, () => ({ userId: 'first' })),
      { userId: 'second' },
    ];

    expect(await collectFrom(alerts, () => true)).toContainEqual({ userId: 'second' });
  });
});
