import { isAxiosError } from 'axios';

import type { ErrorBody, ErrorCode } from '@api/types.gen';
import { isOutcomeUnknown } from '@shared/unanswered-writes';
import { formatDuration } from '@/lib/format';

const ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  action_not_allowed: 'This is no longer possible: something changed in the meantime.',
  agent_is_party: 'You are involved in this case, so another agent has to handle it.',
  agent_only: 'Your account no longer has access to the back office.',
  conflict: 'This changed while you were working on it. Check it, then try again.',
  dispute_already_settled: 'This dispute has already been settled. Nothing was paid twice.',
  mail_unavailable: 'We can’t send e-mails right now. Try again in a few minutes.',
  payout_held: 'This user’s payouts are on hold. Their page says why.',
  nothing_to_pay_out: 'Nothing in this wallet can be paid out right now.',
  payout_account_missing: 'This user has no payout account. Ask them to add one.',
  sign_in_code_expired: 'This code has expired. Ask for a new one.',
  user_deleted: 'This account has been deleted.',
  validation_failed: 'Something you entered was not accepted. Check it and try again.',
  wrong_second_factor: 'That code isn’t right, or was already used. Try the next one.',
  wrong_sign_in_code: 'That code isn’t right. Check it and try again.',
};

export function getErrorBody(error: unknown): Partial<ErrorBody> | undefined {
  return isAxiosError<Partial<ErrorBody>>(error) ? error.response?.data : undefined;
}

export function isConflict(error: unknown): boolean {
  return getErrorBody(error)?.code === 'conflict';
}

/** Returns the message that an agent sees for `error`. */
export function describeError(error: unknown): string {
  if (isOutcomeUnknown(error)) {
    return 'The server isn’t answering. Check your connection, then reload to see where things stand.';
  }
  const { code = 'internal_error', retryAfterSeconds = 0 } = getErrorBody(error) ?? {};
  if (code === 'rate_limited') {
    return `Too many attempts. Try again in ${formatDuration(retryAfterSeconds)}.`;
  }
  return ERROR_MESSAGES[code] ?? 'Something went wrong on our side. Try again in a moment.';
}
