import type { ErrorBody } from '@api/types.gen';
import { describeErrorBody } from '@/api/errors';
import type { Translate } from '@/i18n/translate';

/** A stored refusal outlives the lock that it reports. Callers show a current lock themselves. */
export function describeRefusal(refusal: ErrorBody, t: Translate): string {
  if (refusal.code === 'handover_locked' || refusal.code === 'handover_blocked') {
    return t('handover.lock.ended');
  }
  if (refusal.code === 'action_not_allowed') {
    return `${t('handover.closed.title')}.`;
  }
  const reason = describeErrorBody(refusal, t);
  const count = refusal.remainingAttemptCount;
  return count === undefined ? reason : `${reason} ${t('common.triesLeft', { count })}`;
}
