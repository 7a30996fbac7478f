import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { TOTP } from 'otpauth';
import { z } from 'zod';

import { Public } from '../src/common/route.decorators.js';
import { Database } from '../src/database/database.js';
import type { Mail } from '../src/integrations/mail/mailer.js';
import { codeRequestSchema, type SignInResult } from '../src/modules/auth/auth.schemas.js';
import { SessionsService } from '../src/modules/auth/sessions.service.js';
import { UsersRepository } from '../src/modules/users/users.repository.js';
import { toAccount } from '../src/modules/users/users.views.js';
import { AdjustableClock } from './adjustable-clock.js';
import { clearListings } from './clear-listings.js';
import { DueWorkService } from './due-work.service.js';
import { FakePushSender, type RecordedPush } from './fake-push-sender.js';
import { SmtpInbox } from './smtp-inbox.js';

const clockSettingSchema = z.object({ now: z.coerce.date() });
type ClockSetting = z.output<typeof clockSettingSchema>;

const testLoginSchema = codeRequestSchema.extend({
  isAgent: z.boolean().optional(),
  deviceName: z.string().default('Test login'),
});
type TestLogin = z.output<typeof testLoginSchema>;

@Public()
@Controller('dev')
export class DevController {
  constructor(
    private readonly inbox: SmtpInbox,
    private readonly pushSender: FakePushSender,
    private readonly clock: AdjustableClock,
    private readonly dueWork: DueWorkService,
    private readonly sessions: SessionsService,
    private readonly users: UsersRepository,
    private readonly database: Database,
  ) {}

  @Get('mail')
  listMails(@Query('to') to?: string): Mail[] {
    return this.inbox.listMails(to);
  }

  @Get('pushes')
  listPushes(@Query('userId') userId?: string): RecordedPush[] {
    return this.pushSender.listPushes(userId);
  }

  /** Stands in for an authenticator app that holds the Base32 `key`. */
  @Get('authenticator-code')
  getAuthenticatorCode(@Query('key') key: string): string {
    return new TOTP({ secret: key }).generate({ timestamp: this.clock.now().getTime() });
  }

  @Post('clock')
  @HttpCode(200)
  async setClock(
    @Body({ schema: clockSettingSchema }) setting: ClockSetting,
  ): Promise<ClockSetting> {
    this.clock.setTime(setting.now);
    await this.dueWork.processDueWork();
    return setting;
  }

  /** Isolates a test from the earlier tests on this server. */
  @Post('reset')
  @HttpCode(204)
  async resetServer(@Body({ schema: clockSettingSchema }) setting: ClockSetting): Promise<void> {
    this.clock.setTime(setting.now);
    await clearListings(this.database);
  }

  /** Serves the one-tap test logins, which need no second factor. */
  @Post('sessions')
  @HttpCode(200)
  async startSession(
    @Body({ schema: testLoginSchema }) { email, locale, isAgent, deviceName }: TestLogin,
  ): Promise<SignInResult> {
    const { token, user } = await this.sessions.startSession(email, locale, {
      deviceName,
      hasSecondFactor: true,
    });
    return {
      token,
      user: isAgent ? toAccount(await this.users.updateUser(user.id, { isAgent })) : user,
    };
  }
}
