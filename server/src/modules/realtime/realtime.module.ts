import { Module } from '@nestjs/common';

import { AuthModule } from '../auth/auth.module.js';
import { AccountChangesService } from './account-changes.service.js';
import { RealtimeGateway } from './realtime.gateway.js';
import { RealtimeService } from './realtime.service.js';
import { SocketRegistry } from './socket-registry.js';

@Module({
  imports: [AuthModule],
  providers: [AccountChangesService, RealtimeGateway, RealtimeService, SocketRegistry],
  exports: [RealtimeService, SocketRegistry],
})
export class RealtimeModule {}
