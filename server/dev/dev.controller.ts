import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { z } from 'zod';

import { Public } from '../src/common/route.decorators.js';
import type { Mail } from '../src/integrations/mail/mailer.js';
import {
  type CodeRequest,
  codeRequestSchema,
  type SignInResult,
} from '../src/modules/auth/auth.schemas.js';
import { SessionsService } from '../src/modules/auth/sessions.service.js';
import { AdjustableClock } from './adjustable-clock.js';
import { DueWorkService } from './due-work.service.js';
import { FakePushSender, type RecordedPush } from './fake-push-sender.js';
import { SmtpInbox } from './smtp-inbox.js';

const clockSettingSchema = z.object({ now: z.coerce.date() });
type ClockSetting = z.output<typeof clockSettingSchema>;

@Public()
@Controller('dev')
export class DevController {
  constructor(
    private readonly inbox: SmtpInbox,
    private readonly pushSender: FakePushSender,
    private readonly clock: AdjustableClock,
    private readonly dueWork: DueWorkService,
    private readonly sessions: SessionsService,
  ) {}

  @Get('mail')
  listMails(@Query('to') to?: string): Mail[] {
    return this.inbox.listMails(to);
  }

  @Get('pushes')
  listPushes(@Query('userId') userId?: string): RecordedPush[] {
    return this.pushSender.listPushes(userId);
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

  /** Serves the one-tap test logins. */
  @Post('sessions')
  @HttpCode(200)
  startSession(
    @Body({ schema: codeRequestSchema }) { email, locale }: CodeRequest,
  ): Promise<SignInResult> {
    return this.sessions.startSession(email, locale);
  }
}
