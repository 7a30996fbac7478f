import { Injectable, Logger } from '@nestjs/common';
import { addMinutes, differenceInSeconds, subSeconds } from 'date-fns';

import { Clock } from '../../common/clock.js';
import { ApiError } from '../../common/errors/api-error.js';
import { RateLimiter } from '../../common/rate-limiter.js';
import { computeHmac, generateNumericCode } from '../../common/secrets.js';
import { ServerConfig } from '../../config/server-config.js';
import type { SignInCodeRow } from '../../database/schema/auth.js';
import { Mailer } from '../../integrations/mail/mailer.js';
import { type CodeRecipient, createCodeMail, SIGN_IN_CODE_LIFETIME_MINUTES } from './auth.mails.js';
import { SIGN_IN_CODE_LENGTH } from './auth.schemas.js';
import {
  CODES_PER_EMAIL,
  CODES_PER_IP,
  FAILURES_PER_EMAIL,
  FAILURES_PER_EMAIL_AND_IP,
  GUESSES_PER_IP,
  MAX_GUESSES_PER_CODE,
  RESEND_DELAY_SECONDS,
} from './code-limits.js';
import { SignInCodesRepository } from './sign-in-codes.repository.js';

/** A code is accepted only for the e-mail, the purpose and the session that it was sent for. */
export interface CodeContext extends CodeRecipient {
  sessionId?: string;
  ipAddress: string;
}

/** Proves that the caller reads an e-mail address. It does not depend on accounts. */
@Injectable()
export class EmailCodesService {
  private readonly logger = new Logger(EmailCodesService.name);

  constructor(
    private readonly codes: SignInCodesRepository,
    private readonly rateLimiter: RateLimiter,
    private readonly mailer: Mailer,
    private readonly config: ServerConfig,
    private readonly clock: Clock,
  ) {}

  /** Within the resend delay, a request with the same `clientId` succeeds and sends nothing. */
  async sendCode(context: CodeContext, clientId = context.sessionId): Promise<void> {
    const now = this.clock.now();
    const code = generateNumericCode(SIGN_IN_CODE_LENGTH);
    const { emailHmac, codeHmac } = this.computeHmacs(context, code);

    await this.rateLimiter.consumePoint(CODES_PER_IP, context.ipAddress);
    const unusedCode = await this.codes.findCode(emailHmac);
    const ageSeconds = unusedCode ? differenceInSeconds(now, unusedCode.createdAt) : Infinity;
    if (ageSeconds < RESEND_DELAY_SECONDS) {
      if (this.isLiveCode(unusedCode) && unusedCode.clientId === clientId) {
        return;
      }
      throw createResendError(RESEND_DELAY_SECONDS - ageSeconds);
    }
    await this.rateLimiter.consumePoint(CODES_PER_EMAIL, getLimitSubject(context));

    const row = { emailHmac, codeHmac, clientId: clientId ?? null, guessCount: 0, createdAt: now };
    if (!(await this.codes.replaceCode(row, subSeconds(now, RESEND_DELAY_SECONDS)))) {
      throw createResendError(RESEND_DELAY_SECONDS);
    }
    try {
      await this.mailer.sendMail(createCodeMail(context, code));
    } catch (error) {
      this.logger.warn(String(error));
      await this.codes.deleteCode(emailHmac, codeHmac);
      await this.rateLimiter.refundPoint(CODES_PER_EMAIL, getLimitSubject(context));
      throw new ApiError('mail_unavailable', 'The SMTP server did not accept the e-mail.');
    }
  }

  /** Only a wrong guess at a live code counts as a failure: no other could have succeeded. */
  async consumeCode(context: CodeContext, code: string): Promise<void> {
    const { emailHmac, codeHmac } = this.computeHmacs(context, code);
    await this.rateLimiter.consumePoint(GUESSES_PER_IP, context.ipAddress);
    if (!this.isLiveCode(await this.codes.findCode(emailHmac))) {
      throw createExpiryError();
    }
    // The failure is counted first and refunded later, so parallel guesses cannot exceed a limit.
    await this.updateFailureCounts('consumePoint', context);
    const guessedCode = await this.codes.incrementGuessCount(emailHmac, MAX_GUESSES_PER_CODE);
    if (guessedCode && !(await this.codes.deleteCode(emailHmac, codeHmac))) {
      throw new ApiError('wrong_sign_in_code', 'The code does not match.', {
        remainingAttemptCount: MAX_GUESSES_PER_CODE - guessedCode.guessCount,
      });
    }
    await this.updateFailureCounts('refundPoint', context);
    if (!guessedCode) {
      throw createExpiryError();
    }
  }

  private async updateFailureCounts(
    operation: 'consumePoint' | 'refundPoint',
    context: CodeContext,
  ): Promise<void> {
    const subject = getLimitSubject(context);
    await this.rateLimiter[operation](FAILURES_PER_EMAIL_AND_IP, `${subject} ${context.ipAddress}`);
    await this.rateLimiter[operation](FAILURES_PER_EMAIL, subject);
  }

  private isLiveCode(code: SignInCodeRow | undefined): code is SignInCodeRow {
    return (
      code !== undefined &&
      code.guessCount < MAX_GUESSES_PER_CODE &&
      this.clock.now() < addMinutes(code.createdAt, SIGN_IN_CODE_LIFETIME_MINUTES)
    );
  }

  private computeHmacs(
    { email, purpose, sessionId }: CodeContext,
    code: string,
  ): Pick<SignInCodeRow, 'emailHmac' | 'codeHmac'> {
    const { hmacSecret } = this.config;
    const subject = sessionId ? `${purpose} ${sessionId} ${email}` : email;
    return {
      emailHmac: computeHmac(hmacSecret, subject),
      codeHmac: computeHmac(hmacSecret, `${subject} ${code}`),
    };
  }
}

/** Each purpose has its own counts, so a stolen session cannot lock the owner out of signing in. */
function getLimitSubject({ purpose, email }: CodeContext): string {
  return `${purpose} ${email}`;
}

function createExpiryError(): ApiError {
  return new ApiError('sign_in_code_expired', 'This email has no usable code; request another.');
}

function createResendError(retryAfterSeconds: number): ApiError {
  return new ApiError('rate_limited', `An email gets 1 code per ${RESEND_DELAY_SECONDS} s.`, {
    retryAfterSeconds,
  });
}
