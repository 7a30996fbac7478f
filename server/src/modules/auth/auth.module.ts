import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';

import { JobsModule } from '../jobs/jobs.module.js';
import { UsersModule } from '../users/users.module.js';
import { AgentGuard } from './agent.guard.js';
import { AuthController } from './auth.controller.js';
import { AuthGuard } from './auth.guard.js';
import { EmailChangeController } from './email-change.controller.js';
import { EmailChangeService } from './email-change.service.js';
import { EmailCodesService } from './email-codes.service.js';
import { PresenceRepository } from './presence.repository.js';
import { SessionsRepository } from './sessions.repository.js';
import { SessionsService } from './sessions.service.js';
import { SignInService } from './sign-in.service.js';
import { SignInCodesRepository } from './sign-in-codes.repository.js';
import { WriteLimitGuard } from './write-limit.guard.js';

@Module({
  imports: [JobsModule, UsersModule],
  controllers: [AuthController, EmailChangeController],
  providers: [
    EmailChangeService,
    EmailCodesService,
    SignInService,
    SignInCodesRepository,
    SessionsService,
    SessionsRepository,
    PresenceRepository,
    // Guards run in this order, and the others read the session that the first one sets.
    { provide: APP_GUARD, useClass: AuthGuard },
    { provide: APP_GUARD, useClass: AgentGuard },
    { provide: APP_GUARD, useClass: WriteLimitGuard },
  ],
  exports: [SessionsService, SessionsRepository, PresenceRepository, UsersModule],
})
export class AuthModule {}
