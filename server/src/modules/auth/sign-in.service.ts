import { Injectable, Logger } from '@nestjs/common';
import { addMinutes, differenceInSeconds, subSeconds } from 'date-fns';
import { secondsInDay, secondsInHour } from 'date-fns/constants';

import { Clock } from '../../common/clock.js';
import { ApiError } from '../../common/errors/api-error.js';
import { type RateLimit, RateLimiter } from '../../common/rate-limiter.js';
import { computeHmac, generateNumericCode } from '../../common/secrets.js';
import { ServerConfig } from '../../config/server-config.js';
import { Mailer } from '../../integrations/mail/mailer.js';
import {
  type CodeRequest,
  type CodeVerification,
  SIGN_IN_CODE_LENGTH,
  type SignInResult,
} from './auth.schemas.js';
import { SessionsService } from './sessions.service.js';
import { SignInCodesRepository } from './sign-in-codes.repository.js';
import { createSignInMail, SIGN_IN_CODE_LIFETIME_MINUTES } from './sign-in-mail.js';

const MAX_GUESSES_PER_CODE = 5;
const RESEND_DELAY_SECONDS = 60;

const CODES_PER_EMAIL: RateLimit = {
  name: 'codes_per_email',
  maxCount: 10,
  periodSeconds: secondsInHour,
};
/** High, because a mobile carrier puts many users behind one address. */
const CODES_PER_IP: RateLimit = {
  name: 'codes_per_ip',
  maxCount: 200,
  periodSeconds: secondsInHour,
};
/** Without it, guesses for invented e-mails would add rate-limit rows without bound. */
const GUESSES_PER_IP: RateLimit = {
  name: 'guesses_per_ip',
  maxCount: CODES_PER_IP.maxCount * MAX_GUESSES_PER_CODE,
  periodSeconds: secondsInHour,
};
const FAILURES_PER_EMAIL_AND_IP: RateLimit = {
  name: 'failures_per_email_and_ip',
  maxCount: 20,
  periodSeconds: secondsInDay,
};
const FAILURES_PER_EMAIL: RateLimit = {
  name: 'failures_per_email',
  maxCount: 60,
  periodSeconds: secondsInDay,
};

/** Never looks the e-mail up before the code is proven, so no answer reveals who has an account. */
@Injectable()
export class SignInService {
  private readonly logger = new Logger(SignInService.name);

  constructor(
    private readonly codes: SignInCodesRepository,
    private readonly sessions: SessionsService,
    private readonly rateLimiter: RateLimiter,
    private readonly mailer: Mailer,
    private readonly config: ServerConfig,
    private readonly clock: Clock,
  ) {}

  async sendCode({ email, locale }: CodeRequest, ipAddress: string): Promise<void> {
    const now = this.clock.now();
    const code = generateNumericCode(SIGN_IN_CODE_LENGTH);
    const { emailHmac, codeHmac } = this.computeHmacs(email, code);

    await this.rateLimiter.consumePoint(CODES_PER_IP, ipAddress);
    const unusedCode = await this.codes.findCode(emailHmac);
    const ageSeconds = unusedCode ? differenceInSeconds(now, unusedCode.createdAt) : Infinity;
    if (ageSeconds < RESEND_DELAY_SECONDS) {
      throw createResendError(RESEND_DELAY_SECONDS - ageSeconds);
    }
    await this.rateLimiter.consumePoint(CODES_PER_EMAIL, email);

    const row = { emailHmac, codeHmac, guessCount: 0, createdAt: now };
    if (!(await this.codes.replaceCode(row, subSeconds(now, RESEND_DELAY_SECONDS)))) {
      throw createResendError(RESEND_DELAY_SECONDS);
    }
    try {
      await this.mailer.sendMail(createSignInMail(email, locale, code));
    } catch (error) {
      this.logger.warn(String(error));
      await this.codes.deleteCode(emailHmac, codeHmac);
      await this.rateLimiter.refundPoint(CODES_PER_EMAIL, email);
      throw new ApiError('mail_unavailable', 'The SMTP server did not accept the sign-in e-mail.');
    }
  }

  async verifyCode(
    { email, code, locale }: CodeVerification,
    ipAddress: string,
  ): Promise<SignInResult> {
    await this.rateLimiter.consumePoint(GUESSES_PER_IP, ipAddress);
    // Each guess counts as a failure until it is proven right.
    const emailAndIp = `${email} ${ipAddress}`;
    await this.rateLimiter.consumePoint(FAILURES_PER_EMAIL_AND_IP, emailAndIp);
    await this.rateLimiter.consumePoint(FAILURES_PER_EMAIL, email);
    await this.consumeCode(email, code);
    await this.rateLimiter.refundPoint(FAILURES_PER_EMAIL_AND_IP, emailAndIp);
    await this.rateLimiter.refundPoint(FAILURES_PER_EMAIL, email);
    return this.sessions.startSession(email, locale);
  }

  private async consumeCode(email: string, code: string): Promise<void> {
    const { emailHmac, codeHmac } = this.computeHmacs(email, code);
    const storedCode = await this.codes.incrementGuessCount(emailHmac);
    if (
      !storedCode ||
      storedCode.guessCount > MAX_GUESSES_PER_CODE ||
      this.clock.now() >= addMinutes(storedCode.createdAt, SIGN_IN_CODE_LIFETIME_MINUTES)
    ) {
      throw new ApiError('sign_in_code_expired', 'This email has no usable code; request another.');
    }
    if (!(await this.codes.deleteCode(emailHmac, codeHmac))) {
      throw new ApiError('wrong_sign_in_code', 'The code does not match.', {
        remainingAttemptCount: MAX_GUESSES_PER_CODE - storedCode.guessCount,
      });
    }
  }

  private computeHmacs(email: string, code: string): { emailHmac: string; codeHmac: string } {
    const { hmacSecret } = this.config;
    return {
      emailHmac: computeHmac(hmacSecret, email),
      codeHmac: computeHmac(hmacSecret, `${email} ${code}`),
    };
  }
}

function createResendError(retryAfterSeconds: number): ApiError {
  return new ApiError('rate_limited', `An email gets 1 code per ${RESEND_DELAY_SECONDS} s.`, {
    retryAfterSeconds,
  });
}
