import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';

import { UsersModule } from '../users/users.module.js';
import { AuthController } from './auth.controller.js';
import { AuthGuard } from './auth.guard.js';
import { SessionsRepository } from './sessions.repository.js';
import { SessionsService } from './sessions.service.js';
import { SignInService } from './sign-in.service.js';
import { SignInCodesRepository } from './sign-in-codes.repository.js';

@Module({
  imports: [UsersModule],
  controllers: [AuthController],
  providers: [
    SignInService,
    SignInCodesRepository,
    SessionsService,
    SessionsRepository,
    { provide: APP_GUARD, useClass: AuthGuard },
  ],
  exports: [SessionsService, UsersModule],
})
export class AuthModule {}
