import { Module } from '@nestjs/common';
import { APP_GUARD, APP_INTERCEPTOR } from '@nestjs/core';

import { AppVersionGuard } from './app-version.guard.js';
import { CrashReportsController } from './crash-reports.controller.js';
import { CrashReportsService } from './crash-reports.service.js';
import { ServerTimeInterceptor } from './server-time.interceptor.js';

@Module({
  controllers: [CrashReportsController],
  providers: [
    CrashReportsService,
    { provide: APP_GUARD, useClass: AppVersionGuard },
    { provide: APP_INTERCEPTOR, useClass: ServerTimeInterceptor },
  ],
})
export class AppSupportModule {}
