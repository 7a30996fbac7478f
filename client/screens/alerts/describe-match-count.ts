import type { Translate } from '@/i18n/translate';

/** The server stops counting here. */
const MAX_MATCH_COUNT = 200;

export function describeMatchCount(count: number, t: Translate): string {
  if (count === 0) {
    return t('alerts.noMatch');
  }
  return t(count < MAX_MATCH_COUNT ? 'alerts.matchCount' : 'alerts.truncatedMatchCount', { count });
}
