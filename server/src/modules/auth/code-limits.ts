import { secondsInDay, secondsInHour } from 'date-fns/constants';

import type { RateLimit } from '../../common/rate-limiter.js';

export const MAX_GUESSES_PER_CODE = 5;
export const RESEND_DELAY_SECONDS = 60;

export const CODES_PER_EMAIL: RateLimit = {
  name: 'codes_per_email',
  maxCount: 10,
  periodSeconds: secondsInHour,
};
/** High, because a mobile carrier puts many users behind one address. */
export const CODES_PER_IP: RateLimit = {
  name: 'codes_per_ip',
  maxCount: 200,
  periodSeconds: secondsInHour,
};
/** Without it, guesses for invented e-mails would add rate-limit rows without bound. */
export const GUESSES_PER_IP: RateLimit = {
  name: 'guesses_per_ip',
  maxCount: CODES_PER_IP.maxCount * MAX_GUESSES_PER_CODE,
  periodSeconds: secondsInHour,
};
export const FAILURES_PER_EMAIL_AND_IP: RateLimit = {
  name: 'failures_per_email_and_ip',
  maxCount: 20,
  periodSeconds: secondsInDay,
};
export const FAILURES_PER_EMAIL: RateLimit = {
  name: 'failures_per_email',
  maxCount: 60,
  periodSeconds: secondsInDay,
};
