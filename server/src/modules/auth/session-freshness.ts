import type { Session } from '../../common/route.decorators.js';

export const FRESH_HOURS_AFTER_SIGN_IN = 24;
export const FRESH_MINUTES_AFTER_CODE = 15;

/** Whether the session's holder has recently proven that they read the account's e-mail. */
export function isSessionFresh({ freshUntil }: Session, now: Date): boolean {
  return freshUntil !== null && now < freshUntil;
}
