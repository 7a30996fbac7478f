interface MatchQuery<Alert> {
  minDriverCount: number;
  /** On a busy route, this many candidates usually hold the matches of `minDriverCount` drivers. */
  initialLimit: number;
  listCandidates: (limit: number) => Promise<Alert[]>;
  isMatch: (candidate: Alert) => boolean;
}

const LIMIT_GROWTH_FACTOR = 4;

/** Reads more and more candidates, until `minDriverCount` drivers match or no candidate is left. */
export async function collectMatches<Alert extends { userId: string }>({
  minDriverCount,
  initialLimit,
  listCandidates,
  isMatch,
}: MatchQuery<Alert>): Promise<Alert[]> {
  for (let limit = initialLimit; ; limit *= LIMIT_GROWTH_FACTOR) {
    const candidates = await listCandidates(limit);
    const matches = candidates.filter(isMatch);
    if (candidates.length < limit || countDrivers(matches) >= minDriverCount) {
      return matches;
    }
  }
}

export function countDrivers(alerts: { userId: string }[]): number {
  return new Set(alerts.map((alert) => alert.userId)).size;
}
