import { Module } from '@nestjs/common';
import { APP_INTERCEPTOR } from '@nestjs/core';

import { AuthModule } from '../auth/auth.module.js';
import { AccountChangesService } from './account-changes.service.js';
import { CallerChangesInterceptor } from './caller-changes.interceptor.js';
import { RealtimeGateway } from './realtime.gateway.js';
import { RealtimeService } from './realtime.service.js';
import { SocketRegistry } from './socket-registry.js';

@Module({
  imports: [AuthModule],
  providers: [
    AccountChangesService,
    RealtimeGateway,
    RealtimeService,
    SocketRegistry,
    { provide: APP_INTERCEPTOR, useClass: CallerChangesInterceptor },
  ],
  exports: [RealtimeService, SocketRegistry],
})
export class RealtimeModule {}
