import { Secret, TOTP } from 'otpauth';

import { computeHmac } from '../../common/secrets.js';

/** The length that RFC 4226 recommends. */
const KEY_BYTE_COUNT = 20;

/** Uses the parameters that every authenticator app supports: SHA-1, 6 digits and 30 seconds. */
export function deriveTotp(hmacSecret: string, seed: string, label?: string): TOTP {
  const key = Buffer.from(computeHmac(hmacSecret, `second-factor:${seed}`), 'base64url');
  const secret = Secret.fromHex(key.toString('hex', 0, KEY_BYTE_COUNT));
  return new TOTP({ issuer: 'Hayon', label, secret });
}

/** Returns the time step of `code`, or null unless it is the current step or one next to it. */
export function findTimeStep(totp: TOTP, code: string, now: Date): number | null {
  const timestamp = now.getTime();
  const stepOffset = totp.validate({ token: code, timestamp, window: 1 });
  return stepOffset === null ? null : totp.counter({ timestamp }) + stepOffset;
}
